from functools import partial
from uuid import uuid4

import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.payments import create_fee_charge, create_ledger, pay_charge
from dev.factories.people import create_staff
from fareej.decisions.models import Decision
from tests.helpers import ApiClient, get_push_titles, get_queued_pushes, run_concurrently
from tests.payments.helpers import get_charge

FEE = {"amount": 150_00, "description": "Access card", "dueDate": "2027-01-20"}


def add_fee(staff, lease, headers=None, **fields):
    path = f"/staff/leases/{lease.id}/charges"
    return ApiClient(staff).post(path, FEE | fields, headers=headers)


def void_charge(staff, charge, reason="Added by mistake"):
    return ApiClient(staff).post(f"/staff/charges/{charge.id}/void", {"reason": reason})


def test_fee_is_due_under_its_description(staff, lease):
    fee = add_fee(staff, lease).json()

    assert (fee["title"], fee["amount"], fee["status"]) == ("Access card", 15000, "due")


def test_fee_is_pushed_to_the_tenant(staff, lease, resident):
    add_fee(staff, lease)

    assert get_queued_pushes(resident)[0].body == "Access card, AED 150.00, due 20 Jan 2027."


def test_retried_request_adds_one_fee(staff, lease):
    headers = {"Idempotency-Key": str(uuid4())}

    add_fee(staff, lease, headers)
    add_fee(staff, lease, headers)

    assert lease.charges.count() == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", 199),
        ("amount", 10**20),
        ("description", "  "),
        ("description", "x" * 101),
        ("dueDate", "2027-01-10"),
        ("dueDate", "2028-01-12"),
    ],
)
def test_bad_fee_gets_a_message_at_its_field(staff, lease, field, value):
    assert list(add_fee(staff, lease, **{field: value}).json()["fieldErrors"]) == [field]


def test_application_takes_no_fee(staff, community):
    application = create_lease(create_unit(community), status="applied")

    assert add_fee(staff, application).json()["code"] == "lease_not_billable"


def test_deleted_account_takes_no_fee(staff, community):
    lease = create_lease(create_unit(community), status="ended")
    ApiClient(lease.user).delete("/me")

    assert add_fee(staff, lease).json()["code"] == "account_deleted"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("trial_index", range(3))
def test_simultaneous_fee_and_account_deletion_admit_one(staff, community, trial_index):
    lease = create_lease(create_unit(community), status="ended")

    responses = run_concurrently(
        [partial(add_fee, staff, lease), partial(ApiClient(lease.user).delete, "/me")]
    )

    assert [response.status_code for response in responses] in ([201, 409], [409, 204])


def test_staff_of_another_community_cannot_add_a_fee(lease, other_community):
    assert add_fee(create_staff(other_community), lease).status_code == 404


def test_tenant_sees_why_a_charge_is_void(staff, charge):
    void_charge(staff, charge)

    body = get_charge(charge)
    assert (body["status"], body["voidReason"]) == ("void", "Added by mistake")


def test_void_records_who_and_why(staff, charge):
    void_charge(staff, charge)

    decision = Decision.objects.get(subject_id=charge.id)
    assert (decision.staff, decision.reason) == (staff, "Added by mistake")


def test_void_is_pushed_to_the_tenant(staff, charge, resident):
    void_charge(staff, charge)

    assert get_push_titles(resident) == ["Charge cancelled"]


def test_void_needs_a_reason(staff, charge):
    assert list(void_charge(staff, charge, reason=" ").json()["fieldErrors"]) == ["reason"]


def test_second_void_says_who_decided(staff, charge):
    void_charge(staff, charge)

    assert void_charge(staff, charge).json()["message"] == (
        "Noura Rashid already voided this on Mon 11 Jan, 12:00 pm."
    )


def test_paid_charge_cannot_be_voided(staff, charge):
    assert void_charge(staff, pay_charge(charge)).json()["code"] == "already_paid"


def test_deposit_of_an_approved_lease_cannot_be_voided(staff, deposit):
    assert void_charge(staff, deposit).json()["code"] == "deposit_required"


def test_staff_of_another_community_cannot_void(charge, other_community):
    assert void_charge(create_staff(other_community), charge).status_code == 404


def test_staff_list_every_charge_of_a_lease_in_three_queries(
    staff, lease, django_assert_num_queries
):
    create_ledger(lease, paid_instalment_count=1)
    create_fee_charge(lease, status="void")

    with django_assert_num_queries(3):
        charges = ApiClient(staff).get(f"/staff/leases/{lease.id}/charges").json()

    assert [row["status"] for row in charges] == ["paid", "paid", "due", "void", "due", "due"]
