from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from fareej.notifications.reminder_hours import is_reminder_hour
from fareej.payments.models import Charge, ChargeStatus
from fareej.payments.selectors import build_awaiting_deposit_condition
from fareej.payments.services.notifications import describe_charge, push_about_charge

# Each reminder's number and its offset from the due date, latest first.
REMINDER_OFFSETS = {3: timedelta(days=3), 2: timedelta(), 1: timedelta(days=-7)}


def send_due_reminders() -> None:
    """Send each due charge's latest reminder. After downtime the earlier ones are skipped.

    A reminder dated on or before the charge's creation is not sent, since the tenant has just
    been told of the charge.
    """
    if not is_reminder_hour():
        return
    for number, offset in REMINDER_OFFSETS.items():
        charges = Charge.objects.filter(
            status=ChargeStatus.DUE,
            reminder_number__lt=number,
            due_date__lte=timezone.localdate() - offset,
            created_at__date__lt=F("due_date") + offset,
        ).exclude(build_awaiting_deposit_condition())
        for charge_id in charges.values_list("id", flat=True):
            _send_reminder(charge_id, number)


@transaction.atomic
def _send_reminder(charge_id: UUID, number: int) -> None:
    remindable_charges = Charge.objects.filter(
        id=charge_id, status=ChargeStatus.DUE, reminder_number__lt=number
    )
    if remindable_charges.update(reminder_number=number):
        charge = Charge.objects.select_related("lease").get(id=charge_id)
        push_about_charge(charge, title=_build_title(charge.due_date), body=describe_charge(charge))


def _build_title(due_date: date) -> str:
    day_count = (due_date - timezone.localdate()).days
    if day_count < 0:
        return "Payment overdue"
    if day_count == 0:
        return "Payment due today"
    if day_count == 1:
        return "Payment due tomorrow"
    return f"Payment due in {day_count} days"
