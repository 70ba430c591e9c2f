from datetime import date

import pytest

from dev.factories.people import create_user
from fareej.core.errors import InvalidInputError
from fareej.leases.services.tenancies import register_existing_tenancy
from tests.helpers import ApiClient
from tests.leases.helpers import get_status


def register_tenancy(user, unit, **fields):
    terms = {
        "start_date": date(2026, 9, 1),
        "annual_rent": 80_000_00,
        "instalments": 4,
        "deposit_amount": 3_500_00,
        "paid_instalment_count": 2,
    }
    return register_existing_tenancy(
        administrator=create_user(is_superuser=True), user=user, unit_id=unit.id, **terms | fields
    )


def test_registration_activates_the_lease_and_occupies_the_unit(unit, prospect):
    lease = register_tenancy(prospect, unit)

    assert (get_status(lease), get_status(unit)) == ("active", "occupied")


def test_registration_makes_the_user_a_resident(unit, prospect):
    register_tenancy(prospect, unit)

    assert ApiClient(prospect).get("/me").json()["role"] == "resident"


def test_registration_records_what_was_already_paid(unit, prospect):
    charges = register_tenancy(prospect, unit).charges.order_by("kind", "due_date")

    assert list(charges.values_list("kind", "amount", "status")) == [
        ("deposit", 3_500_00, "paid"),
        ("rent", 20_000_00, "paid"),
        ("rent", 20_000_00, "paid"),
        ("rent", 20_000_00, "due"),
        ("rent", 20_000_00, "due"),
    ]


def test_tenancy_without_a_deposit_has_no_deposit_charge(unit, prospect):
    lease = register_tenancy(prospect, unit, deposit_amount=0)

    assert not lease.charges.filter(kind="deposit").exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("start_date", date(2027, 1, 12)),
        ("start_date", date(2026, 1, 11)),
        ("instalments", 13),
        ("paid_instalment_count", 5),
    ],
)
def test_invalid_term_is_reported_at_its_field(unit, prospect, field, value):
    with pytest.raises(InvalidInputError) as error:
        register_tenancy(prospect, unit, **{field: value})

    assert list(error.value.field_errors) == [field]


def test_occupied_unit_is_refused(lease, prospect):
    with pytest.raises(InvalidInputError, match="B-1204 is already occupied"):
        register_tenancy(prospect, lease.unit)


def test_staff_account_is_refused(unit, staff):
    with pytest.raises(InvalidInputError, match="Staff accounts can't rent"):
        register_tenancy(staff, unit)
