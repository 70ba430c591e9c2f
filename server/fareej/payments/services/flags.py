from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.payments.models import Payment
from fareej.payments.services.ledger import clear_charge_failure
from fareej.payments.services.locks import lock_charge
from fareej.payments.services.notifications import (
    describe_charge,
    push_about_charge,
    send_charge_hint,
)


@transaction.atomic
def clear_payment_flag(*, payment_id: UUID, staff: User, reason: str) -> None:
    """Record how a mismatched payment was resolved with the provider. Its charge stays unpaid."""
    charge = lock_charge(Payment.objects.values_list("charge_id", flat=True).get(id=payment_id))
    payment = charge.payments.get(id=payment_id)
    if not payment.flag_reason:
        raise build_already_decided_error(
            subject=payment, undecided_message="This payment isn't flagged."
        )
    record_decision(
        subject=payment,
        staff=staff,
        action=DecisionAction.COMPLETED,
        reason=f"{payment.flag_reason} {reason}",
    )
    payment.flag_reason = ""
    payment.save(update_fields=["flag_reason"])
    clear_charge_failure(charge)
    push_about_charge(
        charge,
        title="We've sorted out your payment",
        body=f"{describe_charge(charge)}. We're returning the amount that didn't match.",
    )
    send_charge_hint(charge.lease)
