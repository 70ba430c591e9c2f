openapi: 3.0.3
info:
  title: Fareej API
  version: '1'
  description: Amounts are integer fils. Dates follow the Asia/Dubai calendar.
paths:
  /amenities:
    get:
      operationId: listAmenities
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Amenity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /amenities/{id}:
    get:
      operationId: getAmenity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Amenity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /amenities/{id}/booking-options:
    get:
      operationId: getBookingOptions
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /amenities/{id}/slots:
    get:
      operationId: listSlots
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SlotAvailability'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements:
    get:
      operationId: listAnnouncements
      parameters:
      - in: query
        name: eventsOnly
        schema:
          type: boolean
      - in: query
        name: hasRsvp
        schema:
          type: boolean
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnouncementList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}/calendar:
    get:
      operationId: getCalendarFile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}/read:
    put:
      operationId: markAnnouncementRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}/rsvp:
    put:
      operationId: createRsvp
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: withdrawRsvp
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /applications:
    post:
      operationId: submitApplication
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewApplicationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lease'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /applications/{id}/dismiss:
    post:
      operationId: dismissRejection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lease'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /applications/{id}/withdraw:
    post:
      operationId: withdrawApplication
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lease'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/challenge:
    post:
      operationId: createSignInChallenge
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInChallenge'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Exchanges a refresh token for a new access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenRefresh'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/sign-in:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /bookings:
    get:
      operationId: listBookings
      parameters:
      - in: query
        name: isUpcoming
        schema:
          type: boolean
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createBooking
      tags:
      - amenities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBookingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this booking.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /charges/{id}:
    get:
      operationId: getCharge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /charges/{id}/pay:
    post:
      operationId: payCharge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSession'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /charges/dues:
    get:
      operationId: getDues
      tags:
      - charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dues'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /charges/history:
    get:
      operationId: listPaidCharges
      parameters:
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnChargeList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /communities:
    get:
      operationId: listCommunities
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Community'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /countries:
    get:
      operationId: listCountries
      tags:
      - countries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Country'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /documents:
    get:
      operationId: listDocumentSlots
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentSlot'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: submitDocument
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDocumentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /enquiries:
    get:
      operationId: listEnquiries
      description: The caller's own enquiries.
      parameters:
      - in: query
        name: isUnread
        schema:
          type: boolean
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnquiryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createEnquiry
      description: The caller's own enquiries.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      tags:
      - enquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEnquiryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /enquiries/{id}:
    get:
      operationId: getEnquiry
      description: The caller's own enquiries.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /enquiries/{id}/close:
    post:
      operationId: closeEnquiry
      description: The caller's own enquiries.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /enquiries/{id}/messages:
    get:
      operationId: listEnquiryMessages
      description: Messages, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addEnquiryMessage
      description: The caller's own enquiries.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /enquiries/{id}/read:
    put:
      operationId: markEnquiryRead
      description: The caller's own enquiries.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /feedback:
    post:
      operationId: submitFeedback
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /home:
    get:
      operationId: getHome
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases:
    get:
      operationId: listLeases
      parameters:
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - applied
          - approved
          - cancelled
          - ended
          - rejected
          - renewal_pending
      tags:
      - leases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaseList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/move-in:
    get:
      operationId: getMoveIn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-ins
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveInPlan'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: submitMoveIn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMoveInRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveRequest'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/move-out:
    post:
      operationId: submitMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMoveOutRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOut'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: withdrawMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-outs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}:
    get:
      operationId: getLease
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - leases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/renewal-offer/accept:
    post:
      operationId: acceptRenewalOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferAcceptanceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/renewal-offer/decline:
    post:
      operationId: declineRenewalOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - leases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/renewal-options:
    get:
      operationId: getRenewalOptions
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - leases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RenewalOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leases/{id}/renewal/withdraw:
    post:
      operationId: withdrawRenewal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - leases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /me/deletion-check:
    get:
      operationId: checkAccountDeletion
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionCheck'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /me/push-token:
    put:
      operationId: registerPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /media/{key}:
    get:
      operationId: downloadMedia
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: thumbnail
        schema:
          type: boolean
          default: false
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities:
    get:
      operationId: listStaffAmenities
      parameters:
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffAmenityList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createAmenity
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      tags:
      - amenities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAmenityRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAmenity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities/{id}:
    get:
      operationId: getStaffAmenity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAmenity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    put:
      operationId: updateAmenity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AmenityDetailsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAmenity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities/{id}/bookings:
    get:
      operationId: listDayBookings
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffBookingList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities/{id}/closure-impact:
    get:
      operationId: getClosureImpact
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosureImpact'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities/{id}/closures:
    get:
      operationId: listClosures
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Closure'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createClosure
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this amenity.
        required: true
      tags:
      - amenities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClosureRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Closure'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/amenities/slot-preview:
    get:
      operationId: previewSlots
      parameters:
      - in: query
        name: closeTime
        schema:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        description: A value at or before the opening time means the next day.
        required: true
      - in: query
        name: gapMinutes
        schema:
          type: integer
          maximum: 240
          minimum: 0
          default: 60
      - in: query
        name: openTime
        schema:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        required: true
      - in: query
        name: slotMinutes
        schema:
          type: integer
          maximum: 720
          minimum: 15
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/announcements:
    get:
      operationId: listStaffAnnouncements
      parameters:
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - in: query
        name: eventsOnly
        schema:
          type: boolean
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffAnnouncementList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: publishAnnouncement
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAnnouncementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAnnouncement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/announcements/{id}:
    get:
      operationId: getStaffAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAnnouncement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    put:
      operationId: updateAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementContentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAnnouncement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deleteAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/announcements/{id}/attendees:
    get:
      operationId: listAttendees
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttendeeList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/announcements/{id}/cancel:
    post:
      operationId: cancelEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAnnouncement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/announcements/{id}/pin:
    put:
      operationId: pinAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this announcement.
        required: true
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAnnouncement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/applications/{id}:
    get:
      operationId: getStaffApplication
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffApplication'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/applications/{id}/approve:
    post:
      operationId: approveApplication
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffApplication'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/applications/{id}/cancel:
    post:
      operationId: cancelApprovedLease
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffApplication'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/applications/{id}/reject:
    post:
      operationId: rejectApplication
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffApplication'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/charges/{id}/void:
    post:
      operationId: voidCharge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Charge'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/closures/{id}:
    delete:
      operationId: deleteClosure
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this closure.
        required: true
      tags:
      - amenities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/communities:
    get:
      operationId: listStaffCommunities
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Community'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/communities/{id}/audience:
    get:
      operationId: getAudience
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Audience'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/documents/{id}:
    get:
      operationId: getDocumentReview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this document.
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/documents/{id}/accept:
    post:
      operationId: acceptDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this document.
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/documents/{id}/reject:
    post:
      operationId: rejectDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this document.
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/enquiries:
    get:
      operationId: listStaffEnquiries
      description: The enquiries of the caller's communities.
      parameters:
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: status
        schema:
          type: string
          enum:
          - answered
          - closed
          - open
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffEnquiryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/enquiries/{id}:
    get:
      operationId: getStaffEnquiry
      description: The enquiries of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEnquiry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/enquiries/{id}/close:
    post:
      operationId: closeStaffEnquiry
      description: The enquiries of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEnquiry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/enquiries/{id}/messages:
    get:
      operationId: listStaffEnquiryMessages
      description: Messages, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - enquiries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addStaffEnquiryMessage
      description: The enquiries of the caller's communities.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this enquiry.
        required: true
      tags:
      - enquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/leases/{id}/charges:
    get:
      operationId: listLeaseCharges
      description: Return all charges of one lease, by due date. A lease has few,
        so there are no pages.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Charge'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addFee
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFeeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Charge'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/leases/{id}/move-out:
    get:
      operationId: getMoveOutOptions
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: recordMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMoveOutRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/leases/{id}/renewal-offer:
    get:
      operationId: getOfferReview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - renewals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: sendRenewalOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - renewals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferRentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    put:
      operationId: reviseRenewalOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - renewals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferRentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-ins/{id}:
    get:
      operationId: getStaffMoveIn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-ins
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMoveIn'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-ins/{id}/hand-over:
    post:
      operationId: handOverKeys
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandoverRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMoveIn'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-ins/{id}/reject:
    post:
      operationId: rejectMoveIn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMoveIn'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-ins/{id}/schedule:
    post:
      operationId: scheduleMoveIn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveInDateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMoveIn'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}:
    get:
      operationId: getMoveOutReview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/cancel:
    post:
      operationId: cancelMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/complete:
    post:
      operationId: completeMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveOutCompletionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/reject:
    post:
      operationId: rejectMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/reschedule:
    post:
      operationId: rescheduleMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VacatingDateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/schedule:
    post:
      operationId: scheduleMoveOut
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VacatingDateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoveOutReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/move-outs/{id}/settlement-preview:
    post:
      operationId: previewSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this move request.
        required: true
      tags:
      - move-outs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeductionsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/queue:
    get:
      operationId: getQueue
      parameters:
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          enum:
          - application
          - document
          - move_in
          - move_out
          - renewal_offer
          - renewal
          - expired_lease
          - enquiry
          type: string
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/renewals/{id}:
    get:
      operationId: getRenewalReview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - renewals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RenewalReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/renewals/{id}/approve:
    post:
      operationId: approveRenewal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - renewals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RenewalReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/renewals/{id}/reject:
    post:
      operationId: rejectRenewal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this lease.
        required: true
      tags:
      - renewals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RenewalReview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tenancies:
    get:
      operationId: searchTenancies
      parameters:
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: A tenant's name or mobile, or a unit's code.
        required: true
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTenancySummaryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tenancies/{id}:
    get:
      operationId: getTenancy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenancy'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets:
    get:
      operationId: listStaffTickets
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: status
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - closed
          - in_progress
          - open
          - resolved
      - in: query
        name: unresolvedOnly
        schema:
          type: boolean
        description: Open, assigned or in progress.
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffTicketSummaryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}:
    get:
      operationId: getStaffTicket
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/assignee:
    put:
      operationId: assignTicket
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketAssignmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/assignees:
    get:
      operationId: listTicketAssignees
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Assignee'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/cancel:
    post:
      operationId: cancelStaffTicket
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/comments:
    get:
      operationId: listStaffTicketComments
      description: Messages, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addStaffTicketComment
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/resolve:
    post:
      operationId: resolveTicket
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /staff/tickets/{id}/start:
    post:
      operationId: startTicket
      description: The maintenance requests of the caller's communities.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets:
    get:
      operationId: listTickets
      description: The caller's own maintenance requests.
      parameters:
      - in: query
        name: isFinished
        schema:
          type: boolean
        description: Closed or cancelled.
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketSummaryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createTicket
      description: The caller's own maintenance requests.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTicketRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets/{id}:
    get:
      operationId: getTicket
      description: The caller's own maintenance requests.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets/{id}/cancel:
    post:
      operationId: cancelTicket
      description: The caller's own maintenance requests.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets/{id}/comments:
    get:
      operationId: listTicketComments
      description: Messages, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addTicketComment
      description: The caller's own maintenance requests.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the record that
          the first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets/{id}/rating:
    put:
      operationId: rateTicket
      description: The caller's own maintenance requests.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketRatingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /tickets/{id}/reopen:
    post:
      operationId: reopenTicket
      description: The caller's own maintenance requests.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this ticket.
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /units:
    get:
      operationId: listUnits
      parameters:
      - in: query
        name: bedrooms
        schema:
          type: integer
          minimum: 0
          maximum: 4
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - in: query
        name: maxRent
        schema:
          type: integer
          minimum: 0
          maximum: 9999999999
      - in: query
        name: minRent
        schema:
          type: integer
          minimum: 0
          maximum: 9999999999
      - in: query
        name: moveInDate
        schema:
          type: string
          format: date
      - name: page
        in: query
        description: A number past the last page gives the last page.
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - highest_rent
          - largest
          - lowest_rent
          - soonest
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnitListingList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /units/{id}:
    get:
      operationId: getUnit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this unit.
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /units/{id}/schedule:
    get:
      operationId: previewSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this unit.
        required: true
      - in: query
        name: instalments
        schema:
          type: integer
          maximum: 12
          minimum: 1
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchedulePreview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /units/counts:
    get:
      operationId: listUnitCounts
      parameters:
      - in: query
        name: bedrooms
        schema:
          type: integer
          minimum: 0
          maximum: 4
      - in: query
        name: communityId
        schema:
          type: string
          format: uuid
      - in: query
        name: maxRent
        schema:
          type: integer
          minimum: 0
          maximum: 9999999999
      - in: query
        name: minRent
        schema:
          type: integer
          minimum: 0
          maximum: 9999999999
      - in: query
        name: moveInDate
        schema:
          type: string
          format: date
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - highest_rent
          - largest
          - lowest_rent
          - soonest
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnitCount'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
components:
  schemas:
    Amenity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        communityId:
          type: string
          format: uuid
          readOnly: true
        communityName:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        photoKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        openTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          readOnly: true
        closeTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          readOnly: true
        slotMinutes:
          type: integer
          readOnly: true
        gapMinutes:
          type: integer
          readOnly: true
        capacity:
          type: integer
          readOnly: true
      required:
      - capacity
      - closeTime
      - communityId
      - communityName
      - gapMinutes
      - id
      - name
      - openTime
      - photoKey
      - slotMinutes
    AmenityDetailsRequest:
      type: object
      properties:
        openTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        closeTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          description: A value at or before the opening time means the next day.
        slotMinutes:
          type: integer
          maximum: 720
          minimum: 15
        gapMinutes:
          type: integer
          maximum: 240
          minimum: 0
          default: 60
        name:
          type: string
          minLength: 1
          maxLength: 60
        photoKey:
          type: string
          format: uuid
          nullable: true
        capacity:
          type: integer
          maximum: 500
          minimum: 1
      required:
      - capacity
      - closeTime
      - name
      - openTime
      - slotMinutes
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        community:
          allOf:
          - $ref: '#/components/schemas/Community'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/AnnouncementKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        coverKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isPinned:
          type: boolean
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          readOnly: true
        eventStart:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        eventEnd:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        venue:
          type: string
          readOnly: true
        capacity:
          type: integer
          readOnly: true
          nullable: true
        rsvpCount:
          type: integer
          readOnly: true
        remainingCapacity:
          type: integer
          nullable: true
          readOnly: true
        isCancelled:
          type: boolean
          readOnly: true
        isUnread:
          type: boolean
          readOnly: true
        hasRsvp:
          type: boolean
          readOnly: true
      required:
      - body
      - capacity
      - community
      - coverKey
      - eventEnd
      - eventStart
      - hasRsvp
      - id
      - isCancelled
      - isPinned
      - isUnread
      - kind
      - publishedAt
      - remainingCapacity
      - rsvpCount
      - title
      - venue
    AnnouncementContentRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
        isPinned:
          type: boolean
          default: false
        coverKey:
          type: string
          format: uuid
          nullable: true
        eventStart:
          type: string
          format: date-time
          nullable: true
        eventEnd:
          type: string
          format: date-time
          nullable: true
        venue:
          type: string
          default: ''
          maxLength: 100
        capacity:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
      required:
      - body
      - title
    AnnouncementKind:
      enum:
      - notice
      - event
      type: string
    ApiErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - fieldErrors
      - message
    Assignee:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fullName:
          type: string
          readOnly: true
      required:
      - fullName
      - id
    Attendee:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - user
    Audience:
      type: object
      properties:
        readerCount:
          type: integer
        notifiedCount:
          type: integer
          description: Readers who have not muted new posts.
      required:
      - notifiedCount
      - readerCount
    Booking:
      type: object
      description: Needs `select_related("amenity__community")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amenityId:
          type: string
          format: uuid
          readOnly: true
        amenityName:
          type: string
          readOnly: true
        communityName:
          type: string
          readOnly: true
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/BookingStatus'
          readOnly: true
        closureReason:
          type: string
          readOnly: true
        cancellationDeadline:
          type: string
          format: date-time
          readOnly: true
      required:
      - amenityId
      - amenityName
      - cancellationDeadline
      - closureReason
      - communityName
      - end
      - id
      - start
      - status
    BookingOptions:
      type: object
      properties:
        bookableDates:
          type: array
          items:
            type: string
            format: date
        hasReachedBookingLimit:
          type: boolean
      required:
      - bookableDates
      - hasReachedBookingLimit
    BookingStatus:
      enum:
      - confirmed
      - cancelled
      type: string
    CalendarFile:
      type: object
      properties:
        content:
          type: string
          description: An RFC 5545 file.
      required:
      - content
    Charge:
      type: object
      description: Needs `select_related("lease")`, unless the charges come from `lease.charges`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leaseId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ChargeKind'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
        title:
          type: string
          readOnly: true
        amount:
          type: integer
          readOnly: true
        dueDate:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        failureMessage:
          type: string
          readOnly: true
        voidReason:
          type: string
          readOnly: true
      required:
      - amount
      - dueDate
      - failureMessage
      - id
      - kind
      - leaseId
      - paidAt
      - status
      - title
      - voidReason
    ChargeDetail:
      type: object
      description: A row of `get_own_charges`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leaseId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ChargeKind'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
        title:
          type: string
          readOnly: true
        amount:
          type: integer
          readOnly: true
        dueDate:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        failureMessage:
          type: string
          readOnly: true
        voidReason:
          type: string
          readOnly: true
        unitName:
          type: string
          readOnly: true
        isAwaitingDeposit:
          type: boolean
          readOnly: true
        failedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        receiptNumber:
          type: string
          readOnly: true
          nullable: true
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
          readOnly: true
      required:
      - amount
      - dueDate
      - failedAt
      - failureMessage
      - id
      - isAwaitingDeposit
      - kind
      - leaseId
      - paidAt
      - receiptNumber
      - refunds
      - status
      - title
      - unitName
      - voidReason
    ChargeKind:
      enum:
      - deposit
      - rent
      - fee
      type: string
    ChargeStatus:
      enum:
      - due
      - processing
      - paid
      - void
      type: string
    Closure:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
        reason:
          type: string
          readOnly: true
      required:
      - end
      - id
      - reason
      - start
    ClosureImpact:
      type: object
      properties:
        bookingCount:
          type: integer
          description: Bookings that the closure would cancel.
      required:
      - bookingCount
    Community:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          title: Latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Longitude
      required:
      - id
      - lat
      - lng
      - name
    Country:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    DateWindow:
      type: object
      properties:
        earliestDate:
          type: string
          format: date
        latestDate:
          type: string
          format: date
      required:
      - earliestDate
      - latestDate
    Decision:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subjectId:
          type: string
          format: uuid
          readOnly: true
        action:
          allOf:
          - $ref: '#/components/schemas/DecisionAction'
          readOnly: true
        reason:
          type: string
          readOnly: true
        staffName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - createdAt
      - id
      - reason
      - staffName
      - subjectId
    DecisionAction:
      enum:
      - approved
      - rejected
      - scheduled
      - completed
      - cancelled
      - created
      - voided
      type: string
    DeductionsRequest:
      type: object
      properties:
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/SettlementLineRequest'
          maxItems: 20
      required:
      - deductions
    DeletionBlocker:
      enum:
      - open_application
      - open_lease
      - unpaid_charge
      - unsent_refund
      type: string
    DeletionCheck:
      type: object
      properties:
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/DeletionBlocker'
      required:
      - blockers
    Deposit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
      required:
      - id
      - status
    Document:
      type: object
      description: Needs `select_related("file")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/DocumentType'
          readOnly: true
        leaseId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        file:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/DocumentStatus'
          readOnly: true
        expiryDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        validity:
          allOf:
          - $ref: '#/components/schemas/DocumentValidity'
          readOnly: true
        note:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - expiryDate
      - file
      - id
      - leaseId
      - note
      - status
      - type
      - validity
    DocumentReview:
      type: object
      properties:
        document:
          $ref: '#/components/schemas/Document'
        owner:
          $ref: '#/components/schemas/Person'
        ownerNationality:
          type: string
        decision:
          allOf:
          - $ref: '#/components/schemas/Decision'
          nullable: true
      required:
      - decision
      - document
      - owner
      - ownerNationality
    DocumentSlot:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/DocumentType'
        leaseId:
          type: string
          format: uuid
          nullable: true
        unitCode:
          type: string
          nullable: true
        governingDocument:
          allOf:
          - $ref: '#/components/schemas/Document'
          nullable: true
        rejectedDocument:
          allOf:
          - $ref: '#/components/schemas/Document'
          nullable: true
      required:
      - governingDocument
      - leaseId
      - rejectedDocument
      - type
      - unitCode
    DocumentStatus:
      enum:
      - pending
      - accepted
      - rejected
      type: string
    DocumentType:
      enum:
      - passport
      - visa
      - emirates_id
      - contract
      - other
      type: string
    DocumentValidity:
      enum:
      - valid
      - expiring
      - expired
      type: string
    Dues:
      type: object
      properties:
        charges:
          type: array
          items:
            $ref: '#/components/schemas/OwnCharge'
        schedules:
          type: array
          items:
            $ref: '#/components/schemas/RentSchedule'
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - charges
      - refunds
      - schedules
    Enquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
          readOnly: true
        lastMessagePreview:
          type: string
          readOnly: true
        isUnread:
          type: boolean
          readOnly: true
      required:
      - communityName
      - id
      - isUnread
      - lastMessageAt
      - lastMessagePreview
      - status
      - subject
      - unitCode
    EnquiryStatus:
      enum:
      - open
      - answered
      - closed
      type: string
    Feedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        rating:
          type: integer
          readOnly: true
        comment:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - comment
      - createdAt
      - id
      - rating
    HandoverRequest:
      type: object
      properties:
        isEarlyConfirmed:
          type: boolean
          default: false
          description: Required for a handover before the lease's start date.
    HistoryEntry:
      type: object
      properties:
        subjectTitle:
          type: string
        decision:
          $ref: '#/components/schemas/Decision'
      required:
      - decision
      - subjectTitle
    Home:
      type: object
      properties:
        leaseCards:
          type: array
          items:
            $ref: '#/components/schemas/LeaseCard'
        amountDue:
          type: integer
          description: The sum of `dueCharges` not yet processing.
        dueCharges:
          type: array
          items:
            $ref: '#/components/schemas/Charge'
          description: Unpaid, and overdue or due in 30 days.
        openTickets:
          type: array
          items:
            $ref: '#/components/schemas/TicketSummary'
          description: The newest three.
        announcements:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
          description: The first three of the feed.
        unreadAnnouncementCount:
          type: integer
        unreadEnquiryCount:
          type: integer
        identityDocuments:
          type: array
          items:
            $ref: '#/components/schemas/IdentityDocument'
          description: The newest of each type, rejected or not.
      required:
      - amountDue
      - announcements
      - dueCharges
      - identityDocuments
      - leaseCards
      - openTickets
      - unreadAnnouncementCount
      - unreadEnquiryCount
    IdentityDocument:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/DocumentType'
        status:
          $ref: '#/components/schemas/DocumentStatus'
        validity:
          $ref: '#/components/schemas/DocumentValidity'
        expiryDate:
          type: string
          format: date
          nullable: true
      required:
      - expiryDate
      - status
      - type
      - validity
    Instalment:
      type: object
      properties:
        dueDate:
          type: string
          format: date
        amount:
          type: integer
      required:
      - amount
      - dueDate
    Lease:
      type: object
      description: Needs `select_related("unit__community")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unit:
          allOf:
          - $ref: '#/components/schemas/UnitSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/LeaseStatus'
          readOnly: true
          default: applied
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
        annualRent:
          type: integer
          readOnly: true
        depositAmount:
          type: integer
          readOnly: true
        instalments:
          type: integer
          readOnly: true
        occupants:
          type: integer
          readOnly: true
        previousLeaseId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        approvedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        depositDeadlineDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        rejectReason:
          type: string
          readOnly: true
        cancelReason:
          type: string
          readOnly: true
      required:
      - annualRent
      - approvedAt
      - cancelReason
      - createdAt
      - depositAmount
      - depositDeadlineDate
      - endDate
      - id
      - instalments
      - occupants
      - previousLeaseId
      - rejectReason
      - startDate
      - status
      - unit
    LeaseCard:
      type: object
      properties:
        lease:
          $ref: '#/components/schemas/Lease'
        moveRequest:
          allOf:
          - $ref: '#/components/schemas/MoveRequest'
          nullable: true
        renewalStage:
          allOf:
          - $ref: '#/components/schemas/RenewalStage'
          nullable: true
      required:
      - lease
      - moveRequest
      - renewalStage
    LeaseDetail:
      type: object
      description: A lease with its offer and latest renewal. Needs `select_related("renewal_offer")`.
      properties:
        lease:
          allOf:
          - $ref: '#/components/schemas/Lease'
          readOnly: true
        offer:
          allOf:
          - $ref: '#/components/schemas/RenewalOffer'
          readOnly: true
          nullable: true
        renewal:
          allOf:
          - $ref: '#/components/schemas/Renewal'
          nullable: true
          readOnly: true
        nextTerm:
          allOf:
          - $ref: '#/components/schemas/Term'
          readOnly: true
        renewalWindowStartDate:
          type: string
          format: date
          readOnly: true
        schedule:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
          readOnly: true
        moveOut:
          allOf:
          - $ref: '#/components/schemas/MoveOut'
          nullable: true
          readOnly: true
        earliestMoveOutDate:
          type: string
          format: date
          readOnly: true
      required:
      - earliestMoveOutDate
      - lease
      - moveOut
      - nextTerm
      - offer
      - renewal
      - renewalWindowStartDate
      - schedule
    LeaseStatus:
      enum:
      - applied
      - approved
      - active
      - renewal_pending
      - ended
      - rejected
      - cancelled
      type: string
    MediaContext:
      enum:
      - unit
      - amenity
      - announcement
      - ticket
      - document
      type: string
    MediaFile:
      type: object
      properties:
        fileKey:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mimeType:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
      required:
      - fileKey
      - mimeType
      - name
      - sizeBytes
    Message:
      type: object
      description: A ticket comment or an enquiry message. Needs `select_related("author")`.
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        body:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - authorName
      - body
      - createdAt
      - id
    MoveInDateRequest:
      type: object
      properties:
        scheduledDate:
          type: string
          format: date
      required:
      - scheduledDate
    MoveInPlan:
      type: object
      properties:
        lease:
          $ref: '#/components/schemas/Lease'
        deposit:
          allOf:
          - $ref: '#/components/schemas/Deposit'
          nullable: true
        moveRequest:
          allOf:
          - $ref: '#/components/schemas/MoveRequest'
          nullable: true
          description: The latest move-in request.
        keyCollectionWindow:
          $ref: '#/components/schemas/DateWindow'
      required:
      - deposit
      - keyCollectionWindow
      - lease
      - moveRequest
    MoveOut:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/MoveType'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/MoveStatus'
          readOnly: true
        requestedDate:
          type: string
          format: date
          readOnly: true
        scheduledDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        rejectReason:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        vacatingDate:
          type: string
          format: date
          readOnly: true
        maskedIban:
          type: string
          readOnly: true
        settlement:
          allOf:
          - $ref: '#/components/schemas/Settlement'
          nullable: true
          readOnly: true
      required:
      - completedAt
      - createdAt
      - id
      - maskedIban
      - rejectReason
      - requestedDate
      - scheduledDate
      - settlement
      - status
      - type
      - vacatingDate
    MoveOutCompletionRequest:
      type: object
      properties:
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/SettlementLineRequest'
          maxItems: 20
        expectedBalance:
          type: integer
          maximum: 1000000000000
          minimum: -1000000000000
          format: int64
          description: The balance of the confirmed preview.
      required:
      - deductions
      - expectedBalance
    MoveOutOptions:
      type: object
      description: What staff need before they record a move-out.
      properties:
        lease:
          allOf:
          - $ref: '#/components/schemas/Lease'
          readOnly: true
        resident:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        earliestVacatingDate:
          type: string
          format: date
          readOnly: true
        latestVacatingDate:
          type: string
          format: date
          readOnly: true
        openMoveOutId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        pendingRenewalId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - earliestVacatingDate
      - latestVacatingDate
      - lease
      - openMoveOutId
      - pendingRenewalId
      - resident
    MoveOutReview:
      type: object
      properties:
        moveOut:
          allOf:
          - $ref: '#/components/schemas/MoveOut'
          readOnly: true
        tenancy:
          allOf:
          - $ref: '#/components/schemas/MoveOutTenancy'
          readOnly: true
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
          readOnly: true
      required:
      - decisions
      - moveOut
      - tenancy
    MoveOutTenancy:
      type: object
      description: A lease with the vacating dates that staff can choose.
      properties:
        lease:
          allOf:
          - $ref: '#/components/schemas/Lease'
          readOnly: true
        resident:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        earliestVacatingDate:
          type: string
          format: date
          readOnly: true
        latestVacatingDate:
          type: string
          format: date
          readOnly: true
      required:
      - earliestVacatingDate
      - latestVacatingDate
      - lease
      - resident
    MoveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/MoveType'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/MoveStatus'
          readOnly: true
        requestedDate:
          type: string
          format: date
          readOnly: true
        scheduledDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        rejectReason:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - completedAt
      - createdAt
      - id
      - rejectReason
      - requestedDate
      - scheduledDate
      - status
      - type
    MoveStatus:
      enum:
      - submitted
      - scheduled
      - completed
      - rejected
      - withdrawn
      type: string
    MoveType:
      enum:
      - in
      - out
      type: string
    NewAmenityRequest:
      type: object
      properties:
        openTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        closeTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          description: A value at or before the opening time means the next day.
        slotMinutes:
          type: integer
          maximum: 720
          minimum: 15
        gapMinutes:
          type: integer
          maximum: 240
          minimum: 0
          default: 60
        name:
          type: string
          minLength: 1
          maxLength: 60
        photoKey:
          type: string
          format: uuid
          nullable: true
        capacity:
          type: integer
          maximum: 500
          minimum: 1
        communityId:
          type: string
          format: uuid
      required:
      - capacity
      - closeTime
      - communityId
      - name
      - openTime
      - slotMinutes
    NewAnnouncementRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
        isPinned:
          type: boolean
          default: false
        coverKey:
          type: string
          format: uuid
          nullable: true
        eventStart:
          type: string
          format: date-time
          nullable: true
        eventEnd:
          type: string
          format: date-time
          nullable: true
        venue:
          type: string
          default: ''
          maxLength: 100
        capacity:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        communityId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/AnnouncementKind'
      required:
      - body
      - communityId
      - kind
      - title
    NewApplicationRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        instalments:
          type: integer
          maximum: 12
          minimum: 1
        unitId:
          type: string
          format: uuid
        occupants:
          type: integer
          maximum: 12
          minimum: 1
      required:
      - instalments
      - occupants
      - startDate
      - unitId
    NewBookingRequest:
      type: object
      properties:
        amenityId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
      required:
      - amenityId
      - start
    NewClosureRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reason:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - end
      - reason
      - start
    NewDocumentRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/DocumentType'
        fileKey:
          type: string
          format: uuid
        leaseId:
          type: string
          format: uuid
          nullable: true
        expiryDate:
          type: string
          format: date
          nullable: true
      required:
      - fileKey
      - type
    NewEnquiryRequest:
      type: object
      description: Takes exactly one of `leaseId` and `communityId`.
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 2000
        subject:
          type: string
          minLength: 1
          maxLength: 120
        leaseId:
          type: string
          format: uuid
        communityId:
          type: string
          format: uuid
      required:
      - body
      - subject
    NewFeeRequest:
      type: object
      properties:
        amount:
          type: integer
          maximum: 9999999999
          minimum: 1
          format: int64
        description:
          type: string
          minLength: 1
          maxLength: 100
        dueDate:
          type: string
          format: date
      required:
      - amount
      - description
      - dueDate
    NewFeedbackRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 1000
      required:
      - rating
    NewMessageRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
    NewMoveInRequest:
      type: object
      properties:
        requestedDate:
          type: string
          format: date
        hasArrangedUtilities:
          type: boolean
        hasSignedContract:
          type: boolean
      required:
      - hasArrangedUtilities
      - hasSignedContract
      - requestedDate
    NewMoveOutRequest:
      type: object
      properties:
        vacatingDate:
          type: string
          format: date
        iban:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - iban
      - vacatingDate
    NewTicketRequest:
      type: object
      properties:
        leaseId:
          type: string
          format: uuid
        scope:
          $ref: '#/components/schemas/TicketScope'
        category:
          $ref: '#/components/schemas/TicketCategory'
        description:
          type: string
          minLength: 10
          maxLength: 1000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        visitWindow:
          $ref: '#/components/schemas/VisitWindow'
      required:
      - category
      - description
      - leaseId
      - photoKeys
      - scope
      - visitWindow
    OfferAcceptanceRequest:
      type: object
      properties:
        instalments:
          type: integer
          maximum: 12
          minimum: 1
        expectedAnnualRent:
          type: integer
          maximum: 9999999999
          minimum: 1
          format: int64
          description: The offered rent that the resident saw.
      required:
      - expectedAnnualRent
      - instalments
    OfferRentRequest:
      type: object
      properties:
        annualRent:
          type: integer
          maximum: 9999999999
          minimum: 100000
          format: int64
      required:
      - annualRent
    OfferReview:
      type: object
      description: A lease with its offer and latest renewal. Needs `select_related("renewal_offer")`.
      properties:
        lease:
          allOf:
          - $ref: '#/components/schemas/Lease'
          readOnly: true
        offer:
          allOf:
          - $ref: '#/components/schemas/RenewalOffer'
          readOnly: true
          nullable: true
        renewal:
          allOf:
          - $ref: '#/components/schemas/Renewal'
          nullable: true
          readOnly: true
        nextTerm:
          allOf:
          - $ref: '#/components/schemas/Term'
          readOnly: true
        renewalWindowStartDate:
          type: string
          format: date
          readOnly: true
        standing:
          allOf:
          - $ref: '#/components/schemas/ResidentStanding'
          readOnly: true
        listedAnnualRent:
          type: integer
          readOnly: true
        offerWindowStartDate:
          type: string
          format: date
          readOnly: true
        openMoveOutId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
          readOnly: true
      required:
      - decisions
      - lease
      - listedAnnualRent
      - nextTerm
      - offer
      - offerWindowStartDate
      - openMoveOutId
      - renewal
      - renewalWindowStartDate
      - standing
    OwnCharge:
      type: object
      description: A row of `get_own_charges`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leaseId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ChargeKind'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
        title:
          type: string
          readOnly: true
        amount:
          type: integer
          readOnly: true
        dueDate:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        failureMessage:
          type: string
          readOnly: true
        voidReason:
          type: string
          readOnly: true
        unitName:
          type: string
          readOnly: true
        isAwaitingDeposit:
          type: boolean
          readOnly: true
        failedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        receiptNumber:
          type: string
          readOnly: true
          nullable: true
      required:
      - amount
      - dueDate
      - failedAt
      - failureMessage
      - id
      - isAwaitingDeposit
      - kind
      - leaseId
      - paidAt
      - receiptNumber
      - status
      - title
      - unitName
      - voidReason
    PaginatedAnnouncementList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
    PaginatedAttendeeList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attendee'
    PaginatedBookingList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
    PaginatedEnquiryList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Enquiry'
    PaginatedLeaseList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lease'
    PaginatedMessageList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
    PaginatedOwnChargeList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnCharge'
    PaginatedStaffAmenityList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAmenity'
    PaginatedStaffAnnouncementList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAnnouncement'
    PaginatedStaffBookingList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffBooking'
    PaginatedStaffEnquiryList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffEnquiry'
    PaginatedStaffTicketSummaryList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffTicketSummary'
    PaginatedTenancySummaryList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
          description: 'A lower bound: rows after the next page are not counted.'
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TenancySummary'
    PaginatedTicketSummaryList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TicketSummary'
    PaginatedUnitListingList:
      type: object
      required:
      - count
      - nextPage
      - results
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnitListing'
    PatchedProfileRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 2
          maxLength: 100
        mobile:
          type: string
          minLength: 1
          maxLength: 40
        nationality:
          type: string
          maxLength: 2
        emergencyContactName:
          type: string
          maxLength: 100
        emergencyContactMobile:
          type: string
          maxLength: 40
        isNewsMuted:
          type: boolean
    PaymentSession:
      type: object
      properties:
        providerRef:
          type: string
        clientSecret:
          type: string
        publishableKey:
          type: string
      required:
      - clientSecret
      - providerRef
      - publishableKey
    Person:
      type: object
      description: A customer as staff see them.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fullName:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
      required:
      - fullName
      - id
      - mobile
    PinRequest:
      type: object
      properties:
        isPinned:
          type: boolean
      required:
      - isPinned
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - token
    QueueItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of a lease, document, move request or enquiry.
        kind:
          $ref: '#/components/schemas/QueueKind'
        waitingSince:
          type: string
          format: date-time
        fullName:
          type: string
        unitCode:
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
          description: The day of the move, or the day the lease starts or ends.
        documentType:
          allOf:
          - $ref: '#/components/schemas/DocumentType'
          nullable: true
        moveStatus:
          allOf:
          - $ref: '#/components/schemas/MoveStatus'
          nullable: true
        enquirySubject:
          type: string
          nullable: true
      required:
      - date
      - documentType
      - enquirySubject
      - fullName
      - id
      - kind
      - moveStatus
      - unitCode
      - waitingSince
    QueueKind:
      enum:
      - application
      - document
      - move_in
      - move_out
      - renewal_offer
      - renewal
      - expired_lease
      - enquiry
      type: string
    QueueKindCount:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/QueueKind'
        count:
          type: integer
      required:
      - count
      - kind
    QueuePage:
      type: object
      properties:
        count:
          type: integer
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
        kindCounts:
          type: array
          items:
            $ref: '#/components/schemas/QueueKindCount'
      required:
      - count
      - kindCounts
      - nextPage
      - results
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount:
          type: integer
          readOnly: true
        reason:
          type: string
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - amount
      - id
      - reason
      - sentAt
    Renewal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/LeaseStatus'
          readOnly: true
        annualRent:
          type: integer
          readOnly: true
        instalments:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        approvedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        rejectReason:
          type: string
          readOnly: true
      required:
      - annualRent
      - approvedAt
      - createdAt
      - id
      - instalments
      - rejectReason
      - status
    RenewalOffer:
      type: object
      properties:
        annualRent:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        declinedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - annualRent
      - createdAt
      - declinedAt
    RenewalOptions:
      type: object
      properties:
        annualRent:
          type: integer
        plans:
          type: array
          items:
            $ref: '#/components/schemas/RenewalPlan'
        expiredDocumentTypes:
          type: array
          items:
            $ref: '#/components/schemas/DocumentType'
      required:
      - annualRent
      - expiredDocumentTypes
      - plans
    RenewalPlan:
      type: object
      properties:
        instalments:
          type: integer
        schedule:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
      required:
      - instalments
      - schedule
    RenewalReview:
      type: object
      properties:
        lease:
          allOf:
          - $ref: '#/components/schemas/Lease'
          readOnly: true
        previousAnnualRent:
          type: integer
          readOnly: true
        standing:
          allOf:
          - $ref: '#/components/schemas/ResidentStanding'
          readOnly: true
        schedule:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
          readOnly: true
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
          readOnly: true
      required:
      - decisions
      - lease
      - previousAnnualRent
      - schedule
      - standing
    RenewalStage:
      enum:
      - awaiting_offer
      - offered
      - declined
      - in_review
      - approved
      - rejected
      type: string
    RentInstalment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
        amount:
          type: integer
          readOnly: true
        dueDate:
          type: string
          format: date
          readOnly: true
      required:
      - amount
      - dueDate
      - id
      - status
    RentSchedule:
      type: object
      properties:
        leaseId:
          type: string
          format: uuid
        unitCode:
          type: string
        startDate:
          type: string
          format: date
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/RentInstalment'
      required:
      - instalments
      - leaseId
      - startDate
      - unitCode
    ResidentStanding:
      type: object
      description: The resident's overdue amount and expired documents.
      properties:
        resident:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        overdueAmount:
          type: integer
          readOnly: true
        expiredDocumentTypes:
          type: array
          items:
            $ref: '#/components/schemas/DocumentType'
          readOnly: true
      required:
      - expiredDocumentTypes
      - overdueAmount
      - resident
    Role:
      enum:
      - prospect
      - resident
      - staff
      type: string
    SchedulePreview:
      type: object
      properties:
        endDate:
          type: string
          format: date
        depositAmount:
          type: integer
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/Instalment'
      required:
      - depositAmount
      - endDate
      - instalments
    ScheduleRow:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ChargeKind'
        dueDate:
          type: string
          format: date
        amount:
          type: integer
        chargeId:
          type: string
          format: uuid
          nullable: true
        chargeStatus:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          nullable: true
      required:
      - amount
      - chargeId
      - chargeStatus
      - dueDate
      - kind
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    Settlement:
      type: object
      properties:
        vacatingDate:
          type: string
          format: date
          readOnly: true
        occupiedDayCount:
          type: integer
          readOnly: true
        termDayCount:
          type: integer
          readOnly: true
        depositAmount:
          type: integer
          readOnly: true
        rentPaid:
          type: integer
          readOnly: true
        rentOwed:
          type: integer
          readOnly: true
        unpaidCharges:
          type: array
          items:
            $ref: '#/components/schemas/SettlementLine'
          readOnly: true
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/SettlementLine'
          readOnly: true
        balance:
          type: integer
          description: What the landlord owes the resident. It is negative if the
            resident owes.
          readOnly: true
        refundSentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        fee:
          allOf:
          - $ref: '#/components/schemas/SettlementFee'
          readOnly: true
          nullable: true
      required:
      - balance
      - deductions
      - depositAmount
      - fee
      - occupiedDayCount
      - refundSentAt
      - rentOwed
      - rentPaid
      - termDayCount
      - unpaidCharges
      - vacatingDate
    SettlementFee:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ChargeStatus'
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - id
      - paidAt
      - status
    SettlementLine:
      type: object
      properties:
        description:
          type: string
          maxLength: 100
        amount:
          type: integer
          maximum: 9999999999
          minimum: 1
          format: int64
      required:
      - amount
      - description
    SettlementLineRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 100
        amount:
          type: integer
          maximum: 9999999999
          minimum: 1
          format: int64
      required:
      - amount
      - description
    SignInChallenge:
      type: object
      properties:
        issuer:
          type: string
        clientId:
          type: string
        nonce:
          type: string
      required:
      - clientId
      - issuer
      - nonce
    SignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 16384
      required:
      - idToken
    SignOutRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 16384
        pushToken:
          type: string
          default: ''
          maxLength: 255
      required:
      - refresh
    Slot:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    SlotAvailability:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/SlotStatus'
        remainingCapacity:
          type: integer
        closureReason:
          type: string
        cancellationDeadline:
          type: string
          format: date-time
      required:
      - cancellationDeadline
      - closureReason
      - end
      - remainingCapacity
      - start
      - status
    SlotStatus:
      enum:
      - available
      - full
      - booked
      - closed
      type: string
    StaffAmenity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        communityId:
          type: string
          format: uuid
          readOnly: true
        communityName:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        photoKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        openTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          readOnly: true
        closeTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          readOnly: true
        slotMinutes:
          type: integer
          readOnly: true
        gapMinutes:
          type: integer
          readOnly: true
        capacity:
          type: integer
          readOnly: true
        todayBookingCount:
          type: integer
          readOnly: true
        isClosed:
          type: boolean
          readOnly: true
      required:
      - capacity
      - closeTime
      - communityId
      - communityName
      - gapMinutes
      - id
      - isClosed
      - name
      - openTime
      - photoKey
      - slotMinutes
      - todayBookingCount
    StaffAnnouncement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        community:
          allOf:
          - $ref: '#/components/schemas/Community'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/AnnouncementKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        coverKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isPinned:
          type: boolean
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          readOnly: true
        eventStart:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        eventEnd:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        venue:
          type: string
          readOnly: true
        capacity:
          type: integer
          readOnly: true
          nullable: true
        rsvpCount:
          type: integer
          readOnly: true
        remainingCapacity:
          type: integer
          nullable: true
          readOnly: true
        isCancelled:
          type: boolean
          readOnly: true
        readCount:
          type: integer
          readOnly: true
      required:
      - body
      - capacity
      - community
      - coverKey
      - eventEnd
      - eventStart
      - id
      - isCancelled
      - isPinned
      - kind
      - publishedAt
      - readCount
      - remainingCapacity
      - rsvpCount
      - title
      - venue
    StaffApplication:
      type: object
      properties:
        lease:
          $ref: '#/components/schemas/Lease'
        applicant:
          $ref: '#/components/schemas/Person'
        schedule:
          type: array
          items:
            $ref: '#/components/schemas/Instalment'
        deposit:
          allOf:
          - $ref: '#/components/schemas/Deposit'
          nullable: true
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: The governing documents. Empty once the lease is closed.
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
      required:
      - applicant
      - decisions
      - deposit
      - documents
      - lease
      - schedule
    StaffBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
      required:
      - end
      - id
      - start
      - user
    StaffEnquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
          readOnly: true
        lastMessagePreview:
          type: string
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
      required:
      - communityName
      - id
      - lastMessageAt
      - lastMessagePreview
      - status
      - subject
      - unitCode
      - user
    StaffMoveIn:
      type: object
      properties:
        moveRequest:
          $ref: '#/components/schemas/MoveRequest'
        lease:
          $ref: '#/components/schemas/Lease'
        tenant:
          $ref: '#/components/schemas/Person'
        deposit:
          allOf:
          - $ref: '#/components/schemas/Deposit'
          nullable: true
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: The governing documents. Empty once the lease is closed.
        keyCollectionWindow:
          $ref: '#/components/schemas/DateWindow'
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
      required:
      - decisions
      - deposit
      - documents
      - keyCollectionWindow
      - lease
      - moveRequest
      - tenant
    StaffTicket:
      type: object
      description: A ticket with its resident and its status changes, oldest first.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatus'
          readOnly: true
        scope:
          allOf:
          - $ref: '#/components/schemas/TicketScope'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/TicketCategory'
          readOnly: true
        description:
          type: string
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        visitWindow:
          allOf:
          - $ref: '#/components/schemas/VisitWindow'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        assigneeName:
          type: string
          readOnly: true
          nullable: true
        rating:
          type: integer
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        assigneeId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/TicketEvent'
          readOnly: true
      required:
      - assigneeId
      - assigneeName
      - category
      - communityName
      - createdAt
      - description
      - events
      - id
      - photoKeys
      - rating
      - reference
      - scope
      - status
      - unitCode
      - user
      - visitWindow
    StaffTicketSummary:
      type: object
      description: A ticket with its resident.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatus'
          readOnly: true
        scope:
          allOf:
          - $ref: '#/components/schemas/TicketScope'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/TicketCategory'
          readOnly: true
        description:
          type: string
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        visitWindow:
          allOf:
          - $ref: '#/components/schemas/VisitWindow'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        assigneeName:
          type: string
          readOnly: true
          nullable: true
        rating:
          type: integer
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        assigneeId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - assigneeId
      - assigneeName
      - category
      - communityName
      - createdAt
      - description
      - id
      - photoKeys
      - rating
      - reference
      - scope
      - status
      - unitCode
      - user
      - visitWindow
    Tenancy:
      type: object
      properties:
        lease:
          $ref: '#/components/schemas/Lease'
        tenant:
          $ref: '#/components/schemas/Tenant'
        offeredRent:
          type: integer
          nullable: true
        offerWindowStartDate:
          type: string
          format: date
        pendingRenewalId:
          type: string
          format: uuid
          nullable: true
        openMoveRequest:
          allOf:
          - $ref: '#/components/schemas/MoveRequest'
          nullable: true
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: Empty once the tenant has no open lease in the caller's communities.
        history:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
      required:
      - documents
      - history
      - lease
      - offerWindowStartDate
      - offeredRent
      - openMoveRequest
      - pendingRenewalId
      - tenant
    TenancySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        tenant:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        unit:
          allOf:
          - $ref: '#/components/schemas/UnitSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/LeaseStatus'
          readOnly: true
          default: applied
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
      required:
      - endDate
      - id
      - startDate
      - status
      - tenant
      - unit
    Tenant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fullName:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        emergencyContactName:
          type: string
          readOnly: true
        emergencyContactMobile:
          type: string
          readOnly: true
      required:
      - emergencyContactMobile
      - emergencyContactName
      - fullName
      - id
      - mobile
    Term:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
    Ticket:
      type: object
      description: A ticket with its status changes, oldest first.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatus'
          readOnly: true
        scope:
          allOf:
          - $ref: '#/components/schemas/TicketScope'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/TicketCategory'
          readOnly: true
        description:
          type: string
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        visitWindow:
          allOf:
          - $ref: '#/components/schemas/VisitWindow'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        assigneeName:
          type: string
          readOnly: true
          nullable: true
        rating:
          type: integer
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/TicketEvent'
          readOnly: true
      required:
      - assigneeName
      - category
      - communityName
      - createdAt
      - description
      - events
      - id
      - photoKeys
      - rating
      - reference
      - scope
      - status
      - unitCode
      - visitWindow
    TicketAssignmentRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
      required:
      - assigneeId
    TicketCategory:
      enum:
      - ac
      - plumbing
      - electrical
      - pest
      - common_area
      - other
      type: string
    TicketEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatus'
          readOnly: true
        reason:
          type: string
          readOnly: true
        actorName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - actorName
      - createdAt
      - id
      - reason
      - status
    TicketRatingRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - rating
    TicketScope:
      enum:
      - unit
      - community
      type: string
    TicketStatus:
      enum:
      - open
      - assigned
      - in_progress
      - resolved
      - closed
      - cancelled
      type: string
    TicketSummary:
      type: object
      description: Needs `select_related("community", "unit", "assignee")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatus'
          readOnly: true
        scope:
          allOf:
          - $ref: '#/components/schemas/TicketScope'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/TicketCategory'
          readOnly: true
        description:
          type: string
          readOnly: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        visitWindow:
          allOf:
          - $ref: '#/components/schemas/VisitWindow'
          readOnly: true
        communityName:
          type: string
          readOnly: true
        unitCode:
          type: string
          readOnly: true
          nullable: true
        assigneeName:
          type: string
          readOnly: true
          nullable: true
        rating:
          type: integer
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - assigneeName
      - category
      - communityName
      - createdAt
      - description
      - id
      - photoKeys
      - rating
      - reference
      - scope
      - status
      - unitCode
      - visitWindow
    TokenRefresh:
      type: object
      properties:
        access:
          type: string
          readOnly: true
      required:
      - access
    TokenRefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 16384
      required:
      - refresh
    UnitAmenity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        photoKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - id
      - name
      - photoKey
    UnitCount:
      type: object
      properties:
        communityId:
          type: string
          format: uuid
        communityName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        unitCount:
          type: integer
        lowestRent:
          type: integer
      required:
      - communityId
      - communityName
      - lat
      - lng
      - lowestRent
      - unitCount
    UnitDetail:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/UnitListing'
        isAvailable:
          type: boolean
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        community:
          $ref: '#/components/schemas/Community'
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/UnitAmenity'
        depositAmount:
          type: integer
        startWindow:
          $ref: '#/components/schemas/DateWindow'
        openApplication:
          allOf:
          - $ref: '#/components/schemas/Lease'
          nullable: true
          description: The caller's open application, for this unit or another.
      required:
      - amenities
      - community
      - depositAmount
      - isAvailable
      - openApplication
      - photoKeys
      - startWindow
      - unit
    UnitListing:
      type: object
      description: A unit as other records name it. Needs `select_related("community")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        bedrooms:
          type: integer
          readOnly: true
          description: 0 for a studio.
        communityId:
          type: string
          format: uuid
          readOnly: true
        communityName:
          type: string
          readOnly: true
        coverKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        areaSqft:
          type: integer
          readOnly: true
          title: Area (sq ft)
        annualRent:
          type: integer
          readOnly: true
        maxInstalments:
          type: integer
          readOnly: true
        availableFromDate:
          type: string
          format: date
          readOnly: true
          title: Available from
      required:
      - annualRent
      - areaSqft
      - availableFromDate
      - bedrooms
      - code
      - communityId
      - communityName
      - coverKey
      - id
      - maxInstalments
    UnitSummary:
      type: object
      description: A unit as other records name it. Needs `select_related("community")`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        bedrooms:
          type: integer
          readOnly: true
          description: 0 for a studio.
        communityId:
          type: string
          format: uuid
          readOnly: true
        communityName:
          type: string
          readOnly: true
        coverKey:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - bedrooms
      - code
      - communityId
      - communityName
      - coverKey
      - id
    UploadRequest:
      type: object
      properties:
        context:
          $ref: '#/components/schemas/MediaContext'
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          default: ''
          description: The name to display. React Native percent-encodes the file
            part's own name.
          maxLength: 255
      required:
      - context
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        fullName:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        nationality:
          type: string
          readOnly: true
        emergencyContactName:
          type: string
          readOnly: true
        emergencyContactMobile:
          type: string
          readOnly: true
        isNewsMuted:
          type: boolean
          readOnly: true
        hasProfile:
          type: boolean
          readOnly: true
      required:
      - email
      - emergencyContactMobile
      - emergencyContactName
      - fullName
      - hasProfile
      - id
      - isNewsMuted
      - mobile
      - nationality
      - role
    VacatingDateRequest:
      type: object
      properties:
        vacatingDate:
          type: string
          format: date
      required:
      - vacatingDate
    VisitWindow:
      enum:
      - morning
      - afternoon
      - evening
      - any
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
