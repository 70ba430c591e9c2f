from functools import partial

import pytest
from django.db import transaction

from dev.factories.homes import create_lease, create_resident, create_unit
from dev.factories.people import create_staff
from fareej.core.hints import send_hint
from tests.live.helpers import collect_events

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def users(community, other_community, resident, prospect, staff):
    return {
        "resident": resident,
        "prospect": prospect,
        "staff": staff,
        "applicant": create_lease(create_unit(community), status="applied").user,
        "approved": create_lease(create_unit(community), status="approved").user,
        "former_resident": create_lease(create_unit(community), status="ended").user,
        "other_resident": create_resident(other_community),
        "other_staff": create_staff(other_community),
    }


def get_recipients(users, **scope):
    step = partial(send_hint, "tickets", **scope)
    return [name for name, user in users.items() if collect_events(user, step)]


def test_user_hint_reaches_only_that_user(users, resident):
    assert get_recipients(users, user_ids=[resident.id]) == ["resident"]


def test_staff_hint_reaches_only_that_communitys_staff(users, community):
    assert get_recipients(users, staff_of=[community.id]) == ["staff"]


def test_audience_hint_reaches_only_approved_and_active_leases(users, community):
    assert get_recipients(users, audience_of=[community.id]) == ["resident", "approved"]


def test_rolled_back_write_sends_no_hint(resident):
    @transaction.atomic
    def roll_back_write():
        send_hint("tickets", user_ids=[resident.id])
        transaction.set_rollback(True)

    assert collect_events(resident, roll_back_write) == []


def test_open_socket_joins_the_audience_of_a_new_lease(prospect, community):
    def start_lease():
        create_lease(create_unit(community), user=prospect)
        send_hint("leases", user_ids=[prospect.id])

    publish_post = partial(send_hint, "announcements", audience_of=[community.id])

    assert collect_events(prospect, start_lease, publish_post) == ["leases", "announcements"]
