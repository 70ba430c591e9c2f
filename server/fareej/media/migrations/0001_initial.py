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
            name='MediaFile',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('context', models.CharField(choices=[('unit', 'Unit'), ('amenity', 'Amenity'), ('announcement', 'Announcement'), ('ticket', 'Ticket'), ('document', 'Document')])),
                ('is_attached', models.BooleanField(default=False)),
                ('name', models.CharField(max_length=255)),
                ('mime_type', models.CharField()),
                ('size_bytes', models.PositiveIntegerField()),
                ('content', models.FileField(upload_to='%Y/%m')),
                ('thumbnail', models.FileField(blank=True, upload_to='%Y/%m')),
                ('community', models.ForeignKey(null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='communities.community')),
                ('uploader', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='media_files', to=settings.AUTH_USER_MODEL)),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('is_attached', False)), fields=['created_at'], name='media_unattached')],
            },
        ),
    ]
