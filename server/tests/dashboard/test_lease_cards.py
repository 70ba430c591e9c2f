from datetime import timedelta

import pytest
from django.utils import timezone

from dev.factories.homes import create_lease, create_unit
from dev.factories.tenancy import create_ending_lease, create_offer, create_renewal
from tests.dashboard.helpers import create_move
from tests.helpers import ApiClient


def get_cards(user):
    return ApiClient(user).get("/home").json()["leaseCards"]


def list_statuses(user):
    return [card["lease"]["status"] for card in get_cards(user)]


def get_renewal_stage(lease):
    (card,) = get_cards(lease.user)
    return card["renewalStage"]


def create_cancelled_application(community, cancel_reason="The deposit wasn't paid in time."):
    return create_lease(
        create_unit(community),
        status="cancelled",
        cancelled_at=timezone.now(),
        cancel_reason=cancel_reason,
    )


def create_vacated_lease(community):
    lease = create_lease(create_unit(community), status="ended")
    create_move(lease, "out", status="completed", completed_at=timezone.now())
    return lease


@pytest.mark.parametrize("status", ["applied", "approved", "active"])
def test_open_lease_has_a_card(community, status):
    assert list_statuses(create_lease(create_unit(community), status=status).user) == [status]


def test_resident_who_applies_for_another_unit_has_two_cards(community, resident):
    create_lease(create_unit(community), user=resident, status="applied")

    assert list_statuses(resident) == ["active", "applied"]


def test_rejected_application_shows_its_reason(community):
    lease = create_lease(create_unit(community), status="rejected", reject_reason="No pets.")

    assert get_cards(lease.user)[0]["lease"]["rejectReason"] == "No pets."


def test_expired_application_shows_why_it_was_cancelled(community):
    lease = create_cancelled_application(community)

    assert get_cards(lease.user)[0]["lease"]["cancelReason"] == "The deposit wasn't paid in time."


def test_expired_application_has_no_card_after_7_days(community, clock):
    lease = create_cancelled_application(community)

    clock.shift(timedelta(days=7, minutes=1))

    assert list_statuses(lease.user) == []


def test_new_application_replaces_an_expired_one(community):
    user = create_cancelled_application(community).user

    create_lease(create_unit(community), user=user, status="applied")

    assert list_statuses(user) == ["applied"]


def test_withdrawn_application_has_no_card(community):
    assert list_statuses(create_cancelled_application(community, cancel_reason="").user) == []


@pytest.mark.parametrize(("day_count", "expected_statuses"), [(59, ["ended"]), (61, [])])
def test_vacated_lease_has_a_card_for_60_days(community, clock, day_count, expected_statuses):
    lease = create_vacated_lease(community)

    clock.shift(timedelta(days=day_count))

    assert list_statuses(lease.user) == expected_statuses


def test_approved_lease_carries_its_newest_move_in(community):
    lease = create_lease(create_unit(community), status="approved")
    create_move(lease, "in", status="rejected")
    create_move(lease, "in")

    assert get_cards(lease.user)[0]["moveRequest"]["status"] == "submitted"


def test_active_lease_carries_no_completed_move_in(lease):
    create_move(lease, "in", status="completed")

    assert get_cards(lease.user)[0]["moveRequest"] is None


def test_active_lease_carries_no_withdrawn_move_out(lease):
    create_move(lease, "out", status="withdrawn")

    assert get_cards(lease.user)[0]["moveRequest"] is None


@pytest.mark.parametrize(("days_left", "expected_stage"), [(91, None), (90, "awaiting_offer")])
def test_renewal_opens_at_90_days(community, days_left, expected_stage):
    assert get_renewal_stage(create_ending_lease(community, days_left=days_left)) == expected_stage


def test_offer_is_shown_inside_the_renewal_window(community):
    lease = create_ending_lease(community, days_left=89)
    create_offer(lease)

    assert get_renewal_stage(lease) == "offered"


def test_declined_offer_is_shown_as_declined(community):
    lease = create_ending_lease(community, days_left=89)
    create_offer(lease, declined_at=timezone.now())

    assert get_renewal_stage(lease) == "declined"


@pytest.mark.parametrize(
    ("status", "expected_stage"),
    [("renewal_pending", "in_review"), ("rejected", "rejected"), ("cancelled", "offered")],
)
def test_renewal_is_part_of_the_current_card(community, status, expected_stage):
    lease = create_ending_lease(community, days_left=60)
    renewal = create_renewal(lease)
    renewal.status = status
    renewal.save()

    assert get_renewal_stage(lease) == expected_stage


def test_approved_renewal_is_shown_as_approved(community):
    lease = create_ending_lease(community, days_left=60)
    create_renewal(lease, approved_at=timezone.now())

    assert get_renewal_stage(lease) == "approved"
