from datetime import datetime

from tests.helpers import ApiClient


def parse_dubai_time(text):
    """Parse a wall-clock time such as "2027-01-12 18:00"."""
    return datetime.fromisoformat(f"{text}+04:00")


TOMORROW_6PM = parse_dubai_time("2027-01-12 18:00")


def send_booking(user, amenity, start=TOMORROW_6PM):
    return ApiClient(user).post("/bookings", {"amenityId": amenity.id, "start": start})


def get_slots(user, amenity, day="2027-01-12"):
    """Return the slots of `day`, keyed by their start as "HH:MM"."""
    response = ApiClient(user).get(f"/amenities/{amenity.id}/slots", {"date": day})
    return {slot["start"][11:16]: slot for slot in response.json()}
