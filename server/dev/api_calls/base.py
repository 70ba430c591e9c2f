import re
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cache
from typing import Any

import yaml
from django.conf import settings

from dev.api_calls.records import Records
from fareej.core.models import BaseModel

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"


@dataclass(frozen=True)
class Call:
    # The record that the path or the body names, or one that the response lists.
    record: BaseModel | None = None
    body: dict[str, Any] | None = None
    query: dict[str, Any] = field(default_factory=dict)


CallBuilder = Callable[[Records], Call]


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    # The operation object of the OpenAPI document.
    definition: dict[str, Any]

    @property
    def is_for_staff(self) -> bool:
        return self.path_template.startswith("/staff/")

    @property
    def is_multipart(self) -> bool:
        return "multipart/form-data" in self.definition.get("requestBody", {}).get("content", {})

    def build_path(self, call: Call) -> str:
        return re.sub(r"\{\w+\}", str(call.record.id) if call.record else "", self.path_template)


@cache
def load_schema() -> dict[str, Any]:
    schema: dict[str, Any] = yaml.safe_load(SCHEMA_PATH.read_text())
    return schema


@cache
def load_operations() -> dict[str, Operation]:
    """Return the operations of `openapi.yaml` by id."""
    return {
        definition["operationId"]: Operation(method.upper(), path, definition)
        for path, definitions in load_schema()["paths"].items()
        for method, definition in definitions.items()
    }
