"""The contract of a resident who has a home in each of two communities."""

import pytest

from dev.factories.documents import upload_specimen
from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_staff
from tests.helpers import ApiClient, get_values


def submit_contract(lease):
    file_key = upload_specimen(lease.user, "contract").id
    body = {"type": "contract", "fileKey": file_key, "leaseId": lease.id}
    return ApiClient(lease.user).post("/documents", body).json()


@pytest.fixture
def contract(resident, other_community):
    """The pending contract of the resident's second home, G-7 in `other_community`."""
    return submit_contract(create_lease(create_unit(other_community, code="G-7"), user=resident))


@pytest.fixture
def staff_members(staff, other_community):
    """The staff of the first home's community, then those of the second's."""
    return [staff, create_staff(other_community)]


def get_status_codes(users, path):
    return [ApiClient(user).get(path).status_code for user in users]


def test_only_the_staff_of_its_community_review_a_contract(contract, staff_members):
    assert get_status_codes(staff_members, f"/staff/documents/{contract['id']}") == [404, 200]


def test_only_the_staff_of_its_community_download_a_contract(contract, staff_members):
    assert get_status_codes(staff_members, f"/media/{contract['file']['fileKey']}") == [404, 200]


@pytest.mark.usefixtures("contract")
def test_contract_is_only_in_the_queue_of_its_community(staff_members):
    queues = [ApiClient(staff).get("/staff/queue") for staff in staff_members]

    assert [get_values(queue, "unitCode") for queue in queues] == [[], ["G-7"]]


def test_queue_names_the_unit_of_each_contract(community, staff, lease):
    submit_contract(lease)
    submit_contract(create_lease(create_unit(community, code="C-3"), user=lease.user))

    assert get_values(ApiClient(staff).get("/staff/queue"), "unitCode") == ["B-1204", "C-3"]
