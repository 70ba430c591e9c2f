from django.db import models

from fareej.accounts.models import User
from fareej.core.models import BaseModel
from fareej.leases.models import Lease
from fareej.media.models import MediaFile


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


class Document(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="documents")
    lease = models.ForeignKey(
        Lease, models.PROTECT, null=True, blank=True, related_name="documents"
    )
    type = models.CharField(choices=DocumentType)
    file = models.OneToOneField(MediaFile, models.PROTECT, related_name="document")
    expiry_date = models.DateField(null=True, blank=True)
    status = models.CharField(choices=DocumentStatus, default=DocumentStatus.PENDING)
    # The reviewer's reason for a rejection.
    note = models.TextField(blank=True)
