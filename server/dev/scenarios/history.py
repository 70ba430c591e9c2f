from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories.amenities import create_amenity, create_booking
from dev.factories.news import create_notice
from dev.factories.payments import create_fee_charge, create_ledger, pay_charge
from dev.factories.tickets import create_ticket
from fareej.leases.models import Lease
from fareej.tickets.models import TicketStatus


def create_history(*, lease_id: str, record_count: int) -> dict[str, Any]:
    """Give a resident `record_count` each of posts, requests, past bookings and paid fees."""
    lease = Lease.objects.get(id=lease_id)
    amenity = create_amenity(lease.community)
    create_ledger(lease, paid_instalment_count=1)
    for index in range(record_count):
        time = timezone.now() - timedelta(days=index + 1)
        create_notice(lease.community, published_at=time)
        create_ticket(lease, status=TicketStatus.OPEN if index < 2 else TicketStatus.CLOSED)
        create_booking(amenity, lease.user, time)
        pay_charge(create_fee_charge(lease))
    return {}
