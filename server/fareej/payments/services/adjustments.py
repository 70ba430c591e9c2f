"""Fees and voids that staff decide."""

from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_amount, format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.models import LeaseStatus
from fareej.leases.services.locks import lock_lease, lock_tenant
from fareej.payments.models import Charge, ChargeKind, ChargeStatus
from fareej.payments.provider import MIN_PAYMENT_AMOUNT
from fareej.payments.services import ledger
from fareej.payments.services.locks import lock_charge
from fareej.payments.services.notifications import describe_charge, push_about_charge

FEE_LEASE_STATUSES = [LeaseStatus.APPROVED, LeaseStatus.ACTIVE, LeaseStatus.ENDED]
MAX_FEE_LEAD_TIME = timedelta(days=365)


@transaction.atomic
def add_fee(
    *, staff: User, lease_id: UUID, amount: int, description: str, due_date: date
) -> Charge:
    if amount < MIN_PAYMENT_AMOUNT:
        raise InvalidInputError(
            "amount",
            f"Enter {format_amount(MIN_PAYMENT_AMOUNT)} or more, the least a card can pay.",
        )
    today = timezone.localdate()
    if not today <= due_date <= today + MAX_FEE_LEAD_TIME:
        raise InvalidInputError("due_date", "Choose a date from today to a year ahead.")
    tenant = lock_tenant(lease_id)
    lease = lock_lease(lease_id)
    if lease.status not in FEE_LEASE_STATUSES:
        raise ConflictError(
            "lease_not_billable", "A fee can be added only to an approved, active or ended lease."
        )
    if not tenant.is_active:
        raise ConflictError("account_deleted", "This tenant has deleted their account.")
    fee = ledger.create_fee(lease=lease, amount=amount, description=description, due_date=due_date)
    record_decision(subject=fee, staff=staff, action=DecisionAction.CREATED, reason=description)
    push_about_charge(
        fee, title="New fee", body=f"{describe_charge(fee)}, due {format_date(due_date)}."
    )
    return fee


@transaction.atomic
def void_charge(*, staff: User, charge_id: UUID, reason: str) -> None:
    charge = lock_charge(charge_id)
    if charge.status == ChargeStatus.PAID:
        raise ConflictError("already_paid", "This charge is paid, so it can't be voided.")
    if charge.status == ChargeStatus.VOID:
        raise build_already_decided_error(
            subject=charge, undecided_message="This charge is already void."
        )
    if charge.kind == ChargeKind.DEPOSIT and charge.lease.status == LeaseStatus.APPROVED:
        raise ConflictError(
            "deposit_required", "Keys can't be handed over without it. Cancel the lease instead."
        )
    ledger.void_unpaid_charges(
        lease=charge.lease, charges=Charge.objects.filter(id=charge_id), reason=reason
    )
    record_decision(subject=charge, staff=staff, action=DecisionAction.VOIDED, reason=reason)
    push_about_charge(
        charge, title="Charge cancelled", body=f"{describe_charge(charge)}. Nothing to pay."
    )
