"""Ends a lease and settles its account."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities.services.bookings import cancel_future_bookings
from fareej.communities.models import UnitStatus
from fareej.core.errors import ConflictError
from fareej.core.formatting import format_amount
from fareej.core.hints import send_hint
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.leases.models import AUDIENCE_STATUSES, Lease, LeaseStatus, MoveRequest, MoveStatus
from fareej.leases.selectors import get_own_leases
from fareej.leases.services.locks import send_lease_hint
from fareej.move_outs.models import Settlement, SettlementLine
from fareej.move_outs.selectors import get_unpaid_tenancy_charges
from fareej.move_outs.services.locks import lock_move_out
from fareej.move_outs.settlements import build_settlement, get_vacating_date
from fareej.news.services.responses import withdraw_future_rsvps
from fareej.notifications.services.outbox import queue_mail, queue_push
from fareej.payments.services.ledger import create_fee, void_unpaid_charges

BALANCE_DESCRIPTION = "Move-out balance"


@transaction.atomic
def complete_move_out(
    *, staff: User, move_out_id: UUID, deductions: list[SettlementLine], expected_balance: int
) -> Settlement:
    """`expected_balance` is the balance of the preview that `staff` confirmed."""
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SCHEDULED)
    lease = move_out.lease
    settlement = build_settlement(
        lease=lease, vacating_date=get_vacating_date(move_out), deductions=deductions
    )
    if settlement.balance != expected_balance:
        raise ConflictError(
            "settlement_changed", "The account has just changed. Please check the new balance."
        )
    _save_settlement(settlement, move_out)
    _end_lease(move_out)
    _end_community_access(lease)
    record_decision(subject=move_out, staff=staff, action=DecisionAction.COMPLETED)
    _send_settlement(settlement)
    send_lease_hint(lease)
    return settlement


def _save_settlement(settlement: Settlement, move_out: MoveRequest) -> None:
    lease = move_out.lease
    void_unpaid_charges(
        lease=lease,
        charges=get_unpaid_tenancy_charges(lease),
        reason="Replaced by the move-out settlement.",
    )
    if settlement.balance > 0:
        settlement.refund = lease.refunds.create(
            amount=settlement.balance, reason=BALANCE_DESCRIPTION, iban=move_out.iban
        )
    if settlement.balance < 0:
        settlement.fee = create_fee(
            lease=lease,
            amount=-settlement.balance,
            description=BALANCE_DESCRIPTION,
            due_date=timezone.localdate(),
        )
    settlement.save()


def _end_lease(move_out: MoveRequest) -> None:
    move_out.status = MoveStatus.COMPLETED
    move_out.completed_at = timezone.now()
    move_out.save(update_fields=["status", "completed_at"])
    lease = move_out.lease
    lease.status = LeaseStatus.ENDED
    lease.save(update_fields=["status"])
    lease.unit.status = UnitStatus.AVAILABLE
    lease.unit.available_from_date = get_vacating_date(move_out) + timedelta(days=1)
    lease.unit.save(update_fields=["status", "available_from_date"])


def _end_community_access(lease: Lease) -> None:
    """Cancel the bookings and RSVPs that no other lease in the community entitles the user to."""
    other_leases = get_own_leases(lease.user).filter(community_id=lease.community_id)
    if not other_leases.filter(status=LeaseStatus.ACTIVE).exists():
        cancel_future_bookings(user=lease.user, community_id=lease.community_id)
    if not other_leases.filter(status__in=AUDIENCE_STATUSES).exists():
        withdraw_future_rsvps(user=lease.user, community_id=lease.community_id)
    send_hint("account", user_ids=[lease.user_id])


def _send_settlement(settlement: Settlement) -> None:
    lease = settlement.lease
    title = "Your move-out is complete"
    summary = _describe_balance(settlement)
    queue_push([lease.user_id], title=title, body=summary, route=f"/leases/{lease.id}/move-out")
    queue_mail(lease.user_id, subject=title, body=f"{summary}\n\n{_format_statement(settlement)}")


def _describe_balance(settlement: Settlement) -> str:
    if settlement.balance > 0:
        return f"We'll refund {format_amount(settlement.balance)} to your bank account."
    if settlement.balance < 0:
        return f"There's {format_amount(-settlement.balance)} left to pay."
    return "Your account is settled, with nothing to pay."


def _format_statement(settlement: Settlement) -> str:
    days = f"{settlement.occupied_day_count} of {settlement.term_day_count} days"
    debits: list[SettlementLine] = [
        SettlementLine(description=f"Rent for {days}", amount=settlement.rent_owed),
        *settlement.unpaid_charges,
        *settlement.deductions,
    ]
    return "\n".join(
        [
            f"Settlement for {settlement.lease.unit}",
            f"Deposit: {format_amount(settlement.deposit_amount)}",
            f"Rent paid: {format_amount(settlement.rent_paid)}",
            *(f"{line['description']}: −{format_amount(line['amount'])}" for line in debits),
        ]
    )
