from functools import partial

import pytest

from dev.factories.applications import create_move_in, pay_deposit
from dev.factories.people import create_staff, create_user
from tests.helpers import ApiClient, get_queued_pushes, run_concurrently
from tests.leases.helpers import decide_application, get_status


@pytest.fixture
def move_in(approved_lease):
    return create_move_in(approved_lease)


@pytest.fixture
def ready_move_in(approved_lease):
    """A scheduled move-in whose deposit is paid."""
    pay_deposit(approved_lease)
    return create_move_in(approved_lease, is_scheduled=True)


def submit_move_in(lease, **fields):
    body = {"requestedDate": "2027-01-25", "hasArrangedUtilities": True, "hasSignedContract": True}
    return ApiClient(lease.user).post(f"/leases/{lease.id}/move-in", body | fields)


def decide_move_in(staff, move_in, action, **body):
    return ApiClient(staff).post(f"/staff/move-ins/{move_in.id}/{action}", body)


def hand_over_keys(staff, move_in):
    return decide_move_in(staff, move_in, "hand-over", isEarlyConfirmed=True)


def test_move_in_can_be_submitted_before_the_deposit_is_paid(approved_lease):
    move_in = submit_move_in(approved_lease).json()

    assert (move_in["type"], move_in["status"]) == ("in", "submitted")


def test_move_in_needs_an_approved_lease(application):
    assert submit_move_in(application).json()["code"] == "move_in_unavailable"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("requestedDate", "2027-01-10"),
        ("requestedDate", "2028-01-25"),
        ("hasArrangedUtilities", False),
        ("hasSignedContract", False),
    ],
)
def test_invalid_value_is_reported_at_its_field(approved_lease, field, value):
    response = submit_move_in(approved_lease, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_repeated_submission_returns_the_first(move_in):
    assert submit_move_in(move_in.lease).json()["id"] == str(move_in.id)


def test_lease_has_one_open_move_in(move_in):
    response = submit_move_in(move_in.lease, requestedDate="2027-01-26")

    assert response.json()["code"] == "move_in_open"


def test_another_user_cannot_open_the_move_in(approved_lease):
    assert ApiClient(create_user()).get(f"/leases/{approved_lease.id}/move-in").status_code == 404


def test_staff_of_another_community_cannot_decide(ready_move_in, other_community):
    assert hand_over_keys(create_staff(other_community), ready_move_in).status_code == 404


def test_scheduling_sets_the_date(move_in, staff):
    review = decide_move_in(staff, move_in, "schedule", scheduledDate="2027-01-26").json()

    request = review["moveRequest"]
    assert (request["status"], request["scheduledDate"]) == ("scheduled", "2027-01-26")


def test_scheduling_pushes_a_link_to_the_move_in(move_in, staff):
    decide_move_in(staff, move_in, "schedule", scheduledDate="2027-01-26")

    [push] = get_queued_pushes(move_in.lease.user)
    assert push.route == f"/leases/{move_in.lease_id}/move-in"


def test_scheduling_refuses_a_past_date(move_in, staff):
    response = decide_move_in(staff, move_in, "schedule", scheduledDate="2027-01-10")

    assert list(response.json()["fieldErrors"]) == ["scheduledDate"]


def test_second_scheduler_is_told_who_decided(move_in, staff):
    decide_move_in(staff, move_in, "schedule", scheduledDate="2027-01-26")

    error = decide_move_in(staff, move_in, "schedule", scheduledDate="2027-01-27").json()

    assert error["message"] == "Noura Rashid already scheduled this on Mon 11 Jan, 12:00 pm."


def test_tenant_sees_the_reason_for_a_rejection(move_in, staff):
    decide_move_in(staff, move_in, "reject", reason="The office is closed that day.")

    plan = ApiClient(move_in.lease.user).get(f"/leases/{move_in.lease_id}/move-in").json()

    assert plan["moveRequest"]["rejectReason"] == "The office is closed that day."


def test_rejected_move_in_can_be_submitted_again(move_in, staff):
    decide_move_in(staff, move_in, "reject", reason="The office is closed that day.")

    assert submit_move_in(move_in.lease).json()["status"] == "submitted"


def test_handover_needs_a_scheduled_date(move_in, staff):
    pay_deposit(move_in.lease)

    assert hand_over_keys(staff, move_in).json()["code"] == "not_scheduled"


def test_handover_needs_the_paid_deposit(approved_lease, staff):
    move_in = create_move_in(approved_lease, is_scheduled=True)

    assert hand_over_keys(staff, move_in).json()["code"] == "deposit_unpaid"


def test_handover_before_the_start_date_needs_confirmation(ready_move_in, staff):
    assert decide_move_in(staff, ready_move_in, "hand-over").json()["code"] == "early_handover"


def test_handover_on_the_start_date_needs_no_confirmation(ready_move_in, staff, clock):
    clock.move_to("2027-01-25T08:00:00+04:00")

    review = decide_move_in(staff, ready_move_in, "hand-over").json()

    assert review["moveRequest"]["status"] == "completed"


def test_handover_activates_the_lease_and_occupies_the_unit(ready_move_in, staff):
    hand_over_keys(staff, ready_move_in)

    lease = ready_move_in.lease
    assert (get_status(lease), get_status(lease.unit)) == ("active", "occupied")


def test_handover_makes_the_prospect_a_resident(ready_move_in, staff, prospect):
    hand_over_keys(staff, ready_move_in)

    assert ApiClient(prospect).get("/me").json()["role"] == "resident"


def test_handover_is_refused_after_the_lease_is_cancelled(ready_move_in, staff):
    decide_application(staff, ready_move_in.lease, "cancel", reason="Water damage.")

    error = hand_over_keys(staff, ready_move_in).json()

    assert error["message"] == "The lease for this move-in was cancelled."


@pytest.mark.django_db(transaction=True)
def test_simultaneous_handover_and_cancellation_admit_one(ready_move_in, staff):
    responses = run_concurrently(
        [
            partial(hand_over_keys, staff, ready_move_in),
            partial(decide_application, staff, ready_move_in.lease, "cancel", reason="Damage."),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
