from fareej.accounts.models import DeletionBlocker, User
from fareej.leases.models import APPLICATION_STATUSES, LeaseStatus
from fareej.payments.selectors import get_unpaid_charges, get_unsent_refunds


def get_deletion_blockers(user: User) -> list[DeletionBlocker]:
    lease_statuses = set(user.leases.values_list("status", flat=True))
    is_blocking = {
        DeletionBlocker.OPEN_APPLICATION: not lease_statuses.isdisjoint(APPLICATION_STATUSES),
        DeletionBlocker.OPEN_LEASE: not lease_statuses.isdisjoint(
            [LeaseStatus.ACTIVE, LeaseStatus.RENEWAL_PENDING]
        ),
        DeletionBlocker.UNPAID_CHARGE: get_unpaid_charges(user).exists(),
        DeletionBlocker.UNSENT_REFUND: get_unsent_refunds(user).exists(),
    }
    return [blocker for blocker in DeletionBlocker if is_blocking[blocker]]
