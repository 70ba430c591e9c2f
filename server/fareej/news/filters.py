from django.db.models import QuerySet
from django_filters import rest_framework as filters

from fareej.core.serializers import MAX_SEARCH_LENGTH
from fareej.news import selectors
from fareej.news.models import Announcement

Announcements = QuerySet[Announcement]


class AnnouncementFilter(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=MAX_SEARCH_LENGTH)
    events_only = filters.BooleanFilter(method="filter_events")

    def filter_search(self, queryset: Announcements, name: str, value: str) -> Announcements:
        return selectors.search_announcements(queryset, value)

    def filter_events(self, queryset: Announcements, name: str, value: bool) -> Announcements:
        return selectors.filter_events(queryset) if value else queryset


class FeedFilter(AnnouncementFilter):
    has_rsvp = filters.BooleanFilter()


class StaffAnnouncementFilter(AnnouncementFilter):
    community_id = filters.UUIDFilter()
