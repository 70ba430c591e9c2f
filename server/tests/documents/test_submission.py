from datetime import date
from functools import partial

import pytest

from dev.factories.documents import create_document, upload_specimen
from dev.factories.homes import create_lease, create_unit
from dev.factories.media import create_photo
from fareej.media.models import MediaContext, MediaFile
from tests.helpers import ApiClient, run_concurrently


def submit_document(user, **overrides):
    body = {"type": "passport", "expiryDate": "2031-03-03", **overrides}
    if "fileKey" not in body:
        body["fileKey"] = upload_specimen(user).id
    return ApiClient(user).post("/documents", body)


def test_submitted_document_awaits_review(prospect):
    document = submit_document(prospect).json()

    assert (document["status"], document["expiryDate"]) == ("pending", "2031-03-03")


@pytest.mark.parametrize("document_type", ["passport", "visa", "emirates_id"])
def test_identity_document_needs_an_expiry_date(prospect, document_type):
    response = submit_document(prospect, type=document_type, expiryDate=None)

    assert response.json()["fieldErrors"] == {
        "expiryDate": "Choose the expiry date shown on the document."
    }


@pytest.mark.parametrize(
    ("expiry_date", "expected_status"),
    [("2027-01-10", 400), ("2027-01-11", 201), ("2047-01-11", 201), ("2047-01-12", 400)],
)
def test_expiry_date_is_between_today_and_20_years_ahead(prospect, expiry_date, expected_status):
    assert submit_document(prospect, expiryDate=expiry_date).status_code == expected_status


def test_upload_is_reusable_after_a_refusal(prospect):
    file_key = upload_specimen(prospect).id
    submit_document(prospect, fileKey=file_key, expiryDate="2020-01-01")

    assert submit_document(prospect, fileKey=file_key).status_code == 201


def test_contract_is_stored_with_its_lease_and_no_expiry_date(lease):
    contract = submit_document(lease.user, type="contract", leaseId=lease.id).json()

    assert (contract["leaseId"], contract["expiryDate"]) == (str(lease.id), None)


def test_contract_needs_a_lease(resident):
    assert list(submit_document(resident, type="contract").json()["fieldErrors"]) == ["leaseId"]


def test_contract_for_another_users_lease_is_not_found(prospect, lease):
    assert submit_document(prospect, type="contract", leaseId=lease.id).status_code == 404


def test_contract_for_an_unapproved_application_is_not_found(community):
    lease = create_lease(create_unit(community), status="applied")

    assert submit_document(lease.user, type="contract", leaseId=lease.id).status_code == 404


def test_another_users_upload_cannot_be_attached(prospect, resident):
    response = submit_document(prospect, fileKey=upload_specimen(resident).id)

    assert list(response.json()["fieldErrors"]) == ["fileKey"]


def test_upload_of_another_context_cannot_be_attached(resident):
    photo = create_photo("kitchen-1", MediaContext.TICKET, uploader=resident, is_attached=False)

    assert list(submit_document(resident, fileKey=photo.id).json()["fieldErrors"]) == ["fileKey"]


def test_staff_cannot_submit_a_document(staff):
    assert submit_document(staff).status_code == 403


def test_retry_returns_the_first_document(prospect):
    file_key = upload_specimen(prospect).id
    first_document = submit_document(prospect, fileKey=file_key).json()

    assert submit_document(prospect, fileKey=file_key).json() == first_document


def test_new_document_replaces_one_that_awaits_review(prospect):
    create_document(prospect, status="pending")

    submit_document(prospect)

    assert prospect.documents.get().expiry_date == date(2031, 3, 3)


def test_file_of_a_replaced_document_is_released(prospect):
    replaced_document = create_document(prospect, status="pending")

    submit_document(prospect)

    assert MediaFile.objects.get(id=replaced_document.file_id).is_attached is False


def test_new_document_keeps_an_accepted_one(prospect):
    create_document(prospect)

    submit_document(prospect)

    assert prospect.documents.count() == 2


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_leave_one_pending_document(prospect):
    file_keys = [upload_specimen(prospect).id for _ in range(6)]

    run_concurrently([partial(submit_document, prospect, fileKey=key) for key in file_keys])

    assert prospect.documents.count() == 1
