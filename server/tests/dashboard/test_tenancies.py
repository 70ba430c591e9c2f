from datetime import date, timedelta

import pytest

from dev.factories.documents import create_document
from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_user
from dev.factories.tenancy import create_renewal
from fareej.decisions.services import record_decision
from tests.dashboard.helpers import create_move
from tests.helpers import ApiClient, get_values


def search_tenancies(staff, search):
    return ApiClient(staff).get("/staff/tenancies", {"search": search})


def get_tenancy(staff, lease):
    return ApiClient(staff).get(f"/staff/tenancies/{lease.id}")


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


def test_tenancy_of_another_community_is_not_found(other_community, staff):
    assert get_tenancy(staff, create_lease(create_unit(other_community))).status_code == 404


def test_resident_cannot_read_a_tenancy(lease):
    assert get_tenancy(lease.user, lease).status_code == 403


def test_tenancy_lists_the_documents_of_its_tenant(lease, prospect, staff):
    create_document(lease.user, "visa")
    create_document(prospect, "passport")

    documents = get_tenancy(staff, lease).json()["documents"]

    assert [document["type"] for document in documents] == ["visa"]


def test_tenancy_lists_only_the_governing_document_of_a_type(lease, staff):
    for status in ("accepted", "pending", "rejected"):
        create_document(lease.user, "visa", status=status)

    documents = get_tenancy(staff, lease).json()["documents"]

    assert [document["status"] for document in documents] == ["pending"]


def test_tenancy_links_to_its_pending_renewal(lease, staff):
    renewal = create_renewal(lease)

    assert get_tenancy(staff, lease).json()["pendingRenewalId"] == str(renewal.id)


def test_documents_are_hidden_once_the_tenant_has_no_open_lease(community, staff):
    lease = create_lease(create_unit(community), status="ended")
    create_document(lease.user)

    assert get_tenancy(staff, lease).json()["documents"] == []


def test_tenancy_carries_only_an_open_move_request(lease, staff):
    create_move(lease, "in", status="completed")
    create_move(lease, "out")

    assert get_tenancy(staff, lease).json()["openMoveRequest"]["type"] == "out"


def test_history_lists_decisions_on_related_records_newest_first(lease, staff, clock):
    fee = lease.charges.create(
        kind="fee", amount=80_00, due_date=date(2027, 2, 1), description="Replacement key"
    )
    for subject, action in [
        (lease, "approved"),
        (create_move(lease, "in", status="completed"), "completed"),
        (fee, "created"),
    ]:
        record_decision(subject=subject, staff=staff, action=action)
        clock.shift(timedelta(minutes=1))

    history = get_tenancy(staff, lease).json()["history"]

    assert [(entry["subjectTitle"], entry["decision"]["action"]) for entry in history] == [
        ("Replacement key", "created"),
        ("Move-in", "completed"),
        ("Application", "approved"),
    ]


def test_tenancy_query_count_does_not_grow_with_rows(lease, staff, django_assert_num_queries):
    for document_type in ("passport", "visa", "emirates_id"):
        document = create_document(lease.user, document_type)
        record_decision(subject=document, staff=staff, action="approved")

    with django_assert_num_queries(7):
        get_tenancy(staff, lease)
