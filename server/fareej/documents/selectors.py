from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.documents.models import (
    EXPIRY_WARNING_PERIOD,
    IDENTITY_TYPES,
    Document,
    DocumentStatus,
    DocumentType,
    DocumentValidity,
)
from fareej.leases.models import AUDIENCE_STATUSES, OPEN_STATUSES, Lease
from fareej.leases.selectors import get_own_leases, get_staff_leases


@dataclass
class DocumentSlot:
    """One document that a user can provide: a type and, for a contract, its lease."""

    type: str
    lease: Lease | None = None
    # The newest document that is not rejected.
    governing_document: Document | None = None
    # The newest document, if it is rejected.
    rejected_document: Document | None = None


def get_governing_documents(user_id: UUID) -> QuerySet[Document]:
    """Return the newest non-rejected document of each type, and of each lease for contracts."""
    return (
        Document.objects.filter(user_id=user_id)
        .exclude(status=DocumentStatus.REJECTED)
        .select_related("file")
        .order_by("type", "lease_id", "-created_at")
        .distinct("type", "lease_id")
    )


def get_review_documents(lease: Lease) -> QuerySet[Document]:
    """Return the identity documents and contract that staff may see while `lease` is open."""
    if lease.status not in OPEN_STATUSES:
        return Document.objects.none()
    documents = get_governing_documents(lease.user_id)
    return documents.filter(Q(type__in=IDENTITY_TYPES) | Q(lease=lease))


def get_expired_identity_types(user_id: UUID) -> list[DocumentType]:
    expired_types = {
        document.type
        for document in get_governing_documents(user_id)
        if document.validity == DocumentValidity.EXPIRED
    }
    return [document_type for document_type in IDENTITY_TYPES if document_type in expired_types]


def get_contract_leases(user: User) -> QuerySet[Lease]:
    """Return the leases for which `user` can upload a contract."""
    return get_own_leases(user).filter(status__in=AUDIENCE_STATUSES)


def get_document_slots(user: User) -> list[DocumentSlot]:
    leases = get_contract_leases(user).select_related("unit").order_by("start_date", "id")
    slots = [
        *(DocumentSlot(document_type) for document_type in IDENTITY_TYPES),
        *(DocumentSlot(DocumentType.CONTRACT, lease) for lease in leases),
        DocumentSlot(DocumentType.OTHER),
    ]
    slots_by_key = {(slot.type, slot.lease.id if slot.lease else None): slot for slot in slots}
    for document in user.documents.select_related("file").order_by("created_at"):
        slot = slots_by_key.get((document.type, document.lease_id))
        if slot is None:
            continue
        if document.status == DocumentStatus.REJECTED:
            slot.rejected_document = document
        else:
            slot.governing_document, slot.rejected_document = document, None
    return slots


def get_staff_documents(staff: User) -> QuerySet[Document]:
    """Return the documents of users with an open lease in the communities of `staff`."""
    open_leases = get_staff_leases(staff).filter(user=OuterRef("user"), status__in=OPEN_STATUSES)
    is_in_scope = build_contract_scope_condition(get_staff_community_ids(staff))
    return Document.objects.filter(Exists(open_leases), is_in_scope)


def build_contract_scope_condition(community_ids: Iterable[UUID]) -> Q:
    """Match every document but the contracts of leases outside `community_ids`."""
    return Q(lease=None) | Q(lease__community_id__in=community_ids)


def get_documents_due_expiry_notice() -> QuerySet[Document]:
    today = timezone.localdate()
    unrejected_documents = Document.objects.exclude(status=DocumentStatus.REJECTED)
    successors = unrejected_documents.filter(
        user=OuterRef("user"), type=OuterRef("type"), created_at__gt=OuterRef("created_at")
    )
    return unrejected_documents.filter(
        ~Exists(successors),
        is_expiry_notified=False,
        expiry_date__range=(today, today + EXPIRY_WARNING_PERIOD),
    )
