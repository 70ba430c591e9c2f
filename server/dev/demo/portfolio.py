"""The communities, units, people and active leases that each feature's demo data builds on."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cache
from itertools import cycle
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from dev.demo.accounts import DEMO_ACCOUNTS
from dev.factories.homes import create_community, create_lease, create_unit
from dev.factories.media import create_photo
from dev.factories.people import create_staff, create_user
from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.leases.models import Lease
from fareej.media.models import MediaContext

# Bedrooms, area in square feet, annual rent in AED and maximum instalments.
LAYOUTS = [
    (2, 1240, 120_000, 4),
    (1, 780, 72_000, 6),
    (2, 1080, 96_000, 4),
    (0, 480, 48_000, 12),
    (3, 1760, 165_000, 4),
    (1, 840, 79_500, 12),
    (3, 1920, 188_000, 2),
]
INTERIOR_PHOTOS = [
    ["living-room-1", "kitchen-1", "bedroom-1", "bathroom-1", "balcony-1"],
    ["kitchen-2", "living-room-2", "bedroom-2", "bathroom-1"],
    ["living-room-2", "kitchen-2", "bedroom-2", "balcony-1"],
    ["studio-1", "kitchen-1", "bathroom-1", "balcony-1"],
    ["living-room-3", "bedroom-1", "kitchen-2", "bathroom-1"],
    ["bedroom-1", "living-room-3", "kitchen-1", "balcony-1"],
    ["balcony-1", "living-room-1", "bedroom-2", "kitchen-2"],
]
# Subject, name, community index and days until the lease ends.
NEIGHBOURS = [
    ("sara", "Sara Khan", 0, 210),
    ("mei", "Mei Lin", 0, 112),
    ("rashed", "راشد المنصوري", 0, 300),
    ("elena", "Elena Petrova", 0, 60),
    ("james", "James Whitfield", 0, -4),
    ("fatima", "Fatima Al Zaabi", 0, 250),
    ("priya", "Priya Nair", 1, 180),
    ("karim", "Karim Mansour", 1, 330),
    ("yusuf", "Yusuf Ali", 2, 160),
    ("grace", "Grace Santos", 2, 270),
]


@dataclass(frozen=True)
class Portfolio:
    creek: Community
    ghaf: Community
    sidra: Community
    # Both are keyed by subject. `leases` holds the active leases.
    users: dict[str, User]
    leases: dict[str, Lease]


def get_local_time(*, days_ahead: int, hour: int, minute: int = 0) -> datetime:
    day = timezone.localdate() + timedelta(days=days_ahead)
    return datetime.combine(day, time(hour, minute), timezone.get_current_timezone())


def get_available_unit(community: Community) -> Unit:
    return community.units.filter(status="available").earliest("created_at")


def create_portfolio() -> Portfolio:
    creek = create_community(name="Creek Residences", lat=25.2048, lng=55.3447)
    ghaf = create_community(name="Ghaf Gardens", lat=25.0565, lng=55.2094)
    sidra = create_community(name="Sidra Townhouses", lat=25.1012, lng=55.2571)
    _create_units(creek, "community-waterfront", [f"B-{1204 - 101 * n}" for n in range(10)])
    _create_units(creek, "community-waterfront", [f"A-{905 - 98 * n}" for n in range(8)])
    _create_units(ghaf, "community-garden", [f"G-{118 + 43 * n}" for n in range(14)])
    _create_units(sidra, "community-townhouses", [f"T-{4 + 2 * n:02}" for n in range(10)])

    staff_communities = {"noura": [creek, ghaf, sidra], "omar": [creek]}
    people = [(account.subject, account.full_name) for account in DEMO_ACCOUNTS]
    people += [(subject, full_name) for subject, full_name, _, _ in NEIGHBOURS]
    users = {}
    for index, (subject, full_name) in enumerate(people):
        mobile = f"+97150{1234567 + 70_913 * index}"
        if subject in staff_communities:
            users[subject] = create_staff(
                *staff_communities[subject], subject=subject, full_name=full_name, mobile=mobile
            )
        else:
            users[subject] = create_user(subject=subject, full_name=full_name, mobile=mobile)

    communities = [creek, ghaf, sidra]
    leases = {
        "layla": _create_active_lease(users["layla"], creek, days_left=89),
        "ana": _create_active_lease(users["ana"], ghaf, days_left=140),
    }
    for subject, _, community_index, days_left in NEIGHBOURS:
        community = communities[community_index]
        leases[subject] = _create_active_lease(users[subject], community, days_left=days_left)
    return Portfolio(creek, ghaf, sidra, users, leases)


def _create_active_lease(user: User, community: Community, *, days_left: int) -> Lease:
    start_date = timezone.localdate() + timedelta(days=days_left + 1) - relativedelta(years=1)
    unit = get_available_unit(community)
    instalments = min(unit.max_instalments, 4)
    return create_lease(unit, user=user, start_date=start_date, instalments=instalments)


def _create_units(community: Community, exterior_photo: str, codes: list[str]) -> None:
    rent_step = 500 * Unit.objects.count() // 4
    layouts = zip(codes, cycle(LAYOUTS), cycle(INTERIOR_PHOTOS))
    for index, (code, (bedrooms, area_sqft, rent, max_instalments), photos) in enumerate(layouts):
        create_unit(
            community,
            code=code,
            bedrooms=bedrooms,
            area_sqft=area_sqft + 10 * index,
            annual_rent=(rent + rent_step + 1_000 * index) * 100,
            max_instalments=max_instalments,
            available_from_date=timezone.localdate() + timedelta(days=[-20, -3, 21][index % 3]),
            photo_keys=[_store_unit_photo(name) for name in _order_photos(photos, exterior_photo)],
        )


def _order_photos(interior_photos: list[str], exterior_photo: str) -> list[str]:
    """Rotate the cover, so that homes of one layout do not look alike in a list."""
    photos = [*interior_photos, exterior_photo]
    covers = [name for name in photos if name != "bathroom-1"]
    cover = covers[Unit.objects.count() // len(LAYOUTS) % len(covers)]
    return [cover, *(name for name in photos if name != cover)]


@cache
def _store_unit_photo(image_name: str) -> UUID:
    return create_photo(image_name, MediaContext.UNIT).id
