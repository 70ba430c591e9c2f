from datetime import timedelta
from functools import partial

import pytest

from dev.factories.payments import create_ledger
from dev.factories.people import create_staff
from dev.factories.tenancy import (
    create_ending_lease,
    create_move_out,
    create_offer,
)
from fareej.renewals.services.offers import push_renewal_reminders
from tests.helpers import (
    ApiClient,
    get_mail_subjects,
    get_push_titles,
    get_queued_pushes,
    run_concurrently,
)
from tests.renewals.helpers import decline_offer, get_lease, revise_offer, send_offer


def test_resident_sees_the_offer(staff, ending_lease):
    send_offer(staff, ending_lease, 124_000_00)

    assert get_lease(ending_lease)["offer"]["annualRent"] == 124_000_00


def test_offer_is_pushed_with_a_link_to_the_lease(staff, ending_lease):
    send_offer(staff, ending_lease)

    [push] = get_queued_pushes(ending_lease.user)
    assert (push.body, push.route) == (
        "Stay another year at B-1204, Creek Residences for AED 124,000.00, from 11 Apr 2027.",
        f"/leases/{ending_lease.id}",
    )


def test_offer_is_mailed(staff, ending_lease):
    send_offer(staff, ending_lease)

    assert get_mail_subjects(ending_lease.user) == ["Your renewal offer is ready"]


@pytest.mark.parametrize(("days_left", "status_code"), [(121, 409), (120, 200), (-4, 200)])
def test_offer_can_be_sent_from_120_days_before_the_end(community, staff, days_left, status_code):
    lease = create_ending_lease(community, days_left=days_left)

    assert send_offer(staff, lease).status_code == status_code


def test_offer_under_the_minimum_rent_is_refused(staff, ending_lease):
    assert send_offer(staff, ending_lease, 999_99).json()["fieldErrors"] == {
        "annualRent": "Enter the rent for a whole year, AED 1,000 or more."
    }


def test_offer_is_refused_during_a_move_out(staff, ending_lease):
    create_move_out(ending_lease)

    assert send_offer(staff, ending_lease).json()["code"] == "move_out_open"


def test_second_offer_names_who_sent_the_first(community, staff, ending_lease):
    send_offer(staff, ending_lease)

    response = send_offer(create_staff(community, full_name="Omar Saleh"), ending_lease)

    assert response.json()["message"] == (
        "Noura Rashid already created this on Mon 11 Jan, 12:00 pm."
    )


@pytest.mark.django_db(transaction=True)
def test_simultaneous_offers_send_one(staff, ending_lease):
    responses = run_concurrently([partial(send_offer, staff, ending_lease)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_staff_of_another_community_cannot_send_an_offer(other_community, ending_lease):
    assert send_offer(create_staff(other_community), ending_lease).status_code == 404


def test_revision_reopens_a_declined_offer(staff, offered_lease):
    decline_offer(offered_lease)

    offer = revise_offer(staff, offered_lease, 121_000_00).json()["offer"]

    assert (offer["annualRent"], offer["declinedAt"]) == (121_000_00, None)


def test_repeated_revision_notifies_once(staff, offered_lease):
    revise_offer(staff, offered_lease, 121_000_00)
    revise_offer(staff, offered_lease, 121_000_00)

    assert get_push_titles(offered_lease.user) == ["Your renewal offer has changed"]


def test_accepted_offer_cannot_be_revised(staff, ending_lease, renewal):
    assert revise_offer(staff, ending_lease, 130_000_00).json()["code"] == "renewal_pending"


def test_offer_review_shows_the_overdue_amount(staff, ending_lease):
    create_ledger(ending_lease, paid_instalment_count=2)

    review = ApiClient(staff).get(f"/staff/leases/{ending_lease.id}/renewal-offer").json()

    assert review["standing"]["overdueAmount"] == 30_000_00


@pytest.mark.parametrize(("elapsed_days", "push_count"), [(9, 0), (10, 1), (13, 1)])
def test_reminder_is_pushed_once_when_the_window_opens(community, clock, elapsed_days, push_count):
    lease = create_offer(create_ending_lease(community, days_left=100)).lease
    clock.shift(timedelta(days=elapsed_days))

    push_renewal_reminders()
    push_renewal_reminders()

    assert get_push_titles(lease.user) == ["You can now renew your lease"] * push_count


def test_reminder_is_not_pushed_at_night(community, clock):
    lease = create_offer(create_ending_lease(community, days_left=100)).lease
    clock.shift(timedelta(days=9, hours=12))

    push_renewal_reminders()

    assert get_push_titles(lease.user) == []


def test_offer_sent_inside_the_window_has_no_reminder(offered_lease):
    push_renewal_reminders()

    assert get_push_titles(offered_lease.user) == []
