"""Helpers for the tests that cover every API operation."""

import json
from contextlib import contextmanager
from copy import deepcopy
from dataclasses import dataclass
from urllib.parse import urlencode

from django.db import transaction
from rest_framework.utils.encoders import JSONEncoder

from dev.api_calls.base import load_operations, load_schema
from dev.api_calls.records import Records
from dev.factories.people import create_staff, create_user
from tests.helpers import ApiClient


@dataclass(frozen=True)
class Input:
    """A query parameter, or a value at any depth of a request body."""

    location: str
    # The keys and list indexes that lead to the value.
    path: tuple
    schema: dict

    @property
    def name(self):
        return ".".join(map(str, self.path))


def create_records(community, *, owner_name="Layla Haddad"):
    return Records(community, create_staff(community), create_user(full_name=owner_name))


def get_intended_caller(operation, records):
    return records.staff if operation.is_for_staff else records.owner


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def list_write_ids():
    return [name for name, operation in load_operations().items() if operation.method != "GET"]


def send_call(operation, call, user):
    """Send `call` as `user` and undo its writes, so that it can be sent again."""
    with roll_back_changes():
        return apply_call(operation, call, user)


def apply_call(operation, call, user):
    path = f"{operation.build_path(call)}?{urlencode(call.query, errors='surrogatepass')}"
    send = getattr(ApiClient(user), operation.method.lower())
    if call.body is None:
        return send(path)
    if operation.is_multipart:
        return send(path, deepcopy(call.body), format="multipart")
    return send(path, json.dumps(call.body, cls=JSONEncoder), content_type="application/json")


def list_inputs(operation):
    inputs = []
    for parameter in operation.definition.get("parameters", []):
        if parameter["in"] == "query":
            inputs += _walk_schema("query", (parameter["name"],), parameter["schema"])
    for media_type in operation.definition.get("requestBody", {}).get("content", {}).values():
        inputs += _walk_schema("body", (), media_type["schema"])
    return inputs


def replace_input(call, request_input, value):
    """Return a copy of `call` in which `request_input` has `value`."""
    call = deepcopy(call)
    container = getattr(call, request_input.location)
    *parent_keys, key = request_input.path
    for parent_key in parent_keys:
        container = container[parent_key]
    container[key] = value
    return call


def _walk_schema(location, path, schema):
    schema = _resolve_reference(schema)
    if path:
        yield Input(location, path, schema)
    for name, child in schema.get("properties", {}).items():
        yield from _walk_schema(location, (*path, name), child)
    if "items" in schema and location == "body":
        yield from _walk_schema(location, (*path, 0), schema["items"])


def _resolve_reference(schema):
    [schema] = schema.get("allOf", [schema])
    if "$ref" in schema:
        return load_schema()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema
