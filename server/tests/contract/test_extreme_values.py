"""Changes one input of a valid call at a time, which reaches the rules behind the serializers."""

import pytest

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from tests.operations import get_intended_caller, list_inputs, replace_input, send_call

OPERATIONS = load_operations()
OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if list_inputs(operation) and not operation.is_multipart
]
EXTREMES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+04:00",
        "0001-01-01T00:00:00Z",
        "9999-12-31T23:59:59+04:00",
        "9999-12-31T23:59:59Z",
    ],
    "time-local": ["00:00", "23:59:59", "12:00+04:00"],
    "uuid": ["00000000-0000-0000-0000-000000000000", 1],
}


def list_extremes(schema):
    if schema.get("format") in EXTREMES_BY_FORMAT:
        return EXTREMES_BY_FORMAT[schema["format"]]
    if "enum" in schema:
        return schema["enum"]
    if schema["type"] == "string":
        max_length = schema["maxLength"]
        return ["😀" * max_length, "9" * max_length, "a\nb", "a\x00b", "a\ud800b", "\u200f", "%_\\"]
    if schema["type"] == "integer":
        return [schema["minimum"], schema["maximum"], 2**63]
    return [True, False, []]


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_extreme_value_causes_no_server_error(records, subtests, operation_id):
    operation, call = OPERATIONS[operation_id], CALL_BUILDERS[operation_id](records)
    user = get_intended_caller(operation, records)

    for request_input in list_inputs(operation):
        for value in [*list_extremes(request_input.schema), None, ""]:
            with subtests.test(input=request_input.name, value=ascii(value)[:40]):
                response = send_call(operation, replace_input(call, request_input, value), user)
                assert response.status_code < 500
