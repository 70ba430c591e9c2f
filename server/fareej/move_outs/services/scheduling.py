"""Staff decisions about a move-out, before its completion."""

from datetime import date
from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.core.errors import InvalidInputError
from fareej.core.formatting import format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.leases.models import Lease, MoveRequest, MoveStatus, MoveType
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.leases.services.transitions import reject_move_request
from fareej.move_outs.services.locks import lock_move_out
from fareej.move_outs.services.requests import check_move_out_allowed
from fareej.move_outs.windows import (
    get_earliest_staff_move_out_date,
    get_latest_staff_move_out_date,
)


@transaction.atomic
def record_move_out(*, staff: User, lease_id: UUID, vacating_date: date, iban: str) -> MoveRequest:
    """Create a scheduled move-out for the resident. It needs no notice period."""
    lease = lock_lease(lease_id)
    check_move_out_allowed(lease)
    move_out = MoveRequest(lease=lease, type=MoveType.OUT, requested_date=vacating_date, iban=iban)
    _save_vacating_date(
        move_out, staff=staff, vacating_date=vacating_date, title="Your move-out is booked"
    )
    return move_out


@transaction.atomic
def schedule_move_out(*, staff: User, move_out_id: UUID, vacating_date: date) -> None:
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SUBMITTED)
    _save_vacating_date(
        move_out, staff=staff, vacating_date=vacating_date, title="Your move-out is booked"
    )


@transaction.atomic
def reschedule_move_out(*, staff: User, move_out_id: UUID, vacating_date: date) -> None:
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SCHEDULED)
    if vacating_date != move_out.scheduled_date:
        title = "Your move-out date has changed"
        _save_vacating_date(move_out, staff=staff, vacating_date=vacating_date, title=title)


@transaction.atomic
def reject_move_out(*, staff: User, move_out_id: UUID, reason: str) -> None:
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SUBMITTED)
    record_decision(subject=move_out, staff=staff, action=DecisionAction.REJECTED, reason=reason)
    _save_rejection(move_out, reason=reason, title="We couldn't book your move-out")


@transaction.atomic
def cancel_move_out(*, staff: User, move_out_id: UUID, reason: str) -> None:
    """Undo a scheduled move-out, which the resident can no longer withdraw."""
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SCHEDULED)
    record_decision(subject=move_out, staff=staff, action=DecisionAction.CANCELLED, reason=reason)
    _save_rejection(move_out, reason=reason, title="Your move-out is cancelled")


def _save_vacating_date(
    move_out: MoveRequest, *, staff: User, vacating_date: date, title: str
) -> None:
    lease = move_out.lease
    _check_vacating_date(lease, vacating_date)
    move_out.status = MoveStatus.SCHEDULED
    move_out.scheduled_date = vacating_date
    move_out.save()
    record_decision(subject=move_out, staff=staff, action=DecisionAction.SCHEDULED)
    body = f"Your last day at {lease.unit} is {format_date(vacating_date)}."
    notify_lease_decision(lease, title=title, body=body, route=lease.move_out_route)


def _save_rejection(move_out: MoveRequest, *, reason: str, title: str) -> None:
    reject_move_request(move_out, reason=reason)
    notify_lease_decision(
        move_out.lease, title=title, body=reason, route=move_out.lease.move_out_route
    )


def _check_vacating_date(lease: Lease, vacating_date: date) -> None:
    earliest_date = get_earliest_staff_move_out_date(lease)
    latest_date = get_latest_staff_move_out_date(lease)
    if not earliest_date <= vacating_date <= latest_date:
        raise InvalidInputError(
            "vacating_date",
            f"Choose a date from {format_date(earliest_date)} to {format_date(latest_date)}.",
        )
