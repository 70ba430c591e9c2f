from typing import Any

from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.decisions.serializers import DecisionSerializer
from fareej.documents.models import Document, DocumentType, DocumentValidity
from fareej.media.serializers import MediaFileSerializer


class DocumentSerializer(serializers.ModelSerializer[Document]):
    """Needs `select_related("file")`."""

    lease_id = serializers.UUIDField(read_only=True, allow_null=True)
    file = MediaFileSerializer(read_only=True)
    validity = serializers.ChoiceField(DocumentValidity.choices, read_only=True)

    class Meta:
        model = Document
        fields = read_only_fields = (
            "id",
            "type",
            "lease_id",
            "file",
            "status",
            "expiry_date",
            "validity",
            "note",
            "created_at",
        )


class DocumentSlotSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(DocumentType.choices)
    lease_id = serializers.UUIDField(source="lease.id", allow_null=True)
    unit_code = serializers.CharField(source="lease.unit.code", allow_null=True)
    governing_document = DocumentSerializer(allow_null=True)
    rejected_document = DocumentSerializer(allow_null=True)


class NewDocumentSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(DocumentType.choices)
    file_key = serializers.UUIDField()
    lease_id = serializers.UUIDField(allow_null=True, default=None)
    expiry_date = serializers.DateField(allow_null=True, default=None)


class DocumentReviewSerializer(serializers.Serializer[Any]):
    document = DocumentSerializer()
    owner = PersonSerializer()
    owner_nationality = serializers.CharField()
    decision = DecisionSerializer(allow_null=True)
