from datetime import timedelta

from django.db.models import (
    BooleanField,
    Case,
    Exists,
    ExpressionWrapper,
    OuterRef,
    Q,
    QuerySet,
    When,
)
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.parsing import fold_text
from fareej.core.queries import SubqueryCount
from fareej.leases.selectors import get_audience_community_ids
from fareej.news.models import Announcement, AnnouncementKind, ReadReceipt, Rsvp

# Older posts count as read, so that a new resident does not start with years of unread news.
UNREAD_PERIOD = timedelta(days=30)
LATEST_ORDER = ("-is_pinned", "-published_at", "id")


def get_readable_announcements(user: User) -> QuerySet[Announcement]:
    return Announcement.objects.filter(community_id__in=get_audience_community_ids(user))


def get_feed(user: User) -> QuerySet[Announcement]:
    """Return the posts that `user` can read, with `is_unread` and `has_rsvp`."""
    return (
        get_readable_announcements(user)
        .annotate(
            is_unread=ExpressionWrapper(_build_unread_condition(user), BooleanField()),
            has_rsvp=Exists(Rsvp.objects.filter(announcement=OuterRef("pk"), user=user)),
        )
        .select_related("community")
        .order_by(*LATEST_ORDER)
    )


def count_unread_announcements(user: User) -> int:
    return get_readable_announcements(user).filter(_build_unread_condition(user)).count()


def get_staff_announcements(staff: User) -> QuerySet[Announcement]:
    """Return the posts in the communities of `staff`, with `read_count`."""
    return (
        Announcement.objects.filter(community_id__in=get_staff_community_ids(staff))
        .annotate(read_count=SubqueryCount(ReadReceipt.objects.filter(announcement=OuterRef("pk"))))
        .select_related("community")
        .order_by(*LATEST_ORDER)
    )


def filter_events(announcements: QuerySet[Announcement]) -> QuerySet[Announcement]:
    """Return upcoming events, soonest first, then past events, latest first."""
    upcoming_start = Case(When(event_end__gt=timezone.now(), then="event_start"))
    return announcements.filter(kind=AnnouncementKind.EVENT).order_by(
        upcoming_start.asc(nulls_last=True), "-event_start", "id"
    )


def search_announcements(
    announcements: QuerySet[Announcement], text: str
) -> QuerySet[Announcement]:
    """Return the posts that hold every word of `text`."""
    for word in fold_text(text).split():
        announcements = announcements.filter(search_text__contains=word)
    return announcements


def _build_unread_condition(user: User) -> Q:
    is_read = Exists(ReadReceipt.objects.filter(announcement=OuterRef("pk"), user=user))
    return Q(~is_read, published_at__gte=timezone.now() - UNREAD_PERIOD)
