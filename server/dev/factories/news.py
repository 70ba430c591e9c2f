from datetime import timedelta
from typing import Any

from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.news.models import Announcement, AnnouncementKind


def create_notice(community: Community, **fields: Any) -> Announcement:
    defaults = {
        "kind": AnnouncementKind.NOTICE,
        "title": "New visitor parking bays",
        "body": "Twelve shaded bays open by Tower B from Monday.",
    }
    return Announcement.objects.create(community=community, **defaults | fields)


def create_event(community: Community, **fields: Any) -> Announcement:
    start = fields.get("event_start") or timezone.now() + timedelta(days=5)
    defaults = {
        "kind": AnnouncementKind.EVENT,
        "title": "Film night under the stars",
        "body": "Bring a blanket and meet your neighbours.",
        "event_start": start,
        "event_end": start + timedelta(hours=2),
        "venue": "Central lawn",
    }
    return Announcement.objects.create(community=community, **defaults | fields)


def add_attendees(event: Announcement, *users: User) -> None:
    for user in users:
        event.rsvps.create(user=user)
    event.rsvp_count += len(users)
    event.save()
