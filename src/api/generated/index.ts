/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import { sendRequest } from '../client';
export interface Amenity {
  readonly id: string;
  readonly communityId: string;
  readonly communityName: string;
  readonly name: string;
  /** @nullable */
  readonly photoKey: string | null;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  readonly openTime: string;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  readonly closeTime: string;
  readonly slotMinutes: number;
  readonly gapMinutes: number;
  readonly capacity: number;
}

export interface AmenityDetailsRequest {
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  openTime: string;
  /**
   * A value at or before the opening time means the next day.
   * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
   */
  closeTime: string;
  /**
   * @minimum 15
   * @maximum 720
   */
  slotMinutes: number;
  /**
   * @minimum 0
   * @maximum 240
   */
  gapMinutes?: number;
  /**
   * @minLength 1
   * @maxLength 60
   */
  name: string;
  /** @nullable */
  photoKey?: string | null;
  /**
   * @minimum 1
   * @maximum 500
   */
  capacity: number;
}

export interface Announcement {
  readonly id: string;
  readonly community: Community;
  readonly kind: AnnouncementKind;
  readonly title: string;
  readonly body: string;
  /** @nullable */
  readonly coverKey: string | null;
  readonly isPinned: boolean;
  readonly publishedAt: string;
  /** @nullable */
  readonly eventStart: string | null;
  /** @nullable */
  readonly eventEnd: string | null;
  readonly venue: string;
  /** @nullable */
  readonly capacity: number | null;
  readonly rsvpCount: number;
  /** @nullable */
  readonly remainingCapacity: number | null;
  readonly isCancelled: boolean;
  readonly isUnread: boolean;
  readonly hasRsvp: boolean;
}

export interface AnnouncementContentRequest {
  /**
   * @minLength 1
   * @maxLength 120
   */
  title: string;
  /**
   * @minLength 1
   * @maxLength 5000
   */
  body: string;
  isPinned?: boolean;
  /** @nullable */
  coverKey?: string | null;
  /** @nullable */
  eventStart?: string | null;
  /** @nullable */
  eventEnd?: string | null;
  /** @maxLength 100 */
  venue?: string;
  /**
   * @minimum 1
   * @maximum 100000
   * @nullable
   */
  capacity?: number | null;
}

export type AnnouncementKind = typeof AnnouncementKind[keyof typeof AnnouncementKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AnnouncementKind = {
  notice: 'notice',
  event: 'event',
} as const;

export type ApiErrorBodyFieldErrors = {[key: string]: string};

export interface ApiErrorBody {
  code: string;
  message: string;
  fieldErrors: ApiErrorBodyFieldErrors;
}

export interface Assignee {
  readonly id: string;
  readonly fullName: string;
}

export interface Attendee {
  readonly id: string;
  readonly user: Person;
  readonly createdAt: string;
}

export interface Audience {
  readerCount: number;
  /** Readers who have not muted new posts. */
  notifiedCount: number;
}

/**
 * Needs `select_related("amenity__community")`.
 */
export interface Booking {
  readonly id: string;
  readonly amenityId: string;
  readonly amenityName: string;
  readonly communityName: string;
  readonly start: string;
  readonly end: string;
  readonly status: BookingStatus;
  readonly closureReason: string;
  readonly cancellationDeadline: string;
}

export interface BookingOptions {
  bookableDates: string[];
  hasReachedBookingLimit: boolean;
}

export type BookingStatus = typeof BookingStatus[keyof typeof BookingStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BookingStatus = {
  confirmed: 'confirmed',
  cancelled: 'cancelled',
} as const;

export interface CalendarFile {
  /** An RFC 5545 file. */
  content: string;
}

/**
 * Needs `select_related("lease")`, unless the charges come from `lease.charges`.
 */
export interface Charge {
  readonly id: string;
  readonly leaseId: string;
  readonly kind: ChargeKind;
  readonly status: ChargeStatus;
  readonly title: string;
  readonly amount: number;
  readonly dueDate: string;
  /** @nullable */
  readonly paidAt: string | null;
  readonly failureMessage: string;
  readonly voidReason: string;
}

/**
 * A row of `get_own_charges`.
 */
export interface ChargeDetail {
  readonly id: string;
  readonly leaseId: string;
  readonly kind: ChargeKind;
  readonly status: ChargeStatus;
  readonly title: string;
  readonly amount: number;
  readonly dueDate: string;
  /** @nullable */
  readonly paidAt: string | null;
  readonly failureMessage: string;
  readonly voidReason: string;
  readonly unitName: string;
  readonly isAwaitingDeposit: boolean;
  /** @nullable */
  readonly failedAt: string | null;
  /** @nullable */
  readonly receiptNumber: string | null;
  readonly refunds: readonly Refund[];
}

export type ChargeKind = typeof ChargeKind[keyof typeof ChargeKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChargeKind = {
  deposit: 'deposit',
  rent: 'rent',
  fee: 'fee',
} as const;

export type ChargeStatus = typeof ChargeStatus[keyof typeof ChargeStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChargeStatus = {
  due: 'due',
  processing: 'processing',
  paid: 'paid',
  void: 'void',
} as const;

export interface Closure {
  readonly id: string;
  readonly start: string;
  readonly end: string;
  readonly reason: string;
}

export interface ClosureImpact {
  /** Bookings that the closure would cancel. */
  bookingCount: number;
}

export interface Community {
  readonly id: string;
  readonly name: string;
  readonly lat: number;
  readonly lng: number;
}

export interface Country {
  code: string;
  name: string;
}

export interface DateWindow {
  earliestDate: string;
  latestDate: string;
}

export interface Decision {
  readonly id: string;
  readonly subjectId: string;
  readonly action: DecisionAction;
  readonly reason: string;
  readonly staffName: string;
  readonly createdAt: string;
}

export type DecisionAction = typeof DecisionAction[keyof typeof DecisionAction];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DecisionAction = {
  approved: 'approved',
  rejected: 'rejected',
  scheduled: 'scheduled',
  completed: 'completed',
  cancelled: 'cancelled',
  created: 'created',
  voided: 'voided',
} as const;

export interface DeductionsRequest {
  /** @maxItems 20 */
  deductions: SettlementLineRequest[];
}

export type DeletionBlocker = typeof DeletionBlocker[keyof typeof DeletionBlocker];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeletionBlocker = {
  open_application: 'open_application',
  open_lease: 'open_lease',
  unpaid_charge: 'unpaid_charge',
  unsent_refund: 'unsent_refund',
} as const;

export interface DeletionCheck {
  blockers: DeletionBlocker[];
}

export interface Deposit {
  readonly id: string;
  readonly status: ChargeStatus;
}

/**
 * Needs `select_related("file")`.
 */
export interface Document {
  readonly id: string;
  readonly type: DocumentType;
  /** @nullable */
  readonly leaseId: string | null;
  readonly file: MediaFile;
  readonly status: DocumentStatus;
  /** @nullable */
  readonly expiryDate: string | null;
  readonly validity: DocumentValidity;
  readonly note: string;
  readonly createdAt: string;
}

/**
 * @nullable
 */
export type DocumentReviewDecision = Decision | null;

export interface DocumentReview {
  document: Document;
  owner: Person;
  ownerNationality: string;
  /** @nullable */
  decision: DocumentReviewDecision;
}

/**
 * @nullable
 */
export type DocumentSlotGoverningDocument = Document | null;

/**
 * @nullable
 */
export type DocumentSlotRejectedDocument = Document | null;

export interface DocumentSlot {
  type: DocumentType;
  /** @nullable */
  leaseId: string | null;
  /** @nullable */
  unitCode: string | null;
  /** @nullable */
  governingDocument: DocumentSlotGoverningDocument;
  /** @nullable */
  rejectedDocument: DocumentSlotRejectedDocument;
}

export type DocumentStatus = typeof DocumentStatus[keyof typeof DocumentStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentStatus = {
  pending: 'pending',
  accepted: 'accepted',
  rejected: 'rejected',
} as const;

export type DocumentType = typeof DocumentType[keyof typeof DocumentType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentType = {
  passport: 'passport',
  visa: 'visa',
  emirates_id: 'emirates_id',
  contract: 'contract',
  other: 'other',
} as const;

export type DocumentValidity = typeof DocumentValidity[keyof typeof DocumentValidity];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentValidity = {
  valid: 'valid',
  expiring: 'expiring',
  expired: 'expired',
} as const;

export interface Dues {
  charges: OwnCharge[];
  schedules: RentSchedule[];
  refunds: Refund[];
}

export interface Enquiry {
  readonly id: string;
  readonly subject: string;
  readonly status: EnquiryStatus;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  readonly lastMessageAt: string;
  readonly lastMessagePreview: string;
  readonly isUnread: boolean;
}

export type EnquiryStatus = typeof EnquiryStatus[keyof typeof EnquiryStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EnquiryStatus = {
  open: 'open',
  answered: 'answered',
  closed: 'closed',
} as const;

export interface Feedback {
  readonly id: string;
  readonly rating: number;
  readonly comment: string;
  readonly createdAt: string;
}

export interface HandoverRequest {
  /** Required for a handover before the lease's start date. */
  isEarlyConfirmed?: boolean;
}

export interface HistoryEntry {
  subjectTitle: string;
  decision: Decision;
}

export interface Home {
  leaseCards: LeaseCard[];
  /** The sum of `dueCharges` not yet processing. */
  amountDue: number;
  /** Unpaid, and overdue or due in 30 days. */
  dueCharges: Charge[];
  /** The newest three. */
  openTickets: TicketSummary[];
  /** The first three of the feed. */
  announcements: Announcement[];
  unreadAnnouncementCount: number;
  unreadEnquiryCount: number;
  /** The newest of each type, rejected or not. */
  identityDocuments: IdentityDocument[];
}

export interface IdentityDocument {
  type: DocumentType;
  status: DocumentStatus;
  validity: DocumentValidity;
  /** @nullable */
  expiryDate: string | null;
}

export interface Instalment {
  dueDate: string;
  amount: number;
}

/**
 * Needs `select_related("unit__community")`.
 */
export interface Lease {
  readonly id: string;
  readonly unit: UnitSummary;
  readonly status: LeaseStatus;
  readonly startDate: string;
  readonly endDate: string;
  readonly annualRent: number;
  readonly depositAmount: number;
  readonly instalments: number;
  readonly occupants: number;
  /** @nullable */
  readonly previousLeaseId: string | null;
  readonly createdAt: string;
  /** @nullable */
  readonly approvedAt: string | null;
  /** @nullable */
  readonly depositDeadlineDate: string | null;
  readonly rejectReason: string;
  readonly cancelReason: string;
}

/**
 * @nullable
 */
export type LeaseCardMoveRequest = MoveRequest | null;

/**
 * @nullable
 */
export type LeaseCardRenewalStage = RenewalStage | null;

export interface LeaseCard {
  lease: Lease;
  /** @nullable */
  moveRequest: LeaseCardMoveRequest;
  /** @nullable */
  renewalStage: LeaseCardRenewalStage;
}

/**
 * @nullable
 */
export type LeaseDetailOffer = RenewalOffer | null;

/**
 * @nullable
 */
export type LeaseDetailRenewal = Renewal | null;

/**
 * @nullable
 */
export type LeaseDetailMoveOut = MoveOut | null;

/**
 * A lease with its offer and latest renewal. Needs `select_related("renewal_offer")`.
 */
export interface LeaseDetail {
  readonly lease: Lease;
  /** @nullable */
  readonly offer: LeaseDetailOffer;
  /** @nullable */
  readonly renewal: LeaseDetailRenewal;
  readonly nextTerm: Term;
  readonly renewalWindowStartDate: string;
  readonly schedule: readonly ScheduleRow[];
  /** @nullable */
  readonly moveOut: LeaseDetailMoveOut;
  readonly earliestMoveOutDate: string;
}

export type LeaseStatus = typeof LeaseStatus[keyof typeof LeaseStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LeaseStatus = {
  applied: 'applied',
  approved: 'approved',
  active: 'active',
  renewal_pending: 'renewal_pending',
  ended: 'ended',
  rejected: 'rejected',
  cancelled: 'cancelled',
} as const;

export type MediaContext = typeof MediaContext[keyof typeof MediaContext];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaContext = {
  unit: 'unit',
  amenity: 'amenity',
  announcement: 'announcement',
  ticket: 'ticket',
  document: 'document',
} as const;

export interface MediaFile {
  readonly fileKey: string;
  readonly name: string;
  readonly mimeType: string;
  readonly sizeBytes: number;
}

/**
 * A ticket comment or an enquiry message. Needs `select_related("author")`.
 */
export interface Message {
  id: string;
  authorId: string;
  authorName: string;
  body: string;
  createdAt: string;
}

export interface MoveInDateRequest {
  scheduledDate: string;
}

/**
 * @nullable
 */
export type MoveInPlanDeposit = Deposit | null;

/**
 * The latest move-in request.
 * @nullable
 */
export type MoveInPlanMoveRequest = MoveRequest | null;

export interface MoveInPlan {
  lease: Lease;
  /** @nullable */
  deposit: MoveInPlanDeposit;
  /**
   * The latest move-in request.
   * @nullable
   */
  moveRequest: MoveInPlanMoveRequest;
  keyCollectionWindow: DateWindow;
}

/**
 * @nullable
 */
export type MoveOutSettlement = Settlement | null;

export interface MoveOut {
  readonly id: string;
  readonly type: MoveType;
  readonly status: MoveStatus;
  readonly requestedDate: string;
  /** @nullable */
  readonly scheduledDate: string | null;
  /** @nullable */
  readonly completedAt: string | null;
  readonly rejectReason: string;
  readonly createdAt: string;
  readonly vacatingDate: string;
  readonly maskedIban: string;
  /** @nullable */
  readonly settlement: MoveOutSettlement;
}

export interface MoveOutCompletionRequest {
  /** @maxItems 20 */
  deductions: SettlementLineRequest[];
  /**
   * The balance of the confirmed preview.
   * @minimum -1000000000000
   * @maximum 1000000000000
   */
  expectedBalance: number;
}

/**
 * What staff need before they record a move-out.
 */
export interface MoveOutOptions {
  readonly lease: Lease;
  readonly resident: Person;
  readonly earliestVacatingDate: string;
  readonly latestVacatingDate: string;
  /** @nullable */
  readonly openMoveOutId: string | null;
  /** @nullable */
  readonly pendingRenewalId: string | null;
}

export interface MoveOutReview {
  readonly moveOut: MoveOut;
  readonly tenancy: MoveOutTenancy;
  readonly decisions: readonly Decision[];
}

/**
 * A lease with the vacating dates that staff can choose.
 */
export interface MoveOutTenancy {
  readonly lease: Lease;
  readonly resident: Person;
  readonly earliestVacatingDate: string;
  readonly latestVacatingDate: string;
}

export interface MoveRequest {
  readonly id: string;
  readonly type: MoveType;
  readonly status: MoveStatus;
  readonly requestedDate: string;
  /** @nullable */
  readonly scheduledDate: string | null;
  /** @nullable */
  readonly completedAt: string | null;
  readonly rejectReason: string;
  readonly createdAt: string;
}

export type MoveStatus = typeof MoveStatus[keyof typeof MoveStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MoveStatus = {
  submitted: 'submitted',
  scheduled: 'scheduled',
  completed: 'completed',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
} as const;

export type MoveType = typeof MoveType[keyof typeof MoveType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MoveType = {
  in: 'in',
  out: 'out',
} as const;

export interface NewAmenityRequest {
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  openTime: string;
  /**
   * A value at or before the opening time means the next day.
   * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
   */
  closeTime: string;
  /**
   * @minimum 15
   * @maximum 720
   */
  slotMinutes: number;
  /**
   * @minimum 0
   * @maximum 240
   */
  gapMinutes?: number;
  /**
   * @minLength 1
   * @maxLength 60
   */
  name: string;
  /** @nullable */
  photoKey?: string | null;
  /**
   * @minimum 1
   * @maximum 500
   */
  capacity: number;
  communityId: string;
}

export interface NewAnnouncementRequest {
  /**
   * @minLength 1
   * @maxLength 120
   */
  title: string;
  /**
   * @minLength 1
   * @maxLength 5000
   */
  body: string;
  isPinned?: boolean;
  /** @nullable */
  coverKey?: string | null;
  /** @nullable */
  eventStart?: string | null;
  /** @nullable */
  eventEnd?: string | null;
  /** @maxLength 100 */
  venue?: string;
  /**
   * @minimum 1
   * @maximum 100000
   * @nullable
   */
  capacity?: number | null;
  communityId: string;
  kind: AnnouncementKind;
}

export interface NewApplicationRequest {
  startDate: string;
  /**
   * @minimum 1
   * @maximum 12
   */
  instalments: number;
  unitId: string;
  /**
   * @minimum 1
   * @maximum 12
   */
  occupants: number;
}

export interface NewBookingRequest {
  amenityId: string;
  start: string;
}

export interface NewClosureRequest {
  start: string;
  end: string;
  /**
   * @minLength 1
   * @maxLength 120
   */
  reason: string;
}

export interface NewDocumentRequest {
  type: DocumentType;
  fileKey: string;
  /** @nullable */
  leaseId?: string | null;
  /** @nullable */
  expiryDate?: string | null;
}

/**
 * Takes exactly one of `leaseId` and `communityId`.
 */
export interface NewEnquiryRequest {
  /**
   * @minLength 1
   * @maxLength 2000
   */
  body: string;
  /**
   * @minLength 1
   * @maxLength 120
   */
  subject: string;
  leaseId?: string;
  communityId?: string;
}

export interface NewFeeRequest {
  /**
   * @minimum 1
   * @maximum 9999999999
   */
  amount: number;
  /**
   * @minLength 1
   * @maxLength 100
   */
  description: string;
  dueDate: string;
}

export interface NewFeedbackRequest {
  /**
   * @minimum 1
   * @maximum 5
   */
  rating: number;
  /** @maxLength 1000 */
  comment?: string;
}

export interface NewMessageRequest {
  /**
   * @minLength 1
   * @maxLength 2000
   */
  body: string;
}

export interface NewMoveInRequest {
  requestedDate: string;
  hasArrangedUtilities: boolean;
  hasSignedContract: boolean;
}

export interface NewMoveOutRequest {
  vacatingDate: string;
  /**
   * @minLength 1
   * @maxLength 60
   */
  iban: string;
}

export interface NewTicketRequest {
  leaseId: string;
  scope: TicketScope;
  category: TicketCategory;
  /**
   * @minLength 10
   * @maxLength 1000
   */
  description: string;
  /** @maxItems 5 */
  photoKeys: string[];
  visitWindow: VisitWindow;
}

export interface OfferAcceptanceRequest {
  /**
   * @minimum 1
   * @maximum 12
   */
  instalments: number;
  /**
   * The offered rent that the resident saw.
   * @minimum 1
   * @maximum 9999999999
   */
  expectedAnnualRent: number;
}

export interface OfferRentRequest {
  /**
   * @minimum 100000
   * @maximum 9999999999
   */
  annualRent: number;
}

/**
 * @nullable
 */
export type OfferReviewOffer = RenewalOffer | null;

/**
 * @nullable
 */
export type OfferReviewRenewal = Renewal | null;

/**
 * A lease with its offer and latest renewal. Needs `select_related("renewal_offer")`.
 */
export interface OfferReview {
  readonly lease: Lease;
  /** @nullable */
  readonly offer: OfferReviewOffer;
  /** @nullable */
  readonly renewal: OfferReviewRenewal;
  readonly nextTerm: Term;
  readonly renewalWindowStartDate: string;
  readonly standing: ResidentStanding;
  readonly listedAnnualRent: number;
  readonly offerWindowStartDate: string;
  /** @nullable */
  readonly openMoveOutId: string | null;
  readonly decisions: readonly Decision[];
}

/**
 * A row of `get_own_charges`.
 */
export interface OwnCharge {
  readonly id: string;
  readonly leaseId: string;
  readonly kind: ChargeKind;
  readonly status: ChargeStatus;
  readonly title: string;
  readonly amount: number;
  readonly dueDate: string;
  /** @nullable */
  readonly paidAt: string | null;
  readonly failureMessage: string;
  readonly voidReason: string;
  readonly unitName: string;
  readonly isAwaitingDeposit: boolean;
  /** @nullable */
  readonly failedAt: string | null;
  /** @nullable */
  readonly receiptNumber: string | null;
}

export interface PaginatedAnnouncementList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Announcement[];
}

export interface PaginatedAttendeeList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Attendee[];
}

export interface PaginatedBookingList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Booking[];
}

export interface PaginatedEnquiryList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Enquiry[];
}

export interface PaginatedLeaseList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Lease[];
}

export interface PaginatedMessageList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: Message[];
}

export interface PaginatedOwnChargeList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: OwnCharge[];
}

export interface PaginatedStaffAmenityList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: StaffAmenity[];
}

export interface PaginatedStaffAnnouncementList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: StaffAnnouncement[];
}

export interface PaginatedStaffBookingList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: StaffBooking[];
}

export interface PaginatedStaffEnquiryList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: StaffEnquiry[];
}

export interface PaginatedStaffTicketSummaryList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: StaffTicketSummary[];
}

export interface PaginatedTenancySummaryList {
  /** A lower bound: rows after the next page are not counted. */
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: TenancySummary[];
}

export interface PaginatedTicketSummaryList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: TicketSummary[];
}

export interface PaginatedUnitListingList {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: UnitListing[];
}

export interface PatchedProfileRequest {
  /**
   * @minLength 2
   * @maxLength 100
   */
  fullName?: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  mobile?: string;
  /** @maxLength 2 */
  nationality?: string;
  /** @maxLength 100 */
  emergencyContactName?: string;
  /** @maxLength 40 */
  emergencyContactMobile?: string;
  isNewsMuted?: boolean;
}

export interface PaymentSession {
  providerRef: string;
  clientSecret: string;
  publishableKey: string;
}

/**
 * A customer as staff see them.
 */
export interface Person {
  readonly id: string;
  readonly fullName: string;
  readonly mobile: string;
}

export interface PinRequest {
  isPinned: boolean;
}

export interface PushTokenRequest {
  /**
   * @minLength 1
   * @maxLength 255
   */
  token: string;
}

/**
 * @nullable
 */
export type QueueItemDocumentType = DocumentType | null;

/**
 * @nullable
 */
export type QueueItemMoveStatus = MoveStatus | null;

export interface QueueItem {
  /** The id of a lease, document, move request or enquiry. */
  id: string;
  kind: QueueKind;
  waitingSince: string;
  fullName: string;
  /** @nullable */
  unitCode: string | null;
  /**
   * The day of the move, or the day the lease starts or ends.
   * @nullable
   */
  date: string | null;
  /** @nullable */
  documentType: QueueItemDocumentType;
  /** @nullable */
  moveStatus: QueueItemMoveStatus;
  /** @nullable */
  enquirySubject: string | null;
}

export type QueueKind = typeof QueueKind[keyof typeof QueueKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QueueKind = {
  application: 'application',
  document: 'document',
  move_in: 'move_in',
  move_out: 'move_out',
  renewal_offer: 'renewal_offer',
  renewal: 'renewal',
  expired_lease: 'expired_lease',
  enquiry: 'enquiry',
} as const;

export interface QueueKindCount {
  kind: QueueKind;
  count: number;
}

export interface QueuePage {
  count: number;
  /** @nullable */
  nextPage: number | null;
  results: QueueItem[];
  kindCounts: QueueKindCount[];
}

export interface ReasonRequest {
  /**
   * @minLength 1
   * @maxLength 500
   */
  reason: string;
}

export interface Refund {
  readonly id: string;
  readonly amount: number;
  readonly reason: string;
  /** @nullable */
  readonly sentAt: string | null;
}

export interface Renewal {
  readonly id: string;
  readonly status: LeaseStatus;
  readonly annualRent: number;
  readonly instalments: number;
  readonly createdAt: string;
  /** @nullable */
  readonly approvedAt: string | null;
  readonly rejectReason: string;
}

export interface RenewalOffer {
  readonly annualRent: number;
  readonly createdAt: string;
  /** @nullable */
  readonly declinedAt: string | null;
}

export interface RenewalOptions {
  annualRent: number;
  plans: RenewalPlan[];
  expiredDocumentTypes: DocumentType[];
}

export interface RenewalPlan {
  instalments: number;
  schedule: ScheduleRow[];
}

export interface RenewalReview {
  readonly lease: Lease;
  readonly previousAnnualRent: number;
  readonly standing: ResidentStanding;
  readonly schedule: readonly ScheduleRow[];
  readonly decisions: readonly Decision[];
}

export type RenewalStage = typeof RenewalStage[keyof typeof RenewalStage];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RenewalStage = {
  awaiting_offer: 'awaiting_offer',
  offered: 'offered',
  declined: 'declined',
  in_review: 'in_review',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export interface RentInstalment {
  readonly id: string;
  readonly status: ChargeStatus;
  readonly amount: number;
  readonly dueDate: string;
}

export interface RentSchedule {
  leaseId: string;
  unitCode: string;
  startDate: string;
  instalments: RentInstalment[];
}

/**
 * The resident's overdue amount and expired documents.
 */
export interface ResidentStanding {
  readonly resident: Person;
  readonly overdueAmount: number;
  readonly expiredDocumentTypes: readonly DocumentType[];
}

export type Role = typeof Role[keyof typeof Role];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  prospect: 'prospect',
  resident: 'resident',
  staff: 'staff',
} as const;

export interface SchedulePreview {
  endDate: string;
  depositAmount: number;
  instalments: Instalment[];
}

/**
 * @nullable
 */
export type ScheduleRowChargeStatus = ChargeStatus | null;

export interface ScheduleRow {
  kind: ChargeKind;
  dueDate: string;
  amount: number;
  /** @nullable */
  chargeId: string | null;
  /** @nullable */
  chargeStatus: ScheduleRowChargeStatus;
}

export interface Session {
  access: string;
  refresh: string;
  user: User;
}

/**
 * @nullable
 */
export type SettlementFeeProperty = SettlementFee | null;

export interface Settlement {
  readonly vacatingDate: string;
  readonly occupiedDayCount: number;
  readonly termDayCount: number;
  readonly depositAmount: number;
  readonly rentPaid: number;
  readonly rentOwed: number;
  readonly unpaidCharges: readonly SettlementLine[];
  readonly deductions: readonly SettlementLine[];
  /** What the landlord owes the resident. It is negative if the resident owes. */
  readonly balance: number;
  /** @nullable */
  readonly refundSentAt: string | null;
  /** @nullable */
  readonly fee: SettlementFeeProperty;
}

export interface SettlementFee {
  readonly id: string;
  readonly status: ChargeStatus;
  /** @nullable */
  readonly paidAt: string | null;
}

export interface SettlementLine {
  /** @maxLength 100 */
  description: string;
  /**
   * @minimum 1
   * @maximum 9999999999
   */
  amount: number;
}

export interface SettlementLineRequest {
  /**
   * @minLength 1
   * @maxLength 100
   */
  description: string;
  /**
   * @minimum 1
   * @maximum 9999999999
   */
  amount: number;
}

export interface SignInChallenge {
  issuer: string;
  clientId: string;
  nonce: string;
}

export interface SignInRequest {
  /**
   * @minLength 1
   * @maxLength 16384
   */
  idToken: string;
}

export interface SignOutRequest {
  /**
   * @minLength 1
   * @maxLength 16384
   */
  refresh: string;
  /** @maxLength 255 */
  pushToken?: string;
}

export interface Slot {
  start: string;
  end: string;
}

export interface SlotAvailability {
  start: string;
  end: string;
  status: SlotStatus;
  remainingCapacity: number;
  closureReason: string;
  cancellationDeadline: string;
}

export type SlotStatus = typeof SlotStatus[keyof typeof SlotStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SlotStatus = {
  available: 'available',
  full: 'full',
  booked: 'booked',
  closed: 'closed',
} as const;

export interface StaffAmenity {
  readonly id: string;
  readonly communityId: string;
  readonly communityName: string;
  readonly name: string;
  /** @nullable */
  readonly photoKey: string | null;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  readonly openTime: string;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$ */
  readonly closeTime: string;
  readonly slotMinutes: number;
  readonly gapMinutes: number;
  readonly capacity: number;
  readonly todayBookingCount: number;
  readonly isClosed: boolean;
}

export interface StaffAnnouncement {
  readonly id: string;
  readonly community: Community;
  readonly kind: AnnouncementKind;
  readonly title: string;
  readonly body: string;
  /** @nullable */
  readonly coverKey: string | null;
  readonly isPinned: boolean;
  readonly publishedAt: string;
  /** @nullable */
  readonly eventStart: string | null;
  /** @nullable */
  readonly eventEnd: string | null;
  readonly venue: string;
  /** @nullable */
  readonly capacity: number | null;
  readonly rsvpCount: number;
  /** @nullable */
  readonly remainingCapacity: number | null;
  readonly isCancelled: boolean;
  readonly readCount: number;
}

/**
 * @nullable
 */
export type StaffApplicationDeposit = Deposit | null;

export interface StaffApplication {
  lease: Lease;
  applicant: Person;
  schedule: Instalment[];
  /** @nullable */
  deposit: StaffApplicationDeposit;
  /** The governing documents. Empty once the lease is closed. */
  documents: Document[];
  decisions: Decision[];
}

export interface StaffBooking {
  readonly id: string;
  readonly user: Person;
  readonly start: string;
  readonly end: string;
}

export interface StaffEnquiry {
  readonly id: string;
  readonly subject: string;
  readonly status: EnquiryStatus;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  readonly lastMessageAt: string;
  readonly lastMessagePreview: string;
  readonly user: Person;
}

/**
 * @nullable
 */
export type StaffMoveInDeposit = Deposit | null;

export interface StaffMoveIn {
  moveRequest: MoveRequest;
  lease: Lease;
  tenant: Person;
  /** @nullable */
  deposit: StaffMoveInDeposit;
  /** The governing documents. Empty once the lease is closed. */
  documents: Document[];
  keyCollectionWindow: DateWindow;
  decisions: Decision[];
}

/**
 * A ticket with its resident and its status changes, oldest first.
 */
export interface StaffTicket {
  readonly id: string;
  readonly reference: number;
  readonly status: TicketStatus;
  readonly scope: TicketScope;
  readonly category: TicketCategory;
  readonly description: string;
  readonly photoKeys: readonly string[];
  readonly visitWindow: VisitWindow;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  /** @nullable */
  readonly assigneeName: string | null;
  /** @nullable */
  readonly rating: number | null;
  readonly createdAt: string;
  readonly user: Person;
  /** @nullable */
  readonly assigneeId: string | null;
  readonly events: readonly TicketEvent[];
}

/**
 * A ticket with its resident.
 */
export interface StaffTicketSummary {
  readonly id: string;
  readonly reference: number;
  readonly status: TicketStatus;
  readonly scope: TicketScope;
  readonly category: TicketCategory;
  readonly description: string;
  readonly photoKeys: readonly string[];
  readonly visitWindow: VisitWindow;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  /** @nullable */
  readonly assigneeName: string | null;
  /** @nullable */
  readonly rating: number | null;
  readonly createdAt: string;
  readonly user: Person;
  /** @nullable */
  readonly assigneeId: string | null;
}

/**
 * @nullable
 */
export type TenancyOpenMoveRequest = MoveRequest | null;

export interface Tenancy {
  lease: Lease;
  tenant: Tenant;
  /** @nullable */
  offeredRent: number | null;
  offerWindowStartDate: string;
  /** @nullable */
  pendingRenewalId: string | null;
  /** @nullable */
  openMoveRequest: TenancyOpenMoveRequest;
  /** Empty once the tenant has no open lease in the caller's communities. */
  documents: Document[];
  history: HistoryEntry[];
}

export interface TenancySummary {
  readonly id: string;
  readonly tenant: Person;
  readonly unit: UnitSummary;
  readonly status: LeaseStatus;
  readonly startDate: string;
  readonly endDate: string;
}

export interface Tenant {
  readonly id: string;
  readonly fullName: string;
  readonly mobile: string;
  readonly emergencyContactName: string;
  readonly emergencyContactMobile: string;
}

export interface Term {
  startDate: string;
  endDate: string;
}

/**
 * A ticket with its status changes, oldest first.
 */
export interface Ticket {
  readonly id: string;
  readonly reference: number;
  readonly status: TicketStatus;
  readonly scope: TicketScope;
  readonly category: TicketCategory;
  readonly description: string;
  readonly photoKeys: readonly string[];
  readonly visitWindow: VisitWindow;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  /** @nullable */
  readonly assigneeName: string | null;
  /** @nullable */
  readonly rating: number | null;
  readonly createdAt: string;
  readonly events: readonly TicketEvent[];
}

export interface TicketAssignmentRequest {
  assigneeId: string;
}

export type TicketCategory = typeof TicketCategory[keyof typeof TicketCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TicketCategory = {
  ac: 'ac',
  plumbing: 'plumbing',
  electrical: 'electrical',
  pest: 'pest',
  common_area: 'common_area',
  other: 'other',
} as const;

export interface TicketEvent {
  readonly id: string;
  readonly status: TicketStatus;
  readonly reason: string;
  readonly actorName: string;
  readonly createdAt: string;
}

export interface TicketRatingRequest {
  /**
   * @minimum 1
   * @maximum 5
   */
  rating: number;
}

export type TicketScope = typeof TicketScope[keyof typeof TicketScope];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TicketScope = {
  unit: 'unit',
  community: 'community',
} as const;

export type TicketStatus = typeof TicketStatus[keyof typeof TicketStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TicketStatus = {
  open: 'open',
  assigned: 'assigned',
  in_progress: 'in_progress',
  resolved: 'resolved',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

/**
 * Needs `select_related("community", "unit", "assignee")`.
 */
export interface TicketSummary {
  readonly id: string;
  readonly reference: number;
  readonly status: TicketStatus;
  readonly scope: TicketScope;
  readonly category: TicketCategory;
  readonly description: string;
  readonly photoKeys: readonly string[];
  readonly visitWindow: VisitWindow;
  readonly communityName: string;
  /** @nullable */
  readonly unitCode: string | null;
  /** @nullable */
  readonly assigneeName: string | null;
  /** @nullable */
  readonly rating: number | null;
  readonly createdAt: string;
}

export interface TokenRefresh {
  readonly access: string;
}

export interface TokenRefreshRequest {
  /**
   * @minLength 1
   * @maxLength 16384
   */
  refresh: string;
}

export interface UnitAmenity {
  readonly id: string;
  readonly name: string;
  /** @nullable */
  readonly photoKey: string | null;
}

export interface UnitCount {
  communityId: string;
  communityName: string;
  lat: number;
  lng: number;
  unitCount: number;
  lowestRent: number;
}

/**
 * The caller's open application, for this unit or another.
 * @nullable
 */
export type UnitDetailOpenApplication = Lease | null;

export interface UnitDetail {
  unit: UnitListing;
  isAvailable: boolean;
  photoKeys: string[];
  community: Community;
  amenities: UnitAmenity[];
  depositAmount: number;
  startWindow: DateWindow;
  /**
   * The caller's open application, for this unit or another.
   * @nullable
   */
  openApplication: UnitDetailOpenApplication;
}

/**
 * A unit as other records name it. Needs `select_related("community")`.
 */
export interface UnitListing {
  readonly id: string;
  readonly code: string;
  /** 0 for a studio. */
  readonly bedrooms: number;
  readonly communityId: string;
  readonly communityName: string;
  /** @nullable */
  readonly coverKey: string | null;
  readonly areaSqft: number;
  readonly annualRent: number;
  readonly maxInstalments: number;
  readonly availableFromDate: string;
}

/**
 * A unit as other records name it. Needs `select_related("community")`.
 */
export interface UnitSummary {
  readonly id: string;
  readonly code: string;
  /** 0 for a studio. */
  readonly bedrooms: number;
  readonly communityId: string;
  readonly communityName: string;
  /** @nullable */
  readonly coverKey: string | null;
}

export interface UploadRequest {
  context: MediaContext;
  file: Blob;
  /**
   * The name to display. React Native percent-encodes the file part's own name.
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
}

export interface User {
  readonly id: string;
  readonly role: Role;
  readonly fullName: string;
  readonly mobile: string;
  readonly email: string;
  readonly nationality: string;
  readonly emergencyContactName: string;
  readonly emergencyContactMobile: string;
  readonly isNewsMuted: boolean;
  readonly hasProfile: boolean;
}

export interface VacatingDateRequest {
  vacatingDate: string;
}

export type VisitWindow = typeof VisitWindow[keyof typeof VisitWindow];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VisitWindow = {
  morning: 'morning',
  afternoon: 'afternoon',
  evening: 'evening',
  any: 'any',
} as const;

export type ListSlotsParams = {
date: string;
};

export type ListAnnouncementsParams = {
eventsOnly?: boolean;
hasRsvp?: boolean;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
/**
 * @maxLength 100
 */
search?: string;
};

export type ListBookingsParams = {
isUpcoming?: boolean;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type ListPaidChargesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type ListEnquiriesParams = {
isUnread?: boolean;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type CreateEnquiryHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListEnquiryMessagesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type AddEnquiryMessageHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type SubmitFeedbackHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListLeasesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
status?: ListLeasesStatus;
};

export type ListLeasesStatus = typeof ListLeasesStatus[keyof typeof ListLeasesStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListLeasesStatus = {
  active: 'active',
  applied: 'applied',
  approved: 'approved',
  cancelled: 'cancelled',
  ended: 'ended',
  rejected: 'rejected',
  renewal_pending: 'renewal_pending',
} as const;

export type DownloadMediaParams = {
thumbnail?: boolean;
};

export type ListStaffAmenitiesParams = {
communityId?: string;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type CreateAmenityHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListDayBookingsParams = {
date: string;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type GetClosureImpactParams = {
end: string;
start: string;
};

export type CreateClosureHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type PreviewSlotsParams = {
/**
 * A value at or before the opening time means the next day.
 * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
 */
closeTime: string;
/**
 * @minimum 0
 * @maximum 240
 */
gapMinutes?: number;
/**
 * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
 */
openTime: string;
/**
 * @minimum 15
 * @maximum 720
 */
slotMinutes: number;
};

export type ListStaffAnnouncementsParams = {
communityId?: string;
eventsOnly?: boolean;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
/**
 * @maxLength 100
 */
search?: string;
};

export type PublishAnnouncementHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListAttendeesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type ListStaffEnquiriesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
status?: ListStaffEnquiriesStatus;
};

export type ListStaffEnquiriesStatus = typeof ListStaffEnquiriesStatus[keyof typeof ListStaffEnquiriesStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStaffEnquiriesStatus = {
  answered: 'answered',
  closed: 'closed',
  open: 'open',
} as const;

export type ListStaffEnquiryMessagesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type AddStaffEnquiryMessageHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type AddFeeHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type GetQueueParams = {
communityId?: string;
/**
 * @minLength 1
 */
kind?: GetQueueKind;
/**
 * @minimum 1
 * @maximum 10000
 */
page?: number;
};

export type GetQueueKind = typeof GetQueueKind[keyof typeof GetQueueKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetQueueKind = {
  application: 'application',
  document: 'document',
  move_in: 'move_in',
  move_out: 'move_out',
  renewal_offer: 'renewal_offer',
  renewal: 'renewal',
  expired_lease: 'expired_lease',
  enquiry: 'enquiry',
} as const;

export type SearchTenanciesParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
/**
 * A tenant's name or mobile, or a unit's code.
 * @minLength 1
 * @maxLength 100
 */
search: string;
};

export type ListStaffTicketsParams = {
assigneeId?: string;
communityId?: string;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
/**
 * @maxLength 100
 */
search?: string;
status?: ListStaffTicketsStatus;
/**
 * Open, assigned or in progress.
 */
unresolvedOnly?: boolean;
};

export type ListStaffTicketsStatus = typeof ListStaffTicketsStatus[keyof typeof ListStaffTicketsStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStaffTicketsStatus = {
  assigned: 'assigned',
  cancelled: 'cancelled',
  closed: 'closed',
  in_progress: 'in_progress',
  open: 'open',
  resolved: 'resolved',
} as const;

export type ListStaffTicketCommentsParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type AddStaffTicketCommentHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListTicketsParams = {
/**
 * Closed or cancelled.
 */
isFinished?: boolean;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type CreateTicketHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListTicketCommentsParams = {
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
};

export type AddTicketCommentHeaders = {
/**
 * A repeated request with the same key returns the record that the first created.
 */
'Idempotency-Key'?: string;
};

export type ListUnitsParams = {
/**
 * @minimum 0
 * @maximum 4
 */
bedrooms?: number;
communityId?: string;
/**
 * @minimum 0
 * @maximum 9999999999
 */
maxRent?: number;
/**
 * @minimum 0
 * @maximum 9999999999
 */
minRent?: number;
moveInDate?: string;
/**
 * A number past the last page gives the last page.
 * @minimum 1
 * @maximum 100000
 */
page?: number;
sort?: ListUnitsSort;
};

export type ListUnitsSort = typeof ListUnitsSort[keyof typeof ListUnitsSort];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListUnitsSort = {
  highest_rent: 'highest_rent',
  largest: 'largest',
  lowest_rent: 'lowest_rent',
  soonest: 'soonest',
} as const;

export type PreviewScheduleParams = {
/**
 * @minimum 1
 * @maximum 12
 */
instalments: number;
startDate: string;
};

export type ListUnitCountsParams = {
/**
 * @minimum 0
 * @maximum 4
 */
bedrooms?: number;
communityId?: string;
/**
 * @minimum 0
 * @maximum 9999999999
 */
maxRent?: number;
/**
 * @minimum 0
 * @maximum 9999999999
 */
minRent?: number;
moveInDate?: string;
sort?: ListUnitCountsSort;
};

export type ListUnitCountsSort = typeof ListUnitCountsSort[keyof typeof ListUnitCountsSort];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListUnitCountsSort = {
  highest_rent: 'highest_rent',
  largest: 'largest',
  lowest_rent: 'lowest_rent',
  soonest: 'soonest',
} as const;

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAmenities = (
    
 options?: SecondParameter<typeof sendRequest<Amenity[]>>,) => {
      return sendRequest<Amenity[]>(
      {url: `/amenities`, method: 'GET'
    },
      options);
    }
  
export const getAmenity = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Amenity>>,) => {
      return sendRequest<Amenity>(
      {url: `/amenities/${id}`, method: 'GET'
    },
      options);
    }
  
export const getBookingOptions = (
    id: string,
 options?: SecondParameter<typeof sendRequest<BookingOptions>>,) => {
      return sendRequest<BookingOptions>(
      {url: `/amenities/${id}/booking-options`, method: 'GET'
    },
      options);
    }
  
export const listSlots = (
    id: string,
    params: ListSlotsParams,
 options?: SecondParameter<typeof sendRequest<SlotAvailability[]>>,) => {
      return sendRequest<SlotAvailability[]>(
      {url: `/amenities/${id}/slots`, method: 'GET',
        params
    },
      options);
    }
  
export const listAnnouncements = (
    params?: ListAnnouncementsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedAnnouncementList>>,) => {
      return sendRequest<PaginatedAnnouncementList>(
      {url: `/announcements`, method: 'GET',
        params
    },
      options);
    }
  
export const getAnnouncement = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Announcement>>,) => {
      return sendRequest<Announcement>(
      {url: `/announcements/${id}`, method: 'GET'
    },
      options);
    }
  
export const getCalendarFile = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CalendarFile>>,) => {
      return sendRequest<CalendarFile>(
      {url: `/announcements/${id}/calendar`, method: 'GET'
    },
      options);
    }
  
export const markAnnouncementRead = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/announcements/${id}/read`, method: 'PUT'
    },
      options);
    }
  
export const createRsvp = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Announcement>>,) => {
      return sendRequest<Announcement>(
      {url: `/announcements/${id}/rsvp`, method: 'PUT'
    },
      options);
    }
  
export const withdrawRsvp = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Announcement>>,) => {
      return sendRequest<Announcement>(
      {url: `/announcements/${id}/rsvp`, method: 'DELETE'
    },
      options);
    }
  
export const submitApplication = (
    newApplicationRequest: NewApplicationRequest,
 options?: SecondParameter<typeof sendRequest<Lease>>,) => {
      return sendRequest<Lease>(
      {url: `/applications`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newApplicationRequest
    },
      options);
    }
  
export const dismissRejection = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Lease>>,) => {
      return sendRequest<Lease>(
      {url: `/applications/${id}/dismiss`, method: 'POST'
    },
      options);
    }
  
export const withdrawApplication = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Lease>>,) => {
      return sendRequest<Lease>(
      {url: `/applications/${id}/withdraw`, method: 'POST'
    },
      options);
    }
  
export const createSignInChallenge = (
    
 options?: SecondParameter<typeof sendRequest<SignInChallenge>>,) => {
      return sendRequest<SignInChallenge>(
      {url: `/auth/challenge`, method: 'POST'
    },
      options);
    }
  
/**
 * Exchanges a refresh token for a new access token.
 */
export const refreshAccessToken = (
    tokenRefreshRequest: TokenRefreshRequest,
 options?: SecondParameter<typeof sendRequest<TokenRefresh>>,) => {
      return sendRequest<TokenRefresh>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: tokenRefreshRequest
    },
      options);
    }
  
export const signIn = (
    signInRequest: SignInRequest,
 options?: SecondParameter<typeof sendRequest<Session>>,) => {
      return sendRequest<Session>(
      {url: `/auth/sign-in`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInRequest
    },
      options);
    }
  
export const signOut = (
    signOutRequest: SignOutRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signOutRequest
    },
      options);
    }
  
export const listBookings = (
    params?: ListBookingsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedBookingList>>,) => {
      return sendRequest<PaginatedBookingList>(
      {url: `/bookings`, method: 'GET',
        params
    },
      options);
    }
  
export const createBooking = (
    newBookingRequest: NewBookingRequest,
 options?: SecondParameter<typeof sendRequest<Booking>>,) => {
      return sendRequest<Booking>(
      {url: `/bookings`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newBookingRequest
    },
      options);
    }
  
export const cancelBooking = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Booking>>,) => {
      return sendRequest<Booking>(
      {url: `/bookings/${id}/cancel`, method: 'POST'
    },
      options);
    }
  
export const getCharge = (
    id: string,
 options?: SecondParameter<typeof sendRequest<ChargeDetail>>,) => {
      return sendRequest<ChargeDetail>(
      {url: `/charges/${id}`, method: 'GET'
    },
      options);
    }
  
export const payCharge = (
    id: string,
 options?: SecondParameter<typeof sendRequest<PaymentSession>>,) => {
      return sendRequest<PaymentSession>(
      {url: `/charges/${id}/pay`, method: 'POST'
    },
      options);
    }
  
export const getDues = (
    
 options?: SecondParameter<typeof sendRequest<Dues>>,) => {
      return sendRequest<Dues>(
      {url: `/charges/dues`, method: 'GET'
    },
      options);
    }
  
export const listPaidCharges = (
    params?: ListPaidChargesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedOwnChargeList>>,) => {
      return sendRequest<PaginatedOwnChargeList>(
      {url: `/charges/history`, method: 'GET',
        params
    },
      options);
    }
  
export const listCommunities = (
    
 options?: SecondParameter<typeof sendRequest<Community[]>>,) => {
      return sendRequest<Community[]>(
      {url: `/communities`, method: 'GET'
    },
      options);
    }
  
export const listCountries = (
    
 options?: SecondParameter<typeof sendRequest<Country[]>>,) => {
      return sendRequest<Country[]>(
      {url: `/countries`, method: 'GET'
    },
      options);
    }
  
export const listDocumentSlots = (
    
 options?: SecondParameter<typeof sendRequest<DocumentSlot[]>>,) => {
      return sendRequest<DocumentSlot[]>(
      {url: `/documents`, method: 'GET'
    },
      options);
    }
  
export const submitDocument = (
    newDocumentRequest: NewDocumentRequest,
 options?: SecondParameter<typeof sendRequest<Document>>,) => {
      return sendRequest<Document>(
      {url: `/documents`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDocumentRequest
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const listEnquiries = (
    params?: ListEnquiriesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedEnquiryList>>,) => {
      return sendRequest<PaginatedEnquiryList>(
      {url: `/enquiries`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const createEnquiry = (
    newEnquiryRequest: NewEnquiryRequest,
    headers?: CreateEnquiryHeaders,
 options?: SecondParameter<typeof sendRequest<Enquiry>>,) => {
      return sendRequest<Enquiry>(
      {url: `/enquiries`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newEnquiryRequest
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const getEnquiry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Enquiry>>,) => {
      return sendRequest<Enquiry>(
      {url: `/enquiries/${id}`, method: 'GET'
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const closeEnquiry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Enquiry>>,) => {
      return sendRequest<Enquiry>(
      {url: `/enquiries/${id}/close`, method: 'POST'
    },
      options);
    }
  
/**
 * Messages, newest first.
 */
export const listEnquiryMessages = (
    id: string,
    params?: ListEnquiryMessagesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMessageList>>,) => {
      return sendRequest<PaginatedMessageList>(
      {url: `/enquiries/${id}/messages`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const addEnquiryMessage = (
    id: string,
    newMessageRequest: NewMessageRequest,
    headers?: AddEnquiryMessageHeaders,
 options?: SecondParameter<typeof sendRequest<Message>>,) => {
      return sendRequest<Message>(
      {url: `/enquiries/${id}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newMessageRequest
    },
      options);
    }
  
/**
 * The caller's own enquiries.
 */
export const markEnquiryRead = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/enquiries/${id}/read`, method: 'PUT'
    },
      options);
    }
  
export const submitFeedback = (
    newFeedbackRequest: NewFeedbackRequest,
    headers?: SubmitFeedbackHeaders,
 options?: SecondParameter<typeof sendRequest<Feedback>>,) => {
      return sendRequest<Feedback>(
      {url: `/feedback`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newFeedbackRequest
    },
      options);
    }
  
export const getHome = (
    
 options?: SecondParameter<typeof sendRequest<Home>>,) => {
      return sendRequest<Home>(
      {url: `/home`, method: 'GET'
    },
      options);
    }
  
export const listLeases = (
    params?: ListLeasesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedLeaseList>>,) => {
      return sendRequest<PaginatedLeaseList>(
      {url: `/leases`, method: 'GET',
        params
    },
      options);
    }
  
export const getMoveIn = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MoveInPlan>>,) => {
      return sendRequest<MoveInPlan>(
      {url: `/leases/${id}/move-in`, method: 'GET'
    },
      options);
    }
  
export const submitMoveIn = (
    id: string,
    newMoveInRequest: NewMoveInRequest,
 options?: SecondParameter<typeof sendRequest<MoveRequest>>,) => {
      return sendRequest<MoveRequest>(
      {url: `/leases/${id}/move-in`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMoveInRequest
    },
      options);
    }
  
export const submitMoveOut = (
    id: string,
    newMoveOutRequest: NewMoveOutRequest,
 options?: SecondParameter<typeof sendRequest<MoveOut>>,) => {
      return sendRequest<MoveOut>(
      {url: `/leases/${id}/move-out`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMoveOutRequest
    },
      options);
    }
  
export const withdrawMoveOut = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/leases/${id}/move-out`, method: 'DELETE'
    },
      options);
    }
  
export const getLease = (
    id: string,
 options?: SecondParameter<typeof sendRequest<LeaseDetail>>,) => {
      return sendRequest<LeaseDetail>(
      {url: `/leases/${id}`, method: 'GET'
    },
      options);
    }
  
export const acceptRenewalOffer = (
    id: string,
    offerAcceptanceRequest: OfferAcceptanceRequest,
 options?: SecondParameter<typeof sendRequest<LeaseDetail>>,) => {
      return sendRequest<LeaseDetail>(
      {url: `/leases/${id}/renewal-offer/accept`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerAcceptanceRequest
    },
      options);
    }
  
export const declineRenewalOffer = (
    id: string,
 options?: SecondParameter<typeof sendRequest<LeaseDetail>>,) => {
      return sendRequest<LeaseDetail>(
      {url: `/leases/${id}/renewal-offer/decline`, method: 'POST'
    },
      options);
    }
  
export const getRenewalOptions = (
    id: string,
 options?: SecondParameter<typeof sendRequest<RenewalOptions>>,) => {
      return sendRequest<RenewalOptions>(
      {url: `/leases/${id}/renewal-options`, method: 'GET'
    },
      options);
    }
  
export const withdrawRenewal = (
    id: string,
 options?: SecondParameter<typeof sendRequest<LeaseDetail>>,) => {
      return sendRequest<LeaseDetail>(
      {url: `/leases/${id}/renewal/withdraw`, method: 'POST'
    },
      options);
    }
  
export const getMe = (
    
 options?: SecondParameter<typeof sendRequest<User>>,) => {
      return sendRequest<User>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  
export const updateMe = (
    patchedProfileRequest: PatchedProfileRequest,
 options?: SecondParameter<typeof sendRequest<User>>,) => {
      return sendRequest<User>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patchedProfileRequest
    },
      options);
    }
  
export const deleteAccount = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me`, method: 'DELETE'
    },
      options);
    }
  
export const checkAccountDeletion = (
    
 options?: SecondParameter<typeof sendRequest<DeletionCheck>>,) => {
      return sendRequest<DeletionCheck>(
      {url: `/me/deletion-check`, method: 'GET'
    },
      options);
    }
  
export const registerPushToken = (
    pushTokenRequest: PushTokenRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/push-token`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushTokenRequest
    },
      options);
    }
  
export const uploadMedia = (
    uploadRequest: UploadRequest,
 options?: SecondParameter<typeof sendRequest<MediaFile>>,) => {const formData = new FormData();
formData.append(`context`, uploadRequest.context)
formData.append(`file`, uploadRequest.file)
if(uploadRequest.name !== undefined) {
 formData.append(`name`, uploadRequest.name)
 }

      return sendRequest<MediaFile>(
      {url: `/media`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const downloadMedia = (
    key: string,
    params?: DownloadMediaParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/media/${key}`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  
export const listStaffAmenities = (
    params?: ListStaffAmenitiesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStaffAmenityList>>,) => {
      return sendRequest<PaginatedStaffAmenityList>(
      {url: `/staff/amenities`, method: 'GET',
        params
    },
      options);
    }
  
export const createAmenity = (
    newAmenityRequest: NewAmenityRequest,
    headers?: CreateAmenityHeaders,
 options?: SecondParameter<typeof sendRequest<StaffAmenity>>,) => {
      return sendRequest<StaffAmenity>(
      {url: `/staff/amenities`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newAmenityRequest
    },
      options);
    }
  
export const getStaffAmenity = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffAmenity>>,) => {
      return sendRequest<StaffAmenity>(
      {url: `/staff/amenities/${id}`, method: 'GET'
    },
      options);
    }
  
export const updateAmenity = (
    id: string,
    amenityDetailsRequest: AmenityDetailsRequest,
 options?: SecondParameter<typeof sendRequest<StaffAmenity>>,) => {
      return sendRequest<StaffAmenity>(
      {url: `/staff/amenities/${id}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: amenityDetailsRequest
    },
      options);
    }
  
export const listDayBookings = (
    id: string,
    params: ListDayBookingsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStaffBookingList>>,) => {
      return sendRequest<PaginatedStaffBookingList>(
      {url: `/staff/amenities/${id}/bookings`, method: 'GET',
        params
    },
      options);
    }
  
export const getClosureImpact = (
    id: string,
    params: GetClosureImpactParams,
 options?: SecondParameter<typeof sendRequest<ClosureImpact>>,) => {
      return sendRequest<ClosureImpact>(
      {url: `/staff/amenities/${id}/closure-impact`, method: 'GET',
        params
    },
      options);
    }
  
export const listClosures = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Closure[]>>,) => {
      return sendRequest<Closure[]>(
      {url: `/staff/amenities/${id}/closures`, method: 'GET'
    },
      options);
    }
  
export const createClosure = (
    id: string,
    newClosureRequest: NewClosureRequest,
    headers?: CreateClosureHeaders,
 options?: SecondParameter<typeof sendRequest<Closure>>,) => {
      return sendRequest<Closure>(
      {url: `/staff/amenities/${id}/closures`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newClosureRequest
    },
      options);
    }
  
export const previewSlots = (
    params: PreviewSlotsParams,
 options?: SecondParameter<typeof sendRequest<Slot[]>>,) => {
      return sendRequest<Slot[]>(
      {url: `/staff/amenities/slot-preview`, method: 'GET',
        params
    },
      options);
    }
  
export const listStaffAnnouncements = (
    params?: ListStaffAnnouncementsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStaffAnnouncementList>>,) => {
      return sendRequest<PaginatedStaffAnnouncementList>(
      {url: `/staff/announcements`, method: 'GET',
        params
    },
      options);
    }
  
export const publishAnnouncement = (
    newAnnouncementRequest: NewAnnouncementRequest,
    headers?: PublishAnnouncementHeaders,
 options?: SecondParameter<typeof sendRequest<StaffAnnouncement>>,) => {
      return sendRequest<StaffAnnouncement>(
      {url: `/staff/announcements`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newAnnouncementRequest
    },
      options);
    }
  
export const getStaffAnnouncement = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffAnnouncement>>,) => {
      return sendRequest<StaffAnnouncement>(
      {url: `/staff/announcements/${id}`, method: 'GET'
    },
      options);
    }
  
export const updateAnnouncement = (
    id: string,
    announcementContentRequest: AnnouncementContentRequest,
 options?: SecondParameter<typeof sendRequest<StaffAnnouncement>>,) => {
      return sendRequest<StaffAnnouncement>(
      {url: `/staff/announcements/${id}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: announcementContentRequest
    },
      options);
    }
  
export const deleteAnnouncement = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/announcements/${id}`, method: 'DELETE'
    },
      options);
    }
  
export const listAttendees = (
    id: string,
    params?: ListAttendeesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedAttendeeList>>,) => {
      return sendRequest<PaginatedAttendeeList>(
      {url: `/staff/announcements/${id}/attendees`, method: 'GET',
        params
    },
      options);
    }
  
export const cancelEvent = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffAnnouncement>>,) => {
      return sendRequest<StaffAnnouncement>(
      {url: `/staff/announcements/${id}/cancel`, method: 'POST'
    },
      options);
    }
  
export const pinAnnouncement = (
    id: string,
    pinRequest: PinRequest,
 options?: SecondParameter<typeof sendRequest<StaffAnnouncement>>,) => {
      return sendRequest<StaffAnnouncement>(
      {url: `/staff/announcements/${id}/pin`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pinRequest
    },
      options);
    }
  
export const getStaffApplication = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffApplication>>,) => {
      return sendRequest<StaffApplication>(
      {url: `/staff/applications/${id}`, method: 'GET'
    },
      options);
    }
  
export const approveApplication = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffApplication>>,) => {
      return sendRequest<StaffApplication>(
      {url: `/staff/applications/${id}/approve`, method: 'POST'
    },
      options);
    }
  
export const cancelApprovedLease = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<StaffApplication>>,) => {
      return sendRequest<StaffApplication>(
      {url: `/staff/applications/${id}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const rejectApplication = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<StaffApplication>>,) => {
      return sendRequest<StaffApplication>(
      {url: `/staff/applications/${id}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const voidCharge = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<Charge>>,) => {
      return sendRequest<Charge>(
      {url: `/staff/charges/${id}/void`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const deleteClosure = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/closures/${id}`, method: 'DELETE'
    },
      options);
    }
  
export const listStaffCommunities = (
    
 options?: SecondParameter<typeof sendRequest<Community[]>>,) => {
      return sendRequest<Community[]>(
      {url: `/staff/communities`, method: 'GET'
    },
      options);
    }
  
export const getAudience = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Audience>>,) => {
      return sendRequest<Audience>(
      {url: `/staff/communities/${id}/audience`, method: 'GET'
    },
      options);
    }
  
export const getDocumentReview = (
    id: string,
 options?: SecondParameter<typeof sendRequest<DocumentReview>>,) => {
      return sendRequest<DocumentReview>(
      {url: `/staff/documents/${id}`, method: 'GET'
    },
      options);
    }
  
export const acceptDocument = (
    id: string,
 options?: SecondParameter<typeof sendRequest<DocumentReview>>,) => {
      return sendRequest<DocumentReview>(
      {url: `/staff/documents/${id}/accept`, method: 'POST'
    },
      options);
    }
  
export const rejectDocument = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<DocumentReview>>,) => {
      return sendRequest<DocumentReview>(
      {url: `/staff/documents/${id}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
/**
 * The enquiries of the caller's communities.
 */
export const listStaffEnquiries = (
    params?: ListStaffEnquiriesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStaffEnquiryList>>,) => {
      return sendRequest<PaginatedStaffEnquiryList>(
      {url: `/staff/enquiries`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The enquiries of the caller's communities.
 */
export const getStaffEnquiry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffEnquiry>>,) => {
      return sendRequest<StaffEnquiry>(
      {url: `/staff/enquiries/${id}`, method: 'GET'
    },
      options);
    }
  
/**
 * The enquiries of the caller's communities.
 */
export const closeStaffEnquiry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffEnquiry>>,) => {
      return sendRequest<StaffEnquiry>(
      {url: `/staff/enquiries/${id}/close`, method: 'POST'
    },
      options);
    }
  
/**
 * Messages, newest first.
 */
export const listStaffEnquiryMessages = (
    id: string,
    params?: ListStaffEnquiryMessagesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMessageList>>,) => {
      return sendRequest<PaginatedMessageList>(
      {url: `/staff/enquiries/${id}/messages`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The enquiries of the caller's communities.
 */
export const addStaffEnquiryMessage = (
    id: string,
    newMessageRequest: NewMessageRequest,
    headers?: AddStaffEnquiryMessageHeaders,
 options?: SecondParameter<typeof sendRequest<Message>>,) => {
      return sendRequest<Message>(
      {url: `/staff/enquiries/${id}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newMessageRequest
    },
      options);
    }
  
/**
 * Return all charges of one lease, by due date. A lease has few, so there are no pages.
 */
export const listLeaseCharges = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Charge[]>>,) => {
      return sendRequest<Charge[]>(
      {url: `/staff/leases/${id}/charges`, method: 'GET'
    },
      options);
    }
  
export const addFee = (
    id: string,
    newFeeRequest: NewFeeRequest,
    headers?: AddFeeHeaders,
 options?: SecondParameter<typeof sendRequest<Charge>>,) => {
      return sendRequest<Charge>(
      {url: `/staff/leases/${id}/charges`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newFeeRequest
    },
      options);
    }
  
export const getMoveOutOptions = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MoveOutOptions>>,) => {
      return sendRequest<MoveOutOptions>(
      {url: `/staff/leases/${id}/move-out`, method: 'GET'
    },
      options);
    }
  
export const recordMoveOut = (
    id: string,
    newMoveOutRequest: NewMoveOutRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/leases/${id}/move-out`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMoveOutRequest
    },
      options);
    }
  
export const getOfferReview = (
    id: string,
 options?: SecondParameter<typeof sendRequest<OfferReview>>,) => {
      return sendRequest<OfferReview>(
      {url: `/staff/leases/${id}/renewal-offer`, method: 'GET'
    },
      options);
    }
  
export const sendRenewalOffer = (
    id: string,
    offerRentRequest: OfferRentRequest,
 options?: SecondParameter<typeof sendRequest<OfferReview>>,) => {
      return sendRequest<OfferReview>(
      {url: `/staff/leases/${id}/renewal-offer`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerRentRequest
    },
      options);
    }
  
export const reviseRenewalOffer = (
    id: string,
    offerRentRequest: OfferRentRequest,
 options?: SecondParameter<typeof sendRequest<OfferReview>>,) => {
      return sendRequest<OfferReview>(
      {url: `/staff/leases/${id}/renewal-offer`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerRentRequest
    },
      options);
    }
  
export const getStaffMoveIn = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffMoveIn>>,) => {
      return sendRequest<StaffMoveIn>(
      {url: `/staff/move-ins/${id}`, method: 'GET'
    },
      options);
    }
  
export const handOverKeys = (
    id: string,
    handoverRequest: HandoverRequest,
 options?: SecondParameter<typeof sendRequest<StaffMoveIn>>,) => {
      return sendRequest<StaffMoveIn>(
      {url: `/staff/move-ins/${id}/hand-over`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: handoverRequest
    },
      options);
    }
  
export const rejectMoveIn = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<StaffMoveIn>>,) => {
      return sendRequest<StaffMoveIn>(
      {url: `/staff/move-ins/${id}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const scheduleMoveIn = (
    id: string,
    moveInDateRequest: MoveInDateRequest,
 options?: SecondParameter<typeof sendRequest<StaffMoveIn>>,) => {
      return sendRequest<StaffMoveIn>(
      {url: `/staff/move-ins/${id}/schedule`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moveInDateRequest
    },
      options);
    }
  
export const getMoveOutReview = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}`, method: 'GET'
    },
      options);
    }
  
export const cancelMoveOut = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const completeMoveOut = (
    id: string,
    moveOutCompletionRequest: MoveOutCompletionRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}/complete`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moveOutCompletionRequest
    },
      options);
    }
  
export const rejectMoveOut = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const rescheduleMoveOut = (
    id: string,
    vacatingDateRequest: VacatingDateRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}/reschedule`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: vacatingDateRequest
    },
      options);
    }
  
export const scheduleMoveOut = (
    id: string,
    vacatingDateRequest: VacatingDateRequest,
 options?: SecondParameter<typeof sendRequest<MoveOutReview>>,) => {
      return sendRequest<MoveOutReview>(
      {url: `/staff/move-outs/${id}/schedule`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: vacatingDateRequest
    },
      options);
    }
  
export const previewSettlement = (
    id: string,
    deductionsRequest: DeductionsRequest,
 options?: SecondParameter<typeof sendRequest<Settlement>>,) => {
      return sendRequest<Settlement>(
      {url: `/staff/move-outs/${id}/settlement-preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deductionsRequest
    },
      options);
    }
  
export const getQueue = (
    params?: GetQueueParams,
 options?: SecondParameter<typeof sendRequest<QueuePage>>,) => {
      return sendRequest<QueuePage>(
      {url: `/staff/queue`, method: 'GET',
        params
    },
      options);
    }
  
export const getRenewalReview = (
    id: string,
 options?: SecondParameter<typeof sendRequest<RenewalReview>>,) => {
      return sendRequest<RenewalReview>(
      {url: `/staff/renewals/${id}`, method: 'GET'
    },
      options);
    }
  
export const approveRenewal = (
    id: string,
 options?: SecondParameter<typeof sendRequest<RenewalReview>>,) => {
      return sendRequest<RenewalReview>(
      {url: `/staff/renewals/${id}/approve`, method: 'POST'
    },
      options);
    }
  
export const rejectRenewal = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<RenewalReview>>,) => {
      return sendRequest<RenewalReview>(
      {url: `/staff/renewals/${id}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
export const searchTenancies = (
    params: SearchTenanciesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedTenancySummaryList>>,) => {
      return sendRequest<PaginatedTenancySummaryList>(
      {url: `/staff/tenancies`, method: 'GET',
        params
    },
      options);
    }
  
export const getTenancy = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Tenancy>>,) => {
      return sendRequest<Tenancy>(
      {url: `/staff/tenancies/${id}`, method: 'GET'
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const listStaffTickets = (
    params?: ListStaffTicketsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStaffTicketSummaryList>>,) => {
      return sendRequest<PaginatedStaffTicketSummaryList>(
      {url: `/staff/tickets`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const getStaffTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffTicket>>,) => {
      return sendRequest<StaffTicket>(
      {url: `/staff/tickets/${id}`, method: 'GET'
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const assignTicket = (
    id: string,
    ticketAssignmentRequest: TicketAssignmentRequest,
 options?: SecondParameter<typeof sendRequest<StaffTicket>>,) => {
      return sendRequest<StaffTicket>(
      {url: `/staff/tickets/${id}/assignee`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ticketAssignmentRequest
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const listTicketAssignees = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignee[]>>,) => {
      return sendRequest<Assignee[]>(
      {url: `/staff/tickets/${id}/assignees`, method: 'GET'
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const cancelStaffTicket = (
    id: string,
    reasonRequest: ReasonRequest,
 options?: SecondParameter<typeof sendRequest<StaffTicket>>,) => {
      return sendRequest<StaffTicket>(
      {url: `/staff/tickets/${id}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reasonRequest
    },
      options);
    }
  
/**
 * Messages, newest first.
 */
export const listStaffTicketComments = (
    id: string,
    params?: ListStaffTicketCommentsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMessageList>>,) => {
      return sendRequest<PaginatedMessageList>(
      {url: `/staff/tickets/${id}/comments`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const addStaffTicketComment = (
    id: string,
    newMessageRequest: NewMessageRequest,
    headers?: AddStaffTicketCommentHeaders,
 options?: SecondParameter<typeof sendRequest<Message>>,) => {
      return sendRequest<Message>(
      {url: `/staff/tickets/${id}/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newMessageRequest
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const resolveTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffTicket>>,) => {
      return sendRequest<StaffTicket>(
      {url: `/staff/tickets/${id}/resolve`, method: 'POST'
    },
      options);
    }
  
/**
 * The maintenance requests of the caller's communities.
 */
export const startTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StaffTicket>>,) => {
      return sendRequest<StaffTicket>(
      {url: `/staff/tickets/${id}/start`, method: 'POST'
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const listTickets = (
    params?: ListTicketsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedTicketSummaryList>>,) => {
      return sendRequest<PaginatedTicketSummaryList>(
      {url: `/tickets`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const createTicket = (
    newTicketRequest: NewTicketRequest,
    headers?: CreateTicketHeaders,
 options?: SecondParameter<typeof sendRequest<Ticket>>,) => {
      return sendRequest<Ticket>(
      {url: `/tickets`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newTicketRequest
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const getTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Ticket>>,) => {
      return sendRequest<Ticket>(
      {url: `/tickets/${id}`, method: 'GET'
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const cancelTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Ticket>>,) => {
      return sendRequest<Ticket>(
      {url: `/tickets/${id}/cancel`, method: 'POST'
    },
      options);
    }
  
/**
 * Messages, newest first.
 */
export const listTicketComments = (
    id: string,
    params?: ListTicketCommentsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMessageList>>,) => {
      return sendRequest<PaginatedMessageList>(
      {url: `/tickets/${id}/comments`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const addTicketComment = (
    id: string,
    newMessageRequest: NewMessageRequest,
    headers?: AddTicketCommentHeaders,
 options?: SecondParameter<typeof sendRequest<Message>>,) => {
      return sendRequest<Message>(
      {url: `/tickets/${id}/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: newMessageRequest
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const rateTicket = (
    id: string,
    ticketRatingRequest: TicketRatingRequest,
 options?: SecondParameter<typeof sendRequest<Ticket>>,) => {
      return sendRequest<Ticket>(
      {url: `/tickets/${id}/rating`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ticketRatingRequest
    },
      options);
    }
  
/**
 * The caller's own maintenance requests.
 */
export const reopenTicket = (
    id: string,
    newMessageRequest: NewMessageRequest,
 options?: SecondParameter<typeof sendRequest<Ticket>>,) => {
      return sendRequest<Ticket>(
      {url: `/tickets/${id}/reopen`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMessageRequest
    },
      options);
    }
  
export const listUnits = (
    params?: ListUnitsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedUnitListingList>>,) => {
      return sendRequest<PaginatedUnitListingList>(
      {url: `/units`, method: 'GET',
        params
    },
      options);
    }
  
export const getUnit = (
    id: string,
 options?: SecondParameter<typeof sendRequest<UnitDetail>>,) => {
      return sendRequest<UnitDetail>(
      {url: `/units/${id}`, method: 'GET'
    },
      options);
    }
  
export const previewSchedule = (
    id: string,
    params: PreviewScheduleParams,
 options?: SecondParameter<typeof sendRequest<SchedulePreview>>,) => {
      return sendRequest<SchedulePreview>(
      {url: `/units/${id}/schedule`, method: 'GET',
        params
    },
      options);
    }
  
export const listUnitCounts = (
    params?: ListUnitCountsParams,
 options?: SecondParameter<typeof sendRequest<UnitCount[]>>,) => {
      return sendRequest<UnitCount[]>(
      {url: `/units/counts`, method: 'GET',
        params
    },
      options);
    }
  
export type ListAmenitiesResult = NonNullable<Awaited<ReturnType<typeof listAmenities>>>
export type GetAmenityResult = NonNullable<Awaited<ReturnType<typeof getAmenity>>>
export type GetBookingOptionsResult = NonNullable<Awaited<ReturnType<typeof getBookingOptions>>>
export type ListSlotsResult = NonNullable<Awaited<ReturnType<typeof listSlots>>>
export type ListAnnouncementsResult = NonNullable<Awaited<ReturnType<typeof listAnnouncements>>>
export type GetAnnouncementResult = NonNullable<Awaited<ReturnType<typeof getAnnouncement>>>
export type GetCalendarFileResult = NonNullable<Awaited<ReturnType<typeof getCalendarFile>>>
export type MarkAnnouncementReadResult = NonNullable<Awaited<ReturnType<typeof markAnnouncementRead>>>
export type CreateRsvpResult = NonNullable<Awaited<ReturnType<typeof createRsvp>>>
export type WithdrawRsvpResult = NonNullable<Awaited<ReturnType<typeof withdrawRsvp>>>
export type SubmitApplicationResult = NonNullable<Awaited<ReturnType<typeof submitApplication>>>
export type DismissRejectionResult = NonNullable<Awaited<ReturnType<typeof dismissRejection>>>
export type WithdrawApplicationResult = NonNullable<Awaited<ReturnType<typeof withdrawApplication>>>
export type CreateSignInChallengeResult = NonNullable<Awaited<ReturnType<typeof createSignInChallenge>>>
export type RefreshAccessTokenResult = NonNullable<Awaited<ReturnType<typeof refreshAccessToken>>>
export type SignInResult = NonNullable<Awaited<ReturnType<typeof signIn>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type ListBookingsResult = NonNullable<Awaited<ReturnType<typeof listBookings>>>
export type CreateBookingResult = NonNullable<Awaited<ReturnType<typeof createBooking>>>
export type CancelBookingResult = NonNullable<Awaited<ReturnType<typeof cancelBooking>>>
export type GetChargeResult = NonNullable<Awaited<ReturnType<typeof getCharge>>>
export type PayChargeResult = NonNullable<Awaited<ReturnType<typeof payCharge>>>
export type GetDuesResult = NonNullable<Awaited<ReturnType<typeof getDues>>>
export type ListPaidChargesResult = NonNullable<Awaited<ReturnType<typeof listPaidCharges>>>
export type ListCommunitiesResult = NonNullable<Awaited<ReturnType<typeof listCommunities>>>
export type ListCountriesResult = NonNullable<Awaited<ReturnType<typeof listCountries>>>
export type ListDocumentSlotsResult = NonNullable<Awaited<ReturnType<typeof listDocumentSlots>>>
export type SubmitDocumentResult = NonNullable<Awaited<ReturnType<typeof submitDocument>>>
export type ListEnquiriesResult = NonNullable<Awaited<ReturnType<typeof listEnquiries>>>
export type CreateEnquiryResult = NonNullable<Awaited<ReturnType<typeof createEnquiry>>>
export type GetEnquiryResult = NonNullable<Awaited<ReturnType<typeof getEnquiry>>>
export type CloseEnquiryResult = NonNullable<Awaited<ReturnType<typeof closeEnquiry>>>
export type ListEnquiryMessagesResult = NonNullable<Awaited<ReturnType<typeof listEnquiryMessages>>>
export type AddEnquiryMessageResult = NonNullable<Awaited<ReturnType<typeof addEnquiryMessage>>>
export type MarkEnquiryReadResult = NonNullable<Awaited<ReturnType<typeof markEnquiryRead>>>
export type SubmitFeedbackResult = NonNullable<Awaited<ReturnType<typeof submitFeedback>>>
export type GetHomeResult = NonNullable<Awaited<ReturnType<typeof getHome>>>
export type ListLeasesResult = NonNullable<Awaited<ReturnType<typeof listLeases>>>
export type GetMoveInResult = NonNullable<Awaited<ReturnType<typeof getMoveIn>>>
export type SubmitMoveInResult = NonNullable<Awaited<ReturnType<typeof submitMoveIn>>>
export type SubmitMoveOutResult = NonNullable<Awaited<ReturnType<typeof submitMoveOut>>>
export type WithdrawMoveOutResult = NonNullable<Awaited<ReturnType<typeof withdrawMoveOut>>>
export type GetLeaseResult = NonNullable<Awaited<ReturnType<typeof getLease>>>
export type AcceptRenewalOfferResult = NonNullable<Awaited<ReturnType<typeof acceptRenewalOffer>>>
export type DeclineRenewalOfferResult = NonNullable<Awaited<ReturnType<typeof declineRenewalOffer>>>
export type GetRenewalOptionsResult = NonNullable<Awaited<ReturnType<typeof getRenewalOptions>>>
export type WithdrawRenewalResult = NonNullable<Awaited<ReturnType<typeof withdrawRenewal>>>
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>
export type CheckAccountDeletionResult = NonNullable<Awaited<ReturnType<typeof checkAccountDeletion>>>
export type RegisterPushTokenResult = NonNullable<Awaited<ReturnType<typeof registerPushToken>>>
export type UploadMediaResult = NonNullable<Awaited<ReturnType<typeof uploadMedia>>>
export type DownloadMediaResult = NonNullable<Awaited<ReturnType<typeof downloadMedia>>>
export type ListStaffAmenitiesResult = NonNullable<Awaited<ReturnType<typeof listStaffAmenities>>>
export type CreateAmenityResult = NonNullable<Awaited<ReturnType<typeof createAmenity>>>
export type GetStaffAmenityResult = NonNullable<Awaited<ReturnType<typeof getStaffAmenity>>>
export type UpdateAmenityResult = NonNullable<Awaited<ReturnType<typeof updateAmenity>>>
export type ListDayBookingsResult = NonNullable<Awaited<ReturnType<typeof listDayBookings>>>
export type GetClosureImpactResult = NonNullable<Awaited<ReturnType<typeof getClosureImpact>>>
export type ListClosuresResult = NonNullable<Awaited<ReturnType<typeof listClosures>>>
export type CreateClosureResult = NonNullable<Awaited<ReturnType<typeof createClosure>>>
export type PreviewSlotsResult = NonNullable<Awaited<ReturnType<typeof previewSlots>>>
export type ListStaffAnnouncementsResult = NonNullable<Awaited<ReturnType<typeof listStaffAnnouncements>>>
export type PublishAnnouncementResult = NonNullable<Awaited<ReturnType<typeof publishAnnouncement>>>
export type GetStaffAnnouncementResult = NonNullable<Awaited<ReturnType<typeof getStaffAnnouncement>>>
export type UpdateAnnouncementResult = NonNullable<Awaited<ReturnType<typeof updateAnnouncement>>>
export type DeleteAnnouncementResult = NonNullable<Awaited<ReturnType<typeof deleteAnnouncement>>>
export type ListAttendeesResult = NonNullable<Awaited<ReturnType<typeof listAttendees>>>
export type CancelEventResult = NonNullable<Awaited<ReturnType<typeof cancelEvent>>>
export type PinAnnouncementResult = NonNullable<Awaited<ReturnType<typeof pinAnnouncement>>>
export type GetStaffApplicationResult = NonNullable<Awaited<ReturnType<typeof getStaffApplication>>>
export type ApproveApplicationResult = NonNullable<Awaited<ReturnType<typeof approveApplication>>>
export type CancelApprovedLeaseResult = NonNullable<Awaited<ReturnType<typeof cancelApprovedLease>>>
export type RejectApplicationResult = NonNullable<Awaited<ReturnType<typeof rejectApplication>>>
export type VoidChargeResult = NonNullable<Awaited<ReturnType<typeof voidCharge>>>
export type DeleteClosureResult = NonNullable<Awaited<ReturnType<typeof deleteClosure>>>
export type ListStaffCommunitiesResult = NonNullable<Awaited<ReturnType<typeof listStaffCommunities>>>
export type GetAudienceResult = NonNullable<Awaited<ReturnType<typeof getAudience>>>
export type GetDocumentReviewResult = NonNullable<Awaited<ReturnType<typeof getDocumentReview>>>
export type AcceptDocumentResult = NonNullable<Awaited<ReturnType<typeof acceptDocument>>>
export type RejectDocumentResult = NonNullable<Awaited<ReturnType<typeof rejectDocument>>>
export type ListStaffEnquiriesResult = NonNullable<Awaited<ReturnType<typeof listStaffEnquiries>>>
export type GetStaffEnquiryResult = NonNullable<Awaited<ReturnType<typeof getStaffEnquiry>>>
export type CloseStaffEnquiryResult = NonNullable<Awaited<ReturnType<typeof closeStaffEnquiry>>>
export type ListStaffEnquiryMessagesResult = NonNullable<Awaited<ReturnType<typeof listStaffEnquiryMessages>>>
export type AddStaffEnquiryMessageResult = NonNullable<Awaited<ReturnType<typeof addStaffEnquiryMessage>>>
export type ListLeaseChargesResult = NonNullable<Awaited<ReturnType<typeof listLeaseCharges>>>
export type AddFeeResult = NonNullable<Awaited<ReturnType<typeof addFee>>>
export type GetMoveOutOptionsResult = NonNullable<Awaited<ReturnType<typeof getMoveOutOptions>>>
export type RecordMoveOutResult = NonNullable<Awaited<ReturnType<typeof recordMoveOut>>>
export type GetOfferReviewResult = NonNullable<Awaited<ReturnType<typeof getOfferReview>>>
export type SendRenewalOfferResult = NonNullable<Awaited<ReturnType<typeof sendRenewalOffer>>>
export type ReviseRenewalOfferResult = NonNullable<Awaited<ReturnType<typeof reviseRenewalOffer>>>
export type GetStaffMoveInResult = NonNullable<Awaited<ReturnType<typeof getStaffMoveIn>>>
export type HandOverKeysResult = NonNullable<Awaited<ReturnType<typeof handOverKeys>>>
export type RejectMoveInResult = NonNullable<Awaited<ReturnType<typeof rejectMoveIn>>>
export type ScheduleMoveInResult = NonNullable<Awaited<ReturnType<typeof scheduleMoveIn>>>
export type GetMoveOutReviewResult = NonNullable<Awaited<ReturnType<typeof getMoveOutReview>>>
export type CancelMoveOutResult = NonNullable<Awaited<ReturnType<typeof cancelMoveOut>>>
export type CompleteMoveOutResult = NonNullable<Awaited<ReturnType<typeof completeMoveOut>>>
export type RejectMoveOutResult = NonNullable<Awaited<ReturnType<typeof rejectMoveOut>>>
export type RescheduleMoveOutResult = NonNullable<Awaited<ReturnType<typeof rescheduleMoveOut>>>
export type ScheduleMoveOutResult = NonNullable<Awaited<ReturnType<typeof scheduleMoveOut>>>
export type PreviewSettlementResult = NonNullable<Awaited<ReturnType<typeof previewSettlement>>>
export type GetQueueResult = NonNullable<Awaited<ReturnType<typeof getQueue>>>
export type GetRenewalReviewResult = NonNullable<Awaited<ReturnType<typeof getRenewalReview>>>
export type ApproveRenewalResult = NonNullable<Awaited<ReturnType<typeof approveRenewal>>>
export type RejectRenewalResult = NonNullable<Awaited<ReturnType<typeof rejectRenewal>>>
export type SearchTenanciesResult = NonNullable<Awaited<ReturnType<typeof searchTenancies>>>
export type GetTenancyResult = NonNullable<Awaited<ReturnType<typeof getTenancy>>>
export type ListStaffTicketsResult = NonNullable<Awaited<ReturnType<typeof listStaffTickets>>>
export type GetStaffTicketResult = NonNullable<Awaited<ReturnType<typeof getStaffTicket>>>
export type AssignTicketResult = NonNullable<Awaited<ReturnType<typeof assignTicket>>>
export type ListTicketAssigneesResult = NonNullable<Awaited<ReturnType<typeof listTicketAssignees>>>
export type CancelStaffTicketResult = NonNullable<Awaited<ReturnType<typeof cancelStaffTicket>>>
export type ListStaffTicketCommentsResult = NonNullable<Awaited<ReturnType<typeof listStaffTicketComments>>>
export type AddStaffTicketCommentResult = NonNullable<Awaited<ReturnType<typeof addStaffTicketComment>>>
export type ResolveTicketResult = NonNullable<Awaited<ReturnType<typeof resolveTicket>>>
export type StartTicketResult = NonNullable<Awaited<ReturnType<typeof startTicket>>>
export type ListTicketsResult = NonNullable<Awaited<ReturnType<typeof listTickets>>>
export type CreateTicketResult = NonNullable<Awaited<ReturnType<typeof createTicket>>>
export type GetTicketResult = NonNullable<Awaited<ReturnType<typeof getTicket>>>
export type CancelTicketResult = NonNullable<Awaited<ReturnType<typeof cancelTicket>>>
export type ListTicketCommentsResult = NonNullable<Awaited<ReturnType<typeof listTicketComments>>>
export type AddTicketCommentResult = NonNullable<Awaited<ReturnType<typeof addTicketComment>>>
export type RateTicketResult = NonNullable<Awaited<ReturnType<typeof rateTicket>>>
export type ReopenTicketResult = NonNullable<Awaited<ReturnType<typeof reopenTicket>>>
export type ListUnitsResult = NonNullable<Awaited<ReturnType<typeof listUnits>>>
export type GetUnitResult = NonNullable<Awaited<ReturnType<typeof getUnit>>>
export type PreviewScheduleResult = NonNullable<Awaited<ReturnType<typeof previewSchedule>>>
export type ListUnitCountsResult = NonNullable<Awaited<ReturnType<typeof listUnitCounts>>>
