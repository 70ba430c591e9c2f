from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from dev.factories.people import create_user
from fareej.accounts.models import Role, User
from fareej.communities.models import Community, Unit, UnitStatus
from fareej.leases.models import APPLICATION_STATUSES, Lease, LeaseStatus
from fareej.leases.terms import calculate_deposit, calculate_end_date


def create_community(**fields: Any) -> Community:
    defaults = {"name": f"Creek Residences {uuid4().hex[:6]}", "lat": 25.2048, "lng": 55.3447}
    return Community.objects.create(**defaults | fields)


def create_unit(community: Community, **fields: Any) -> Unit:
    defaults = {
        "code": f"B-{1204 + community.units.count()}",
        "bedrooms": 2,
        "area_sqft": 1240,
        "annual_rent": 120_000_00,
    }
    return Unit.objects.create(community=community, **defaults | fields)


def create_lease(
    unit: Unit, *, user: User | None = None, status: str = LeaseStatus.ACTIVE, **fields: Any
) -> Lease:
    """Create a lease with no charges, and give its unit and user the matching status and role.

    An application starts in 14 days by default, and any other lease started 100 days ago.
    """
    is_application = status in APPLICATION_STATUSES
    start_date = fields.get("start_date") or timezone.localdate() + timedelta(
        days=14 if is_application else -100
    )
    annual_rent = fields.get("annual_rent", unit.annual_rent)
    defaults = {
        "start_date": start_date,
        "end_date": calculate_end_date(start_date),
        "annual_rent": annual_rent,
        "deposit_amount": calculate_deposit(annual_rent),
        "instalments": 4,
    }
    if status == LeaseStatus.APPROVED:
        defaults["approved_at"] = timezone.now()
        defaults["deposit_deadline_date"] = timezone.localdate() + timedelta(days=7)
    if status in (LeaseStatus.ACTIVE, LeaseStatus.ENDED):
        approved_at = datetime.combine(start_date, time(10), timezone.get_current_timezone())
        defaults["created_at"] = defaults["approved_at"] = approved_at - timedelta(days=10)
    lease = Lease.objects.create(
        unit=unit,
        community=unit.community,
        user=user or create_user(),
        status=status,
        **defaults | fields,
    )
    if is_application:
        unit.status = UnitStatus.RESERVED
    if status == LeaseStatus.ACTIVE:
        unit.status = UnitStatus.OCCUPIED
        lease.user.role = Role.RESIDENT
        lease.user.save(update_fields=["role"])
    unit.save(update_fields=["status"])
    return lease


def create_resident(community: Community, **user_fields: Any) -> User:
    return create_lease(create_unit(community), user=create_user(**user_fields)).user
