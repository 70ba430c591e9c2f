from datetime import date, timedelta

import pytest
from django.utils import timezone

from dev.factories.applications import create_application
from dev.factories.documents import create_document
from dev.factories.enquiries import create_enquiry
from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_staff
from dev.factories.tenancy import create_ending_lease, create_offer, create_renewal
from tests.dashboard.helpers import create_move
from tests.helpers import ApiClient, get_values


def get_queue(staff, **query):
    return ApiClient(staff).get("/staff/queue", query)


def list_kinds(staff, **query):
    return get_values(get_queue(staff, **query), "kind")


def subtract_hours(hour_count):
    return timezone.now() - timedelta(hours=hour_count)


def create_item_of_each_kind(community):
    application = create_application(create_unit(community), created_at=subtract_hours(6))
    create_document(application.user, status="pending", created_at=subtract_hours(2))
    create_enquiry(application.user, community, last_message_at=subtract_hours(4))
    approved_lease = create_lease(create_unit(community), status="approved")
    create_move(approved_lease, "in", created_at=subtract_hours(1))
    create_move(create_lease(create_unit(community)), "out", created_at=subtract_hours(5))
    create_renewal(create_ending_lease(community, days_left=60), created_at=subtract_hours(3))
    create_ending_lease(community, days_left=110)
    create_ending_lease(community, days_left=-4)


def test_queue_lists_every_kind_oldest_first(community, staff):
    create_item_of_each_kind(community)

    assert list_kinds(staff) == [
        "renewal_offer",
        "expired_lease",
        "application",
        "move_out",
        "enquiry",
        "renewal",
        "document",
        "move_in",
    ]


def test_queue_omits_other_communities(other_community, staff):
    create_item_of_each_kind(other_community)

    assert list_kinds(staff) == []


def test_staff_with_no_community_have_an_empty_queue(community):
    create_application(create_unit(community))

    assert get_queue(create_staff()).json()["count"] == 0


def test_item_names_the_person_and_the_unit(lease, staff):
    create_document(lease.user, "visa", status="pending")

    item = get_queue(staff).json()["results"][0]

    assert (item["fullName"], item["unitCode"], item["documentType"]) == (
        "Layla Haddad",
        "B-1204",
        "visa",
    )


def test_enquiry_of_a_prospect_has_no_unit(community, prospect, staff):
    create_enquiry(prospect, community)

    assert get_values(get_queue(staff), "unitCode") == [None]


@pytest.mark.parametrize("status", ["answered", "closed"])
def test_only_open_enquiries_wait(community, prospect, staff, status):
    create_enquiry(prospect, community, status=status)

    assert list_kinds(staff) == []


def test_document_of_a_resident_with_two_leases_is_listed_once(community, resident, staff):
    create_lease(create_unit(community), user=resident)
    create_document(resident, status="pending")

    assert list_kinds(staff) == ["document"]


def test_document_of_a_former_resident_is_not_listed(community, staff):
    create_document(create_lease(create_unit(community), status="ended").user, status="pending")

    assert list_kinds(staff) == []


@pytest.mark.parametrize(
    ("days_left", "expected_kinds"),
    [(121, []), (120, ["renewal_offer"]), (0, ["renewal_offer"]), (-1, ["expired_lease"])],
)
def test_lease_needs_an_offer_from_120_days_until_it_expires(
    community, staff, days_left, expected_kinds
):
    create_ending_lease(community, days_left=days_left)

    assert list_kinds(staff) == expected_kinds


def test_lease_with_an_offer_needs_no_other(community, staff):
    lease = create_ending_lease(community, days_left=100)
    create_offer(lease)

    assert list_kinds(staff) == []


def test_resident_who_is_moving_out_needs_no_offer(community, staff):
    create_move(create_ending_lease(community, days_left=100), "out")

    assert list_kinds(staff) == ["move_out"]


def test_approved_renewal_leaves_the_queue(community, staff):
    create_renewal(create_ending_lease(community, days_left=60), approved_at=timezone.now())

    assert list_kinds(staff) == []


def test_expired_lease_with_a_pending_renewal_is_not_flagged(community, staff):
    create_renewal(create_ending_lease(community, days_left=-1))

    assert list_kinds(staff) == ["renewal"]


def test_scheduled_move_waits_from_its_date(community, lease, staff):
    create_move(
        lease,
        "out",
        status="scheduled",
        scheduled_date=date(2027, 2, 28),
        created_at=subtract_hours(48),
    )
    create_application(create_unit(community))

    assert list_kinds(staff) == ["application", "move_out"]


def test_kind_filter_keeps_the_counts_of_other_kinds(community, prospect, staff):
    create_application(create_unit(community))
    create_application(create_unit(community))
    create_enquiry(prospect, community)

    page = get_queue(staff, kind="enquiry").json()

    assert (page["count"], page["kindCounts"]) == (
        1,
        [{"kind": "application", "count": 2}, {"kind": "enquiry", "count": 1}],
    )


def test_community_filter_narrows_the_queue(community, other_community, prospect):
    staff = create_staff(community, other_community)
    create_application(create_unit(community))
    create_enquiry(prospect, other_community)

    assert list_kinds(staff, communityId=other_community.id) == ["enquiry"]


def test_community_filter_cannot_widen_the_scope(other_community, staff):
    create_application(create_unit(other_community))

    assert list_kinds(staff, communityId=other_community.id) == []


@pytest.mark.parametrize(("page", "expected"), [(1, (20, 2)), (2, (1, None)), (3, (0, None))])
def test_queue_has_20_items_a_page(community, prospect, staff, page, expected):
    for _ in range(21):
        create_enquiry(prospect, community)

    body = get_queue(staff, page=page).json()

    assert (len(body["results"]), body["nextPage"]) == expected


def test_unknown_kind_is_refused(staff):
    assert get_queue(staff, kind="parcel").status_code == 400


def test_resident_cannot_read_the_queue(resident):
    assert get_queue(resident).status_code == 403


def test_queue_query_count_does_not_grow_with_rows(community, staff, django_assert_num_queries):
    create_item_of_each_kind(community)
    create_item_of_each_kind(community)

    with django_assert_num_queries(5):
        get_queue(staff)
