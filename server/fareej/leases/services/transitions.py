"""Changes of a first lease's status, with their effects. The caller holds the lock on the lease."""

from django.utils import timezone

from fareej.accounts.models import Role, User
from fareej.communities.models import Unit, UnitStatus
from fareej.core.hints import send_hint
from fareej.leases.models import OPEN_MOVE_STATUSES, Lease, LeaseStatus, MoveStatus
from fareej.leases.selectors import get_audience
from fareej.leases.services.locks import send_lease_hint
from fareej.news.services.responses import withdraw_future_rsvps
from fareej.payments.services.ledger import flag_paid_charges_for_refund, void_unpaid_charges


def set_unit_status(unit: Unit, status: UnitStatus) -> None:
    unit.status = status
    unit.save(update_fields=["status"])


def activate_lease(lease: Lease, *, tenant: User) -> None:
    """Make `tenant`, whom the caller has locked, the resident of the lease's unit."""
    lease.status = LeaseStatus.ACTIVE
    lease.save(update_fields=["status"])
    set_unit_status(lease.unit, UnitStatus.OCCUPIED)
    tenant.role = Role.RESIDENT
    tenant.save(update_fields=["role"])
    send_hint("account", user_ids=[tenant.id])
    send_lease_hint(lease)


def cancel_lease(lease: Lease, *, reason: str = "") -> None:
    """Cancel an applied or approved lease, and undo all that followed from it.

    A blank `reason` means that the applicant withdrew.
    """
    lease.status = LeaseStatus.CANCELLED
    lease.cancelled_at = timezone.now()
    lease.cancel_reason = reason
    lease.save(update_fields=["status", "cancelled_at", "cancel_reason"])
    set_unit_status(lease.unit, UnitStatus.AVAILABLE)
    lease.move_requests.filter(status__in=OPEN_MOVE_STATUSES).update(status=MoveStatus.WITHDRAWN)
    ledger_reason = reason or "The application was withdrawn."
    void_unpaid_charges(lease=lease, charges=lease.charges.all(), reason=ledger_reason)
    flag_paid_charges_for_refund(lease=lease, reason=ledger_reason)
    if not get_audience(lease.community_id).filter(id=lease.user_id).exists():
        withdraw_future_rsvps(user=lease.user, community_id=lease.community_id)
    send_lease_hint(lease)
