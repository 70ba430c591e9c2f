from datetime import date, datetime, timedelta

from django.utils import timezone

from dev.demo.portfolio import Portfolio, get_available_unit, get_local_time
from dev.factories.applications import create_application, create_approved_lease, create_move_in
from dev.factories.people import create_user
from fareej.accounts.models import User
from fareej.core.models import BaseModel
from fareej.decisions.models import Decision, DecisionAction
from fareej.leases.models import Lease


def seed(portfolio: Portfolio) -> None:
    users = portfolio.users
    users["hana"] = create_user(subject="hana", full_name="Hana Suzuki", mobile="+971554102938")
    users["tom"] = create_user(subject="tom", full_name="Tom Becker", mobile="+971527761045")
    for subject, community, days_ago in [
        ("arjun", portfolio.ghaf, 2),
        ("hana", portfolio.creek, 1),
    ]:
        unit = get_available_unit(community)
        create_application(
            unit,
            user=users[subject],
            start_date=_get_date(days_ahead=21),
            instalments=min(unit.max_instalments, 4),
            occupants=unit.bedrooms + 1,
            created_at=get_local_time(days_ahead=-days_ago, hour=9, minute=40),
        )
    _seed_unpaid_approval(portfolio)
    _seed_scheduled_move_in(portfolio)


def _seed_unpaid_approval(portfolio: Portfolio) -> None:
    unit = get_available_unit(portfolio.creek)
    lease = create_approved_lease(
        unit,
        user=portfolio.users["maya"],
        start_date=_get_date(days_ahead=21),
        instalments=min(unit.max_instalments, 4),
        occupants=2,
        created_at=get_local_time(days_ahead=-3, hour=19),
        approved_at=get_local_time(days_ahead=-1, hour=11),
        deposit_deadline_date=_get_date(days_ahead=6),
    )
    _record_approval(lease, portfolio.users["omar"])


def _seed_scheduled_move_in(portfolio: Portfolio) -> None:
    staff = portfolio.users["noura"]
    today = timezone.localdate()
    unit = portfolio.sidra.units.filter(
        status="available", available_from_date__lte=today
    ).earliest("created_at")
    lease = create_approved_lease(
        unit,
        user=portfolio.users["tom"],
        is_deposit_paid=True,
        start_date=today,
        instalments=min(unit.max_instalments, 4),
        occupants=3,
        created_at=get_local_time(days_ahead=-8, hour=13),
        approved_at=get_local_time(days_ahead=-6, hour=10),
        deposit_deadline_date=_get_date(days_ahead=1),
    )
    _record_approval(lease, staff)
    move_in = create_move_in(
        lease, is_scheduled=True, created_at=get_local_time(days_ahead=-4, hour=20)
    )
    _record_past_decision(
        move_in, staff, DecisionAction.SCHEDULED, get_local_time(days_ahead=-3, hour=9)
    )


def _record_approval(lease: Lease, staff: User) -> None:
    assert lease.approved_at is not None
    _record_past_decision(lease, staff, DecisionAction.APPROVED, lease.approved_at)


def _record_past_decision(
    subject: BaseModel, staff: User, action: DecisionAction, decided_at: datetime
) -> None:
    Decision.objects.create(
        subject_id=subject.id, staff=staff, action=action, created_at=decided_at
    )


def _get_date(*, days_ahead: int) -> date:
    return timezone.localdate() + timedelta(days=days_ahead)
