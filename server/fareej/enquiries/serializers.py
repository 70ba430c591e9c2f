from typing import Any

from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.conversations.serializers import NewMessageSerializer
from fareej.enquiries.models import MAX_SUBJECT_LENGTH, Enquiry

ENQUIRY_FIELDS = (
    "id",
    "subject",
    "status",
    "community_name",
    "unit_code",
    "last_message_at",
    "last_message_preview",
)


class BaseEnquirySerializer(serializers.ModelSerializer[Enquiry]):
    community_name = serializers.CharField(source="community.name", read_only=True)
    unit_code = serializers.CharField(source="unit.code", read_only=True, allow_null=True)


class EnquirySerializer(BaseEnquirySerializer):
    class Meta:
        model = Enquiry
        fields = read_only_fields = (*ENQUIRY_FIELDS, "is_unread")


class StaffEnquirySerializer(BaseEnquirySerializer):
    user = PersonSerializer(read_only=True)

    class Meta:
        model = Enquiry
        fields = read_only_fields = (*ENQUIRY_FIELDS, "user")


class NewEnquirySerializer(NewMessageSerializer):
    """Takes exactly one of `leaseId` and `communityId`."""

    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH)
    lease_id = serializers.UUIDField(required=False)
    community_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lease_id" in attrs) == ("community_id" in attrs):
            raise serializers.ValidationError(
                {"community_id": "Choose the home or community that this is about."}
            )
        return attrs
