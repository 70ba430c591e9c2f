from typing import Any

from rest_framework import serializers

from fareej.communities.serializers import UnitSummarySerializer
from fareej.leases.models import Lease, MoveRequest
from fareej.leases.terms import MAX_INSTALMENTS


class LeaseSerializer(serializers.ModelSerializer[Lease]):
    """Needs `select_related("unit__community")`."""

    unit = UnitSummarySerializer(read_only=True)
    previous_lease_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Lease
        fields = read_only_fields = (
            "id",
            "unit",
            "status",
            "start_date",
            "end_date",
            "annual_rent",
            "deposit_amount",
            "instalments",
            "occupants",
            "previous_lease_id",
            "created_at",
            "approved_at",
            "deposit_deadline_date",
            "reject_reason",
            "cancel_reason",
        )


class MoveRequestSerializer(serializers.ModelSerializer[MoveRequest]):
    class Meta:
        model = MoveRequest
        fields = read_only_fields = (
            "id",
            "type",
            "status",
            "requested_date",
            "scheduled_date",
            "completed_at",
            "reject_reason",
            "created_at",
        )


class DateWindowSerializer(serializers.Serializer[Any]):
    earliest_date = serializers.DateField()
    latest_date = serializers.DateField()


class InstalmentSerializer(serializers.Serializer[Any]):
    due_date = serializers.DateField()
    amount = serializers.IntegerField()


class ScheduleTermsSerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField()
    instalments = serializers.IntegerField(min_value=1, max_value=MAX_INSTALMENTS)


class SchedulePreviewSerializer(serializers.Serializer[Any]):
    end_date = serializers.DateField()
    deposit_amount = serializers.IntegerField()
    instalments = InstalmentSerializer(many=True)
