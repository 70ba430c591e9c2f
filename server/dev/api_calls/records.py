from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from django.utils import timezone

from dev.factories import amenities, applications, homes, news, payments, tenancy
from dev.factories.documents import create_document
from dev.factories.enquiries import create_enquiry
from dev.factories.media import create_photo
from dev.factories.tickets import create_ticket
from fareej.accounts.models import User
from fareej.amenities.models import Amenity, Booking, Closure
from fareej.communities.models import Community, Unit
from fareej.documents.models import Document, DocumentStatus
from fareej.enquiries.models import Enquiry
from fareej.leases.models import Lease, LeaseStatus, MoveRequest
from fareej.media.models import MediaContext
from fareej.news.models import Announcement
from fareej.payments.models import Charge
from fareej.tickets.models import Ticket


def get_date(days_ahead: int) -> date:
    return timezone.localdate() + timedelta(days=days_ahead)


def get_time_tomorrow(hour: int) -> datetime:
    return datetime.combine(get_date(1), time(hour), timezone.get_current_timezone())


@dataclass
class Records:
    """Creates the records that one call needs: `owner`'s, in `community`, which `staff` manage.

    A write uses them up, so each write needs a new instance with a new `owner`.
    """

    community: Community
    staff: User
    owner: User

    @cached_property
    def available_unit(self) -> Unit:
        return homes.create_unit(self.community)

    @cached_property
    def lease(self) -> Lease:
        """An active lease that can be renewed or moved out of."""
        return tenancy.create_ending_lease(self.community, days_left=80, user=self.owner)

    def create_application(self) -> Lease:
        return applications.create_application(self.available_unit, user=self.owner)

    def create_rejected_application(self) -> Lease:
        return homes.create_lease(
            self.available_unit,
            user=self.owner,
            status=LeaseStatus.REJECTED,
            rejected_at=timezone.now(),
            reject_reason="The references were incomplete.",
        )

    def create_approved_lease(self) -> Lease:
        return applications.create_approved_lease(
            self.available_unit, user=self.owner, is_deposit_paid=True
        )

    def create_move_in(self, *, is_scheduled: bool = False) -> MoveRequest:
        return applications.create_move_in(self.create_approved_lease(), is_scheduled=is_scheduled)

    def create_offered_lease(self) -> Lease:
        return tenancy.create_offer(self.lease).lease

    def create_renewal(self) -> Lease:
        return tenancy.create_renewal(self.lease)

    def create_move_out(self) -> MoveRequest:
        return tenancy.create_move_out(self.lease)

    def create_scheduled_move_out(self) -> MoveRequest:
        return tenancy.create_scheduled_move_out(self.lease, get_date(0))

    def create_charge(self) -> Charge:
        return payments.create_fee_charge(self.lease)

    def create_document(self) -> Document:
        return create_document(self.lease.user, status=DocumentStatus.PENDING)

    def create_ticket(self, **fields: Any) -> Ticket:
        ticket = create_ticket(self.lease, **fields)
        ticket.comments.create(author=self.owner, body="I'm home all morning.")
        return ticket

    def create_enquiry(self) -> Enquiry:
        return create_enquiry(self.owner, self.community)

    def create_amenity(self) -> Amenity:
        return amenities.create_amenity(self.lease.community)

    def create_booking(self) -> Booking:
        return amenities.create_booking(self.create_amenity(), self.owner, get_time_tomorrow(10))

    def create_closure(self) -> Closure:
        start, end = get_time_tomorrow(8), get_time_tomorrow(12)
        return amenities.create_closure(self.create_amenity(), start, end)

    def create_event(self, *, has_rsvp: bool = True) -> Announcement:
        event = news.create_event(self.lease.community)
        if has_rsvp:
            news.add_attendees(event, self.owner)
        return event

    def upload_photo(self, context: MediaContext, uploader: User) -> UUID:
        return create_photo("notice-water", context, uploader=uploader, is_attached=False).id
