from datetime import date, timedelta

from dev.factories.documents import create_document
from dev.factories.homes import create_lease, create_unit
from dev.factories.tenancy import create_renewal
from fareej.decisions.services import record_decision
from tests.dashboard.helpers import create_move
from tests.helpers import ApiClient


def get_tenancy(staff, lease):
    return ApiClient(staff).get(f"/staff/tenancies/{lease.id}")


def test_tenancy_of_another_community_is_not_found(other_community, staff):
    assert get_tenancy(staff, create_lease(create_unit(other_community))).status_code == 404


def test_resident_cannot_read_a_tenancy(lease):
    assert get_tenancy(lease.user, lease).status_code == 403


def test_tenancy_lists_the_documents_of_its_tenant(lease, prospect, staff):
    create_document(lease.user, "visa")
    create_document(prospect, "passport")

    documents = get_tenancy(staff, lease).json()["documents"]

    assert [document["type"] for document in documents] == ["visa"]


def test_tenancy_lists_only_the_governing_document_of_a_type(lease, staff):
    for status in ("accepted", "pending", "rejected"):
        create_document(lease.user, "visa", status=status)

    documents = get_tenancy(staff, lease).json()["documents"]

    assert [document["status"] for document in documents] == ["pending"]


def test_tenancy_links_to_its_pending_renewal(lease, staff):
    renewal = create_renewal(lease)

    assert get_tenancy(staff, lease).json()["pendingRenewalId"] == str(renewal.id)


def test_documents_are_hidden_once_the_tenant_has_no_open_lease(community, staff):
    lease = create_lease(create_unit(community), status="ended")
    create_document(lease.user)

    assert get_tenancy(staff, lease).json()["documents"] == []


def test_tenancy_carries_only_an_open_move_request(lease, staff):
    create_move(lease, "in", status="completed")
    create_move(lease, "out")

    assert get_tenancy(staff, lease).json()["openMoveRequest"]["type"] == "out"


def test_history_lists_decisions_on_related_records_newest_first(lease, staff, clock):
    fee = lease.charges.create(
        kind="fee", amount=80_00, due_date=date(2027, 2, 1), description="Replacement key"
    )
    for subject, action in [
        (lease, "approved"),
        (create_move(lease, "in", status="completed"), "completed"),
        (fee, "created"),
    ]:
        record_decision(subject=subject, staff=staff, action=action)
        clock.shift(timedelta(minutes=1))

    history = get_tenancy(staff, lease).json()["history"]

    assert [(entry["subjectTitle"], entry["decision"]["action"]) for entry in history] == [
        ("Replacement key", "created"),
        ("Move-in", "completed"),
        ("Application", "approved"),
    ]


def test_tenancy_query_count_does_not_grow_with_rows(lease, staff, django_assert_num_queries):
    for document_type in ("passport", "visa", "emirates_id"):
        document = create_document(lease.user, document_type)
        record_decision(subject=document, staff=staff, action="approved")

    with django_assert_num_queries(7):
        get_tenancy(staff, lease)
