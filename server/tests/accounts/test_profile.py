import pytest

from dev.factories.people import create_user
from tests.helpers import ApiClient


def update_profile(user, **changes):
    return ApiClient(user).patch("/me", changes)


def test_identity_request_costs_one_query(resident, django_assert_num_queries):
    with django_assert_num_queries(1):
        ApiClient(resident).get("/me")


def test_name_and_mobile_complete_the_profile():
    user = create_user(full_name="", mobile="")

    profile = update_profile(user, fullName="Layla Haddad", mobile="050 123 4567").json()

    assert profile["hasProfile"] is True


def test_arabic_name_and_digits_are_accepted():
    user = create_user(full_name="", mobile="")

    profile = update_profile(user, fullName=" ليلى حداد ", mobile="٠٥٠١٢٣٤٥٦٧").json()

    assert (profile["fullName"], profile["mobile"]) == ("ليلى حداد", "+971501234567")


def test_user_without_a_profile_cannot_use_other_endpoints():
    assert ApiClient(create_user(mobile="")).get("/documents").status_code == 403


def test_landline_is_refused_at_its_field(resident):
    assert list(update_profile(resident, mobile="04 234 5678").json()["fieldErrors"]) == ["mobile"]


@pytest.mark.parametrize("field", ["fullName", "mobile"])
def test_required_field_cannot_be_cleared(resident, field):
    assert list(update_profile(resident, **{field: " "}).json()["fieldErrors"]) == [field]


def test_role_is_never_accepted(prospect):
    assert update_profile(prospect, role="staff").json()["role"] == "prospect"


def test_nationality_is_stored_as_a_country_code(resident):
    assert update_profile(resident, nationality="jo").json()["nationality"] == "JO"


def test_unknown_nationality_is_refused(resident):
    assert update_profile(resident, nationality="ZZ").json()["fieldErrors"] == {
        "nationality": "Choose a country from the list."
    }


def test_nationality_can_be_cleared():
    user = create_user(nationality="JO")

    assert update_profile(user, nationality="").json()["nationality"] == ""


def test_countries_are_listed_by_name(resident):
    assert ApiClient(resident).get("/countries").json()[:3] == [
        {"code": "AF", "name": "Afghanistan"},
        {"code": "AX", "name": "Åland Islands"},
        {"code": "AL", "name": "Albania"},
    ]


def test_emergency_contact_mobile_is_normalised(resident):
    response = update_profile(
        resident, emergencyContactName="Samir", emergencyContactMobile="+44 7400 123456"
    )

    assert response.json()["emergencyContactMobile"] == "+447400123456"


def test_emergency_contact_needs_a_mobile(resident):
    assert update_profile(resident, emergencyContactName="Samir").json()["fieldErrors"] == {
        "emergencyContactMobile": "Add your contact's mobile number."
    }


def test_emergency_contact_needs_a_name(resident):
    response = update_profile(resident, emergencyContactMobile="055 234 5678")

    assert response.json()["fieldErrors"] == {"emergencyContactName": "Add your contact's name."}


def test_emergency_contact_can_be_cleared():
    user = create_user(emergency_contact_name="Samir", emergency_contact_mobile="+971552345678")

    response = update_profile(user, emergencyContactName="", emergencyContactMobile="")

    assert response.json()["emergencyContactMobile"] == ""


def test_refused_update_changes_nothing(resident):
    update_profile(resident, fullName="Layla Saleh", emergencyContactName="Samir")

    assert ApiClient(resident).get("/me").json()["fullName"] == "Layla Haddad"
