"""The vacating dates that residents and staff can choose."""

from datetime import date, timedelta

from django.utils import timezone

from fareej.leases.models import Lease

NOTICE_PERIOD = timedelta(days=30)


def get_earliest_move_out_date() -> date:
    """Return the earliest vacating date that a resident can choose today."""
    return timezone.localdate() + NOTICE_PERIOD


def get_earliest_staff_move_out_date(lease: Lease) -> date:
    """Return the start date, or today if the keys were handed over before it."""
    return min(lease.start_date, timezone.localdate())


def get_latest_staff_move_out_date(lease: Lease) -> date:
    """Return the end date, or the end of a notice period from today once that has passed."""
    if timezone.localdate() <= lease.end_date:
        return lease.end_date
    return get_earliest_move_out_date()
