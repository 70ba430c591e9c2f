from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories import tenancy
from dev.factories.documents import create_document
from dev.factories.homes import create_community, create_lease, create_unit
from dev.factories.media import create_photo
from dev.factories.payments import create_ledger
from dev.factories.people import create_staff, create_user, get_subject
from fareej.leases.models import Lease, LeaseStatus
from fareej.media.models import MediaContext


def create_tenancy(
    *,
    days_left: int,
    annual_rent: int = 120_000_00,
    paid_instalment_count: int = 4,
    resident_name: str = "Layla Haddad",
) -> dict[str, Any]:
    """Create an active lease in 4 instalments, in its own community, with a staff member."""
    community = create_community()
    photo = create_photo("living-room-1", MediaContext.UNIT)
    unit = create_unit(community, annual_rent=annual_rent, photo_keys=[photo.id])
    resident = create_user(full_name=resident_name)
    lease = tenancy.create_ending_lease(community, days_left=days_left, unit=unit, user=resident)
    create_ledger(lease, paid_instalment_count=paid_instalment_count)
    return {
        "lease_id": lease.id,
        "resident": get_subject(resident),
        "staff": get_subject(create_staff(community)),
    }


def create_offer(*, lease_id: str, **fields: Any) -> dict[str, Any]:
    return {"id": tenancy.create_offer(Lease.objects.get(id=lease_id), **fields).id}


def create_renewal(*, lease_id: str, **fields: Any) -> dict[str, Any]:
    return {"id": tenancy.create_renewal(Lease.objects.get(id=lease_id), **fields).id}


def create_move_out(*, lease_id: str) -> dict[str, Any]:
    return {"id": tenancy.create_move_out(Lease.objects.get(id=lease_id)).id}


def create_scheduled_move_out(*, lease_id: str) -> dict[str, Any]:
    vacating_date = timezone.localdate() + timedelta(days=30)
    lease = Lease.objects.get(id=lease_id)
    return {"id": tenancy.create_scheduled_move_out(lease, vacating_date).id}


def expire_visa(*, lease_id: str) -> dict[str, Any]:
    resident = Lease.objects.get(id=lease_id).user
    yesterday = timezone.localdate() - timedelta(days=1)
    return {"id": create_document(resident, "visa", expiry_date=yesterday).id}


def create_past_leases(*, lease_id: str) -> dict[str, Any]:
    """Give the resident of `lease_id` the year before it and a rejected application."""
    lease = Lease.objects.get(id=lease_id)
    days_left = (lease.start_date - timezone.localdate()).days - 1
    lease.previous_lease = tenancy.create_ending_lease(
        lease.community,
        days_left=days_left,
        unit=lease.unit,
        user=lease.user,
        status=LeaseStatus.ENDED,
    )
    lease.save()
    create_ledger(lease.previous_lease, paid_instalment_count=4)
    rejected_lease = create_lease(
        create_unit(lease.community),
        user=lease.user,
        status=LeaseStatus.REJECTED,
        reject_reason="This home is being taken off the market for repairs.",
    )
    return {"ended_id": lease.previous_lease.id, "rejected_id": rejected_lease.id}
