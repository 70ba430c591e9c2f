from datetime import date
from functools import partial

import pytest

from dev.factories.applications import create_move_in, pay_deposit
from dev.factories.homes import create_lease, create_unit
from dev.factories.news import add_attendees, create_event
from dev.factories.payments import create_payment
from dev.factories.people import create_user
from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.leases.services import applications
from tests.helpers import ApiClient, run_concurrently
from tests.leases.helpers import (
    decide_application,
    get_charge_statuses,
    get_status,
    submit_application,
)
from tests.payments.helpers import send_event


def withdraw_application(lease):
    return ApiClient(lease.user).post(f"/applications/{lease.id}/withdraw")


def dismiss_rejection(lease):
    return ApiClient(lease.user).post(f"/applications/{lease.id}/dismiss")


def test_applying_creates_an_applied_lease(unit, prospect):
    lease = submit_application(prospect, unit, startDate="2027-03-01").json()

    assert (lease["status"], lease["endDate"], lease["occupants"]) == ("applied", "2028-02-29", 2)


def test_applying_reserves_the_unit(unit, prospect):
    submit_application(prospect, unit)

    assert get_status(unit) == "reserved"


def test_approval_charges_the_rent_at_the_time_of_applying(unit, prospect, staff):
    submit_application(prospect, unit)
    lease = prospect.leases.get()
    unit.annual_rent = 150_000_00
    unit.save(update_fields=["annual_rent"])

    decide_application(staff, lease, "approve")

    assert [charge.amount for charge in lease.charges.filter(kind="rent")] == [30_000_00] * 4


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [("2027-01-31", 400), ("2027-02-01", 201), ("2027-05-02", 201), ("2027-05-03", 400)],
)
def test_start_is_within_90_days_of_availability(community, prospect, start_date, expected_status):
    unit = create_unit(community, available_from_date=date(2027, 2, 1))

    assert submit_application(prospect, unit, startDate=start_date).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("startDate", "2027-01-10"),
        ("instalments", 0),
        ("instalments", 5),
        ("occupants", 0),
        ("occupants", 13),
    ],
)
def test_invalid_term_is_reported_at_its_field(unit, prospect, field, value):
    response = submit_application(prospect, unit, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_repeated_application_returns_the_first(unit, prospect):
    first_lease = submit_application(prospect, unit).json()

    assert submit_application(prospect, unit).json()["id"] == first_lease["id"]


def test_user_has_one_open_application(community, application):
    response = submit_application(application.user, create_unit(community))

    assert response.json()["code"] == "application_open"


def test_second_applicant_is_told_that_the_unit_is_reserved(application):
    error = submit_application(create_user(), application.unit).json()

    assert error["message"] == "Someone else has just reserved B-1204. Please choose another home."


def test_resident_can_apply_for_another_unit(community, resident):
    assert submit_application(resident, create_unit(community)).status_code == 201


def test_former_resident_can_apply_again(unit):
    former_resident = create_lease(unit, status="ended").user

    assert submit_application(former_resident, unit).status_code == 201


def test_user_who_became_staff_during_the_request_cannot_apply(unit, prospect):
    User.objects.filter(id=prospect.id).update(role="staff")

    with pytest.raises(ConflictError, match="Staff accounts can't rent"):
        applications.submit_application(
            user=prospect, unit_id=unit.id, start_date=date(2027, 2, 1), instalments=4, occupants=1
        )


def test_staff_cannot_apply(unit, staff):
    assert submit_application(staff, unit).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_simultaneous_applicants_reserve_a_unit_once(unit):
    users = [create_user() for _ in range(8)]

    responses = run_concurrently([partial(submit_application, user, unit) for user in users])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


@pytest.mark.django_db(transaction=True)
def test_simultaneous_applications_of_one_user_reserve_one_unit(community, prospect):
    units = [create_unit(community) for _ in range(8)]

    responses = run_concurrently([partial(submit_application, prospect, unit) for unit in units])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_withdrawal_cancels_the_lease_and_releases_the_unit(application):
    withdraw_application(application)

    assert (get_status(application), get_status(application.unit)) == ("cancelled", "available")


def test_withdrawal_after_approval_voids_the_charges(approved_lease):
    withdraw_application(approved_lease)

    assert get_charge_statuses(approved_lease) == {"void"}


def test_withdrawal_closes_the_move_in_request(approved_lease):
    move_in = create_move_in(approved_lease)

    withdraw_application(approved_lease)

    assert get_status(move_in) == "withdrawn"


def test_withdrawal_deletes_future_rsvps(community, approved_lease):
    event = create_event(community)
    add_attendees(event, approved_lease.user)

    withdraw_application(approved_lease)

    assert event.rsvps.count() == 0


def test_withdrawal_keeps_the_rsvps_of_a_resident(community, approved_lease):
    create_lease(create_unit(community), user=approved_lease.user)
    event = create_event(community)
    add_attendees(event, approved_lease.user)

    withdraw_application(approved_lease)

    assert (get_status(approved_lease), event.rsvps.count()) == ("cancelled", 1)


def test_repeated_withdrawal_keeps_the_reservation_of_the_next_applicant(application):
    withdraw_application(application)
    submit_application(create_user(), application.unit)

    withdraw_application(application)

    assert get_status(application.unit) == "reserved"


def test_paid_deposit_blocks_withdrawal(approved_lease):
    pay_deposit(approved_lease)

    assert withdraw_application(approved_lease).json()["code"] == "deposit_paid"


def test_deposit_that_arrives_after_a_withdrawal_is_refunded(approved_lease):
    payment = create_payment(approved_lease.charges.get(kind="deposit"))
    send_event(payment, "processing")
    withdraw_application(approved_lease)

    send_event(payment, "succeeded")

    assert list(approved_lease.refunds.values_list("amount", flat=True)) == [6_000_00]


def test_active_lease_cannot_be_withdrawn(lease):
    assert withdraw_application(lease).json()["code"] == "application_closed"


def test_another_user_cannot_withdraw_an_application(application):
    response = ApiClient(create_user()).post(f"/applications/{application.id}/withdraw")

    assert response.status_code == 404


def test_dismissing_a_rejection_cancels_the_lease(application, staff):
    decide_application(staff, application, "reject", reason="Too many occupants.")

    assert dismiss_rejection(application).json()["status"] == "cancelled"


def test_open_application_cannot_be_dismissed(application):
    assert dismiss_rejection(application).json()["code"] == "not_rejected"


def test_applying_again_cancels_the_rejected_lease(application, staff):
    decide_application(staff, application, "reject", reason="Too many occupants.")

    submit_application(application.user, application.unit)

    assert get_status(application) == "cancelled"
