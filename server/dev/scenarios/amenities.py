from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.portfolio import get_local_time
from dev.factories import amenities
from dev.factories.media import create_photo
from dev.fakes.identity_provider import build_auth_subject
from fareej.accounts.models import User
from fareej.amenities.models import Amenity
from fareej.communities.models import Community
from fareej.media.models import MediaContext


def create_amenity(*, community_id: str, **fields: Any) -> dict[str, Any]:
    community = Community.objects.get(id=community_id)
    photo = create_photo("amenity-padel", MediaContext.AMENITY, community=community)
    return {"id": amenities.create_amenity(community, photo_key=photo.id, **fields).id}


def create_booking(*, amenity_id: str, subject: str, days_ahead: int, hour: int) -> dict[str, Any]:
    start = get_local_time(days_ahead=days_ahead, hour=hour)
    amenity = Amenity.objects.get(id=amenity_id)
    return {"id": amenities.create_booking(amenity, _get_user(subject), start).id}


def create_imminent_booking(*, amenity_id: str, subject: str, minutes_ahead: int) -> dict[str, Any]:
    start = timezone.now() + timedelta(minutes=minutes_ahead)
    amenity = Amenity.objects.get(id=amenity_id)
    return {"id": amenities.create_booking(amenity, _get_user(subject), start).id}


def _get_user(subject: str) -> User:
    return User.objects.get(auth_subject=build_auth_subject(subject))
