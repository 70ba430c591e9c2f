"""Who can call each API operation, on a record that belongs to the owner or their community."""

from typing import NamedTuple

# The call succeeds.
OK = "ok"
# The call succeeds, and its response leaves the record out.
OMITS = "omits"


class Access(NamedTuple):
    """Each caller's outcome: `OK`, `OMITS` or the status of the refusal."""

    anonymous: int | str
    prospect: int | str
    owner: int | str
    neighbour: int | str
    other_community_resident: int | str
    staff: int | str
    other_community_staff: int | str


# fmt: off
PUBLIC        = Access(OK,  OK,    OK,  OK,    OK,    OK,  OK)
SIGNED_IN     = Access(401, OK,    OK,  OK,    OK,    OK,  OK)
CUSTOMERS     = Access(401, OK,    OK,  OK,    OK,    403, 403)
RESIDENTS     = Access(401, 404,   OK,  OK,    404,   403, 403)
RESIDENT_LIST = Access(401, OMITS, OK,  OK,    OMITS, 403, 403)
OWNER         = Access(401, 404,   OK,  404,   404,   403, 403)
OWNER_LIST    = Access(401, OMITS, OK,  OMITS, OMITS, 403, 403)
OWNER_FILE    = Access(401, 404,   OK,  404,   404,   OK,  404)
ALL_STAFF     = Access(401, 403,   403, 403,   403,   OK,  OK)
STAFF         = Access(401, 403,   403, 403,   403,   OK,  404)
STAFF_LIST    = Access(401, 403,   403, 403,   403,   OK,  OMITS)
# Each caller deletes their own account, which an open lease prevents.
NO_OPEN_LEASE = Access(401, OK,    OK,  409,   409,   OK,  OK)
# fmt: on

ACCESS_BY_OPERATION = {
    "createSignInChallenge": PUBLIC,
    "signIn": PUBLIC,
    "refreshAccessToken": PUBLIC,
    "signOut": PUBLIC,
    "getMe": SIGNED_IN,
    "updateMe": SIGNED_IN,
    "checkAccountDeletion": SIGNED_IN,
    "deleteAccount": NO_OPEN_LEASE,
    "registerPushToken": SIGNED_IN,
    "listCountries": SIGNED_IN,
    "listCommunities": SIGNED_IN,
    "submitFeedback": SIGNED_IN,
    "uploadMedia": SIGNED_IN,
    "downloadMedia": OWNER_FILE,
    "getHome": OWNER_LIST,
    "listUnits": CUSTOMERS,
    "listUnitCounts": CUSTOMERS,
    "getUnit": CUSTOMERS,
    "previewSchedule": CUSTOMERS,
    "submitApplication": CUSTOMERS,
    "withdrawApplication": OWNER,
    "dismissRejection": OWNER,
    "getMoveIn": OWNER,
    "submitMoveIn": OWNER,
    "listLeases": OWNER_LIST,
    "getLease": OWNER,
    "getRenewalOptions": OWNER,
    "acceptRenewalOffer": OWNER,
    "declineRenewalOffer": OWNER,
    "withdrawRenewal": OWNER,
    "submitMoveOut": OWNER,
    "withdrawMoveOut": OWNER,
    "getDues": OWNER_LIST,
    "listPaidCharges": OWNER_LIST,
    "getCharge": OWNER,
    "payCharge": OWNER,
    "listDocumentSlots": OWNER_LIST,
    "submitDocument": OWNER,
    "listTickets": OWNER_LIST,
    "createTicket": OWNER,
    "getTicket": OWNER,
    "cancelTicket": OWNER,
    "listTicketComments": OWNER,
    "addTicketComment": OWNER,
    "rateTicket": OWNER,
    "reopenTicket": OWNER,
    "listEnquiries": OWNER_LIST,
    "createEnquiry": OWNER,
    "getEnquiry": OWNER,
    "closeEnquiry": OWNER,
    "listEnquiryMessages": OWNER,
    "addEnquiryMessage": OWNER,
    "markEnquiryRead": OWNER,
    "listAmenities": RESIDENT_LIST,
    "getAmenity": RESIDENTS,
    "getBookingOptions": RESIDENTS,
    "listSlots": RESIDENTS,
    "listBookings": OWNER_LIST,
    "createBooking": RESIDENTS,
    "cancelBooking": OWNER,
    "listAnnouncements": RESIDENT_LIST,
    "getAnnouncement": RESIDENTS,
    "getCalendarFile": RESIDENTS,
    "markAnnouncementRead": RESIDENTS,
    "createRsvp": RESIDENTS,
    "withdrawRsvp": RESIDENTS,
    "listStaffCommunities": STAFF_LIST,
    "getQueue": STAFF_LIST,
    "searchTenancies": STAFF_LIST,
    "getTenancy": STAFF,
    "getStaffApplication": STAFF,
    "approveApplication": STAFF,
    "rejectApplication": STAFF,
    "cancelApprovedLease": STAFF,
    "getStaffMoveIn": STAFF,
    "scheduleMoveIn": STAFF,
    "rejectMoveIn": STAFF,
    "handOverKeys": STAFF,
    "getOfferReview": STAFF,
    "sendRenewalOffer": STAFF,
    "reviseRenewalOffer": STAFF,
    "getRenewalReview": STAFF,
    "approveRenewal": STAFF,
    "rejectRenewal": STAFF,
    "getMoveOutOptions": STAFF,
    "recordMoveOut": STAFF,
    "getMoveOutReview": STAFF,
    "scheduleMoveOut": STAFF,
    "rejectMoveOut": STAFF,
    "rescheduleMoveOut": STAFF,
    "cancelMoveOut": STAFF,
    "previewSettlement": STAFF,
    "completeMoveOut": STAFF,
    "listLeaseCharges": STAFF,
    "addFee": STAFF,
    "voidCharge": STAFF,
    "getDocumentReview": STAFF,
    "acceptDocument": STAFF,
    "rejectDocument": STAFF,
    "listStaffTickets": STAFF_LIST,
    "getStaffTicket": STAFF,
    "listTicketAssignees": STAFF,
    "assignTicket": STAFF,
    "startTicket": STAFF,
    "resolveTicket": STAFF,
    "cancelStaffTicket": STAFF,
    "listStaffTicketComments": STAFF,
    "addStaffTicketComment": STAFF,
    "listStaffEnquiries": STAFF_LIST,
    "getStaffEnquiry": STAFF,
    "closeStaffEnquiry": STAFF,
    "listStaffEnquiryMessages": STAFF,
    "addStaffEnquiryMessage": STAFF,
    "listStaffAmenities": STAFF_LIST,
    "createAmenity": STAFF,
    "getStaffAmenity": STAFF,
    "updateAmenity": STAFF,
    "previewSlots": ALL_STAFF,
    "listDayBookings": STAFF,
    "getClosureImpact": STAFF,
    "listClosures": STAFF,
    "createClosure": STAFF,
    "deleteClosure": STAFF,
    "listStaffAnnouncements": STAFF_LIST,
    "publishAnnouncement": STAFF,
    "getStaffAnnouncement": STAFF,
    "updateAnnouncement": STAFF,
    "deleteAnnouncement": STAFF,
    "pinAnnouncement": STAFF,
    "cancelEvent": STAFF,
    "listAttendees": STAFF,
    "getAudience": STAFF,
}
