from uuid import UUID

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.leases.models import Lease, MoveRequest
from fareej.leases.selectors import get_move_lease_id


def lock_tenant(lease_id: UUID) -> User:
    """Lock the lease's user, who may have deleted the account. Call it before `lock_lease`."""
    return User.objects.select_for_update(of=["self"], no_key=True).get(leases=lease_id)


def lock_unit(unit_id: UUID) -> Unit:
    return Unit.objects.select_for_update(no_key=True).get(id=unit_id)


def lock_rented_units(user: User) -> list[Unit]:
    """Lock the unit of each lease of `user`, so that no other writer changes or renews one."""
    units = Unit.objects.filter(id__in=user.leases.values("unit_id")).order_by("id")
    return list(units.select_for_update(no_key=True))


def lock_lease(lease_id: UUID) -> Lease:
    """Lock the lease's unit, then the lease, and return both as they are under the locks."""
    unit = Unit.objects.select_for_update(of=["self"], no_key=True).get(leases=lease_id)
    lease = Lease.objects.select_for_update(no_key=True).get(id=lease_id)
    lease.unit = unit
    return lease


def lock_move_request(move_request_id: UUID) -> MoveRequest:
    """Lock the request's lease, which guards every write to its move requests."""
    return lock_lease(get_move_lease_id(move_request_id)).move_requests.get(id=move_request_id)
