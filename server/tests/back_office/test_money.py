from datetime import date

import pytest

from fareej.decisions.models import Decision
from tests.back_office.helpers import get_rows
from tests.helpers import get_queued_pushes


def create_fee(lease, *, due_date=date(2027, 1, 10), **fields):
    return lease.charges.create(
        kind="fee", description="Access card", amount=150_00, due_date=due_date, **fields
    )


@pytest.fixture
def refund(lease):
    return lease.refunds.create(
        amount=56_150_00, reason="Move-out balance", iban="AE070331234567890123456"
    )


@pytest.fixture
def flagged_payment(lease):
    return create_fee(lease).payments.create(
        provider_ref="pi_1", amount=150_00, status="mismatched", flag_reason="Received USD"
    )


def test_only_charges_due_before_today_are_overdue(browser, lease):
    overdue_fee = create_fee(lease)
    create_fee(lease, due_date=date(2027, 1, 11))
    create_fee(lease, status="paid")

    assert get_rows(browser.get("/admin/payments/charge/")) == [overdue_fee]


@pytest.mark.parametrize("action", ["change", "delete"])
def test_charge_cannot_be_edited(browser, lease, action):
    path = f"/admin/payments/charge/{create_fee(lease).id}/{action}/"

    assert browser.post(path, {"status": "paid", "post": "yes"}).status_code == 404


def test_overdue_list_has_a_fixed_query_count(browser, lease, django_assert_num_queries):
    for _ in range(5):
        create_fee(lease)

    with django_assert_num_queries(6):
        browser.get("/admin/payments/charge/")


def test_refund_list_shows_no_iban(browser, refund):
    page = browser.get("/admin/payments/refund/").text

    assert "AED 56,150.00" in page
    assert "AE07" not in page


def test_refund_page_shows_the_iban(browser, refund):
    page = browser.get(f"/admin/payments/refund/{refund.id}/").text

    assert "AE07 0331 2345 6789 0123 456" in page


def test_refund_of_a_charge_shows_its_card_payment(browser, lease):
    fee = create_fee(lease, status="paid")
    fee.payments.create(provider_ref="pi_1", amount=150_00, status="succeeded")
    refund = lease.refunds.create(charge=fee, amount=150_00, reason="Lease cancelled")

    assert "pi_1" in browser.get(f"/admin/payments/refund/{refund.id}/").text


def test_sent_refund_leaves_the_list(browser, refund):
    response = browser.post(f"/admin/payments/refund/{refund.id}/", follow=True)

    assert get_rows(response) == []


def test_refund_marked_twice_tells_the_tenant_once(browser, refund, resident):
    browser.post(f"/admin/payments/refund/{refund.id}/")
    browser.post(f"/admin/payments/refund/{refund.id}/")

    assert len(get_queued_pushes(resident)) == 1


def test_mismatched_payment_is_listed(browser, flagged_payment):
    assert get_rows(browser.get("/admin/payments/payment/")) == [flagged_payment]


def test_resolved_payment_leaves_the_list_with_a_record(browser, administrator, flagged_payment):
    path = f"/admin/payments/payment/{flagged_payment.id}/"

    response = browser.post(path, {"reason": "Refunded"}, follow=True)

    assert get_rows(response) == []
    assert Decision.objects.get(staff=administrator).reason == "Received USD Refunded"
