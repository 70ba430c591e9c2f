from datetime import date, time, timedelta
from functools import partial

import pytest

from dev.factories.amenities import create_amenity, create_booking, create_closure
from dev.factories.homes import create_lease, create_resident, create_unit
from tests.amenities.helpers import TOMORROW_6PM, parse_dubai_time, send_booking
from tests.helpers import run_concurrently


def test_booking_holds_the_slot_and_states_its_deadline(amenity, resident):
    booking = send_booking(resident, amenity).json()

    assert (booking["status"], booking["end"], booking["cancellationDeadline"]) == (
        "confirmed",
        "2027-01-12T19:00:00+04:00",
        "2027-01-12T16:00:00+04:00",
    )


def test_repeated_request_makes_one_booking(community, resident):
    amenity = create_amenity(community, capacity=5)
    first_id = send_booking(resident, amenity).json()["id"]

    assert send_booking(resident, amenity).json()["id"] == first_id


def test_full_slot_is_refused(amenity, resident, neighbour):
    create_booking(amenity, neighbour, TOMORROW_6PM)

    response = send_booking(resident, amenity)

    assert (response.status_code, response.json()["code"]) == (409, "slot_full")


def test_cancelled_slot_can_be_booked_again(amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM, status="cancelled")

    assert send_booking(resident, amenity).json()["status"] == "confirmed"


def test_slot_that_overlaps_an_own_booking_is_refused(community, resident):
    amenity = create_amenity(community, capacity=5)
    create_booking(amenity, resident, TOMORROW_6PM - timedelta(minutes=30))

    assert send_booking(resident, amenity).json()["code"] == "already_booked"


def test_closed_slot_is_refused(amenity, resident):
    create_closure(amenity, TOMORROW_6PM, TOMORROW_6PM + timedelta(hours=1))

    assert send_booking(resident, amenity).json()["code"] == "slot_closed"


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-01-11 10:00", "slot_started"),
        ("2027-01-12 07:00", "unknown_slot"),
        ("2027-02-11 06:00", "too_far_ahead"),
        ("9999-12-31 22:00", "invalid"),
    ],
)
def test_unbookable_start_is_refused(amenity, resident, start, expected_code):
    assert send_booking(resident, amenity, parse_dubai_time(start)).json()["code"] == expected_code


def test_last_slot_30_days_ahead_can_be_booked(amenity, resident):
    assert send_booking(resident, amenity, parse_dubai_time("2027-02-10 22:00")).status_code == 201


def test_slot_past_its_cancellation_deadline_can_be_booked(amenity, resident, clock):
    clock.move_to(TOMORROW_6PM - timedelta(minutes=5))

    assert send_booking(resident, amenity).status_code == 201


def test_slot_after_midnight_can_be_booked(community, resident):
    amenity = create_amenity(community, open_time=time(20), close_time=time(3))

    assert send_booking(resident, amenity, parse_dubai_time("2027-01-12 02:00")).status_code == 201


def test_start_in_another_time_zone_finds_the_slot(amenity, resident):
    booking = send_booking(resident, amenity, "2027-01-12T14:00:00Z").json()

    assert booking["start"] == "2027-01-12T18:00:00+04:00"


def test_slot_after_the_lease_ends_is_refused(amenity, community):
    lease = create_lease(create_unit(community), start_date=date(2026, 1, 12))

    assert send_booking(lease.user, amenity).json()["code"] == "outside_tenancy"


def test_other_communitys_amenity_is_not_found(other_community, resident):
    assert send_booking(resident, create_amenity(other_community)).status_code == 404


def test_prospect_cannot_book(amenity, prospect):
    assert send_booking(prospect, amenity).status_code == 404


def test_third_future_booking_is_refused(amenity, resident):
    for days in (1, 2):
        create_booking(amenity, resident, TOMORROW_6PM + timedelta(days=days))

    assert send_booking(resident, amenity).json()["code"] == "booking_limit"


def test_past_bookings_do_not_count_towards_the_limit(amenity, resident):
    for days in (2, 3):
        create_booking(amenity, resident, TOMORROW_6PM - timedelta(days=days))

    assert send_booking(resident, amenity).status_code == 201


def test_limit_applies_per_amenity(amenity, community, resident):
    for days in (1, 2):
        create_booking(amenity, resident, TOMORROW_6PM + timedelta(days=days))

    assert send_booking(resident, create_amenity(community, name="Lap pool")).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_forty_simultaneous_requests_for_a_capacity_of_one_make_one_booking(amenity, community):
    residents = [create_resident(community) for _ in range(40)]

    responses = run_concurrently([partial(send_booking, user, amenity) for user in residents])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 39


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_cannot_pass_the_limit_of_two(amenity, resident):
    starts = [TOMORROW_6PM + timedelta(days=days) for days in range(10)]

    responses = run_concurrently(
        [partial(send_booking, resident, amenity, start) for start in starts]
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 8
