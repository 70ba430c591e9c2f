import pytest

from fareej.amenities.models import Amenity
from tests.back_office.helpers import get_form_errors, read_photo
from tests.helpers import ApiClient

VALUES = {
    "name": "Padel court",
    "open_time": "08:00",
    "close_time": "14:00",
    "slot_minutes": 60,
    "gap_minutes": 60,
    "capacity": 1,
}


def add_amenity(browser, community, **values):
    values["community"] = community.id
    return browser.post("/admin/amenities/amenity/add/", VALUES | values)


def test_residents_can_download_the_photo_of_a_new_amenity(browser, community, resident):
    add_amenity(browser, community, new_photo=read_photo("amenity-padel"))

    response = ApiClient(resident).get(f"/media/{Amenity.objects.get().photo_key}")

    assert response.status_code == 200


def test_edit_keeps_the_photo(browser, community):
    add_amenity(browser, community, new_photo=read_photo("amenity-padel"))
    original = Amenity.objects.get()

    browser.post(f"/admin/amenities/amenity/{original.id}/change/", VALUES | {"capacity": 4})

    assert Amenity.objects.values_list("capacity", "photo_key").get() == (4, original.photo_key)


@pytest.mark.parametrize(
    ("slot_minutes", "message"),
    [
        (480, "No slot fits these hours."),
        (0, "Ensure this value is greater than or equal to 15."),
    ],
)
def test_bad_slot_length_is_reported_at_its_field(browser, community, slot_minutes, message):
    response = add_amenity(browser, community, slot_minutes=slot_minutes, gap_minutes=0)

    assert get_form_errors(response) == {"slot_minutes": message}
