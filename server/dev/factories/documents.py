from datetime import date, timedelta
from typing import Any

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.factories.specimens import draw_contract, draw_identity_card
from fareej.accounts.models import User
from fareej.documents.models import IDENTITY_TYPES, Document, DocumentStatus, DocumentType
from fareej.media.models import MediaContext, MediaFile
from fareej.media.services import store_file


def upload_specimen(
    user: User, document_type: str = DocumentType.PASSPORT, expiry_date: date | None = None
) -> MediaFile:
    """Store an unattached specimen: a JPEG for an identity type and a PDF for any other."""
    label = DocumentType(document_type).label
    if document_type in IDENTITY_TYPES:
        content = draw_identity_card(
            document_type=document_type,
            full_name=user.full_name,
            expiry_date=expiry_date or timezone.localdate(),
        )
        file = ContentFile(content, f"{label}.jpg")
    else:
        file = ContentFile(draw_contract(full_name=user.full_name), f"{label}.pdf")
    return store_file(uploader=user, context=MediaContext.DOCUMENT, file=file)


def create_document(user: User, type: str = DocumentType.PASSPORT, **fields: Any) -> Document:
    """Create an accepted document. An identity document expires in 700 days by default."""
    defaults: dict[str, Any] = {"status": DocumentStatus.ACCEPTED}
    if type in IDENTITY_TYPES:
        defaults["expiry_date"] = timezone.localdate() + timedelta(days=700)
    fields = defaults | fields
    file = upload_specimen(user, type, fields.get("expiry_date"))
    file.is_attached = True
    file.community = fields["lease"].community if fields.get("lease") else None
    file.save(update_fields=["is_attached", "community"])
    return Document.objects.create(user=user, type=type, file=file, **fields)
