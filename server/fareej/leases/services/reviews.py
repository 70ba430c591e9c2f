"""What staff decide about an application."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import UnitStatus
from fareej.core.errors import ConflictError
from fareej.core.formatting import format_amount, format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.selectors import get_decisions
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.selectors import is_deposit_paid
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.leases.services.transitions import cancel_lease, mark_lease_rejected, set_unit_status
from fareej.payments.services.ledger import create_deposit_charge, create_rent_charges

DEPOSIT_PERIOD = timedelta(days=7)


@transaction.atomic
def approve_application(*, staff: User, lease_id: UUID) -> None:
    lease = _lock_undecided_application(lease_id)
    deadline_date = timezone.localdate() + DEPOSIT_PERIOD
    lease.status = LeaseStatus.APPROVED
    lease.approved_at = timezone.now()
    lease.deposit_deadline_date = deadline_date
    lease.save(update_fields=["status", "approved_at", "deposit_deadline_date"])
    create_deposit_charge(lease=lease, due_date=deadline_date)
    create_rent_charges(lease=lease)
    record_decision(subject=lease, staff=staff, action=DecisionAction.APPROVED)
    notify_lease_decision(
        lease,
        title=f"Your application for {lease.unit.code} was approved",
        body=f"Pay the {format_amount(lease.deposit_amount)} deposit "
        f"by {format_date(deadline_date)} to keep this home.",
    )


@transaction.atomic
def reject_application(*, staff: User, lease_id: UUID, reason: str) -> None:
    lease = _lock_undecided_application(lease_id)
    mark_lease_rejected(lease, reason=reason)
    set_unit_status(lease.unit, UnitStatus.AVAILABLE)
    record_decision(subject=lease, staff=staff, action=DecisionAction.REJECTED, reason=reason)
    notify_lease_decision(
        lease, title=f"Your application for {lease.unit.code} wasn't approved", body=reason
    )


@transaction.atomic
def cancel_approved_lease(*, staff: User, lease_id: UUID, reason: str) -> None:
    lease = lock_lease(lease_id)
    if lease.status == LeaseStatus.CANCELLED:
        raise _build_decided_error(lease)
    if lease.status != LeaseStatus.APPROVED:
        raise ConflictError(
            "not_cancellable", "A lease can be cancelled only between approval and key handover."
        )
    refund_note = "\n\nWe'll refund what you've paid." if is_deposit_paid(lease) else ""
    cancel_lease(lease, reason=reason)
    record_decision(subject=lease, staff=staff, action=DecisionAction.CANCELLED, reason=reason)
    notify_lease_decision(
        lease, title=f"Your lease for {lease.unit.code} was cancelled", body=reason + refund_note
    )


def _lock_undecided_application(lease_id: UUID) -> Lease:
    lease = lock_lease(lease_id)
    if lease.status != LeaseStatus.APPLIED:
        raise _build_decided_error(lease)
    return lease


def _build_decided_error(lease: Lease) -> ConflictError:
    closing_decisions = get_decisions([lease.id]).exclude(action=DecisionAction.APPROVED)
    if lease.status == LeaseStatus.CANCELLED and not closing_decisions.exists():
        return ConflictError("already_decided", "This application was withdrawn or has expired.")
    return build_already_decided_error(
        subject=lease, undecided_message="This application is no longer open."
    )
