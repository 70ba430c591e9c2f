from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.parsing import normalize_digits
from fareej.decisions.models import Decision
from fareej.decisions.selectors import get_decisions
from fareej.documents.models import Document, DocumentStatus
from fareej.documents.selectors import get_staff_documents
from fareej.leases.models import (
    OPEN_MOVE_STATUSES,
    OPEN_STATUSES,
    Lease,
    MoveRequest,
    MoveType,
)
from fareej.leases.search import (
    build_tenant_mobile_condition,
    build_tenant_name_condition,
    search_unit_codes,
)
from fareej.leases.selectors import get_pending_renewals, get_staff_leases
from fareej.renewals.selectors import get_offer
from fareej.renewals.windows import get_offer_window_start_date


@dataclass(frozen=True)
class HistoryEntry:
    subject_title: str
    decision: Decision


@dataclass(frozen=True)
class Tenancy:
    lease: Lease
    offer_window_start_date: date
    pending_renewal_id: UUID | None
    open_move_request: MoveRequest | None
    documents: list[Document]
    history: list[HistoryEntry]


def search_tenancies(staff: User, text: str) -> QuerySet[Lease]:
    """Return the leases whose tenant or unit matches `text`, open leases first."""
    text = normalize_digits(text)
    # Literal ids let PostgreSQL choose the index that suits one community or many.
    community_ids = list(get_staff_community_ids(staff))
    units = search_unit_codes(Unit.objects.filter(community_id__in=community_ids), text)
    is_match = (
        build_tenant_name_condition(text) | build_tenant_mobile_condition(text) | Q(unit__in=units)
    )
    return (
        Lease.objects.filter(is_match, community_id__in=community_ids)
        .alias(is_open=Q(status__in=OPEN_STATUSES))
        .order_by("-is_open", "tenant_search_name", "start_date", "id")
    )


def get_tenancy(staff: User, lease_id: UUID) -> Tenancy:
    pending_renewals = get_pending_renewals(OuterRef("pk"))
    lease = (
        get_staff_leases(staff)
        .annotate(pending_renewal_id=Subquery(pending_renewals.values("id")))
        .select_related("unit__community", "user", "renewal_offer")
        .get(id=lease_id)
    )
    moves = list(lease.move_requests.all())
    # An open lease puts its own tenant in scope, so only a past one needs the scope's subqueries.
    is_open = lease.status in OPEN_STATUSES
    visible_documents = Document.objects.all() if is_open else get_staff_documents(staff)
    documents = list(
        visible_documents.filter(Q(lease=None) | Q(lease=lease), user_id=lease.user_id)
        .select_related("file")
        .order_by("created_at")
    )
    governing_documents = {
        document.type: document
        for document in documents
        if document.status != DocumentStatus.REJECTED
    }
    return Tenancy(
        lease=lease,
        offer_window_start_date=get_offer_window_start_date(lease.end_date),
        pending_renewal_id=lease.pending_renewal_id,
        open_move_request=next((move for move in moves if move.status in OPEN_MOVE_STATUSES), None),
        documents=list(governing_documents.values()),
        history=_get_history(lease, moves, documents),
    )


def _get_history(
    lease: Lease, moves: list[MoveRequest], documents: list[Document]
) -> list[HistoryEntry]:
    """Return the decisions on `lease` and on its related records, newest first."""
    titles = {
        lease.id: "Renewal" if lease.previous_lease_id else "Application",
        **{move.id: "Move-in" if move.type == MoveType.IN else "Move-out" for move in moves},
        **{document.id: document.get_type_display() for document in documents},
        **{charge.id: charge.title for charge in lease.charges.all()},
        **dict.fromkeys(lease.refunds.values_list("id", flat=True), "Refund"),
    }
    if offer := get_offer(lease):
        titles[offer.id] = "Renewal offer"
    decisions = get_decisions(titles).reverse()
    return [HistoryEntry(titles[decision.subject_id], decision) for decision in decisions]
