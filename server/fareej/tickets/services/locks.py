from uuid import UUID

from fareej.tickets.models import Ticket


def lock_ticket(ticket_id: UUID) -> Ticket:
    return Ticket.objects.select_for_update().get(id=ticket_id)
