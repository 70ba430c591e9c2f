import re
from uuid import UUID

from django.db.models import QuerySet

from fareej.accounts.models import Role, User
from fareej.communities.selectors import get_staff_community_ids
from fareej.conversations.models import NEWEST_FIRST
from fareej.core.parsing import normalize_digits
from fareej.tickets.models import FINISHED_STATUSES, Ticket, TicketComment, TicketEvent

REFERENCE_PATTERN = re.compile(r"#?(\d{1,9})")


def get_own_tickets(user: User) -> QuerySet[Ticket]:
    tickets = Ticket.objects.filter(user=user)
    return tickets.select_related("community", "unit", "assignee").order_by("-reference")


def get_open_tickets(user: User) -> QuerySet[Ticket]:
    """Return the tickets of `user` that are neither closed nor cancelled, newest first."""
    return get_own_tickets(user).exclude(status__in=FINISHED_STATUSES)


def get_staff_tickets(staff: User) -> QuerySet[Ticket]:
    tickets = Ticket.objects.filter(community_id__in=get_staff_community_ids(staff))
    return tickets.select_related("community", "unit", "assignee", "user").order_by("-reference")


def search_tickets(tickets: QuerySet[Ticket], text: str) -> QuerySet[Ticket]:
    """Return the tickets whose reference, description, resident or unit code matches `text`."""
    text = normalize_digits(text)
    # Each branch of a UNION uses its own index. An OR across the joins would use none.
    matches = [
        Ticket.objects.filter(description__icontains=text),
        Ticket.objects.filter(user__full_name__icontains=text),
        Ticket.objects.filter(unit__code__icontains=text),
    ]
    if reference_match := REFERENCE_PATTERN.fullmatch(text):
        matches.append(Ticket.objects.filter(reference=int(reference_match[1])))
    first_ids, *other_ids = (match.values("id") for match in matches)
    return tickets.filter(id__in=first_ids.union(*other_ids, all=True))


def get_events(ticket: Ticket) -> QuerySet[TicketEvent]:
    return ticket.events.select_related("actor").order_by("created_at")


def get_comments(ticket: Ticket) -> QuerySet[TicketComment]:
    return ticket.comments.select_related("author").order_by(*NEWEST_FIRST)


def get_assignees(community_id: UUID) -> QuerySet[User]:
    """Return the staff who can be assigned a ticket of `community_id`."""
    return User.objects.filter(
        assignments__community_id=community_id, role=Role.STAFF, is_active=True
    ).order_by("full_name")
