from django.contrib.postgres.operations import TrigramExtension
from django.core.management import call_command
from django.db import migrations


def create_cache_table(apps, schema_editor):
    call_command("createcachetable", database=schema_editor.connection.alias)


class Migration(migrations.Migration):
    # Indexes of other apps use pg_trgm, and every other app depends on the user model.
    run_before = [("auth", "0001_initial")]

    operations = [
        TrigramExtension(),
        migrations.RunPython(create_cache_table, migrations.RunPython.noop),
    ]
