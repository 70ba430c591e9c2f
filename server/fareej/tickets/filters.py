from typing import cast

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from rest_framework.request import Request

from fareej.core.requests import get_user
from fareej.core.serializers import MAX_SEARCH_LENGTH
from fareej.tickets.models import FINISHED_STATUSES, UNRESOLVED_STATUSES, Ticket, TicketStatus
from fareej.tickets.selectors import search_tickets

Tickets = QuerySet[Ticket]


class TicketFilter(filters.FilterSet):
    is_finished = filters.BooleanFilter(method="filter_finished", help_text="Closed or cancelled.")

    def filter_finished(self, queryset: Tickets, name: str, value: bool) -> Tickets:
        is_finished = Q(status__in=FINISHED_STATUSES)
        return queryset.filter(is_finished if value else ~is_finished)


class StaffTicketFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=TicketStatus.choices)
    unresolved_only = filters.BooleanFilter(
        method="filter_unresolved", help_text="Open, assigned or in progress."
    )
    community_id = filters.UUIDFilter()
    assignee_id = filters.UUIDFilter()
    search = filters.CharFilter(method="filter_search", max_length=MAX_SEARCH_LENGTH)

    def filter_unresolved(self, queryset: Tickets, name: str, value: bool) -> Tickets:
        return queryset.filter(status__in=UNRESOLVED_STATUSES) if value else queryset

    def filter_search(self, queryset: Tickets, name: str, value: str) -> Tickets:
        return search_tickets(get_user(cast(Request, self.request)), queryset, value)
