import pytest

from dev.api_calls.base import load_operations
from tests.helpers import ApiClient
from tests.operations import list_inputs

# A value of one of these formats has a fixed size, except a file, whose limit is in tests/media.
BOUNDED_FORMATS = {"binary", "date", "date-time", "time-local", "uuid"}
LIMIT_KEYWORDS = {
    "array": {"maxItems"},
    "boolean": set(),
    "integer": {"minimum", "maximum"},
    "number": {"minimum", "maximum"},
    "object": {"properties"},
    "string": {"maxLength"},
}


def has_limit(schema):
    if "enum" in schema or schema.get("format") in BOUNDED_FORMATS:
        return True
    return LIMIT_KEYWORDS[schema["type"]] <= schema.keys()


def test_every_text_list_and_number_in_a_request_has_a_limit():
    unlimited_inputs = [
        f"{operation_id}: {request_input.name}"
        for operation_id, operation in load_operations().items()
        for request_input in list_inputs(operation)
        if not has_limit(request_input.schema)
    ]

    assert unlimited_inputs == []


def test_body_over_256_kib_is_refused(prospect):
    response = ApiClient(prospect).post("/feedback", {"rating": 5, "padding": "x" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body",
    [b"[" * 100_000, b'{"rating": ' + b"9" * 5_000 + b"}", b'{"rating": NaN}', b"\xff", b"null"],
    ids=["deep nesting", "5,000 digits", "NaN", "not UTF-8", "null"],
)
def test_unreadable_body_is_refused(prospect, body):
    response = ApiClient(prospect).post("/feedback", body, content_type="application/json")

    assert response.status_code == 400


def test_body_is_read_as_utf_8_whatever_charset_it_names(prospect):
    response = ApiClient(prospect).generic(
        "POST", "/feedback", b'{"rating": 5}', content_type="application/json; charset=hex"
    )

    assert response.status_code == 201
