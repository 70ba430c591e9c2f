"""The interface to the push service. `settings.NOTIFIER` names the implementation."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import Literal

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    route: str


@dataclass(frozen=True)
class PushResult:
    status: Literal["accepted", "dead_token", "retry", "rejected"]
    receipt_id: str = ""


class NotifierError(Exception):
    """The push service did not process the request."""


class Notifier(ABC):
    def send(self, token: str, title: str, body: str, route: str) -> PushResult:
        return self.send_batch([PushMessage(token, title, body, route)])[0]

    @abstractmethod
    def send_batch(self, messages: list[PushMessage]) -> list[PushResult]:
        """Return one result per message, in order. A failed request gives "retry" results."""

    @abstractmethod
    def find_dead_receipts(self, receipt_ids: list[str]) -> set[str]:
        """Return the ids whose device is no longer registered, or raise NotifierError."""


def get_notifier() -> Notifier:
    notifier: Notifier = import_string(settings.NOTIFIER)()
    return notifier
