from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.portfolio import Portfolio, get_local_time
from dev.factories.media import create_photo
from dev.factories.news import add_attendees, create_event, create_notice
from fareej.communities.models import Community
from fareej.leases.selectors import get_audience
from fareej.media.models import MediaContext
from fareej.news.models import Announcement, ReadReceipt


def seed(portfolio: Portfolio) -> None:
    for community in (portfolio.creek, portfolio.ghaf, portfolio.sidra):
        _seed_notices(community)
    _seed_creek_events(portfolio)
    _seed_other_events(portfolio)
    read_posts = Announcement.objects.filter(published_at__lt=timezone.now() - timedelta(hours=12))
    for post in read_posts:
        for user in get_audience(post.community_id):
            ReadReceipt.objects.create(announcement=post, user=user)


def _build_post(community: Community, image_name: str, *, hours_ago: int) -> dict[str, Any]:
    cover = create_photo(image_name, MediaContext.ANNOUNCEMENT, community=community)
    return {"cover_key": cover.id, "published_at": timezone.now() - timedelta(hours=hours_ago)}


def _seed_notices(community: Community) -> None:
    create_notice(
        community,
        title="Water off tomorrow, 10 – 12",
        body="We're cleaning the roof tanks. Please fill a few bottles the night before, and run "
        "your taps for a minute when the water is back.",
        is_pinned=True,
        **_build_post(community, "notice-water", hours_ago=30),
    )
    create_notice(
        community,
        title="New visitor parking bays",
        body="Twelve shaded bays open by the main gate from Monday. Guests can stay for four "
        "hours.\n\nFor longer visits, register the car at https://parking.fareej.example before "
        "your guest arrives.",
        **_build_post(community, "notice-parking", hours_ago=2),
    )
    create_notice(
        community,
        title="Fire alarm test next week",
        body="Alarms will sound for about a minute on each floor between 11 am and noon. "
        "There's no need to leave your home.",
        published_at=timezone.now() - timedelta(days=6),
    )


def _seed_creek_events(portfolio: Portfolio) -> None:
    creek, layla = portfolio.creek, portfolio.users["layla"]
    neighbours = list(get_audience(creek.id).exclude(id=layla.id))
    film_night = create_event(
        creek,
        body="Bring a blanket and meet your neighbours. Popcorn and karak are on us, and the film "
        "is a family favourite picked by your votes.",
        event_start=get_local_time(days_ahead=5, hour=19, minute=30),
        event_end=get_local_time(days_ahead=5, hour=22),
        capacity=10,
        **_build_post(creek, "event-cinema", hours_ago=1),
    )
    add_attendees(film_night, *neighbours)
    yoga = create_event(
        creek,
        title="Sunrise yoga",
        body="A gentle hour by the water for all levels. We have mats; bring water and a towel.",
        event_start=get_local_time(days_ahead=7, hour=6, minute=45),
        event_end=get_local_time(days_ahead=7, hour=7, minute=45),
        venue="Creek deck",
        **_build_post(creek, "event-yoga", hours_ago=20),
    )
    add_attendees(yoga, layla, *neighbours[:3])
    workshop = create_event(
        creek,
        title="Kids' craft morning",
        body="Kites, paint and glitter for ages 4 to 10. One place covers a whole family.",
        event_start=get_local_time(days_ahead=12, hour=10),
        venue="Majlis hall",
        capacity=4,
        **_build_post(creek, "event-kids", hours_ago=50),
    )
    add_attendees(workshop, *neighbours[:4])
    create_event(
        creek,
        title="Creekside 5K",
        body="The promenade is being resurfaced, so we'll find a new date soon.",
        event_start=get_local_time(days_ahead=9, hour=7),
        venue="Promenade gate",
        is_cancelled=True,
        **_build_post(creek, "event-run", hours_ago=170),
    )
    supper = create_event(
        creek,
        title="Neighbours' supper",
        body="One long table, and a dish from every home.",
        event_start=get_local_time(days_ahead=-8, hour=19),
        venue="Palm courtyard",
        **_build_post(creek, "event-iftar", hours_ago=400),
    )
    add_attendees(supper, layla, *neighbours)


def _seed_other_events(portfolio: Portfolio) -> None:
    for community in (portfolio.ghaf, portfolio.sidra):
        create_event(
            community,
            title="Farmers' market",
            body="Local dates, honey and greens from twelve UAE farms.",
            event_start=get_local_time(days_ahead=12, hour=8),
            event_end=get_local_time(days_ahead=12, hour=13),
            venue="Palm courtyard",
            **_build_post(community, "event-market", hours_ago=26),
        )
