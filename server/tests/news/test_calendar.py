from datetime import datetime

from dev.factories.news import create_event
from tests.helpers import ApiClient


def get_calendar_lines(user, event):
    content = ApiClient(user).get(f"/announcements/{event.id}/calendar").json()["content"]
    return content.split("\r\n")


def test_summary_is_escaped(community, resident):
    event = create_event(community, title="Iftar, BBQ; pool")

    assert r"SUMMARY:Iftar\, BBQ\; pool" in get_calendar_lines(resident, event)


def test_start_is_in_utc(community, resident):
    event = create_event(community, event_start=datetime.fromisoformat("2027-03-01T19:00+04:00"))

    assert "DTSTART:20270301T150000Z" in get_calendar_lines(resident, event)


def test_line_break_in_a_title_cannot_add_a_property(community, resident):
    event = create_event(community, title="Yoga\r\nATTENDEE:someone")

    assert r"SUMMARY:Yoga\nATTENDEE:someone" in get_calendar_lines(resident, event)


def test_cancellation_keeps_the_uid_and_raises_the_sequence(community, resident, staff):
    event = create_event(community)

    ApiClient(staff).post(f"/staff/announcements/{event.id}/cancel")

    expected_lines = {f"UID:{event.id}@fareej", "SEQUENCE:1", "STATUS:CANCELLED"}
    assert expected_lines <= set(get_calendar_lines(resident, event))


def test_each_edit_raises_the_sequence(community, resident, staff):
    event = create_event(community)
    body = {"title": event.title, "body": event.body, "eventStart": event.event_start}

    for venue in ("Majlis hall", "Central lawn"):
        ApiClient(staff).put(f"/staff/announcements/{event.id}", body | {"venue": venue})

    assert "SEQUENCE:2" in get_calendar_lines(resident, event)
