"""Status changes of a lease and its move requests. The caller holds the lock on the lease."""

from datetime import date, timedelta

from django.utils import timezone

from fareej.accounts.models import Role, User
from fareej.amenities.services.bookings import cancel_future_bookings
from fareej.communities.models import Unit, UnitStatus
from fareej.core.hints import send_hint
from fareej.leases.models import OPEN_MOVE_STATUSES, Lease, LeaseStatus, MoveRequest, MoveStatus
from fareej.leases.selectors import get_active_leases, get_audience
from fareej.leases.services.notifications import send_lease_hint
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


def mark_lease_rejected(lease: Lease, *, reason: str) -> None:
    lease.status = LeaseStatus.REJECTED
    lease.rejected_at = timezone.now()
    lease.reject_reason = reason
    lease.save(update_fields=["status", "rejected_at", "reject_reason"])


def mark_lease_cancelled(lease: Lease, *, reason: str = "") -> None:
    lease.status = LeaseStatus.CANCELLED
    lease.cancelled_at = timezone.now()
    lease.cancel_reason = reason
    lease.save(update_fields=["status", "cancelled_at", "cancel_reason"])


def cancel_lease(lease: Lease, *, reason: str = "") -> None:
    """Cancel an applied or approved lease, release its unit and reverse its charges.

    A blank `reason` means that the applicant withdrew.
    """
    mark_lease_cancelled(lease, reason=reason)
    set_unit_status(lease.unit, UnitStatus.AVAILABLE)
    lease.move_requests.filter(status__in=OPEN_MOVE_STATUSES).update(status=MoveStatus.WITHDRAWN)
    ledger_reason = reason or "The application was withdrawn."
    void_unpaid_charges(lease=lease, charges=lease.charges.all(), reason=ledger_reason)
    flag_paid_charges_for_refund(lease=lease, reason=ledger_reason)
    _withdraw_ineligible_rsvps(lease)
    send_lease_hint(lease)


def end_lease(lease: Lease, *, vacating_date: date) -> None:
    """End an active lease, and list its unit from the day after `vacating_date`."""
    lease.status = LeaseStatus.ENDED
    lease.save(update_fields=["status"])
    lease.unit.status = UnitStatus.AVAILABLE
    lease.unit.available_from_date = vacating_date + timedelta(days=1)
    lease.unit.save(update_fields=["status", "available_from_date"])
    _cancel_ineligible_bookings(lease)
    _withdraw_ineligible_rsvps(lease)
    send_lease_hint(lease)


def reject_move_request(move_request: MoveRequest, *, reason: str) -> None:
    move_request.status = MoveStatus.REJECTED
    move_request.reject_reason = reason
    move_request.save(update_fields=["status", "reject_reason"])


def complete_move_request(move_request: MoveRequest) -> None:
    move_request.status = MoveStatus.COMPLETED
    move_request.completed_at = timezone.now()
    move_request.save(update_fields=["status", "completed_at"])


def _cancel_ineligible_bookings(closed_lease: Lease) -> None:
    """Cancel the user's future bookings, unless another lease in the community is active."""
    user, community_id = closed_lease.user, closed_lease.community_id
    if not get_active_leases(user).filter(community_id=community_id).exists():
        cancel_future_bookings(user=user, community_id=community_id)


def _withdraw_ineligible_rsvps(closed_lease: Lease) -> None:
    """Withdraw the user's future RSVPs, unless another lease keeps them in the audience."""
    user, community_id = closed_lease.user, closed_lease.community_id
    if not get_audience(community_id).filter(id=user.id).exists():
        withdraw_future_rsvps(user=user, community_id=community_id)
