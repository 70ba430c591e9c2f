"""What a resident does to move out."""

from datetime import date
from uuid import UUID

from django.db import transaction

from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_date
from fareej.leases.models import Lease, LeaseStatus, MoveRequest, MoveStatus, MoveType
from fareej.leases.selectors import get_pending_renewals
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import send_lease_hint
from fareej.move_outs.selectors import get_open_move_out
from fareej.move_outs.windows import get_earliest_move_out_date


@transaction.atomic
def submit_move_out(*, lease_id: UUID, vacating_date: date, iban: str) -> MoveRequest:
    lease = lock_lease(lease_id)
    check_move_out_allowed(lease)
    _check_notice_period(lease, vacating_date)
    send_lease_hint(lease)
    return lease.move_requests.create(type=MoveType.OUT, requested_date=vacating_date, iban=iban)


@transaction.atomic
def withdraw_move_out(*, lease_id: UUID) -> None:
    lease = lock_lease(lease_id)
    move_out = get_open_move_out(lease)
    if move_out is None:
        raise ConflictError("no_move_out", "There's no move-out to withdraw.")
    if move_out.status == MoveStatus.SCHEDULED:
        raise ConflictError(
            "move_out_scheduled", "Your move-out is already booked. Send an enquiry to change it."
        )
    move_out.status = MoveStatus.WITHDRAWN
    move_out.save(update_fields=["status"])
    send_lease_hint(lease)


def check_move_out_allowed(lease: Lease) -> None:
    if lease.status != LeaseStatus.ACTIVE:
        raise ConflictError("lease_not_active", "A move-out needs an active lease.")
    if get_open_move_out(lease) is not None:
        raise ConflictError("move_out_open", "This lease already has a move-out in progress.")
    if get_pending_renewals(lease).exists():
        raise ConflictError(
            "renewal_pending", "This lease is being renewed, so it can't have a move-out too."
        )


def _check_notice_period(lease: Lease, vacating_date: date) -> None:
    earliest_date = get_earliest_move_out_date()
    if earliest_date > lease.end_date:
        raise InvalidInputError(
            "vacating_date",
            "Your lease has under 30 days left. Send an enquiry and we'll arrange your move-out.",
        )
    if vacating_date < earliest_date:
        raise InvalidInputError(
            "vacating_date",
            f"We need 30 days' notice. Choose {format_date(earliest_date)} or later.",
        )
    if vacating_date > lease.end_date:
        raise InvalidInputError(
            "vacating_date",
            f"Your lease ends on {format_date(lease.end_date)}. Choose that day or earlier.",
        )
