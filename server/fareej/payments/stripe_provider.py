"""Stripe's PaymentIntents. The webhook endpoint must subscribe to the keys of `EVENT_KINDS`."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import UUID

import stripe
from django.conf import settings

from fareej.payments.provider import (
    CURRENCY,
    EventKind,
    InvalidEventError,
    PaymentEvent,
    PaymentProvider,
    PaymentProviderError,
    PaymentSession,
    SessionStatus,
    UnsupportedAmountError,
)

# One API request makes at most three calls, with no retries, inside the app's 15-second timeout.
CONNECT_TIMEOUT_SECONDS = 1.5
READ_TIMEOUT_SECONDS = 3

EVENT_KINDS: dict[str, EventKind] = {
    "payment_intent.processing": "processing",
    "payment_intent.succeeded": "succeeded",
    "payment_intent.payment_failed": "failed",
    "payment_intent.canceled": "cancelled",
}
# Each other status of an intent waits for the payer.
SESSION_STATUSES: dict[str, SessionStatus] = {
    "processing": "submitted",
    "succeeded": "submitted",
    "canceled": "cancelled",
}


class StripeProvider(PaymentProvider):
    def create_payment(self, *, charge_id: UUID, amount: int, description: str) -> PaymentSession:
        with _translate_errors():
            intent = self._create_client().v1.payment_intents.create(
                {
                    "amount": amount,
                    "currency": CURRENCY.lower(),
                    "description": description,
                    "metadata": {"charge_id": str(charge_id)},
                    "automatic_payment_methods": {"enabled": True},
                }
            )
        return _build_session(intent)

    def get_payment(self, provider_ref: str) -> PaymentSession:
        with _translate_errors():
            return _build_session(self._create_client().v1.payment_intents.retrieve(provider_ref))

    def cancel_payment(self, provider_ref: str) -> bool:
        with _translate_errors():
            try:
                self._create_client().v1.payment_intents.cancel(provider_ref)
            except stripe.InvalidRequestError as error:
                if error.code != "payment_intent_unexpected_state":
                    raise
                return self.get_payment(provider_ref).status == "cancelled"
        return True

    def parse_event(self, *, body: bytes, headers: Mapping[str, str]) -> PaymentEvent | None:
        try:
            event = stripe.Webhook.construct_event(
                body, headers.get("Stripe-Signature"), settings.STRIPE_WEBHOOK_SECRET
            )
        except (stripe.SignatureVerificationError, ValueError) as error:
            # The SDK's message can quote the end of the signing secret, so it is not passed on.
            raise InvalidEventError(type(error).__name__) from None
        if event.type not in EVENT_KINDS:
            return None
        intent = event.data.object
        assert isinstance(intent, stripe.PaymentIntent)
        return PaymentEvent(
            id=event.id,
            kind=EVENT_KINDS[event.type],
            provider_ref=intent.id,
            occurred_at=datetime.fromtimestamp(event.created, UTC),
            amount_received=intent.amount_received,
            currency=intent.currency.upper(),
            failure_message=_get_failure_message(intent),
        )

    def _create_client(self) -> stripe.StripeClient:
        return stripe.StripeClient(
            settings.STRIPE_SECRET_KEY,
            base_addresses={"api": settings.STRIPE_API_URL},
            max_network_retries=0,
            http_client=stripe.RequestsClient(
                timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
            ),
        )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        if error.code in ("amount_too_small", "amount_too_large"):
            raise UnsupportedAmountError(error.code) from error
        raise PaymentProviderError(
            f"{type(error).__name__}: status={error.http_status}, code={error.code}, "
            f"request_id={error.request_id}"
        ) from error


def _build_session(intent: stripe.PaymentIntent) -> PaymentSession:
    return PaymentSession(
        provider_ref=intent.id,
        client_secret=intent.client_secret or "",
        publishable_key=settings.STRIPE_PUBLISHABLE_KEY,
        status=SESSION_STATUSES.get(intent.status, "open"),
    )


def _get_failure_message(intent: stripe.PaymentIntent) -> str:
    """Return the message of a card error. Stripe writes other errors for developers."""
    error = intent.last_payment_error
    if error is None or error.type != "card_error":
        return ""
    return error.message or ""
