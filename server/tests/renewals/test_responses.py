from datetime import UTC, date, datetime
from functools import partial

import pytest

from dev.factories.documents import create_document
from dev.factories.homes import create_lease, create_unit
from dev.factories.tenancy import create_ending_lease, create_move_out, create_offer
from tests.helpers import ApiClient, run_concurrently
from tests.move_outs.helpers import submit_move_out
from tests.renewals.helpers import (
    accept_offer,
    approve_renewal,
    decline_offer,
    get_lease,
    withdraw_renewal,
)


def get_options(lease):
    return ApiClient(lease.user).get(f"/leases/{lease.id}/renewal-options").json()


def test_acceptance_creates_a_pending_renewal_from_the_day_after_the_end(offered_lease):
    accept_offer(offered_lease, instalments=2)

    renewal = get_lease(offered_lease.renewals.get())["lease"]
    assert (renewal["status"], renewal["startDate"], renewal["endDate"]) == (
        "renewal_pending",
        "2027-04-11",
        "2028-04-10",
    )


def test_renewal_has_the_offered_rent_and_the_chosen_instalments(offered_lease):
    renewal = accept_offer(offered_lease, instalments=2).json()["renewal"]

    assert (renewal["annualRent"], renewal["instalments"]) == (124_000_00, 2)


def test_renewal_carries_the_deposit_over(offered_lease):
    accept_offer(offered_lease)

    assert offered_lease.renewals.get().deposit_amount == 6_000_00


@pytest.mark.parametrize(
    ("days_left", "status_code"), [(100, 409), (91, 409), (90, 200), (89, 200)]
)
def test_acceptance_opens_90_days_before_the_end(community, days_left, status_code):
    lease = create_offer(create_ending_lease(community, days_left=days_left)).lease

    assert accept_offer(lease).status_code == status_code


def test_window_opens_at_midnight_in_dubai(community, clock):
    lease = create_offer(create_lease(create_unit(community), start_date=date(2027, 1, 1))).lease
    clock.move_to(datetime(2027, 10, 1, 20, 30, tzinfo=UTC))

    assert accept_offer(lease).status_code == 200


def test_acceptance_needs_an_offer(ending_lease):
    assert accept_offer(ending_lease).json()["code"] == "no_offer"


def test_acceptance_of_a_superseded_rent_is_refused(offered_lease):
    response = accept_offer(offered_lease, expected_annual_rent=121_000_00)

    assert response.json()["code"] == "offer_changed"


def test_instalments_above_the_unit_maximum_are_refused(offered_lease):
    assert accept_offer(offered_lease, instalments=5).json()["fieldErrors"] == {
        "instalments": "Choose 4 or fewer instalments."
    }


@pytest.mark.parametrize("document_type", ["passport", "visa", "emirates_id"])
def test_expired_identity_document_blocks_acceptance(offered_lease, document_type):
    create_document(offered_lease.user, type=document_type, expiry_date=date(2027, 1, 10))

    assert accept_offer(offered_lease).json()["code"] == "documents_expired"


def test_document_that_expires_today_allows_acceptance(offered_lease):
    create_document(offered_lease.user, type="visa", expiry_date=date(2027, 1, 11))

    assert accept_offer(offered_lease).status_code == 200


def test_options_name_the_expired_documents(offered_lease):
    create_document(offered_lease.user, type="visa", expiry_date=date(2027, 1, 10))

    assert get_options(offered_lease)["expiredDocumentTypes"] == ["visa"]


def test_options_have_a_schedule_for_each_instalment_count(offered_lease):
    plans = get_options(offered_lease)["plans"]

    assert [(plan["instalments"], plan["schedule"][0]["amount"]) for plan in plans] == [
        (1, 124_000_00),
        (2, 62_000_00),
        (3, 41_333_34),
        (4, 31_000_00),
    ]


def test_move_out_blocks_acceptance(offered_lease):
    create_move_out(offered_lease)

    assert accept_offer(offered_lease).json()["code"] == "move_out_open"


def test_decline_is_recorded(offered_lease):
    assert decline_offer(offered_lease).json()["offer"]["declinedAt"].startswith("2027-01-11T12:")


def test_declined_offer_can_still_be_accepted(offered_lease):
    decline_offer(offered_lease)

    detail = accept_offer(offered_lease).json()

    assert (detail["renewal"]["status"], detail["offer"]["declinedAt"]) == ("renewal_pending", None)


def test_withdrawal_cancels_the_renewal(ending_lease, renewal):
    assert withdraw_renewal(ending_lease).json()["renewal"]["status"] == "cancelled"


def test_offer_can_be_accepted_again_after_a_withdrawal(ending_lease, renewal):
    withdraw_renewal(ending_lease)

    assert accept_offer(ending_lease).json()["renewal"]["status"] == "renewal_pending"


def test_approved_renewal_cannot_be_withdrawn(staff, ending_lease, renewal):
    approve_renewal(staff, renewal)

    assert withdraw_renewal(ending_lease).json()["code"] == "renewal_approved"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_acceptances_create_one_renewal(offered_lease):
    responses = run_concurrently([partial(accept_offer, offered_lease)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.django_db(transaction=True)
def test_simultaneous_renewal_and_move_out_admit_one(offered_lease):
    responses = run_concurrently(
        [partial(accept_offer, offered_lease), partial(submit_move_out, offered_lease)]
    )

    assert [response.status_code for response in responses] in ([200, 409], [409, 201])
