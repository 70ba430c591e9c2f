from dataclasses import dataclass
from datetime import date, timedelta

from fareej.leases.models import Lease
from fareej.leases.terms import calculate_end_date


@dataclass(frozen=True)
class Term:
    start_date: date
    end_date: date


def calculate_next_term(lease: Lease) -> Term:
    """Return the year that follows `lease`, even if its first day has passed."""
    start_date = lease.end_date + timedelta(days=1)
    return Term(start_date, calculate_end_date(start_date))
