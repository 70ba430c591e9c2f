import json
from datetime import timedelta
from functools import partial

import pytest
import stripe

from dev.factories.payments import create_fee_charge, create_payment, pay_charge
from dev.fakes.payment_provider import build_event, build_signature_headers
from fareej.notifications.models import Channel
from fareej.payments.models import Payment, Receipt
from tests.helpers import get_mail_subjects, get_push_titles, get_queued_pushes, run_concurrently
from tests.payments.helpers import get_charge, post_event, post_webhook, send_event


@pytest.fixture
def void_payment(lease):
    return create_payment(create_fee_charge(lease, status="void"))


def test_success_pays_the_charge(charge, payment):
    send_event(payment, "succeeded")

    assert get_charge(charge)["status"] == "paid"


def test_receipts_are_numbered_in_order(lease):
    charges = [create_fee_charge(lease), create_fee_charge(lease)]
    for charge in charges:
        send_event(create_payment(charge), "succeeded")

    first, second = (int(get_charge(charge)["receiptNumber"][2:]) for charge in charges)

    assert second == first + 1


def test_receipt_number_has_six_digits():
    assert Receipt(id=4182).number == "R-004182"


def test_success_pushes_a_link_to_the_receipt(charge, payment, resident):
    send_event(payment, "succeeded")

    (push,) = get_queued_pushes(resident)
    assert (push.title, push.body, push.route) == (
        "Payment received",
        "Replacement key, AED 80.00. Thank you.",
        f"/charges/{charge.id}",
    )


def test_success_mails_the_receipt(charge, payment, resident):
    send_event(payment, "succeeded")

    assert (
        "Amount: AED 80.00\nFor: Replacement key\nHome: B-1204, Creek Residences\n"
        f"Date: 11 Jan 2027\nReceipt number: {charge.receipt.number}"
    ) in resident.notifications.get(channel=Channel.MAIL).body


def test_processing_event_marks_the_charge_processing(charge, payment):
    send_event(payment, "processing")

    assert get_charge(charge)["status"] == "processing"


def test_failure_returns_the_charge_to_due_with_a_message(charge, payment):
    send_event(payment, "processing")
    send_event(payment, "payment_failed")

    body = get_charge(charge)
    assert (body["status"], body["failureMessage"]) == ("due", "Your card was declined.")


def test_failure_marks_the_payment_failed(charge, payment):
    send_event(payment, "payment_failed")

    assert charge.payments.get().status == "failed"


def test_error_that_is_not_about_the_card_gets_a_general_message(charge, payment):
    error = {"type": "api_error", "message": "Internal detail."}

    send_event(payment, "payment_failed", last_payment_error=error)

    assert get_charge(charge)["failureMessage"] == "Your payment didn't go through."


def test_cancellation_returns_a_processing_charge_to_due(charge, payment):
    send_event(payment, "processing")
    send_event(payment, "canceled")

    assert get_charge(charge)["status"] == "due"


def test_failed_payment_can_still_succeed(charge, payment):
    send_event(payment, "payment_failed")
    send_event(payment, "succeeded")

    body = get_charge(charge)
    assert (body["status"], body["failureMessage"]) == ("paid", "")


@pytest.mark.parametrize("event_type", ["payment_failed", "processing", "canceled"])
def test_charge_stays_paid_after_a_later_event(charge, payment, clock, event_type):
    send_event(payment, "succeeded")
    clock.shift(timedelta(seconds=5))

    send_event(payment, event_type)

    assert (get_charge(charge)["status"], charge.payments.get().status) == ("paid", "succeeded")


@pytest.mark.parametrize("seconds_apart", [0, 5])
def test_processing_event_delivered_after_its_failure_is_ignored(charge, payment, seconds_apart):
    processing = build_event(payment, "processing")
    post_event(
        build_event(payment, "payment_failed") | {"created": processing["created"] + seconds_apart}
    )

    post_event(processing)

    assert get_charge(charge)["status"] == "due"


def test_failure_delivered_after_the_next_attempt_is_ignored(charge, payment, clock):
    failure = build_event(payment, "payment_failed")
    clock.shift(timedelta(seconds=30))
    send_event(payment, "processing")

    post_event(failure)

    assert get_charge(charge)["status"] == "processing"


def test_duplicated_failure_pushes_once(payment, resident):
    event = build_event(payment, "payment_failed")

    post_event(event)
    post_event(event)

    assert get_push_titles(resident) == ["Payment didn't go through"]


def test_two_success_events_for_one_payment_count_once(lease, payment, resident):
    send_event(payment, "succeeded")
    send_event(payment, "succeeded")

    assert get_push_titles(resident) == ["Payment received"]
    assert not lease.refunds.exists()


@pytest.mark.django_db(transaction=True)
def test_simultaneous_duplicates_make_one_payment_receipt_and_push(payment, resident):
    responses = run_concurrently([partial(post_event, build_event(payment, "succeeded"))] * 8)

    assert {response.status_code for response in responses} == {204}
    assert (Payment.objects.count(), Receipt.objects.count()) == (1, 1)
    assert get_push_titles(resident) == ["Payment received"]
    assert len(get_mail_subjects(resident)) == 1


@pytest.mark.parametrize(
    ("intent_overrides", "expected_reason"),
    [
        ({"amount_received": 7999}, "Expected 8000 AED, received 7999 AED (minor units)."),
        ({"currency": "usd"}, "Expected 8000 AED, received 8000 USD (minor units)."),
    ],
)
def test_wrong_amount_or_currency_is_flagged_and_not_paid(
    charge, payment, intent_overrides, expected_reason
):
    send_event(payment, "succeeded", **intent_overrides)

    payment.refresh_from_db()
    assert get_charge(charge)["status"] == "due"
    assert (payment.status, payment.flag_reason) == ("mismatched", expected_reason)


def test_success_on_a_void_charge_is_recorded(void_payment):
    send_event(void_payment, "succeeded")

    void_payment.refresh_from_db()
    assert (void_payment.status, get_charge(void_payment.charge)["status"]) == ("succeeded", "void")


def test_success_on_a_void_charge_is_flagged_for_refund(void_payment):
    send_event(void_payment, "succeeded")

    (refund,) = get_charge(void_payment.charge)["refunds"]
    assert (refund["amount"], refund["sentAt"]) == (8000, None)


def test_success_on_a_void_charge_tells_the_payer(void_payment, resident):
    send_event(void_payment, "succeeded")

    assert get_push_titles(resident) == ["We'll refund your payment"]


def test_failure_on_a_void_charge_leaves_it_void(void_payment):
    send_event(void_payment, "payment_failed")

    assert get_charge(void_payment.charge)["status"] == "void"


def test_second_payment_of_a_paid_charge_is_flagged_for_refund(charge, payment):
    pay_charge(charge)

    send_event(payment, "succeeded")

    assert charge.refunds.get().reason == (
        "Replacement key was already paid when the payment arrived."
    )


def test_event_for_an_unknown_payment_is_acknowledged(payment):
    assert send_event(payment, "succeeded", id="pi_unknown").status_code == 204


def test_event_of_another_type_changes_nothing(charge, payment):
    response = send_event(payment, "created")

    assert (response.status_code, get_charge(charge)["status"]) == (204, "due")


def test_event_signed_with_another_secret_is_refused(charge, payment):
    body = json.dumps(build_event(payment, "succeeded"))
    signature = stripe.WebhookSignature.generate_signature_header(body, "whsec_other")

    response = post_webhook(body, {"Stripe-Signature": signature})

    assert (response.status_code, get_charge(charge)["status"]) == (400, "due")


def test_unsigned_event_is_refused(payment):
    assert post_webhook(json.dumps(build_event(payment, "succeeded")), {}).status_code == 400


def test_signature_older_than_five_minutes_is_refused(payment, clock):
    body = json.dumps(build_event(payment, "succeeded"))
    headers = build_signature_headers(body)
    clock.shift(timedelta(minutes=5, seconds=2))

    assert post_webhook(body, headers).status_code == 400


def test_body_that_is_not_text_is_refused():
    assert post_webhook(b"\xff\xfe", {"Stripe-Signature": "t=1,v1=0"}).status_code == 400
