"""Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/"""

import logging
import time
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings

from fareej.notifications.notifier import Notifier, NotifierError, PushMessage, PushResult

logger = logging.getLogger(__name__)

BASE_URL = "https://exp.host/--/api/v2/push"
TIMEOUT_SECONDS = 10
MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
# At 4 bytes a code point, both fit the 4,096-byte payload limit.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 400
ANDROID_CHANNEL_ID = "default"


class MalformedRequestError(NotifierError):
    """The service answered HTTP 400, so the same request can never succeed."""


class ExpoNotifier(Notifier):
    def __init__(self, base_url: str = BASE_URL) -> None:
        self.base_url = base_url
        self.next_send_time = 0.0
        self.session = requests.Session()
        if settings.EXPO_ACCESS_TOKEN:
            self.session.headers["Authorization"] = f"Bearer {settings.EXPO_ACCESS_TOKEN}"

    def send_batch(self, messages: list[PushMessage]) -> list[PushResult]:
        results = []
        for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            results += self._send_chunk(messages[start : start + MAX_MESSAGES_PER_REQUEST])
        return results

    def find_dead_receipts(self, receipt_ids: list[str]) -> set[str]:
        receipts = self._post_json("getReceipts", {"ids": receipt_ids})
        return {
            receipt_id
            for receipt_id, receipt in receipts.items()
            if _parse_result(receipt).status == "dead_token"
        }

    def _send_chunk(self, messages: list[PushMessage]) -> list[PushResult]:
        time.sleep(max(0, self.next_send_time - time.monotonic()))
        self.next_send_time = time.monotonic() + len(messages) / MAX_MESSAGES_PER_SECOND
        try:
            tickets = self._post_json("send", [_build_payload(message) for message in messages])
        except MalformedRequestError:
            return self._isolate_malformed_messages(messages)
        except NotifierError as error:
            logger.warning("Push request for %d messages failed: %s", len(messages), error)
            return [PushResult("retry")] * len(messages)
        return [_parse_result(ticket) for ticket in tickets]

    def _isolate_malformed_messages(self, messages: list[PushMessage]) -> list[PushResult]:
        """Bisect `messages`: one token of another Expo project fails the whole request."""
        if len(messages) == 1:
            logger.warning("Push service refused a single message with HTTP 400")
            return [PushResult("rejected")]
        middle = len(messages) // 2
        return self._send_chunk(messages[:middle]) + self._send_chunk(messages[middle:])

    def _post_json(self, path: str, payload: Any) -> Any:
        try:
            response = self.session.post(
                f"{self.base_url}/{path}", json=payload, timeout=TIMEOUT_SECONDS
            )
            if response.status_code == HTTPStatus.BAD_REQUEST:
                raise MalformedRequestError(f"HTTP 400 from {path}")
            response.raise_for_status()
            return response.json()["data"]
        except (requests.RequestException, KeyError) as error:
            raise NotifierError(repr(error)) from error


def _build_payload(message: PushMessage) -> dict[str, Any]:
    return {
        "to": message.token,
        "title": _truncate_text(message.title, MAX_TITLE_LENGTH),
        "body": _truncate_text(message.body, MAX_BODY_LENGTH),
        "data": {"route": message.route},
        "sound": "default",
        "priority": "high",
        "channelId": ANDROID_CHANNEL_ID,
    }


def _truncate_text(text: str, max_length: int) -> str:
    """Count code points. Django's `Truncator` skips combining marks, so it bounds no byte size."""
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def _parse_result(ticket: dict[str, Any]) -> PushResult:
    """Read a push ticket or a push receipt, which have the same error shape."""
    if ticket["status"] == "ok":
        return PushResult("accepted", ticket.get("id", ""))
    error_code = ticket.get("details", {}).get("error")
    if error_code == "DeviceNotRegistered":
        return PushResult("dead_token")
    logger.warning("Push service refused a message with error %s", error_code)
    return PushResult("retry" if error_code == "MessageRateExceeded" else "rejected")
