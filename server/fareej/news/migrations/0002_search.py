from django.db import migrations, models

from fareej.core.parsing import fold_text


def store_search_text(apps, schema_editor):
    posts = apps.get_model("news", "Announcement").objects
    for post_id, *texts in posts.values_list("id", "title", "body", "venue").iterator():
        posts.filter(id=post_id).update(search_text=fold_text(" ".join(texts)))


class Migration(migrations.Migration):
    dependencies = [
        ("news", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="announcement",
            name="announcement_all",
        ),
        migrations.RemoveIndex(
            model_name="announcement",
            name="announcement_search",
        ),
        migrations.AddField(
            model_name="announcement",
            name="search_text",
            field=models.TextField(default="", editable=False),
            preserve_default=False,
        ),
        migrations.RunPython(store_search_text, migrations.RunPython.noop),
    ]
