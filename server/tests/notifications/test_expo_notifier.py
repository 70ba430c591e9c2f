import json
import time

import pytest

from fareej.notifications import expo_notifier
from fareej.notifications.expo_notifier import ExpoNotifier
from fareej.notifications.notifier import PushMessage


def build_messages(count):
    return [PushMessage(f"token-{index}", "Title", "Body", "/news") for index in range(count)]


def send_message(base_url, title="Water off", body="From 10 to 12."):
    return ExpoNotifier(base_url).send("token-0", title, body, "/news")


def test_message_has_the_documented_fields(push_service):
    send_message(push_service.base_url)

    assert push_service.accepted_messages == [
        {
            "to": "token-0",
            "title": "Water off",
            "body": "From 10 to 12.",
            "data": {"route": "/news"},
            "sound": "default",
            "priority": "high",
            "channelId": "default",
        }
    ]


def test_access_token_is_sent_as_a_bearer_token(push_service, settings):
    settings.EXPO_ACCESS_TOKEN = "secret"

    send_message(push_service.base_url)

    assert push_service.requests[0].headers["Authorization"] == "Bearer secret"


@pytest.mark.parametrize(
    "text", ["🎉" * 5000, "\N{ARABIC SHADDA}" * 5000], ids=["emoji", "combining marks"]
)
def test_long_text_fits_4096_bytes(push_service, text):
    send_message(push_service.base_url, title=text, body=text)

    payload = json.dumps(push_service.accepted_messages[0], ensure_ascii=False)
    assert len(payload.encode()) <= 4096


def test_request_holds_at_most_100_messages(push_service):
    ExpoNotifier(push_service.base_url).send_batch(build_messages(250))

    assert [len(request.get_json()) for request in push_service.requests] == [100, 100, 50]


def test_rate_is_at_most_600_messages_a_second(push_service):
    start_time = time.monotonic()

    ExpoNotifier(push_service.base_url).send_batch(build_messages(301))

    assert time.monotonic() - start_time >= 0.5


@pytest.mark.parametrize(
    ("error_code", "expected_status"),
    [
        ("DeviceNotRegistered", "dead_token"),
        ("MessageRateExceeded", "retry"),
        ("MessageTooBig", "rejected"),
        ("InvalidCredentials", "rejected"),
    ],
)
def test_error_ticket_decides_the_result(push_service, error_code, expected_status):
    push_service.ticket_errors_by_token["token-0"] = error_code

    assert send_message(push_service.base_url).status == expected_status


@pytest.mark.parametrize(
    ("http_status", "expected_status"),
    [(400, "rejected"), (401, "retry"), (429, "retry"), (503, "retry")],
)
def test_failed_request_decides_the_result(push_service, http_status, expected_status):
    push_service.failure_status = http_status

    assert send_message(push_service.base_url).status == expected_status


def test_token_of_another_project_does_not_block_its_batch(push_service):
    push_service.other_project_tokens.add("token-2")

    results = ExpoNotifier(push_service.base_url).send_batch(build_messages(5))

    assert [result.status for result in results] == ["accepted"] * 5


def test_response_that_is_not_json_is_retried(httpserver):
    httpserver.expect_request("/push/send").respond_with_data("<html>Maintenance</html>")

    assert send_message(httpserver.url_for("/push")).status == "retry"


def test_refused_connection_is_retried(closed_port):
    assert send_message(f"http://127.0.0.1:{closed_port}").status == "retry"


def test_timeout_is_retried(unresponsive_port, monkeypatch):
    monkeypatch.setattr(expo_notifier, "TIMEOUT_SECONDS", 0.1)

    assert send_message(f"http://127.0.0.1:{unresponsive_port}").status == "retry"
