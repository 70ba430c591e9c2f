from datetime import UTC, datetime
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.amenities import models
from fareej.amenities.availability import SlotStatus
from fareej.amenities.models import Amenity, Booking, Closure

# The bounds keep date arithmetic on a request's values from overflowing.
MIN_DATETIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_DATETIME = datetime(2100, 1, 1, tzinfo=UTC)
OUT_OF_RANGE_MESSAGE = "Choose a date between 2000 and 2100."

AMENITY_FIELDS = (
    "id",
    "community_id",
    "community_name",
    "name",
    "photo_key",
    "open_time",
    "close_time",
    "slot_minutes",
    "gap_minutes",
    "capacity",
)


def build_range_validators(minimum: object, maximum: object) -> list[Any]:
    return [
        MinValueValidator(minimum, OUT_OF_RANGE_MESSAGE),
        MaxValueValidator(maximum, OUT_OF_RANGE_MESSAGE),
    ]


DATETIME_VALIDATORS = build_range_validators(MIN_DATETIME, MAX_DATETIME)
DATE_VALIDATORS = build_range_validators(MIN_DATETIME.date(), MAX_DATETIME.date())


class MinuteField(serializers.TimeField):
    """A time of day whose seconds are dropped."""

    def to_internal_value(self, value: Any) -> Any:
        return super().to_internal_value(value).replace(second=0, microsecond=0, tzinfo=None)


class AmenitySerializer(serializers.ModelSerializer[Amenity]):
    community_id = serializers.UUIDField(read_only=True)
    community_name = serializers.CharField(source="community.name", read_only=True)

    class Meta:
        model = Amenity
        fields = read_only_fields = AMENITY_FIELDS


class StaffAmenitySerializer(AmenitySerializer):
    today_booking_count = serializers.IntegerField(read_only=True)
    is_closed = serializers.BooleanField(read_only=True)

    class Meta:
        model = Amenity
        fields = read_only_fields = (*AMENITY_FIELDS, "today_booking_count", "is_closed")


class BookingOptionsSerializer(serializers.Serializer[Any]):
    bookable_dates = serializers.ListField(child=serializers.DateField())
    has_reached_booking_limit = serializers.BooleanField()


class SlotSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()


class SlotAvailabilitySerializer(SlotSerializer):
    status = serializers.ChoiceField(SlotStatus.choices)
    remaining_capacity = serializers.IntegerField()
    closure_reason = serializers.CharField()
    cancellation_deadline = serializers.DateTimeField()


class BookingSerializer(serializers.ModelSerializer[Booking]):
    """Needs `select_related("amenity__community")`."""

    amenity_id = serializers.UUIDField(read_only=True)
    amenity_name = serializers.CharField(source="amenity.name", read_only=True)
    community_name = serializers.CharField(source="amenity.community.name", read_only=True)
    cancellation_deadline = serializers.DateTimeField(read_only=True)

    class Meta:
        model = Booking
        fields = read_only_fields = (
            "id",
            "amenity_id",
            "amenity_name",
            "community_name",
            "start",
            "end",
            "status",
            "closure_reason",
            "cancellation_deadline",
        )


class StaffBookingSerializer(serializers.ModelSerializer[Booking]):
    user = PersonSerializer(read_only=True)

    class Meta:
        model = Booking
        fields = read_only_fields = ("id", "user", "start", "end")


class ClosureSerializer(serializers.ModelSerializer[Closure]):
    class Meta:
        model = Closure
        fields = read_only_fields = ("id", "start", "end", "reason")


class ClosureImpactSerializer(serializers.Serializer[Any]):
    booking_count = serializers.IntegerField(help_text="Bookings that the closure would cancel.")


class BookingDateSerializer(serializers.Serializer[Any]):
    date = serializers.DateField(validators=DATE_VALIDATORS)


class NewBookingSerializer(serializers.Serializer[Any]):
    amenity_id = serializers.UUIDField()
    start = serializers.DateTimeField(validators=DATETIME_VALIDATORS)


class ScheduleSerializer(serializers.Serializer[Any]):
    open_time = MinuteField()
    close_time = MinuteField(help_text="A value at or before the opening time means the next day.")
    slot_minutes = serializers.IntegerField(
        min_value=models.MIN_SLOT_MINUTES, max_value=models.MAX_SLOT_MINUTES
    )
    gap_minutes = serializers.IntegerField(
        min_value=0, max_value=models.MAX_GAP_MINUTES, default=models.DEFAULT_GAP_MINUTES
    )


class AmenityDetailsSerializer(ScheduleSerializer):
    name = serializers.CharField(max_length=60)
    photo_key = serializers.UUIDField(allow_null=True, default=None)
    capacity = serializers.IntegerField(min_value=1, max_value=models.MAX_CAPACITY)


class NewAmenitySerializer(AmenityDetailsSerializer):
    community_id = serializers.UUIDField()


class ClosurePeriodSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField(validators=DATETIME_VALIDATORS)
    end = serializers.DateTimeField(validators=DATETIME_VALIDATORS)


class NewClosureSerializer(ClosurePeriodSerializer):
    reason = serializers.CharField(max_length=models.MAX_CLOSURE_REASON_LENGTH)
