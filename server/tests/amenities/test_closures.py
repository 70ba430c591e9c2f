from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.factories.amenities import create_amenity, create_booking, create_closure
from dev.factories.homes import create_resident
from tests.amenities.helpers import TOMORROW_6PM, get_slots, send_booking
from tests.helpers import ApiClient, get_queued_pushes, run_concurrently

PERIOD = {"start": "2027-01-12T17:00:00+04:00", "end": "2027-01-12T20:00:00+04:00"}


def send_closure(staff, amenity, headers=None, **fields):
    body = {**PERIOD, "reason": "Resurfacing", **fields}
    return ApiClient(staff).post(f"/staff/amenities/{amenity.id}/closures", body, headers=headers)


def get_upcoming_bookings(user):
    return ApiClient(user).get("/bookings", {"isUpcoming": True}).json()["results"]


def test_impact_counts_the_confirmed_bookings_inside(staff, amenity, resident, neighbour):
    create_booking(amenity, resident, TOMORROW_6PM)
    create_booking(amenity, neighbour, TOMORROW_6PM, status="cancelled")
    create_booking(amenity, neighbour, TOMORROW_6PM + timedelta(hours=2))

    response = ApiClient(staff).get(f"/staff/amenities/{amenity.id}/closure-impact", PERIOD)

    assert response.json() == {"bookingCount": 1}


def test_closure_cancels_a_booking_and_shows_its_holder_why(staff, amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM)

    send_closure(staff, amenity)

    [booking] = get_upcoming_bookings(resident)
    assert (booking["status"], booking["closureReason"]) == ("cancelled", "Resurfacing")


def test_closure_notifies_the_holder(staff, amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM)

    send_closure(staff, amenity)

    [push] = get_queued_pushes(resident)
    assert (push.title, push.body, push.route) == (
        "Booking cancelled: Padel court",
        "Sorry, it's closed on Tue 12 Jan, 6:00 pm. Resurfacing",
        "/bookings",
    )


def test_closure_keeps_a_booking_that_starts_as_it_ends(staff, amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM + timedelta(hours=2))

    send_closure(staff, amenity)

    assert get_upcoming_bookings(resident)[0]["status"] == "confirmed"


def test_closure_keeps_a_booking_that_has_ended(staff, amenity, resident, clock):
    booking = create_booking(amenity, resident, TOMORROW_6PM)
    clock.move_to(TOMORROW_6PM + timedelta(minutes=90))

    send_closure(staff, amenity)

    booking.refresh_from_db()
    assert booking.status == "confirmed"


def test_retried_request_adds_one_closure(staff, amenity):
    headers = {"Idempotency-Key": str(uuid4())}
    send_closure(staff, amenity, headers)
    send_closure(staff, amenity, headers)

    assert amenity.closures.count() == 1


@pytest.mark.parametrize(
    "period",
    [
        {"end": PERIOD["start"]},
        {"start": "2027-01-10T08:00:00+04:00", "end": "2027-01-10T12:00:00+04:00"},
    ],
)
def test_empty_or_past_period_is_refused(staff, amenity, period):
    assert list(send_closure(staff, amenity, **period).json()["fieldErrors"]) == ["end"]


def test_list_leaves_out_closures_that_have_ended(staff, amenity):
    create_closure(amenity, TOMORROW_6PM - timedelta(days=3), TOMORROW_6PM - timedelta(days=2))
    send_closure(staff, amenity, reason="New nets")

    closures = ApiClient(staff).get(f"/staff/amenities/{amenity.id}/closures").json()

    assert [closure["reason"] for closure in closures] == ["New nets"]


def test_deleted_closure_reopens_its_slots(staff, amenity, resident):
    closure_id = send_closure(staff, amenity).json()["id"]

    ApiClient(staff).delete(f"/staff/closures/{closure_id}")

    assert get_slots(resident, amenity)["18:00"]["status"] == "available"


def test_other_communitys_amenity_cannot_be_closed(staff, other_community):
    assert send_closure(staff, create_amenity(other_community)).status_code == 404


def test_other_communitys_closure_cannot_be_deleted(staff, other_community):
    amenity = create_amenity(other_community)
    closure = create_closure(amenity, TOMORROW_6PM, TOMORROW_6PM + timedelta(hours=1))

    assert ApiClient(staff).delete(f"/staff/closures/{closure.id}").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_bookings_that_race_a_closure_do_not_survive_it(staff, community):
    amenity = create_amenity(community, capacity=20)
    requests = [partial(send_booking, create_resident(community), amenity) for _ in range(15)]

    run_concurrently([*requests, partial(send_closure, staff, amenity)])

    assert not amenity.bookings.filter(status="confirmed").exists()
