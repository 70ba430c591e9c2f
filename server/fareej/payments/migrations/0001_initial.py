import django.db.models.deletion
import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('leases', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Charge',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('kind', models.CharField(choices=[('deposit', 'Deposit'), ('rent', 'Rent'), ('fee', 'Fee')])),
                ('status', models.CharField(choices=[('due', 'Due'), ('processing', 'Processing'), ('paid', 'Paid'), ('void', 'Void')], default='due')),
                ('amount', models.PositiveBigIntegerField()),
                ('due_date', models.DateField()),
                ('instalment_index', models.PositiveSmallIntegerField(blank=True, null=True)),
                ('description', models.CharField(blank=True, max_length=100)),
                ('paid_at', models.DateTimeField(blank=True, null=True)),
                ('failure_message', models.TextField(blank=True)),
                ('failed_at', models.DateTimeField(blank=True, null=True)),
                ('void_reason', models.TextField(blank=True)),
                ('reminder_number', models.PositiveSmallIntegerField(default=0)),
                ('lease', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='charges', to='leases.lease')),
            ],
        ),
        migrations.CreateModel(
            name='Payment',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('provider_ref', models.CharField(max_length=255, unique=True, verbose_name='provider reference')),
                ('amount', models.PositiveBigIntegerField()),
                ('status', models.CharField(choices=[('pending', 'Pending'), ('processing', 'Processing'), ('succeeded', 'Succeeded'), ('failed', 'Failed'), ('cancelled', 'Cancelled'), ('mismatched', 'Mismatched')], default='pending')),
                ('paid_at', models.DateTimeField(blank=True, null=True)),
                ('flag_reason', models.TextField(blank=True)),
                ('charge', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='payments', to='payments.charge')),
            ],
        ),
        migrations.CreateModel(
            name='Receipt',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('charge', models.OneToOneField(on_delete=django.db.models.deletion.PROTECT, related_name='receipt', to='payments.charge')),
            ],
        ),
        migrations.CreateModel(
            name='ReceivedEvent',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('provider_event_id', models.CharField(max_length=255, unique=True)),
                ('occurred_at', models.DateTimeField()),
                ('payment', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='events', to='payments.payment')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='Refund',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('amount', models.PositiveBigIntegerField()),
                ('reason', models.TextField()),
                ('iban', models.CharField(blank=True, max_length=23)),
                ('sent_at', models.DateTimeField(blank=True, null=True)),
                ('charge', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='refunds', to='payments.charge')),
                ('lease', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='refunds', to='leases.lease')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.AddIndex(
            model_name='charge',
            index=models.Index(condition=models.Q(('status', 'due')), fields=['due_date'], name='charge_due_date'),
        ),
        migrations.AddConstraint(
            model_name='charge',
            constraint=models.UniqueConstraint(fields=('lease', 'instalment_index'), name='charge_instalment_unique'),
        ),
        migrations.AddConstraint(
            model_name='charge',
            constraint=models.UniqueConstraint(condition=models.Q(('kind', 'deposit')), fields=('lease',), name='charge_deposit_unique'),
        ),
        migrations.AddConstraint(
            model_name='payment',
            constraint=models.UniqueConstraint(condition=models.Q(('status__in', ['pending', 'processing', 'failed'])), fields=('charge',), name='payment_one_open_per_charge'),
        ),
    ]
