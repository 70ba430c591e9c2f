from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.core.serializers import FilsField, ParsedField
from fareej.decisions.selectors import get_decisions
from fareej.decisions.serializers import DecisionSerializer
from fareej.leases.models import Lease, MoveRequest, MoveStatus
from fareej.leases.serializers import LeaseSerializer, MoveRequestSerializer
from fareej.move_outs import windows
from fareej.move_outs.iban import mask_iban, parse_iban
from fareej.move_outs.models import Settlement
from fareej.move_outs.selectors import get_settlement
from fareej.move_outs.settlements import get_vacating_date
from fareej.payments.models import Charge

MAX_DEDUCTION_COUNT = 20


class VacatingDateSerializer(serializers.Serializer[Any]):
    vacating_date = serializers.DateField()


class NewMoveOutSerializer(VacatingDateSerializer):
    iban = ParsedField(parse_iban, max_length=60)


class SettlementLineSerializer(serializers.Serializer[Any]):
    description = serializers.CharField(max_length=100)
    amount = FilsField()


class DeductionsSerializer(serializers.Serializer[Any]):
    deductions = serializers.ListField(
        child=SettlementLineSerializer(), max_length=MAX_DEDUCTION_COUNT
    )


class MoveOutCompletionSerializer(DeductionsSerializer):
    expected_balance = serializers.IntegerField(
        min_value=-(10**12), max_value=10**12, help_text="The balance of the confirmed preview."
    )


class SettlementFeeSerializer(serializers.ModelSerializer[Charge]):
    class Meta:
        model = Charge
        fields = read_only_fields = ("id", "status", "paid_at")


class SettlementSerializer(serializers.ModelSerializer[Settlement]):
    unpaid_charges = SettlementLineSerializer(many=True, read_only=True)
    deductions = SettlementLineSerializer(many=True, read_only=True)
    refund_sent_at = serializers.DateTimeField(
        source="refund.sent_at", read_only=True, allow_null=True
    )
    fee = SettlementFeeSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Settlement
        fields = read_only_fields = (
            "vacating_date",
            "occupied_day_count",
            "term_day_count",
            "deposit_amount",
            "rent_paid",
            "rent_owed",
            "unpaid_charges",
            "deductions",
            "balance",
            "refund_sent_at",
            "fee",
        )


class MoveOutSerializer(serializers.ModelSerializer[MoveRequest]):
    vacating_date = serializers.SerializerMethodField()
    masked_iban = serializers.SerializerMethodField()
    settlement = serializers.SerializerMethodField()

    class Meta:
        model = MoveRequest
        fields = read_only_fields = (
            *MoveRequestSerializer.Meta.fields,
            "vacating_date",
            "masked_iban",
            "settlement",
        )

    def get_vacating_date(self, move_out: MoveRequest) -> date:
        return get_vacating_date(move_out)

    def get_masked_iban(self, move_out: MoveRequest) -> str:
        return mask_iban(move_out.iban)

    @extend_schema_field(SettlementSerializer(allow_null=True))
    def get_settlement(self, move_out: MoveRequest) -> Any:
        if move_out.status != MoveStatus.COMPLETED:
            return None
        return SettlementSerializer(get_settlement(move_out.lease)).data


class MoveOutTenancySerializer(serializers.Serializer[Lease]):
    """A lease with the vacating dates that staff can choose."""

    lease = LeaseSerializer(source="*", read_only=True)
    resident = PersonSerializer(source="user", read_only=True)
    earliest_vacating_date = serializers.SerializerMethodField()
    latest_vacating_date = serializers.SerializerMethodField()

    def get_earliest_vacating_date(self, lease: Lease) -> date:
        return windows.get_earliest_staff_move_out_date(lease)

    def get_latest_vacating_date(self, lease: Lease) -> date:
        return windows.get_latest_staff_move_out_date(lease)


class MoveOutOptionsSerializer(MoveOutTenancySerializer):
    """What staff need before they record a move-out."""

    open_move_out_id = serializers.UUIDField(read_only=True, allow_null=True)
    pending_renewal_id = serializers.UUIDField(read_only=True, allow_null=True)


class MoveOutReviewSerializer(serializers.Serializer[MoveRequest]):
    move_out = MoveOutSerializer(source="*", read_only=True)
    tenancy = MoveOutTenancySerializer(source="lease", read_only=True)
    decisions = serializers.SerializerMethodField()

    @extend_schema_field(DecisionSerializer(many=True))
    def get_decisions(self, move_out: MoveRequest) -> Any:
        return DecisionSerializer(get_decisions([move_out.id]), many=True).data
