from fareej.core.errors import ConflictError
from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.selectors import get_pending_renewals
from fareej.move_outs.selectors import get_open_move_out


def check_lease_renewable(lease: Lease) -> None:
    if lease.status != LeaseStatus.ACTIVE:
        raise ConflictError("lease_not_active", "Only an active lease can be renewed.")
    if get_pending_renewals(lease).exists():
        raise ConflictError("renewal_pending", "The renewal offer has already been accepted.")
    if get_open_move_out(lease) is not None:
        raise ConflictError(
            "move_out_open", "This lease has a move-out in progress, so it can't be renewed too."
        )
