"""Operations of prospects and residents."""

from dev.api_calls.base import Call, CallBuilder
from dev.api_calls.records import Records, get_date, get_time_tomorrow
from dev.factories.payments import pay_charge
from dev.factories.tenancy import IBAN
from fareej.media.models import MediaContext
from fareej.tickets.models import TicketStatus

MESSAGE = {"body": "Could you come after two?"}


def build_application(records: Records) -> Call:
    terms = {"startDate": get_date(14), "instalments": 4, "occupants": 2}
    return Call(body={"unitId": records.available_unit.id, **terms})


def build_move_in(records: Records) -> Call:
    lease = records.create_approved_lease()
    confirmations = {"hasArrangedUtilities": True, "hasSignedContract": True}
    return Call(lease, {"requestedDate": lease.start_date, **confirmations})


def build_contract(records: Records) -> Call:
    file_key = records.upload_photo(MediaContext.DOCUMENT, records.owner)
    return Call(body={"type": "contract", "fileKey": file_key, "leaseId": records.lease.id})


def build_ticket(records: Records) -> Call:
    body = {
        "leaseId": records.lease.id,
        "scope": "unit",
        "category": "plumbing",
        "description": "The kitchen tap is dripping.",
        "photoKeys": [records.upload_photo(MediaContext.TICKET, records.owner)],
        "visitWindow": "morning",
    }
    return Call(body=body)


def build_booking(records: Records) -> Call:
    return Call(body={"amenityId": records.create_amenity().id, "start": get_time_tomorrow(10)})


CUSTOMER_CALLS: dict[str, CallBuilder] = {
    "getHome": lambda records: Call(records.create_ticket()),
    # Renting
    "listUnits": lambda records: Call(records.available_unit),
    "listUnitCounts": lambda records: Call(records.available_unit.community),
    "getUnit": lambda records: Call(records.available_unit),
    "previewSchedule": lambda records: Call(
        records.available_unit, query={"startDate": get_date(14), "instalments": 4}
    ),
    "submitApplication": build_application,
    "withdrawApplication": lambda records: Call(records.create_application()),
    "dismissRejection": lambda records: Call(records.create_rejected_application()),
    "getMoveIn": lambda records: Call(records.create_move_in().lease),
    "submitMoveIn": build_move_in,
    # Tenancy
    "listLeases": lambda records: Call(records.lease),
    "getLease": lambda records: Call(records.create_move_out().lease),
    "getRenewalOptions": lambda records: Call(records.create_offered_lease()),
    "acceptRenewalOffer": lambda records: Call(
        records.create_offered_lease(), {"instalments": 4, "expectedAnnualRent": 124_000_00}
    ),
    "declineRenewalOffer": lambda records: Call(records.create_offered_lease()),
    "withdrawRenewal": lambda records: Call(records.create_renewal().previous_lease),
    "submitMoveOut": lambda records: Call(
        records.lease, {"vacatingDate": get_date(30), "iban": IBAN}
    ),
    "withdrawMoveOut": lambda records: Call(records.create_move_out().lease),
    # Payments and documents
    "getDues": lambda records: Call(records.create_charge()),
    "listPaidCharges": lambda records: Call(pay_charge(records.create_charge())),
    "getCharge": lambda records: Call(pay_charge(records.create_charge())),
    "payCharge": lambda records: Call(records.create_charge()),
    "listDocumentSlots": lambda records: Call(records.create_document()),
    "submitDocument": build_contract,
    # Tickets
    "listTickets": lambda records: Call(records.create_ticket()),
    "createTicket": build_ticket,
    "getTicket": lambda records: Call(records.create_ticket()),
    "cancelTicket": lambda records: Call(records.create_ticket()),
    "listTicketComments": lambda records: Call(records.create_ticket()),
    "addTicketComment": lambda records: Call(records.create_ticket(), MESSAGE),
    "rateTicket": lambda records: Call(
        records.create_ticket(status=TicketStatus.RESOLVED), {"rating": 5}
    ),
    "reopenTicket": lambda records: Call(
        records.create_ticket(status=TicketStatus.RESOLVED), MESSAGE
    ),
    # Enquiries
    "listEnquiries": lambda records: Call(records.create_enquiry()),
    "createEnquiry": lambda records: Call(
        body={"subject": "Parking", "leaseId": records.lease.id, **MESSAGE}
    ),
    "getEnquiry": lambda records: Call(records.create_enquiry()),
    "closeEnquiry": lambda records: Call(records.create_enquiry()),
    "listEnquiryMessages": lambda records: Call(records.create_enquiry()),
    "addEnquiryMessage": lambda records: Call(records.create_enquiry(), MESSAGE),
    "markEnquiryRead": lambda records: Call(records.create_enquiry()),
    # Amenities
    "listAmenities": lambda records: Call(records.create_amenity()),
    "getAmenity": lambda records: Call(records.create_amenity()),
    "getBookingOptions": lambda records: Call(records.create_amenity()),
    "listSlots": lambda records: Call(
        records.create_booking().amenity, query={"date": get_date(1)}
    ),
    "listBookings": lambda records: Call(records.create_booking()),
    "createBooking": build_booking,
    "cancelBooking": lambda records: Call(records.create_booking()),
    # News
    "listAnnouncements": lambda records: Call(records.create_event()),
    "getAnnouncement": lambda records: Call(records.create_event()),
    "getCalendarFile": lambda records: Call(records.create_event()),
    "markAnnouncementRead": lambda records: Call(records.create_event()),
    "createRsvp": lambda records: Call(records.create_event(has_rsvp=False)),
    "withdrawRsvp": lambda records: Call(records.create_event()),
}
