from typing import Any

from django.db.models import Count, F, Min, QuerySet

from fareej.accounts.models import User
from fareej.communities.models import IS_AVAILABLE, Community, StaffAssignment, Unit


def get_staff_community_ids(staff: User) -> QuerySet[Any, Any]:
    """Return a subquery for `community_id__in`."""
    return StaffAssignment.objects.filter(user=staff).values_list("community_id", flat=True)


def get_staff_communities(staff: User) -> QuerySet[Community]:
    return Community.objects.filter(assignments__user=staff).order_by("name")


def get_available_units() -> QuerySet[Unit]:
    return Unit.objects.filter(IS_AVAILABLE).order_by("annual_rent", "id")


def count_units_by_community(units: QuerySet[Unit]) -> QuerySet[Any, Any]:
    """Return a row with `unit_count` and `lowest_rent` for each community that has `units`."""
    return (
        units.values(
            "community_id",
            community_name=F("community__name"),
            lat=F("community__lat"),
            lng=F("community__lng"),
        )
        .annotate(unit_count=Count("*"), lowest_rent=Min("annual_rent"))
        .order_by("community_name")
    )
