from datetime import datetime, timedelta

import pytest

from dev.factories.homes import create_resident
from dev.factories.news import add_attendees, create_event, create_notice
from fareej.news.services.notifications import push_event_reminders, push_new_announcements
from tests.helpers import ApiClient, get_push_titles, get_queued_pushes

START = datetime.fromisoformat("2027-01-15T19:30+04:00")


@pytest.fixture
def event(community, resident):
    event = create_event(community, title="Film night", event_start=START)
    add_attendees(event, resident)
    return event


def edit_event(staff, event, **changes):
    body = {
        "title": event.title,
        "body": event.body,
        "eventStart": event.event_start,
        "eventEnd": event.event_end,
        "venue": event.venue,
    }
    assert (
        ApiClient(staff).put(f"/staff/announcements/{event.id}", body | changes).status_code == 200
    )


def test_publication_pushes_the_audience_once(community, staff, resident):
    body = {"communityId": community.id, "kind": "notice", "title": "Water off", "body": "At 10."}
    notice_id = ApiClient(staff).post("/staff/announcements", body).json()["id"]

    push_new_announcements()
    push_new_announcements()

    pushes = [(push.title, push.route) for push in get_queued_pushes(resident)]
    assert pushes == [("Water off", f"/news/{notice_id}")]


def test_muted_resident_gets_no_new_post_push(community):
    muted_resident = create_resident(community, is_news_muted=True)
    create_notice(community, is_push_pending=True)

    push_new_announcements()

    assert get_push_titles(muted_resident) == []


def test_change_of_venue_pushes_attendees(staff, resident, event):
    edit_event(staff, event, venue="Majlis hall")

    assert get_queued_pushes(resident)[0].body == "Now Fri 15 Jan, 7:30 pm · Majlis hall"


def test_change_of_time_pushes_attendees_only(community, staff, resident, event):
    neighbour = create_resident(community)

    edit_event(staff, event, eventStart=START + timedelta(minutes=30))

    assert (get_push_titles(resident), get_push_titles(neighbour)) == (["Changed: Film night"], [])


def test_text_edit_sends_nothing(staff, resident, event):
    edit_event(staff, event, title="Movie night", body="Bring cushions.")

    assert get_push_titles(resident) == []


def test_repeated_cancellation_pushes_attendees_once(staff, resident, event):
    for _ in range(2):
        ApiClient(staff).post(f"/staff/announcements/{event.id}/cancel")

    assert get_push_titles(resident) == ["Cancelled: Film night"]


def test_deletion_pushes_attendees(staff, resident, event):
    ApiClient(staff).delete(f"/staff/announcements/{event.id}")

    assert get_push_titles(resident) == ["Cancelled: Film night"]


@pytest.mark.parametrize(
    ("minutes_before", "expected_count"), [(121, 0), (120, 1), (5, 1), (-1, 0)]
)
def test_reminder_is_sent_once_in_the_two_hours_before_the_start(
    resident, event, clock, minutes_before, expected_count
):
    clock.move_to(START - timedelta(minutes=minutes_before))

    push_event_reminders()
    push_event_reminders()

    assert get_push_titles(resident) == ["Starting soon: Film night"] * expected_count


def test_rsvp_in_the_last_two_hours_gets_no_reminder(community, event, clock):
    clock.move_to(START - timedelta(minutes=90))
    neighbour = create_resident(community)
    event.rsvps.create(user=neighbour)

    push_event_reminders()

    assert get_push_titles(neighbour) == []


def test_cancelled_event_has_no_reminder(staff, resident, event, clock):
    ApiClient(staff).post(f"/staff/announcements/{event.id}/cancel")
    clock.move_to(START - timedelta(minutes=90))

    push_event_reminders()

    assert get_push_titles(resident) == ["Cancelled: Film night"]


def test_muted_attendee_is_told_of_a_change(community, staff, event):
    muted_resident = create_resident(community, is_news_muted=True)
    add_attendees(event, muted_resident)

    edit_event(staff, event, venue="Majlis hall")

    assert get_push_titles(muted_resident) == ["Changed: Film night"]
