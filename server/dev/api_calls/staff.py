"""Operations under `/staff`."""

from typing import Any

from dev.api_calls.base import Call, CallBuilder
from dev.api_calls.records import Records, get_date, get_time_tomorrow
from dev.factories.tenancy import IBAN
from fareej.media.models import MediaContext
from fareej.move_outs.settlements import build_settlement

REASON = {"reason": "As agreed by phone."}
MESSAGE = {"body": "We'll be there after two."}
OFFER = {"annualRent": 125_000_00}
FEE = {"description": "Repainting", "amount": 500_00}
SCHEDULE = {"openTime": "08:00", "closeTime": "22:00", "slotMinutes": 60}


def build_amenity_body(records: Records) -> dict[str, Any]:
    photo_key = records.upload_photo(MediaContext.AMENITY, records.staff)
    return {"name": "Lap pool", "capacity": 6, "photoKey": photo_key, **SCHEDULE}


def build_event_body(records: Records) -> dict[str, Any]:
    return {
        "title": "Morning yoga",
        "body": "Bring a mat.",
        "coverKey": records.upload_photo(MediaContext.ANNOUNCEMENT, records.staff),
        "eventStart": get_time_tomorrow(7),
        "venue": "Central lawn",
    }


def build_closure_period() -> dict[str, Any]:
    return {"start": get_time_tomorrow(8), "end": get_time_tomorrow(12)}


def build_move_out_completion(records: Records) -> Call:
    settlement = build_settlement(lease=records.lease, vacating_date=get_date(0), deductions=[])
    body = {"deductions": [FEE], "expectedBalance": settlement.balance - 500_00}
    return Call(records.create_scheduled_move_out(), body)


STAFF_CALLS: dict[str, CallBuilder] = {
    "listStaffCommunities": lambda records: Call(records.community),
    "getQueue": lambda records: Call(records.create_application()),
    "searchTenancies": lambda records: Call(
        records.lease, query={"search": records.owner.full_name}
    ),
    "getTenancy": lambda records: Call(records.create_move_out().lease),
    # Renting
    "getStaffApplication": lambda records: Call(records.create_application()),
    "approveApplication": lambda records: Call(records.create_application()),
    "rejectApplication": lambda records: Call(records.create_application(), REASON),
    "cancelApprovedLease": lambda records: Call(records.create_approved_lease(), REASON),
    "getStaffMoveIn": lambda records: Call(records.create_move_in()),
    "scheduleMoveIn": lambda records: Call(
        records.create_move_in(), {"scheduledDate": get_date(14)}
    ),
    "rejectMoveIn": lambda records: Call(records.create_move_in(), REASON),
    "handOverKeys": lambda records: Call(
        records.create_move_in(is_scheduled=True), {"isEarlyConfirmed": True}
    ),
    # Renewals
    "getOfferReview": lambda records: Call(records.create_offered_lease()),
    "sendRenewalOffer": lambda records: Call(records.lease, OFFER),
    "reviseRenewalOffer": lambda records: Call(records.create_offered_lease(), OFFER),
    "getRenewalReview": lambda records: Call(records.create_renewal()),
    "approveRenewal": lambda records: Call(records.create_renewal()),
    "rejectRenewal": lambda records: Call(records.create_renewal(), REASON),
    # Move-outs
    "getMoveOutOptions": lambda records: Call(records.lease),
    "recordMoveOut": lambda records: Call(
        records.lease, {"vacatingDate": get_date(10), "iban": IBAN}
    ),
    "getMoveOutReview": lambda records: Call(records.create_move_out()),
    "scheduleMoveOut": lambda records: Call(
        records.create_move_out(), {"vacatingDate": get_date(30)}
    ),
    "rejectMoveOut": lambda records: Call(records.create_move_out(), REASON),
    "rescheduleMoveOut": lambda records: Call(
        records.create_scheduled_move_out(), {"vacatingDate": get_date(5)}
    ),
    "cancelMoveOut": lambda records: Call(records.create_scheduled_move_out(), REASON),
    "previewSettlement": lambda records: Call(
        records.create_scheduled_move_out(), {"deductions": [FEE]}
    ),
    "completeMoveOut": build_move_out_completion,
    # Charges and documents
    "listLeaseCharges": lambda records: Call(records.create_charge().lease),
    "addFee": lambda records: Call(records.lease, {"dueDate": get_date(14), **FEE}),
    "voidCharge": lambda records: Call(records.create_charge(), REASON),
    "getDocumentReview": lambda records: Call(records.create_document()),
    "acceptDocument": lambda records: Call(records.create_document()),
    "rejectDocument": lambda records: Call(records.create_document(), REASON),
    # Tickets
    "listStaffTickets": lambda records: Call(records.create_ticket(assignee=records.staff)),
    "getStaffTicket": lambda records: Call(records.create_ticket()),
    "listTicketAssignees": lambda records: Call(records.create_ticket()),
    "assignTicket": lambda records: Call(records.create_ticket(), {"assigneeId": records.staff.id}),
    "startTicket": lambda records: Call(records.create_ticket()),
    "resolveTicket": lambda records: Call(records.create_ticket()),
    "cancelStaffTicket": lambda records: Call(records.create_ticket(), REASON),
    "listStaffTicketComments": lambda records: Call(records.create_ticket()),
    "addStaffTicketComment": lambda records: Call(records.create_ticket(), MESSAGE),
    # Enquiries
    "listStaffEnquiries": lambda records: Call(records.create_enquiry()),
    "getStaffEnquiry": lambda records: Call(records.create_enquiry()),
    "closeStaffEnquiry": lambda records: Call(records.create_enquiry()),
    "listStaffEnquiryMessages": lambda records: Call(records.create_enquiry()),
    "addStaffEnquiryMessage": lambda records: Call(records.create_enquiry(), MESSAGE),
    # Amenities
    "listStaffAmenities": lambda records: Call(records.create_amenity()),
    "createAmenity": lambda records: Call(
        body={"communityId": records.community.id, **build_amenity_body(records)}
    ),
    "getStaffAmenity": lambda records: Call(records.create_amenity()),
    "updateAmenity": lambda records: Call(records.create_amenity(), build_amenity_body(records)),
    "previewSlots": lambda _: Call(query=SCHEDULE),
    "listDayBookings": lambda records: Call(
        records.create_booking().amenity, query={"date": get_date(1)}
    ),
    "getClosureImpact": lambda records: Call(
        records.create_booking().amenity, query=build_closure_period()
    ),
    "listClosures": lambda records: Call(records.create_closure().amenity),
    "createClosure": lambda records: Call(
        records.create_booking().amenity, build_closure_period() | REASON
    ),
    "deleteClosure": lambda records: Call(records.create_closure()),
    # News
    "listStaffAnnouncements": lambda records: Call(records.create_event()),
    "publishAnnouncement": lambda records: Call(
        body={"communityId": records.community.id, "kind": "event", **build_event_body(records)}
    ),
    "getStaffAnnouncement": lambda records: Call(records.create_event()),
    "updateAnnouncement": lambda records: Call(records.create_event(), build_event_body(records)),
    "deleteAnnouncement": lambda records: Call(records.create_event()),
    "pinAnnouncement": lambda records: Call(records.create_event(), {"isPinned": True}),
    "cancelEvent": lambda records: Call(records.create_event()),
    "listAttendees": lambda records: Call(records.create_event()),
    "getAudience": lambda records: Call(records.lease.community),
}
