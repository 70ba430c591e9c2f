from typing import Any

from rest_framework import serializers

from fareej.feedback.models import Feedback

MAX_COMMENT_LENGTH = 1000


class NewFeedbackSerializer(serializers.Serializer[Any]):
    rating = serializers.IntegerField(min_value=1, max_value=5)
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")


class FeedbackSerializer(serializers.ModelSerializer[Feedback]):
    class Meta:
        model = Feedback
        fields = read_only_fields = ("id", "rating", "comment", "created_at")
