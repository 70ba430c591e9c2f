from datetime import timedelta

import pytest

from fareej.accounts.models import User
from fareej.notifications.models import PushDevice
from tests.accounts.helpers import get_me, refresh_session, sign_in
from tests.helpers import ApiClient


@pytest.fixture
def session(issuer):
    return sign_in().json()


def sign_out(session, **body):
    return ApiClient().post("/auth/sign-out", {"refresh": session["refresh"], **body})


def test_request_without_a_token_is_unauthorized():
    assert ApiClient().get("/me").status_code == 401


def test_access_token_expires_after_15_minutes(session, clock):
    clock.shift(timedelta(minutes=16))

    assert get_me(session["access"]).json()["code"] == "not_signed_in"


def test_refresh_gives_a_working_access_token(session, clock):
    clock.shift(timedelta(days=30))

    assert get_me(refresh_session(session).json()["access"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(session):
    refresh_session(session)

    assert refresh_session(session).status_code == 200


def test_refresh_token_expires_after_180_days(session, clock):
    clock.shift(timedelta(days=181))

    assert refresh_session(session).status_code == 401


def test_refresh_token_is_not_an_access_token(session):
    assert get_me(session["refresh"]).status_code == 401


def test_deactivated_account_cannot_refresh(session):
    User.objects.update(is_active=False)

    assert refresh_session(session).status_code == 401


def test_sign_out_revokes_the_refresh_token(session):
    sign_out(session)

    assert refresh_session(session).status_code == 401


def test_sign_out_keeps_the_session_of_another_device(session):
    other_session = sign_in().json()

    sign_out(session)

    assert refresh_session(other_session).status_code == 200


def test_sign_out_removes_only_that_devices_push_token(session):
    user = User.objects.get()
    user.push_devices.create(token="phone")
    user.push_devices.create(token="tablet")

    sign_out(session, pushToken="phone")

    assert PushDevice.objects.get().token == "tablet"


def test_repeated_sign_out_succeeds(session):
    sign_out(session)

    assert sign_out(session).status_code == 204


def test_sign_out_accepts_an_empty_push_token(session):
    assert sign_out(session, pushToken="").status_code == 204
