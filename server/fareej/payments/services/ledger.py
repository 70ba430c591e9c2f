"""Writes to a lease's charges. The caller holds the lock on the lease."""

from datetime import date

from django.db.models import QuerySet

from fareej.core.hints import send_hint
from fareej.leases.models import Lease
from fareej.leases.terms import build_schedule
from fareej.payments.models import UNPAID_STATUSES, Charge, ChargeKind, ChargeStatus


def create_deposit_charge(*, lease: Lease, due_date: date) -> Charge:
    send_charge_hint(lease)
    return lease.charges.create(
        kind=ChargeKind.DEPOSIT, amount=lease.deposit_amount, due_date=due_date
    )


def create_rent_charges(*, lease: Lease) -> list[Charge]:
    schedule = build_schedule(
        start_date=lease.start_date,
        annual_rent=lease.annual_rent,
        instalment_count=lease.instalments,
    )
    send_charge_hint(lease)
    return Charge.objects.bulk_create(
        Charge(
            lease=lease,
            kind=ChargeKind.RENT,
            instalment_index=index,
            amount=instalment.amount,
            due_date=instalment.due_date,
        )
        for index, instalment in enumerate(schedule)
    )


def void_unpaid_charges(*, lease: Lease, charges: QuerySet[Charge], reason: str) -> None:
    charges.filter(status__in=UNPAID_STATUSES).update(status=ChargeStatus.VOID, void_reason=reason)
    send_charge_hint(lease)


def send_charge_hint(lease: Lease) -> None:
    send_hint("charges", user_ids=[lease.user_id], staff_of=[lease.community_id])
