"""Writes to a lease's charges. The caller holds the lock on the lease."""

from datetime import date, datetime, time

from django.db.models import QuerySet
from django.utils import timezone

from fareej.leases.models import Lease
from fareej.payments.models import UNPAID_STATUSES, Charge, ChargeKind, ChargeStatus
from fareej.payments.services.notifications import send_charge_hint


def create_deposit_charge(*, lease: Lease, due_date: date) -> Charge:
    send_charge_hint(lease)
    return lease.charges.create(
        kind=ChargeKind.DEPOSIT, amount=lease.deposit_amount, due_date=due_date
    )


def create_rent_charges(*, lease: Lease) -> list[Charge]:
    send_charge_hint(lease)
    return Charge.objects.bulk_create(
        Charge(
            lease=lease,
            kind=ChargeKind.RENT,
            instalment_index=index,
            amount=instalment.amount,
            due_date=instalment.due_date,
        )
        for index, instalment in enumerate(lease.planned_instalments)
    )


def create_fee(*, lease: Lease, amount: int, description: str, due_date: date) -> Charge:
    send_charge_hint(lease)
    return lease.charges.create(
        kind=ChargeKind.FEE, amount=amount, description=description, due_date=due_date
    )


def record_prior_payment(*, charge: Charge) -> None:
    """Mark `charge` as paid outside Fareej, on its due date or today if that is earlier."""
    due_time = datetime.combine(charge.due_date, time(), timezone.get_current_timezone())
    charge.status = ChargeStatus.PAID
    charge.paid_at = min(due_time, timezone.now())
    charge.save(update_fields=["status", "paid_at"])
    send_charge_hint(charge.lease)


def clear_charge_failure(charge: Charge) -> None:
    if charge.failed_at:
        charge.failure_message = ""
        charge.failed_at = None
        charge.save(update_fields=["failure_message", "failed_at"])
        send_charge_hint(charge.lease)


def flag_paid_charges_for_refund(*, lease: Lease, reason: str) -> None:
    for charge in lease.charges.filter(status=ChargeStatus.PAID):
        lease.refunds.create(charge=charge, amount=charge.amount, reason=reason)
    send_charge_hint(lease)


def void_unpaid_charges(*, lease: Lease, charges: QuerySet[Charge], reason: str) -> None:
    """Void the unpaid `charges`. A periodic job cancels their open provider payments."""
    charges.filter(status__in=UNPAID_STATUSES).update(status=ChargeStatus.VOID, void_reason=reason)
    send_charge_hint(lease)
