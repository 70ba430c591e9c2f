from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.tenancy import create_ending_lease, create_offer
from fareej.renewals.services.rollover import activate_due_renewals
from tests.helpers import get_push_titles, run_concurrently
from tests.renewals.helpers import accept_offer, approve_renewal, get_lease, reject_renewal

# Midnight in Dubai at the start of 11 April 2027, the first day of `renewal`.
ROLLOVER_TIME = datetime(2027, 4, 10, 20, tzinfo=UTC)


def get_statuses(*leases):
    return [get_lease(lease)["lease"]["status"] for lease in leases]


def test_lease_stays_active_through_its_last_day(ending_lease, renewal, clock):
    clock.move_to(ROLLOVER_TIME - timedelta(minutes=1))

    activate_due_renewals()

    assert get_statuses(ending_lease, renewal) == ["active", "renewal_pending"]


@pytest.mark.parametrize("downtime", [timedelta(0), timedelta(days=3)])
def test_renewal_replaces_the_lease_after_its_last_day(ending_lease, renewal, clock, downtime):
    clock.move_to(ROLLOVER_TIME + downtime)

    activate_due_renewals()

    assert get_statuses(ending_lease, renewal) == ["ended", "active"]


def test_rollover_creates_the_charges_of_an_unreviewed_renewal(renewal, clock):
    clock.move_to(ROLLOVER_TIME)

    activate_due_renewals()

    assert list(renewal.charges.values_list("amount", flat=True)) == [31_000_00] * 4


def test_rollover_adds_no_charges_to_an_approved_renewal(staff, renewal, clock):
    approve_renewal(staff, renewal)
    clock.move_to(ROLLOVER_TIME)

    activate_due_renewals()

    assert renewal.charges.count() == 4


@pytest.mark.django_db(transaction=True)
def test_simultaneous_rollovers_notify_once(renewal, clock):
    clock.move_to(ROLLOVER_TIME)

    run_concurrently([activate_due_renewals] * 4)

    assert get_push_titles(renewal.user) == ["Your new lease has started"]


def test_lease_with_a_rejected_renewal_stays_active_after_its_end(
    staff, ending_lease, renewal, clock
):
    reject_renewal(staff, renewal)
    clock.move_to(ROLLOVER_TIME)

    activate_due_renewals()

    assert get_statuses(ending_lease, renewal) == ["active", "rejected"]


def test_started_renewal_cannot_be_rejected(staff, renewal, clock):
    clock.move_to(ROLLOVER_TIME)
    activate_due_renewals()

    assert reject_renewal(staff, renewal).json()["message"] == "This renewal has already started."


def test_renewal_after_the_end_date_is_backdated_and_starts_at_once(community):
    lease = create_offer(create_ending_lease(community, days_left=-4)).lease

    accept_offer(lease)

    renewal = get_lease(lease.renewals.get())["lease"]
    assert (renewal["status"], renewal["startDate"]) == ("active", "2027-01-08")


@pytest.fixture
def second_renewal(staff, ending_lease, renewal):
    """The renewal that the resident accepted after staff had rejected `renewal`."""
    reject_renewal(staff, renewal)
    accept_offer(ending_lease)
    return ending_lease.renewals.get(status="renewal_pending")


def test_renewal_after_a_rejection_does_not_start_unreviewed(ending_lease, second_renewal, clock):
    clock.move_to(ROLLOVER_TIME)

    activate_due_renewals()

    assert get_statuses(ending_lease, second_renewal) == ["active", "renewal_pending"]


def test_late_acceptance_does_not_override_a_rejection(staff, ending_lease, renewal, clock):
    reject_renewal(staff, renewal)
    clock.move_to(ROLLOVER_TIME)

    detail = accept_offer(ending_lease).json()

    assert (detail["lease"]["status"], detail["renewal"]["status"]) == ("active", "renewal_pending")


def test_approval_after_the_start_date_starts_the_renewal(
    staff, ending_lease, second_renewal, clock
):
    clock.move_to(ROLLOVER_TIME + timedelta(days=2))

    approve_renewal(staff, second_renewal)

    assert get_statuses(ending_lease, second_renewal) == ["ended", "active"]
