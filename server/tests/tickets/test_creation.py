from functools import partial
from uuid import uuid4

import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.media import create_photo
from fareej.media.models import MediaContext
from fareej.tickets.models import Ticket
from tests.helpers import ApiClient, get_values, run_concurrently


def submit_ticket(lease, *, user=None, idempotency_key=None, **fields):
    body = {
        "leaseId": lease.id,
        "scope": "unit",
        "category": "plumbing",
        "description": "The kitchen tap is dripping.",
        "photoKeys": [],
        "visitWindow": "morning",
    }
    headers = {"Idempotency-Key": str(idempotency_key or uuid4())}
    return ApiClient(user or lease.user).post("/tickets", body | fields, headers=headers)


def upload_photos(user, count):
    photos = [
        create_photo("kitchen-1", MediaContext.TICKET, uploader=user, is_attached=False)
        for _ in range(count)
    ]
    return [str(photo.id) for photo in photos]


def test_new_ticket_is_open_for_the_unit_of_its_lease(lease):
    ticket = submit_ticket(lease).json()

    assert (ticket["status"], ticket["unitCode"]) == ("open", "B-1204")


def test_new_ticket_starts_its_timeline(lease):
    ticket = submit_ticket(lease).json()

    assert [event["status"] for event in ticket["events"]] == ["open"]


def test_references_rise_with_each_ticket(lease):
    first, second = submit_ticket(lease).json(), submit_ticket(lease).json()

    assert first["reference"] > 1000
    assert second["reference"] == first["reference"] + 1


def test_community_ticket_has_no_unit(lease):
    ticket = submit_ticket(lease, scope="community").json()

    assert (ticket["unitCode"], ticket["communityName"]) == (None, "Creek Residences")


def test_ticket_goes_to_the_community_of_the_chosen_lease(resident, other_community):
    second_lease = create_lease(create_unit(other_community), user=resident)

    assert submit_ticket(second_lease).json()["communityName"] == "Ghaf Gardens"


def test_staff_see_the_ticket_with_its_photos_in_order(lease, staff):
    photo_keys = upload_photos(lease.user, 5)
    submit_ticket(lease, photoKeys=photo_keys)

    assert get_values(ApiClient(staff).get("/staff/tickets"), "photoKeys") == [photo_keys]


def test_staff_can_download_a_ticket_photo(lease, staff):
    [photo_key] = upload_photos(lease.user, 1)
    submit_ticket(lease, photoKeys=[photo_key])

    assert ApiClient(staff).get(f"/media/{photo_key}").status_code == 200


def test_sixth_photo_is_refused(lease):
    response = submit_ticket(lease, photoKeys=[uuid4() for _ in range(6)])

    assert response.json()["fieldErrors"] == {"photoKeys": "You can add up to 5 photos."}


def test_photo_of_another_uploader_is_refused(lease, prospect):
    response = submit_ticket(lease, photoKeys=upload_photos(prospect, 1))

    assert list(response.json()["fieldErrors"]) == ["photoKeys"]


@pytest.mark.parametrize(
    ("description", "expected_status"),
    [
        ("x" * 9, 400),
        (f"  {'x' * 9}  ", 400),
        ("x" * 10, 201),
        ("🚿" * 1000, 201),
        ("x" * 1001, 400),
    ],
    ids=["9", "9 after trimming", "10", "1000 emoji", "1001"],
)
def test_description_takes_10_to_1000_code_points(lease, description, expected_status):
    assert submit_ticket(lease, description=description).status_code == expected_status


@pytest.mark.parametrize("status", ["applied", "approved", "ended"])
def test_ticket_needs_an_active_lease(community, status):
    lease = create_lease(create_unit(community), status=status)

    assert submit_ticket(lease).json()["code"] == "lease_not_active"


def test_lease_of_another_user_is_not_found(lease, prospect):
    assert submit_ticket(lease, user=prospect).status_code == 404


def test_retry_with_photos_returns_the_first_ticket(lease):
    submit = partial(
        submit_ticket, lease, idempotency_key=uuid4(), photoKeys=upload_photos(lease.user, 1)
    )

    assert submit().json()["id"] == submit().json()["id"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_create_one_ticket(lease):
    responses = run_concurrently([partial(submit_ticket, lease, idempotency_key=uuid4())] * 8)

    assert {response.status_code for response in responses} == {201}
    assert Ticket.objects.count() == 1
