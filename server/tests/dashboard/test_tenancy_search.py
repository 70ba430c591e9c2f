import time
from datetime import date
from threading import Event

import pytest
from django.db import transaction

from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_user
from dev.factories.tenancy import create_ending_lease, create_offer, create_renewal
from tests.helpers import ApiClient, get_values, run_concurrently
from tests.renewals.helpers import accept_offer


def search_tenancies(staff, search):
    return ApiClient(staff).get("/staff/tenancies", {"search": search})


def change_name(user, full_name):
    return ApiClient(user).patch("/me", {"fullName": full_name})


@pytest.mark.parametrize(
    "search",
    [
        "  layla ",
        "HADDAD lay",
        "050 123 4567",
        "٠٥٠١٢٣٤٥٦٧",
        "+971 50 123-4567",
        "00971501234567",
        "4567",
        "B-1204",
        "b1204",
        "b 1204",
        "١٢٠٤",
    ],
)
def test_search_finds_a_name_mobile_or_unit_as_typed(community, lease, staff, search):
    neighbour = create_user(full_name="Yusuf Ali", mobile="+971559876000")
    create_lease(create_unit(community, code="A-310"), user=neighbour)

    assert get_values(search_tenancies(staff, search), "id") == [str(lease.id)]


@pytest.mark.parametrize(
    ("full_name", "expected_count"),
    [("Ali Hassan", 1), ("Fatima Al Zaabi", 1), ("Khalid Salem", 0)],
)
def test_two_letters_match_only_the_start_of_a_name(community, staff, full_name, expected_count):
    create_lease(create_unit(community), user=create_user(full_name=full_name))

    assert search_tenancies(staff, "al").json()["count"] == expected_count


def test_search_finds_an_arabic_name(community, lease, staff):
    create_lease(create_unit(community), user=create_user(full_name="راشد المنصوري"))

    assert search_tenancies(staff, "المنصوري").json()["count"] == 1


@pytest.mark.parametrize("search", ["%", "-", "+", "🙂", "\u200f"])
def test_search_for_symbols_finds_nothing(lease, staff, search):
    assert search_tenancies(staff, search).json()["count"] == 0


def test_search_needs_text(staff):
    assert search_tenancies(staff, " ").status_code == 400


def test_search_omits_other_communities(other_community, staff):
    create_lease(create_unit(other_community))

    assert search_tenancies(staff, "Layla").json()["count"] == 0


def test_search_lists_open_leases_first(community, resident, staff):
    create_lease(create_unit(community), user=resident, status="ended", start_date=date(2024, 1, 1))

    assert get_values(search_tenancies(staff, "Layla"), "status") == ["active", "ended"]


def test_search_query_count_does_not_grow_with_rows(community, staff, django_assert_num_queries):
    for _ in range(5):
        create_lease(create_unit(community))

    with django_assert_num_queries(4):
        search_tenancies(staff, "Layla")


@pytest.mark.parametrize(
    ("full_name", "search"),
    [
        ("José Muñoz", "jose munoz"),
        ("Jose Munoz", "JOSÉ"),
        ("Ольга Петрова", "ольга"),
        ("أحمد الحدّاد", "احمد الحداد"),
        ("فاطمة مصطفى", "فاطمه مصطفي"),
        ("Emre Y\u0131ld\u0131z", "YILDIZ"),
        ("Sean O'Brien", "O\u2019Brien"),
        ("Fatima Al Zaabi", "al-zaabi"),
        ("Kim Min-ho", "min ho"),
    ],
)
def test_search_ignores_case_accents_and_spelling_variants(community, staff, full_name, search):
    create_lease(create_unit(community), user=create_user(full_name=full_name))

    assert search_tenancies(staff, search).json()["count"] == 1


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("0045", 1), ("050 12", 1), ("050", 0), ("+971", 0), ("+971 50", 0), ("9715", 0)],
)
def test_mobile_needs_four_digits_after_the_dialling_prefix(
    community, staff, search, expected_count
):
    create_lease(create_unit(community), user=create_user(mobile="+971501230045"))

    assert search_tenancies(staff, search).json()["count"] == expected_count


def test_search_finds_a_foreign_mobile(community, staff):
    create_lease(create_unit(community), user=create_user(mobile="+447400123456"))

    assert search_tenancies(staff, "0044 7400 123456").json()["count"] == 1


def test_search_finds_every_lease_by_a_changed_name(community, staff):
    lease = create_ending_lease(community, days_left=89)
    create_renewal(lease)

    change_name(lease.user, "Layla Khoury")

    assert search_tenancies(staff, "Khoury").json()["count"] == 2


def test_search_omits_a_former_name(resident, staff):
    change_name(resident, "Layla Khoury")

    assert search_tenancies(staff, "Haddad").json()["count"] == 0


def test_search_omits_the_name_of_a_deleted_account(community, staff):
    lease = create_lease(create_unit(community), status="ended")

    assert ApiClient(lease.user).delete("/me").status_code == 204

    assert search_tenancies(staff, "Haddad").json()["count"] == 0


def test_name_that_expands_when_folded_fits_the_index(resident):
    assert change_name(resident, "\ufdfa" * 100).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_name_changed_during_a_renewal_reaches_the_new_lease(community, staff):
    lease = create_offer(create_ending_lease(community, days_left=89)).lease
    renewal_created = Event()

    @transaction.atomic
    def renew_with_delayed_commit():
        accept_offer(lease)
        renewal_created.set()
        time.sleep(0.5)

    def rename_before_commit():
        renewal_created.wait(timeout=30)
        change_name(lease.user, "Layla Khoury")

    run_concurrently([renew_with_delayed_commit, rename_before_commit])

    assert search_tenancies(staff, "Khoury").json()["count"] == 2
