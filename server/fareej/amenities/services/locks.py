from uuid import UUID

from fareej.amenities.models import Amenity


def lock_amenity(amenity_id: UUID) -> Amenity:
    """Lock the amenity. Every write to its bookings and closures holds this lock."""
    return Amenity.objects.select_for_update(no_key=True).get(id=amenity_id)
