from django.utils import timezone

REMINDER_HOURS = range(9, 21)


def is_reminder_hour() -> bool:
    """Return whether a reminder that is due on a date, not at a time, may be pushed now."""
    return timezone.localtime().hour in REMINDER_HOURS
