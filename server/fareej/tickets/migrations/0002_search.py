import django.contrib.postgres.indexes
import django.contrib.postgres.search
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("communities", "0001_initial"),
        ("tickets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RunSQL(
            sql=[
                "CREATE TEXT SEARCH CONFIGURATION english_arabic (COPY = english)",
                # These are the token types of words with a letter outside ASCII.
                "ALTER TEXT SEARCH CONFIGURATION english_arabic"
                " ALTER MAPPING FOR word, hword, hword_part WITH arabic_stem",
            ],
            reverse_sql="DROP TEXT SEARCH CONFIGURATION english_arabic",
        ),
        migrations.RemoveIndex(
            model_name="ticket",
            name="ticket_search",
        ),
        migrations.AddField(
            model_name="ticket",
            name="search_vector",
            field=models.GeneratedField(
                db_persist=True,
                expression=django.contrib.postgres.search.SearchVector(
                    models.Func(
                        models.Func(
                            models.Func(
                                models.F("description"),
                                models.Value("\\ma[/.]c\\M"),
                                models.Value("ac"),
                                models.Value("gi"),
                                function="regexp_replace",
                                output_field=models.TextField(),
                            ),
                            models.Value("[/.-]"),
                            models.Value(" "),
                            models.Value("gi"),
                            function="regexp_replace",
                            output_field=models.TextField(),
                        ),
                        models.Value("\\m[وب]?ال(?=\\S{2})"),
                        models.Value(""),
                        models.Value("gi"),
                        function="regexp_replace",
                        output_field=models.TextField(),
                    ),
                    config="english_arabic",
                ),
                output_field=django.contrib.postgres.search.SearchVectorField(),
            ),
        ),
        migrations.AddIndex(
            model_name="ticket",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["community", "search_vector"], name="ticket_search"
            ),
        ),
    ]
