from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories import applications
from dev.factories.amenities import create_amenity
from dev.factories.homes import create_community, create_unit
from dev.factories.media import create_photo
from dev.factories.people import create_staff, create_user, get_subject
from dev.fakes.identity_provider import build_auth_subject
from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.leases.models import Lease
from fareej.media.models import MediaContext


def create_listings(
    *, annual_rent: int = 120_000_00, max_instalments: int = 4, prospect_name: str = "Arjun Menon"
) -> dict[str, Any]:
    """Create a community with staff, two prospects and three available units.

    `unit_id` is B-1204, a 2-bedroom at `annual_rent`. The studio A-101 costs AED 64,000, and the
    2-bedroom C-303 costs AED 150,000 and is available in 60 days.
    """
    community = create_community()
    create_amenity(community, name="Lap pool")
    photo_keys = [
        create_photo(name, MediaContext.UNIT).id for name in ("living-room-1", "kitchen-1")
    ]
    unit = create_unit(
        community, annual_rent=annual_rent, max_instalments=max_instalments, photo_keys=photo_keys
    )
    create_unit(
        community,
        code="A-101",
        bedrooms=0,
        area_sqft=480,
        annual_rent=64_000_00,
        photo_keys=photo_keys,
    )
    create_unit(
        community,
        code="C-303",
        annual_rent=150_000_00,
        available_from_date=timezone.localdate() + timedelta(days=60),
    )
    return {
        "community_name": community.name,
        "unit_id": unit.id,
        "prospect": get_subject(create_user(full_name=prospect_name)),
        "other_prospect": get_subject(create_user(full_name="Hana Suzuki")),
        "staff": get_subject(create_staff(community)),
    }


def create_application(*, unit_id: str, prospect: str) -> dict[str, Any]:
    lease = applications.create_application(Unit.objects.get(id=unit_id), user=_get_user(prospect))
    return {"lease_id": lease.id}


def create_approved_lease(
    *, unit_id: str, prospect: str, is_deposit_paid: bool = False
) -> dict[str, Any]:
    """Create an approved lease that starts in 14 days."""
    lease = applications.create_approved_lease(
        Unit.objects.get(id=unit_id), user=_get_user(prospect), is_deposit_paid=is_deposit_paid
    )
    return {"lease_id": lease.id}


def create_move_in(*, lease_id: str) -> dict[str, Any]:
    return {"move_in_id": applications.create_move_in(Lease.objects.get(id=lease_id)).id}


def _get_user(subject: str) -> User:
    return User.objects.get(auth_subject=build_auth_subject(subject))
