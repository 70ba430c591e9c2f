"""Profiles, documents and feedback."""

from datetime import timedelta

from django.utils import timezone

from dev.demo.portfolio import Portfolio
from dev.factories.documents import create_document
from dev.factories.people import get_subject
from fareej.accounts.models import Role, User
from fareej.decisions.models import Decision, DecisionAction
from fareej.documents.models import IDENTITY_TYPES, Document, DocumentStatus, DocumentType
from fareej.leases.models import OPEN_STATUSES, Lease

NATIONALITIES = {
    "layla": "JO",
    "hamad": "AE",
    "arjun": "IN",
    "maya": "IN",
    "ana": "PT",
    "daniel": "NG",
    "sara": "PK",
    "mei": "SG",
    "rashed": "AE",
    "elena": "BG",
    "james": "GB",
}
# Days until a document expires, by type and by exception for one person.
DAYS_LEFT: dict[str, int] = {"passport": 1512, "visa": 410, "emirates_id": 410}
DAYS_LEFT_EXCEPTIONS: dict[tuple[str, str], int] = {("layla", "visa"): 21, ("james", "visa"): -12}
PENDING_DOCUMENTS = {("layla", "emirates_id"), ("sara", "emirates_id"), ("arjun", "visa")}
# A newcomer has no Emirates ID yet and a citizen has no visa.
MISSING_DOCUMENTS = {
    ("arjun", "emirates_id"),
    ("rashed", "visa"),
    ("fatima", "visa"),
    ("hana", "visa"),
}
REJECTION_NOTES: dict[tuple[str, str], str] = {
    ("ana", "emirates_id"): "The glare hides the expiry date. Please take it again."
}
FEEDBACK = [
    ("sara", 5, "Paying rent took under a minute. No more cheques!"),
    ("mei", 4, "Booking the padel court is easy. A waiting list would be lovely."),
    ("rashed", 5, "تطبيق سهل وسريع، شكراً لكم"),
    ("james", 3, "I'd like to add my partner to the lease from the app."),
    ("priya", 4, ""),
]


def seed(portfolio: Portfolio) -> None:
    users = portfolio.users
    for subject, nationality in NATIONALITIES.items():
        users[subject].nationality = nationality
        users[subject].save(update_fields=["nationality"])
    users["layla"].emergency_contact_name = "Samir Haddad"
    users["layla"].emergency_contact_mobile = "+971552345678"
    users["layla"].save(update_fields=["emergency_contact_name", "emergency_contact_mobile"])

    for user in User.objects.filter(leases__status__in=OPEN_STATUSES).distinct():
        for document_type in IDENTITY_TYPES:
            if (get_subject(user), document_type) not in MISSING_DOCUMENTS:
                _create_identity_document(user, document_type, staff=users["noura"])
    for lease in portfolio.leases.values():
        _create_contract(lease, staff=users["noura"])

    for index, (subject, rating, comment) in enumerate(FEEDBACK):
        created_at = timezone.now() - timedelta(days=2 + 5 * index)
        users[subject].feedback.create(rating=rating, comment=comment, created_at=created_at)


def _create_identity_document(user: User, document_type: str, *, staff: User) -> None:
    key = (get_subject(user), document_type)
    days_left = DAYS_LEFT_EXCEPTIONS.get(key, DAYS_LEFT[document_type])
    note = REJECTION_NOTES.get(key, "")
    if key in PENDING_DOCUMENTS:
        status, age_days = DocumentStatus.PENDING, 1
    elif note:
        status, age_days = DocumentStatus.REJECTED, 3
    else:
        status, age_days = DocumentStatus.ACCEPTED, 120 if user.role == Role.RESIDENT else 2
    document = create_document(
        user,
        document_type,
        status=status,
        note=note,
        expiry_date=timezone.localdate() + timedelta(days=days_left),
        created_at=timezone.now() - timedelta(days=age_days),
        is_expiry_notified=key in DAYS_LEFT_EXCEPTIONS,
    )
    if status != DocumentStatus.PENDING:
        _record_review(document, staff=staff)


def _create_contract(lease: Lease, *, staff: User) -> None:
    contract = create_document(
        lease.user,
        DocumentType.CONTRACT,
        lease=lease,
        created_at=lease.created_at + timedelta(days=3),
    )
    _record_review(contract, staff=staff)


def _record_review(document: Document, *, staff: User) -> None:
    Decision.objects.create(
        subject_id=document.id,
        staff=staff,
        action=DecisionAction.REJECTED if document.note else DecisionAction.APPROVED,
        reason=document.note,
        created_at=document.created_at + timedelta(hours=3),
    )
