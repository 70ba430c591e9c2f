from typing import Any

from rest_framework import serializers

from fareej.dashboard.selectors.queue import QueueItem, QueuePage
from fareej.dashboard.selectors.queue_sources import QueueKind
from fareej.documents.models import DocumentType
from fareej.leases.models import MoveStatus

MAX_PAGE = 10_000


class QueueQuerySerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE, default=1)
    kind = serializers.ChoiceField(QueueKind.choices, required=False)
    community_id = serializers.UUIDField(required=False)


class QueueItemSerializer(serializers.Serializer[QueueItem]):
    id = serializers.UUIDField(help_text="The id of a lease, document, move request or enquiry.")
    kind = serializers.ChoiceField(QueueKind.choices)
    waiting_since = serializers.DateTimeField()
    full_name = serializers.CharField()
    unit_code = serializers.CharField(allow_null=True)
    date = serializers.DateField(
        allow_null=True, help_text="The day of the move, or the day the lease starts or ends."
    )
    document_type = serializers.ChoiceField(DocumentType.choices, allow_null=True)
    move_status = serializers.ChoiceField(MoveStatus.choices, allow_null=True)
    enquiry_subject = serializers.CharField(allow_null=True)


class QueueKindCountSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(QueueKind.choices)
    count = serializers.IntegerField()


class QueuePageSerializer(serializers.Serializer[QueuePage]):
    count = serializers.IntegerField()
    next_page = serializers.IntegerField(allow_null=True)
    results = QueueItemSerializer(many=True)
    kind_counts = QueueKindCountSerializer(many=True)
