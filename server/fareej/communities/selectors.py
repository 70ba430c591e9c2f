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


def count_units_by_community(units: QuerySet[Unit]) -> list[dict[str, Any]]:
    """Return a row with `unit_count` and `lowest_rent` for each community that has `units`."""
    # Without a join, the groups are read in index order and no unit is sorted.
    totals = units.order_by().values_list("community_id").annotate(Count("id"), Min("annual_rent"))
    totals_by_id = {
        community_id: {"unit_count": unit_count, "lowest_rent": lowest_rent}
        for community_id, unit_count, lowest_rent in totals
    }
    communities = Community.objects.order_by("name").values(
        "lat", "lng", community_id=F("id"), community_name=F("name")
    )
    return [
        {**community, **totals_by_id[community["community_id"]]}
        for community in communities
        if community["community_id"] in totals_by_id
    ]
