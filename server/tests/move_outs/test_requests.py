from functools import partial

import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.tenancy import create_ending_lease, create_move_out, create_renewal
from tests.helpers import ApiClient, run_concurrently
from tests.move_outs.helpers import get_move_out, submit_move_out, withdraw_move_out


def test_vacating_date_exactly_30_days_ahead_is_submitted(lease):
    move_out = submit_move_out(lease, vacating_date="2027-02-10").json()

    assert (move_out["type"], move_out["status"], move_out["vacatingDate"]) == (
        "out",
        "submitted",
        "2027-02-10",
    )


@pytest.mark.parametrize("vacating_date", ["2027-01-21", "2027-02-09"])
def test_vacating_date_under_30_days_ahead_is_refused(lease, vacating_date):
    assert submit_move_out(lease, vacating_date=vacating_date).json()["fieldErrors"] == {
        "vacatingDate": "We need 30 days' notice. Choose 10 Feb 2027 or later."
    }


def test_end_date_is_a_valid_vacating_date(lease):
    assert submit_move_out(lease, vacating_date="2027-10-02").status_code == 201


def test_vacating_date_after_the_end_date_is_refused(lease):
    assert submit_move_out(lease, vacating_date="2027-10-03").json()["fieldErrors"] == {
        "vacatingDate": "Your lease ends on 2 Oct 2027. Choose that day or earlier."
    }


def test_no_date_is_valid_in_the_last_29_days(community):
    lease = create_ending_lease(community, days_left=29)

    assert submit_move_out(lease, vacating_date="2027-02-09").json()["message"] == (
        "Your lease has under 30 days left. Send an enquiry and we'll arrange your move-out."
    )


@pytest.mark.parametrize(
    "iban",
    [
        "ae07 0331 2345 6789 0123 456",
        " AE07-0331-2345-6789-0123-456 ",
        "AE٠٧٠٣٣١٢٣٤٥٦٧٨٩٠١٢٣٤٥٦",
    ],
)
def test_iban_is_stored_in_compact_form(lease, iban):
    submit_move_out(lease, iban=iban)

    assert lease.move_requests.get().iban == "AE070331234567890123456"


def test_iban_with_a_wrong_checksum_is_refused_as_mistyped(lease):
    assert submit_move_out(lease, iban="AE070331234567890123465").json()["fieldErrors"] == {
        "iban": "That IBAN looks mistyped. Please check each digit."
    }


@pytest.mark.parametrize("iban", ["GB82WEST12345698765432", "AE07033123456789012345"])
def test_iban_of_another_format_is_refused(lease, iban):
    assert submit_move_out(lease, iban=iban).json()["fieldErrors"] == {
        "iban": "Enter a UAE IBAN: AE followed by 21 digits."
    }


def test_iban_is_masked(lease):
    assert submit_move_out(lease).json()["maskedIban"] == "AE•• •••• 3456"


@pytest.mark.parametrize("status", ["applied", "approved", "ended"])
def test_move_out_needs_an_active_lease(community, status):
    lease = create_lease(create_unit(community), status=status)

    assert submit_move_out(lease).json()["code"] == "lease_not_active"


def test_pending_renewal_blocks_a_move_out(lease):
    create_renewal(lease)

    assert submit_move_out(lease).json()["code"] == "renewal_pending"


def test_submitted_move_out_can_be_withdrawn(lease):
    create_move_out(lease)

    withdraw_move_out(lease)

    assert get_move_out(lease)["status"] == "withdrawn"


def test_scheduled_move_out_cannot_be_withdrawn(lease):
    create_move_out(lease, status="scheduled")

    assert withdraw_move_out(lease).json()["code"] == "move_out_scheduled"


def test_rejected_move_out_can_be_submitted_again(lease):
    create_move_out(lease, status="rejected")

    submit_move_out(lease)

    assert get_move_out(lease)["status"] == "submitted"


def test_another_user_cannot_withdraw_a_move_out(lease, prospect):
    create_move_out(lease)

    assert ApiClient(prospect).delete(f"/leases/{lease.id}/move-out").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_create_one_move_out(lease):
    responses = run_concurrently([partial(submit_move_out, lease)] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
