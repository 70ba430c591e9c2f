from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from fareej.core.formatting import format_date_time
from fareej.core.hints import send_hint
from fareej.leases.selectors import get_audience
from fareej.news.models import Announcement, AnnouncementKind
from fareej.notifications.services.outbox import queue_push

REMINDER_LEAD_TIME = timedelta(hours=2)


@transaction.atomic
def push_new_announcements() -> None:
    """Queue each new post's pushes. A job does it so that publishing takes constant time."""
    pending_announcements = Announcement.objects.filter(is_push_pending=True)
    for announcement in pending_announcements.select_for_update(skip_locked=True, no_key=True):
        audience = get_audience(announcement.community_id).filter(is_news_muted=False)
        queue_push(
            audience.values_list("id", flat=True),
            title=announcement.title,
            body=_describe_event(announcement) if announcement.event_start else announcement.body,
            route=announcement.route,
        )
        announcement.is_push_pending = False
        announcement.save(update_fields=["is_push_pending"])


def push_event_reminders() -> None:
    now = timezone.now()
    events = Announcement.objects.filter(
        kind=AnnouncementKind.EVENT,
        is_cancelled=False,
        event_start__gt=now,
        event_start__lte=now + REMINDER_LEAD_TIME,
    )
    for event in events:
        assert event.event_start is not None
        # An RSVP created within `REMINDER_LEAD_TIME` of the start gets no reminder.
        rsvps = event.rsvps.filter(created_at__lt=event.event_start - REMINDER_LEAD_TIME)
        queue_push(
            rsvps.values_list("user_id", flat=True),
            title=f"Starting soon: {event.title}",
            body=_describe_event(event),
            route=event.route,
            dedupe_key=f"event-reminder:{event.id}:{event.event_start.isoformat()}",
        )


def push_event_change(event: Announcement) -> None:
    queue_push(
        event.rsvps.values_list("user_id", flat=True),
        title=f"Changed: {event.title}",
        body=f"Now {_describe_event(event)}",
        route=event.route,
    )


def push_event_cancellation(event: Announcement, *, route: str) -> None:
    queue_push(
        event.rsvps.values_list("user_id", flat=True),
        title=f"Cancelled: {event.title}",
        body="We're sorry. This event is no longer going ahead.",
        route=route,
    )


def send_feed_hint(announcement: Announcement) -> None:
    community_ids = [announcement.community_id]
    send_hint("announcements", staff_of=community_ids, audience_of=community_ids)


def _describe_event(event: Announcement) -> str:
    assert event.event_start is not None
    return f"{format_date_time(event.event_start)} · {event.venue}"
