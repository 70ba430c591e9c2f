from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.accounts.services.locks import lock_user
from fareej.core.errors import InvalidInputError
from fareej.core.formatting import format_date
from fareej.core.hints import send_hint
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.documents.models import IDENTITY_TYPES, Document, DocumentStatus, DocumentType
from fareej.documents.selectors import get_contract_leases, get_documents_due_expiry_notice
from fareej.leases.models import OPEN_STATUSES, Lease
from fareej.media.models import MediaContext
from fareej.media.services import attach_files, detach_files
from fareej.notifications.reminder_hours import is_reminder_hour
from fareej.notifications.services.outbox import queue_push

MAX_VALIDITY_YEARS = 20
DOCUMENTS_ROUTE = "/documents"
# Each type as it reads in the middle of a sentence.
TYPE_NOUNS: dict[str, str] = {
    DocumentType.PASSPORT: "passport",
    DocumentType.VISA: "visa",
    DocumentType.EMIRATES_ID: "Emirates ID",
    DocumentType.CONTRACT: "tenancy contract",
    DocumentType.OTHER: "document",
}


@transaction.atomic
def submit_document(
    *, user: User, type: str, file_key: UUID, lease_id: UUID | None, expiry_date: date | None
) -> Document:
    """Create a pending document, in place of any that still awaits review in the same slot.

    A repeated call with the same `file_key` returns the document that the first created.
    """
    lock_user(user.id)
    if existing_document := user.documents.filter(file_id=file_key).first():
        return existing_document
    lease = _get_contract_lease(user, lease_id) if type == DocumentType.CONTRACT else None
    expiry_date = _validate_expiry_date(expiry_date) if type in IDENTITY_TYPES else None
    attach_files(
        [file_key],
        uploader=user,
        context=MediaContext.DOCUMENT,
        community_id=lease.community_id if lease else None,
        field="file_key",
    )
    pending_documents = user.documents.filter(type=type, lease=lease, status=DocumentStatus.PENDING)
    for pending_document in pending_documents.select_for_update():
        pending_document.delete()
        detach_files([pending_document.file_id])
    _send_document_hint(user.id)
    return user.documents.create(type=type, lease=lease, file_id=file_key, expiry_date=expiry_date)


@transaction.atomic
def accept_document(*, staff: User, document_id: UUID) -> None:
    document = _lock_pending_document(document_id)
    document.status = DocumentStatus.ACCEPTED
    document.save(update_fields=["status"])
    record_decision(subject=document, staff=staff, action=DecisionAction.APPROVED)
    queue_push(
        [document.user_id],
        title=f"Your {TYPE_NOUNS[document.type]} was accepted",
        body="Thank you. There's nothing more to do.",
        route=DOCUMENTS_ROUTE,
    )
    _send_document_hint(document.user_id)


@transaction.atomic
def reject_document(*, staff: User, document_id: UUID, reason: str) -> None:
    document = _lock_pending_document(document_id)
    document.status = DocumentStatus.REJECTED
    document.note = reason
    document.save(update_fields=["status", "note"])
    record_decision(subject=document, staff=staff, action=DecisionAction.REJECTED, reason=reason)
    queue_push(
        [document.user_id],
        title=f"Please upload your {TYPE_NOUNS[document.type]} again",
        body=reason,
        route=DOCUMENTS_ROUTE,
    )
    _send_document_hint(document.user_id)


@transaction.atomic
def push_expiry_notices() -> None:
    """Notify the owner of each governing document that expires within 30 days, once."""
    if not is_reminder_hour():
        return
    for document in get_documents_due_expiry_notice().select_for_update(skip_locked=True):
        assert document.expiry_date is not None
        queue_push(
            [document.user_id],
            title=f"Your {TYPE_NOUNS[document.type]} expires soon",
            body=f"It's valid until {format_date(document.expiry_date)}. "
            "Upload the new one when you have it.",
            route=DOCUMENTS_ROUTE,
        )
        document.is_expiry_notified = True
        document.save(update_fields=["is_expiry_notified"])


def _get_contract_lease(user: User, lease_id: UUID | None) -> Lease:
    if lease_id is None:
        raise InvalidInputError("lease_id", "Choose the home that this contract is for.")
    return get_contract_leases(user).get(id=lease_id)


def _validate_expiry_date(expiry_date: date | None) -> date:
    today = timezone.localdate()
    if expiry_date is None:
        raise InvalidInputError("expiry_date", "Choose the expiry date shown on the document.")
    if expiry_date < today:
        raise InvalidInputError(
            "expiry_date", "That date has passed. Upload a document that's still valid."
        )
    if expiry_date > today + relativedelta(years=MAX_VALIDITY_YEARS):
        raise InvalidInputError(
            "expiry_date", f"That's over {MAX_VALIDITY_YEARS} years away. Check the year."
        )
    return expiry_date


def _lock_pending_document(document_id: UUID) -> Document:
    document = Document.objects.select_for_update().get(id=document_id)
    if document.status != DocumentStatus.PENDING:
        raise build_already_decided_error(
            subject=document, undecided_message="This document has already been reviewed."
        )
    return document


def _send_document_hint(user_id: UUID) -> None:
    open_leases = Lease.objects.filter(user_id=user_id, status__in=OPEN_STATUSES)
    community_ids = set(open_leases.values_list("community_id", flat=True))
    send_hint("documents", user_ids=[user_id], staff_of=community_ids)
