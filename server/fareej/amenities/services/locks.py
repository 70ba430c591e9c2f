from uuid import UUID

from fareej.amenities.models import Amenity
from fareej.core.hints import send_hint


def lock_amenity(amenity_id: UUID) -> Amenity:
    """Lock the amenity. Every write to its bookings and closures holds this lock."""
    return Amenity.objects.select_for_update(no_key=True).get(id=amenity_id)


def send_amenity_hint(amenity: Amenity) -> None:
    send_hint("amenities", staff_of=[amenity.community_id], audience_of=[amenity.community_id])
