"""What staff do with a ticket. Each status change pushes to the resident."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_date_time
from fareej.tickets.models import UNRESOLVED_STATUSES, Ticket, TicketStatus
from fareej.tickets.selectors import get_assignees
from fareej.tickets.services.locks import lock_ticket
from fareej.tickets.services.notifications import (
    push_to_assignee,
    push_to_resident,
    send_ticket_hint,
)
from fareej.tickets.services.transitions import change_status


@transaction.atomic
def assign_ticket(*, staff: User, ticket_id: UUID, assignee_id: UUID) -> None:
    ticket = _lock_unresolved_ticket(ticket_id)
    assignee = get_assignees(ticket.community_id).filter(id=assignee_id).first()
    if assignee is None:
        raise InvalidInputError("assignee_id", "Choose someone who works in this community.")
    if ticket.assignee_id == assignee.id:
        return
    ticket.assignee = assignee
    if ticket.status == TicketStatus.OPEN:
        change_status(ticket, TicketStatus.ASSIGNED, actor=staff)
    else:
        ticket.save(update_fields=["assignee"])
        send_ticket_hint(ticket)
    push_to_resident(
        ticket,
        title=f"Request {ticket.reference} is assigned",
        body=f"{assignee.full_name} is looking after it.",
    )
    if assignee != staff:
        push_to_assignee(
            ticket, title=f"Request {ticket.reference} is assigned to you", body=ticket.description
        )


@transaction.atomic
def start_ticket(*, staff: User, ticket_id: UUID) -> None:
    """Set `in_progress`. An unassigned ticket goes to `staff`."""
    ticket = _lock_unresolved_ticket(ticket_id)
    if ticket.status == TicketStatus.IN_PROGRESS:
        raise _build_already_changed_error(ticket)
    ticket.assignee_id = ticket.assignee_id or staff.id
    change_status(ticket, TicketStatus.IN_PROGRESS, actor=staff)
    push_to_resident(
        ticket, title=f"Request {ticket.reference} is in progress", body="Work has started."
    )


@transaction.atomic
def resolve_ticket(*, staff: User, ticket_id: UUID) -> None:
    """Set `resolved`. An unassigned ticket goes to `staff`."""
    ticket = _lock_unresolved_ticket(ticket_id)
    ticket.assignee_id = ticket.assignee_id or staff.id
    change_status(ticket, TicketStatus.RESOLVED, actor=staff)
    push_to_resident(
        ticket,
        title=f"Request {ticket.reference} is resolved",
        body="Is it fixed? Tell us how we did.",
    )


@transaction.atomic
def cancel_ticket(*, staff: User, ticket_id: UUID, reason: str) -> None:
    ticket = _lock_unresolved_ticket(ticket_id)
    change_status(ticket, TicketStatus.CANCELLED, actor=staff, reason=reason)
    push_to_resident(ticket, title=f"Request {ticket.reference} was cancelled", body=reason)


@transaction.atomic
def unassign_tickets(*, staff: User, community_ids: Iterable[UUID]) -> None:
    """Unassign `staff` from unresolved tickets. An `assigned` ticket returns to `open`."""
    tickets = staff.assigned_tickets.filter(
        community_id__in=community_ids, status__in=UNRESOLVED_STATUSES
    )
    for ticket in tickets.select_for_update().order_by("id"):
        ticket.assignee = None
        if ticket.status == TicketStatus.ASSIGNED:
            change_status(ticket, TicketStatus.OPEN, actor=staff)
            push_to_resident(
                ticket,
                title=f"Request {ticket.reference} is back with the team",
                body="We'll tell you who is looking after it.",
            )
        else:
            ticket.save(update_fields=["assignee"])
            send_ticket_hint(ticket)


def _lock_unresolved_ticket(ticket_id: UUID) -> Ticket:
    ticket = lock_ticket(ticket_id)
    if ticket.status not in UNRESOLVED_STATUSES:
        raise _build_already_changed_error(ticket)
    return ticket


def _build_already_changed_error(ticket: Ticket) -> ConflictError:
    event = ticket.events.latest("created_at")
    status_label = ticket.get_status_display().lower()
    changed_at = format_date_time(event.created_at)
    return ConflictError(
        "already_decided",
        f"{event.actor.full_name} already marked this as {status_label} on {changed_at}.",
    )
