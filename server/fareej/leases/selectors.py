from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.models import (
    APPLICATION_STATUSES,
    AUDIENCE_STATUSES,
    OPEN_STATUSES,
    Lease,
    LeaseStatus,
    MoveRequest,
    MoveType,
)
from fareej.leases.terms import START_WINDOW, DateWindow
from fareej.payments.models import Charge, ChargeKind, ChargeStatus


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


def get_own_applications(user: User) -> QuerySet[Lease]:
    """Return the leases of `user` in any status, except renewals."""
    return get_own_leases(user).filter(previous_lease=None)


def get_open_application(user: User) -> Lease | None:
    leases = get_own_leases(user).filter(status__in=APPLICATION_STATUSES)
    return leases.select_related("unit__community").first()


def get_staff_applications(staff: User) -> QuerySet[Lease]:
    """Return the leases in the communities of `staff` in any status, except renewals."""
    return get_staff_leases(staff).filter(previous_lease=None)


def get_pending_renewals(lease: Lease | OuterRef) -> QuerySet[Lease]:
    """Return the renewals of `lease` that have not started. A constraint allows at most one."""
    return Lease.objects.filter(previous_lease=lease, status=LeaseStatus.RENEWAL_PENDING)


def get_staff_move_ins(staff: User) -> QuerySet[MoveRequest]:
    return MoveRequest.objects.filter(
        type=MoveType.IN, lease__community_id__in=get_staff_community_ids(staff)
    )


def get_move_lease_id(move_request_id: UUID) -> UUID:
    return MoveRequest.objects.values_list("lease_id", flat=True).get(id=move_request_id)


def get_latest_move_in(lease: Lease) -> MoveRequest | None:
    return lease.move_requests.filter(type=MoveType.IN).order_by("created_at").last()


def get_deposit(lease: Lease) -> Charge | None:
    return lease.charges.filter(kind=ChargeKind.DEPOSIT).first()


def is_deposit_paid(lease: Lease) -> bool:
    return lease.charges.filter(kind=ChargeKind.DEPOSIT, status=ChargeStatus.PAID).exists()


def get_key_collection_window(lease: Lease) -> DateWindow:
    return DateWindow(timezone.localdate(), lease.end_date)


def get_start_window(unit: Unit) -> DateWindow:
    earliest_date = max(timezone.localdate(), unit.available_from_date)
    return DateWindow(earliest_date, earliest_date + START_WINDOW)
