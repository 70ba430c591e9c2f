"""What one resident can book. The slot list and `create_booking` both decide with these."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from django.db import models
from django.db.models import OuterRef, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities.models import CANCELLATION_NOTICE, Amenity
from fareej.amenities.selectors import get_future_bookings, get_overlapping_bookings
from fareej.amenities.slots import Slot, build_day_slots
from fareej.leases.models import LeaseStatus, MoveRequest, MoveStatus
from fareej.leases.selectors import get_own_leases

BOOKING_WINDOW_DAYS = 30
MAX_FUTURE_BOOKINGS = 2
TENANCY_STATUSES = [LeaseStatus.ACTIVE, LeaseStatus.RENEWAL_PENDING]


class SlotStatus(models.TextChoices):
    AVAILABLE = "available"
    FULL = "full"
    # The resident holds a booking that overlaps the slot.
    BOOKED = "booked"
    CLOSED = "closed"


@dataclass(frozen=True, kw_only=True)
class SlotAvailability:
    start: datetime
    end: datetime
    status: SlotStatus
    remaining_capacity: int
    closure_reason: str

    @property
    def cancellation_deadline(self) -> datetime:
        return self.start - CANCELLATION_NOTICE


def get_bookable_dates(amenity: Amenity, user: User) -> list[date]:
    """Return the dates in the booking window that a lease of `user` covers.

    A scheduled vacating date replaces the end date. Today is omitted after its last slot starts.
    """
    leases = get_own_leases(user).filter(
        community_id=amenity.community_id, status__in=TENANCY_STATUSES
    )
    move_outs = MoveRequest.objects.filter(lease=OuterRef("pk"), status=MoveStatus.SCHEDULED)
    last_date = Coalesce(Subquery(move_outs.values("scheduled_date")), "end_date")
    terms = list(leases.values_list("start_date", last_date))
    today = timezone.localdate()
    first_offset = 0 if _build_future_slots(amenity, today) else 1
    window = [today + timedelta(days=days) for days in range(first_offset, BOOKING_WINDOW_DAYS + 1)]
    return [day for day in window if any(start <= day <= end for start, end in terms)]


def has_reached_booking_limit(amenity: Amenity, user: User) -> bool:
    return get_future_bookings(user).filter(amenity=amenity).count() >= MAX_FUTURE_BOOKINGS


def get_slot_availability(amenity: Amenity, user: User, day: date) -> list[SlotAvailability]:
    """Return the slots of `day` that have not started."""
    slots = _build_future_slots(amenity, day)
    if not slots:
        return []
    start, end = slots[0].start, slots[-1].end
    closures = list(amenity.closures.filter(start__lt=end, end__gt=start))
    bookings = get_overlapping_bookings(amenity, start, end).values_list("start", "end", "user_id")
    booked_slots = [(Slot(*period), user_id) for *period, user_id in bookings]
    availability = []
    for slot in slots:
        holder_ids = [
            user_id for booked_slot, user_id in booked_slots if slot.overlaps(booked_slot)
        ]
        closure = next(filter(slot.overlaps, closures), None)
        remaining_capacity = 0 if closure else max(amenity.capacity - len(holder_ids), 0)
        if user.id in holder_ids:
            status = SlotStatus.BOOKED
        elif closure:
            status = SlotStatus.CLOSED
        else:
            status = SlotStatus.AVAILABLE if remaining_capacity else SlotStatus.FULL
        availability.append(
            SlotAvailability(
                start=slot.start,
                end=slot.end,
                status=status,
                remaining_capacity=remaining_capacity,
                closure_reason=closure.reason if closure else "",
            )
        )
    return availability


def _build_future_slots(amenity: Amenity, day: date) -> list[Slot]:
    slots = build_day_slots(amenity.schedule, day, timezone.get_current_timezone())
    now = timezone.now()
    return [slot for slot in slots if slot.start > now]
