from django import forms
from django.db import models
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema_field

from fareej.communities.models import Unit
from fareej.core.parsing import MAX_AMOUNT_FILS

# The largest choice of the bedrooms filter, which also matches larger units.
MAX_BEDROOMS_CHOICE = 4


class UnitSort(models.TextChoices):
    LOWEST_RENT = "lowest_rent"
    HIGHEST_RENT = "highest_rent"
    LARGEST = "largest"
    SOONEST = "soonest"


# Each ordering matches an index of `Unit`, read forwards or backwards.
ORDERINGS = {
    UnitSort.LOWEST_RENT: ("annual_rent", "id"),
    UnitSort.HIGHEST_RENT: ("-annual_rent", "-id"),
    UnitSort.LARGEST: ("-area_sqft", "-id"),
    UnitSort.SOONEST: ("available_from_date", "id"),
}


@extend_schema_field(int)
class IntegerFilter(filters.Filter):
    field_class = forms.IntegerField


class UnitFilter(filters.FilterSet):
    community_id = filters.UUIDFilter()
    bedrooms = IntegerFilter(
        method="filter_bedrooms",
        min_value=0,
        max_value=MAX_BEDROOMS_CHOICE,
        help_text="0 matches studios, and 4 matches four bedrooms or more.",
    )
    min_rent = IntegerFilter("annual_rent", "gte", min_value=0, max_value=MAX_AMOUNT_FILS)
    max_rent = IntegerFilter("annual_rent", "lte", min_value=0, max_value=MAX_AMOUNT_FILS)
    move_in_date = filters.DateFilter("available_from_date", "lte")
    sort = filters.ChoiceFilter(choices=UnitSort.choices, method="sort_units")

    def filter_bedrooms(self, queryset: QuerySet[Unit], name: str, value: int) -> QuerySet[Unit]:
        if value == MAX_BEDROOMS_CHOICE:
            return queryset.filter(bedrooms__gte=value)
        return queryset.filter(bedrooms=value)

    def sort_units(self, queryset: QuerySet[Unit], name: str, value: str) -> QuerySet[Unit]:
        return queryset.order_by(*ORDERINGS[UnitSort(value)])
