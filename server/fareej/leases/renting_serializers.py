"""The requests and responses of applying and moving in."""

from typing import Any

from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.decisions.serializers import DecisionSerializer
from fareej.documents.serializers import DocumentSerializer
from fareej.leases.serializers import (
    DateWindowSerializer,
    InstalmentSerializer,
    LeaseSerializer,
    MoveRequestSerializer,
    ScheduleTermsSerializer,
)
from fareej.payments.models import Charge

MAX_OCCUPANTS = 12


class NewApplicationSerializer(ScheduleTermsSerializer):
    unit_id = serializers.UUIDField()
    occupants = serializers.IntegerField(min_value=1, max_value=MAX_OCCUPANTS)


class DepositSerializer(serializers.ModelSerializer[Charge]):
    class Meta:
        model = Charge
        fields = read_only_fields = ("id", "status")


class StaffApplicationSerializer(serializers.Serializer[Any]):
    lease = LeaseSerializer()
    applicant = PersonSerializer()
    schedule = InstalmentSerializer(many=True)
    deposit = DepositSerializer(allow_null=True)
    documents = DocumentSerializer(
        many=True, help_text="The governing documents. Empty once the lease is closed."
    )
    decisions = DecisionSerializer(many=True)


class NewMoveInSerializer(serializers.Serializer[Any]):
    requested_date = serializers.DateField()
    has_arranged_utilities = serializers.BooleanField()
    has_signed_contract = serializers.BooleanField()

    def validate_has_arranged_utilities(self, value: bool) -> bool:
        if not value:
            raise serializers.ValidationError("Confirm that you've arranged your utilities.")
        return value

    def validate_has_signed_contract(self, value: bool) -> bool:
        if not value:
            raise serializers.ValidationError("Confirm that you've signed the contract.")
        return value


class MoveInPlanSerializer(serializers.Serializer[Any]):
    lease = LeaseSerializer()
    deposit = DepositSerializer(allow_null=True)
    move_request = MoveRequestSerializer(allow_null=True, help_text="The latest move-in request.")
    key_collection_window = DateWindowSerializer()


class StaffMoveInSerializer(serializers.Serializer[Any]):
    move_request = MoveRequestSerializer()
    lease = LeaseSerializer()
    tenant = PersonSerializer()
    deposit = DepositSerializer(allow_null=True)
    documents = DocumentSerializer(
        many=True, help_text="The governing documents. Empty once the lease is closed."
    )
    key_collection_window = DateWindowSerializer()
    decisions = DecisionSerializer(many=True)


class MoveInDateSerializer(serializers.Serializer[Any]):
    scheduled_date = serializers.DateField()


class HandoverSerializer(serializers.Serializer[Any]):
    is_early_confirmed = serializers.BooleanField(
        default=False, help_text="Required for a handover before the lease's start date."
    )
