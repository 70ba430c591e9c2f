from uuid import uuid4

import pytest

from dev.factories.homes import create_resident
from dev.factories.media import create_photo
from dev.factories.news import add_attendees, create_event, create_notice
from fareej.media.models import MediaContext
from fareej.news.models import Announcement
from tests.helpers import ApiClient, get_values

EVENT = {
    "kind": "event",
    "title": "Farmers' market",
    "body": "Dates, honey and greens.",
    "eventStart": "2027-01-23T08:00:00+04:00",
    "venue": "Palm courtyard",
}


def publish_event(staff, community, headers=None, **overrides):
    body = {**EVENT, "communityId": community.id, **overrides}
    return ApiClient(staff).post("/staff/announcements", body, headers=headers)


def test_event_ends_an_hour_after_its_start_by_default(community, staff):
    assert publish_event(staff, community).json()["eventEnd"] == "2027-01-23T09:00:00+04:00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "   "),
        ("title", "x" * 121),
        ("eventStart", None),
        ("eventStart", "2027-01-10T08:00:00+04:00"),
        ("eventEnd", "2027-01-23T08:00:00+04:00"),
        ("venue", ""),
        ("capacity", 0),
    ],
)
def test_invalid_value_is_reported_at_its_field(community, staff, field, value):
    response = publish_event(staff, community, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_title_length_counts_code_points_after_trimming(community, staff):
    assert publish_event(staff, community, title=f" {'🎉' * 120} ").json()["title"] == "🎉" * 120


def test_notice_drops_event_fields(community, staff):
    assert publish_event(staff, community, kind="notice").json()["eventStart"] is None


def test_staff_cannot_publish_in_another_community(other_community, staff):
    assert publish_event(staff, other_community).status_code == 404


def test_retry_with_the_same_key_publishes_once(community, staff):
    headers = {"Idempotency-Key": str(uuid4())}

    publish_event(staff, community, headers)
    publish_event(staff, community, headers)

    assert Announcement.objects.count() == 1


def test_cover_of_another_uploader_is_refused(community, staff, resident):
    cover = create_photo(
        "event-market", MediaContext.ANNOUNCEMENT, uploader=resident, is_attached=False
    )

    response = publish_event(staff, community, coverKey=cover.id)

    assert list(response.json()["fieldErrors"]) == ["coverKey"]


def test_capacity_cannot_fall_below_the_rsvp_count(community, staff, resident):
    event = create_event(community)
    add_attendees(event, resident, create_resident(community))

    response = ApiClient(staff).put(f"/staff/announcements/{event.id}", {**EVENT, "capacity": 1})

    assert response.json()["fieldErrors"] == {
        "capacity": "2 people are already going. Allow at least that many."
    }


def test_pinning_moves_a_post_to_the_top(community, staff, resident):
    notice = create_notice(community, title="Old")
    create_notice(community, title="New")

    ApiClient(staff).put(f"/staff/announcements/{notice.id}/pin", {"isPinned": True})

    assert get_values(ApiClient(resident).get("/announcements"), "title") == ["Old", "New"]


def test_deleted_post_is_not_found(community, staff, resident):
    notice = create_notice(community)

    ApiClient(staff).delete(f"/staff/announcements/{notice.id}")

    assert ApiClient(resident).get(f"/announcements/{notice.id}").status_code == 404


def test_read_count_counts_each_reader_once(community, staff, resident):
    notice = create_notice(community)
    for _ in range(2):
        ApiClient(resident).put(f"/announcements/{notice.id}/read")

    assert get_values(ApiClient(staff).get("/staff/announcements"), "readCount") == [1]


def test_staff_see_who_is_going(community, staff, resident):
    event = create_event(community)
    add_attendees(event, resident)

    response = ApiClient(staff).get(f"/staff/announcements/{event.id}/attendees")

    assert [user["fullName"] for user in get_values(response, "user")] == ["Layla Haddad"]


def test_audience_counts_muted_residents_as_readers_only(community, staff, resident):
    create_resident(community, is_news_muted=True)

    response = ApiClient(staff).get(f"/staff/communities/{community.id}/audience")

    assert response.json() == {"readerCount": 2, "notifiedCount": 1}


def test_staff_list_query_count_does_not_grow(community, staff, django_assert_num_queries):
    for _ in range(5):
        create_event(community)

    with django_assert_num_queries(3):
        ApiClient(staff).get("/staff/announcements")
