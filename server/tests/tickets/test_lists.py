import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_staff
from dev.factories.tickets import create_ticket
from fareej.tickets.models import TicketStatus
from tests.helpers import ApiClient, get_values


@pytest.fixture
def ticket_per_status(lease, staff):
    return [create_ticket(lease, status=status, assignee=staff) for status in TicketStatus.values]


def list_staff_tickets(staff, **query):
    return ApiClient(staff).get("/staff/tickets", query)


@pytest.mark.usefixtures("ticket_per_status")
@pytest.mark.parametrize(
    ("is_finished", "expected_statuses"),
    [(False, ["resolved", "in_progress", "assigned", "open"]), (True, ["cancelled", "closed"])],
)
def test_open_and_past_lists_are_newest_first(resident, is_finished, expected_statuses):
    response = ApiClient(resident).get("/tickets", {"isFinished": is_finished})

    assert get_values(response, "status") == expected_statuses


def test_customer_lists_only_their_own_tickets(lease, prospect):
    create_ticket(lease)

    assert ApiClient(prospect).get("/tickets").json()["count"] == 0


def test_staff_list_only_their_communities(lease, other_community):
    create_ticket(lease)

    assert list_staff_tickets(create_staff(other_community)).json()["count"] == 0


@pytest.mark.usefixtures("ticket_per_status")
def test_staff_filter_by_status(staff):
    assert get_values(list_staff_tickets(staff, status="resolved"), "status") == ["resolved"]


@pytest.mark.usefixtures("ticket_per_status")
def test_staff_filter_unresolved_tickets(staff):
    response = list_staff_tickets(staff, unresolvedOnly=True)

    assert get_values(response, "status") == ["in_progress", "assigned", "open"]


def test_staff_filter_by_community(lease, community, other_community):
    create_ticket(lease)
    create_ticket(create_lease(create_unit(other_community)))
    staff = create_staff(community, other_community)

    response = list_staff_tickets(staff, communityId=other_community.id)

    assert get_values(response, "communityName") == ["Ghaf Gardens"]


def test_staff_filter_by_assignee(lease, staff, community):
    create_ticket(lease, assignee=staff, reference=1)
    create_ticket(lease, assignee=create_staff(community), reference=2)

    assert get_values(list_staff_tickets(staff, assigneeId=staff.id), "reference") == [1]


@pytest.mark.usefixtures("ticket_per_status")
def test_resident_list_takes_three_queries(resident, django_assert_num_queries):
    with django_assert_num_queries(3):
        ApiClient(resident).get("/tickets")


@pytest.mark.usefixtures("ticket_per_status")
def test_staff_list_takes_four_queries(staff, django_assert_num_queries):
    with django_assert_num_queries(4):
        list_staff_tickets(staff)


def test_detail_takes_three_queries(resident, ticket_per_status, django_assert_num_queries):
    with django_assert_num_queries(3):
        ApiClient(resident).get(f"/tickets/{ticket_per_status[2].id}")


@pytest.mark.parametrize(
    ("page", "expected_count", "expected_next_page"), [(1, 40, 2), (5, 101, 6), (6, 101, None)]
)
def test_staff_list_counts_one_page_ahead(lease, staff, page, expected_count, expected_next_page):
    for _ in range(101):
        create_ticket(lease)

    body = list_staff_tickets(staff, page=page).json()

    assert (body["count"], body["nextPage"]) == (expected_count, expected_next_page)
