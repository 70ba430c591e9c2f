"""Slot arithmetic. Nothing here reads the database or the clock."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo
from typing import Protocol

ONE_DAY = timedelta(days=1)


class Interval(Protocol):
    """A span of time that includes `start` and excludes `end`."""

    @property
    def start(self) -> datetime: ...

    @property
    def end(self) -> datetime: ...


@dataclass(frozen=True)
class Slot:
    start: datetime
    end: datetime

    def overlaps(self, other: Interval) -> bool:
        return self.start < other.end and other.start < self.end


@dataclass(frozen=True, kw_only=True)
class Schedule:
    open_time: time
    # A value at or before `open_time` means the next day.
    close_time: time
    slot_minutes: int
    gap_minutes: int


def build_session_slots(schedule: Schedule, opening_date: date, zone: tzinfo) -> list[Slot]:
    """Return the slots from the opening on `opening_date` until the next closing."""
    opening = datetime.combine(opening_date, schedule.open_time, zone)
    closing = datetime.combine(opening_date, schedule.close_time, zone)
    if closing <= opening:
        closing += ONE_DAY
    duration = timedelta(minutes=schedule.slot_minutes)
    gap = timedelta(minutes=schedule.gap_minutes)
    # The gap also separates a session's last slot from the next session's first.
    latest_end = min(closing, opening + ONE_DAY - gap)
    slots = []
    start = opening
    while start + duration <= latest_end:
        slots.append(Slot(start, start + duration))
        start += duration + gap
    return slots


def build_day_slots(schedule: Schedule, day: date, zone: tzinfo) -> list[Slot]:
    """Return the slots that start on `day`, including the previous session's after midnight."""
    return [
        slot
        for opening_date in (day - ONE_DAY, day)
        for slot in build_session_slots(schedule, opening_date, zone)
        if slot.start.date() == day
    ]
