from datetime import date, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from dev.factories.homes import create_lease, create_unit
from fareej.communities.models import Community, Unit
from fareej.leases.models import Lease, LeaseStatus, MoveRequest, MoveStatus, MoveType
from fareej.renewals.models import RenewalOffer
from fareej.renewals.terms import calculate_next_term

IBAN = "AE070331234567890123456"


def create_ending_lease(
    community: Community, *, days_left: int, unit: Unit | None = None, **fields: Any
) -> Lease:
    """Create an active lease, with no charges, that ends `days_left` days from today."""
    end_date = timezone.localdate() + timedelta(days=days_left)
    start_date = end_date + timedelta(days=1) - relativedelta(years=1)
    return create_lease(
        unit or create_unit(community), start_date=start_date, end_date=end_date, **fields
    )


def create_offer(lease: Lease, **fields: Any) -> RenewalOffer:
    return RenewalOffer.objects.create(lease=lease, **{"annual_rent": 124_000_00} | fields)


def create_renewal(lease: Lease, *, annual_rent: int = 124_000_00, **fields: Any) -> Lease:
    """Create an offer for `lease` and the pending renewal that accepts it."""
    create_offer(lease, annual_rent=annual_rent)
    return create_lease(
        lease.unit,
        user=lease.user,
        status=LeaseStatus.RENEWAL_PENDING,
        previous_lease=lease,
        start_date=calculate_next_term(lease).start_date,
        annual_rent=annual_rent,
        deposit_amount=lease.deposit_amount,
        **fields,
    )


def create_move_out(lease: Lease, **fields: Any) -> MoveRequest:
    defaults = {"requested_date": timezone.localdate() + timedelta(days=30), "iban": IBAN}
    return lease.move_requests.create(type=MoveType.OUT, **defaults | fields)


def create_scheduled_move_out(lease: Lease, vacating_date: date, **fields: Any) -> MoveRequest:
    return create_move_out(
        lease,
        status=MoveStatus.SCHEDULED,
        requested_date=vacating_date,
        scheduled_date=vacating_date,
        **fields,
    )
