"""The push that each staff write queues for the customer."""

import re

import pytest

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from tests.helpers import get_queued_pushes
from tests.operations import apply_call, create_records, list_write_ids

OPERATIONS = load_operations()
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")
# The app route that the push opens, as expo-router names it.
OPERATION_IDS_BY_ROUTE = {
    "/": ["approveApplication", "rejectApplication", "cancelApprovedLease", "handOverKeys"],
    "/leases/[id]/move-in": ["scheduleMoveIn", "rejectMoveIn"],
    "/leases/[id]": ["sendRenewalOffer", "reviseRenewalOffer", "approveRenewal", "rejectRenewal"],
    "/leases/[id]/move-out": [
        "recordMoveOut",
        "scheduleMoveOut",
        "rescheduleMoveOut",
        "rejectMoveOut",
        "cancelMoveOut",
        "completeMoveOut",
    ],
    "/charges/[id]": ["addFee", "voidCharge"],
    "/documents": ["acceptDocument", "rejectDocument"],
    "/requests/[id]": [
        "assignTicket",
        "startTicket",
        "resolveTicket",
        "cancelStaffTicket",
        "addStaffTicketComment",
    ],
    "/enquiries/[id]": ["addStaffEnquiryMessage", "closeStaffEnquiry"],
    "/bookings": ["createClosure"],
    "/news/[id]": ["updateAnnouncement", "cancelEvent"],
    "/news": ["deleteAnnouncement"],
}
ROUTE_BY_OPERATION_ID = {
    operation_id: route
    for route, operation_ids in OPERATION_IDS_BY_ROUTE.items()
    for operation_id in operation_ids
}
STAFF_WRITE_IDS = [name for name in list_write_ids() if OPERATIONS[name].is_for_staff]


def test_only_writes_that_decide_nothing_for_a_customer_have_no_push():
    assert set(STAFF_WRITE_IDS) - set(ROUTE_BY_OPERATION_ID) == {
        "createAmenity",
        "deleteClosure",
        "pinAnnouncement",
        "previewSettlement",
        # A job queues the audience's pushes.
        "publishAnnouncement",
        "updateAmenity",
    }


@pytest.mark.parametrize(("operation_id", "expected_route"), ROUTE_BY_OPERATION_ID.items())
def test_decision_queues_one_push_that_opens_its_screen(community, operation_id, expected_route):
    records = create_records(community)

    apply_call(OPERATIONS[operation_id], CALL_BUILDERS[operation_id](records), records.staff)

    routes = [UUID_PATTERN.sub("[id]", push.route) for push in get_queued_pushes(records.owner)]
    assert routes == [expected_route]
