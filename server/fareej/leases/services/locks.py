from uuid import UUID

from fareej.communities.models import Unit
from fareej.core.hints import send_hint
from fareej.leases.models import Lease


def lock_unit(unit_id: UUID) -> Unit:
    return Unit.objects.select_for_update(no_key=True).get(id=unit_id)


def lock_lease(lease_id: UUID) -> Lease:
    """Lock the lease's unit, then the lease, and return both as they are under the locks."""
    unit = Unit.objects.select_for_update(of=["self"], no_key=True).get(leases=lease_id)
    lease = Lease.objects.select_for_update(no_key=True).get(id=lease_id)
    lease.unit = unit
    return lease


def send_lease_hint(lease: Lease) -> None:
    send_hint("leases", user_ids=[lease.user_id], staff_of=[lease.community_id])
