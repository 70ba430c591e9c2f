from uuid import UUID

from fareej.communities.models import Unit
from fareej.leases.models import Lease, MoveRequest


def lock_unit(unit_id: UUID) -> Unit:
    return Unit.objects.select_for_update(no_key=True).get(id=unit_id)


def lock_lease(lease_id: UUID) -> Lease:
    """Lock the lease's unit, then the lease, and return both as they are under the locks."""
    unit = Unit.objects.select_for_update(of=["self"], no_key=True).get(leases=lease_id)
    lease = Lease.objects.select_for_update(no_key=True).get(id=lease_id)
    lease.unit = unit
    return lease


def lock_move_request(move_request_id: UUID) -> MoveRequest:
    """Lock the request's lease, which guards every write to its move requests."""
    lease_id = MoveRequest.objects.values_list("lease_id", flat=True).get(id=move_request_id)
    return lock_lease(lease_id).move_requests.get(id=move_request_id)
