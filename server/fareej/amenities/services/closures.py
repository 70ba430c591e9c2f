from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities.models import Amenity, BookingStatus, Closure
from fareej.amenities.selectors import get_overlapping_bookings
from fareej.amenities.services.locks import lock_amenity
from fareej.amenities.services.notifications import send_amenity_hint
from fareej.core.errors import InvalidInputError
from fareej.core.formatting import format_date_time
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.notifications.services.outbox import queue_push


def count_affected_bookings(*, amenity: Amenity, start: datetime, end: datetime) -> int:
    """Return how many bookings a closure from `start` to `end` would cancel."""
    _check_period(start, end)
    return get_overlapping_bookings(amenity, start, end).count()


@transaction.atomic
def create_closure(
    *, staff: User, amenity_id: UUID, start: datetime, end: datetime, reason: str
) -> Closure:
    _check_period(start, end)
    amenity = lock_amenity(amenity_id)
    closure = amenity.closures.create(start=start, end=end, reason=reason)
    _cancel_bookings(amenity, closure)
    record_decision(subject=closure, staff=staff, action=DecisionAction.CREATED, reason=reason)
    send_amenity_hint(amenity)
    return closure


@transaction.atomic
def delete_closure(*, staff: User, closure_id: UUID) -> None:
    """Reopen the closure's slots. The bookings that it cancelled stay cancelled."""
    closure = Closure.objects.get(id=closure_id)
    amenity = lock_amenity(closure.amenity_id)
    record_decision(subject=closure, staff=staff, action=DecisionAction.CANCELLED)
    closure.delete()
    send_amenity_hint(amenity)


def _check_period(start: datetime, end: datetime) -> None:
    if end <= start:
        raise InvalidInputError("end", "The closure must end after it starts.")
    if end <= timezone.now():
        raise InvalidInputError("end", "That time has passed. Choose a later one.")


def _cancel_bookings(amenity: Amenity, closure: Closure) -> None:
    bookings = get_overlapping_bookings(amenity, closure.start, closure.end)
    holder_ids_by_start: dict[datetime, list[UUID]] = {}
    for start, user_id in bookings.values_list("start", "user_id"):
        holder_ids_by_start.setdefault(start, []).append(user_id)
    for start, holder_ids in holder_ids_by_start.items():
        queue_push(
            holder_ids,
            title=f"Booking cancelled: {amenity.name}",
            body=f"Sorry, it's closed on {format_date_time(start)}. {closure.reason}",
            route="/bookings",
        )
    bookings.update(status=BookingStatus.CANCELLED, closure_reason=closure.reason)
