from fareej.accounts.models import DeletionBlocker, User
from fareej.leases.models import APPLICATION_STATUSES, LeaseStatus
from fareej.payments.models import UNPAID_STATUSES, Charge, Refund


def get_deletion_blockers(user: User) -> list[DeletionBlocker]:
    lease_statuses = set(user.leases.values_list("status", flat=True))
    unpaid_charges = Charge.objects.filter(lease__user=user, status__in=UNPAID_STATUSES)
    unsent_refunds = Refund.objects.filter(lease__user=user, sent_at=None)
    is_blocking = {
        DeletionBlocker.OPEN_APPLICATION: not lease_statuses.isdisjoint(APPLICATION_STATUSES),
        DeletionBlocker.OPEN_LEASE: not lease_statuses.isdisjoint(
            [LeaseStatus.ACTIVE, LeaseStatus.RENEWAL_PENDING]
        ),
        DeletionBlocker.UNPAID_CHARGE: unpaid_charges.exists(),
        DeletionBlocker.UNSENT_REFUND: unsent_refunds.exists(),
    }
    return [blocker for blocker in DeletionBlocker if is_blocking[blocker]]
