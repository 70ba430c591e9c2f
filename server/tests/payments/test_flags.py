import pytest

from fareej.core.errors import ConflictError
from fareej.decisions.models import Decision
from fareej.payments.services.flags import clear_payment_flag
from tests.helpers import get_push_titles
from tests.payments.helpers import get_charge, send_event


def test_clearing_a_flag_moves_its_reason_to_the_decision(payment, staff):
    send_event(payment, "succeeded", amount_received=7000)

    clear_payment_flag(payment_id=payment.id, staff=staff, reason="Returned to the card.")

    payment.refresh_from_db()
    assert payment.flag_reason == ""
    assert Decision.objects.get(subject_id=payment.id).reason == (
        "Expected 8000 AED, received 7000 AED (minor units). Returned to the card."
    )


def test_clearing_a_flag_tells_the_payer(payment, staff, resident):
    send_event(payment, "succeeded", amount_received=7000)

    clear_payment_flag(payment_id=payment.id, staff=staff, reason="Returned to the card.")

    assert get_push_titles(resident)[-1] == "We've sorted out your payment"


def test_clearing_a_flag_removes_the_warning_from_the_charge(charge, payment, staff):
    send_event(payment, "succeeded", amount_received=7000)

    clear_payment_flag(payment_id=payment.id, staff=staff, reason="Returned to the card.")

    assert get_charge(charge)["failureMessage"] == ""


def test_unflagged_payment_cannot_be_cleared(payment, staff):
    with pytest.raises(ConflictError, match="isn't flagged"):
        clear_payment_flag(payment_id=payment.id, staff=staff, reason="Checked.")
