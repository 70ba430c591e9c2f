from datetime import date, timedelta

import pytest

from dev.factories.amenities import create_amenity, create_booking, create_closure
from dev.factories.homes import create_lease, create_unit
from dev.factories.tenancy import create_scheduled_move_out
from tests.amenities.helpers import TOMORROW_6PM, get_slots, parse_dubai_time
from tests.helpers import ApiClient


def get_amenity_names(user):
    return [amenity["name"] for amenity in ApiClient(user).get("/amenities").json()]


def get_options(user, amenity):
    return ApiClient(user).get(f"/amenities/{amenity.id}/booking-options").json()


def test_resident_sees_only_their_communitys_amenities(amenity, other_community, resident):
    create_amenity(other_community, name="Lap pool")

    assert get_amenity_names(resident) == ["Padel court"]


def test_second_home_adds_its_communitys_amenities(amenity, other_community, resident):
    create_amenity(other_community, name="Lap pool")
    create_lease(create_unit(other_community), user=resident)

    assert get_amenity_names(resident) == ["Padel court", "Lap pool"]


@pytest.mark.parametrize("status", ["applied", "approved", "ended"])
def test_amenities_need_an_active_lease(amenity, community, status):
    lease = create_lease(create_unit(community), status=status)

    assert get_amenity_names(lease.user) == []


def test_dates_run_from_today_to_30_days_ahead(amenity, resident):
    dates = get_options(resident, amenity)["bookableDates"]

    assert (dates[0], dates[-1], len(dates)) == ("2027-01-11", "2027-02-10", 31)


def test_dates_leave_out_today_after_its_last_slot(amenity, resident, clock):
    clock.move_to(parse_dubai_time("2027-01-11 22:01"))

    assert get_options(resident, amenity)["bookableDates"][0] == "2027-01-12"


def test_dates_stop_at_the_end_of_the_lease(amenity, community):
    lease = create_lease(create_unit(community), start_date=date(2026, 1, 13))

    assert get_options(lease.user, amenity)["bookableDates"] == ["2027-01-11", "2027-01-12"]


def test_dates_stop_at_a_scheduled_vacating_date(amenity, lease):
    create_scheduled_move_out(lease, date(2027, 1, 12))

    assert get_options(lease.user, amenity)["bookableDates"] == ["2027-01-11", "2027-01-12"]


def test_accepted_renewal_extends_the_dates(amenity, community):
    lease = create_lease(create_unit(community), start_date=date(2026, 1, 13))
    create_lease(
        lease.unit,
        user=lease.user,
        status="renewal_pending",
        start_date=date(2027, 1, 13),
        previous_lease=lease,
    )

    assert get_options(lease.user, amenity)["bookableDates"][-1] == "2027-02-10"


def test_options_report_the_booking_limit(amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM)
    create_booking(amenity, resident, TOMORROW_6PM + timedelta(days=1))

    assert get_options(resident, amenity)["hasReachedBookingLimit"] is True


def test_started_slots_are_left_out(amenity, resident):
    slots = get_slots(resident, amenity, "2027-01-11")

    assert list(slots) == ["14:00", "16:00", "18:00", "20:00", "22:00"]


def test_slot_shows_its_remaining_capacity(community, resident, neighbour):
    amenity = create_amenity(community, capacity=3)
    create_booking(amenity, neighbour, TOMORROW_6PM)

    slot = get_slots(resident, amenity)["18:00"]

    assert (slot["status"], slot["remainingCapacity"]) == ("available", 2)


def test_slot_at_capacity_shows_as_full(amenity, resident, neighbour):
    create_booking(amenity, neighbour, TOMORROW_6PM)

    assert get_slots(resident, amenity)["18:00"]["status"] == "full"


def test_own_slot_shows_as_booked(amenity, resident):
    create_booking(amenity, resident, TOMORROW_6PM)

    assert get_slots(resident, amenity)["18:00"]["status"] == "booked"


def test_booking_leaves_the_adjacent_slot_available(community, resident, neighbour):
    amenity = create_amenity(community, gap_minutes=0)
    create_booking(amenity, neighbour, TOMORROW_6PM)

    assert get_slots(resident, amenity)["19:00"]["status"] == "available"


def test_slot_that_overlaps_a_closure_shows_the_reason(amenity, resident):
    create_closure(amenity, TOMORROW_6PM + timedelta(minutes=30), TOMORROW_6PM + timedelta(hours=2))

    reasons = {
        start: slot["closureReason"]
        for start, slot in get_slots(resident, amenity).items()
        if slot["status"] == "closed"
    }

    assert reasons == {"18:00": "Resurfacing"}


@pytest.mark.parametrize("day", ["", "tomorrow", "0001-01-01", "9999-12-31"])
def test_unusable_date_is_refused(amenity, resident, day):
    response = ApiClient(resident).get(f"/amenities/{amenity.id}/slots", {"date": day})

    assert list(response.json()["fieldErrors"]) == ["date"]


def test_amenity_list_takes_two_queries(community, resident, django_assert_num_queries):
    for _ in range(3):
        create_amenity(community)

    with django_assert_num_queries(2):
        ApiClient(resident).get("/amenities")


def test_slot_list_takes_four_queries(amenity, resident, neighbour, django_assert_num_queries):
    create_booking(amenity, neighbour, TOMORROW_6PM)
    create_booking(amenity, resident, TOMORROW_6PM + timedelta(hours=2))

    with django_assert_num_queries(4):
        get_slots(resident, amenity)
