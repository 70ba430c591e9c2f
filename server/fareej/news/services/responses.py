"""What a resident does with a post."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.core.hints import send_hint
from fareej.news.models import Announcement, ReadReceipt, Rsvp
from fareej.news.services.locks import lock_announcement


@transaction.atomic
def mark_announcement_read(*, user: User, announcement_id: UUID) -> None:
    receipt = ReadReceipt(announcement=lock_announcement(announcement_id), user=user)
    ReadReceipt.objects.bulk_create([receipt], ignore_conflicts=True)


@transaction.atomic
def create_rsvp(*, user: User, announcement_id: UUID) -> None:
    event = lock_announcement(announcement_id)
    if event.rsvps.filter(user=user).exists():
        return
    _check_event_not_started(event)
    if event.is_cancelled:
        raise ConflictError("event_cancelled", "This event has been cancelled.")
    if event.remaining_capacity == 0:
        raise ConflictError("event_full", "Sorry, the last place has just been taken.")
    event.rsvps.create(user=user)
    _update_rsvp_count(event, user)


@transaction.atomic
def withdraw_rsvp(*, user: User, announcement_id: UUID) -> None:
    event = lock_announcement(announcement_id)
    _check_event_not_started(event)
    _delete_rsvp(event, user)


@transaction.atomic
def withdraw_future_rsvps(*, user: User, community_id: UUID) -> None:
    rsvps = Rsvp.objects.filter(
        user=user,
        announcement__community_id=community_id,
        announcement__event_start__gt=timezone.now(),
    )
    events = Announcement.objects.filter(id__in=rsvps.values("announcement_id"))
    for event in events.order_by("id").select_for_update():
        _delete_rsvp(event, user)


def _check_event_not_started(event: Announcement) -> None:
    if event.event_start is None:
        raise ConflictError("not_an_event", "This post isn't an event.")
    if event.event_start <= timezone.now():
        raise ConflictError("event_started", "This event has already started.")


def _delete_rsvp(event: Announcement, user: User) -> None:
    event.rsvps.filter(user=user).delete()
    _update_rsvp_count(event, user)


def _update_rsvp_count(event: Announcement, user: User) -> None:
    event.rsvp_count = event.rsvps.count()
    event.save(update_fields=["rsvp_count"])
    # The whole audience is not hinted: each RSVP would make every open app refetch its feed.
    send_hint("announcements", user_ids=[user.id], staff_of=[event.community_id])
