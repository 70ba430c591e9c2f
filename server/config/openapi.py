"""drf-spectacular's settings."""

ENUM_PATHS = [
    "fareej.accounts.models.Role",
    "fareej.amenities.availability.SlotStatus",
    "fareej.amenities.models.BookingStatus",
    "fareej.communities.models.UnitStatus",
    "fareej.decisions.models.DecisionAction",
    "fareej.documents.models.DocumentStatus",
    "fareej.documents.models.DocumentType",
    "fareej.documents.models.DocumentValidity",
    "fareej.enquiries.models.EnquiryStatus",
    "fareej.leases.models.LeaseStatus",
    "fareej.leases.models.MoveStatus",
    "fareej.leases.models.MoveType",
    "fareej.media.models.MediaContext",
    "fareej.news.models.AnnouncementKind",
    "fareej.payments.models.ChargeKind",
    "fareej.payments.models.ChargeStatus",
    "fareej.payments.models.PaymentStatus",
    "fareej.tickets.models.TicketCategory",
    "fareej.tickets.models.TicketScope",
    "fareej.tickets.models.TicketStatus",
    "fareej.tickets.models.VisitWindow",
]

SPECTACULAR_SETTINGS = {
    "TITLE": "Fareej API",
    "VERSION": "1",
    "DESCRIPTION": "Amounts are integer fils. Dates follow the Asia/Dubai calendar.",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {path.rpartition(".")[2]: path for path in ENUM_PATHS},
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}
