import pytest
from drf_spectacular.generators import EndpointEnumerator, SchemaGenerator

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from dev.factories.homes import create_resident
from dev.factories.people import create_staff
from tests.isolation import table
from tests.isolation.helpers import get_outcome
from tests.isolation.table import ACCESS_BY_OPERATION, Access
from tests.operations import send_call

OPERATIONS = load_operations()
# What the owner's neighbours can also read.
SHARED_READS = [
    operation_id
    for operation_id, access in ACCESS_BY_OPERATION.items()
    if access.neighbour in (table.OK, table.OMITS) and OPERATIONS[operation_id].method == "GET"
]


@pytest.fixture
def callers(records, prospect, community, other_community):
    return Access(
        anonymous=None,
        prospect=prospect,
        owner=records.owner,
        neighbour=create_resident(community),
        other_community_resident=create_resident(other_community),
        staff=records.staff,
        other_community_staff=create_staff(other_community),
    )


def test_table_has_every_operation():
    paths = SchemaGenerator().get_schema(public=True)["paths"]
    operation_ids = {row["operationId"] for path in paths.values() for row in path.values()}

    assert set(ACCESS_BY_OPERATION) == set(CALL_BUILDERS) == operation_ids


def test_only_the_payment_webhook_is_outside_the_schema():
    """The webhook's signature check is tested in tests/payments."""
    routes = {
        (method, path.removeprefix("/api/v1").replace("{pk}", "{id}"))
        for path, _, method, _ in EndpointEnumerator().get_api_endpoints()
    }
    documented_routes = {(row.method, row.path_template) for row in OPERATIONS.values()}

    assert routes - documented_routes == {("POST", "/webhooks/payments")}


@pytest.mark.parametrize("operation_id", ACCESS_BY_OPERATION)
def test_each_caller_gets_the_outcome_in_the_table(records, callers, operation_id):
    call = CALL_BUILDERS[operation_id](records)

    outcomes = Access(*(get_outcome(OPERATIONS[operation_id], call, user) for user in callers))

    assert outcomes == ACCESS_BY_OPERATION[operation_id]


@pytest.mark.parametrize("operation_id", SHARED_READS)
def test_neighbour_learns_nothing_about_the_owner(records, community, operation_id):
    call = CALL_BUILDERS[operation_id](records)

    response = send_call(OPERATIONS[operation_id], call, create_resident(community))

    assert records.owner.full_name not in response.text
    assert str(records.owner.id) not in response.text
