from fareej.conversations.previews import build_preview
from fareej.core.hints import send_hint
from fareej.notifications.services.outbox import queue_push
from fareej.tickets.models import Ticket
from fareej.tickets.selectors import get_assignees


def send_ticket_hint(ticket: Ticket) -> None:
    send_hint("tickets", user_ids=[ticket.user_id], staff_of=[ticket.community_id])


def push_to_resident(ticket: Ticket, *, title: str, body: str) -> None:
    queue_push([ticket.user_id], title=title, body=build_preview(body), route=ticket.route)


def push_to_assignee(ticket: Ticket, *, title: str, body: str) -> None:
    """Queue nothing if `ticket` has no assignee, or the assignee has left its community."""
    if ticket.assignee_id is None:
        return
    assignees = get_assignees(ticket.community_id).filter(id=ticket.assignee_id)
    queue_push(
        assignees.values_list("id", flat=True),
        title=title,
        body=build_preview(body),
        route=ticket.staff_route,
    )
