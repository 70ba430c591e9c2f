from datetime import date
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.core.serializers import FilsField
from fareej.decisions.selectors import get_decisions
from fareej.decisions.serializers import DecisionSerializer
from fareej.documents.models import DocumentType
from fareej.documents.selectors import get_expired_identity_types
from fareej.leases.models import OPEN_STATUSES, Lease
from fareej.leases.serializers import LeaseSerializer
from fareej.leases.terms import MAX_INSTALMENTS, MIN_ANNUAL_RENT
from fareej.move_outs.selectors import get_latest_move_out, get_open_move_out
from fareej.move_outs.serializers import MoveOutSerializer
from fareej.move_outs.windows import get_earliest_move_out_date
from fareej.payments.models import ChargeKind, ChargeStatus
from fareej.renewals import selectors, windows
from fareej.renewals.models import RenewalOffer
from fareej.renewals.terms import calculate_next_term


class OfferRentSerializer(serializers.Serializer[Any]):
    annual_rent = FilsField(
        min_value=MIN_ANNUAL_RENT,
        error_messages={"min_value": "Enter the rent for a whole year, AED 1,000 or more."},
    )


class OfferAcceptanceSerializer(serializers.Serializer[Any]):
    instalments = serializers.IntegerField(min_value=1, max_value=MAX_INSTALMENTS)
    expected_annual_rent = FilsField(help_text="The offered rent that the resident saw.")


class TermSerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField()
    end_date = serializers.DateField()


class ScheduleRowSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ChargeKind.choices)
    due_date = serializers.DateField()
    amount = serializers.IntegerField()
    charge_id = serializers.UUIDField(allow_null=True)
    charge_status = serializers.ChoiceField(ChargeStatus.choices, allow_null=True)


class RenewalOfferSerializer(serializers.ModelSerializer[RenewalOffer]):
    class Meta:
        model = RenewalOffer
        fields = read_only_fields = ("annual_rent", "created_at", "declined_at")


class RenewalSerializer(serializers.ModelSerializer[Lease]):
    class Meta:
        model = Lease
        fields = read_only_fields = (
            "id",
            "status",
            "annual_rent",
            "instalments",
            "created_at",
            "approved_at",
            "reject_reason",
        )


class RenewableLeaseSerializer(serializers.Serializer[Lease]):
    """A lease with its offer and latest renewal. Needs `select_related("renewal_offer")`."""

    lease = LeaseSerializer(source="*", read_only=True)
    offer = RenewalOfferSerializer(source="renewal_offer", read_only=True, allow_null=True)
    renewal = serializers.SerializerMethodField()
    next_term = serializers.SerializerMethodField()
    renewal_window_start_date = serializers.SerializerMethodField()

    @extend_schema_field(RenewalSerializer(allow_null=True))
    def get_renewal(self, lease: Lease) -> Any:
        renewal = selectors.get_latest_renewal(lease)
        return RenewalSerializer(renewal).data if renewal else None

    @extend_schema_field(TermSerializer)
    def get_next_term(self, lease: Lease) -> Any:
        return TermSerializer(calculate_next_term(lease)).data

    def get_renewal_window_start_date(self, lease: Lease) -> date:
        return windows.get_renewal_window_start_date(lease.end_date)


class LeaseDetailSerializer(RenewableLeaseSerializer):
    schedule = serializers.SerializerMethodField()
    move_out = serializers.SerializerMethodField()
    earliest_move_out_date = serializers.SerializerMethodField()

    @extend_schema_field(ScheduleRowSerializer(many=True))
    def get_schedule(self, lease: Lease) -> Any:
        return ScheduleRowSerializer(selectors.get_schedule(lease), many=True).data

    @extend_schema_field(MoveOutSerializer(allow_null=True))
    def get_move_out(self, lease: Lease) -> Any:
        move_out = get_latest_move_out(lease)
        return MoveOutSerializer(move_out).data if move_out else None

    def get_earliest_move_out_date(self, lease: Lease) -> date:
        return get_earliest_move_out_date()


class RenewalPlanSerializer(serializers.Serializer[Any]):
    instalments = serializers.IntegerField()
    schedule = ScheduleRowSerializer(many=True)


class RenewalOptionsSerializer(serializers.Serializer[Any]):
    annual_rent = serializers.IntegerField()
    plans = RenewalPlanSerializer(many=True)
    expired_document_types = serializers.ListField(
        child=serializers.ChoiceField(DocumentType.choices)
    )


class ResidentStandingSerializer(serializers.Serializer[Lease]):
    """The resident's overdue amount and expired documents."""

    resident = PersonSerializer(source="user", read_only=True)
    overdue_amount = serializers.SerializerMethodField()
    expired_document_types = serializers.SerializerMethodField()

    def get_overdue_amount(self, lease: Lease) -> int:
        return selectors.get_overdue_amount(lease)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(DocumentType.choices)))
    def get_expired_document_types(self, lease: Lease) -> Any:
        return get_expired_identity_types(lease.user_id) if lease.status in OPEN_STATUSES else []


class OfferReviewSerializer(RenewableLeaseSerializer):
    standing = ResidentStandingSerializer(source="*", read_only=True)
    listed_annual_rent = serializers.IntegerField(source="unit.annual_rent", read_only=True)
    offer_window_start_date = serializers.SerializerMethodField()
    open_move_out_id = serializers.SerializerMethodField()
    decisions = serializers.SerializerMethodField()

    def get_offer_window_start_date(self, lease: Lease) -> date:
        return windows.get_offer_window_start_date(lease.end_date)

    def get_open_move_out_id(self, lease: Lease) -> UUID | None:
        move_out = get_open_move_out(lease)
        return move_out.id if move_out else None

    @extend_schema_field(DecisionSerializer(many=True))
    def get_decisions(self, lease: Lease) -> Any:
        offer = selectors.get_offer(lease)
        return DecisionSerializer(get_decisions([offer.id] if offer else []), many=True).data


class RenewalReviewSerializer(serializers.Serializer[Lease]):
    lease = LeaseSerializer(source="*", read_only=True)
    previous_annual_rent = serializers.IntegerField(
        source="previous_lease.annual_rent", read_only=True
    )
    standing = ResidentStandingSerializer(source="*", read_only=True)
    schedule = serializers.SerializerMethodField()
    decisions = serializers.SerializerMethodField()

    @extend_schema_field(ScheduleRowSerializer(many=True))
    def get_schedule(self, renewal: Lease) -> Any:
        return ScheduleRowSerializer(selectors.get_schedule(renewal), many=True).data

    @extend_schema_field(DecisionSerializer(many=True))
    def get_decisions(self, renewal: Lease) -> Any:
        return DecisionSerializer(get_decisions([renewal.id]), many=True).data
