from rest_framework import serializers

from fareej.communities.models import Community, Unit


class CommunitySerializer(serializers.ModelSerializer[Community]):
    class Meta:
        model = Community
        fields = read_only_fields = ("id", "name", "lat", "lng")


class UnitSummarySerializer(serializers.ModelSerializer[Unit]):
    """A unit as other records name it. Needs `select_related("community")`."""

    community_id = serializers.UUIDField(read_only=True)
    community_name = serializers.CharField(source="community.name", read_only=True)
    cover_key = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Unit
        fields = read_only_fields = (
            "id",
            "code",
            "bedrooms",
            "community_id",
            "community_name",
            "cover_key",
        )
