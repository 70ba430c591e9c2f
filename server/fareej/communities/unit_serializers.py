"""Units as the search shows them."""

from typing import Any

from rest_framework import serializers

from fareej.amenities.models import Amenity
from fareej.communities.models import Unit
from fareej.communities.serializers import CommunitySerializer, UnitSummarySerializer
from fareej.leases.serializers import DateWindowSerializer, LeaseSerializer


class UnitListingSerializer(UnitSummarySerializer):
    class Meta:
        model = Unit
        fields = read_only_fields = (
            *UnitSummarySerializer.Meta.fields,
            "area_sqft",
            "annual_rent",
            "max_instalments",
            "available_from_date",
        )


class UnitAmenitySerializer(serializers.ModelSerializer[Amenity]):
    class Meta:
        model = Amenity
        fields = read_only_fields = ("id", "name", "photo_key")


class UnitDetailSerializer(serializers.Serializer[Any]):
    unit = UnitListingSerializer()
    is_available = serializers.BooleanField()
    photo_keys = serializers.ListField(child=serializers.UUIDField())
    community = CommunitySerializer()
    amenities = UnitAmenitySerializer(many=True)
    deposit_amount = serializers.IntegerField()
    start_window = DateWindowSerializer()
    open_application = LeaseSerializer(
        allow_null=True, help_text="The caller's open application, for this unit or another."
    )


class UnitCountSerializer(serializers.Serializer[Any]):
    community_id = serializers.UUIDField()
    community_name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    unit_count = serializers.IntegerField()
    lowest_rent = serializers.IntegerField()
