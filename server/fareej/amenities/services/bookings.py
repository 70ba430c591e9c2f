from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities import availability
from fareej.amenities.availability import SlotAvailability, SlotStatus
from fareej.amenities.models import Amenity, Booking, BookingStatus
from fareej.amenities.selectors import get_future_bookings
from fareej.amenities.services.locks import lock_amenity
from fareej.amenities.services.notifications import send_booking_hint
from fareej.core.errors import ConflictError


@transaction.atomic
def create_booking(*, user: User, amenity_id: UUID, start: datetime) -> Booking:
    """Book the slot at `start`. A repeated request returns the booking that the first made."""
    amenity = lock_amenity(amenity_id)
    existing_booking = get_future_bookings(user).filter(amenity=amenity, start=start).first()
    if existing_booking:
        return existing_booking
    slot = _find_slot(amenity, user, start)
    _check_bookable_date(amenity, user, slot)
    _check_slot_available(amenity, slot)
    if availability.has_reached_booking_limit(amenity, user):
        raise ConflictError(
            "booking_limit",
            f"You can hold {availability.MAX_FUTURE_BOOKINGS} upcoming bookings for each amenity. "
            "Cancel one, or book again once it has started.",
        )
    send_booking_hint(user.id, amenity.community_id)
    return Booking.objects.create(amenity=amenity, user=user, start=slot.start, end=slot.end)


@transaction.atomic
def cancel_booking(*, booking_id: UUID) -> None:
    booking = Booking.objects.get(id=booking_id)
    amenity = lock_amenity(booking.amenity_id)
    booking.refresh_from_db()
    if booking.status == BookingStatus.CANCELLED:
        return
    if timezone.now() > booking.cancellation_deadline:
        raise ConflictError(
            "too_late_to_cancel", "Bookings can be cancelled up to 2 hours before they start."
        )
    booking.status = BookingStatus.CANCELLED
    booking.save(update_fields=["status"])
    send_booking_hint(booking.user_id, amenity.community_id)


@transaction.atomic
def cancel_future_bookings(*, user: User, community_id: UUID) -> None:
    """Cancel what `user` has booked in the community, whatever the cancellation deadlines."""
    # Every amenity is locked, so that a concurrent `create_booking` cannot outlive the lease.
    amenities = Amenity.objects.filter(community_id=community_id).order_by("id")
    locked_amenities = list(amenities.select_for_update(no_key=True))
    bookings = get_future_bookings(user).filter(amenity__in=locked_amenities)
    bookings.update(status=BookingStatus.CANCELLED)
    send_booking_hint(user.id, community_id)


def _find_slot(amenity: Amenity, user: User, start: datetime) -> SlotAvailability:
    if start <= timezone.now():
        raise ConflictError("slot_started", "That slot has already started. Choose a later one.")
    for slot in availability.get_slot_availability(amenity, user, timezone.localdate(start)):
        if slot.start == start:
            return slot
    raise ConflictError("unknown_slot", "The opening hours have changed. Choose another time.")


def _check_bookable_date(amenity: Amenity, user: User, slot: SlotAvailability) -> None:
    day = timezone.localdate(slot.start)
    if (day - timezone.localdate()).days > availability.BOOKING_WINDOW_DAYS:
        raise ConflictError(
            "too_far_ahead", f"You can book up to {availability.BOOKING_WINDOW_DAYS} days ahead."
        )
    if day not in availability.get_bookable_dates(amenity, user):
        raise ConflictError("outside_tenancy", "Choose a day within your tenancy.")


def _check_slot_available(amenity: Amenity, slot: SlotAvailability) -> None:
    if slot.status == SlotStatus.BOOKED:
        raise ConflictError("already_booked", "You already have a booking at this time.")
    if slot.status == SlotStatus.CLOSED:
        raise ConflictError("slot_closed", f"{amenity.name} is closed then. Choose another time.")
    if slot.status == SlotStatus.FULL:
        raise ConflictError("slot_full", "Sorry, that slot is now full. Choose another time.")
