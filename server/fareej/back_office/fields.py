from typing import Any

from django import forms

from fareej.core.formatting import format_amount
from fareej.core.parsing import parse_amount


class AmountField(forms.Field):
    """An amount typed in AED and cleaned to fils."""

    def __init__(self, *, min_fils: int = 1, **kwargs: Any) -> None:
        attributes = {"inputmode": "decimal", "maxlength": 30}
        super().__init__(widget=forms.TextInput(attributes), **kwargs)
        self.min_fils = min_fils

    def prepare_value(self, value: Any) -> Any:
        return format_amount(value).removeprefix("AED ") if isinstance(value, int) else value

    def to_python(self, value: Any) -> int | None:
        if value in self.empty_values:
            return None
        try:
            fils = parse_amount(value)
        except ValueError as error:
            raise forms.ValidationError(str(error)) from error
        if fils < self.min_fils:
            raise forms.ValidationError(f"Enter at least {format_amount(self.min_fils)}.")
        return fils


class DateInput(forms.DateInput):
    """The browser's date picker."""

    input_type = "date"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%Y-%m-%d")


class TimeInput(forms.TimeInput):
    """The browser's time picker."""

    input_type = "time"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%H:%M")
