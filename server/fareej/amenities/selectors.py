from datetime import date, datetime, time

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from fareej.accounts.models import User
from fareej.amenities.models import Amenity, Booking, BookingStatus, Closure
from fareej.amenities.slots import ONE_DAY
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.queries import SubqueryCount
from fareej.leases.selectors import get_active_leases

AMENITY_ORDER = ("community__name", "name", "id")


def get_bookable_amenities(user: User) -> QuerySet[Amenity]:
    """Return the amenities of the communities where `user` has an active lease."""
    return (
        Amenity.objects.filter(community_id__in=get_active_leases(user).values("community_id"))
        .select_related("community")
        .order_by(*AMENITY_ORDER)
    )


def get_staff_amenities(staff: User) -> QuerySet[Amenity]:
    return Amenity.objects.filter(community_id__in=get_staff_community_ids(staff))


def get_staff_amenity_summaries(staff: User) -> QuerySet[Amenity]:
    """Return the amenities of `staff` with `today_booking_count` and `is_closed`."""
    now = timezone.now()
    today_bookings = get_day_bookings(timezone.localdate()).filter(amenity=OuterRef("pk"))
    current_closures = Closure.objects.filter(amenity=OuterRef("pk"), start__lte=now, end__gt=now)
    return (
        get_staff_amenities(staff)
        .annotate(
            today_booking_count=SubqueryCount(today_bookings), is_closed=Exists(current_closures)
        )
        .select_related("community")
        .order_by(*AMENITY_ORDER)
    )


def get_staff_closures(staff: User) -> QuerySet[Closure]:
    return Closure.objects.filter(amenity__community_id__in=get_staff_community_ids(staff))


def get_upcoming_closures(amenity: Amenity) -> QuerySet[Closure]:
    return amenity.closures.filter(end__gt=timezone.now()).order_by("start", "id")


def get_own_bookings(user: User) -> QuerySet[Booking]:
    return Booking.objects.filter(user=user).select_related("amenity__community")


def filter_upcoming_bookings(bookings: QuerySet[Booking]) -> QuerySet[Booking]:
    return bookings.filter(_build_upcoming_condition()).order_by("start", "id")


def filter_past_bookings(bookings: QuerySet[Booking]) -> QuerySet[Booking]:
    return bookings.exclude(_build_upcoming_condition()).order_by("-start", "id")


def get_confirmed_bookings() -> QuerySet[Booking]:
    return Booking.objects.filter(status=BookingStatus.CONFIRMED)


def get_future_bookings(user: User) -> QuerySet[Booking]:
    return get_confirmed_bookings().filter(user=user, start__gt=timezone.now())


def get_day_bookings(day: date) -> QuerySet[Booking]:
    day_start = datetime.combine(day, time.min, timezone.get_current_timezone())
    return get_confirmed_bookings().filter(start__gte=day_start, start__lt=day_start + ONE_DAY)


def get_overlapping_bookings(amenity: Amenity, start: datetime, end: datetime) -> QuerySet[Booking]:
    """Return the confirmed bookings that overlap `start` to `end` and have not ended."""
    return get_confirmed_bookings().filter(
        amenity=amenity, start__lt=end, end__gt=max(start, timezone.now())
    )


def _build_upcoming_condition() -> Q:
    """A booking that a closure cancelled stays upcoming, so that its holder sees the reason."""
    return Q(Q(status=BookingStatus.CONFIRMED) | ~Q(closure_reason=""), end__gt=timezone.now())
