from functools import partial
from uuid import uuid4

import pytest

from dev.factories.enquiries import create_enquiry
from dev.factories.people import create_staff
from tests.helpers import (
    ApiClient,
    get_push_titles,
    get_queued_pushes,
    get_values,
    run_concurrently,
)


@pytest.fixture
def enquiry(resident, community):
    return create_enquiry(resident, community)


def send_staff_reply(staff, enquiry, **options):
    path = f"/staff/enquiries/{enquiry.id}/messages"
    return ApiClient(staff).post(path, {"body": "Yes, you can."}, **options)


def send_user_reply(enquiry):
    return ApiClient(enquiry.user).post(f"/enquiries/{enquiry.id}/messages", {"body": "Thanks!"})


def get_enquiry(enquiry):
    return ApiClient(enquiry.user).get(f"/enquiries/{enquiry.id}").json()


def test_staff_reply_sets_answered_and_unread(staff, enquiry):
    send_staff_reply(staff, enquiry)

    answered = get_enquiry(enquiry)
    assert (answered["status"], answered["isUnread"]) == ("answered", True)


def test_staff_reply_pushes_to_the_user(staff, enquiry):
    send_staff_reply(staff, enquiry)

    [push] = get_queued_pushes(enquiry.user)
    assert (push.title, push.route) == ("Noura Rashid replied", f"/enquiries/{enquiry.id}")


def test_user_reply_sets_open(staff, enquiry):
    send_staff_reply(staff, enquiry)
    send_user_reply(enquiry)

    assert get_enquiry(enquiry)["status"] == "open"


def test_opening_the_thread_clears_the_unread_mark(staff, enquiry):
    send_staff_reply(staff, enquiry)

    ApiClient(enquiry.user).put(f"/enquiries/{enquiry.id}/read")

    assert get_enquiry(enquiry)["isUnread"] is False


def test_list_puts_the_latest_message_first(staff, enquiry, resident, community):
    create_enquiry(resident, community, body="Is the pool open?")
    send_staff_reply(staff, enquiry)

    previews = get_values(ApiClient(resident).get("/enquiries"), "lastMessagePreview")

    assert previews == ["Yes, you can.", "Is the pool open?"]


def test_user_closes_the_enquiry_without_a_push(enquiry):
    response = ApiClient(enquiry.user).post(f"/enquiries/{enquiry.id}/close")

    assert (response.json()["status"], get_push_titles(enquiry.user)) == ("closed", [])


def test_repeated_staff_closure_pushes_once(staff, enquiry):
    ApiClient(staff).post(f"/staff/enquiries/{enquiry.id}/close")
    ApiClient(staff).post(f"/staff/enquiries/{enquiry.id}/close")

    assert get_push_titles(enquiry.user) == ["Your enquiry was closed"]


def test_closed_enquiry_refuses_messages(resident, community):
    enquiry = create_enquiry(resident, community, status="closed")

    assert send_user_reply(enquiry).json()["code"] == "enquiry_closed"


def test_staff_filter_by_status(staff, enquiry, resident, community):
    create_enquiry(resident, community, status="closed")

    response = ApiClient(staff).get("/staff/enquiries", {"status": "open"})

    assert get_values(response, "id") == [str(enquiry.id)]


def test_another_user_cannot_read_the_thread(enquiry, prospect):
    assert ApiClient(prospect).get(f"/enquiries/{enquiry.id}/messages").status_code == 404


def test_staff_of_another_community_cannot_reply(enquiry, other_community):
    assert send_staff_reply(create_staff(other_community), enquiry).status_code == 404


def test_user_list_takes_three_queries(lease, django_assert_num_queries):
    for _ in range(5):
        create_enquiry(lease.user, lease.community, unit=lease.unit)

    with django_assert_num_queries(3):
        ApiClient(lease.user).get("/enquiries")


def test_staff_list_takes_four_queries(lease, staff, django_assert_num_queries):
    for _ in range(5):
        create_enquiry(lease.user, lease.community, unit=lease.unit)

    with django_assert_num_queries(4):
        ApiClient(staff).get("/staff/enquiries")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_store_one_reply(staff, enquiry):
    headers = {"Idempotency-Key": str(uuid4())}

    run_concurrently([partial(send_staff_reply, staff, enquiry, headers=headers)] * 8)

    assert enquiry.messages.filter(author=staff).count() == 1
