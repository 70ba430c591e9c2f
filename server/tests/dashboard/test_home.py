from datetime import timedelta

import pytest
from django.utils import timezone

from dev.factories.documents import create_document
from dev.factories.enquiries import create_enquiry
from dev.factories.homes import create_lease, create_unit
from dev.factories.news import create_notice
from dev.factories.tickets import create_ticket
from tests.dashboard.helpers import create_move
from tests.helpers import ApiClient


def get_home(user):
    return ApiClient(user).get("/home").json()


def add_days(day_count):
    return timezone.localdate() + timedelta(days=day_count)


def create_fee(lease, *, amount=100_00, days_ahead=0, status="due"):
    return lease.charges.create(
        kind="fee", amount=amount, due_date=add_days(days_ahead), status=status, description="Key"
    )


def test_new_user_has_an_empty_home(prospect):
    assert get_home(prospect) == {
        "leaseCards": [],
        "amountDue": 0,
        "dueCharges": [],
        "openTickets": [],
        "announcements": [],
        "unreadAnnouncementCount": 0,
        "unreadEnquiryCount": 0,
        "identityDocuments": [],
    }


def test_staff_have_no_home(staff):
    assert ApiClient(staff).get("/home").status_code == 403


def test_amount_due_is_what_is_overdue_or_due_within_30_days(lease):
    create_fee(lease, amount=1_00, days_ahead=-40)
    create_fee(lease, amount=20_00, days_ahead=30)
    create_fee(lease, amount=300_00, days_ahead=31)

    assert get_home(lease.user)["amountDue"] == 21_00


@pytest.mark.parametrize("status", ["processing", "paid", "void"])
def test_amount_due_counts_only_due_charges(lease, status):
    create_fee(lease, status=status)

    assert get_home(lease.user)["amountDue"] == 0


def test_former_resident_keeps_their_dues(community):
    lease = create_lease(create_unit(community), status="ended")
    create_fee(lease, amount=500_00)

    assert get_home(lease.user)["amountDue"] == 500_00


def test_amount_due_omits_the_charges_of_others(lease, prospect):
    create_fee(lease)

    assert get_home(prospect)["amountDue"] == 0


def test_home_lists_only_open_tickets(lease):
    create_ticket(lease, status="in_progress")
    create_ticket(lease, status="closed")

    assert [ticket["status"] for ticket in get_home(lease.user)["openTickets"]] == ["in_progress"]


def test_home_lists_the_latest_three_announcements(community, resident):
    for title in ["First", "Second", "Third", "Fourth"]:
        create_notice(community, title=title)

    titles = [post["title"] for post in get_home(resident)["announcements"]]

    assert titles == ["Fourth", "Third", "Second"]


def test_unread_count_covers_more_than_the_listed_announcements(community, resident):
    for _ in range(4):
        create_notice(community)

    assert get_home(resident)["unreadAnnouncementCount"] == 4


def test_home_counts_unread_enquiries(community, prospect):
    create_enquiry(prospect, community, is_unread=True)
    create_enquiry(prospect, community)

    assert get_home(prospect)["unreadEnquiryCount"] == 1


def test_home_reports_an_expiring_document(resident):
    create_document(resident, "visa", expiry_date=add_days(21))

    assert get_home(resident)["identityDocuments"] == [
        {"type": "visa", "status": "accepted", "validity": "expiring", "expiryDate": "2027-02-01"}
    ]


def test_replacement_clears_the_warning_of_an_expired_document(resident):
    create_document(resident, "visa", expiry_date=add_days(-1))
    create_document(resident, "visa", status="pending")

    documents = get_home(resident)["identityDocuments"]

    assert [document["validity"] for document in documents] == ["valid"]


def test_home_query_count_does_not_grow_with_rows(community, resident, django_assert_num_queries):
    for document_type in ("passport", "visa", "emirates_id"):
        lease = create_lease(create_unit(community), user=resident)
        create_move(lease, "out")
        create_fee(lease)
        create_ticket(lease)
        create_notice(community)
        create_document(resident, document_type)

    with django_assert_num_queries(9):
        get_home(resident)
