"""The periods, before a lease's last day, in which staff offer a renewal and residents answer."""

from datetime import date, timedelta

OFFER_WINDOW = timedelta(days=120)
RENEWAL_WINDOW = timedelta(days=90)


def get_offer_window_start_date(end_date: date) -> date:
    return end_date - OFFER_WINDOW


def get_renewal_window_start_date(end_date: date) -> date:
    return end_date - RENEWAL_WINDOW
