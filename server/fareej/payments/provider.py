"""The interface to the payment provider. `settings.PAYMENT_PROVIDER` names the implementation."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

CURRENCY = "AED"
# The smallest amount, in fils, that the provider collects.
MIN_PAYMENT_AMOUNT = 200

# "submitted": the payer has confirmed the payment, and it is processing or has succeeded.
SessionStatus = Literal["open", "submitted", "cancelled"]
EventKind = Literal["processing", "succeeded", "failed", "cancelled"]


@dataclass(frozen=True)
class PaymentSession:
    """What the app needs to open the payment sheet."""

    provider_ref: str
    client_secret: str
    publishable_key: str
    status: SessionStatus


@dataclass(frozen=True)
class PaymentEvent:
    id: str
    kind: EventKind
    provider_ref: str
    occurred_at: datetime
    amount_received: int
    # An upper-case ISO 4217 code.
    currency: str
    # Written for the payer. It can be empty.
    failure_message: str


class PaymentProviderError(Exception):
    """The provider failed, refused the request or timed out."""


class UnsupportedAmountError(PaymentProviderError):
    """The amount is outside the provider's limits."""


class InvalidEventError(Exception):
    """The webhook request is unreadable or is not signed by the provider."""


class PaymentProvider(ABC):
    """A method that calls the provider raises PaymentProviderError on a failure."""

    @abstractmethod
    def create_payment(self, *, charge_id: UUID, amount: int, description: str) -> PaymentSession:
        """Create a payment of `amount` fils."""

    @abstractmethod
    def get_payment(self, provider_ref: str) -> PaymentSession:
        """Return the payment as the provider has it now."""

    @abstractmethod
    def cancel_payment(self, provider_ref: str) -> bool:
        """Return whether the payment is now cancelled. A submitted payment is not."""

    @abstractmethod
    def parse_event(self, *, body: bytes, headers: Mapping[str, str]) -> PaymentEvent | None:
        """Verify a webhook request, or raise InvalidEventError. Return None for other events."""


def get_payment_provider() -> PaymentProvider:
    provider: PaymentProvider = import_string(settings.PAYMENT_PROVIDER)()
    return provider
