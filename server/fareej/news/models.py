from typing import Any

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.core.models import BaseModel
from fareej.core.parsing import fold_text


class AnnouncementKind(models.TextChoices):
    NOTICE = "notice"
    EVENT = "event"


class Announcement(BaseModel):
    community = models.ForeignKey(Community, models.PROTECT, db_index=False)
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(choices=AnnouncementKind)
    title = models.CharField(max_length=120)
    body = models.TextField()
    cover_key = models.UUIDField(null=True)
    is_pinned = models.BooleanField(default=False)
    published_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)
    # True until `push_new_announcements` has queued the audience's pushes.
    is_push_pending = models.BooleanField(default=False)

    event_start = models.DateTimeField(null=True)
    event_end = models.DateTimeField(null=True)
    venue = models.CharField(max_length=100, blank=True)
    capacity = models.PositiveIntegerField(null=True)
    rsvp_count = models.PositiveIntegerField(default=0)
    is_cancelled = models.BooleanField(default=False)
    # The iCalendar SEQUENCE.
    revision = models.PositiveIntegerField(default=0)

    # Stored, because folding each post would be most of a search's cost. A full `save` sets it.
    search_text = models.TextField(editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(rsvp_count__lte=F("capacity")), name="announcement_within_capacity"
            ),
            models.CheckConstraint(
                condition=Q(event_end__gt=F("event_start")), name="announcement_end_after_start"
            ),
        ]
        indexes = [
            models.Index(
                fields=["community", "-is_pinned", "-published_at", "id"],
                name="announcement_latest",
            ),
            models.Index(
                fields=["community", "event_start"],
                condition=Q(kind=AnnouncementKind.EVENT),
                name="announcement_events",
            ),
            models.Index(
                fields=["id"], condition=Q(is_push_pending=True), name="announcement_push_pending"
            ),
        ]

    def save(self, **options: Any) -> None:
        if "update_fields" not in options:
            self.search_text = self.build_search_text()
        super().save(**options)

    def build_search_text(self) -> str:
        return fold_text(f"{self.title} {self.body} {self.venue}")

    @property
    def remaining_capacity(self) -> int | None:
        return None if self.capacity is None else self.capacity - self.rsvp_count

    @property
    def route(self) -> str:
        return f"/news/{self.id}"


class Rsvp(BaseModel):
    announcement = models.ForeignKey(
        Announcement, models.CASCADE, related_name="rsvps", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="rsvps")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["announcement", "user"], name="rsvp_unique")]


class ReadReceipt(BaseModel):
    announcement = models.ForeignKey(
        Announcement, models.CASCADE, related_name="read_receipts", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="read_receipts")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["announcement", "user"], name="read_receipt_unique")
        ]
