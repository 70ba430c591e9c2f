from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.media.models import MediaContext
from fareej.media.services import detach_files, replace_file
from fareej.news.models import Announcement, AnnouncementKind
from fareej.news.services import notifications
from fareej.news.services.locks import lock_announcement

DEFAULT_EVENT_DURATION = timedelta(hours=1)
MAX_EVENT_LEAD_TIME = timedelta(days=2 * 365)


@dataclass(frozen=True, kw_only=True)
class AnnouncementContent:
    title: str
    body: str
    is_pinned: bool
    cover_key: UUID | None
    event_start: datetime | None
    event_end: datetime | None
    venue: str
    capacity: int | None


@transaction.atomic
def publish_announcement(
    *, staff: User, community: Community, kind: str, content: AnnouncementContent
) -> Announcement:
    announcement = Announcement(community=community, author=staff, kind=kind, is_push_pending=True)
    _save_content(announcement, staff, content)
    return announcement


@transaction.atomic
def update_announcement(
    *, staff: User, announcement_id: UUID, content: AnnouncementContent
) -> None:
    announcement = lock_announcement(announcement_id)
    previous_time_and_venue = _get_time_and_venue(announcement)
    announcement.revision += 1
    _save_content(announcement, staff, content)
    is_rescheduled = _get_time_and_venue(announcement) != previous_time_and_venue
    if is_rescheduled and _is_upcoming_event(announcement):
        notifications.push_event_change(announcement)


@transaction.atomic
def pin_announcement(*, announcement_id: UUID, is_pinned: bool) -> None:
    announcement = lock_announcement(announcement_id)
    announcement.is_pinned = is_pinned
    announcement.save(update_fields=["is_pinned"])
    notifications.send_feed_hint(announcement)


@transaction.atomic
def cancel_event(*, announcement_id: UUID) -> None:
    event = lock_announcement(announcement_id)
    if event.is_cancelled:
        return
    if not _is_upcoming_event(event):
        raise ConflictError("not_cancellable", "Only an upcoming event can be cancelled.")
    event.is_cancelled = True
    event.is_pinned = False
    event.is_push_pending = False
    event.revision += 1
    event.save()
    notifications.push_event_cancellation(event, route=event.route)
    notifications.send_feed_hint(event)


@transaction.atomic
def delete_announcement(*, announcement_id: UUID) -> None:
    announcement = lock_announcement(announcement_id)
    if _is_upcoming_event(announcement):
        notifications.push_event_cancellation(announcement, route="/news")
    if announcement.cover_key:
        detach_files([announcement.cover_key])
    notifications.send_feed_hint(announcement)
    announcement.delete()


def _save_content(announcement: Announcement, staff: User, content: AnnouncementContent) -> None:
    if announcement.kind == AnnouncementKind.EVENT:
        content = _validate_event(announcement, content)
    else:
        content = replace(content, event_start=None, event_end=None, venue="", capacity=None)
    replace_file(
        old_key=announcement.cover_key,
        new_key=content.cover_key,
        uploader=staff,
        context=MediaContext.ANNOUNCEMENT,
        community_id=announcement.community_id,
        field="cover_key",
    )
    for field, value in asdict(content).items():
        setattr(announcement, field, value)
    announcement.save()
    notifications.send_feed_hint(announcement)


def _validate_event(event: Announcement, content: AnnouncementContent) -> AnnouncementContent:
    """Return `content` with its end time filled in."""
    start, now = content.event_start, timezone.now()
    if start is None:
        raise InvalidInputError("event_start", "Choose when the event starts.")
    if start != event.event_start and not now < start <= now + MAX_EVENT_LEAD_TIME:
        raise InvalidInputError("event_start", "Choose a start time within the next two years.")
    end = content.event_end or start + DEFAULT_EVENT_DURATION
    if end <= start:
        raise InvalidInputError("event_end", "The event must end after it starts.")
    if not content.venue:
        raise InvalidInputError("venue", "Say where the event is.")
    if content.capacity is not None and content.capacity < event.rsvp_count:
        raise InvalidInputError(
            "capacity", f"{event.rsvp_count} people are already going. Allow at least that many."
        )
    return replace(content, event_end=end)


def _get_time_and_venue(event: Announcement) -> tuple[datetime | None, datetime | None, str]:
    return event.event_start, event.event_end, event.venue


def _is_upcoming_event(announcement: Announcement) -> bool:
    end = announcement.event_end
    return end is not None and end > timezone.now() and not announcement.is_cancelled
