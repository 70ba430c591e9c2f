import re
from uuid import UUID

from django.db.models import Q, QuerySet

from fareej.accounts.models import Role, User
from fareej.communities.models import Unit
from fareej.communities.selectors import get_staff_community_ids
from fareej.conversations.models import NEWEST_FIRST
from fareej.core.parsing import normalize_digits
from fareej.leases.models import Lease
from fareej.leases.search import build_tenant_name_condition, search_unit_codes
from fareej.tickets.models import (
    FINISHED_STATUSES,
    Ticket,
    TicketComment,
    TicketEvent,
)
from fareej.tickets.search import build_search_query

REFERENCE_PATTERN = re.compile(r"#?(\d{1,9})")
# One character would match a large share of all residents and units.
MIN_NAME_OR_CODE_LENGTH = 2
# Whole user and unit rows would be most of a list's cost.
STAFF_TICKET_COLUMNS = (
    *(field.name for field in Ticket._meta.fields),
    "community__name",
    "unit__code",
    "assignee__full_name",
    "user__full_name",
    "user__mobile",
)


def get_own_tickets(user: User) -> QuerySet[Ticket]:
    tickets = Ticket.objects.filter(user=user)
    return tickets.select_related("community", "unit", "assignee").order_by("-reference")


def get_open_tickets(user: User) -> QuerySet[Ticket]:
    """Return the tickets of `user` that are neither closed nor cancelled, newest first."""
    return get_own_tickets(user).exclude(status__in=FINISHED_STATUSES)


def get_staff_tickets(staff: User) -> QuerySet[Ticket]:
    # Literal ids let PostgreSQL choose the index that suits one community or many.
    tickets = Ticket.objects.filter(community_id__in=list(get_staff_community_ids(staff)))
    return (
        tickets.select_related("community", "unit", "assignee", "user")
        .only(*STAFF_TICKET_COLUMNS)
        .order_by("-reference")
    )


def search_tickets(staff: User, tickets: QuerySet[Ticket], text: str) -> QuerySet[Ticket]:
    """Return the tickets whose reference, description, resident or unit code matches `text`."""
    text = normalize_digits(text)
    is_match = Q(search_vector=build_search_query(text))
    if reference_match := REFERENCE_PATTERN.fullmatch(text):
        is_match |= Q(reference=int(reference_match[1]))
    # "#1204" names a ticket, so it must not match the unit B-1204.
    if len(text) >= MIN_NAME_OR_CODE_LENGTH and not text.startswith("#"):
        is_match |= _build_resident_or_unit_condition(staff, text)
    return tickets.filter(is_match)


def get_events(ticket: Ticket) -> QuerySet[TicketEvent]:
    return ticket.events.select_related("actor").order_by("created_at")


def get_comments(ticket: Ticket) -> QuerySet[TicketComment]:
    return ticket.comments.select_related("author").order_by(*NEWEST_FIRST)


def get_assignees(community_id: UUID) -> QuerySet[User]:
    """Return the staff who can be assigned a ticket of `community_id`."""
    return User.objects.filter(
        assignments__community_id=community_id, role=Role.STAFF, is_active=True
    ).order_by("full_name")


def _build_resident_or_unit_condition(staff: User, text: str) -> Q:
    community_ids = list(get_staff_community_ids(staff))
    leases = Lease.objects.filter(build_tenant_name_condition(text), community_id__in=community_ids)
    units = search_unit_codes(Unit.objects.filter(community_id__in=community_ids), text)
    # With literal ids, each branch of the OR uses its own index. Across joins it would use none.
    user_ids = set(leases.values_list("user_id", flat=True))
    unit_ids = set(units.values_list("id", flat=True))
    return Q(user_id__in=user_ids) | Q(unit_id__in=unit_ids)
