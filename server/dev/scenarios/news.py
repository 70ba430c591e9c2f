from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories import news
from dev.factories.media import create_photo
from fareej.communities.models import Community
from fareej.media.models import MediaContext


def create_event(*, community_id: str, days_ahead: int = 5, **fields: Any) -> dict[str, Any]:
    community = Community.objects.get(id=community_id)
    cover = create_photo("event-cinema", MediaContext.ANNOUNCEMENT, community=community)
    start = timezone.localtime().replace(hour=19, minute=30, second=0, microsecond=0)
    event = news.create_event(
        community, cover_key=cover.id, event_start=start + timedelta(days=days_ahead), **fields
    )
    return {"id": event.id}


def create_notices(*, community_id: str, count: int, **fields: Any) -> dict[str, Any]:
    """Create "Notice 1" to "Notice <count>", newest first."""
    community = Community.objects.get(id=community_id)
    notices = [
        news.create_notice(
            community,
            title=f"Notice {number}",
            published_at=timezone.now() - timedelta(hours=number),
            **fields,
        )
        for number in range(1, count + 1)
    ]
    return {"ids": [notice.id for notice in notices]}
