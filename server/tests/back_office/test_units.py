import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from dev.factories.homes import create_lease, create_unit
from dev.factories.media import create_photo
from fareej.back_office.services.units import save_unit
from fareej.communities.models import Unit
from fareej.media.models import MediaContext, MediaFile
from tests.back_office.helpers import UNIT_VALUES, get_form_errors, read_photo


@pytest.fixture
def photo_keys():
    return [create_photo(name, MediaContext.UNIT).id for name in ("studio-1", "kitchen-1")]


@pytest.fixture
def unit(community, photo_keys):
    return create_unit(community, photo_keys=photo_keys)


def add_unit(browser, community, **values):
    values["community"] = community.id
    return browser.post("/admin/communities/unit/add/", UNIT_VALUES | values)


def edit_unit(browser, unit, **values):
    response = browser.post(f"/admin/communities/unit/{unit.id}/change/", UNIT_VALUES | values)
    unit.refresh_from_db()
    return response


def get_attached_keys():
    return set(MediaFile.objects.filter(is_attached=True).values_list("id", flat=True))


@pytest.mark.parametrize("text", ["70000.01", "70,000.01", " AED ٧٠٬٠٠٠٫٠١ "])
def test_rent_is_typed_in_aed(browser, community, text):
    add_unit(browser, community, annual_rent=text)

    assert Unit.objects.get().annual_rent == 7_000_001


def test_stored_rent_is_shown_in_aed(browser, unit):
    assert 'value="120,000.00"' in browser.get(f"/admin/communities/unit/{unit.id}/change/").text


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("annual_rent", "70k", "Enter an amount in AED, such as 1,250.50."),
        ("annual_rent", "0", "Enter at least AED 1,000.00."),
        ("annual_rent", "", "This field is required."),
        ("max_instalments", 13, "Ensure this value is less than or equal to 12."),
        ("code", "b-1204", "This community already has a unit with this code."),
    ],
)
def test_bad_value_is_reported_at_its_field(browser, community, unit, field, value, message):
    response = add_unit(browser, community, **{field: value})

    assert get_form_errors(response) == {field: message}
    assert Unit.objects.count() == 1


def test_status_and_community_cannot_be_edited(browser, lease, community, other_community):
    edit_unit(browser, lease.unit, status="available", community=other_community.id)

    assert (lease.unit.status, lease.unit.community) == ("occupied", community)


def test_edit_keeps_a_reservation_made_after_the_unit_was_read(administrator, unit):
    create_lease(Unit.objects.get(), status="applied")

    save_unit(administrator=administrator, unit=unit, new_photo_keys=[])

    assert Unit.objects.get().status == "reserved"


def test_new_rent_leaves_the_lease_unchanged(browser, lease):
    edit_unit(browser, lease.unit, annual_rent="130,000")
    lease.refresh_from_db()

    assert (lease.unit.annual_rent, lease.annual_rent) == (130_000_00, 120_000_00)


def test_photos_keep_the_submitted_order(browser, unit, photo_keys):
    edit_unit(browser, unit, photo_keys=photo_keys[::-1])

    assert unit.photo_keys == photo_keys[::-1]


def test_uploads_follow_the_existing_photos(browser, unit, photo_keys):
    uploads = [read_photo("bedroom-1"), read_photo("balcony-1")]

    edit_unit(browser, unit, photo_keys=photo_keys, new_photos=uploads)

    assert [MediaFile.objects.get(id=key).name for key in unit.photo_keys] == [
        "studio-1.jpg",
        "kitchen-1.jpg",
        "bedroom-1.jpg",
        "balcony-1.jpg",
    ]


def test_removed_photos_are_released(browser, unit):
    edit_unit(browser, unit, photo_keys=[])

    assert (unit.photo_keys, get_attached_keys()) == ([], set())


def test_removed_photo_stays_while_another_unit_shows_it(browser, community, unit, photo_keys):
    create_unit(community, photo_keys=photo_keys[:1])

    edit_unit(browser, unit, photo_keys=[])

    assert get_attached_keys() == {photo_keys[0]}


def test_another_file_cannot_become_a_photo(browser, unit):
    passport = create_photo("studio-1", MediaContext.DOCUMENT)

    edit_unit(browser, unit, photo_keys=[passport.id])

    assert unit.photo_keys == []


def test_pdf_is_refused_by_name(browser, community):
    upload = SimpleUploadedFile("plan.pdf", b"%PDF-1.7 %%EOF")

    response = add_unit(browser, community, new_photos=[upload])

    assert get_form_errors(response) == {"new_photos": "plan.pdf: Choose a JPG or PNG photo."}


def test_thirteenth_photo_is_refused(browser, unit, photo_keys):
    uploads = [read_photo("studio-1") for _ in range(11)]

    response = edit_unit(browser, unit, photo_keys=photo_keys, new_photos=uploads)

    assert get_form_errors(response) == {"new_photos": "A unit can have up to 12 photos."}


def test_deleting_a_unit_releases_its_photos(browser, unit):
    browser.post(f"/admin/communities/unit/{unit.id}/delete/", {"post": "yes"})

    assert (Unit.objects.count(), get_attached_keys()) == (0, set())


def test_unit_with_a_lease_cannot_be_deleted(browser, lease):
    browser.post(f"/admin/communities/unit/{lease.unit_id}/delete/", {"post": "yes"})

    assert Unit.objects.count() == 1
