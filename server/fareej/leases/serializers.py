from rest_framework import serializers

from fareej.communities.serializers import UnitSummarySerializer
from fareej.leases.models import Lease, MoveRequest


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
