"""Periodic scans that close applications after their deadline."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from fareej.leases.models import Lease, LeaseStatus
from fareej.leases.services.applications import dismiss_rejection
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import notify_lease_decision
from fareej.leases.services.transitions import cancel_lease
from fareej.payments.models import ChargeKind, ChargeStatus

REJECTION_DISPLAY_PERIOD = timedelta(days=7)


def expire_unpaid_approvals() -> None:
    expired_leases = Lease.objects.filter(
        status=LeaseStatus.APPROVED,
        deposit_deadline_date__lt=timezone.localdate(),
        charges__kind=ChargeKind.DEPOSIT,
        charges__status=ChargeStatus.DUE,
    )
    for lease_id in expired_leases.values_list("id", flat=True):
        with transaction.atomic():
            lease = lock_lease(lease_id)
            # A payment event can change the deposit between the scan and the lock.
            if not expired_leases.filter(id=lease_id).exists():
                continue
            cancel_lease(lease, reason="The deposit wasn't paid in time.")
            notify_lease_decision(
                lease,
                title=f"Your reservation of {lease.unit.code} has expired",
                body="The deposit wasn't paid within 7 days of approval, so we've released "
                "this home. You're welcome to apply again.",
            )


def expire_rejections() -> None:
    expired_leases = Lease.objects.filter(
        status=LeaseStatus.REJECTED,
        previous_lease=None,
        rejected_at__lte=timezone.now() - REJECTION_DISPLAY_PERIOD,
    )
    for lease_id in expired_leases.values_list("id", flat=True):
        dismiss_rejection(lease_id=lease_id)
