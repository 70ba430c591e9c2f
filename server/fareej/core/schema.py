from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ApiErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.CharField())


class ErrorAwareSchema(AutoSchema):
    """Declares the shared error shape as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ApiErrorBodySerializer(), "response")
            operation["responses"]["default"] = {
                "description": "An error.",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation
