"""Runs before `move_outs` and `renewals`, which read these charges."""

from datetime import timedelta

from django.utils import timezone

from dev.demo.portfolio import Portfolio
from dev.factories.payments import create_fee_charge, create_ledger, pay_before_due_date
from fareej.leases.models import Lease
from fareej.leases.terms import build_schedule

# These residents have not paid their latest instalment. Layla's falls due about today.
SUBJECTS_WITH_RENT_DUE = {"layla", "elena"}


def seed(portfolio: Portfolio) -> None:
    for subject, lease in portfolio.leases.items():
        paid_count = _count_started_instalments(lease)
        if subject in SUBJECTS_WITH_RENT_DUE:
            paid_count = lease.instalments - 1
        create_ledger(lease, paid_instalment_count=paid_count)

    lease = portfolio.leases["layla"]
    today = timezone.localdate()
    pay_before_due_date(
        create_fee_charge(
            lease, description="Access card", amount=150_00, due_date=today - timedelta(days=160)
        )
    )
    create_fee_charge(
        lease,
        description="Second parking bay",
        amount=1_200_00,
        due_date=today + timedelta(days=36),
    )
    create_fee_charge(lease, due_date=today + timedelta(days=50))


def _count_started_instalments(lease: Lease) -> int:
    schedule = build_schedule(
        start_date=lease.start_date,
        annual_rent=lease.annual_rent,
        instalment_count=lease.instalments,
    )
    return sum(instalment.due_date <= timezone.localdate() for instalment in schedule)
