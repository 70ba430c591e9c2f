"""Replaces a lease with its renewal on the day after its end date."""

from uuid import UUID

from django.db import transaction

from fareej.core.formatting import format_date
from fareej.leases.models import LeaseStatus
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.payments.services.ledger import create_rent_charges
from fareej.renewals.selectors import get_due_renewals, get_previous_lease


def activate_due_renewals() -> None:
    for renewal_id in get_due_renewals().values_list("id", flat=True):
        activate_renewal_if_due(renewal_id=renewal_id)


@transaction.atomic
def activate_renewal_if_due(*, renewal_id: UUID) -> None:
    # Both leases have one unit, so its lock covers the previous lease too.
    renewal = lock_lease(renewal_id)
    if not get_due_renewals().filter(id=renewal_id).exists():
        return
    previous_lease = get_previous_lease(renewal)
    previous_lease.status = LeaseStatus.ENDED
    previous_lease.save(update_fields=["status"])
    renewal.status = LeaseStatus.ACTIVE
    renewal.save(update_fields=["status"])
    if renewal.approved_at is None:
        create_rent_charges(lease=renewal)
    notify_lease_decision(
        renewal,
        title="Your new lease has started",
        body=f"{renewal.unit} is your home until {format_date(renewal.end_date)}.",
        route=renewal.route,
    )
