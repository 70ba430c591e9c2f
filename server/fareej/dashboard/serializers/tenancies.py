from typing import Any

from rest_framework import serializers

from fareej.accounts.models import User
from fareej.accounts.serializers import PersonSerializer
from fareej.communities.serializers import UnitSummarySerializer
from fareej.core.serializers import MAX_SEARCH_LENGTH
from fareej.dashboard.selectors.tenancies import HistoryEntry, Tenancy
from fareej.decisions.serializers import DecisionSerializer
from fareej.documents.serializers import DocumentSerializer
from fareej.leases.models import Lease
from fareej.leases.serializers import LeaseSerializer, MoveRequestSerializer


class TenancyQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        max_length=MAX_SEARCH_LENGTH, help_text="A tenant's name or mobile, or a unit's code."
    )


class TenancySummarySerializer(serializers.ModelSerializer[Lease]):
    tenant = PersonSerializer(source="user", read_only=True)
    unit = UnitSummarySerializer(read_only=True)

    class Meta:
        model = Lease
        fields = read_only_fields = ("id", "tenant", "unit", "status", "start_date", "end_date")


class TenantSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = read_only_fields = (
            "id",
            "full_name",
            "mobile",
            "emergency_contact_name",
            "emergency_contact_mobile",
        )


class HistoryEntrySerializer(serializers.Serializer[HistoryEntry]):
    subject_title = serializers.CharField()
    decision = DecisionSerializer()


class TenancySerializer(serializers.Serializer[Tenancy]):
    lease = LeaseSerializer()
    tenant = TenantSerializer(source="lease.user")
    offered_rent = serializers.IntegerField(
        source="lease.renewal_offer.annual_rent", allow_null=True
    )
    offer_window_start_date = serializers.DateField()
    pending_renewal_id = serializers.UUIDField(allow_null=True)
    open_move_request = MoveRequestSerializer(allow_null=True)
    documents = DocumentSerializer(
        many=True, help_text="Empty once the tenant has no open lease in the caller's communities."
    )
    history = HistoryEntrySerializer(many=True)
