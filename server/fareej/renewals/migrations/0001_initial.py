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
            name='RenewalOffer',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('annual_rent', models.PositiveBigIntegerField()),
                ('declined_at', models.DateTimeField(blank=True, null=True)),
                ('lease', models.OneToOneField(on_delete=django.db.models.deletion.PROTECT, related_name='renewal_offer', to='leases.lease')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
