from unittest.mock import patch

import pytest

from dev.factories.homes import create_unit
from dev.factories.people import create_staff, create_user
from dev.factories.tickets import create_ticket
from fareej.leases.models import Lease
from fareej.tickets.models import Ticket
from tests.back_office.helpers import get_form_errors, get_rows
from tests.helpers import ApiClient, get_values


def set_access(browser, user, *communities, is_staff=True):
    values = {"is_community_staff": is_staff, "communities": [row.id for row in communities]}
    return browser.post(f"/admin/accounts/user/{user.id}/", values)


def register_tenancy(browser, user, unit, **values):
    defaults = {
        "unit": unit.id,
        "start_date": "2026-09-01",
        "annual_rent": "100,000.01",
        "deposit_amount": "4,000",
        "instalments": 3,
        "paid_instalment_count": 2,
    }
    return browser.post(f"/admin/accounts/user/{user.id}/tenancy/", defaults | values)


def get_role(user):
    return ApiClient(user).get("/me").json()["role"]


def test_mobile_is_found_as_people_type_it(browser, prospect):
    create_user(mobile="+971559876543")

    assert get_rows(browser.get("/admin/accounts/user/", {"q": "050 123 4567"})) == [prospect]


def test_administrators_are_not_listed(browser):
    assert get_rows(browser.get("/admin/accounts/user/")) == []


def test_prospect_becomes_staff_of_a_community(browser, prospect, community, other_community):
    set_access(browser, prospect, community)

    assert get_role(prospect) == "staff"
    assert [row.community for row in prospect.assignments.all()] == [community]


def test_change_of_access_sends_the_user_a_hint(browser, prospect, community):
    with patch("fareej.back_office.services.staff.send_hint") as send_hint:
        set_access(browser, prospect, community)

    send_hint.assert_called_once_with("account", user_ids=[prospect.id])


def test_removing_the_role_removes_every_assignment(browser, staff, community):
    set_access(browser, staff, community, is_staff=False)

    assert (get_role(staff), staff.assignments.count()) == ("prospect", 0)


def test_removed_assignment_returns_tickets_to_the_community(browser, staff, lease, community):
    create_ticket(lease, assignee=staff, status="assigned")

    set_access(browser, staff)

    tickets = ApiClient(create_staff(community)).get("/staff/tickets")
    assert get_values(tickets, "status") == ["open"]
    assert Ticket.objects.get().assignee is None


def test_resident_cannot_become_staff(browser, resident, community):
    response = set_access(browser, resident, community)

    assert "Staff accounts don't rent" in get_form_errors(response)["__all__"]
    assert get_role(resident) == "resident"


def test_communities_need_the_staff_role(browser, prospect, community):
    response = set_access(browser, prospect, community, is_staff=False)

    assert get_form_errors(response) == {
        "communities": "Tick Community staff to assign communities."
    }


def test_existing_tenancy_records_what_was_paid(browser, prospect, community):
    register_tenancy(browser, prospect, create_unit(community))

    charges = Lease.objects.get(status="active").charges.order_by("kind", "due_date")
    assert list(charges.values_list("kind", "amount", "status")) == [
        ("deposit", 4_000_00, "paid"),
        ("rent", 33_333_35, "paid"),
        ("rent", 33_333_33, "paid"),
        ("rent", 33_333_33, "due"),
    ]


def test_occupied_unit_is_refused_at_its_field(browser, prospect, lease):
    response = register_tenancy(browser, prospect, lease.unit)

    assert get_form_errors(response) == {"unit": "B-1204 is already occupied."}


@pytest.mark.parametrize(
    ("field", "value"),
    [("start_date", "2027-02-01"), ("start_date", "9999-12-31"), ("paid_instalment_count", 4)],
)
def test_bad_terms_are_refused_at_their_field(browser, prospect, community, field, value):
    response = register_tenancy(browser, prospect, create_unit(community), **{field: value})

    assert list(get_form_errors(response)) == [field]
    assert not Lease.objects.exists()
