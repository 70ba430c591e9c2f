from datetime import timedelta
from functools import partial

import pytest

from dev.factories.homes import create_resident
from dev.factories.news import add_attendees, create_event, create_notice
from tests.helpers import ApiClient, run_concurrently


def send_rsvp(user, event):
    return ApiClient(user).put(f"/announcements/{event.id}/rsvp")


def test_rsvp_lowers_the_remaining_capacity(community, resident):
    event = send_rsvp(resident, create_event(community, capacity=3)).json()

    assert (event["hasRsvp"], event["rsvpCount"], event["remainingCapacity"]) == (True, 1, 2)


def test_repeated_rsvp_counts_once(community, resident):
    event = create_event(community, capacity=1)
    send_rsvp(resident, event)

    assert send_rsvp(resident, event).json()["rsvpCount"] == 1


def test_withdrawal_restores_the_capacity(community, resident):
    event = create_event(community, capacity=1)
    add_attendees(event, resident)

    response = ApiClient(resident).delete(f"/announcements/{event.id}/rsvp")

    assert response.json()["remainingCapacity"] == 1


def test_full_event_refuses_rsvp(community, resident):
    event = create_event(community, capacity=1)
    add_attendees(event, create_resident(community))

    assert send_rsvp(resident, event).json()["code"] == "event_full"


def test_started_event_refuses_rsvp(community, resident, clock):
    event = create_event(community)
    clock.move_to(event.event_start + timedelta(seconds=1))

    assert send_rsvp(resident, event).json()["code"] == "event_started"


def test_started_event_refuses_a_withdrawal(community, resident, clock):
    event = create_event(community)
    add_attendees(event, resident)
    clock.move_to(event.event_start + timedelta(seconds=1))

    response = ApiClient(resident).delete(f"/announcements/{event.id}/rsvp")

    assert response.json()["code"] == "event_started"


def test_cancelled_event_refuses_rsvp(community, resident):
    event = create_event(community, is_cancelled=True)

    assert send_rsvp(resident, event).json()["code"] == "event_cancelled"


def test_notice_refuses_rsvp(community, resident):
    assert send_rsvp(resident, create_notice(community)).json()["code"] == "not_an_event"


@pytest.mark.django_db(transaction=True)
def test_forty_simultaneous_rsvps_for_a_capacity_of_one_admit_one(community):
    event = create_event(community, capacity=1)
    residents = [create_resident(community) for _ in range(40)]

    responses = run_concurrently([partial(send_rsvp, resident, event) for resident in residents])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 39
