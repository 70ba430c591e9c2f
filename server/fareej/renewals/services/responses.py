"""How a resident answers an offer."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.formatting import format_date
from fareej.documents.selectors import get_expired_identity_types
from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.selectors import get_pending_renewals
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import send_lease_hint
from fareej.leases.services.transitions import mark_lease_cancelled
from fareej.renewals.models import RenewalOffer
from fareej.renewals.selectors import get_offer
from fareej.renewals.services.checks import check_lease_renewable
from fareej.renewals.services.rollover import activate_renewal_if_due
from fareej.renewals.terms import calculate_next_term
from fareej.renewals.windows import get_renewal_window_start_date


@transaction.atomic
def accept_offer(*, lease_id: UUID, instalments: int, expected_annual_rent: int) -> Lease:
    """Create the renewal lease. `expected_annual_rent` is the rent that the resident saw."""
    lease = lock_lease(lease_id)
    offer = _get_answerable_offer(lease)
    if offer.annual_rent != expected_annual_rent:
        raise ConflictError("offer_changed", "Your offer has changed. Please check the new rent.")
    if get_expired_identity_types(lease.user_id):
        raise ConflictError(
            "documents_expired", "Upload a valid passport, visa and Emirates ID before you renew."
        )
    if instalments > lease.unit.max_instalments:
        raise InvalidInputError(
            "instalments", f"Choose {lease.unit.max_instalments} or fewer instalments."
        )
    offer.declined_at = None
    offer.save(update_fields=["declined_at"])
    renewal = _create_renewal(lease, annual_rent=offer.annual_rent, instalments=instalments)
    activate_renewal_if_due(renewal_id=renewal.id)
    send_lease_hint(lease)
    return renewal


@transaction.atomic
def decline_offer(*, lease_id: UUID) -> None:
    """The resident can still accept the offer afterwards."""
    lease = lock_lease(lease_id)
    offer = _get_answerable_offer(lease)
    offer.declined_at = offer.declined_at or timezone.now()
    offer.save(update_fields=["declined_at"])
    send_lease_hint(lease)


@transaction.atomic
def withdraw_renewal(*, lease_id: UUID) -> None:
    """Cancel the pending renewal of the current lease `lease_id`."""
    lease = lock_lease(lease_id)
    renewal = get_pending_renewals(lease).first()
    if renewal is None:
        raise ConflictError("no_renewal", "There's no renewal to withdraw.")
    if renewal.approved_at is not None:
        raise ConflictError(
            "renewal_approved", "Your renewal is already approved. Send an enquiry to discuss it."
        )
    mark_lease_cancelled(renewal)
    send_lease_hint(lease)


def _get_answerable_offer(lease: Lease) -> RenewalOffer:
    check_lease_renewable(lease)
    window_start_date = get_renewal_window_start_date(lease.end_date)
    if timezone.localdate() < window_start_date:
        raise ConflictError(
            "renewal_window_closed", f"Renewal opens on {format_date(window_start_date)}."
        )
    offer = get_offer(lease)
    if offer is None:
        raise ConflictError("no_offer", "We're still preparing your renewal offer.")
    return offer


def _create_renewal(lease: Lease, *, annual_rent: int, instalments: int) -> Lease:
    term = calculate_next_term(lease)
    return lease.renewals.create(
        unit=lease.unit,
        community_id=lease.community_id,
        user_id=lease.user_id,
        status=LeaseStatus.RENEWAL_PENDING,
        start_date=term.start_date,
        end_date=term.end_date,
        annual_rent=annual_rent,
        deposit_amount=lease.deposit_amount,
        instalments=instalments,
        occupants=lease.occupants,
    )
