from functools import partial

import pytest

from dev.factories.homes import create_resident
from dev.factories.tickets import create_ticket
from tests.helpers import ApiClient, get_queued_pushes, get_values, run_concurrently


def cancel_ticket(ticket):
    return ApiClient(ticket.user).post(f"/tickets/{ticket.id}/cancel")


def rate_ticket(ticket, rating):
    return ApiClient(ticket.user).put(f"/tickets/{ticket.id}/rating", {"rating": rating})


def reopen_ticket(ticket, body="It's dripping again."):
    return ApiClient(ticket.user).post(f"/tickets/{ticket.id}/reopen", {"body": body})


def test_open_ticket_can_be_cancelled(lease):
    assert cancel_ticket(create_ticket(lease)).json()["status"] == "cancelled"


def test_repeated_cancellation_records_one_event(lease):
    ticket = create_ticket(lease)
    cancel_ticket(ticket)

    events = cancel_ticket(ticket).json()["events"]

    assert [event["status"] for event in events] == ["open", "cancelled"]


@pytest.mark.parametrize("status", ["assigned", "in_progress", "resolved", "closed"])
def test_ticket_past_open_cannot_be_cancelled(lease, status):
    assert cancel_ticket(create_ticket(lease, status=status)).json()["code"] == "ticket_not_open"


def test_rating_closes_a_resolved_ticket(lease):
    ticket = rate_ticket(create_ticket(lease, status="resolved"), 4).json()

    assert (ticket["status"], ticket["rating"]) == ("closed", 4)


def test_repeated_rating_succeeds(lease):
    ticket = create_ticket(lease, status="closed", rating=4)

    assert rate_ticket(ticket, 4).status_code == 200


def test_rating_cannot_be_changed(lease):
    ticket = create_ticket(lease, status="closed", rating=4)

    assert rate_ticket(ticket, 1).json()["code"] == "already_rated"


@pytest.mark.parametrize("status", ["open", "assigned", "in_progress", "cancelled"])
def test_unresolved_ticket_cannot_be_rated(lease, status):
    response = rate_ticket(create_ticket(lease, status=status), 5)

    assert response.json()["code"] == "ticket_not_resolved"


@pytest.mark.parametrize("rating", [0, 6])
def test_rating_outside_1_to_5_is_refused(lease, rating):
    assert rate_ticket(create_ticket(lease, status="resolved"), rating).status_code == 400


def test_not_fixed_returns_the_ticket_to_open_and_unassigned(lease, staff):
    ticket = reopen_ticket(create_ticket(lease, status="resolved", assignee=staff)).json()

    assert (ticket["status"], ticket["assigneeName"]) == ("open", None)


def test_not_fixed_adds_its_comment(lease):
    ticket = create_ticket(lease, status="resolved")
    reopen_ticket(ticket)

    comments = ApiClient(lease.user).get(f"/tickets/{ticket.id}/comments")

    assert get_values(comments, "body") == ["It's dripping again."]


def test_not_fixed_pushes_to_the_assignee(lease, staff):
    ticket = create_ticket(lease, status="resolved", assignee=staff, reference=42)
    reopen_ticket(ticket)

    [push] = get_queued_pushes(staff)
    assert (push.title, push.route) == ("Request 42 isn't fixed", f"/staff/tickets/{ticket.id}")


def test_not_fixed_needs_a_comment(lease):
    response = reopen_ticket(create_ticket(lease, status="resolved"), body=" ")

    assert list(response.json()["fieldErrors"]) == ["body"]


def test_closed_ticket_cannot_be_reopened(lease):
    response = reopen_ticket(create_ticket(lease, status="closed"))

    assert response.json()["code"] == "ticket_not_resolved"


def test_neighbour_cannot_cancel_the_ticket(lease, community):
    ticket = create_ticket(lease)

    response = ApiClient(create_resident(community)).post(f"/tickets/{ticket.id}/cancel")

    assert response.status_code == 404


@pytest.mark.django_db(transaction=True)
def test_simultaneous_different_ratings_store_one(lease):
    ticket = create_ticket(lease, status="resolved")

    responses = run_concurrently([partial(rate_ticket, ticket, rating) for rating in range(1, 6)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
