from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.models import AUDIENCE_STATUSES, OPEN_STATUSES, Lease, LeaseStatus


def get_own_leases(user: User) -> QuerySet[Lease]:
    return Lease.objects.filter(user=user)


def get_active_leases(user: User) -> QuerySet[Lease]:
    return get_own_leases(user).filter(status=LeaseStatus.ACTIVE)


def get_staff_leases(staff: User) -> QuerySet[Lease]:
    return Lease.objects.filter(community_id__in=get_staff_community_ids(staff))


def get_staff_customer_ids(staff: User) -> QuerySet[Any, Any]:
    """Return a subquery of the users with an open lease in the communities of `staff`."""
    return get_staff_leases(staff).filter(status__in=OPEN_STATUSES).values_list("user_id")


def get_audience_community_ids(user: User) -> QuerySet[Any, Any]:
    """Return a subquery of the communities whose news `user` reads."""
    leases = get_own_leases(user).filter(status__in=AUDIENCE_STATUSES)
    return leases.values_list("community_id", flat=True)


def get_audience(community_id: UUID) -> QuerySet[User]:
    """Return the users who read the news of `community_id`."""
    leases = Lease.objects.filter(community_id=community_id, status__in=AUDIENCE_STATUSES)
    return User.objects.filter(id__in=leases.values("user_id"))
