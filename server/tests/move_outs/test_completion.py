from datetime import date, timedelta
from functools import partial

import pytest

from dev.factories.amenities import create_amenity, create_booking
from dev.factories.homes import create_lease, create_unit
from dev.factories.news import add_attendees, create_event
from dev.factories.payments import create_fee_charge, create_ledger, create_payment
from dev.factories.tenancy import create_move_out, create_scheduled_move_out
from fareej.notifications.models import Channel
from fareej.payments.services.refunds import mark_refund_sent
from tests.conftest import NOW
from tests.helpers import run_concurrently
from tests.move_outs.helpers import (
    complete_move_out,
    decide_move_out,
    get_move_out,
    preview_settlement,
)
from tests.payments.helpers import send_event

REPAINTING = [{"description": "Repainting", "amount": 500_00}]
DAY_100 = date(2027, 1, 10)


@pytest.fixture
def lease(community):
    """An active lease of 365 days from 3 October 2026 at AED 73,000, which is AED 200 a day."""
    return create_lease(create_unit(community, annual_rent=73_000_00))


@pytest.fixture
def move_out(lease):
    return create_scheduled_move_out(lease, DAY_100)


def test_rent_paid_in_full_is_refunded_with_the_deposit(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=4)

    complete_move_out(staff, move_out, REPAINTING)

    assert list(lease.refunds.values_list("amount", "iban")) == [
        (56_150_00, "AE070331234567890123456")
    ]


def test_resident_sees_every_line(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=4)
    create_fee_charge(lease, amount=150_00, description="Access card")

    complete_move_out(staff, move_out, REPAINTING)

    assert get_move_out(lease)["settlement"] == {
        "vacatingDate": "2027-01-10",
        "occupiedDayCount": 100,
        "termDayCount": 365,
        "depositAmount": 3_650_00,
        "rentPaid": 73_000_00,
        "rentOwed": 20_000_00,
        "unpaidCharges": [{"description": "Access card", "amount": 150_00}],
        "deductions": [{"description": "Repainting", "amount": 500_00}],
        "balance": 56_000_00,
        "refundSentAt": None,
        "fee": None,
    }


def test_resident_sees_when_the_refund_was_sent(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=4)
    complete_move_out(staff, move_out)

    mark_refund_sent(refund_id=lease.refunds.get().id, staff=staff)

    assert get_move_out(lease)["settlement"]["refundSentAt"].startswith("2027-01-11T12:00")


def test_negative_balance_replaces_the_unpaid_charges_with_one_fee(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=0)

    complete_move_out(staff, move_out)

    assert list(lease.charges.filter(status="due").values_list("kind", "amount")) == [
        ("fee", 16_350_00)
    ]


def test_zero_balance_creates_no_refund_and_no_fee(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=1)

    complete_move_out(staff, move_out, [{"description": "Early exit", "amount": 1_900_00}])

    assert (lease.refunds.count(), lease.charges.filter(status="due").count()) == (0, 0)


@pytest.mark.parametrize("instalments", [1, 4, 12])
def test_rent_owed_is_rounded_down_whatever_the_instalment_count(community, staff, instalments):
    lease = create_lease(create_unit(community), annual_rent=100_000_00, instalments=instalments)

    preview = preview_settlement(staff, create_scheduled_move_out(lease, DAY_100))

    assert preview.json()["rentOwed"] == 27_397_26


def test_days_after_the_end_date_are_charged_at_the_daily_rent(staff, lease):
    move_out = create_scheduled_move_out(lease, lease.end_date + timedelta(days=5))

    assert preview_settlement(staff, move_out).json()["rentOwed"] == 74_000_00


def test_no_rent_is_owed_before_the_start_date(staff, lease):
    move_out = create_scheduled_move_out(lease, lease.start_date - timedelta(days=5))

    assert preview_settlement(staff, move_out).json()["rentOwed"] == 0


def test_unpaid_rent_of_the_previous_year_is_settled(staff, lease, move_out):
    previous_lease = create_lease(
        lease.unit, user=lease.user, status="ended", start_date=date(2025, 10, 3)
    )
    create_ledger(previous_lease, paid_instalment_count=3)

    assert preview_settlement(staff, move_out).json()["unpaidCharges"] == [
        {"description": "Rent due 3 Jul 2026", "amount": 18_250_00}
    ]


def test_completion_ends_the_lease(staff, move_out):
    assert complete_move_out(staff, move_out).json()["tenancy"]["lease"]["status"] == "ended"


def test_unit_is_available_from_the_day_after_the_vacating_date(staff, lease):
    complete_move_out(staff, create_scheduled_move_out(lease, date(2027, 1, 20)))

    lease.unit.refresh_from_db()
    assert (lease.unit.status, lease.unit.available_from_date) == ("available", date(2027, 1, 21))


def test_completion_cancels_future_bookings(community, staff, lease, move_out):
    booking = create_booking(create_amenity(community), lease.user, NOW + timedelta(days=2))

    complete_move_out(staff, move_out)

    booking.refresh_from_db()
    assert booking.status == "cancelled"


def test_completion_withdraws_future_rsvps(community, staff, lease, move_out):
    event = create_event(community)
    add_attendees(event, lease.user)

    complete_move_out(staff, move_out)

    assert event.rsvps.count() == 0


def test_resident_with_another_home_in_the_community_keeps_bookings(
    community, staff, lease, move_out
):
    create_lease(create_unit(community), user=lease.user)
    booking = create_booking(create_amenity(community), lease.user, NOW + timedelta(days=2))

    response = complete_move_out(staff, move_out)

    booking.refresh_from_db()
    assert (response.status_code, booking.status) == (200, "confirmed")


def test_statement_is_mailed(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=4)

    complete_move_out(staff, move_out, REPAINTING)

    assert lease.user.notifications.get(channel=Channel.MAIL).body.splitlines() == [
        "We'll refund AED 56,150.00 to your bank account.",
        "",
        "Settlement for B-1204, Creek Residences",
        "Deposit: AED 3,650.00",
        "Rent paid: AED 73,000.00",
        "Rent for 100 of 365 days: −AED 20,000.00",
        "Repainting: −AED 500.00",
    ]


def test_balance_that_changed_after_the_preview_is_refused(staff, lease, move_out):
    balance = preview_settlement(staff, move_out).json()["balance"]
    create_fee_charge(lease, amount=150_00, description="Access card")

    response = decide_move_out(staff, move_out, "complete", deductions=[], expected_balance=balance)

    assert response.json()["code"] == "settlement_changed"


def test_processing_payment_blocks_completion(staff, lease, move_out):
    send_event(create_payment(create_fee_charge(lease)), "processing")

    assert complete_move_out(staff, move_out).json()["code"] == "payment_in_progress"


def test_payment_that_arrives_after_the_settlement_is_refunded(staff, lease, move_out):
    fee = create_fee_charge(lease, amount=80_00)
    payment = create_payment(fee)
    complete_move_out(staff, move_out)

    send_event(payment, "succeeded")

    assert list(fee.refunds.values_list("amount", flat=True)) == [80_00]


def test_settlement_leaves_the_charges_of_another_home(community, staff, lease, move_out):
    other_fee = create_fee_charge(create_lease(create_unit(community), user=lease.user))

    response = complete_move_out(staff, move_out)

    other_fee.refresh_from_db()
    assert (response.status_code, other_fee.status) == (200, "due")


def test_unscheduled_move_out_cannot_be_completed(staff, lease):
    response = complete_move_out(staff, create_move_out(lease))

    assert response.json()["message"] == "Schedule this move-out first."


@pytest.mark.parametrize(
    "deduction", [{"description": "Keys", "amount": 0}, {"description": " ", "amount": 100_00}]
)
def test_deduction_needs_a_description_and_an_amount(staff, move_out, deduction):
    assert "deductions" in preview_settlement(staff, move_out, [deduction]).json()["fieldErrors"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_completions_create_one_refund(staff, lease, move_out):
    create_ledger(lease, paid_instalment_count=4)

    responses = run_concurrently([partial(complete_move_out, staff, move_out)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.django_db(transaction=True)
def test_simultaneous_completions_of_two_homes_cancel_bookings(community, staff, lease, move_out):
    other_lease = create_lease(create_unit(community), user=lease.user)
    move_outs = [move_out, create_scheduled_move_out(other_lease, DAY_100)]
    booking = create_booking(create_amenity(community), lease.user, NOW + timedelta(days=2))

    run_concurrently([partial(complete_move_out, staff, move_out) for move_out in move_outs])

    booking.refresh_from_db()
    assert booking.status == "cancelled"
