from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import Role, User
from fareej.accounts.services.locks import lock_user
from fareej.core.errors import InvalidInputError
from fareej.core.formatting import format_date
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.services.locks import lock_unit
from fareej.leases.services.notifications import notify_lease_decision
from fareej.leases.services.transitions import activate_lease
from fareej.leases.terms import MAX_INSTALMENTS, calculate_end_date
from fareej.payments.services.ledger import (
    create_deposit_charge,
    create_rent_charges,
    record_prior_payment,
)


@transaction.atomic
def register_existing_tenancy(
    *,
    administrator: User,
    user: User,
    unit_id: UUID,
    start_date: date,
    annual_rent: int,
    instalments: int,
    deposit_amount: int,
    paid_instalment_count: int,
) -> Lease:
    """Create an active lease for a sitting tenant.

    The deposit and the first `paid_instalment_count` instalments are recorded as already paid.
    """
    tenant = lock_user(user.id)
    unit = lock_unit(unit_id)
    if tenant.role == Role.STAFF or tenant.is_superuser:
        raise InvalidInputError("user", "Staff accounts can't rent. Choose the tenant's account.")
    if not unit.is_available:
        raise InvalidInputError("unit", f"{unit.code} is already {unit.status}.")
    _validate_term(start_date)
    _validate_instalments(instalments, paid_instalment_count)

    lease = Lease.objects.create(
        unit=unit,
        community_id=unit.community_id,
        user=tenant,
        status=LeaseStatus.ACTIVE,
        start_date=start_date,
        end_date=calculate_end_date(start_date),
        annual_rent=annual_rent,
        deposit_amount=deposit_amount,
        instalments=instalments,
        approved_at=timezone.now(),
    )
    activate_lease(lease, tenant=tenant)
    if deposit_amount > 0:
        record_prior_payment(charge=create_deposit_charge(lease=lease, due_date=start_date))
    for charge in create_rent_charges(lease=lease)[:paid_instalment_count]:
        record_prior_payment(charge=charge)
    record_decision(subject=lease, staff=administrator, action=DecisionAction.CREATED)
    notify_lease_decision(
        lease,
        title=f"Your lease for {unit.code} is now in Fareej",
        body=f"It runs until {format_date(lease.end_date)}. "
        "You can pay rent, report faults and book amenities in the app.",
    )
    return lease


def _validate_term(start_date: date) -> None:
    today = timezone.localdate()
    if start_date > today or calculate_end_date(start_date) < today:
        raise InvalidInputError("start_date", "Enter the day the current 12-month term started.")


def _validate_instalments(instalments: int, paid_instalment_count: int) -> None:
    if not 1 <= instalments <= MAX_INSTALMENTS:
        raise InvalidInputError("instalments", f"Enter a number from 1 to {MAX_INSTALMENTS}.")
    if not 0 <= paid_instalment_count <= instalments:
        raise InvalidInputError("paid_instalment_count", f"Enter a number from 0 to {instalments}.")
