from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories import applications, tenancy
from dev.factories.homes import create_lease, create_unit
from dev.factories.media import create_photo
from dev.factories.payments import create_fee_charge, create_ledger
from dev.factories.people import create_staff, create_user, get_subject
from fareej.communities.models import Community, Unit
from fareej.leases.models import Lease, LeaseStatus
from fareej.media.models import MediaContext


def create_colleague(*, community_id: str) -> dict[str, Any]:
    colleague = create_staff(Community.objects.get(id=community_id), full_name="Omar Saleh")
    return {"subject": get_subject(colleague)}


def create_application(*, community_id: str) -> dict[str, Any]:
    applicant = create_user(full_name="Hana Yousef")
    unit = _create_pictured_unit(community_id, code="G-204")
    return _describe_lease(applications.create_application(unit, user=applicant))


def create_approved_lease(*, community_id: str) -> dict[str, Any]:
    unit = _create_pictured_unit(community_id)
    return _describe_lease(applications.create_approved_lease(unit))


def create_rejected_application(*, community_id: str) -> dict[str, Any]:
    lease = create_lease(
        _create_pictured_unit(community_id),
        status=LeaseStatus.REJECTED,
        rejected_at=timezone.now(),
        reject_reason="This home takes four occupants at most.",
    )
    return _describe_lease(lease)


def create_expired_application(*, community_id: str) -> dict[str, Any]:
    lease = create_lease(
        _create_pictured_unit(community_id),
        status=LeaseStatus.CANCELLED,
        cancelled_at=timezone.now(),
        cancel_reason="The deposit wasn't paid in time.",
    )
    return _describe_lease(lease)


def create_two_home_resident(*, community_id: str) -> dict[str, Any]:
    """Create a resident with a long Arabic name, two leases and a seven-figure overdue amount."""
    user = create_user(full_name="عبدالرحمن محمد بن راشد آل عبدالله المنصوري")
    community = Community.objects.get(id=community_id)
    lease = tenancy.create_ending_lease(
        community, days_left=40, user=user, annual_rent=4_800_000_00
    )
    create_ledger(lease, paid_instalment_count=3)
    create_fee_charge(lease, due_date=timezone.localdate() + timedelta(days=3))
    tenancy.create_move_out(tenancy.create_ending_lease(community, days_left=200, user=user))
    return _describe_lease(lease)


def _create_pictured_unit(community_id: str, **fields: Any) -> Unit:
    photo_keys = [create_photo("living-room-2", MediaContext.UNIT).id]
    return create_unit(Community.objects.get(id=community_id), photo_keys=photo_keys, **fields)


def _describe_lease(lease: Lease) -> dict[str, Any]:
    return {"lease_id": lease.id, "subject": get_subject(lease.user)}
