from typing import Any

from rest_framework import serializers

from fareej.notifications.models import MAX_PUSH_TOKEN_LENGTH


class PushTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)
