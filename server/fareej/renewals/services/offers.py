"""What staff offer for the next year."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.core.formatting import format_amount, format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.notifications.reminder_hours import is_reminder_hour
from fareej.notifications.services.outbox import queue_push
from fareej.renewals.models import RenewalOffer
from fareej.renewals.selectors import get_offer, get_unanswered_offers
from fareej.renewals.services.checks import check_lease_renewable
from fareej.renewals.terms import calculate_next_term
from fareej.renewals.windows import (
    RENEWAL_WINDOW,
    get_offer_window_start_date,
    get_renewal_window_start_date,
)

REMINDER_CATCH_UP = timedelta(days=7)


@transaction.atomic
def send_offer(*, staff: User, lease_id: UUID, annual_rent: int) -> None:
    lease = lock_lease(lease_id)
    if existing_offer := get_offer(lease):
        raise build_already_decided_error(
            subject=existing_offer, undecided_message="This lease already has an offer."
        )
    check_lease_renewable(lease)
    window_start_date = get_offer_window_start_date(lease.end_date)
    if timezone.localdate() < window_start_date:
        raise ConflictError(
            "offer_window_closed", f"An offer can be sent from {format_date(window_start_date)}."
        )
    offer = RenewalOffer.objects.create(lease=lease, annual_rent=annual_rent)
    _announce_offer(offer, staff=staff, title="Your renewal offer is ready")


@transaction.atomic
def revise_offer(*, staff: User, lease_id: UUID, annual_rent: int) -> None:
    """Change the rent of an offer that is not accepted. A declined offer opens again."""
    lease = lock_lease(lease_id)
    offer = lease.renewal_offer
    check_lease_renewable(lease)
    if annual_rent == offer.annual_rent:
        return
    offer.annual_rent = annual_rent
    offer.declined_at = None
    offer.save(update_fields=["annual_rent", "declined_at"])
    _announce_offer(offer, staff=staff, title="Your renewal offer has changed")


def push_renewal_reminders() -> None:
    """Tell each resident whose offer came before the renewal window that they can now answer."""
    if not is_reminder_hour():
        return
    latest_end_date = timezone.localdate() + RENEWAL_WINDOW
    offers = get_unanswered_offers().filter(
        lease__end_date__range=(latest_end_date - REMINDER_CATCH_UP, latest_end_date)
    )
    for offer in offers.select_related("lease__unit__community"):
        lease = offer.lease
        if timezone.localdate(offer.created_at) < get_renewal_window_start_date(lease.end_date):
            queue_push(
                [lease.user_id],
                title="You can now renew your lease",
                body=f"Your lease at {lease.unit} ends on {format_date(lease.end_date)}.",
                route=lease.route,
                dedupe_key=f"renewal-window:{lease.id}",
            )


def _announce_offer(offer: RenewalOffer, *, staff: User, title: str) -> None:
    lease = offer.lease
    rent = format_amount(offer.annual_rent)
    start_date = format_date(calculate_next_term(lease).start_date)
    record_decision(
        subject=offer, staff=staff, action=DecisionAction.CREATED, reason=f"Offer of {rent}"
    )
    body = f"Stay another year at {lease.unit} for {rent}, from {start_date}."
    notify_lease_decision(lease, title=title, body=body, route=lease.route)
