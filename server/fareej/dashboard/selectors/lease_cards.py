"""The leases that Home shows, each with what its card needs."""

from dataclasses import dataclass
from datetime import timedelta

from django.db import models
from django.utils import timezone

from fareej.accounts.models import User
from fareej.leases.models import (
    OPEN_STATUSES,
    UNIT_HOLDING_STATUSES,
    Lease,
    LeaseStatus,
    MoveRequest,
    MoveStatus,
    MoveType,
)
from fareej.leases.selectors import get_own_leases
from fareej.renewals.selectors import get_offer
from fareej.renewals.windows import get_renewal_window_start_date

CANCELLATION_NOTICE_PERIOD = timedelta(days=7)
MOVE_OUT_NOTICE_PERIOD = timedelta(days=60)


class RenewalStage(models.TextChoices):
    AWAITING_OFFER = "awaiting_offer"
    OFFERED = "offered"
    DECLINED = "declined"
    IN_REVIEW = "in_review"
    APPROVED = "approved"
    REJECTED = "rejected"


@dataclass(frozen=True)
class LeaseCard:
    lease: Lease
    # The newest move-in of an approved lease, or the newest move-out of any other.
    move_request: MoveRequest | None
    renewal_stage: RenewalStage | None


def get_lease_cards(user: User) -> list[LeaseCard]:
    """Return a card for each open lease, and for a recent outcome that nothing has replaced."""
    leases = list(
        get_own_leases(user)
        .select_related("unit__community", "renewal_offer")
        .order_by("created_at", "id")
    )
    moves = list(MoveRequest.objects.filter(lease__in=leases).order_by("created_at"))
    cards = [
        LeaseCard(lease, _find_move_request(lease, moves), _get_renewal_stage(lease, leases))
        for lease in leases
    ]
    return [card for card in cards if _is_card_shown(card, leases)]


def _is_card_shown(card: LeaseCard, leases: list[Lease]) -> bool:
    lease, move = card.lease, card.move_request
    if lease.status in UNIT_HOLDING_STATUSES:
        return True
    if lease.status == LeaseStatus.ENDED:
        if any(other.status in OPEN_STATUSES for other in leases):
            return False
        completed_at = move.completed_at if move else None
        return completed_at is not None and timezone.now() - completed_at <= MOVE_OUT_NOTICE_PERIOD
    # A renewal that has not started is part of its predecessor's card.
    if lease.previous_lease_id:
        return False
    if lease.status == LeaseStatus.REJECTED:
        return True
    # A lease that the applicant withdrew or dismissed has no `cancel_reason`.
    return (
        lease == leases[-1]
        and bool(lease.cancel_reason)
        and lease.cancelled_at is not None
        and timezone.now() - lease.cancelled_at <= CANCELLATION_NOTICE_PERIOD
    )


def _find_move_request(lease: Lease, moves: list[MoveRequest]) -> MoveRequest | None:
    move_type = MoveType.IN if lease.status == LeaseStatus.APPROVED else MoveType.OUT
    lease_moves = [move for move in moves if (move.lease_id, move.type) == (lease.id, move_type)]
    if not lease_moves or lease_moves[-1].status == MoveStatus.WITHDRAWN:
        return None
    return lease_moves[-1]


def _get_renewal_stage(lease: Lease, leases: list[Lease]) -> RenewalStage | None:
    if lease.status != LeaseStatus.ACTIVE:
        return None
    renewals = [other for other in leases if other.previous_lease_id == lease.id]
    renewal = renewals[-1] if renewals else None
    if renewal and renewal.status == LeaseStatus.RENEWAL_PENDING:
        return RenewalStage.APPROVED if renewal.approved_at else RenewalStage.IN_REVIEW
    if timezone.localdate() < get_renewal_window_start_date(lease.end_date):
        return None
    offer = get_offer(lease)
    if offer is None:
        return RenewalStage.AWAITING_OFFER
    if offer.declined_at:
        return RenewalStage.DECLINED
    if renewal and renewal.status == LeaseStatus.REJECTED:
        return RenewalStage.REJECTED
    return RenewalStage.OFFERED
