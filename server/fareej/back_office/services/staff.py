from uuid import UUID

from django.db import transaction

from fareej.accounts.models import Role, User
from fareej.accounts.services.locks import lock_user
from fareej.communities.models import Community, StaffAssignment
from fareej.core.errors import ConflictError, InvalidInputError
from fareej.core.hints import send_hint
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import record_decision
from fareej.leases.models import OPEN_STATUSES, LeaseStatus
from fareej.payments.selectors import get_unpaid_charges
from fareej.tickets.services.staff import unassign_tickets


@transaction.atomic
def set_staff_access(
    *, administrator: User, user_id: UUID, is_staff: bool, communities: list[Community]
) -> None:
    """Grant or revoke the staff role, and replace the user's assignments with `communities`."""
    user = lock_user(user_id)
    if is_staff:
        _check_can_be_staff(user)
        user.role = Role.STAFF
        _replace_assignments(user, communities)
        names = ", ".join(community.name for community in communities) or "no community"
        action, reason = DecisionAction.APPROVED, f"Staff of {names}"
    elif user.role == Role.STAFF:
        has_rented = user.leases.filter(status=LeaseStatus.ENDED).exists()
        user.role = Role.RESIDENT if has_rented else Role.PROSPECT
        _replace_assignments(user, [])
        action, reason = DecisionAction.CANCELLED, "Staff role removed"
    elif communities:
        raise InvalidInputError("communities", "Tick Community staff to assign communities.")
    else:
        return
    user.save(update_fields=["role"])
    record_decision(subject=user, staff=administrator, action=action, reason=reason)
    send_hint("account", user_ids=[user.id])


def _check_can_be_staff(user: User) -> None:
    has_open_lease = user.leases.filter(status__in=OPEN_STATUSES).exists()
    if has_open_lease or get_unpaid_charges(user).exists():
        raise ConflictError(
            "customer_account",
            f"Staff accounts don't rent, and {user} has an open lease or an unpaid charge. "
            "Ask them to sign in with a separate work account.",
        )


def _replace_assignments(user: User, communities: list[Community]) -> None:
    removed_assignments = user.assignments.exclude(community__in=communities)
    unassign_tickets(staff=user, community_ids=[row.community_id for row in removed_assignments])
    removed_assignments.delete()
    StaffAssignment.objects.bulk_create(
        [StaffAssignment(user=user, community=community) for community in communities],
        ignore_conflicts=True,
    )
