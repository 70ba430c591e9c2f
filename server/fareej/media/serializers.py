from typing import Any

from rest_framework import serializers

from fareej.media.models import MediaContext, MediaFile


class UploadSerializer(serializers.Serializer[Any]):
    context = serializers.ChoiceField(MediaContext.choices)  # type: ignore[assignment]  # The metaclass moves declared fields off the class.
    file = serializers.FileField(allow_empty_file=True)
    name = serializers.CharField(
        max_length=255,
        default="",
        help_text="The name to display. React Native percent-encodes the file part's own name.",
    )


class MediaFileSerializer(serializers.ModelSerializer[MediaFile]):
    file_key = serializers.UUIDField(source="id", read_only=True)

    class Meta:
        model = MediaFile
        fields = read_only_fields = ("file_key", "name", "mime_type", "size_bytes")


class DownloadQuerySerializer(serializers.Serializer[Any]):
    thumbnail = serializers.BooleanField(default=False)
