from django.contrib.postgres.fields import ArrayField
from django.db import models

from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.core.models import BaseModel


class TicketScope(models.TextChoices):
    UNIT = "unit"
    COMMUNITY = "community"


class TicketCategory(models.TextChoices):
    AC = "ac", "AC"
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    PEST = "pest", "Pests"
    COMMON_AREA = "common_area", "Common area"
    OTHER = "other"


class VisitWindow(models.TextChoices):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    ANY = "any"


class TicketStatus(models.TextChoices):
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress", "In progress"
    RESOLVED = "resolved"
    CLOSED = "closed"
    CANCELLED = "cancelled"


FINISHED_STATUSES = [TicketStatus.CLOSED, TicketStatus.CANCELLED]


class Ticket(BaseModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="tickets")
    community = models.ForeignKey(Community, models.PROTECT, related_name="tickets")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="tickets")
    scope = models.CharField(choices=TicketScope)
    category = models.CharField(choices=TicketCategory)
    description = models.TextField()
    photo_keys = ArrayField(models.UUIDField(), default=list, blank=True)
    visit_window = models.CharField(choices=VisitWindow)
    status = models.CharField(choices=TicketStatus, default=TicketStatus.OPEN)
    assignee = models.ForeignKey(
        User, models.SET_NULL, null=True, blank=True, related_name="assigned_tickets"
    )
    rating = models.PositiveSmallIntegerField(null=True, blank=True)
