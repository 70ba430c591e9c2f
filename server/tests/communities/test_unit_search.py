from datetime import date

import pytest

from dev.factories.applications import create_application
from dev.factories.homes import create_lease, create_unit
from tests.helpers import ApiClient, get_values


def search_codes(user, **query):
    return get_values(ApiClient(user).get("/units", query), "code")


def test_search_lists_only_available_units(community, prospect):
    create_unit(community, code="Available")
    create_application(create_unit(community, code="Reserved"))
    create_lease(create_unit(community, code="Occupied"))

    assert search_codes(prospect) == ["Available"]


def test_search_filters_by_community(community, other_community, prospect):
    create_unit(community, code="B-1")
    create_unit(other_community, code="G-1")

    assert search_codes(prospect, communityId=other_community.id) == ["G-1"]


@pytest.mark.parametrize(
    ("bedrooms", "expected_codes"), [(0, ["0-bed"]), (2, ["2-bed"]), (4, ["4-bed", "5-bed"])]
)
def test_search_filters_by_bedrooms(community, prospect, bedrooms, expected_codes):
    for count in range(6):
        create_unit(community, code=f"{count}-bed", bedrooms=count)

    assert sorted(search_codes(prospect, bedrooms=bedrooms)) == expected_codes


def test_rent_range_includes_both_boundaries(community, prospect):
    for rent in (69_999_99, 70_000_00, 90_000_00, 90_000_01):
        create_unit(community, code=str(rent), annual_rent=rent)

    assert search_codes(prospect, minRent=70_000_00, maxRent=90_000_00) == ["7000000", "9000000"]


def test_move_in_date_matches_units_available_by_then(community, prospect):
    create_unit(community, code="On the day", available_from_date=date(2027, 2, 1))
    create_unit(community, code="A day later", available_from_date=date(2027, 2, 2))

    assert search_codes(prospect, moveInDate="2027-02-01") == ["On the day"]


@pytest.mark.parametrize(
    ("sort", "expected_codes"),
    [
        ("", ["A", "B", "C"]),
        ("lowest_rent", ["A", "B", "C"]),
        ("highest_rent", ["C", "B", "A"]),
        ("largest", ["B", "A", "C"]),
        ("soonest", ["C", "A", "B"]),
    ],
)
def test_search_sorts(community, prospect, sort, expected_codes):
    for code, rent, area_sqft, day in [("B", 2, 900, 3), ("C", 3, 700, 1), ("A", 1, 800, 2)]:
        create_unit(
            community,
            code=code,
            annual_rent=rent,
            area_sqft=area_sqft,
            available_from_date=date(2027, 2, day),
        )

    assert search_codes(prospect, sort=sort) == expected_codes


@pytest.mark.parametrize(
    ("field", "value"),
    [("bedrooms", "1.5"), ("maxRent", "-1"), ("moveInDate", "soon"), ("sort", "newest")],
)
def test_invalid_filter_is_reported_at_its_field(prospect, field, value):
    response = ApiClient(prospect).get("/units", {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_staff_cannot_search(staff):
    assert ApiClient(staff).get("/units").status_code == 403


@pytest.mark.parametrize("unit_count", [1, 20])
def test_search_takes_three_queries(community, prospect, django_assert_num_queries, unit_count):
    for _ in range(unit_count):
        create_unit(community)

    with django_assert_num_queries(3):
        ApiClient(prospect).get("/units")


def test_counts_group_matching_units_by_community(community, other_community, prospect):
    create_unit(community, annual_rent=90_000_00)
    create_unit(community, annual_rent=80_000_00)
    create_unit(community, bedrooms=1)
    create_unit(other_community, annual_rent=70_000_00)

    counts = ApiClient(prospect).get("/units/counts", {"bedrooms": 2, "sort": "largest"}).json()

    assert [(row["communityName"], row["unitCount"], row["lowestRent"]) for row in counts] == [
        ("Creek Residences", 2, 80_000_00),
        ("Ghaf Gardens", 1, 70_000_00),
    ]
