"""Sends the outbox, at least once per notification."""

import logging
from datetime import timedelta

from django.core.cache import cache
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet, prefetch_related_objects
from django.utils import timezone

from fareej.notifications.models import Channel, Notification, PendingReceipt
from fareej.notifications.notifier import Notifier, PushMessage, get_notifier
from fareej.notifications.services.devices import remove_push_tokens

logger = logging.getLogger(__name__)

PUSH_BATCH_SIZE = 100
RECEIPT_BATCH_SIZE = 1000
FIRST_RETRY_DELAY = timedelta(seconds=30)
# With doubling delays, the last attempt is about 17 hours after the first.
MAX_ATTEMPT_COUNT = 12
RECEIPT_DELAY = timedelta(minutes=15)
RETENTION = timedelta(days=90)
PUSH_LOCK_KEY = "deliver-pushes"
# The lock of a killed worker expires after this long.
PUSH_LOCK_TIMEOUT_SECONDS = 60


def deliver_pushes() -> None:
    """Send the due pushes, unless another worker is already doing so.

    A single sender keeps to the service's rate limit, and a slow service occupies one worker.
    """
    if not _get_due_notifications(Channel.PUSH).exists():
        return
    if not cache.add(PUSH_LOCK_KEY, True, PUSH_LOCK_TIMEOUT_SECONDS):
        return
    try:
        notifier = get_notifier()
        while notifications := _claim_notifications(Channel.PUSH, PUSH_BATCH_SIZE):
            _send_pushes(notifier, notifications)
            cache.touch(PUSH_LOCK_KEY, PUSH_LOCK_TIMEOUT_SECONDS)
    finally:
        cache.delete(PUSH_LOCK_KEY)


def deliver_mail() -> None:
    while notifications := _claim_notifications(Channel.MAIL, 1):
        notification = notifications[0]
        try:
            _send_mail(notification)
        except OSError as error:
            logger.warning("Mail %s failed with %s", notification.id, type(error).__name__)
            return
        _mark_notifications_sent(notifications)


def read_push_receipts() -> None:
    notifier = get_notifier()
    ready_receipts = PendingReceipt.objects.filter(created_at__lte=timezone.now() - RECEIPT_DELAY)
    while receipts := list(ready_receipts[:RECEIPT_BATCH_SIZE]):
        dead_ids = notifier.find_dead_receipts([receipt.receipt_id for receipt in receipts])
        remove_push_tokens(receipt.token for receipt in receipts if receipt.receipt_id in dead_ids)
        PendingReceipt.objects.filter(id__in=[receipt.id for receipt in receipts]).delete()


def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION).delete()


def _get_due_notifications(channel: Channel) -> QuerySet[Notification]:
    return Notification.objects.filter(channel=channel, next_attempt_at__lte=timezone.now())


@transaction.atomic
def _claim_notifications(channel: Channel, batch_size: int) -> list[Notification]:
    """Schedule the retry before sending, so that a failed send or a killed worker loses nothing."""
    now = timezone.now()
    notifications = list(
        _get_due_notifications(channel)
        .order_by("next_attempt_at")
        .select_for_update(skip_locked=True)[:batch_size]
    )
    for attempt_count in {notification.attempt_count for notification in notifications}:
        is_last_attempt = attempt_count + 1 == MAX_ATTEMPT_COUNT
        ids = [row.id for row in notifications if row.attempt_count == attempt_count]
        Notification.objects.filter(id__in=ids).update(
            attempt_count=attempt_count + 1,
            next_attempt_at=None if is_last_attempt else now + FIRST_RETRY_DELAY * 2**attempt_count,
        )
    return notifications


def _send_pushes(notifier: Notifier, notifications: list[Notification]) -> None:
    # Tokens are read at send time, so a phone never gets a push for its previous account.
    prefetch_related_objects(notifications, "user__push_devices")
    deliveries = [
        (row, PushMessage(device.token, row.title, row.body, row.route))
        for row in notifications
        for device in row.user.push_devices.all()
    ]
    results = notifier.send_batch([message for _, message in deliveries])
    retried_ids, dead_tokens, receipts = set(), [], []
    for (notification, message), result in zip(deliveries, results, strict=True):
        if result.status == "retry":
            retried_ids.add(notification.id)
        elif result.status == "dead_token":
            dead_tokens.append(message.token)
        elif result.receipt_id:
            receipts.append(PendingReceipt(receipt_id=result.receipt_id, token=message.token))
    _mark_notifications_sent([row for row in notifications if row.id not in retried_ids])
    remove_push_tokens(dead_tokens)
    PendingReceipt.objects.bulk_create(receipts)


def _send_mail(notification: Notification) -> None:
    if notification.user.email:
        subject = " ".join(notification.title.split())
        send_mail(subject, notification.body, None, [notification.user.email])


def _mark_notifications_sent(notifications: list[Notification]) -> None:
    ids = [notification.id for notification in notifications]
    Notification.objects.filter(id__in=ids).update(next_attempt_at=None)
