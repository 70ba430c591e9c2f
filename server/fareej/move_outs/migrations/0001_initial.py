import django.db.models.deletion
import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('leases', '0001_initial'),
        ('payments', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Settlement',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('vacating_date', models.DateField()),
                ('occupied_day_count', models.PositiveIntegerField()),
                ('term_day_count', models.PositiveSmallIntegerField()),
                ('deposit_amount', models.PositiveBigIntegerField()),
                ('rent_paid', models.PositiveBigIntegerField()),
                ('rent_owed', models.PositiveBigIntegerField()),
                ('unpaid_charges', models.JSONField(default=list)),
                ('deductions', models.JSONField(default=list)),
                ('fee', models.OneToOneField(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='payments.charge')),
                ('lease', models.OneToOneField(on_delete=django.db.models.deletion.PROTECT, related_name='settlement', to='leases.lease')),
                ('refund', models.OneToOneField(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='payments.refund')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
