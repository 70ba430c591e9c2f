"""The provider's events against the job that expires an approval with an unpaid deposit."""

from datetime import timedelta
from functools import partial

import pytest

from dev.factories.payments import create_payment
from dev.fakes.payment_provider import get_session_status
from fareej.leases.services.expiries import expire_unpaid_approvals
from fareej.payments.services.checkout import cancel_obsolete_payments
from tests.helpers import run_concurrently
from tests.payments.helpers import send_event


@pytest.fixture
def late_payment(deposit, clock):
    """A payment of the deposit that is still open on the day after the deadline."""
    payment = create_payment(deposit)
    clock.shift(timedelta(days=8))
    return payment


def get_outcome(deposit):
    """Return the lease's status, the deposit's status and the number of refunds."""
    deposit.refresh_from_db()
    deposit.lease.refresh_from_db()
    return deposit.lease.status, deposit.status, deposit.refunds.count()


def test_expiry_cancels_the_open_provider_payment(late_payment):
    expire_unpaid_approvals()
    cancel_obsolete_payments()

    assert get_session_status(late_payment.provider_ref) == "cancelled"


def test_success_before_the_expiry_keeps_the_lease(deposit, late_payment):
    send_event(late_payment, "succeeded")

    expire_unpaid_approvals()

    assert get_outcome(deposit) == ("approved", "paid", 0)


def test_processing_deposit_keeps_the_lease(deposit, late_payment):
    send_event(late_payment, "processing")

    expire_unpaid_approvals()

    assert get_outcome(deposit) == ("approved", "processing", 0)


def test_processing_deposit_that_fails_expires_the_lease(deposit, late_payment):
    send_event(late_payment, "processing")
    send_event(late_payment, "payment_failed")

    expire_unpaid_approvals()

    assert get_outcome(deposit) == ("cancelled", "void", 0)


def test_success_after_the_expiry_is_refunded_and_leaves_the_lease_cancelled(deposit, late_payment):
    expire_unpaid_approvals()

    send_event(late_payment, "succeeded")

    assert get_outcome(deposit) == ("cancelled", "void", 1)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("trial_index", range(5))
def test_success_racing_the_expiry_pays_or_refunds(deposit, late_payment, trial_index):
    run_concurrently([partial(send_event, late_payment, "succeeded"), expire_unpaid_approvals])

    assert get_outcome(deposit) in {("approved", "paid", 0), ("cancelled", "void", 1)}
