from functools import partial

import pytest

from dev.factories.people import create_staff
from tests.helpers import ApiClient, get_mail_subjects, get_queued_pushes, run_concurrently
from tests.renewals.helpers import approve_renewal, get_lease, reject_renewal, withdraw_renewal


def test_approved_renewal_stays_pending(staff, renewal):
    assert approve_renewal(staff, renewal).json()["lease"]["status"] == "renewal_pending"


def test_approval_creates_rent_charges_and_no_deposit(staff, renewal):
    approve_renewal(staff, renewal)

    assert list(renewal.charges.values_list("kind", "amount")) == [("rent", 31_000_00)] * 4


def test_approval_is_mailed(staff, renewal):
    approve_renewal(staff, renewal)

    assert get_mail_subjects(renewal.user) == ["Your renewal is approved"]


def test_rejection_leaves_the_current_lease_active(staff, ending_lease, renewal):
    reject_renewal(staff, renewal)

    ending_lease.unit.refresh_from_db()
    assert (get_lease(ending_lease)["lease"]["status"], ending_lease.unit.status) == (
        "active",
        "occupied",
    )


def test_resident_sees_the_rejection_reason(staff, ending_lease, renewal):
    reject_renewal(staff, renewal, "Rent is overdue.")

    assert get_lease(ending_lease)["renewal"]["rejectReason"] == "Rent is overdue."


def test_rejection_push_opens_the_current_lease(staff, ending_lease, renewal):
    reject_renewal(staff, renewal)

    assert [push.route for push in get_queued_pushes(renewal.user)] == [
        f"/leases/{ending_lease.id}"
    ]


def test_rejection_needs_a_reason(staff, renewal):
    assert "reason" in reject_renewal(staff, renewal, " ").json()["fieldErrors"]


def test_decision_records_who_and_why(staff, renewal):
    [decision] = reject_renewal(staff, renewal, "Rent is overdue.").json()["decisions"]

    assert (decision["staffName"], decision["action"], decision["reason"]) == (
        "Noura Rashid",
        "rejected",
        "Rent is overdue.",
    )


def test_second_decision_is_told_about_the_first(staff, renewal):
    approve_renewal(staff, renewal)

    assert reject_renewal(staff, renewal).json()["message"] == (
        "Noura Rashid already approved this on Mon 11 Jan, 12:00 pm."
    )


def test_withdrawn_renewal_cannot_be_approved(staff, ending_lease, renewal):
    withdraw_renewal(ending_lease)

    assert approve_renewal(staff, renewal).json()["message"] == (
        "The resident has withdrawn this renewal."
    )


def test_staff_of_another_community_cannot_approve(other_community, renewal):
    assert approve_renewal(create_staff(other_community), renewal).status_code == 404


def test_first_lease_has_no_renewal_review(staff, lease):
    assert ApiClient(staff).get(f"/staff/renewals/{lease.id}").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_simultaneous_approval_and_rejection_decide_once(staff, renewal):
    responses = run_concurrently(
        [partial(approve_renewal, staff, renewal), partial(reject_renewal, staff, renewal)] * 3
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
