from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.models import (
    OPEN_MOVE_STATUSES,
    Lease,
    LeaseStatus,
    MoveRequest,
    MoveStatus,
    MoveType,
)
from fareej.leases.selectors import get_key_collection_window, get_move_lease_id, is_deposit_paid
from fareej.leases.services.locks import lock_lease, lock_move_request, lock_tenant
from fareej.leases.services.notifications import notify_lease_decision, send_lease_hint
from fareej.leases.services.transitions import (
    activate_lease,
    complete_move_request,
    reject_move_request,
)


@transaction.atomic
def submit_move_in(*, lease_id: UUID, requested_date: date) -> MoveRequest:
    """Request key collection on `requested_date`. A repeated request returns the first."""
    lease = lock_lease(lease_id)
    if lease.status != LeaseStatus.APPROVED:
        raise ConflictError(
            "move_in_unavailable",
            "You can plan a move-in only between approval and collecting your keys.",
        )
    if open_move_in := lease.move_requests.filter(status__in=OPEN_MOVE_STATUSES).first():
        if open_move_in.requested_date == requested_date:
            return open_move_in
        raise ConflictError(
            "move_in_open", "You've already asked for a date. Send an enquiry to change it."
        )
    _validate_key_date(lease, requested_date, field="requested_date")
    send_lease_hint(lease)
    return lease.move_requests.create(type=MoveType.IN, requested_date=requested_date)


@transaction.atomic
def schedule_move_in(*, staff: User, move_request_id: UUID, scheduled_date: date) -> None:
    move_in = _lock_move_in(move_request_id, expected_statuses=[MoveStatus.SUBMITTED])
    _validate_key_date(move_in.lease, scheduled_date, field="scheduled_date")
    move_in.status = MoveStatus.SCHEDULED
    move_in.scheduled_date = scheduled_date
    move_in.save(update_fields=["status", "scheduled_date"])
    record_decision(subject=move_in, staff=staff, action=DecisionAction.SCHEDULED)
    notify_lease_decision(
        move_in.lease,
        title="Your move-in is booked",
        body=f"Collect the keys to {move_in.lease.unit.code} on {format_date(scheduled_date)}.",
        route=move_in.lease.move_in_route,
    )


@transaction.atomic
def reject_move_in(*, staff: User, move_request_id: UUID, reason: str) -> None:
    """Reject a submitted or scheduled request. The tenant can then submit another."""
    move_in = _lock_move_in(move_request_id, expected_statuses=OPEN_MOVE_STATUSES)
    reject_move_request(move_in, reason=reason)
    record_decision(subject=move_in, staff=staff, action=DecisionAction.REJECTED, reason=reason)
    notify_lease_decision(
        move_in.lease,
        title="Please plan your move-in again",
        body=reason,
        route=move_in.lease.move_in_route,
    )


@transaction.atomic
def hand_over_keys(*, staff: User, move_request_id: UUID, is_early_confirmed: bool) -> None:
    """Complete the move-in and activate the lease.

    A handover before the lease's `start_date` requires `is_early_confirmed`.
    """
    tenant = lock_tenant(get_move_lease_id(move_request_id))
    move_in = _lock_move_in(move_request_id, expected_statuses=OPEN_MOVE_STATUSES)
    lease = move_in.lease
    if move_in.status != MoveStatus.SCHEDULED:
        raise ConflictError("not_scheduled", "Approve this move-in with a date first.")
    if not is_deposit_paid(lease):
        raise ConflictError("deposit_unpaid", "The deposit must be paid before the keys go out.")
    if timezone.localdate() < lease.start_date and not is_early_confirmed:
        raise ConflictError(
            "early_handover",
            f"This lease starts on {format_date(lease.start_date)}. "
            "Confirm that you're handing over the keys early.",
        )
    complete_move_request(move_in)
    activate_lease(lease, tenant=tenant)
    record_decision(subject=move_in, staff=staff, action=DecisionAction.COMPLETED)
    notify_lease_decision(
        lease,
        title="Welcome home",
        body=f"The keys to {lease.unit.code} are yours, and your lease is now active.",
    )


def _lock_move_in(move_request_id: UUID, *, expected_statuses: list[MoveStatus]) -> MoveRequest:
    move_in = lock_move_request(move_request_id)
    if move_in.status == MoveStatus.WITHDRAWN:
        raise ConflictError("already_decided", "The lease for this move-in was cancelled.")
    if move_in.status not in expected_statuses:
        raise build_already_decided_error(
            subject=move_in, undecided_message="This move-in has already been decided."
        )
    return move_in


def _validate_key_date(lease: Lease, key_date: date, *, field: str) -> None:
    window = get_key_collection_window(lease)
    if key_date not in window:
        raise InvalidInputError(
            field, f"Choose a date from today to {format_date(window.latest_date)}."
        )
