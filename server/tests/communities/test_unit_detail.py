from datetime import date

import pytest

from dev.factories.amenities import create_amenity
from dev.factories.applications import create_application
from dev.factories.homes import create_unit
from tests.helpers import ApiClient


def get_detail(user, unit):
    return ApiClient(user).get(f"/units/{unit.id}").json()


def preview_schedule(user, unit, *, instalments):
    query = {"startDate": "2027-01-31", "instalments": instalments}
    return ApiClient(user).get(f"/units/{unit.id}/schedule", query).json()


def test_detail_lists_the_amenities_of_its_community(community, other_community, prospect):
    create_amenity(community, name="Pool")
    create_amenity(other_community, name="Padel court")

    amenities = get_detail(prospect, create_unit(community))["amenities"]

    assert [amenity["name"] for amenity in amenities] == ["Pool"]


@pytest.mark.parametrize(
    ("available_from_date", "expected_window"),
    [
        (date(2026, 12, 1), {"earliestDate": "2027-01-11", "latestDate": "2027-04-11"}),
        (date(2027, 2, 1), {"earliestDate": "2027-02-01", "latestDate": "2027-05-02"}),
    ],
)
def test_detail_carries_the_start_window(community, prospect, available_from_date, expected_window):
    unit = create_unit(community, available_from_date=available_from_date)

    assert get_detail(prospect, unit)["startWindow"] == expected_window


def test_reserved_unit_opens_as_unavailable(community, prospect):
    unit = create_application(create_unit(community)).unit

    assert get_detail(prospect, unit)["isAvailable"] is False


def test_detail_hides_the_application_of_another_user(community, prospect):
    unit = create_application(create_unit(community)).unit

    assert get_detail(prospect, unit)["openApplication"] is None


def test_detail_names_the_open_application_of_the_caller(community, prospect):
    create_application(create_unit(community, code="A-905"), user=prospect)

    detail = get_detail(prospect, create_unit(community))

    assert detail["openApplication"]["unit"]["code"] == "A-905"


def test_preview_shows_the_schedule_deposit_and_end_date(community, prospect):
    unit = create_unit(community, annual_rent=100_000_01)

    assert preview_schedule(prospect, unit, instalments=3) == {
        "endDate": "2028-01-30",
        "depositAmount": 5_000_00,
        "instalments": [
            {"dueDate": "2027-01-31", "amount": 33_333_35},
            {"dueDate": "2027-05-31", "amount": 33_333_33},
            {"dueDate": "2027-09-30", "amount": 33_333_33},
        ],
    }


def test_preview_refuses_too_many_instalments(community, prospect):
    error = preview_schedule(prospect, create_unit(community, max_instalments=4), instalments=5)

    assert error["fieldErrors"] == {"instalments": "The most instalments this home allows is 4."}
