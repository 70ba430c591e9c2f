from typing import Any

from rest_framework import serializers

from fareej.core.serializers import FilsField
from fareej.payments.models import MAX_DESCRIPTION_LENGTH, Charge, Refund
from fareej.payments.provider import PaymentSession
from fareej.payments.selectors import Dues, RentSchedule


class ChargeSerializer(serializers.ModelSerializer[Charge]):
    """Needs `select_related("lease")`, unless the charges come from `lease.charges`."""

    lease_id = serializers.UUIDField(read_only=True)
    title = serializers.CharField(read_only=True)

    class Meta:
        model = Charge
        fields: tuple[str, ...] = (
            "id",
            "lease_id",
            "kind",
            "status",
            "title",
            "amount",
            "due_date",
            "paid_at",
            "failure_message",
            "void_reason",
        )
        read_only_fields = fields


class OwnChargeSerializer(ChargeSerializer):
    """A row of `get_own_charges`."""

    unit_name = serializers.CharField(source="lease.unit", read_only=True)
    is_awaiting_deposit = serializers.BooleanField(read_only=True)
    receipt_number = serializers.CharField(source="receipt.number", read_only=True, allow_null=True)

    class Meta:
        model = Charge
        fields: tuple[str, ...] = (
            *ChargeSerializer.Meta.fields,
            "unit_name",
            "is_awaiting_deposit",
            "failed_at",
            "receipt_number",
        )
        read_only_fields = fields


class RefundSerializer(serializers.ModelSerializer[Refund]):
    class Meta:
        model = Refund
        fields = read_only_fields = ("id", "amount", "reason", "sent_at")


class ChargeDetailSerializer(OwnChargeSerializer):
    refunds = RefundSerializer(many=True, read_only=True)

    class Meta:
        model = Charge
        fields = read_only_fields = (*OwnChargeSerializer.Meta.fields, "refunds")


class RentInstalmentSerializer(serializers.ModelSerializer[Charge]):
    class Meta:
        model = Charge
        fields = read_only_fields = ("id", "status", "amount", "due_date")


class RentScheduleSerializer(serializers.Serializer[RentSchedule]):
    lease_id = serializers.UUIDField(source="lease.id")
    unit_code = serializers.CharField(source="lease.unit.code")
    start_date = serializers.DateField(source="lease.start_date")
    instalments = RentInstalmentSerializer(many=True)


class DuesSerializer(serializers.Serializer[Dues]):
    charges = OwnChargeSerializer(many=True)
    schedules = RentScheduleSerializer(many=True)
    refunds = RefundSerializer(many=True)


class PaymentSessionSerializer(serializers.Serializer[PaymentSession]):
    provider_ref = serializers.CharField()
    client_secret = serializers.CharField()
    publishable_key = serializers.CharField()


class NewFeeSerializer(serializers.Serializer[Any]):
    amount = FilsField()
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)
    due_date = serializers.DateField()
