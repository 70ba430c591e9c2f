import json

from dev.fakes.payment_provider import build_event, build_signature_headers
from tests.helpers import ApiClient


def post_event(event):
    body = json.dumps(event)
    return post_webhook(body, build_signature_headers(body))


def post_webhook(body, headers):
    return ApiClient().post(
        "/webhooks/payments", body, content_type="application/json", headers=headers
    )


def send_event(payment, event_type, **intent_overrides):
    return post_event(build_event(payment, event_type, **intent_overrides))


def start_payment(charge):
    return ApiClient(charge.lease.user).post(f"/charges/{charge.id}/pay")


def get_charge(charge):
    return ApiClient(charge.lease.user).get(f"/charges/{charge.id}").json()
