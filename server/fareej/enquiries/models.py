from django.db import models

from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.core.models import BaseModel


class EnquiryStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Enquiry(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="enquiries")
    community = models.ForeignKey(Community, models.PROTECT, related_name="enquiries")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="enquiries")
    subject = models.CharField(max_length=120)
    status = models.CharField(choices=EnquiryStatus, default=EnquiryStatus.OPEN)
    last_message_at = models.DateTimeField()
