from datetime import date, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fareej.amenities.slots import Schedule, build_day_slots, build_session_slots

DUBAI = ZoneInfo("Asia/Dubai")
DAY = date(2027, 1, 12)

minute_times = st.builds(time, st.integers(0, 23), st.integers(0, 59))
schedules = st.builds(
    Schedule,
    open_time=minute_times,
    close_time=minute_times,
    slot_minutes=st.integers(15, 720),
    gap_minutes=st.integers(0, 240),
)


def build_schedule(open_hour, close_hour, slot_minutes=60, gap_minutes=60):
    return Schedule(
        open_time=time(open_hour),
        close_time=time(close_hour),
        slot_minutes=slot_minutes,
        gap_minutes=gap_minutes,
    )


def format_starts(slots):
    return [f"{slot.start:%d %H:%M}" for slot in slots]


@pytest.mark.parametrize(
    ("schedule", "expected_starts"),
    [
        (build_schedule(8, 14), ["12 08:00", "12 10:00", "12 12:00"]),
        (build_schedule(8, 13), ["12 08:00", "12 10:00", "12 12:00"]),
        (build_schedule(8, 11, gap_minutes=0), ["12 08:00", "12 09:00", "12 10:00"]),
        (build_schedule(22, 3), ["12 22:00", "13 00:00", "13 02:00"]),
        (build_schedule(6, 6, 720, 0), ["12 06:00", "12 18:00"]),
        (build_schedule(8, 9, 90), []),
    ],
)
def test_session_slots_fill_the_opening_hours(schedule, expected_starts):
    assert format_starts(build_session_slots(schedule, DAY, DUBAI)) == expected_starts


def test_day_holds_the_previous_sessions_slots_after_midnight():
    slots = build_day_slots(build_schedule(22, 3), DAY, DUBAI)

    assert format_starts(slots) == ["12 00:00", "12 02:00", "12 22:00"]


@given(schedules)
def test_every_slot_has_the_scheduled_length(schedule):
    for slot in build_day_slots(schedule, DAY, DUBAI):
        assert slot.end - slot.start == timedelta(minutes=schedule.slot_minutes)


@given(schedules)
def test_consecutive_slots_keep_the_gap_across_days(schedule):
    slots = build_day_slots(schedule, DAY, DUBAI)
    slots += build_day_slots(schedule, DAY + timedelta(days=1), DUBAI)

    for slot, next_slot in pairwise(slots):
        assert next_slot.start - slot.end >= timedelta(minutes=schedule.gap_minutes)


@given(schedules)
def test_closing_time_falls_inside_no_slot(schedule):
    for slot in build_session_slots(schedule, DAY, DUBAI):
        offsets = range(1, schedule.slot_minutes)
        inner_times = [(slot.start + timedelta(minutes=offset)).time() for offset in offsets]
        assert schedule.close_time not in inner_times


@given(schedules)
def test_day_has_the_same_start_times_as_a_session(schedule):
    day_times = [slot.start.time() for slot in build_day_slots(schedule, DAY, DUBAI)]
    session_times = [slot.start.time() for slot in build_session_slots(schedule, DAY, DUBAI)]

    assert day_times == sorted(session_times)
