from django.db import models
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.models import BaseModel

MAX_PUSH_TOKEN_LENGTH = 255


class PushDevice(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="push_devices")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)


class Channel(models.TextChoices):
    PUSH = "push"
    MAIL = "mail"


class Notification(BaseModel):
    """An outbox row, written in the transaction of the action that it reports."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    channel = models.CharField(choices=Channel)
    title = models.TextField()
    body = models.TextField()
    # The app route that a tap on the push opens.
    route = models.TextField(blank=True)
    # A user gets one notification per key and channel.
    dedupe_key = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Null once the notification is sent or abandoned.
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "dedupe_key", "channel"], name="notification_dedupe"
            )
        ]
        indexes = [
            models.Index(
                fields=["channel", "next_attempt_at"],
                condition=models.Q(next_attempt_at__isnull=False),
                name="notification_pending",
            )
        ]


class PendingReceipt(BaseModel):
    """A push that the service accepted, whose delivery receipt is not yet read."""

    receipt_id = models.TextField()
    token = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="pending_receipt_created")]
