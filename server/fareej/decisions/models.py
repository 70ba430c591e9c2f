from django.db import models

from fareej.accounts.models import User
from fareej.core.models import BaseModel


class DecisionAction(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"
    SCHEDULED = "scheduled"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    CREATED = "created"
    VOIDED = "voided"


class Decision(BaseModel):
    """Who decided what about a record, when and why."""

    # The id of the decided record, of any model. UUIDs are unique across tables.
    subject_id = models.UUIDField(db_index=True)
    staff = models.ForeignKey(User, models.PROTECT, related_name="+")
    action = models.CharField(choices=DecisionAction)
    reason = models.TextField(blank=True)
