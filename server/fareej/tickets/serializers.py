from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fareej.accounts.models import User
from fareej.accounts.serializers import PersonSerializer
from fareej.tickets.models import Ticket, TicketCategory, TicketEvent, TicketScope, VisitWindow
from fareej.tickets.selectors import get_events

MIN_DESCRIPTION_LENGTH = 10
MAX_DESCRIPTION_LENGTH = 1000
MAX_PHOTO_COUNT = 5

SUMMARY_FIELDS = (
    "id",
    "reference",
    "status",
    "scope",
    "category",
    "description",
    "photo_keys",
    "visit_window",
    "community_name",
    "unit_code",
    "assignee_name",
    "rating",
    "created_at",
)
STAFF_SUMMARY_FIELDS = (*SUMMARY_FIELDS, "user", "assignee_id")


class TicketEventSerializer(serializers.ModelSerializer[TicketEvent]):
    actor_name = serializers.CharField(source="actor.full_name", read_only=True)

    class Meta:
        model = TicketEvent
        fields = read_only_fields = ("id", "status", "reason", "actor_name", "created_at")


@extend_schema_field(TicketEventSerializer(many=True))
class TimelineField(serializers.Field[Ticket, None, Any, Any]):
    def __init__(self) -> None:
        super().__init__(source="*", read_only=True)

    def to_representation(self, value: Ticket) -> Any:
        return TicketEventSerializer(get_events(value), many=True).data


class TicketSummarySerializer(serializers.ModelSerializer[Ticket]):
    """Needs `select_related("community", "unit", "assignee")`."""

    community_name = serializers.CharField(source="community.name", read_only=True)
    unit_code = serializers.CharField(source="unit.code", read_only=True, allow_null=True)
    assignee_name = serializers.CharField(
        source="assignee.full_name", read_only=True, allow_null=True
    )

    class Meta:
        model = Ticket
        fields = read_only_fields = SUMMARY_FIELDS


class TicketSerializer(TicketSummarySerializer):
    """A ticket with its status changes, oldest first."""

    events = TimelineField()

    class Meta:
        model = Ticket
        fields = read_only_fields = (*SUMMARY_FIELDS, "events")


class StaffTicketSummarySerializer(TicketSummarySerializer):
    """A ticket with its resident."""

    user = PersonSerializer(read_only=True)
    assignee_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Ticket
        fields = read_only_fields = STAFF_SUMMARY_FIELDS


class StaffTicketSerializer(StaffTicketSummarySerializer):
    """A ticket with its resident and its status changes, oldest first."""

    events = TimelineField()

    class Meta:
        model = Ticket
        fields = read_only_fields = (*STAFF_SUMMARY_FIELDS, "events")


class AssigneeSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = read_only_fields = ("id", "full_name")


class NewTicketSerializer(serializers.Serializer[Any]):
    lease_id = serializers.UUIDField()
    scope = serializers.ChoiceField(TicketScope.choices)
    category = serializers.ChoiceField(TicketCategory.choices)
    description = serializers.CharField(
        min_length=MIN_DESCRIPTION_LENGTH,
        max_length=MAX_DESCRIPTION_LENGTH,
        error_messages={
            "min_length": "Tell us a little more: at least {min_length} characters.",
            "max_length": "Keep it to {max_length} characters or fewer.",
        },
    )
    photo_keys = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_PHOTO_COUNT,
        error_messages={"max_length": "You can add up to {max_length} photos."},
    )
    visit_window = serializers.ChoiceField(VisitWindow.choices)


class TicketRatingSerializer(serializers.Serializer[Any]):
    rating = serializers.IntegerField(min_value=1, max_value=5)


class TicketAssignmentSerializer(serializers.Serializer[Any]):
    assignee_id = serializers.UUIDField()
