from functools import partial

import pytest

from dev.factories.documents import create_document
from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_staff
from tests.helpers import ApiClient, get_push_titles, get_queued_pushes, run_concurrently


@pytest.fixture
def document(resident):
    return create_document(resident, "visa", status="pending")


def get_review(staff, document):
    return ApiClient(staff).get(f"/staff/documents/{document.id}")


def accept_document(staff, document):
    return ApiClient(staff).post(f"/staff/documents/{document.id}/accept")


def reject_document(staff, document, reason="The photo is blurred."):
    return ApiClient(staff).post(f"/staff/documents/{document.id}/reject", {"reason": reason})


def test_review_names_the_owner_and_nationality(staff, resident, document):
    ApiClient(resident).patch("/me", {"nationality": "JO"})

    review = get_review(staff, document).json()

    assert (review["owner"]["fullName"], review["ownerNationality"]) == ("Layla Haddad", "Jordan")


def test_review_costs_three_queries(staff, document, django_assert_num_queries):
    with django_assert_num_queries(3):
        get_review(staff, document)


def test_acceptance_records_who_decided(staff, document):
    review = accept_document(staff, document).json()

    assert review["document"]["status"] == "accepted"
    assert review["decision"]["staffName"] == "Noura Rashid"


def test_acceptance_notifies_the_owner(staff, resident, document):
    accept_document(staff, document)

    assert get_push_titles(resident) == ["Your visa was accepted"]


def test_rejection_stores_the_reason_as_the_note(staff, document):
    rejected = reject_document(staff, document).json()["document"]

    assert (rejected["status"], rejected["note"]) == ("rejected", "The photo is blurred.")


def test_rejection_push_gives_the_reason_and_opens_documents(staff, resident, document):
    reject_document(staff, document)

    [push] = get_queued_pushes(resident)
    assert (push.body, push.route) == ("The photo is blurred.", "/documents")


def test_rejection_needs_a_reason(staff, document):
    assert list(reject_document(staff, document, " ").json()["fieldErrors"]) == ["reason"]


def test_second_decision_is_told_what_happened(community, staff, document):
    reject_document(staff, document)

    response = accept_document(create_staff(community, full_name="Omar Saleh"), document)

    assert response.json()["message"] == (
        "Noura Rashid already rejected this on Mon 11 Jan, 12:00 pm."
    )


@pytest.mark.django_db(transaction=True)
def test_simultaneous_decisions_admit_one(staff, document):
    decisions = [
        partial(accept_document, staff, document),
        partial(reject_document, staff, document),
    ]

    responses = run_concurrently(decisions * 4)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


@pytest.mark.parametrize("send_request", [get_review, accept_document, reject_document])
def test_staff_of_another_community_get_not_found(other_community, document, send_request):
    assert send_request(create_staff(other_community), document).status_code == 404


@pytest.mark.parametrize(
    ("lease_status", "expected_status"),
    [("applied", 200), ("approved", 200), ("ended", 404), ("rejected", 404), ("cancelled", 404)],
)
def test_staff_see_documents_only_while_a_lease_is_open(
    community, staff, lease_status, expected_status
):
    lease = create_lease(create_unit(community), status=lease_status)

    assert get_review(staff, create_document(lease.user)).status_code == expected_status


def test_owner_cannot_accept_their_own_document(resident, document):
    assert accept_document(resident, document).status_code == 403
