from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fareej.leases.terms import build_schedule, calculate_deposit, calculate_end_date


@pytest.mark.parametrize(
    ("start_date", "expected_end_date"),
    [
        (date(2027, 3, 1), date(2028, 2, 29)),
        (date(2028, 2, 29), date(2029, 2, 28)),
        (date(2027, 1, 1), date(2027, 12, 31)),
    ],
)
def test_lease_ends_the_day_before_its_anniversary(start_date, expected_end_date):
    assert calculate_end_date(start_date) == expected_end_date


def test_deposit_is_five_percent_rounded_down():
    assert calculate_deposit(100_000_19) == 5_000_00


def test_first_instalment_takes_the_remainder():
    schedule = build_schedule(
        start_date=date(2027, 2, 1), annual_rent=100_000_01, instalment_count=3
    )

    assert [instalment.amount for instalment in schedule] == [33_333_35, 33_333_33, 33_333_33]


def test_due_dates_are_clamped_to_the_end_of_the_month():
    schedule = build_schedule(start_date=date(2027, 1, 31), annual_rent=12, instalment_count=12)

    due_dates = [instalment.due_date for instalment in schedule[:3]]
    assert due_dates == [date(2027, 1, 31), date(2027, 2, 28), date(2027, 3, 31)]


@given(annual_rent=st.integers(1, 10**10), instalment_count=st.integers(1, 12))
def test_instalments_sum_to_the_annual_rent(annual_rent, instalment_count):
    schedule = build_schedule(
        start_date=date(2027, 1, 1), annual_rent=annual_rent, instalment_count=instalment_count
    )

    assert sum(instalment.amount for instalment in schedule) == annual_rent


@given(start_date=st.dates(date(2020, 1, 1), date(2040, 1, 1)), instalment_count=st.integers(1, 12))
def test_every_instalment_is_due_within_the_term(start_date, instalment_count):
    schedule = build_schedule(
        start_date=start_date, annual_rent=100, instalment_count=instalment_count
    )

    assert start_date == schedule[0].due_date <= schedule[-1].due_date
    assert schedule[-1].due_date <= calculate_end_date(start_date)
