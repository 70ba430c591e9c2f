"""Staff decisions about an accepted offer."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.formatting import format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.leases.services.transitions import mark_lease_rejected
from fareej.payments.services.ledger import create_rent_charges
from fareej.renewals.selectors import get_previous_lease
from fareej.renewals.services.rollover import activate_renewal_if_due


@transaction.atomic
def approve_renewal(*, staff: User, renewal_id: UUID) -> None:
    renewal = _lock_undecided_renewal(renewal_id)
    renewal.approved_at = timezone.now()
    renewal.save(update_fields=["approved_at"])
    create_rent_charges(lease=renewal)
    record_decision(subject=renewal, staff=staff, action=DecisionAction.APPROVED)
    notify_lease_decision(
        renewal,
        title="Your renewal is approved",
        body=f"Your new lease at {renewal.unit} starts on {format_date(renewal.start_date)}.",
        route=renewal.route,
    )
    activate_renewal_if_due(renewal_id=renewal.id)


@transaction.atomic
def reject_renewal(*, staff: User, renewal_id: UUID, reason: str) -> None:
    renewal = _lock_undecided_renewal(renewal_id)
    mark_lease_rejected(renewal, reason=reason)
    record_decision(subject=renewal, staff=staff, action=DecisionAction.REJECTED, reason=reason)
    notify_lease_decision(
        renewal,
        title="We couldn't approve your renewal",
        body=reason,
        route=get_previous_lease(renewal).route,
    )


def _lock_undecided_renewal(renewal_id: UUID) -> Lease:
    renewal = lock_lease(renewal_id)
    if renewal.status == LeaseStatus.RENEWAL_PENDING and renewal.approved_at is None:
        return renewal
    raise build_already_decided_error(
        subject=renewal,
        undecided_message="The resident has withdrawn this renewal."
        if renewal.status == LeaseStatus.CANCELLED
        else "This renewal has already started.",
    )
