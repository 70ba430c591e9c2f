"""Decorators that describe a conversation's two operations in OpenAPI."""

from collections.abc import Callable
from typing import TypeVar

from drf_spectacular.utils import extend_schema

from fareej.conversations.serializers import MessageSerializer, NewMessageSerializer
from fareej.core.idempotency import IDEMPOTENCY_KEY

Handler = TypeVar("Handler", bound=Callable[..., object])


def describe_message_list(operation_id: str) -> Callable[[Handler], Handler]:
    return extend_schema(
        operation_id=operation_id,
        description="Messages, newest first.",
        responses=MessageSerializer(many=True),
        filters=False,
    )


def describe_message_creation(operation_id: str) -> Callable[[Handler], Handler]:
    return extend_schema(
        operation_id=operation_id,
        parameters=[IDEMPOTENCY_KEY],
        request=NewMessageSerializer,
        responses={201: MessageSerializer},
    )
