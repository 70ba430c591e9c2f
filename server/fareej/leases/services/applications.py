"""What an applicant does."""

from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import Role, User
from fareej.accounts.services.locks import lock_user
from fareej.communities.models import Unit, UnitStatus
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_date
from fareej.leases.models import APPLICATION_STATUSES, Lease, LeaseStatus
from fareej.leases.selectors import (
    get_open_application,
    get_own_applications,
    get_start_window,
    is_deposit_paid,
)
from fareej.leases.services.locks import lock_lease, lock_unit
from fareej.leases.services.notifications import send_lease_hint
from fareej.leases.services.transitions import cancel_lease, mark_lease_cancelled, set_unit_status
from fareej.leases.terms import calculate_deposit, calculate_end_date


def validate_terms(*, unit: Unit, start_date: date, instalments: int) -> None:
    window = get_start_window(unit)
    if start_date not in window:
        raise InvalidInputError(
            "start_date",
            f"Choose a start date from {format_date(window.earliest_date)} "
            f"to {format_date(window.latest_date)}.",
        )
    if instalments > unit.max_instalments:
        raise InvalidInputError(
            "instalments", f"The most instalments this home allows is {unit.max_instalments}."
        )


@transaction.atomic
def submit_application(
    *, user: User, unit_id: UUID, start_date: date, instalments: int, occupants: int
) -> Lease:
    """Reserve the unit for `user`. A repeat of the same application returns the first."""
    # The role or the name can change between the view's check and the lock.
    user = lock_user(user.id)
    if user.role == Role.STAFF:
        raise ConflictError("staff_account", "Staff accounts can't rent. Use a personal account.")
    unit = lock_unit(unit_id)
    if open_lease := get_open_application(user):
        if _get_terms(open_lease) == (unit_id, start_date, instalments, occupants):
            return open_lease
        raise ConflictError(
            "application_open",
            f"You've already applied for {open_lease.unit.code}. "
            "You can have one application at a time.",
        )
    if not unit.is_available:
        raise ConflictError(
            "unit_unavailable",
            f"Someone else has just reserved {unit.code}. Please choose another home.",
        )
    validate_terms(unit=unit, start_date=start_date, instalments=instalments)

    rejected_leases = get_own_applications(user).filter(status=LeaseStatus.REJECTED)
    rejected_leases.update(status=LeaseStatus.CANCELLED, cancelled_at=timezone.now())
    lease = Lease.objects.create(
        unit=unit,
        community_id=unit.community_id,
        user=user,
        start_date=start_date,
        end_date=calculate_end_date(start_date),
        annual_rent=unit.annual_rent,
        deposit_amount=calculate_deposit(unit.annual_rent),
        instalments=instalments,
        occupants=occupants,
    )
    set_unit_status(unit, UnitStatus.RESERVED)
    send_lease_hint(lease)
    return lease


@transaction.atomic
def withdraw_application(*, lease_id: UUID) -> Lease:
    lease = lock_lease(lease_id)
    if lease.status == LeaseStatus.CANCELLED:
        return lease
    if lease.status not in APPLICATION_STATUSES:
        raise ConflictError("application_closed", "This application is no longer open.")
    if is_deposit_paid(lease):
        raise ConflictError(
            "deposit_paid",
            "Your deposit is paid, so only the community team can cancel. Send them an enquiry.",
        )
    cancel_lease(lease)
    return lease


@transaction.atomic
def dismiss_rejection(*, lease_id: UUID) -> Lease:
    lease = lock_lease(lease_id)
    if lease.status == LeaseStatus.CANCELLED:
        return lease
    if lease.status != LeaseStatus.REJECTED:
        raise ConflictError("not_rejected", "Only a rejected application can be dismissed.")
    mark_lease_cancelled(lease)
    send_lease_hint(lease)
    return lease


def _get_terms(lease: Lease) -> tuple[UUID, date, int, int]:
    return lease.unit_id, lease.start_date, lease.instalments, lease.occupants
