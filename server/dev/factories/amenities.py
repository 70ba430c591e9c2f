from datetime import datetime, time, timedelta
from typing import Any

from fareej.accounts.models import User
from fareej.amenities.models import Amenity, Booking, Closure
from fareej.communities.models import Community


def create_amenity(community: Community, **fields: Any) -> Amenity:
    """Create an amenity for one, with 60-minute slots at 06:00, 08:00 and so on until 22:00."""
    defaults = {"name": "Padel court", "open_time": time(6), "close_time": time(23)}
    return Amenity.objects.create(community=community, **defaults | fields)


def create_booking(amenity: Amenity, user: User, start: datetime, **fields: Any) -> Booking:
    end = start + timedelta(minutes=amenity.slot_minutes)
    return Booking.objects.create(amenity=amenity, user=user, start=start, end=end, **fields)


def create_closure(
    amenity: Amenity, start: datetime, end: datetime, reason: str = "Resurfacing"
) -> Closure:
    return Closure.objects.create(amenity=amenity, start=start, end=end, reason=reason)
