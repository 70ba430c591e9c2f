from datetime import UTC

from icalendar import Calendar, Event

from fareej.news.models import Announcement


def build_calendar_file(event: Announcement) -> str:
    """Return `event` as an RFC 5545 file."""
    assert event.event_start is not None
    assert event.event_end is not None
    component = Event()
    component.add("uid", f"{event.id}@fareej")
    component.add("sequence", event.revision)
    component.add("dtstamp", event.updated_at.astimezone(UTC))
    component.add("dtstart", event.event_start.astimezone(UTC))
    component.add("dtend", event.event_end.astimezone(UTC))
    component.add("summary", event.title)
    component.add("description", event.body)
    component.add("location", f"{event.venue}, {event.community.name}")
    component.add("geo", (event.community.lat, event.community.lng))
    component.add("status", "CANCELLED" if event.is_cancelled else "CONFIRMED")
    calendar = Calendar()
    calendar.add("prodid", "-//Fareej//Community events//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content.decode()
