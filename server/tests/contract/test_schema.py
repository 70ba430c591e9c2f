"""Checks responses against openapi.yaml with Schemathesis, in process."""

import pytest
import requests
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import SCHEMA_PATH, load_operations
from dev.api_calls.customer import CUSTOMER_CALLS
from dev.api_calls.shared import SHARED_CALLS
from dev.api_calls.staff import STAFF_CALLS
from tests.operations import get_intended_caller, list_inputs, roll_back_changes, send_call

EXAMPLE_COUNT = 8
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
OPERATIONS = load_operations()
# An operation with no input has one request, which the test of valid calls sends.
CALLERS_AND_OPERATION_IDS = [
    (caller, operation_id)
    for caller, calls in [("owner", CUSTOMER_CALLS), ("staff", STAFF_CALLS)]
    for operation_id in SHARED_CALLS | calls
    if list_inputs(OPERATIONS[operation_id])
]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_path(SCHEMA_PATH)
    schema.app = get_wsgi_application()
    return schema


@pytest.fixture(autouse=True)
def _keep_database_connection():
    """A WSGI request would otherwise close the connection that holds the test's transaction."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


def convert_response(response):
    """Return a response of Django's test client in the form that Schemathesis validates."""
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.headers.items()},
        content=response.getvalue(),
        request=requests.Request(response.wsgi_request.method, "http://testserver").prepare(),
        elapsed=0,
        verify=False,
    )


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_valid_call_gets_its_documented_response(schema, records, operation_id):
    operation, call = OPERATIONS[operation_id], CALL_BUILDERS[operation_id](records)

    response = send_call(operation, call, get_intended_caller(operation, records))

    assert str(response.status_code) in operation.definition["responses"]
    schema.find_operation_by_id(operation_id).validate_response(convert_response(response))


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize(("caller", "operation_id"), CALLERS_AND_OPERATION_IDS)
def test_generated_requests_get_documented_responses(schema, records, caller, operation_id, mode):
    """The path names an existing record, since a generated id would always get a 404."""
    call = CALL_BUILDERS[operation_id](records)
    token = AccessToken.for_user(getattr(records, caller))

    @given(schema.find_operation_by_id(operation_id).as_strategy(generation_mode=mode))
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        case.path_parameters = {name: str(call.record.id) for name in case.path_parameters}
        with roll_back_changes():
            case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)

    check_case()
