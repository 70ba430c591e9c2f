import pytest

from dev.factories.documents import create_document, upload_specimen
from dev.factories.homes import create_lease, create_resident, create_unit
from dev.factories.media import create_photo
from dev.factories.people import create_staff
from fareej.media.models import MediaContext
from tests.helpers import ApiClient
from tests.media.helpers import download_file


@pytest.fixture
def get_downloaders(community, other_community, resident, prospect, staff):
    """Return a function that names the users who can download a file."""
    users = {
        "resident": resident,
        "neighbour": create_resident(community),
        "other_resident": create_resident(other_community),
        "prospect": prospect,
        "staff": staff,
        "other_staff": create_staff(other_community),
        "anonymous": None,
    }
    return lambda media_file: {
        name
        for name, user in users.items()
        if download_file(user, media_file.id).status_code == 200
    }


@pytest.mark.parametrize("context", [MediaContext.UNIT, MediaContext.AMENITY])
def test_listing_photo_is_for_any_signed_in_user(get_downloaders, community, context):
    photo = create_photo("kitchen-1", context, community=community)

    assert get_downloaders(photo) == {
        "resident",
        "neighbour",
        "other_resident",
        "prospect",
        "staff",
        "other_staff",
    }


def test_news_cover_is_for_its_audience_and_staff(get_downloaders, community):
    cover = create_photo("event-run", MediaContext.ANNOUNCEMENT, community=community)

    assert get_downloaders(cover) == {"resident", "neighbour", "staff"}


def test_ticket_photo_is_for_its_owner_and_staff(get_downloaders, community, resident):
    photo = create_photo("kitchen-1", MediaContext.TICKET, uploader=resident, community=community)

    assert get_downloaders(photo) == {"resident", "staff"}


def test_document_is_for_its_owner_and_staff(get_downloaders, resident):
    assert get_downloaders(create_document(resident).file) == {"resident", "staff"}


def test_unattached_file_is_for_its_uploader(get_downloaders, resident):
    assert get_downloaders(upload_specimen(resident)) == {"resident"}


def test_staff_cannot_download_a_former_residents_document(community, staff):
    lease = create_lease(create_unit(community), status="ended")

    assert download_file(staff, create_document(lease.user).file_id).status_code == 404


def test_removed_assignment_takes_effect_on_the_next_request(resident, staff):
    document = create_document(resident)
    staff.assignments.all().delete()

    assert download_file(staff, document.file_id).status_code == 404


def test_download_is_not_for_shared_caches(resident):
    response = download_file(resident, upload_specimen(resident).id)

    assert response["Cache-Control"] == "private, max-age=86400"


def test_download_accepts_an_image_loaders_accept_header(resident):
    file_key = upload_specimen(resident).id

    response = ApiClient(resident).get(f"/media/{file_key}", headers={"Accept": "image/*"})

    assert response.status_code == 200
