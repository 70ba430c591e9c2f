from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.models import OPEN_STATUSES, Lease
from fareej.payments.models import UNPAID_STATUSES, Charge, ChargeKind, ChargeStatus, Refund


@dataclass(frozen=True)
class RentSchedule:
    lease: Lease
    instalments: list[Charge]


@dataclass(frozen=True)
class Dues:
    charges: list[Charge]
    schedules: list[RentSchedule]
    refunds: QuerySet[Refund]


def build_awaiting_deposit_condition() -> Q:
    """Match rent whose lease has an unpaid deposit. A renewal has no deposit charge."""
    unpaid_deposit = Charge.objects.filter(
        lease_id=OuterRef("lease_id"), kind=ChargeKind.DEPOSIT, status__in=UNPAID_STATUSES
    )
    return Q(Exists(unpaid_deposit), kind=ChargeKind.RENT)


def get_own_charges(user: User) -> QuerySet[Charge]:
    return (
        Charge.objects.filter(lease__user=user)
        .select_related("lease__unit__community", "receipt")
        .annotate(is_awaiting_deposit=build_awaiting_deposit_condition())
    )


def get_unpaid_charges(user: User) -> QuerySet[Charge]:
    return Charge.objects.filter(lease__user=user, status__in=UNPAID_STATUSES)


def get_unsent_refunds(user: User) -> QuerySet[Refund]:
    return Refund.objects.filter(lease__user=user, sent_at=None).order_by("created_at")


def get_paid_charges(user: User) -> QuerySet[Charge]:
    return get_own_charges(user).filter(status=ChargeStatus.PAID).order_by("-paid_at", "id")


def get_dues(user: User) -> Dues:
    """Return the unpaid charges, the rent schedule of each open lease and the unsent refunds."""
    is_open_lease_rent = Q(kind=ChargeKind.RENT, lease__status__in=OPEN_STATUSES)
    charges = list(
        get_own_charges(user)
        .filter(Q(status__in=UNPAID_STATUSES) | is_open_lease_rent)
        .exclude(status=ChargeStatus.VOID)
        .order_by("due_date", "kind", "id")
    )
    schedules: dict[UUID, RentSchedule] = {}
    for charge in charges:
        if charge.kind == ChargeKind.RENT and charge.lease.status in OPEN_STATUSES:
            schedule = schedules.setdefault(charge.lease_id, RentSchedule(charge.lease, []))
            schedule.instalments.append(charge)
    return Dues(
        charges=[charge for charge in charges if charge.status in UNPAID_STATUSES],
        schedules=list(schedules.values()),
        refunds=get_unsent_refunds(user),
    )


def get_lease_charges(lease: Lease) -> QuerySet[Charge]:
    return lease.charges.order_by("due_date", "kind", "id")


def get_staff_charges(staff: User) -> QuerySet[Charge]:
    charges = Charge.objects.filter(lease__community_id__in=get_staff_community_ids(staff))
    return charges.select_related("lease")
