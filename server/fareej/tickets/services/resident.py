"""What a resident does with their own ticket."""

from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.leases.models import LeaseStatus
from fareej.leases.selectors import get_own_leases
from fareej.media.models import MediaContext
from fareej.media.services import attach_files
from fareej.tickets.models import Ticket, TicketScope, TicketStatus
from fareej.tickets.services.locks import lock_ticket
from fareej.tickets.services.notifications import (
    push_to_assignee,
)
from fareej.tickets.services.transitions import change_status


@transaction.atomic
def create_ticket(
    *,
    user: User,
    lease_id: UUID,
    scope: str,
    category: str,
    description: str,
    photo_keys: list[UUID],
    visit_window: str,
) -> Ticket:
    lease = get_own_leases(user).get(id=lease_id)
    if lease.status != LeaseStatus.ACTIVE:
        raise ConflictError(
            "lease_not_active",
            "Requests are for a home you live in now. For anything else, send us an enquiry.",
        )
    attach_files(
        photo_keys,
        uploader=user,
        context=MediaContext.TICKET,
        community_id=lease.community_id,
        field="photo_keys",
    )
    ticket = Ticket(
        user=user,
        community_id=lease.community_id,
        unit_id=lease.unit_id if scope == TicketScope.UNIT else None,
        scope=scope,
        category=category,
        description=description,
        photo_keys=photo_keys,
        visit_window=visit_window,
    )
    change_status(ticket, TicketStatus.OPEN, actor=user)
    return ticket


@transaction.atomic
def cancel_own_ticket(*, user: User, ticket_id: UUID) -> None:
    ticket = lock_ticket(ticket_id)
    if ticket.status == TicketStatus.CANCELLED:
        return
    if ticket.status != TicketStatus.OPEN:
        raise ConflictError(
            "ticket_not_open",
            "The team has already picked this up, so it can't be cancelled. "
            "Send them a message instead.",
        )
    change_status(ticket, TicketStatus.CANCELLED, actor=user)


@transaction.atomic
def rate_ticket(*, user: User, ticket_id: UUID, rating: int) -> None:
    ticket = lock_ticket(ticket_id)
    if ticket.rating == rating:
        return
    if ticket.rating is not None:
        raise ConflictError("already_rated", "You've already rated this request. Thank you.")
    if ticket.status != TicketStatus.RESOLVED:
        raise ConflictError("ticket_not_resolved", "You can rate a request once it's resolved.")
    ticket.rating = rating
    change_status(ticket, TicketStatus.CLOSED, actor=user)


@transaction.atomic
def reopen_ticket(*, user: User, ticket_id: UUID, body: str) -> None:
    """Return a resolved ticket to `open`, unassigned, with `body` as the resident's comment."""
    ticket = lock_ticket(ticket_id)
    if ticket.status != TicketStatus.RESOLVED:
        raise ConflictError(
            "ticket_not_resolved", "Only a resolved request can be sent back as not fixed."
        )
    push_to_assignee(ticket, title=f"Request {ticket.reference} isn't fixed", body=body)
    ticket.assignee = None
    change_status(ticket, TicketStatus.OPEN, actor=user)
    ticket.comments.create(author=user, body=body)
