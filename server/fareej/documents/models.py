from datetime import timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.models import BaseModel
from fareej.leases.models import Lease
from fareej.media.models import MediaFile

EXPIRY_WARNING_PERIOD = timedelta(days=30)


class DocumentType(models.TextChoices):
    PASSPORT = "passport"
    VISA = "visa"
    EMIRATES_ID = "emirates_id", "Emirates ID"
    CONTRACT = "contract", "Tenancy contract"
    OTHER = "other", "Other document"


IDENTITY_TYPES = [DocumentType.PASSPORT, DocumentType.VISA, DocumentType.EMIRATES_ID]


class DocumentStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class DocumentValidity(models.TextChoices):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


class Document(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="documents")
    # Contracts only.
    lease = models.ForeignKey(
        Lease, models.PROTECT, null=True, blank=True, related_name="documents"
    )
    type = models.CharField(choices=DocumentType)
    file = models.OneToOneField(MediaFile, models.PROTECT, related_name="document")
    # Identity documents only. Inclusive: the last valid day.
    expiry_date = models.DateField(null=True, blank=True)
    status = models.CharField(choices=DocumentStatus, default=DocumentStatus.PENDING)
    # The reviewer's reason for a rejection.
    note = models.TextField(blank=True)
    is_expiry_notified = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["user"],
                # With these, the Queue reads only this index.
                include=["id", "created_at", "lease", "type"],
                condition=Q(status=DocumentStatus.PENDING),
                name="document_pending",
            ),
            models.Index(
                fields=["expiry_date"],
                condition=Q(is_expiry_notified=False),
                name="document_expiry_unnotified",
            ),
        ]

    @property
    def validity(self) -> DocumentValidity:
        today = timezone.localdate()
        if self.expiry_date is None or self.expiry_date > today + EXPIRY_WARNING_PERIOD:
            return DocumentValidity.VALID
        return DocumentValidity.EXPIRED if self.expiry_date < today else DocumentValidity.EXPIRING
