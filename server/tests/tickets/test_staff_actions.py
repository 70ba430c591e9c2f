from functools import partial

import pytest

from dev.factories.people import create_staff
from dev.factories.tickets import create_ticket
from fareej.tickets.services.staff import unassign_tickets
from tests.helpers import ApiClient, get_push_titles, get_queued_pushes, run_concurrently


@pytest.fixture
def ticket(lease):
    return create_ticket(lease, reference=42)


@pytest.fixture
def colleague(community):
    return create_staff(community, full_name="Omar Saleh")


def assign_ticket(staff, ticket, assignee):
    return ApiClient(staff).put(f"/staff/tickets/{ticket.id}/assignee", {"assigneeId": assignee.id})


def post_action(staff, ticket, action, **body):
    return ApiClient(staff).post(f"/staff/tickets/{ticket.id}/{action}", body)


def test_assignees_are_the_staff_of_the_community(staff, colleague, ticket, other_community):
    create_staff(other_community, full_name="Huda Karim")

    assignees = ApiClient(staff).get(f"/staff/tickets/{ticket.id}/assignees").json()

    assert [assignee["fullName"] for assignee in assignees] == ["Noura Rashid", "Omar Saleh"]


def test_assignment_sets_the_status_and_assignee(staff, colleague, ticket):
    assigned = assign_ticket(staff, ticket, colleague).json()

    assert (assigned["status"], assigned["assigneeName"]) == ("assigned", "Omar Saleh")


def test_assignment_pushes_to_the_assignee(staff, colleague, ticket):
    assign_ticket(staff, ticket, colleague)

    assert get_push_titles(colleague) == ["Request 42 is assigned to you"]


def test_self_assignment_pushes_nothing_to_staff(staff, ticket):
    assign_ticket(staff, ticket, staff)

    assert get_push_titles(staff) == []


def test_repeated_assignment_pushes_once(staff, ticket):
    assign_ticket(staff, ticket, staff)
    assign_ticket(staff, ticket, staff)

    assert get_push_titles(ticket.user) == ["Request 42 is assigned"]


def test_reassignment_keeps_the_status(staff, colleague, lease):
    ticket = create_ticket(lease, status="in_progress", assignee=staff)

    assigned = assign_ticket(staff, ticket, colleague).json()

    assert (assigned["status"], assigned["assigneeName"]) == ("in_progress", "Omar Saleh")


def test_staff_of_another_community_cannot_be_assigned(staff, ticket, other_community):
    response = assign_ticket(staff, ticket, create_staff(other_community))

    assert list(response.json()["fieldErrors"]) == ["assigneeId"]


def test_timeline_records_each_change_and_its_actor(staff, colleague, ticket):
    assign_ticket(staff, ticket, colleague)
    post_action(colleague, ticket, "start")

    events = post_action(colleague, ticket, "resolve").json()["events"]

    assert [(event["status"], event["actorName"]) for event in events] == [
        ("open", "Layla Haddad"),
        ("assigned", "Noura Rashid"),
        ("in_progress", "Omar Saleh"),
        ("resolved", "Omar Saleh"),
    ]


@pytest.mark.parametrize(
    ("action", "expected_status"), [("start", "in_progress"), ("resolve", "resolved")]
)
def test_skipping_forward_assigns_the_ticket_to_the_actor(staff, ticket, action, expected_status):
    changed = post_action(staff, ticket, action).json()

    assert (changed["status"], changed["assigneeName"]) == (expected_status, "Noura Rashid")


@pytest.mark.parametrize(
    ("action", "expected_title"),
    [
        ("start", "Request 42 is in progress"),
        ("resolve", "Request 42 is resolved"),
        ("cancel", "Request 42 was cancelled"),
    ],
)
def test_status_change_pushes_to_the_resident(staff, ticket, action, expected_title):
    post_action(staff, ticket, action, reason="A duplicate.")

    [push] = get_queued_pushes(ticket.user)
    assert (push.title, push.route) == (expected_title, f"/requests/{ticket.id}")


def test_resident_sees_the_cancellation_reason(staff, ticket):
    post_action(staff, ticket, "cancel", reason="A duplicate.")

    events = ApiClient(ticket.user).get(f"/tickets/{ticket.id}").json()["events"]

    assert (events[-1]["status"], events[-1]["reason"]) == ("cancelled", "A duplicate.")


def test_cancellation_needs_a_reason(staff, ticket):
    assert list(post_action(staff, ticket, "cancel").json()["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize("status", ["in_progress", "resolved", "closed", "cancelled"])
def test_status_never_moves_back_to_in_progress(staff, lease, status):
    assert post_action(staff, create_ticket(lease, status=status), "start").status_code == 409


def test_second_staff_member_is_told_who_resolved_it(staff, colleague, ticket):
    post_action(colleague, ticket, "resolve")

    message = post_action(staff, ticket, "resolve").json()["message"]

    assert message == "Omar Saleh already marked this as resolved on Mon 11 Jan, 12:00 pm."


def test_staff_of_another_community_cannot_resolve(ticket, other_community):
    assert post_action(create_staff(other_community), ticket, "resolve").status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_status"), [("assigned", "open"), ("in_progress", "in_progress")]
)
def test_unassignment_releases_an_unresolved_ticket(staff, lease, status, expected_status):
    ticket = create_ticket(lease, status=status, assignee=staff)

    unassign_tickets(staff=staff, community_ids=[lease.community_id])

    ticket.refresh_from_db()
    assert (ticket.status, ticket.assignee) == (expected_status, None)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_resolutions_push_once(staff, ticket):
    run_concurrently([partial(post_action, staff, ticket, "resolve")] * 8)

    assert get_push_titles(ticket.user) == ["Request 42 is resolved"]
