from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from fareej.core.health import record_heartbeat


def test_api_is_healthy_while_the_database_answers(client):
    response = client.get("/health/api")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize("path", ["/health/api", "/health/jobs"])
def test_check_fails_without_the_database(client, path):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get(path)

    assert response.status_code == 503


def test_check_is_not_redirected_to_https(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/health/api").status_code == 200


def test_jobs_are_healthy_after_a_heartbeat(client):
    record_heartbeat()

    assert client.get("/health/jobs").status_code == 200


def test_jobs_are_unhealthy_three_minutes_after_the_last_heartbeat(client, clock):
    record_heartbeat()
    clock.shift(timedelta(minutes=3, seconds=1))

    assert client.get("/health/jobs").status_code == 503
