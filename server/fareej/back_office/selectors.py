from django.db.models import QuerySet
from django.utils import timezone

from fareej.accounts.models import User
from fareej.payments.models import Charge, ChargeStatus, Payment, Refund


def get_app_users() -> QuerySet[User]:
    """Return the people who have signed in to the app and given their name."""
    return User.objects.filter(is_active=True, is_superuser=False).exclude(full_name="")


def get_overdue_charges() -> QuerySet[Charge]:
    return Charge.objects.filter(status=ChargeStatus.DUE, due_date__lt=timezone.localdate())


def get_flagged_payments() -> QuerySet[Payment]:
    return Payment.objects.exclude(flag_reason="")


def get_unsent_refunds() -> QuerySet[Refund]:
    return Refund.objects.filter(sent_at=None)
