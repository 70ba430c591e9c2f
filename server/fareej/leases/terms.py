"""The arithmetic of a 12-month lease. Amounts are in fils."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

TERM_MONTHS = 12
MAX_INSTALMENTS = 12
# The deposit and each of 12 instalments then exceed the payment provider's minimum amount.
MIN_ANNUAL_RENT = 1_000_00
DEPOSIT_PERCENT = 5
START_WINDOW = timedelta(days=90)


@dataclass(frozen=True)
class Instalment:
    due_date: date
    amount: int


@dataclass(frozen=True)
class DateWindow:
    """Both boundaries are inclusive."""

    earliest_date: date
    latest_date: date

    def __contains__(self, value: date) -> bool:
        return self.earliest_date <= value <= self.latest_date


def calculate_end_date(start_date: date) -> date:
    """Return the day before the anniversary. The anniversary of 29 February is 1 March."""
    first_of_anniversary_month = start_date.replace(year=start_date.year + 1, day=1)
    anniversary = first_of_anniversary_month + timedelta(days=start_date.day - 1)
    return anniversary - timedelta(days=1)


def calculate_deposit(annual_rent: int) -> int:
    return annual_rent * DEPOSIT_PERCENT // 100


def build_schedule(
    *, start_date: date, annual_rent: int, instalment_count: int
) -> list[Instalment]:
    """Split `annual_rent` evenly. The first instalment takes the remainder."""
    amount, remainder = divmod(annual_rent, instalment_count)
    return [
        Instalment(
            due_date=start_date + relativedelta(months=index * TERM_MONTHS // instalment_count),
            amount=amount + remainder if index == 0 else amount,
        )
        for index in range(instalment_count)
    ]
