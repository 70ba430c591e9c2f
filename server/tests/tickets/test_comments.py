from uuid import uuid4

import pytest

from dev.factories.homes import create_resident
from dev.factories.tickets import create_ticket
from tests.helpers import ApiClient, get_push_titles, get_queued_pushes, get_values


@pytest.fixture
def ticket(lease, staff):
    return create_ticket(lease, status="assigned", assignee=staff, reference=42)


def add_resident_comment(ticket, body="I'll be home.", **options):
    return ApiClient(ticket.user).post(f"/tickets/{ticket.id}/comments", {"body": body}, **options)


def add_staff_comment(staff, ticket):
    return ApiClient(staff).post(f"/staff/tickets/{ticket.id}/comments", {"body": "On my way."})


def test_comments_of_both_sides_are_listed_newest_first(staff, ticket):
    add_staff_comment(staff, ticket)
    add_resident_comment(ticket)

    comments = ApiClient(staff).get(f"/staff/tickets/{ticket.id}/comments")

    assert get_values(comments, "authorName") == ["Layla Haddad", "Noura Rashid"]


def test_staff_comment_pushes_to_the_resident(staff, ticket):
    add_staff_comment(staff, ticket)

    [push] = get_queued_pushes(ticket.user)
    assert (push.title, push.body) == ("Noura Rashid on request 42", "On my way.")


def test_resident_comment_pushes_to_the_assignee(staff, ticket):
    add_resident_comment(ticket)

    assert get_push_titles(staff) == ["Layla Haddad on request 42"]


def test_assignee_who_left_the_community_gets_no_push(staff, ticket):
    staff.assignments.all().delete()

    add_resident_comment(ticket)

    assert get_push_titles(staff) == []


def test_push_holds_140_characters_of_a_long_comment(staff, ticket):
    add_resident_comment(ticket, "ش" * 2000)

    assert len(get_queued_pushes(staff)[0].body) == 140


def test_retried_comment_is_stored_once(ticket):
    headers = {"Idempotency-Key": str(uuid4())}
    add_resident_comment(ticket, headers=headers)
    add_resident_comment(ticket, headers=headers)

    assert ticket.comments.count() == 1


@pytest.mark.parametrize("body", [" ", "x" * 2001], ids=["blank", "2001"])
def test_comment_takes_1_to_2000_characters(ticket, body):
    assert list(add_resident_comment(ticket, body).json()["fieldErrors"]) == ["body"]


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_finished_ticket_refuses_comments(lease, status):
    response = add_resident_comment(create_ticket(lease, status=status))

    assert response.json()["code"] == "ticket_finished"


def test_neighbour_cannot_read_the_comments(ticket, community):
    response = ApiClient(create_resident(community)).get(f"/tickets/{ticket.id}/comments")

    assert response.status_code == 404


def test_comment_list_takes_four_queries(staff, ticket, django_assert_num_queries):
    for author in [staff, ticket.user] * 5:
        ticket.comments.create(author=author, body="Hello")

    with django_assert_num_queries(4):
        ApiClient(ticket.user).get(f"/tickets/{ticket.id}/comments")
