"""The arithmetic of a move-out. Amounts are in fils."""

from datetime import date

from django.db.models import Sum

from fareej.core.formatting import format_date
from fareej.leases.models import Lease, MoveRequest
from fareej.move_outs.models import Settlement, SettlementLine
from fareej.move_outs.selectors import get_unpaid_tenancy_charges
from fareej.payments.models import Charge, ChargeKind, ChargeStatus


def get_vacating_date(move_out: MoveRequest) -> date:
    return move_out.scheduled_date or move_out.requested_date


def build_settlement(
    *, lease: Lease, vacating_date: date, deductions: list[SettlementLine]
) -> Settlement:
    """Return the unsaved settlement of `lease`, from its charges as they are now."""
    occupied_day_count = _count_days(lease.start_date, vacating_date)
    term_day_count = _count_days(lease.start_date, lease.end_date)
    paid_rent_charges = lease.charges.filter(kind=ChargeKind.RENT, status=ChargeStatus.PAID)
    # `rent_owed` replaces this lease's unpaid rent, so that rent is not listed as well.
    unpaid_charges = get_unpaid_tenancy_charges(lease).exclude(lease=lease, kind=ChargeKind.RENT)
    return Settlement(
        lease=lease,
        vacating_date=vacating_date,
        occupied_day_count=occupied_day_count,
        term_day_count=term_day_count,
        deposit_amount=lease.deposit_amount,
        rent_paid=paid_rent_charges.aggregate(total=Sum("amount", default=0))["total"],
        rent_owed=lease.annual_rent * occupied_day_count // term_day_count,
        unpaid_charges=[_build_unpaid_line(charge) for charge in unpaid_charges],
        deductions=deductions,
    )


def _count_days(first_date: date, last_date: date) -> int:
    """Count both `first_date` and `last_date`. A reversed range has no days."""
    return max((last_date - first_date).days + 1, 0)


def _build_unpaid_line(charge: Charge) -> SettlementLine:
    description = (
        charge.description or f"{charge.get_kind_display()} due {format_date(charge.due_date)}"
    )
    return SettlementLine(description=description, amount=charge.amount)
