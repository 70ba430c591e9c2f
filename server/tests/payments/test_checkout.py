from datetime import timedelta
from functools import partial

import pytest

from dev.factories.homes import create_lease, create_resident, create_unit
from dev.factories.payments import create_fee_charge, create_payment, pay_charge
from dev.factories.tenancy import create_renewal
from dev.fakes.payment_provider import (
    FakePaymentProvider,
    get_session_status,
    set_session_status,
)
from fareej.payments.models import Charge, ChargeStatus
from fareej.payments.provider import PaymentProviderError
from fareej.payments.services.checkout import cancel_obsolete_payments
from fareej.payments.services.ledger import create_rent_charges
from tests.helpers import ApiClient, run_concurrently
from tests.payments.helpers import get_charge, send_event, start_payment


def mark_void(charge):
    Charge.objects.filter(id=charge.id).update(status=ChargeStatus.VOID)


def test_pay_returns_a_session_for_a_new_payment(charge):
    session = start_payment(charge).json()

    provider_ref = charge.payments.get().provider_ref
    assert session == {
        "providerRef": provider_ref,
        "clientSecret": f"{provider_ref}_secret",
        "publishableKey": "pk_test_development",
    }


def test_opening_the_sheet_leaves_the_charge_due(charge):
    start_payment(charge)

    assert get_charge(charge)["status"] == "due"


def test_pay_resumes_the_open_payment(charge, payment):
    assert start_payment(charge).json()["providerRef"] == payment.provider_ref


def test_pay_resumes_a_failed_payment(charge, payment):
    send_event(payment, "payment_failed")

    assert start_payment(charge).json()["providerRef"] == payment.provider_ref


def test_new_attempt_clears_the_failure_message(charge, payment):
    send_event(payment, "payment_failed")

    start_payment(charge)

    assert get_charge(charge)["failureMessage"] == ""


def test_pay_replaces_a_payment_that_the_provider_cancelled(charge, payment):
    set_session_status(payment.provider_ref, "cancelled")

    start_payment(charge)

    assert sorted(charge.payments.values_list("status", flat=True)) == ["cancelled", "pending"]


def test_submitted_payment_is_not_reopened_before_its_event_arrives(charge, payment):
    set_session_status(payment.provider_ref, "submitted")

    assert start_payment(charge).json()["code"] == "payment_in_progress"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("paid", "already_paid"), ("void", "charge_void"), ("processing", "payment_in_progress")],
)
def test_only_a_due_charge_can_be_paid(lease, status, expected_code):
    response = start_payment(create_fee_charge(lease, status=status))

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_rent_cannot_be_paid_before_the_deposit(deposit):
    rent = deposit.lease.charges.get(instalment_index=0)

    assert start_payment(rent).json()["code"] == "deposit_unpaid"


def test_any_instalment_can_be_paid_early_after_the_deposit(deposit):
    pay_charge(deposit)

    assert start_payment(deposit.lease.charges.get(instalment_index=3)).status_code == 200


def test_former_resident_can_pay_a_fee(community):
    lease = create_lease(create_unit(community), status="ended")

    assert start_payment(create_fee_charge(lease)).status_code == 200


def test_rent_of_a_renewal_needs_no_second_deposit(lease):
    [rent, *_] = create_rent_charges(lease=create_renewal(lease))

    assert start_payment(rent).status_code == 200


def test_deposit_can_be_paid_on_its_deadline(deposit, clock):
    clock.shift(timedelta(days=7, hours=11, minutes=59))

    assert start_payment(deposit).status_code == 200


def test_deposit_cannot_be_paid_after_its_deadline(deposit, clock):
    clock.shift(timedelta(days=7, hours=12))

    assert start_payment(deposit).json()["code"] == "deposit_deadline_passed"


def test_neighbour_cannot_pay_the_charge(charge, community):
    assert (
        ApiClient(create_resident(community)).post(f"/charges/{charge.id}/pay").status_code == 404
    )


def test_charge_voided_during_the_provider_call_gets_no_payment(charge, monkeypatch):
    def create_payment_and_void(provider, **arguments):
        mark_void(charge)
        return provider.get_payment("pi_late")

    monkeypatch.setattr(FakePaymentProvider, "create_payment", create_payment_and_void)

    response = start_payment(charge)

    assert response.json()["code"] == "charge_void"
    assert get_session_status("pi_late") == "cancelled"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_open_one_payment(charge):
    responses = run_concurrently([partial(start_payment, charge)] * 8)

    provider_refs = {
        response.json()["providerRef"] for response in responses if response.status_code != 409
    }
    assert provider_refs == {charge.payments.get().provider_ref}


def test_job_cancels_the_open_payment_of_a_void_charge(charge, payment):
    mark_void(charge)

    cancel_obsolete_payments()

    assert get_session_status(payment.provider_ref) == "cancelled"
    assert charge.payments.get().status == "cancelled"


def test_job_keeps_the_open_payment_of_a_due_charge(payment):
    cancel_obsolete_payments()

    assert get_session_status(payment.provider_ref) == "open"


def test_job_keeps_a_payment_that_was_already_submitted(charge, payment):
    mark_void(charge)
    set_session_status(payment.provider_ref, "submitted")

    cancel_obsolete_payments()

    assert charge.payments.get().status == "pending"


def test_job_continues_after_a_provider_failure(lease, monkeypatch):
    def cancel_payment(provider, provider_ref):
        if provider_ref == "pi_failing":
            raise PaymentProviderError
        return True

    monkeypatch.setattr(FakePaymentProvider, "cancel_payment", cancel_payment)
    create_payment(create_fee_charge(lease, status="void"), provider_ref="pi_failing")
    other_payment = create_payment(create_fee_charge(lease, status="void"))

    cancel_obsolete_payments()

    other_payment.refresh_from_db()
    assert other_payment.status == "cancelled"
