from datetime import timedelta

import pytest
from django.utils import timezone

from dev.factories.homes import create_lease, create_unit
from dev.factories.news import add_attendees, create_event, create_notice
from fareej.news.selectors import count_unread_announcements
from tests.helpers import ApiClient, get_values


def list_titles(user, **query):
    return get_values(ApiClient(user).get("/announcements", query), "title")


def add_days(day_count):
    return timezone.now() + timedelta(days=day_count)


def test_latest_lists_pinned_posts_then_newest_first(community, resident):
    create_notice(community, title="Old", published_at=add_days(-2))
    create_notice(community, title="Pinned", published_at=add_days(-9), is_pinned=True)
    create_notice(community, title="New")

    assert list_titles(resident) == ["Pinned", "New", "Old"]


def test_events_lists_upcoming_by_start_then_past(community, resident):
    create_notice(community)
    for title, day_count in [("Later", 9), ("Last month", -30), ("Soon", 1), ("Yesterday", -1)]:
        create_event(community, title=title, event_start=add_days(day_count))

    assert list_titles(resident, eventsOnly=True) == ["Soon", "Later", "Yesterday", "Last month"]


def test_going_lists_only_own_rsvps(community, resident):
    add_attendees(create_event(community, title="Yoga"), resident)
    create_event(community, title="Film")

    assert list_titles(resident, hasRsvp=True) == ["Yoga"]


@pytest.mark.parametrize(
    ("status", "expected_count"), [("applied", 0), ("approved", 1), ("active", 1), ("ended", 0)]
)
def test_audience_has_an_approved_or_active_lease(community, status, expected_count):
    create_notice(community)
    user = create_lease(create_unit(community), status=status).user

    assert len(list_titles(user)) == expected_count


def test_feed_covers_both_communities_of_a_resident(community, other_community, resident):
    create_lease(create_unit(other_community), user=resident)
    create_notice(community, title="Creek")
    create_notice(other_community, title="Ghaf")

    assert list_titles(resident) == ["Ghaf", "Creek"]


@pytest.mark.parametrize("search", ["  POOL  ", "closed pool", "المسبح", "100%"])
def test_search_matches_every_word_as_typed(community, resident, search):
    create_notice(community, title="Pool works", body="Closed, 100% of the day. المسبح مغلق")
    create_notice(community, title="Gym", body="Open for 100 days.")

    assert list_titles(resident, search=search) == ["Pool works"]


@pytest.mark.parametrize("search", ["residents' cafe", "اغلاق", "١٢"])
def test_search_ignores_spelling_variants(community, resident, search):
    create_notice(community, title="Residents\u2019 café", body="Closed at 12. إغلاق")
    create_notice(community, title="Gym", body="Open all day.")

    assert list_titles(resident, search=search) == ["Residents\u2019 café"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_reads_a_wildcard_as_text(community, resident, search):
    create_notice(community, title="Pool works", body="Closed today.")

    assert list_titles(resident, search=search) == []


def test_search_finds_an_edited_post_by_its_new_text(community, resident, staff):
    notice = create_notice(community, title="Pool works")
    changes = {"title": "Gym works", "body": notice.body}

    ApiClient(staff).put(f"/staff/announcements/{notice.id}", changes)

    assert list_titles(resident, search="gym") == ["Gym works"]


def test_opening_a_post_marks_it_read(community, resident):
    notice = create_notice(community)
    create_notice(community)

    ApiClient(resident).put(f"/announcements/{notice.id}/read")

    assert get_values(ApiClient(resident).get("/announcements"), "isUnread") == [True, False]


def test_posts_older_than_30_days_do_not_count_as_unread(community, resident):
    create_notice(community, published_at=add_days(-29))
    create_notice(community, published_at=add_days(-31))

    assert count_unread_announcements(resident) == 1


def test_feed_is_paged_with_a_total(community, resident):
    for _ in range(21):
        create_notice(community)

    page = ApiClient(resident).get("/announcements").json()

    assert (page["count"], page["nextPage"], len(page["results"])) == (21, 2, 20)


def test_feed_query_count_does_not_grow_with_rows(community, resident, django_assert_num_queries):
    for _ in range(5):
        create_event(community)

    with django_assert_num_queries(3):
        ApiClient(resident).get("/announcements")
