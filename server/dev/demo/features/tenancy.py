from datetime import timedelta

from django.utils import timezone

from dev.demo.portfolio import Portfolio, get_available_unit, get_local_time
from dev.factories import tenancy
from dev.factories.payments import create_ledger
from fareej.decisions.models import Decision
from fareej.leases.models import Lease
from fareej.move_outs.models import SettlementLine
from fareej.move_outs.services.completion import complete_move_out
from fareej.move_outs.settlements import build_settlement
from fareej.renewals.models import RenewalOffer
from fareej.renewals.services.offers import send_offer

DANIEL_DEDUCTIONS = [
    SettlementLine(description="Repainting the living room", amount=650_00),
    SettlementLine(description="Replacement access card", amount=150_00),
]


def seed(portfolio: Portfolio) -> None:
    _seed_offer(portfolio)
    _seed_pending_renewal(portfolio.leases["elena"])
    tenancy.create_move_out(
        portfolio.leases["ana"],
        requested_date=timezone.localdate() + timedelta(days=45),
        created_at=get_local_time(days_ahead=-1, hour=18, minute=20),
    )
    _seed_settlement(portfolio)


def _seed_offer(portfolio: Portfolio) -> None:
    lease = portfolio.leases["layla"]
    send_offer(
        staff=portfolio.users["noura"], lease_id=lease.id, annual_rent=lease.annual_rent + 4_000_00
    )
    sent_at = get_local_time(days_ahead=-12, hour=10, minute=15)
    offer = RenewalOffer.objects.get(lease=lease)
    offer.created_at = sent_at
    offer.save()
    Decision.objects.filter(subject_id=offer.id).update(created_at=sent_at)


def _seed_pending_renewal(lease: Lease) -> None:
    tenancy.create_renewal(
        lease,
        annual_rent=lease.annual_rent + 3_000_00,
        instalments=lease.instalments,
        created_at=get_local_time(days_ahead=-2, hour=20, minute=5),
    )
    RenewalOffer.objects.filter(lease=lease).update(
        created_at=get_local_time(days_ahead=-40, hour=11)
    )


def _seed_settlement(portfolio: Portfolio) -> None:
    lease = tenancy.create_ending_lease(
        portfolio.sidra,
        days_left=22,
        unit=get_available_unit(portfolio.sidra),
        user=portfolio.users["daniel"],
    )
    create_ledger(lease, paid_instalment_count=lease.instalments)
    vacating_date = timezone.localdate() - timedelta(days=3)
    move_out = tenancy.create_scheduled_move_out(
        lease, vacating_date, created_at=get_local_time(days_ahead=-41, hour=9, minute=40)
    )
    preview = build_settlement(
        lease=lease, vacating_date=vacating_date, deductions=DANIEL_DEDUCTIONS
    )
    complete_move_out(
        staff=portfolio.users["noura"],
        move_out_id=move_out.id,
        deductions=DANIEL_DEDUCTIONS,
        expected_balance=preview.balance,
    )
    completed_at = get_local_time(days_ahead=-3, hour=16)
    lease.move_requests.update(completed_at=completed_at)
    lease.refunds.update(created_at=completed_at)
    Decision.objects.filter(subject_id=move_out.id).update(created_at=completed_at)
