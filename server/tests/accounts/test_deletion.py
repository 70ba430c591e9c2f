from datetime import date

import pytest
from django.apps import apps
from django.utils import timezone

from dev.factories.amenities import create_amenity, create_booking
from dev.factories.documents import create_document, upload_specimen
from dev.factories.enquiries import add_staff_reply, create_enquiry
from dev.factories.homes import create_lease, create_unit
from dev.factories.media import create_photo
from dev.factories.news import add_attendees, create_event
from dev.factories.payments import create_fee_charge, pay_charge
from dev.factories.people import create_user
from dev.factories.tickets import create_ticket
from fareej.accounts.models import User
from fareej.media.models import MediaContext, MediaFile
from fareej.notifications.services.outbox import queue_push
from tests.accounts.helpers import refresh_session, sign_in
from tests.helpers import ApiClient


@pytest.fixture
def former_resident():
    return create_user(
        subject="daniel",
        full_name="Daniel Okafor",
        nationality="NG",
        emergency_contact_name="Ada Okafor",
        emergency_contact_mobile="+971552345678",
    )


@pytest.fixture
def ended_lease(community, former_resident):
    return create_lease(create_unit(community), user=former_resident, status="ended")


def delete_account(user):
    return ApiClient(user).delete("/me")


def get_blockers(user):
    return ApiClient(user).get("/me/deletion-check").json()["blockers"]


def get_referring_models(user):
    """Return the label of each model that has a row with a foreign key to `user`."""
    return {
        model._meta.label
        for model in apps.get_models()
        for field in model._meta.fields
        if field.related_model is User and model.objects.filter(**{field.name: user}).exists()
    }


@pytest.mark.parametrize(
    ("lease_status", "expected_blockers"),
    [
        ("applied", ["open_application"]),
        ("approved", ["open_application"]),
        ("active", ["open_lease"]),
        ("renewal_pending", ["open_lease"]),
        ("ended", []),
        ("rejected", []),
        ("cancelled", []),
    ],
)
def test_open_lease_blocks_deletion(community, lease_status, expected_blockers):
    lease = create_lease(create_unit(community), status=lease_status)

    assert get_blockers(lease.user) == expected_blockers


@pytest.mark.parametrize(
    ("charge_status", "expected_blockers"),
    [("due", ["unpaid_charge"]), ("processing", ["unpaid_charge"]), ("paid", []), ("void", [])],
)
def test_unpaid_charge_blocks_deletion(ended_lease, charge_status, expected_blockers):
    create_fee_charge(ended_lease, status=charge_status)

    assert get_blockers(ended_lease.user) == expected_blockers


def test_unsent_refund_blocks_deletion(ended_lease):
    ended_lease.refunds.create(amount=3_650_00, reason="Move-out")

    assert get_blockers(ended_lease.user) == ["unsent_refund"]


def test_blocked_deletion_says_what_must_happen_first(resident):
    response = delete_account(resident)

    assert response.status_code == 409
    assert response.json()["message"] == (
        "Your account can't be deleted yet. Complete your move-out first."
    )


def test_user_without_a_profile_can_delete_the_account():
    assert delete_account(create_user(full_name="", mobile="")).status_code == 204


def test_deletion_erases_the_profile(former_resident):
    delete_account(former_resident)

    user = User.objects.get(id=former_resident.id)
    assert (user.full_name, user.auth_subject) == ("Deleted account", f"deleted#{user.id}")
    assert (user.mobile, user.email, user.nationality) == ("", "", "")
    assert (user.emergency_contact_name, user.emergency_contact_mobile) == ("", "")


@pytest.mark.usefixtures("issuer")
def test_only_the_lease_refers_to_a_deleted_user(
    community, ended_lease, former_resident, django_capture_on_commit_callbacks
):
    sign_in("daniel")
    create_document(former_resident, "contract", lease=ended_lease)
    create_ticket(ended_lease).comments.create(author=former_resident, body="Call me first.")
    create_enquiry(former_resident, community)
    create_booking(create_amenity(community), former_resident, timezone.now())
    event = create_event(community)
    add_attendees(event, former_resident)
    event.read_receipts.create(user=former_resident)
    former_resident.feedback.create(rating=5)
    former_resident.push_devices.create(token="phone")
    queue_push([former_resident.id], title="Hello", body="Daniel", route="/")

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(former_resident)

    assert get_referring_models(former_resident) == {"leases.Lease"}


def test_deletion_removes_stored_files(
    former_resident, settings, django_capture_on_commit_callbacks
):
    create_document(former_resident)
    upload_specimen(former_resident)
    create_photo("kitchen-1", MediaContext.TICKET, uploader=former_resident)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(former_resident)

    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_deletion_erases_bank_details(ended_lease):
    iban = "AE070331234567890123456"
    ended_lease.move_requests.create(
        type="out", status="completed", requested_date=date(2027, 1, 1), iban=iban
    )
    ended_lease.refunds.create(amount=100, reason="Move-out", iban=iban, sent_at=timezone.now())

    delete_account(ended_lease.user)

    assert (ended_lease.move_requests.get().iban, ended_lease.refunds.get().iban) == ("", "")


def test_deletion_keeps_the_ledger(ended_lease):
    pay_charge(create_fee_charge(ended_lease, amount=80_00))

    delete_account(ended_lease.user)

    assert ended_lease.charges.get().payments.get().amount == 80_00


def test_deletion_restores_the_capacity_of_an_event(community, former_resident):
    event = create_event(community, capacity=1)
    add_attendees(event, former_resident)

    delete_account(former_resident)

    event.refresh_from_db()
    assert event.remaining_capacity == 1


def test_deletion_keeps_another_users_documents(former_resident, resident):
    create_document(resident)

    delete_account(former_resident)

    assert resident.documents.get().file.is_attached is True


def test_access_token_stops_working_on_the_next_request(former_resident):
    delete_account(former_resident)

    assert ApiClient(former_resident).get("/me").status_code == 401


@pytest.mark.usefixtures("issuer")
def test_refresh_token_stops_working(former_resident):
    session = sign_in("daniel").json()

    delete_account(former_resident)

    assert refresh_session(session).status_code == 401


@pytest.mark.usefixtures("issuer")
def test_next_sign_in_creates_a_new_account(former_resident):
    delete_account(former_resident)

    assert sign_in("daniel").json()["user"]["id"] != str(former_resident.id)


def test_deleted_staff_lose_their_communities(staff):
    delete_account(staff)

    assert not staff.assignments.exists()


def test_ticket_of_deleted_staff_returns_to_open(lease, staff):
    ticket = create_ticket(lease, status="assigned", assignee=staff)

    delete_account(staff)

    ticket.refresh_from_db()
    assert (ticket.status, ticket.assignee) == ("open", None)


def test_replies_of_deleted_staff_stay_in_the_customers_thread(community, resident, staff):
    enquiry = create_enquiry(resident, community)
    add_staff_reply(enquiry, staff, "Yes, you can.", created_at=timezone.now())

    delete_account(staff)

    assert enquiry.messages.count() == 2


def test_news_cover_of_deleted_staff_stays(staff, django_capture_on_commit_callbacks):
    cover = create_photo("event-run", MediaContext.ANNOUNCEMENT, uploader=staff)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(staff)

    assert MediaFile.objects.get(id=cover.id).is_attached is True
