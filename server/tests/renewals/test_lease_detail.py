from datetime import UTC, date, datetime

import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.payments import create_ledger
from dev.factories.tenancy import create_move_out
from tests.helpers import ApiClient, get_values
from tests.renewals.helpers import get_lease, withdraw_renewal


def test_list_has_open_leases_before_past_ones(community, resident):
    create_lease(create_unit(community), user=resident, status="cancelled")

    assert get_values(ApiClient(resident).get("/leases"), "status") == ["active", "cancelled"]


def test_list_filters_by_status(community, resident):
    create_lease(create_unit(community), user=resident, status="ended")

    assert get_values(ApiClient(resident).get("/leases?status=ended"), "status") == ["ended"]


def test_list_omits_a_withdrawn_renewal(ending_lease, renewal):
    withdraw_renewal(ending_lease)

    assert get_values(ApiClient(renewal.user).get("/leases"), "status") == ["active"]


def test_list_omits_leases_of_other_users(lease, prospect):
    assert ApiClient(prospect).get("/leases").json()["count"] == 0


@pytest.mark.parametrize("past_lease_count", [0, 5])
def test_list_takes_three_queries(community, resident, past_lease_count, django_assert_num_queries):
    for _ in range(past_lease_count):
        create_lease(create_unit(community), user=resident, status="ended")

    with django_assert_num_queries(3):
        ApiClient(resident).get("/leases")


def test_detail_of_another_user_is_not_found(lease, prospect):
    assert ApiClient(prospect).get(f"/leases/{lease.id}").status_code == 404


def test_detail_takes_five_queries(offered_lease, django_assert_num_queries):
    create_ledger(offered_lease, paid_instalment_count=3)
    create_move_out(offered_lease)

    with django_assert_num_queries(5):
        get_lease(offered_lease)


def test_schedule_has_the_status_of_the_deposit_and_each_instalment(lease):
    create_ledger(lease, paid_instalment_count=1)

    rows = [(row["dueDate"], row["chargeStatus"]) for row in get_lease(lease)["schedule"]]

    assert rows == [
        ("2026-09-26", "paid"),
        ("2026-10-03", "paid"),
        ("2027-01-03", "due"),
        ("2027-04-03", "due"),
        ("2027-07-03", "due"),
    ]


def test_application_has_a_planned_schedule(community):
    application = create_lease(
        create_unit(community), status="applied", annual_rent=100_000_01, instalments=3
    )

    rows = [(row["amount"], row["chargeId"]) for row in get_lease(application)["schedule"]]

    assert rows == [(33_333_35, None), (33_333_33, None), (33_333_33, None)]


def test_renewal_window_starts_90_days_before_the_end_date(community):
    lease = create_lease(create_unit(community), start_date=date(2027, 1, 1))

    assert get_lease(lease)["renewalWindowStartDate"] == "2027-10-02"


def test_earliest_move_out_date_follows_the_dubai_calendar(lease, clock):
    clock.move_to(datetime(2027, 1, 11, 20, 30, tzinfo=UTC))

    assert get_lease(lease)["earliestMoveOutDate"] == "2027-02-11"


def test_lease_without_an_offer_has_none(lease):
    assert get_lease(lease)["offer"] is None
