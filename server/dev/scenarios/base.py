"""Data for one Playwright journey. Users are returned as their subject at the fake issuer."""

from typing import Any

from dev.factories.homes import create_community, create_lease, create_unit
from dev.factories.media import create_photo
from dev.factories.people import create_staff, create_user, get_subject
from fareej.media.models import MediaContext


def create_neighbourhood(*, resident_name: str = "Layla Haddad") -> dict[str, Any]:
    """Create a community with a staff member, two residents, and a prospect with no lease."""
    community = create_community()
    photo_keys = [create_photo("living-room-1", MediaContext.UNIT).id]
    lease, neighbour_lease = (
        create_lease(
            create_unit(community, photo_keys=photo_keys), user=create_user(full_name=full_name)
        )
        for full_name in (resident_name, "Yusuf Ali")
    )
    return {
        "community_id": community.id,
        "community_name": community.name,
        "lease_id": lease.id,
        "resident": get_subject(lease.user),
        "neighbour": get_subject(neighbour_lease.user),
        "prospect": get_subject(create_user(full_name="Arjun Menon")),
        "staff": get_subject(create_staff(community)),
    }
