from django.db.models import QuerySet
from django_filters import rest_framework as filters

from fareej.amenities import selectors
from fareej.amenities.models import Booking


class BookingFilter(filters.FilterSet):
    is_upcoming = filters.BooleanFilter(method="filter_period")

    def filter_period(
        self, queryset: QuerySet[Booking], name: str, value: bool
    ) -> QuerySet[Booking]:
        if value:
            return selectors.filter_upcoming_bookings(queryset)
        return selectors.filter_past_bookings(queryset)


class StaffAmenityFilter(filters.FilterSet):
    community_id = filters.UUIDFilter()
