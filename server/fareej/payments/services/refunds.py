from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.decisions.models import DecisionAction
from fareej.decisions.services import build_already_decided_error, record_decision
from fareej.leases.services.locks import lock_lease
from fareej.leases.services.notifications import send_lease_hint
from fareej.payments.models import Refund
from fareej.payments.services.notifications import send_charge_hint, send_refund_confirmation


@transaction.atomic
def mark_refund_sent(*, refund_id: UUID, staff: User) -> None:
    lease = lock_lease(Refund.objects.values_list("lease_id", flat=True).get(id=refund_id))
    refund = lease.refunds.get(id=refund_id)
    if refund.sent_at:
        raise build_already_decided_error(
            subject=refund, undecided_message="This refund was already sent."
        )
    refund.sent_at = timezone.now()
    refund.save(update_fields=["sent_at"])
    record_decision(subject=refund, staff=staff, action=DecisionAction.COMPLETED)
    send_refund_confirmation(refund)
    send_charge_hint(lease)
    send_lease_hint(lease)
