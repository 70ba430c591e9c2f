import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('communities', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Lease',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('status', models.CharField(choices=[('applied', 'Applied'), ('approved', 'Approved'), ('active', 'Active'), ('renewal_pending', 'Renewal Pending'), ('ended', 'Ended'), ('rejected', 'Rejected'), ('cancelled', 'Cancelled')], default='applied')),
                ('start_date', models.DateField()),
                ('end_date', models.DateField()),
                ('annual_rent', models.PositiveBigIntegerField()),
                ('deposit_amount', models.PositiveBigIntegerField()),
                ('instalments', models.PositiveSmallIntegerField()),
                ('occupants', models.PositiveSmallIntegerField(default=1)),
                ('approved_at', models.DateTimeField(blank=True, null=True)),
                ('deposit_deadline_date', models.DateField(blank=True, null=True)),
                ('rejected_at', models.DateTimeField(blank=True, null=True)),
                ('reject_reason', models.TextField(blank=True)),
                ('cancelled_at', models.DateTimeField(blank=True, null=True)),
                ('cancel_reason', models.TextField(blank=True)),
                ('community', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.PROTECT, related_name='leases', to='communities.community')),
                ('previous_lease', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='renewals', to='leases.lease')),
                ('unit', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='leases', to='communities.unit')),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='leases', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='MoveRequest',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('type', models.CharField(choices=[('in', 'In'), ('out', 'Out')])),
                ('status', models.CharField(choices=[('submitted', 'Submitted'), ('scheduled', 'Scheduled'), ('completed', 'Completed'), ('rejected', 'Rejected'), ('withdrawn', 'Withdrawn')], default='submitted')),
                ('requested_date', models.DateField()),
                ('scheduled_date', models.DateField(blank=True, null=True)),
                ('completed_at', models.DateTimeField(blank=True, null=True)),
                ('iban', models.CharField(blank=True, max_length=23)),
                ('reject_reason', models.TextField(blank=True)),
                ('lease', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='move_requests', to='leases.lease')),
            ],
        ),
        migrations.AddIndex(
            model_name='lease',
            index=models.Index(fields=['community', 'status', 'end_date'], include=('id', 'user', 'unit'), name='lease_community_status'),
        ),
        migrations.AddIndex(
            model_name='lease',
            index=models.Index(condition=models.Q(('status__in', ['applied', 'renewal_pending'])), fields=['community', 'status'], name='lease_awaiting_review'),
        ),
        migrations.AddIndex(
            model_name='lease',
            index=models.Index(condition=models.Q(('status', 'approved')), fields=['deposit_deadline_date'], name='lease_deposit_deadline'),
        ),
        migrations.AddIndex(
            model_name='lease',
            index=models.Index(condition=models.Q(('status', 'rejected')), fields=['rejected_at'], name='lease_rejected'),
        ),
        migrations.AddConstraint(
            model_name='lease',
            constraint=models.UniqueConstraint(condition=models.Q(('status__in', ['applied', 'approved', 'active'])), fields=('unit',), name='lease_one_holder_per_unit'),
        ),
        migrations.AddConstraint(
            model_name='lease',
            constraint=models.UniqueConstraint(condition=models.Q(('status__in', ['applied', 'approved'])), fields=('user',), name='lease_one_application_per_user'),
        ),
        migrations.AddConstraint(
            model_name='lease',
            constraint=models.UniqueConstraint(condition=models.Q(('status', 'renewal_pending')), fields=('previous_lease',), name='lease_one_pending_renewal'),
        ),
        migrations.AddConstraint(
            model_name='lease',
            constraint=models.CheckConstraint(condition=models.Q(('instalments__range', (1, 12))), name='lease_instalments_range'),
        ),
        migrations.AddIndex(
            model_name='moverequest',
            index=models.Index(condition=models.Q(('status__in', ['submitted', 'scheduled'])), fields=['type', 'lease'], include=('id', 'created_at', 'status', 'requested_date', 'scheduled_date'), name='move_request_open'),
        ),
        migrations.AddConstraint(
            model_name='moverequest',
            constraint=models.UniqueConstraint(condition=models.Q(('status__in', ['submitted', 'scheduled'])), fields=('lease',), name='move_request_one_open_per_lease'),
        ),
    ]
