from datetime import date

import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.payments import create_fee_charge, create_payment
from fareej.leases.models import LeaseStatus
from fareej.payments.services.ledger import create_deposit_charge, create_rent_charges


@pytest.fixture
def charge(lease):
    """A fee of AED 80.00 for a replacement key, due on 25 January 2027."""
    return create_fee_charge(lease)


@pytest.fixture
def payment(charge):
    return create_payment(charge)


@pytest.fixture
def deposit(community, prospect):
    """The unpaid deposit of an approved lease, whose deadline is 18 January 2027."""
    lease = create_lease(create_unit(community), user=prospect, status=LeaseStatus.APPROVED)
    create_rent_charges(lease=lease)
    return create_deposit_charge(lease=lease, due_date=date(2027, 1, 18))
