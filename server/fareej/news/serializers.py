from typing import Any

from rest_framework import serializers

from fareej.accounts.serializers import PersonSerializer
from fareej.communities.serializers import CommunitySerializer
from fareej.news.models import Announcement, AnnouncementKind, Rsvp

ANNOUNCEMENT_FIELDS = (
    "id",
    "community",
    "kind",
    "title",
    "body",
    "cover_key",
    "is_pinned",
    "published_at",
    "event_start",
    "event_end",
    "venue",
    "capacity",
    "rsvp_count",
    "remaining_capacity",
    "is_cancelled",
)


class AnnouncementSerializer(serializers.ModelSerializer[Announcement]):
    community = CommunitySerializer(read_only=True)
    is_unread = serializers.BooleanField(read_only=True)
    has_rsvp = serializers.BooleanField(read_only=True)

    class Meta:
        model = Announcement
        fields = read_only_fields = (*ANNOUNCEMENT_FIELDS, "is_unread", "has_rsvp")


class StaffAnnouncementSerializer(serializers.ModelSerializer[Announcement]):
    community = CommunitySerializer(read_only=True)
    read_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Announcement
        fields = read_only_fields = (*ANNOUNCEMENT_FIELDS, "read_count")


class AnnouncementContentSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=120)
    body = serializers.CharField(max_length=5000)
    is_pinned = serializers.BooleanField(default=False)
    cover_key = serializers.UUIDField(allow_null=True, default=None)
    event_start = serializers.DateTimeField(allow_null=True, default=None)
    event_end = serializers.DateTimeField(allow_null=True, default=None)
    venue = serializers.CharField(max_length=100, allow_blank=True, default="")
    capacity = serializers.IntegerField(
        min_value=1, max_value=100_000, allow_null=True, default=None
    )


class NewAnnouncementSerializer(AnnouncementContentSerializer):
    community_id = serializers.UUIDField()
    kind = serializers.ChoiceField(AnnouncementKind.choices)


class PinSerializer(serializers.Serializer[Any]):
    is_pinned = serializers.BooleanField()


class CalendarFileSerializer(serializers.Serializer[Any]):
    content = serializers.CharField(help_text="An RFC 5545 file.")


class AttendeeSerializer(serializers.ModelSerializer[Rsvp]):
    user = PersonSerializer(read_only=True)

    class Meta:
        model = Rsvp
        fields = read_only_fields = ("id", "user", "created_at")


class AudienceSerializer(serializers.Serializer[Any]):
    reader_count = serializers.IntegerField()
    notified_count = serializers.IntegerField(help_text="Readers who have not muted new posts.")
