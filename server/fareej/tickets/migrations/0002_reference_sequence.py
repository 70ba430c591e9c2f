from django.db import migrations


class Migration(migrations.Migration):
    """Creates the sequence behind `Ticket.reference`. Django has no field that owns one."""

    dependencies = [("tickets", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "CREATE SEQUENCE ticket_reference START 1001", "DROP SEQUENCE ticket_reference"
        )
    ]
