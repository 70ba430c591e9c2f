from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.amenities import create_amenity, create_booking, create_closure
from dev.factories.media import create_photo
from fareej.media.models import MediaContext
from tests.amenities.helpers import TOMORROW_6PM, get_slots
from tests.helpers import ApiClient, get_values

SCHEDULE = {"openTime": "08:00", "closeTime": "14:00", "slotMinutes": 60}
DETAILS = {"name": "Lap pool", "capacity": 1, **SCHEDULE}
TODAY_6PM = TOMORROW_6PM - timedelta(days=1)


def send_new_amenity(user, community, headers=None, **fields):
    body = {"communityId": community.id, **DETAILS, **fields}
    return ApiClient(user).post("/staff/amenities", body, headers=headers)


def send_edit(staff, amenity, **fields):
    return ApiClient(staff).put(f"/staff/amenities/{amenity.id}", DETAILS | fields)


def get_day_bookings(staff, amenity):
    return ApiClient(staff).get(f"/staff/amenities/{amenity.id}/bookings", {"date": "2027-01-12"})


def test_new_amenity_has_a_gap_of_60_minutes_by_default(staff, community):
    assert send_new_amenity(staff, community).json()["gapMinutes"] == 60


def test_retried_request_adds_one_amenity(staff, community):
    headers = {"Idempotency-Key": str(uuid4())}
    send_new_amenity(staff, community, headers)
    send_new_amenity(staff, community, headers)

    assert community.amenities.count() == 1


def test_resident_can_download_the_amenitys_photo(staff, community, resident):
    photo = create_photo("amenity-pool", MediaContext.AMENITY, uploader=staff, is_attached=False)
    send_new_amenity(staff, community, photoKey=photo.id)

    assert ApiClient(resident).get(f"/media/{photo.id}").status_code == 200


def test_amenity_cannot_be_added_to_another_community(staff, other_community):
    assert send_new_amenity(staff, other_community).status_code == 404


def test_resident_cannot_add_an_amenity(resident, community):
    assert send_new_amenity(resident, community).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("capacity", 0),
        ("slotMinutes", 0),
        ("slotMinutes", 420),
        ("gapMinutes", -1),
        ("openTime", "25:00"),
    ],
)
def test_unusable_value_is_refused_at_its_field(staff, amenity, field, value):
    response = send_edit(staff, amenity, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_edit_changes_the_slots(staff, amenity, resident):
    send_edit(staff, amenity)

    assert list(get_slots(resident, amenity)) == ["08:00", "10:00", "12:00"]


def test_booking_survives_an_edit_and_fills_the_slots_it_overlaps(
    staff, amenity, resident, neighbour
):
    create_booking(amenity, neighbour, TOMORROW_6PM)

    send_edit(staff, amenity, openTime="17:30", closeTime="20:30", gapMinutes=0)

    statuses = {start: slot["status"] for start, slot in get_slots(resident, amenity).items()}
    assert statuses == {"17:30": "full", "18:30": "full", "19:30": "available"}


def test_capacity_below_the_bookings_leaves_no_negative_remainder(
    staff, community, resident, neighbour
):
    amenity = create_amenity(community, capacity=2)
    for user in (resident, neighbour):
        create_booking(amenity, user, TOMORROW_6PM)

    send_edit(staff, amenity, closeTime="23:00", capacity=1)

    assert get_slots(resident, amenity)["18:00"]["remainingCapacity"] == 0


def test_other_communitys_amenity_cannot_be_edited(staff, other_community):
    assert send_edit(staff, create_amenity(other_community)).status_code == 404


def test_preview_lists_the_slots_of_unsaved_hours(staff):
    slots = ApiClient(staff).get("/staff/amenities/slot-preview", SCHEDULE).json()

    assert [slot["start"][11:16] for slot in slots] == ["08:00", "10:00", "12:00"]


def test_list_counts_todays_confirmed_bookings(staff, amenity, resident, neighbour):
    create_booking(amenity, resident, TODAY_6PM)
    create_booking(amenity, resident, TOMORROW_6PM)
    create_booking(amenity, neighbour, TODAY_6PM, status="cancelled")

    assert get_values(ApiClient(staff).get("/staff/amenities"), "todayBookingCount") == [1]


def test_list_marks_an_amenity_that_is_closed_now(staff, amenity):
    create_closure(amenity, TODAY_6PM - timedelta(days=1), TODAY_6PM)

    assert get_values(ApiClient(staff).get("/staff/amenities"), "isClosed") == [True]


def test_list_takes_three_queries(staff, community, django_assert_num_queries):
    for _ in range(3):
        create_amenity(community)

    with django_assert_num_queries(3):
        ApiClient(staff).get("/staff/amenities")


def test_days_bookings_name_their_holders_in_time_order(staff, amenity, resident, neighbour):
    create_booking(amenity, resident, TOMORROW_6PM)
    create_booking(amenity, neighbour, TOMORROW_6PM - timedelta(hours=2))
    create_booking(amenity, neighbour, TODAY_6PM)

    holders = get_values(get_day_bookings(staff, amenity), "user")

    assert [holder["fullName"] for holder in holders] == ["Yusuf Ali", "Layla Haddad"]


def test_days_bookings_take_four_queries(
    staff, amenity, resident, neighbour, django_assert_num_queries
):
    for user in (resident, neighbour):
        create_booking(amenity, user, TOMORROW_6PM)

    with django_assert_num_queries(4):
        get_day_bookings(staff, amenity)
