from datetime import timedelta

from dev.factories.amenities import create_amenity, create_booking
from fareej.amenities.services.bookings import cancel_future_bookings
from tests.amenities.helpers import TOMORROW_6PM, get_slots
from tests.helpers import ApiClient, get_values


def send_cancellation(booking, user=None):
    return ApiClient(user or booking.user).post(f"/bookings/{booking.id}/cancel")


def get_booking_dates(user, *, is_upcoming):
    response = ApiClient(user).get("/bookings", {"isUpcoming": is_upcoming})
    return [start[:10] for start in get_values(response, "start")]


def test_upcoming_bookings_are_listed_soonest_first(amenity, resident):
    for days in (3, -4, 0):
        create_booking(amenity, resident, TOMORROW_6PM + timedelta(days=days))

    assert get_booking_dates(resident, is_upcoming=True) == ["2027-01-12", "2027-01-15"]


def test_past_bookings_are_listed_latest_first(amenity, resident):
    for days in (-9, 0, -4):
        create_booking(amenity, resident, TOMORROW_6PM + timedelta(days=days))

    assert get_booking_dates(resident, is_upcoming=False) == ["2027-01-08", "2027-01-03"]


def test_booking_in_progress_is_upcoming(amenity, resident, clock):
    create_booking(amenity, resident, TOMORROW_6PM)
    clock.move_to(TOMORROW_6PM + timedelta(minutes=30))

    assert get_booking_dates(resident, is_upcoming=True) == ["2027-01-12"]


def test_cancelled_booking_is_past(amenity, resident):
    send_cancellation(create_booking(amenity, resident, TOMORROW_6PM))

    assert get_booking_dates(resident, is_upcoming=False) == ["2027-01-12"]


def test_neighbours_bookings_are_not_listed(amenity, resident, neighbour):
    create_booking(amenity, neighbour, TOMORROW_6PM)

    assert get_booking_dates(resident, is_upcoming=True) == []


def test_booking_list_takes_three_queries(community, resident, django_assert_num_queries):
    for _ in range(3):
        create_booking(create_amenity(community), resident, TOMORROW_6PM)

    with django_assert_num_queries(3):
        get_booking_dates(resident, is_upcoming=True)


def test_cancellation_frees_the_slot(amenity, resident, neighbour):
    send_cancellation(create_booking(amenity, resident, TOMORROW_6PM))

    assert get_slots(neighbour, amenity)["18:00"]["status"] == "available"


def test_cancellation_is_allowed_with_exactly_120_minutes_left(amenity, resident, clock):
    booking = create_booking(amenity, resident, TOMORROW_6PM)
    clock.move_to(TOMORROW_6PM - timedelta(minutes=120), tick=False)

    assert send_cancellation(booking).json()["status"] == "cancelled"


def test_cancellation_is_refused_with_under_120_minutes_left(amenity, resident, clock):
    booking = create_booking(amenity, resident, TOMORROW_6PM)
    clock.move_to(TOMORROW_6PM - timedelta(minutes=119, seconds=59))

    assert send_cancellation(booking).json()["code"] == "too_late_to_cancel"


def test_repeated_cancellation_succeeds_after_the_deadline(amenity, resident, clock):
    booking = create_booking(amenity, resident, TOMORROW_6PM, status="cancelled")
    clock.move_to(TOMORROW_6PM)

    assert send_cancellation(booking).status_code == 200


def test_neighbours_booking_cannot_be_cancelled(amenity, resident, neighbour):
    booking = create_booking(amenity, neighbour, TOMORROW_6PM)

    assert send_cancellation(booking, resident).status_code == 404


def test_leaving_a_community_cancels_only_own_future_bookings_there(
    amenity, community, other_community, resident, neighbour
):
    bookings = [
        create_booking(amenity, resident, TOMORROW_6PM),
        create_booking(amenity, resident, TOMORROW_6PM - timedelta(days=2)),
        create_booking(amenity, neighbour, TOMORROW_6PM + timedelta(days=1)),
        create_booking(create_amenity(other_community), resident, TOMORROW_6PM),
    ]

    cancel_future_bookings(user=resident, community_id=community.id)

    for booking in bookings:
        booking.refresh_from_db()
    assert [booking.status for booking in bookings] == ["cancelled"] + ["confirmed"] * 3
