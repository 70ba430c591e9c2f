from collections.abc import Callable
from typing import Any

from rest_framework import serializers

from fareej.core.parsing import MAX_AMOUNT_FILS, parse_mobile

MAX_REASON_LENGTH = 500
MAX_SEARCH_LENGTH = 100


class ParsedField(serializers.CharField):
    """Text that `parse_text` normalises. The message of its ValueError becomes the field error."""

    def __init__(self, parse_text: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.parse_text = parse_text

    def to_internal_value(self, data: Any) -> str:
        try:
            return self.parse_text(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error


class MobileField(ParsedField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(parse_mobile, max_length=40, **kwargs)


class FilsField(serializers.IntegerField):
    def __init__(self, *, min_value: int = 1, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=MAX_AMOUNT_FILS, **kwargs)


class ReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)
