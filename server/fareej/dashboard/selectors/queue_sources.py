"""The records that wait for staff, by kind. The Queue stores nothing, so it cannot go stale."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Exists, ExpressionWrapper, F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from fareej.documents.models import Document, DocumentStatus
from fareej.documents.selectors import build_contract_scope_condition
from fareej.enquiries.models import Enquiry, EnquiryStatus
from fareej.leases.models import (
    OPEN_MOVE_STATUSES,
    OPEN_STATUSES,
    Lease,
    LeaseStatus,
    MoveRequest,
    MoveType,
)
from fareej.leases.selectors import get_pending_renewals
from fareej.renewals.models import RenewalOffer
from fareej.renewals.windows import OFFER_WINDOW


class QueueKind(models.TextChoices):
    APPLICATION = "application"
    DOCUMENT = "document"
    MOVE_IN = "move_in"
    MOVE_OUT = "move_out"
    RENEWAL_OFFER = "renewal_offer"
    RENEWAL = "renewal"
    EXPIRED_LEASE = "expired_lease"
    ENQUIRY = "enquiry"


@dataclass(frozen=True)
class QueueSource:
    """The waiting `records` of one kind, and the expression for each column of their items."""

    records: QuerySet[Any]
    columns: dict[str, Any]


def build_queue_sources(community_ids: list[UUID], today: date) -> dict[QueueKind, QueueSource]:
    leases = Lease.objects.filter(community_id__in=community_ids)
    return {
        QueueKind.APPLICATION: _build_application_source(leases),
        QueueKind.DOCUMENT: _build_document_source(leases, community_ids),
        QueueKind.MOVE_IN: _build_move_source(community_ids, MoveType.IN, LeaseStatus.APPROVED),
        QueueKind.MOVE_OUT: _build_move_source(community_ids, MoveType.OUT, LeaseStatus.ACTIVE),
        QueueKind.RENEWAL_OFFER: _build_renewal_offer_source(leases, today),
        QueueKind.RENEWAL: _build_renewal_source(leases),
        QueueKind.EXPIRED_LEASE: _build_expired_lease_source(leases, today),
        QueueKind.ENQUIRY: _build_enquiry_source(community_ids),
    }


def _build_application_source(leases: QuerySet[Lease]) -> QueueSource:
    return QueueSource(leases.filter(status=LeaseStatus.APPLIED), {"date": F("start_date")})


def _build_document_source(leases: QuerySet[Lease], community_ids: list[UUID]) -> QueueSource:
    owner_leases = leases.filter(status__in=OPEN_STATUSES, user_id=OuterRef("user_id"))
    documents = Document.objects.filter(
        Exists(owner_leases),
        build_contract_scope_condition(community_ids),
        status=DocumentStatus.PENDING,
    )
    unit_id = Coalesce(
        "lease__unit_id",
        Subquery(owner_leases.values("unit_id")[:1]),
        output_field=models.UUIDField(),
    )
    return QueueSource(documents, {"item_unit_id": unit_id, "detail": F("type")})


def _build_move_source(
    community_ids: list[UUID], move_type: MoveType, lease_status: LeaseStatus
) -> QueueSource:
    """An open move of `move_type` implies `lease_status`, which narrows the leases to join."""
    moves = MoveRequest.objects.filter(
        type=move_type,
        status__in=OPEN_MOVE_STATUSES,
        lease__community_id__in=community_ids,
        lease__status=lease_status,
    )
    return QueueSource(
        moves,
        {
            # A scheduled move needs nothing from staff until its date, so it waits from then.
            "waiting_since": Coalesce(
                "scheduled_date", "created_at", output_field=models.DateTimeField()
            ),
            "item_user_id": F("lease__user_id"),
            "item_unit_id": F("lease__unit_id"),
            "date": Coalesce("scheduled_date", "requested_date"),
            "detail": F("status"),
        },
    )


def _build_renewal_offer_source(leases: QuerySet[Lease], today: date) -> QueueSource:
    open_moves = MoveRequest.objects.filter(lease=OuterRef("pk"), status__in=OPEN_MOVE_STATUSES)
    return QueueSource(
        leases.filter(
            ~Exists(RenewalOffer.objects.filter(lease=OuterRef("pk"))),
            ~Exists(open_moves),
            status=LeaseStatus.ACTIVE,
            end_date__range=(today, today + OFFER_WINDOW),
        ),
        {"waiting_since": _shift_end_date(-OFFER_WINDOW), "date": F("end_date")},
    )


def _build_renewal_source(leases: QuerySet[Lease]) -> QueueSource:
    return QueueSource(
        leases.filter(status=LeaseStatus.RENEWAL_PENDING, approved_at=None),
        {"date": F("start_date")},
    )


def _build_expired_lease_source(leases: QuerySet[Lease], today: date) -> QueueSource:
    renewals = get_pending_renewals(OuterRef("pk"))
    return QueueSource(
        leases.filter(~Exists(renewals), status=LeaseStatus.ACTIVE, end_date__lt=today),
        {"waiting_since": _shift_end_date(timedelta(days=1)), "date": F("end_date")},
    )


def _build_enquiry_source(community_ids: list[UUID]) -> QueueSource:
    return QueueSource(
        Enquiry.objects.filter(community_id__in=community_ids, status=EnquiryStatus.OPEN),
        {"waiting_since": F("last_message_at"), "detail": F("subject")},
    )


def _shift_end_date(offset: timedelta) -> ExpressionWrapper[Any]:
    return ExpressionWrapper(F("end_date") + offset, models.DateTimeField())
