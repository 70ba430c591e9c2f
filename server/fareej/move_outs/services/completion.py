"""Ends a lease and settles its account."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.leases.models import MoveRequest, MoveStatus
from fareej.leases.selectors import get_move_lease_id
from fareej.leases.services.locks import lock_tenant
from fareej.leases.services.transitions import complete_move_request, end_lease
from fareej.move_outs.models import Settlement, SettlementLine
from fareej.move_outs.selectors import get_unpaid_tenancy_charges
from fareej.move_outs.services.locks import lock_move_out
from fareej.move_outs.services.notifications import send_settlement
from fareej.move_outs.settlements import build_settlement, get_vacating_date
from fareej.payments.models import ChargeStatus
from fareej.payments.services.ledger import create_fee, void_unpaid_charges

BALANCE_DESCRIPTION = "Move-out balance"


@transaction.atomic
def complete_move_out(
    *, staff: User, move_out_id: UUID, deductions: list[SettlementLine], expected_balance: int
) -> Settlement:
    """`expected_balance` is the balance of the preview that `staff` confirmed."""
    # The lock orders this against the end of the resident's other lease in the community.
    tenant = lock_tenant(get_move_lease_id(move_out_id))
    move_out = lock_move_out(move_out_id, expected_status=MoveStatus.SCHEDULED)
    lease = move_out.lease
    lease.user = tenant
    if get_unpaid_tenancy_charges(lease).filter(status=ChargeStatus.PROCESSING).exists():
        raise ConflictError(
            "payment_in_progress",
            "One of the resident's payments is still being confirmed, and it changes the balance. "
            "Complete the move-out once it's through.",
        )
    settlement = build_settlement(
        lease=lease, vacating_date=get_vacating_date(move_out), deductions=deductions
    )
    if settlement.balance != expected_balance:
        raise ConflictError(
            "settlement_changed", "The account has just changed. Please check the new balance."
        )
    _save_settlement(settlement, move_out)
    complete_move_request(move_out)
    end_lease(lease, vacating_date=settlement.vacating_date)
    record_decision(subject=move_out, staff=staff, action=DecisionAction.COMPLETED)
    send_settlement(settlement)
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
