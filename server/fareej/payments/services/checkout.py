"""Opens and cancels provider payments. The provider is called between transactions."""

import logging
from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.core.errors import ConflictError, ProviderUnavailableError
from fareej.leases.models import LeaseStatus
from fareej.payments.models import (
    OPEN_PAYMENT_STATUSES,
    Charge,
    ChargeKind,
    ChargeStatus,
    Payment,
    PaymentStatus,
)
from fareej.payments.provider import (
    PaymentProvider,
    PaymentProviderError,
    PaymentSession,
    UnsupportedAmountError,
    get_payment_provider,
)
from fareej.payments.selectors import build_awaiting_deposit_condition
from fareej.payments.services.ledger import clear_charge_failure
from fareej.payments.services.locks import lock_charge

logger = logging.getLogger(__name__)


def start_payment(*, charge_id: UUID) -> PaymentSession:
    """Resume the charge's open provider payment, or create one."""
    charge = Charge.objects.select_related("lease__unit__community").get(id=charge_id)
    _check_charge_payable(charge)
    provider = get_payment_provider()
    try:
        return _resume_payment(provider, charge) or _create_payment(provider, charge)
    except UnsupportedAmountError as error:
        raise ConflictError(
            "unsupported_amount",
            "This amount can't be paid by card. Send us an enquiry and we'll arrange it with you.",
        ) from error
    except PaymentProviderError as error:
        logger.warning("Payment for charge %s was not started: %s", charge_id, error)
        raise ProviderUnavailableError(
            "payment_provider_unavailable",
            "We couldn't reach the payment service. You haven't been charged. Please try again.",
        ) from error


def cancel_obsolete_payments() -> None:
    """Cancel the open provider payments of charges that can no longer be paid.

    A processing payment cannot be cancelled. If it succeeds, it is flagged for refund.
    """
    provider = get_payment_provider()
    payments = Payment.objects.filter(
        status__in=[PaymentStatus.PENDING, PaymentStatus.FAILED],
        charge__status__in=[ChargeStatus.VOID, ChargeStatus.PAID],
    )
    for payment in payments:
        try:
            if provider.cancel_payment(payment.provider_ref):
                _mark_payment_cancelled(payment)
        except PaymentProviderError as error:
            logger.warning("Payment %s was not cancelled: %s", payment.id, error)


def _resume_payment(provider: PaymentProvider, charge: Charge) -> PaymentSession | None:
    payment = charge.payments.filter(status__in=OPEN_PAYMENT_STATUSES).first()
    if payment is None:
        return None
    session = provider.get_payment(payment.provider_ref)
    if session.status == "submitted":
        raise _build_in_progress_error()
    if session.status == "cancelled":
        _mark_payment_cancelled(payment)
        return None
    with transaction.atomic():
        _begin_attempt(lock_charge(charge.id))
        charge.payments.filter(status=PaymentStatus.FAILED).update(status=PaymentStatus.PENDING)
    return session


def _create_payment(provider: PaymentProvider, charge: Charge) -> PaymentSession:
    session = provider.create_payment(
        charge_id=charge.id,
        amount=charge.amount,
        description=f"{charge.title}, {charge.lease.unit}",
    )
    try:
        _save_payment(charge_id=charge.id, provider_ref=session.provider_ref)
    except ConflictError:
        # No app has this payment's client secret, so it cannot be paid even if it stays open.
        with suppress(PaymentProviderError):
            provider.cancel_payment(session.provider_ref)
        raise
    return session


@transaction.atomic
def _save_payment(*, charge_id: UUID, provider_ref: str) -> None:
    charge = lock_charge(charge_id)
    _begin_attempt(charge)
    if charge.payments.filter(status__in=OPEN_PAYMENT_STATUSES).exists():
        raise ConflictError(
            "payment_already_opened", "This payment was just opened elsewhere. Please try again."
        )
    charge.payments.create(provider_ref=provider_ref, amount=charge.amount)


def _begin_attempt(locked_charge: Charge) -> None:
    """Check the charge again, since it can change during the provider call."""
    _check_charge_payable(locked_charge)
    clear_charge_failure(locked_charge)


@transaction.atomic
def _mark_payment_cancelled(payment: Payment) -> None:
    charge = lock_charge(payment.charge_id)
    open_payment = charge.payments.filter(id=payment.id, status__in=OPEN_PAYMENT_STATUSES)
    open_payment.update(status=PaymentStatus.CANCELLED)


def _check_charge_payable(charge: Charge) -> None:
    if charge.status == ChargeStatus.PAID:
        raise ConflictError("already_paid", "This is already paid.")
    if charge.status == ChargeStatus.VOID:
        raise ConflictError("charge_void", "This charge was cancelled, so there's nothing to pay.")
    if charge.status == ChargeStatus.PROCESSING:
        raise _build_in_progress_error()
    if _is_deposit_deadline_passed(charge):
        raise ConflictError(
            "deposit_deadline_passed",
            "The time to pay this deposit has passed. Please apply again.",
        )
    if Charge.objects.filter(build_awaiting_deposit_condition(), id=charge.id).exists():
        raise ConflictError("deposit_unpaid", "Pay the security deposit first, then the rent.")


def _is_deposit_deadline_passed(charge: Charge) -> bool:
    deadline_date = charge.lease.deposit_deadline_date
    return (
        charge.kind == ChargeKind.DEPOSIT
        and charge.lease.status == LeaseStatus.APPROVED
        and deadline_date is not None
        and deadline_date < timezone.localdate()
    )


def _build_in_progress_error() -> ConflictError:
    return ConflictError(
        "payment_in_progress", "We're confirming your payment. There's no need to pay again."
    )
