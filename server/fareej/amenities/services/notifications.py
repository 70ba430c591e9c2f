from uuid import UUID

from fareej.amenities.models import Amenity
from fareej.core.hints import send_hint


def send_amenity_hint(amenity: Amenity) -> None:
    send_hint("amenities", staff_of=[amenity.community_id], audience_of=[amenity.community_id])


def send_booking_hint(user_id: UUID, community_id: UUID) -> None:
    # The whole audience is not hinted: each booking would make every open app refetch.
    send_hint("amenities", user_ids=[user_id], staff_of=[community_id])
