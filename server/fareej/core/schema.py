from typing import Any

from drf_spectacular.contrib.django_filters import DjangoFilterExtension
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

KEYWORDS_BY_FILTER_OPTION = {
    "max_length": "maxLength",
    "min_value": "minimum",
    "max_value": "maximum",
}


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


class FilterLimitsExtension(DjangoFilterExtension):
    """Adds each filter's limits to its query parameter. Defining the class registers it."""

    priority = 1

    def resolve_filter_field(
        self, auto_schema: Any, model: Any, filterset_class: Any, field_name: str, filter_field: Any
    ) -> list[dict[str, Any]]:
        parameters: list[dict[str, Any]] = super().resolve_filter_field(  # type: ignore[no-untyped-call]  # The library has no types here.
            auto_schema, model, filterset_class, field_name, filter_field
        )
        limits = {
            keyword: filter_field.extra[option]
            for option, keyword in KEYWORDS_BY_FILTER_OPTION.items()
            if option in filter_field.extra
        }
        return [row | {"schema": row["schema"] | limits} for row in parameters]


class LocalTimeExtension(OpenApiSerializerFieldExtension):
    """Describes a time of day, which lacks the UTC offset that the format `time` requires."""

    target_class = serializers.TimeField
    match_subclasses = True

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        return {
            "type": "string",
            "format": "time-local",
            "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$",
        }
