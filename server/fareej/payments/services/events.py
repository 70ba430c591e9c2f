"""Applies the provider's events, which arrive duplicated, concurrently and in any order."""

import logging

from django.db import transaction

from fareej.leases.services.notifications import send_lease_hint
from fareej.payments.models import (
    OPEN_PAYMENT_STATUSES,
    UNPAID_STATUSES,
    Charge,
    ChargeKind,
    ChargeStatus,
    Payment,
    PaymentStatus,
    Receipt,
)
from fareej.payments.provider import CURRENCY, PaymentEvent
from fareej.payments.services import notifications
from fareej.payments.services.locks import lock_charge

logger = logging.getLogger(__name__)

DEFAULT_FAILURE_MESSAGE = "Your payment didn't go through."
MISMATCH_MESSAGE = (
    "The amount we received doesn't match this charge. Send us an enquiry before you pay again."
)


@transaction.atomic
def handle_payment_event(event: PaymentEvent) -> None:
    payment = Payment.objects.filter(provider_ref=event.provider_ref).first()
    if payment is None:
        # The landlord's provider account can also take payments outside Fareej.
        return
    charge = lock_charge(payment.charge_id)
    payment = charge.payments.get(id=payment.id)
    if payment.events.filter(provider_event_id=event.id).exists():
        return
    if event.kind == "succeeded":
        _apply_success(charge, payment, event)
    elif payment.status in OPEN_PAYMENT_STATUSES and not _is_superseded(payment, event):
        _apply_status_change(charge, payment, event)
    payment.events.create(provider_event_id=event.id, occurred_at=event.occurred_at)
    notifications.send_charge_hint(charge.lease)
    if charge.kind == ChargeKind.DEPOSIT:
        send_lease_hint(charge.lease)


def _is_superseded(payment: Payment, event: PaymentEvent) -> bool:
    """Event times are whole seconds. On equal times "processing" counts as the earlier event."""
    if event.kind == "processing":
        return payment.events.filter(occurred_at__gte=event.occurred_at).exists()
    return payment.events.filter(occurred_at__gt=event.occurred_at).exists()


def _apply_success(charge: Charge, payment: Payment, event: PaymentEvent) -> None:
    if payment.status in (PaymentStatus.SUCCEEDED, PaymentStatus.MISMATCHED):
        return
    if (event.amount_received, event.currency) != (payment.amount, CURRENCY):
        _flag_mismatch(charge, payment, event)
        return
    payment.status = PaymentStatus.SUCCEEDED
    payment.paid_at = event.occurred_at
    payment.save(update_fields=["status", "paid_at"])
    if charge.status in UNPAID_STATUSES:
        charge.paid_at = event.occurred_at
        _set_charge_status(charge, ChargeStatus.PAID)
        notifications.send_receipt(Receipt.objects.create(charge=charge))
    else:
        cause = "was cancelled" if charge.status == ChargeStatus.VOID else "was already paid"
        refund = charge.refunds.create(
            lease=charge.lease,
            amount=payment.amount,
            reason=f"{charge.title} {cause} when the payment arrived.",
        )
        notifications.send_refund_notice(charge, refund)


def _flag_mismatch(charge: Charge, payment: Payment, event: PaymentEvent) -> None:
    payment.status = PaymentStatus.MISMATCHED
    payment.flag_reason = (
        f"Expected {payment.amount} {CURRENCY}, received {event.amount_received} "
        f"{event.currency} (minor units)."
    )
    payment.save(update_fields=["status", "flag_reason"])
    logger.error("Payment %s is mismatched: %s", payment.id, payment.flag_reason)
    if charge.status in UNPAID_STATUSES:
        _record_failure(charge, event, MISMATCH_MESSAGE)


def _apply_status_change(charge: Charge, payment: Payment, event: PaymentEvent) -> None:
    payment.status = PaymentStatus(event.kind)
    payment.save(update_fields=["status"])
    if charge.status not in UNPAID_STATUSES:
        return
    if event.kind == "processing":
        _set_charge_status(charge, ChargeStatus.PROCESSING)
    elif event.kind == "failed" or charge.status == ChargeStatus.PROCESSING:
        _record_failure(charge, event, event.failure_message or DEFAULT_FAILURE_MESSAGE)


def _set_charge_status(charge: Charge, status: ChargeStatus) -> None:
    charge.status = status
    charge.failure_message = ""
    charge.failed_at = None
    charge.save()


def _record_failure(charge: Charge, event: PaymentEvent, message: str) -> None:
    charge.status = ChargeStatus.DUE
    charge.failure_message = message
    charge.failed_at = event.occurred_at
    charge.save()
    notifications.send_failure(charge)
