from datetime import timedelta

import pytest
from django.core.management import call_command
from django.test import Client

from dev.factories.media import create_photo
from fareej.communities.models import Community
from fareej.media.models import MediaContext
from tests.back_office.helpers import PASSWORD, UNIT_VALUES, get_form_errors, read_photo
from tests.helpers import ApiClient, get_values

PAGES = [
    "/admin/",
    "/admin/accounts/user/",
    "/admin/amenities/amenity/",
    "/admin/amenities/amenity/add/",
    "/admin/communities/community/",
    "/admin/communities/community/add/",
    "/admin/communities/unit/",
    "/admin/communities/unit/add/",
    "/admin/feedback/feedback/",
    "/admin/payments/charge/",
    "/admin/payments/payment/",
    "/admin/payments/refund/",
]


def sign_in(client, password, *, forwarded_for="192.0.2.1"):
    return client.post(
        "/admin/login/?next=/admin/",
        {"username": "admin", "password": password},
        headers={"X-Forwarded-For": forwarded_for},
    )


@pytest.fixture
def _exhaust_attempts(client, administrator):
    for _ in range(20):
        sign_in(client, "wrong")


def test_empty_database_gets_its_first_listed_unit(client, monkeypatch, prospect):
    """Follows "First listing" in docs/back-office.md."""
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", auth_subject="admin", interactive=False)
    sign_in(client, PASSWORD)
    client.post("/admin/communities/community/add/", {"name": "Creek", "lat": 25.2, "lng": 55.3})
    values = {"community": Community.objects.get().id, "new_photos": [read_photo("studio-1")]}
    client.post("/admin/communities/unit/add/", UNIT_VALUES | values)

    listing = ApiClient(prospect).get("/units")

    assert get_values(listing, "annualRent") == [7_000_001]
    [cover_key] = get_values(listing, "coverKey")
    assert ApiClient(prospect).get(f"/media/{cover_key}").status_code == 200


@pytest.mark.parametrize("path", PAGES)
def test_administrator_opens_page(browser, lease, path):
    assert browser.get(path).status_code == 200


def test_community_staff_are_sent_to_sign_in(client, staff, resident):
    client.force_login(staff)
    person_path = f"/admin/accounts/user/{resident.id}/"

    for path in [*PAGES, person_path, f"{person_path}tenancy/"]:
        assert client.get(path).url == f"/admin/login/?next={path}"


@pytest.mark.parametrize(
    "path", ["auth/group", "socialaccount/socialapp", "token_blacklist/outstandingtoken"]
)
def test_library_models_have_no_page(browser, path):
    assert browser.get(f"/admin/{path}/").status_code == 404


def test_photo_needs_a_session():
    photo = create_photo("studio-1", MediaContext.UNIT)

    assert Client().get(f"/admin/photos/{photo.id}").status_code == 302


def test_photo_route_serves_no_document(browser):
    passport = create_photo("studio-1", MediaContext.DOCUMENT)

    assert browser.get(f"/admin/photos/{passport.id}").status_code == 404


@pytest.mark.usefixtures("_exhaust_attempts")
class TestAfterTwentySignInAttempts:
    def test_correct_password_is_refused(self, client):
        assert get_form_errors(sign_in(client, PASSWORD)) == {
            "__all__": "That's a lot of attempts. Please try again in an hour."
        }

    def test_address_that_the_client_adds_is_ignored(self, client):
        response = sign_in(client, PASSWORD, forwarded_for="192.0.2.2, 192.0.2.1")

        assert response.status_code == 200

    def test_another_address_signs_in(self, client):
        assert sign_in(client, PASSWORD, forwarded_for="192.0.2.2").url == "/admin/"

    def test_same_address_signs_in_an_hour_later(self, client, clock):
        clock.shift(timedelta(minutes=61))

        assert sign_in(client, PASSWORD).url == "/admin/"
