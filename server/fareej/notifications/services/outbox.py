"""Queues notifications. Call these inside the transaction of the action that they report."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from fareej.notifications.models import Channel, Notification


def queue_push(
    user_ids: Iterable[UUID], *, title: str, body: str, route: str, dedupe_key: str = ""
) -> None:
    """Queue a push for each user who has not had one with `dedupe_key`."""
    _queue_notifications(Channel.PUSH, user_ids, title, body, route, dedupe_key)


def queue_mail(user_id: UUID, *, subject: str, body: str, dedupe_key: str = "") -> None:
    _queue_notifications(Channel.MAIL, [user_id], subject, body, "", dedupe_key)


def queue_push_and_mail(user_id: UUID, *, title: str, body: str, route: str) -> None:
    queue_push([user_id], title=title, body=body, route=route)
    queue_mail(user_id, subject=title, body=body)


def _queue_notifications(
    channel: Channel, user_ids: Iterable[UUID], title: str, body: str, route: str, dedupe_key: str
) -> None:
    notifications = [
        Notification(
            user_id=user_id,
            channel=channel,
            title=title,
            body=body,
            route=route,
            dedupe_key=dedupe_key or str(uuid4()),
        )
        for user_id in user_ids
    ]
    Notification.objects.bulk_create(notifications, batch_size=1000, ignore_conflicts=True)
