from datetime import timedelta
from typing import Any

from django.urls import reverse
from django.utils import timezone

from dev.environment import API_ORIGIN
from dev.factories.homes import create_lease, create_unit
from dev.factories.payments import create_fee_charge, create_ledger, create_payment
from dev.factories.people import create_user, get_subject
from dev.fakes.payment_provider import emit_event
from fareej.communities.models import Community
from fareej.leases.models import Lease, LeaseStatus
from fareej.payments.models import Charge, ChargeStatus, Payment, PaymentStatus


def create_application(*, community_id: str) -> dict[str, Any]:
    unit = create_unit(Community.objects.get(id=community_id))
    applicant = create_user(full_name="Maya Fernandes")
    lease = create_lease(unit, user=applicant, status=LeaseStatus.APPLIED)
    return {"lease_id": lease.id, "applicant": get_subject(applicant)}


def create_rent_due(
    *, lease_id: str, days_overdue: int = 0, annual_rent: int = 120_000_00
) -> dict[str, Any]:
    """Give the lease a paid deposit, one paid instalment, one due instalment and a later fee."""
    lease = Lease.objects.get(id=lease_id)
    lease.annual_rent = annual_rent
    lease.save()
    paid_instalment, due_instalment, *_ = create_ledger(lease, paid_instalment_count=1)
    due_instalment.due_date = timezone.localdate() - timedelta(days=days_overdue)
    due_instalment.save()
    create_fee_charge(lease)
    return {"paid_charge_id": paid_instalment.id, "due_charge_id": due_instalment.id}


def emit_success_event(*, charge_id: str) -> dict[str, Any]:
    """Deliver a late confirmation now."""
    payment = Payment.objects.get(charge_id=charge_id)
    emit_event(f"{API_ORIGIN}{reverse('payment-webhook')}", payment, "succeeded")
    return {}


def void_after_payment(*, charge_id: str) -> dict[str, Any]:
    """Void the charge, with a payment that arrived too late and is flagged for refund."""
    charge = Charge.objects.get(id=charge_id)
    charge.status = ChargeStatus.VOID
    charge.void_reason = "Replaced by your move-out settlement."
    charge.save()
    create_payment(charge, status=PaymentStatus.SUCCEEDED)
    charge.refunds.create(
        lease=charge.lease, amount=charge.amount, reason="It arrived after the cancellation."
    )
    return {}
