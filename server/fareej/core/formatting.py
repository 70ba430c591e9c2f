"""Dates and amounts as users read them in notifications, mail and error messages."""

from datetime import date, datetime

from django.utils import dateformat, timezone


def format_date(value: date) -> str:
    """Return `value` as "9 Apr 2027"."""
    return dateformat.format(value, "j M Y")


def format_date_time(value: datetime) -> str:
    """Return `value` in Dubai time as "Fri 15 Jan, 7:30 pm"."""
    local_time = timezone.localtime(value)
    meridiem = dateformat.format(local_time, "A").lower()
    return f"{dateformat.format(local_time, 'D j M, g:i')} {meridiem}"


def format_amount(fils: int) -> str:
    """Return a non-negative `fils` as "AED 30,000.00"."""
    dirhams, remainder = divmod(fils, 100)
    return f"AED {dirhams:,}.{remainder:02}"
