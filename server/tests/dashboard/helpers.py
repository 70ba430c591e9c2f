from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from dev.factories.homes import create_lease, create_unit
from fareej.renewals.models import RenewalOffer


def create_ending_lease(community, *, days_left):
    start_date = timezone.localdate() + timedelta(days=days_left + 1) - relativedelta(years=1)
    return create_lease(create_unit(community), start_date=start_date)


def create_move(lease, move_type, **fields):
    return lease.move_requests.create(type=move_type, requested_date=date(2027, 2, 20), **fields)


def create_renewal(lease, status="renewal_pending", **fields):
    RenewalOffer.objects.create(lease=lease, annual_rent=126_000_00)
    return create_lease(
        lease.unit,
        user=lease.user,
        status=status,
        previous_lease=lease,
        start_date=lease.end_date + timedelta(days=1),
        **fields,
    )
