from typing import Any

from django.db.models import QuerySet

from fareej.accounts.models import User
from fareej.communities.models import Community, StaffAssignment


def get_staff_community_ids(staff: User) -> QuerySet[Any, Any]:
    """Return a subquery for `community_id__in`."""
    return StaffAssignment.objects.filter(user=staff).values_list("community_id", flat=True)


def get_staff_communities(staff: User) -> QuerySet[Community]:
    return Community.objects.filter(assignments__user=staff).order_by("name")
