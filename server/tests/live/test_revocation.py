from functools import partial

import pytest

from dev.factories.people import create_staff, create_user
from fareej.back_office.services.staff import set_staff_access
from fareej.core.hints import send_hint
from tests.helpers import ApiClient
from tests.live.helpers import collect_events

pytestmark = pytest.mark.django_db(transaction=True)


def test_removed_assignment_stops_that_communitys_hints(community, other_community):
    staff = create_staff(community, other_community)

    def remove_assignment_then_write():
        set_staff_access(
            administrator=create_user(is_superuser=True),
            user_id=staff.id,
            is_staff=True,
            communities=[other_community],
        )
        send_hint("tickets", staff_of=[community.id])
        send_hint("enquiries", staff_of=[other_community.id])

    assert collect_events(staff, remove_assignment_then_write) == ["account", "enquiries"]


def test_account_deletion_closes_the_socket(prospect):
    assert collect_events(prospect, partial(ApiClient(prospect).delete, "/me")) == ["closed 4401"]
