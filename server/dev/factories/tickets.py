from datetime import datetime
from typing import Any

from django.utils import timezone

from fareej.accounts.models import User
from fareej.leases.models import Lease
from fareej.tickets.models import Ticket, TicketCategory, TicketScope, TicketStatus, VisitWindow


def create_ticket(lease: Lease, *, status: str = TicketStatus.OPEN, **fields: Any) -> Ticket:
    """Create a ticket whose timeline has its `open` event and, if different, one for `status`."""
    defaults = {
        "scope": TicketScope.UNIT,
        "unit": None if fields.get("scope") == TicketScope.COMMUNITY else lease.unit,
        "category": TicketCategory.PLUMBING,
        "description": "The kitchen tap has been dripping since last night.",
        "visit_window": VisitWindow.MORNING,
    }
    ticket = Ticket.objects.create(user=lease.user, community=lease.community, **defaults | fields)
    add_event(ticket, TicketStatus.OPEN, actor=lease.user, created_at=ticket.created_at)
    if status != TicketStatus.OPEN:
        add_event(ticket, status, actor=ticket.assignee or lease.user, created_at=timezone.now())
    return ticket


def add_event(
    ticket: Ticket, status: str, *, actor: User, created_at: datetime, reason: str = ""
) -> None:
    ticket.status = status
    ticket.save(update_fields=["status"])
    ticket.events.create(status=status, actor=actor, created_at=created_at, reason=reason)
