from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.core.management import call_command
from django.db import migrations


def create_cache_table(apps, schema_editor):
    call_command("createcachetable", database=schema_editor.connection.alias)


class Migration(migrations.Migration):
    # Indexes of other apps use these extensions, and every other app depends on the user model.
    run_before = [("auth", "0001_initial")]

    operations = [
        BtreeGinExtension(),
        TrigramExtension(),
        migrations.RunPython(create_cache_table, migrations.RunPython.noop),
    ]
