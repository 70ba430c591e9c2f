import pytest

from dev.factories.payments import create_ledger
from fareej.core.errors import ConflictError
from fareej.payments.services.ledger import flag_paid_charges_for_refund
from fareej.payments.services.refunds import mark_refund_sent
from tests.helpers import ApiClient, get_push_titles


@pytest.fixture
def refund(lease):
    return lease.refunds.create(amount=6_000_00, reason="Move-out balance")


def get_unsent_amounts(user):
    refunds = ApiClient(user).get("/charges/dues").json()["refunds"]
    return sorted(refund["amount"] for refund in refunds)


def test_each_paid_charge_is_flagged_for_refund(lease, resident):
    create_ledger(lease, paid_instalment_count=1)

    flag_paid_charges_for_refund(lease=lease, reason="The lease was cancelled.")

    assert get_unsent_amounts(resident) == [6_000_00, 30_000_00]


def test_sent_refund_leaves_the_dues(refund, staff, resident):
    mark_refund_sent(refund_id=refund.id, staff=staff)

    assert get_unsent_amounts(resident) == []


def test_sent_refund_is_pushed(refund, staff, resident):
    mark_refund_sent(refund_id=refund.id, staff=staff)

    assert get_push_titles(resident) == ["Your refund is on its way"]


def test_refund_is_sent_once(refund, staff):
    mark_refund_sent(refund_id=refund.id, staff=staff)

    with pytest.raises(ConflictError, match="Noura Rashid already completed this"):
        mark_refund_sent(refund_id=refund.id, staff=staff)
