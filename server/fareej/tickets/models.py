from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Func, Q, Value

from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.conversations.models import Message
from fareej.core.models import BaseModel
from fareej.tickets.search import build_search_vector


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


UNRESOLVED_STATUSES = [TicketStatus.OPEN, TicketStatus.ASSIGNED, TicketStatus.IN_PROGRESS]
FINISHED_STATUSES = [TicketStatus.CLOSED, TicketStatus.CANCELLED]


class Ticket(BaseModel):
    # The number that people quote. It rises with each ticket, so lists also sort by it.
    reference = models.PositiveIntegerField(
        unique=True, editable=False, db_default=Func(Value("ticket_reference"), function="nextval")
    )
    user = models.ForeignKey(User, models.PROTECT, related_name="tickets")
    community = models.ForeignKey(Community, models.PROTECT, related_name="tickets", db_index=False)
    # Null when `scope` is the community.
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="tickets")
    scope = models.CharField(choices=TicketScope)
    category = models.CharField(choices=TicketCategory)
    description = models.TextField()
    search_vector = models.GeneratedField(
        expression=build_search_vector("description"),
        output_field=SearchVectorField(),
        db_persist=True,
    )
    photo_keys = ArrayField(models.UUIDField(), default=list, blank=True)
    visit_window = models.CharField(choices=VisitWindow)
    status = models.CharField(choices=TicketStatus, default=TicketStatus.OPEN)
    assignee = models.ForeignKey(
        User, models.SET_NULL, null=True, blank=True, related_name="assigned_tickets"
    )
    rating = models.PositiveSmallIntegerField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(rating__range=(1, 5)), name="ticket_rating_range")
        ]
        indexes = [
            models.Index(fields=["community", "-reference"], name="ticket_community"),
            models.Index(fields=["community", "status"], name="ticket_community_status"),
            models.Index(fields=["status", "-reference"], name="ticket_status"),
            models.Index(
                fields=["community", "-reference"],
                condition=Q(status__in=UNRESOLVED_STATUSES),
                name="ticket_unresolved",
            ),
            # The community keeps a common word from matching the whole portfolio's tickets.
            GinIndex(fields=["community", "search_vector"], name="ticket_search"),
        ]

    @property
    def route(self) -> str:
        return f"/requests/{self.id}"

    @property
    def staff_route(self) -> str:
        return f"/staff/tickets/{self.id}"


class TicketEvent(BaseModel):
    """One status change: who made it, when and why."""

    ticket = models.ForeignKey(Ticket, models.CASCADE, related_name="events")
    actor = models.ForeignKey(User, models.CASCADE, related_name="+")
    status = models.CharField(choices=TicketStatus)
    reason = models.TextField(blank=True)


class TicketComment(Message):
    ticket = models.ForeignKey(Ticket, models.CASCADE, related_name="comments")
