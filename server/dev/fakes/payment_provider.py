"""A payment provider with no network calls. Its signed events go to the real webhook."""

import json
import time
from threading import Timer
from typing import Any
from uuid import UUID, uuid4

import requests
import stripe
from django.conf import settings
from django.core.cache import cache
from django.http import HttpRequest, JsonResponse
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from fareej.payments.models import Payment
from fareej.payments.provider import PaymentSession, SessionStatus
from fareej.payments.stripe_provider import StripeProvider

DECLINE_MESSAGE = "Your card was declined."
# Each test card's events, as the delay in seconds and the event type.
TEST_CARD_EVENTS = {
    "succeeds": [(1, "succeeded")],
    "declined": [(0, "payment_failed")],
    "confirms_late": [(0, "processing"), (75, "succeeded")],
    "fails_late": [(0, "processing"), (5, "payment_failed")],
}


class FakePaymentProvider(StripeProvider):
    """Keeps each payment's status in the cache, and inherits the real event verification."""

    def create_payment(self, *, charge_id: UUID, amount: int, description: str) -> PaymentSession:
        return self.get_payment(f"pi_{uuid4().hex}")

    def get_payment(self, provider_ref: str) -> PaymentSession:
        return PaymentSession(
            provider_ref=provider_ref,
            client_secret=f"{provider_ref}_secret",
            publishable_key=settings.STRIPE_PUBLISHABLE_KEY,
            status=get_session_status(provider_ref),
        )

    def cancel_payment(self, provider_ref: str) -> bool:
        if get_session_status(provider_ref) == "submitted":
            return False
        set_session_status(provider_ref, "cancelled")
        return True


def get_session_status(provider_ref: str) -> SessionStatus:
    status: SessionStatus = cache.get(f"payment:{provider_ref}", "open")
    return status


def set_session_status(provider_ref: str, status: SessionStatus) -> None:
    cache.set(f"payment:{provider_ref}", status, timeout=None)


def build_event(payment: Payment, event_type: str, **intent_overrides: Any) -> dict[str, Any]:
    """Return the provider's `payment_intent.<event_type>` event for `payment`."""
    card_error = {"type": "card_error", "code": "card_declined", "message": DECLINE_MESSAGE}
    intent = {
        "id": payment.provider_ref,
        "object": "payment_intent",
        "amount": payment.amount,
        "amount_received": payment.amount if event_type == "succeeded" else 0,
        "currency": "aed",
        "last_payment_error": card_error if event_type == "payment_failed" else None,
    }
    return {
        "id": f"evt_{uuid4().hex}",
        "object": "event",
        "type": f"payment_intent.{event_type}",
        "created": int(time.time()),
        "data": {"object": intent | intent_overrides},
    }


def build_signature_headers(body: str) -> dict[str, str]:
    signature = stripe.WebhookSignature.generate_signature_header(
        body, settings.STRIPE_WEBHOOK_SECRET
    )
    return {"Stripe-Signature": signature}


def emit_event(webhook_url: str, payment: Payment, event_type: str) -> None:
    body = json.dumps(build_event(payment, event_type))
    headers = {"Content-Type": "application/json", **build_signature_headers(body)}
    requests.post(webhook_url, data=body, headers=headers, timeout=15).raise_for_status()


@csrf_exempt
@require_POST
def confirm_payment(request: HttpRequest, provider_ref: str) -> JsonResponse:
    """Pay with the test card that the body names, as the provider's sheet would."""
    card = json.loads(request.body)["card"]
    if get_session_status(provider_ref) != "open":
        return JsonResponse({"declineMessage": "This payment is no longer open."})
    payment = Payment.objects.get(provider_ref=provider_ref)
    events = TEST_CARD_EVENTS[card]
    if events[-1][1] == "succeeded":
        set_session_status(provider_ref, "submitted")
    webhook_url = request.build_absolute_uri(reverse("payment-webhook"))
    for delay_seconds, event_type in events:
        timer = Timer(delay_seconds, emit_event, [webhook_url, payment, event_type])
        timer.daemon = True
        timer.start()
    return JsonResponse({"declineMessage": DECLINE_MESSAGE if card == "declined" else None})
