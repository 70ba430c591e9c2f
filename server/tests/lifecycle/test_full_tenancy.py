"""One tenancy through the API, from the application to the refund."""

from datetime import date, datetime, time

import pytest
from django.db.models import Sum
from django.utils import timezone

from dev.factories.homes import create_unit
from fareej.leases.models import Lease
from fareej.payments.models import Charge, Payment, Refund
from tests.helpers import ApiClient
from tests.lifecycle.helpers import run_lease_jobs
from tests.move_outs.helpers import complete_move_out, decide_move_out, submit_move_out
from tests.payments.helpers import send_event, start_payment
from tests.renewals.helpers import accept_offer, approve_renewal, send_offer


@pytest.fixture
def move_clock_to(clock):
    """Move to noon on a date, and run the periodic jobs."""

    def move_to(day):
        clock.move_to(datetime.combine(day, time(12), timezone.get_current_timezone()))
        run_lease_jobs()

    return move_to


def check_success(response):
    assert response.status_code < 300, response.json()


def pay(charge):
    check_success(start_payment(charge))
    check_success(send_event(charge.payments.get(), "succeeded"))


def move_in(prospect, staff, unit, move_clock_to):
    """Rent `unit` from 1 February 2027 in 3 instalments."""
    tenant_client, staff_client = ApiClient(prospect), ApiClient(staff)
    terms = {"unitId": unit.id, "startDate": "2027-02-01", "instalments": 3, "occupants": 2}
    check_success(tenant_client.post("/applications", terms))
    lease = prospect.leases.get()
    check_success(staff_client.post(f"/staff/applications/{lease.id}/approve"))
    pay(lease.charges.get(kind="deposit"))
    plan = {"requestedDate": "2027-02-01", "hasArrangedUtilities": True, "hasSignedContract": True}
    check_success(tenant_client.post(f"/leases/{lease.id}/move-in", plan))
    path = f"/staff/move-ins/{lease.move_requests.get().id}"
    check_success(staff_client.post(f"{path}/schedule", {"scheduledDate": "2027-02-01"}))
    move_clock_to(date(2027, 2, 1))
    check_success(staff_client.post(f"{path}/hand-over"))
    return lease


def pay_rent_on_due_dates(lease, move_clock_to, *, instalment_count):
    for charge in lease.charges.filter(kind="rent").order_by("due_date")[:instalment_count]:
        move_clock_to(charge.due_date)
        pay(charge)


def renew(lease, staff, move_clock_to):
    """Renew at AED 104,000.03 in 4 instalments, from 1 February 2028."""
    move_clock_to(date(2027, 10, 3))
    check_success(send_offer(staff, lease, 104_000_03))
    move_clock_to(date(2027, 11, 2))
    check_success(accept_offer(lease, instalments=4, expected_annual_rent=104_000_03))
    renewal = lease.renewals.get()
    check_success(approve_renewal(staff, renewal))
    return renewal


def move_out(lease, staff, move_clock_to):
    """Vacate on 15 June 2028, with AED 750.25 deducted."""
    check_success(submit_move_out(lease, vacating_date="2028-06-15"))
    request = lease.move_requests.get()
    check_success(decide_move_out(staff, request, "schedule", vacating_date="2028-06-15"))
    move_clock_to(date(2028, 6, 15))
    check_success(
        complete_move_out(staff, request, [{"description": "Repainting", "amount": 750_25}])
    )


def sum_amounts(rows):
    return rows.aggregate(total=Sum("amount", default=0))["total"]


@pytest.fixture
def vacated_unit(community, prospect, staff, move_clock_to):
    """A unit that was rented for a year at AED 100,000.01, renewed, and vacated on day 136."""
    unit = create_unit(community, annual_rent=100_000_01)
    lease = move_in(prospect, staff, unit, move_clock_to)
    pay_rent_on_due_dates(lease, move_clock_to, instalment_count=3)
    renewal = renew(lease, staff, move_clock_to)
    pay_rent_on_due_dates(renewal, move_clock_to, instalment_count=2)
    move_out(renewal, staff, move_clock_to)
    unit.refresh_from_db()
    return unit


@pytest.mark.usefixtures("vacated_unit")
def test_ledger_balances_to_the_fils():
    first_year_rent = 100_000_01
    second_year_rent = 38_644_81  # 104,000.03 x 136 / 366, rounded down.
    deductions = 750_25

    collected = sum_amounts(Payment.objects.filter(status="succeeded"))
    refunded = sum_amounts(Refund.objects.all())
    outstanding = sum_amounts(Charge.objects.filter(status__in=["due", "processing"]))

    assert (collected, refunded, outstanding) == (157_000_04, 17_604_97, 0)
    assert collected - refunded == first_year_rent + second_year_rent + deductions


def test_both_leases_end_and_the_unit_is_relisted(vacated_unit):
    statuses = list(Lease.objects.values_list("status", flat=True))

    assert (statuses, vacated_unit.status) == (["ended", "ended"], "available")
