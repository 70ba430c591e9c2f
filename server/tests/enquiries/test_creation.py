from uuid import uuid4

from dev.factories.homes import create_lease, create_unit
from tests.helpers import ApiClient, get_values


def submit_enquiry(user, *, headers=None, **fields):
    body = {"subject": "Parking", "body": "Can I rent a second bay?"}
    return ApiClient(user).post("/enquiries", body | fields, headers=headers)


def test_enquiry_about_a_home_belongs_to_its_community(lease):
    enquiry = submit_enquiry(lease.user, leaseId=lease.id).json()

    assert (enquiry["status"], enquiry["communityName"], enquiry["unitCode"]) == (
        "open",
        "Creek Residences",
        "B-1204",
    )


def test_prospect_chooses_a_community(prospect, other_community):
    enquiry = submit_enquiry(prospect, communityId=other_community.id).json()

    assert (enquiry["communityName"], enquiry["unitCode"]) == ("Ghaf Gardens", None)


def test_former_resident_can_ask_about_their_old_home(community):
    lease = create_lease(create_unit(community), status="ended")

    assert submit_enquiry(lease.user, leaseId=lease.id).json()["unitCode"] == "B-1204"


def test_thread_starts_with_the_message(lease):
    enquiry = submit_enquiry(lease.user, leaseId=lease.id).json()

    messages = ApiClient(lease.user).get(f"/enquiries/{enquiry['id']}/messages")

    assert get_values(messages, "body") == ["Can I rent a second bay?"]


def test_enquiry_needs_a_home_or_a_community(prospect):
    assert list(submit_enquiry(prospect).json()["fieldErrors"]) == ["communityId"]


def test_lease_of_another_user_is_not_found(lease, prospect):
    assert submit_enquiry(prospect, leaseId=lease.id).status_code == 404


def test_subject_over_120_characters_is_refused(lease):
    response = submit_enquiry(lease.user, leaseId=lease.id, subject="x" * 121)

    assert list(response.json()["fieldErrors"]) == ["subject"]


def test_retry_creates_one_enquiry(lease):
    headers = {"Idempotency-Key": str(uuid4())}
    submit_enquiry(lease.user, leaseId=lease.id, headers=headers)
    submit_enquiry(lease.user, leaseId=lease.id, headers=headers)

    assert lease.user.enquiries.count() == 1
