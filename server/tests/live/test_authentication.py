from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from dev.factories.people import create_user
from fareej.live import consumers
from tests.live.helpers import collect_first_events

pytestmark = pytest.mark.django_db(transaction=True)


def test_access_token_is_answered_with_ready(resident):
    assert collect_first_events(str(AccessToken.for_user(resident))) == ["ready"]


@pytest.mark.parametrize("first_message", ["", "not a token"])
def test_malformed_token_closes_the_socket(first_message):
    assert collect_first_events(first_message) == ["closed 4401"]


def test_refresh_token_closes_the_socket(resident):
    assert collect_first_events(str(RefreshToken.for_user(resident))) == ["closed 4401"]


def test_expired_token_closes_the_socket(resident, clock):
    token = str(AccessToken.for_user(resident))
    clock.shift(timedelta(minutes=16))

    assert collect_first_events(token) == ["closed 4401"]


def test_deactivated_accounts_token_closes_the_socket():
    user = create_user()
    token = str(AccessToken.for_user(user))
    user.is_active = False
    user.save()

    assert collect_first_events(token) == ["closed 4401"]


def test_socket_without_a_token_is_closed_after_the_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert collect_first_events(None) == ["closed 4401"]


def test_socket_is_closed_when_its_token_expires(resident, clock):
    token = AccessToken.for_user(resident)
    clock.move_to(token["exp"] - 1, tick=False)

    assert sorted(collect_first_events(str(token), 2)) == ["closed 4401", "ready"]
