from fareej.accounts.models import User
from fareej.tickets.models import Ticket, TicketStatus
from fareej.tickets.services.notifications import send_ticket_hint


def change_status(ticket: Ticket, status: TicketStatus, *, actor: User, reason: str = "") -> None:
    """Save `ticket` with `status` and add the change to its timeline."""
    ticket.status = status
    ticket.save()
    ticket.events.create(status=status, actor=actor, reason=reason)
    send_ticket_hint(ticket)
