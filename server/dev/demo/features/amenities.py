from datetime import time

from dev.demo.portfolio import Portfolio, get_local_time
from dev.factories.amenities import create_amenity, create_booking, create_closure
from dev.factories.media import create_photo
from fareej.amenities.models import Amenity, BookingStatus
from fareej.communities.models import Community
from fareej.media.models import MediaContext

# By image: name, opening hour, closing hour, slot minutes, gap minutes and capacity.
AMENITIES = {
    "pool": ("Lap pool", 6, 21, 60, 30, 6),
    "padel": ("Padel court", 6, 23, 60, 60, 1),
    "barbecue": ("Barbecue terrace", 12, 23, 180, 60, 2),
    "gym": ("Gym studio", 5, 23, 60, 0, 4),
    "hall": ("Majlis hall", 10, 0, 240, 60, 1),
}
# Amenity, holder, days ahead and starting hour.
CREEK_BOOKINGS = [
    ("padel", "layla", 2, 18),
    ("barbecue", "layla", 5, 16),
    ("padel", "layla", -5, 18),
    ("pool", "layla", -9, 6),
    ("gym", "layla", -16, 7),
    ("padel", "sara", 0, 18),
    ("padel", "mei", 0, 20),
    ("padel", "rashed", 1, 8),
    ("padel", "elena", 1, 20),
    ("padel", "fatima", 2, 20),
    ("gym", "sara", 0, 7),
    ("gym", "elena", 0, 7),
    ("gym", "fatima", 0, 19),
    ("gym", "mei", 1, 19),
    ("pool", "rashed", 0, 18),
    ("pool", "sara", 1, 6),
    ("barbecue", "mei", 5, 16),
    ("barbecue", "fatima", 5, 20),
    ("hall", "rashed", 4, 20),
]


def seed(portfolio: Portfolio) -> None:
    users = portfolio.users
    creek = _create_amenities(portfolio.creek, list(AMENITIES))
    ghaf = _create_amenities(portfolio.ghaf, ["pool", "gym", "barbecue"])
    sidra = _create_amenities(portfolio.sidra, ["padel", "pool", "hall"])
    for key, subject, days_ahead, hour in CREEK_BOOKINGS:
        create_booking(creek[key], users[subject], get_local_time(days_ahead=days_ahead, hour=hour))
    create_booking(
        creek["gym"],
        users["layla"],
        get_local_time(days_ahead=-2, hour=7),
        status=BookingStatus.CANCELLED,
    )
    create_booking(ghaf["gym"], users["ana"], get_local_time(days_ahead=1, hour=18))
    create_booking(ghaf["pool"], users["priya"], get_local_time(days_ahead=0, hour=18))
    create_booking(sidra["padel"], users["yusuf"], get_local_time(days_ahead=0, hour=20))
    create_closure(
        creek["pool"],
        get_local_time(days_ahead=3, hour=6),
        get_local_time(days_ahead=3, hour=15),
        "Deep clean and filter change",
    )


def _create_amenities(community: Community, keys: list[str]) -> dict[str, Amenity]:
    amenities = {}
    for key in keys:
        name, open_hour, close_hour, slot_minutes, gap_minutes, capacity = AMENITIES[key]
        amenities[key] = create_amenity(
            community,
            name=name,
            photo_key=create_photo(f"amenity-{key}", MediaContext.AMENITY, community=community).id,
            open_time=time(open_hour),
            close_time=time(close_hour),
            slot_minutes=slot_minutes,
            gap_minutes=gap_minutes,
            capacity=capacity,
        )
    return amenities
