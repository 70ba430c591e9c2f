from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from fareej.leases.models import Lease
from fareej.payments.models import (
    Charge,
    ChargeKind,
    ChargeStatus,
    Payment,
    PaymentStatus,
    Receipt,
)
from fareej.payments.services.ledger import create_deposit_charge, create_rent_charges


def create_fee_charge(lease: Lease, **fields: Any) -> Charge:
    defaults = {
        "kind": ChargeKind.FEE,
        "description": "Replacement key",
        "amount": 80_00,
        "due_date": timezone.localdate() + timedelta(days=14),
    }
    return lease.charges.create(**defaults | fields)


def create_payment(charge: Charge, **fields: Any) -> Payment:
    defaults = {"provider_ref": f"pi_{uuid4().hex}", "amount": charge.amount}
    return charge.payments.create(**defaults | fields)


def pay_charge(charge: Charge, *, paid_at: datetime | None = None) -> Charge:
    """Mark `charge` as paid, with its payment and receipt and no notification."""
    charge.status = ChargeStatus.PAID
    charge.paid_at = paid_at or timezone.now()
    charge.save()
    create_payment(charge, status=PaymentStatus.SUCCEEDED, paid_at=charge.paid_at)
    Receipt.objects.create(charge=charge)
    return charge


def pay_before_due_date(charge: Charge) -> Charge:
    eve = charge.due_date - timedelta(days=1)
    paid_at = datetime.combine(eve, time(18, 41), timezone.get_current_timezone())
    return pay_charge(charge, paid_at=min(paid_at, timezone.now()))


def create_ledger(lease: Lease, *, paid_instalment_count: int) -> list[Charge]:
    """Give `lease` a paid deposit and its rent charges, and return the rent charges."""
    deposit_due_date = lease.start_date - timedelta(days=7)
    pay_before_due_date(create_deposit_charge(lease=lease, due_date=deposit_due_date))
    instalments = create_rent_charges(lease=lease)
    for instalment in instalments[:paid_instalment_count]:
        pay_before_due_date(instalment)
    return instalments
