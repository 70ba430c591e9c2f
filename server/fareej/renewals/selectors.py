from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Sum, When
from django.utils import timezone

from fareej.accounts.models import User
from fareej.leases.models import OPEN_MOVE_STATUSES, OPEN_STATUSES, Lease, LeaseStatus
from fareej.leases.selectors import get_own_leases, get_staff_leases
from fareej.leases.terms import Instalment, build_schedule
from fareej.move_outs.selectors import get_unpaid_tenancy_charges
from fareej.payments.models import ChargeKind
from fareej.renewals.models import RenewalOffer
from fareej.renewals.terms import calculate_next_term

CLOSED_UNSTARTED_STATUSES = [LeaseStatus.REJECTED, LeaseStatus.CANCELLED]


@dataclass(frozen=True)
class ScheduleRow:
    """A deposit or an instalment. It has no charge until staff approve the lease."""

    kind: str
    due_date: date
    amount: int
    charge_id: UUID | None = None
    charge_status: str | None = None


@dataclass(frozen=True)
class RenewalPlan:
    instalments: int
    schedule: list[ScheduleRow]


def get_listed_leases(user: User) -> QuerySet[Lease]:
    """Return open leases, then past ones, without the renewals that never started."""
    return (
        get_own_leases(user)
        .exclude(previous_lease__isnull=False, status__in=CLOSED_UNSTARTED_STATUSES)
        .select_related("unit__community")
        .order_by(Case(When(status__in=OPEN_STATUSES, then=0), default=1), "-created_at", "id")
    )


def get_staff_renewals(staff: User) -> QuerySet[Lease]:
    renewals = get_staff_leases(staff).filter(previous_lease__isnull=False)
    return renewals.select_related("user", "unit__community", "previous_lease")


def get_offer(lease: Lease) -> RenewalOffer | None:
    try:
        return lease.renewal_offer
    except RenewalOffer.DoesNotExist:
        return None


def get_unanswered_offers() -> QuerySet[RenewalOffer]:
    return (
        RenewalOffer.objects.filter(lease__status=LeaseStatus.ACTIVE, declined_at=None)
        .exclude(lease__renewals__status=LeaseStatus.RENEWAL_PENDING)
        .exclude(lease__move_requests__status__in=OPEN_MOVE_STATUSES)
    )


def get_due_renewals() -> QuerySet[Lease]:
    """Return the pending renewals that start today or earlier and need no further decision.

    After a rejection, a second acceptance needs approval, or it would override the rejection.
    """
    rejections = Lease.objects.filter(
        previous_lease=OuterRef("previous_lease"), status=LeaseStatus.REJECTED
    )
    return Lease.objects.filter(
        Q(approved_at__isnull=False) | ~Exists(rejections),
        status=LeaseStatus.RENEWAL_PENDING,
        start_date__lte=timezone.localdate(),
    )


def get_previous_lease(renewal: Lease) -> Lease:
    assert renewal.previous_lease is not None
    return renewal.previous_lease


def get_latest_renewal(lease: Lease) -> Lease | None:
    return lease.renewals.order_by("created_at").last()


def get_schedule(lease: Lease) -> list[ScheduleRow]:
    """Return the deposit and rent charges of `lease`, or its planned instalments if it has none."""
    charges = lease.charges.exclude(kind=ChargeKind.FEE).order_by("kind", "instalment_index")
    charged_rows = [
        ScheduleRow(charge.kind, charge.due_date, charge.amount, charge.id, charge.status)
        for charge in charges
    ]
    return charged_rows or _build_planned_rows(lease.planned_instalments)


def build_renewal_plans(offer: RenewalOffer) -> list[RenewalPlan]:
    """Return the schedule of `offer` for each instalment count that the unit allows."""
    start_date = calculate_next_term(offer.lease).start_date
    return [
        RenewalPlan(
            instalments=count,
            schedule=_build_planned_rows(
                build_schedule(
                    start_date=start_date, annual_rent=offer.annual_rent, instalment_count=count
                )
            ),
        )
        for count in range(1, offer.lease.unit.max_instalments + 1)
    ]


def get_overdue_amount(lease: Lease) -> int:
    overdue_charges = get_unpaid_tenancy_charges(lease).filter(due_date__lt=timezone.localdate())
    return int(overdue_charges.aggregate(total=Sum("amount", default=0))["total"])


def _build_planned_rows(instalments: list[Instalment]) -> list[ScheduleRow]:
    return [
        ScheduleRow(ChargeKind.RENT, instalment.due_date, instalment.amount)
        for instalment in instalments
    ]
