from datetime import UTC, date, datetime

import pytest

from dev.factories.documents import create_document
from fareej.documents.selectors import get_expired_identity_types, get_governing_documents
from tests.helpers import ApiClient


def get_slots(user):
    return {slot["type"]: slot for slot in ApiClient(user).get("/documents").json()}


def test_prospect_has_empty_slots_and_none_for_a_contract(prospect):
    documents = {type: slot["governingDocument"] for type, slot in get_slots(prospect).items()}

    assert documents == {"passport": None, "visa": None, "emirates_id": None, "other": None}


def test_resident_has_a_contract_slot_for_the_lease(lease):
    slot = get_slots(lease.user)["contract"]

    assert (slot["leaseId"], slot["unitCode"]) == (str(lease.id), "B-1204")


def test_slots_hold_no_document_of_another_user(prospect, resident):
    create_document(resident)

    assert get_slots(prospect)["passport"]["governingDocument"] is None


def test_newest_document_governs_while_it_awaits_review(resident):
    create_document(resident)
    newest = create_document(resident, status="pending")

    assert get_slots(resident)["passport"]["governingDocument"]["id"] == str(newest.id)


def test_rejected_document_leaves_its_predecessor_governing(resident):
    accepted = create_document(resident)
    create_document(resident, status="rejected", note="Blurred.")

    slot = get_slots(resident)["passport"]

    assert slot["governingDocument"]["id"] == str(accepted.id)
    assert slot["rejectedDocument"]["note"] == "Blurred."


def test_new_document_clears_the_rejection(resident):
    create_document(resident, status="rejected", note="Blurred.")
    create_document(resident, status="pending")

    assert get_slots(resident)["passport"]["rejectedDocument"] is None


@pytest.mark.parametrize(
    ("expiry_date", "expected_validity"),
    [
        (date(2027, 2, 11), "valid"),
        (date(2027, 2, 10), "expiring"),
        (date(2027, 1, 11), "expiring"),
        (date(2027, 1, 10), "expired"),
    ],
)
def test_document_warns_from_30_days_and_is_valid_through_its_expiry_date(
    resident, expiry_date, expected_validity
):
    create_document(resident, expiry_date=expiry_date)

    assert get_slots(resident)["passport"]["governingDocument"]["validity"] == expected_validity


def test_document_expires_at_midnight_in_dubai(resident, clock):
    create_document(resident, expiry_date=date(2027, 1, 11))
    clock.move_to(datetime(2027, 1, 11, 20, tzinfo=UTC))

    assert get_slots(resident)["passport"]["governingDocument"]["validity"] == "expired"


def test_slots_cost_three_queries(lease, django_assert_num_queries):
    for document_type in ("passport", "passport", "visa", "emirates_id"):
        create_document(lease.user, document_type)
    create_document(lease.user, "contract", lease=lease)

    with django_assert_num_queries(3):
        get_slots(lease.user)


def test_governing_documents_are_the_newest_unrejected_of_each_type(resident):
    create_document(resident, "passport")
    passport = create_document(resident, "passport", status="pending")
    visa = create_document(resident, "visa")
    create_document(resident, "visa", status="rejected")

    assert list(get_governing_documents(resident.id)) == [passport, visa]


def test_only_an_expired_governing_document_counts_as_expired(resident):
    create_document(resident, "passport", expiry_date=date(2026, 12, 1))
    create_document(resident, "passport", status="pending")
    create_document(resident, "visa", expiry_date=date(2027, 1, 10))

    assert get_expired_identity_types(resident.id) == ["visa"]
