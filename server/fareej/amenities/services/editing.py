from dataclasses import asdict, dataclass
from datetime import time
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities.models import Amenity
from fareej.amenities.services.locks import lock_amenity
from fareej.amenities.services.notifications import send_amenity_hint
from fareej.amenities.slots import Schedule, Slot, build_session_slots
from fareej.communities.models import Community
from fareej.core.errors import InvalidInputError
from fareej.media.models import MediaContext
from fareej.media.services import replace_file


@dataclass(frozen=True, kw_only=True)
class AmenityDetails:
    name: str
    photo_key: UUID | None
    open_time: time
    close_time: time
    slot_minutes: int
    gap_minutes: int
    capacity: int


@transaction.atomic
def create_amenity(*, staff: User, community: Community, details: AmenityDetails) -> Amenity:
    amenity = Amenity(community=community)
    _save_details(amenity, staff, details)
    return amenity


@transaction.atomic
def update_amenity(*, staff: User, amenity_id: UUID, details: AmenityDetails) -> None:
    """Existing bookings keep their times and count against the new slots that they overlap."""
    _save_details(lock_amenity(amenity_id), staff, details)


def preview_slots(schedule: Schedule) -> list[Slot]:
    return build_session_slots(schedule, timezone.localdate(), timezone.get_current_timezone())


def _save_details(amenity: Amenity, staff: User, details: AmenityDetails) -> None:
    replace_file(
        old_key=amenity.photo_key,
        new_key=details.photo_key,
        uploader=staff,
        context=MediaContext.AMENITY,
        community_id=amenity.community_id,
        field="photo_key",
    )
    for field, value in asdict(details).items():
        setattr(amenity, field, value)
    if not preview_slots(amenity.schedule):
        raise InvalidInputError(
            "slot_minutes", "No slot fits these hours. Shorten the slot or stay open for longer."
        )
    amenity.save()
    send_amenity_hint(amenity)
