"""Typed access to what a view reads from its request."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer

from fareej.accounts.models import User


def get_user(request: Request) -> User:
    """Return the user of a request that has passed a permission check."""
    assert isinstance(request.user, User)
    return request.user


def parse_body(request: Request, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
    return _validate_data(serializer_class(data=request.data))


def parse_query(request: Request, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
    return _validate_data(serializer_class(data=request.query_params))


def _validate_data(serializer: BaseSerializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
