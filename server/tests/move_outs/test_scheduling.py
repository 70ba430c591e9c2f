from datetime import date

from dev.factories.people import create_staff
from dev.factories.tenancy import (
    create_ending_lease,
    create_move_out,
    create_renewal,
    create_scheduled_move_out,
)
from tests.helpers import ApiClient, get_mail_subjects, get_queued_pushes
from tests.move_outs.helpers import decide_move_out, get_move_out, record_move_out


def test_scheduling_sets_the_vacating_date(staff, lease):
    decide_move_out(staff, create_move_out(lease), "schedule", vacating_date="2027-02-12")

    move_out = get_move_out(lease)
    assert (move_out["status"], move_out["vacatingDate"]) == ("scheduled", "2027-02-12")


def test_scheduling_is_pushed_with_a_link_to_the_move_out(staff, lease):
    decide_move_out(staff, create_move_out(lease), "schedule", vacating_date="2027-02-12")

    [push] = get_queued_pushes(lease.user)
    assert (push.body, push.route) == (
        "Your last day at B-1204, Creek Residences is 12 Feb 2027.",
        f"/leases/{lease.id}/move-out",
    )


def test_date_after_the_term_is_refused(staff, lease):
    response = decide_move_out(
        staff, create_move_out(lease), "schedule", vacating_date="2027-10-03"
    )

    assert response.json()["fieldErrors"] == {
        "vacatingDate": "Choose a date from 3 Oct 2026 to 2 Oct 2027."
    }


def test_second_decision_is_told_about_the_first(staff, lease):
    move_out = create_move_out(lease)
    decide_move_out(staff, move_out, "schedule", vacating_date="2027-02-12")

    response = decide_move_out(staff, move_out, "reject", reason="Please call us.")

    assert response.json()["message"] == (
        "Noura Rashid already scheduled this on Mon 11 Jan, 12:00 pm."
    )


def test_withdrawn_move_out_cannot_be_scheduled(staff, lease):
    move_out = create_move_out(lease, status="withdrawn")

    response = decide_move_out(staff, move_out, "schedule", vacating_date="2027-02-12")

    assert response.json()["message"] == "The resident has withdrawn this move-out."


def test_resident_sees_the_rejection_reason(staff, lease):
    decide_move_out(staff, create_move_out(lease), "reject", reason="The IBAN isn't in your name.")

    move_out = get_move_out(lease)
    assert (move_out["status"], move_out["rejectReason"]) == (
        "rejected",
        "The IBAN isn't in your name.",
    )


def test_rescheduling_changes_the_vacating_date(staff, lease):
    move_out = create_scheduled_move_out(lease, date(2027, 2, 10))

    decide_move_out(staff, move_out, "reschedule", vacating_date="2027-02-15")

    assert get_move_out(lease)["vacatingDate"] == "2027-02-15"


def test_cancellation_is_mailed(staff, lease):
    move_out = create_scheduled_move_out(lease, date(2027, 2, 10))

    decide_move_out(staff, move_out, "cancel", reason="You asked to stay.")

    assert get_mail_subjects(lease.user) == ["Your move-out is cancelled"]


def test_staff_record_a_move_out_in_the_last_29_days(community, staff):
    lease = create_ending_lease(community, days_left=10)

    response = record_move_out(staff, lease, vacating_date="2027-01-21")

    assert response.json()["moveOut"]["status"] == "scheduled"


def test_staff_record_a_move_out_after_the_end_date(community, staff):
    lease = create_ending_lease(community, days_left=-4)

    assert record_move_out(staff, lease, vacating_date="2027-01-15").status_code == 201


def test_pending_renewal_blocks_a_recorded_move_out(staff, lease):
    create_renewal(lease)

    response = record_move_out(staff, lease, vacating_date="2027-02-10")

    assert response.json()["code"] == "renewal_pending"


def test_options_link_to_the_open_move_out(staff, lease):
    move_out = create_move_out(lease)

    options = ApiClient(staff).get(f"/staff/leases/{lease.id}/move-out").json()

    assert options["openMoveOutId"] == str(move_out.id)


def test_staff_of_another_community_cannot_see_a_move_out(other_community, lease):
    client = ApiClient(create_staff(other_community))

    assert client.get(f"/staff/move-outs/{create_move_out(lease).id}").status_code == 404
