from typing import Any

from dev.factories.homes import create_lease
from dev.factories.payments import pay_charge
from fareej.communities.models import Unit
from fareej.leases.models import Lease, LeaseStatus, MoveRequest, MoveStatus, MoveType
from fareej.payments.models import ChargeKind
from fareej.payments.services import ledger


def create_application(unit: Unit, **fields: Any) -> Lease:
    return create_lease(unit, status=LeaseStatus.APPLIED, **fields)


def create_approved_lease(unit: Unit, *, is_deposit_paid: bool = False, **fields: Any) -> Lease:
    """Create an approved lease with its deposit and rent charges."""
    lease = create_lease(unit, status=LeaseStatus.APPROVED, **fields)
    assert lease.deposit_deadline_date is not None
    ledger.create_deposit_charge(lease=lease, due_date=lease.deposit_deadline_date)
    ledger.create_rent_charges(lease=lease)
    if is_deposit_paid:
        pay_deposit(lease)
    return lease


def pay_deposit(lease: Lease) -> None:
    pay_charge(lease.charges.get(kind=ChargeKind.DEPOSIT))


def create_move_in(lease: Lease, *, is_scheduled: bool = False, **fields: Any) -> MoveRequest:
    """Create a move-in request for the lease's start date."""
    defaults: dict[str, Any] = {"type": MoveType.IN, "requested_date": lease.start_date}
    if is_scheduled:
        defaults |= {"status": MoveStatus.SCHEDULED, "scheduled_date": lease.start_date}
    return lease.move_requests.create(**defaults | fields)
