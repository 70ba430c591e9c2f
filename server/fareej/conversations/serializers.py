from typing import Any

from rest_framework import serializers

from fareej.conversations.models import MAX_MESSAGE_LENGTH


class MessageSerializer(serializers.Serializer[Any]):
    """A ticket comment or an enquiry message. Needs `select_related("author")`."""

    id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author_name = serializers.CharField(source="author.full_name")
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class NewMessageSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
