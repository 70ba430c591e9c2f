from django.db.models import Q, QuerySet

from fareej.documents.models import IDENTITY_TYPES, Document
from fareej.documents.selectors import get_governing_documents
from fareej.leases.models import OPEN_STATUSES, Lease


def get_review_documents(lease: Lease) -> QuerySet[Document]:
    """Return the identity documents and contract that staff may see while `lease` is open."""
    if lease.status not in OPEN_STATUSES:
        return Document.objects.none()
    documents = get_governing_documents(lease.user_id)
    return documents.filter(Q(type__in=IDENTITY_TYPES) | Q(lease=lease))
