from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from dev.factories.homes import create_lease
from fareej.leases.services.expiries import expire_rejections, expire_unpaid_approvals
from tests.helpers import get_push_titles
from tests.leases.helpers import decide_application, get_charge_statuses, get_status

# Midnight in Dubai at the end of 18 January, the 7th day after approval.
DEPOSIT_DEADLINE = datetime(2027, 1, 18, 20, tzinfo=UTC)


def test_approval_holds_until_the_end_of_the_seventh_day(approved_lease, clock):
    clock.move_to(DEPOSIT_DEADLINE - timedelta(minutes=1))

    expire_unpaid_approvals()

    assert get_status(approved_lease) == "approved"


@pytest.mark.parametrize("downtime", [timedelta(0), timedelta(days=3)])
def test_unpaid_approval_is_cancelled_after_the_deadline(approved_lease, clock, downtime):
    clock.move_to(DEPOSIT_DEADLINE + downtime)

    expire_unpaid_approvals()

    assert get_status(approved_lease) == "cancelled"


def test_expiry_voids_the_charges(approved_lease, clock):
    clock.move_to(DEPOSIT_DEADLINE)

    expire_unpaid_approvals()

    assert get_charge_statuses(approved_lease) == {"void"}


def test_expiry_releases_the_unit(approved_lease, clock):
    clock.move_to(DEPOSIT_DEADLINE)

    expire_unpaid_approvals()

    assert get_status(approved_lease.unit) == "available"


@pytest.mark.parametrize("deposit_status", ["processing", "paid"])
def test_deposit_that_is_not_due_prevents_expiry(approved_lease, clock, deposit_status):
    approved_lease.charges.filter(kind="deposit").update(status=deposit_status)
    clock.move_to(DEPOSIT_DEADLINE)

    expire_unpaid_approvals()

    assert get_status(approved_lease) == "approved"


def test_two_runs_tell_the_applicant_once(approved_lease, clock):
    clock.move_to(DEPOSIT_DEADLINE)

    expire_unpaid_approvals()
    expire_unpaid_approvals()

    assert get_push_titles(approved_lease.user) == ["Your reservation of B-1204 has expired"]


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, "rejected"), (7, "cancelled")])
def test_rejection_expires_after_seven_days(application, staff, clock, day_count, expected_status):
    decide_application(staff, application, "reject", reason="Too many occupants.")
    clock.shift(timedelta(days=day_count))

    expire_rejections()

    assert get_status(application) == expected_status


def test_rejected_renewal_does_not_expire(lease, clock):
    renewal = create_lease(
        lease.unit,
        user=lease.user,
        status="rejected",
        previous_lease=lease,
        rejected_at=timezone.now(),
    )
    clock.shift(timedelta(days=8))

    expire_rejections()

    assert get_status(renewal) == "rejected"
