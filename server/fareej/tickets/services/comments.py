from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.tickets.models import FINISHED_STATUSES, TicketComment
from fareej.tickets.services.locks import lock_ticket
from fareej.tickets.services.notifications import (
    push_to_assignee,
    push_to_resident,
    send_ticket_hint,
)


@transaction.atomic
def add_comment(*, author: User, ticket_id: UUID, body: str) -> TicketComment:
    ticket = lock_ticket(ticket_id)
    if ticket.status in FINISHED_STATUSES:
        raise ConflictError(
            "ticket_finished",
            f"This request is {ticket.status}, so it can't take new messages. "
            "Anything else needs a new request.",
        )
    comment = ticket.comments.create(author=author, body=body)
    title = f"{author.full_name} on request {ticket.reference}"
    if author.id == ticket.user_id:
        push_to_assignee(ticket, title=title, body=body)
    else:
        push_to_resident(ticket, title=title, body=body)
    send_ticket_hint(ticket)
    return comment
