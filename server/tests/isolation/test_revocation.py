"""Access is read from the database on each request. WebSocket hints are tested in tests/live."""

import re
from uuid import uuid4

import pytest
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import RefreshToken

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from fareej.accounts.models import User
from fareej.back_office.services.staff import set_staff_access
from tests.helpers import ApiClient
from tests.isolation.helpers import get_outcome
from tests.isolation.table import ACCESS_BY_OPERATION, OK

OPERATIONS = load_operations()
COMMUNITY_OPERATION_IDS = [
    operation_id
    for operation_id, access in ACCESS_BY_OPERATION.items()
    if access.staff != access.other_community_staff
]


def remove_assignments(staff, *, is_staff):
    administrator = User.objects.create_superuser("admin", password=None)
    set_staff_access(
        administrator=administrator, user_id=staff.id, is_staff=is_staff, communities=[]
    )


def get_statuses(access_token, operations):
    """Return the distinct statuses of `operations`, each called with `access_token`."""
    client = APIClient(headers={"Authorization": f"Bearer {access_token}"})
    statuses = set()
    for operation in operations:
        path = re.sub(r"\{\w+\}", str(uuid4()), operation.path_template)
        statuses.add(client.generic(operation.method, f"/api/v1{path}").status_code)
    return statuses


@pytest.mark.parametrize("operation_id", COMMUNITY_OPERATION_IDS)
def test_removed_assignment_applies_to_the_next_request(records, operation_id):
    operation, call = OPERATIONS[operation_id], CALL_BUILDERS[operation_id](records)
    assert get_outcome(operation, call, records.staff) == OK

    remove_assignments(records.staff, is_staff=True)

    expected_outcome = ACCESS_BY_OPERATION[operation_id].other_community_staff
    assert get_outcome(operation, call, records.staff) == expected_outcome


def test_removed_role_applies_to_an_existing_token(staff):
    access_token = RefreshToken.for_user(staff).access_token

    remove_assignments(staff, is_staff=False)

    staff_operations = [row for row in OPERATIONS.values() if row.is_for_staff]
    assert get_statuses(access_token, staff_operations) == {403}


def test_deleted_account_cannot_use_its_access_token(prospect):
    access_token = RefreshToken.for_user(prospect).access_token

    ApiClient(prospect).delete("/me")

    private_operations = [
        OPERATIONS[operation_id]
        for operation_id, access in ACCESS_BY_OPERATION.items()
        if access.anonymous != OK
    ]
    assert get_statuses(access_token, private_operations) == {401}


def test_deleted_account_cannot_use_its_refresh_token(prospect):
    refresh_token = str(RefreshToken.for_user(prospect))

    ApiClient(prospect).delete("/me")

    assert ApiClient().post("/auth/refresh", {"refresh": refresh_token}).status_code == 401
