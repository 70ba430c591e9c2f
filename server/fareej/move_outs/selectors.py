from django.db.models import OuterRef, QuerySet, Subquery

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.models import OPEN_MOVE_STATUSES, Lease, MoveRequest, MoveType
from fareej.leases.selectors import get_pending_renewals, get_staff_leases
from fareej.move_outs.models import Settlement
from fareej.payments.models import UNPAID_STATUSES, Charge


def get_staff_move_outs(staff: User) -> QuerySet[MoveRequest]:
    return MoveRequest.objects.filter(
        type=MoveType.OUT, lease__community_id__in=get_staff_community_ids(staff)
    ).select_related("lease__user", "lease__unit__community")


def get_leases_with_move_out_conflicts(staff: User) -> QuerySet[Lease]:
    """Annotate `open_move_out_id` and `pending_renewal_id`. Each prevents a new move-out."""
    open_move_outs = MoveRequest.objects.filter(
        lease=OuterRef("id"), type=MoveType.OUT, status__in=OPEN_MOVE_STATUSES
    )
    pending_renewals = get_pending_renewals(OuterRef("pk"))
    return (
        get_staff_leases(staff)
        .select_related("user", "unit__community")
        .annotate(
            open_move_out_id=Subquery(open_move_outs.values("id")),
            pending_renewal_id=Subquery(pending_renewals.values("id")),
        )
    )


def get_latest_move_out(lease: Lease) -> MoveRequest | None:
    return lease.move_requests.filter(type=MoveType.OUT).order_by("created_at").last()


def get_open_move_out(lease: Lease) -> MoveRequest | None:
    return lease.move_requests.filter(type=MoveType.OUT, status__in=OPEN_MOVE_STATUSES).first()


def get_settlement(lease: Lease) -> Settlement:
    return Settlement.objects.select_related("refund", "fee").get(lease=lease)


def get_unpaid_tenancy_charges(lease: Lease) -> QuerySet[Charge]:
    """Return the unpaid charges of `lease` and of the resident's earlier leases on its unit."""
    return Charge.objects.filter(
        lease__unit_id=lease.unit_id, lease__user_id=lease.user_id, status__in=UNPAID_STATUSES
    ).order_by("due_date", "created_at")
