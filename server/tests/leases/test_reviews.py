from datetime import date
from functools import partial

import pytest

from dev.factories.applications import create_application, pay_deposit
from dev.factories.documents import create_document
from dev.factories.people import create_staff
from tests.helpers import ApiClient, get_mail_subjects, get_queued_pushes, run_concurrently
from tests.leases.helpers import decide_application, get_charge_statuses, get_status


def get_review(staff, lease):
    return ApiClient(staff).get(f"/staff/applications/{lease.id}")


def test_review_shows_the_documents_of_the_applicant(application, staff):
    create_document(application.user, type="passport")

    documents = get_review(staff, application).json()["documents"]

    assert [document["type"] for document in documents] == ["passport"]


def test_review_hides_documents_once_the_application_is_closed(application, staff):
    create_document(application.user, type="passport")

    review = decide_application(staff, application, "reject", reason="Incomplete.").json()

    assert review["documents"] == []


def test_staff_of_another_community_cannot_open_an_application(application, other_community):
    assert get_review(create_staff(other_community), application).status_code == 404


def test_approval_sets_the_deposit_deadline_seven_days_ahead(application, staff):
    lease = decide_application(staff, application, "approve").json()["lease"]

    assert (lease["status"], lease["depositDeadlineDate"]) == ("approved", "2027-01-18")


def test_approval_creates_the_deposit_and_rent_charges(unit, staff):
    application = create_application(unit, annual_rent=100_000_01, instalments=3)

    decide_application(staff, application, "approve")

    assert list(
        application.charges.order_by("due_date").values_list("kind", "amount", "due_date")
    ) == [
        ("deposit", 5_000_00, date(2027, 1, 18)),
        ("rent", 33_333_35, date(2027, 1, 25)),
        ("rent", 33_333_33, date(2027, 5, 25)),
        ("rent", 33_333_33, date(2027, 9, 25)),
    ]


def test_approval_pushes_the_deposit_and_its_deadline(application, staff):
    decide_application(staff, application, "approve")

    [push] = get_queued_pushes(application.user)
    assert push.body == "Pay the AED 6,000.00 deposit by 18 Jan 2027 to keep this home."


def test_approval_is_mailed(application, staff):
    decide_application(staff, application, "approve")

    assert get_mail_subjects(application.user) == ["Your application for B-1204 was approved"]


def test_rejection_needs_a_reason(application, staff):
    response = decide_application(staff, application, "reject", reason="  ")

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_rejection_releases_the_unit_at_once(application, staff):
    decide_application(staff, application, "reject", reason="Too many occupants.")

    assert (get_status(application), get_status(application.unit)) == ("rejected", "available")


def test_rejection_records_who_and_why(application, staff):
    review = decide_application(staff, application, "reject", reason="Too many occupants.").json()

    [decision] = review["decisions"]
    assert (decision["staffName"], decision["reason"]) == ("Noura Rashid", "Too many occupants.")


def test_second_reviewer_is_told_who_decided(community, application, staff):
    decide_application(staff, application, "approve")

    error = decide_application(create_staff(community), application, "reject", reason="No.").json()

    assert error["message"] == "Noura Rashid already approved this on Mon 11 Jan, 12:00 pm."


def test_reviewer_is_told_of_a_withdrawal(application, staff):
    ApiClient(application.user).post(f"/applications/{application.id}/withdraw")

    error = decide_application(staff, application, "approve").json()

    assert error["message"] == "This application was withdrawn or has expired."


@pytest.mark.django_db(transaction=True)
def test_simultaneous_approvals_approve_once(application, staff):
    responses = run_concurrently([partial(decide_application, staff, application, "approve")] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_cancellation_releases_the_unit(approved_lease, staff):
    decide_application(staff, approved_lease, "cancel", reason="Water damage.")

    assert get_status(approved_lease.unit) == "available"


def test_cancellation_keeps_its_reason_for_the_applicant(approved_lease, staff):
    review = decide_application(staff, approved_lease, "cancel", reason="Water damage.").json()

    assert review["lease"]["cancelReason"] == "Water damage."


def test_cancellation_voids_unpaid_charges(approved_lease, staff):
    decide_application(staff, approved_lease, "cancel", reason="Water damage.")

    assert get_charge_statuses(approved_lease) == {"void"}


def test_cancellation_flags_paid_charges_for_refund(approved_lease, staff):
    pay_deposit(approved_lease)

    decide_application(staff, approved_lease, "cancel", reason="Water damage.")

    assert [refund.amount for refund in approved_lease.refunds.all()] == [6_000_00]


def test_active_lease_cannot_be_cancelled(lease, staff):
    error = decide_application(staff, lease, "cancel", reason="Water damage.").json()

    assert error["code"] == "not_cancellable"
