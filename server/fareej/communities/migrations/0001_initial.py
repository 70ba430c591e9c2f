import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Community',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=100, unique=True)),
                ('lat', models.FloatField(validators=[django.core.validators.MinValueValidator(-90), django.core.validators.MaxValueValidator(90)], verbose_name='latitude')),
                ('lng', models.FloatField(validators=[django.core.validators.MinValueValidator(-180), django.core.validators.MaxValueValidator(180)], verbose_name='longitude')),
            ],
            options={
                'verbose_name_plural': 'communities',
            },
        ),
        migrations.CreateModel(
            name='StaffAssignment',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('community', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='assignments', to='communities.community')),
                ('user', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='assignments', to=settings.AUTH_USER_MODEL)),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('user', 'community'), name='staff_assignment_unique')],
            },
        ),
        migrations.CreateModel(
            name='Unit',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('code', models.CharField(max_length=20)),
                ('bedrooms', models.PositiveSmallIntegerField(help_text='0 for a studio.')),
                ('area_sqft', models.PositiveIntegerField(verbose_name='area (sq ft)')),
                ('annual_rent', models.PositiveBigIntegerField()),
                ('max_instalments', models.PositiveSmallIntegerField(default=4)),
                ('available_from_date', models.DateField(default=django.utils.timezone.localdate, verbose_name='available from')),
                ('status', models.CharField(choices=[('available', 'Available'), ('reserved', 'Reserved'), ('occupied', 'Occupied')], default='available')),
                ('photo_keys', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), blank=True, default=list, size=None)),
                ('community', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='units', to='communities.community')),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('status', 'available')), fields=['annual_rent', 'id'], name='unit_rent'), models.Index(condition=models.Q(('status', 'available')), fields=['area_sqft', 'id'], name='unit_area'), models.Index(condition=models.Q(('status', 'available')), fields=['available_from_date', 'id'], name='unit_date'), models.Index(condition=models.Q(('status', 'available')), fields=['community', 'annual_rent', 'id'], include=('bedrooms', 'available_from_date'), name='unit_community_rent')],
                'constraints': [models.UniqueConstraint(fields=('community', 'code'), include=('id',), name='unit_code_unique'), models.CheckConstraint(condition=models.Q(('max_instalments__range', (1, 12))), name='unit_max_instalments_range', violation_error_message='Allow between 1 and 12 instalments.')],
            },
        ),
    ]
