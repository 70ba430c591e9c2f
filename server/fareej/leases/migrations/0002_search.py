from django.conf import settings
from django.db import migrations, models

from fareej.core.parsing import fold_text


def copy_tenant_names(apps, schema_editor):
    leases = apps.get_model("leases", "Lease").objects
    for user_id, full_name in leases.values_list("user_id", "user__full_name").distinct():
        leases.filter(user_id=user_id).update(tenant_search_name=fold_text(full_name))


class Migration(migrations.Migration):
    dependencies = [
        ("communities", "0001_initial"),
        ("leases", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="lease",
            name="tenant_search_name",
            field=models.TextField(default="", editable=False),
            preserve_default=False,
        ),
        migrations.AddIndex(
            model_name="lease",
            index=models.Index(
                fields=["community"],
                include=("tenant_search_name", "id", "user", "unit", "status", "start_date"),
                name="lease_search",
            ),
        ),
        migrations.RunPython(copy_tenant_names, migrations.RunPython.noop),
    ]
