import pytest

from dev.factories.homes import create_lease, create_resident, create_unit
from dev.factories.payments import create_fee_charge, create_ledger, pay_charge
from fareej.payments.services.ledger import create_rent_charges, record_prior_payment
from tests.helpers import ApiClient, get_values
from tests.payments.helpers import get_charge


def get_dues(user):
    return ApiClient(user).get("/charges/dues").json()


def test_dues_list_unpaid_charges_by_due_date(lease, resident):
    create_ledger(lease, paid_instalment_count=2)
    create_fee_charge(lease)
    create_fee_charge(lease, description="Cancelled fee", status="void")

    assert [charge["title"] for charge in get_dues(resident)["charges"]] == [
        "Replacement key",
        "Rent · instalment 3 of 4",
        "Rent · instalment 4 of 4",
    ]


def test_dues_hold_the_rent_schedule(lease, resident):
    create_ledger(lease, paid_instalment_count=1)

    (schedule,) = get_dues(resident)["schedules"]

    assert [row["status"] for row in schedule["instalments"]] == ["paid", "due", "due", "due"]


def test_each_home_has_its_own_schedule(lease, resident, other_community):
    create_rent_charges(lease=lease)
    create_rent_charges(lease=create_lease(create_unit(other_community, code="G-1"), user=resident))

    assert {row["unitCode"] for row in get_dues(resident)["schedules"]} == {"B-1204", "G-1"}


def test_only_rent_awaits_the_deposit(deposit, prospect):
    charges = get_dues(prospect)["charges"]

    assert {(row["kind"], row["isAwaitingDeposit"]) for row in charges} == {
        ("deposit", False),
        ("rent", True),
    }


def test_former_resident_keeps_dues_and_has_no_schedule(community, prospect):
    ended_lease = create_lease(create_unit(community), user=prospect, status="ended")
    create_ledger(ended_lease, paid_instalment_count=3)

    dues = get_dues(prospect)

    assert (len(dues["charges"]), dues["schedules"]) == (1, [])


def test_dues_of_a_neighbour_are_not_listed(charge, community):
    assert get_dues(create_resident(community)) == {"charges": [], "schedules": [], "refunds": []}


def test_single_instalment_is_named_as_the_full_year(community):
    (rent,) = create_rent_charges(lease=create_lease(create_unit(community), instalments=1))

    assert get_charge(rent)["title"] == "Rent · full year"


def test_history_lists_paid_charges_newest_first(lease, resident):
    create_ledger(lease, paid_instalment_count=2)

    assert get_values(ApiClient(resident).get("/charges/history"), "title") == [
        "Rent · instalment 2 of 4",
        "Rent · instalment 1 of 4",
        "Security deposit",
    ]


def test_prior_payment_is_dated_at_its_due_date_and_has_no_receipt(lease):
    rent = create_rent_charges(lease=lease)[0]

    record_prior_payment(charge=rent)

    body = get_charge(rent)
    assert (body["paidAt"], body["receiptNumber"]) == ("2026-10-03T00:00:00+04:00", None)


def test_neighbour_cannot_read_the_charge(charge, community):
    assert ApiClient(create_resident(community)).get(f"/charges/{charge.id}").status_code == 404


@pytest.mark.parametrize("path", ["/charges/dues", "/charges/history"])
@pytest.mark.parametrize("row_count", [1, 10])
def test_lists_take_three_queries(lease, resident, django_assert_num_queries, path, row_count):
    create_rent_charges(lease=lease)
    for _ in range(row_count):
        create_fee_charge(lease)
        pay_charge(create_fee_charge(lease))

    with django_assert_num_queries(3):
        ApiClient(resident).get(path)
