"""The real provider, against a loopback server that answers as Stripe's API does."""

from threading import Event
from time import monotonic
from urllib.parse import parse_qsl

import pytest
from werkzeug import Response

from dev.factories.payments import create_payment
from fareej.payments.provider import PaymentProviderError
from fareej.payments.stripe_provider import StripeProvider
from tests.payments.helpers import start_payment

INTENT = {
    "id": "pi_1",
    "object": "payment_intent",
    "client_secret": "pi_1_secret_2",
    "status": "requires_payment_method",
}


@pytest.fixture(autouse=True)
def _use_loopback_server(settings, httpserver):
    settings.PAYMENT_PROVIDER = "fareej.payments.stripe_provider.StripeProvider"
    settings.STRIPE_API_URL = httpserver.url_for("").rstrip("/")


def expect_creation(httpserver):
    return httpserver.expect_request("/v1/payment_intents", method="POST")


def expect_cancellation(httpserver):
    return httpserver.expect_request("/v1/payment_intents/pi_1/cancel", method="POST")


def serve_intent(httpserver, status):
    handler = httpserver.expect_request("/v1/payment_intents/pi_1", method="GET")
    handler.respond_with_json(INTENT | {"status": status})


def build_error(code):
    return {"error": {"type": "invalid_request_error", "code": code, "message": "Refused."}}


def test_creation_sends_the_amount_in_fils(httpserver, charge):
    expect_creation(httpserver).respond_with_json(INTENT)

    start_payment(charge)

    request, _ = httpserver.log[0]
    assert dict(parse_qsl(request.get_data(as_text=True))) == {
        "amount": "8000",
        "currency": "aed",
        "description": "Replacement key, B-1204, Creek Residences",
        "metadata[charge_id]": str(charge.id),
        "automatic_payment_methods[enabled]": "true",
    }


def test_creation_authenticates_with_the_secret_key(httpserver, charge):
    expect_creation(httpserver).respond_with_json(INTENT)

    start_payment(charge)

    request, _ = httpserver.log[0]
    assert request.headers["Authorization"] == "Bearer sk_test_development"


def test_creation_returns_the_client_secret(httpserver, charge):
    expect_creation(httpserver).respond_with_json(INTENT)

    assert start_payment(charge).json()["clientSecret"] == "pi_1_secret_2"


@pytest.mark.parametrize(
    ("intent_status", "expected_status"),
    [
        ("requires_payment_method", "open"),
        ("requires_action", "open"),
        ("processing", "submitted"),
        ("succeeded", "submitted"),
        ("canceled", "cancelled"),
    ],
)
def test_intent_status_becomes_a_session_status(httpserver, intent_status, expected_status):
    serve_intent(httpserver, intent_status)

    assert StripeProvider().get_payment("pi_1").status == expected_status


@pytest.mark.parametrize("status_code", [401, 429, 500, 503])
def test_provider_error_gives_a_clear_error_and_no_payment(httpserver, charge, status_code):
    expect_creation(httpserver).respond_with_json({"error": {"type": "api_error"}}, status_code)

    response = start_payment(charge)

    assert (response.status_code, response.json()["code"]) == (503, "payment_provider_unavailable")
    assert not charge.payments.exists()


def test_response_that_is_not_json_gives_a_clear_error(httpserver, charge):
    expect_creation(httpserver).respond_with_data("<html>Bad gateway</html>", 502)

    assert start_payment(charge).json()["code"] == "payment_provider_unavailable"


def test_failure_to_resume_opens_no_second_payment(httpserver, charge):
    create_payment(charge, provider_ref="pi_1")
    httpserver.expect_request("/v1/payment_intents/pi_1").respond_with_json({"error": {}}, 500)

    response = start_payment(charge)

    assert (response.status_code, charge.payments.count()) == (503, 1)


def test_stalled_provider_gives_a_clear_error_inside_the_app_timeout(httpserver, charge):
    is_finished = Event()

    def stall_response(request):
        is_finished.wait(timeout=30)
        return Response()

    expect_creation(httpserver).respond_with_handler(stall_response)
    start_time = monotonic()

    response = start_payment(charge)

    elapsed_seconds = monotonic() - start_time
    is_finished.set()
    assert response.json()["code"] == "payment_provider_unavailable"
    assert elapsed_seconds < 15


@pytest.mark.parametrize("code", ["amount_too_small", "amount_too_large"])
def test_amount_outside_the_limits_is_explained(httpserver, charge, code):
    expect_creation(httpserver).respond_with_json(build_error(code), 400)

    assert start_payment(charge).json()["code"] == "unsupported_amount"


def test_cancellation_cancels_the_intent(httpserver):
    expect_cancellation(httpserver).respond_with_json(INTENT | {"status": "canceled"})

    assert StripeProvider().cancel_payment("pi_1") is True


@pytest.mark.parametrize(("status", "expected_result"), [("canceled", True), ("succeeded", False)])
def test_refused_cancellation_reports_the_current_state(httpserver, status, expected_result):
    error = build_error("payment_intent_unexpected_state")
    expect_cancellation(httpserver).respond_with_json(error, 400)
    serve_intent(httpserver, status)

    assert StripeProvider().cancel_payment("pi_1") is expected_result


def test_cancellation_of_an_unknown_intent_is_an_error(httpserver):
    expect_cancellation(httpserver).respond_with_json(build_error("resource_missing"), 404)

    with pytest.raises(PaymentProviderError):
        StripeProvider().cancel_payment("pi_1")
