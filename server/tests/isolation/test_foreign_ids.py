"""A valid call in which one id is replaced with the id of another community's record or file."""

from dataclasses import replace
from functools import reduce
from operator import getitem

import pytest

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from tests.isolation.helpers import get_outcome
from tests.isolation.table import OK, OMITS
from tests.operations import create_records, get_intended_caller, list_inputs, replace_input

OPERATIONS = load_operations()
ID_INPUTS = {
    (operation_id, request_input.name): request_input
    for operation_id, operation in OPERATIONS.items()
    for request_input in list_inputs(operation)
    if request_input.schema.get("format") == "uuid"
}
BODY_ID_STATUSES = {
    ("assignTicket", "assigneeId"): 400,
    ("createAmenity", "communityId"): 404,
    ("createAmenity", "photoKey"): 400,
    ("createBooking", "amenityId"): 404,
    ("createEnquiry", "leaseId"): 404,
    ("createTicket", "leaseId"): 404,
    ("createTicket", "photoKeys.0"): 400,
    ("publishAnnouncement", "communityId"): 404,
    ("publishAnnouncement", "coverKey"): 400,
    ("submitDocument", "fileKey"): 400,
    ("submitDocument", "leaseId"): 404,
    ("updateAmenity", "photoKey"): 400,
    ("updateAnnouncement", "coverKey"): 400,
}
STAFF_FILTERS = [
    ("getQueue", "communityId"),
    ("listStaffAmenities", "communityId"),
    ("listStaffAnnouncements", "communityId"),
    ("listStaffTickets", "assigneeId"),
    ("listStaffTickets", "communityId"),
]
# Any customer can browse, apply to or ask any community.
PUBLIC_IDS = [
    ("createEnquiry", "communityId"),
    ("listUnitCounts", "communityId"),
    ("listUnits", "communityId"),
    ("submitApplication", "unitId"),
]


@pytest.fixture
def foreign_records(other_community):
    return create_records(other_community)


def test_every_id_in_a_body_or_query_is_listed():
    assert set(ID_INPUTS) == {*BODY_ID_STATUSES, *STAFF_FILTERS, *PUBLIC_IDS}


@pytest.mark.parametrize(("operation_id", "name"), BODY_ID_STATUSES)
def test_foreign_id_in_a_body_is_refused(records, foreign_records, operation_id, name):
    operation, request_input = OPERATIONS[operation_id], ID_INPUTS[operation_id, name]
    foreign_body = CALL_BUILDERS[operation_id](foreign_records).body
    foreign_id = reduce(getitem, request_input.path, foreign_body)
    call = replace_input(CALL_BUILDERS[operation_id](records), request_input, foreign_id)

    outcome = get_outcome(operation, call, get_intended_caller(operation, records))

    assert outcome == BODY_ID_STATUSES[operation_id, name]


@pytest.mark.parametrize(("operation_id", "name"), STAFF_FILTERS)
def test_filter_does_not_widen_the_scope_of_staff(records, foreign_records, operation_id, name):
    ids = {"communityId": foreign_records.community.id, "assigneeId": foreign_records.staff.id}
    call = replace(CALL_BUILDERS[operation_id](foreign_records), query={name: ids[name]})

    outcomes = [
        get_outcome(OPERATIONS[operation_id], call, staff)
        for staff in (foreign_records.staff, records.staff)
    ]

    assert outcomes == [OK, OMITS]
