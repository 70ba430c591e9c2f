from django.db import models
from django.db.models import Q

from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.conversations.models import Message
from fareej.core.models import BaseModel

MAX_SUBJECT_LENGTH = 120


class EnquiryStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Enquiry(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="enquiries")
    community = models.ForeignKey(
        Community, models.PROTECT, related_name="enquiries", db_index=False
    )
    # Null when the user chose a community rather than one of their homes.
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="enquiries")
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    status = models.CharField(choices=EnquiryStatus, default=EnquiryStatus.OPEN)
    last_message_at = models.DateTimeField()
    last_message_preview = models.TextField(blank=True)
    # True from a staff reply until `user` opens the thread.
    is_unread = models.BooleanField(default=False)

    class Meta:
        verbose_name_plural = "enquiries"
        indexes = [
            models.Index(
                fields=["community", "status", "-last_message_at", "id"], name="enquiry_community"
            ),
            models.Index(
                fields=["last_message_at"],
                condition=Q(status=EnquiryStatus.OPEN),
                name="enquiry_open",
            ),
        ]

    @property
    def route(self) -> str:
        return f"/enquiries/{self.id}"


class EnquiryMessage(Message):
    enquiry = models.ForeignKey(Enquiry, models.CASCADE, related_name="messages")
