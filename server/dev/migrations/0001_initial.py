from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='SentPush',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('token', models.TextField(db_index=True)),
                ('title', models.TextField()),
                ('body', models.TextField()),
                ('route', models.TextField()),
                ('is_delivered', models.BooleanField(default=False)),
            ],
        ),
    ]
