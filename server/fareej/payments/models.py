from django.db import models
from django.db.models import Q

from fareej.core.models import BaseModel
from fareej.leases.models import Lease


class ChargeKind(models.TextChoices):
    DEPOSIT = "deposit"
    RENT = "rent"
    FEE = "fee"


class ChargeStatus(models.TextChoices):
    DUE = "due"
    PROCESSING = "processing"
    PAID = "paid"
    VOID = "void"


UNPAID_STATUSES = [ChargeStatus.DUE, ChargeStatus.PROCESSING]


class Charge(BaseModel):
    lease = models.ForeignKey(Lease, models.PROTECT, related_name="charges")
    kind = models.CharField(choices=ChargeKind)
    status = models.CharField(choices=ChargeStatus, default=ChargeStatus.DUE)
    amount = models.PositiveBigIntegerField()
    due_date = models.DateField()
    # Rent only, counted from 0.
    instalment_index = models.PositiveSmallIntegerField(null=True, blank=True)
    # Fees only.
    description = models.CharField(max_length=100, blank=True)
    paid_at = models.DateTimeField(null=True, blank=True)
    failure_message = models.TextField(blank=True)
    void_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["lease", "instalment_index"], name="charge_instalment_unique"
            ),
            models.UniqueConstraint(
                fields=["lease"], condition=Q(kind=ChargeKind.DEPOSIT), name="charge_deposit_unique"
            ),
        ]


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Payment(BaseModel):
    charge = models.ForeignKey(Charge, models.PROTECT, related_name="payments")
    provider_ref = models.CharField(max_length=255, blank=True)
    amount = models.PositiveBigIntegerField()
    status = models.CharField(choices=PaymentStatus, default=PaymentStatus.PENDING)
    paid_at = models.DateTimeField(null=True, blank=True)


class Refund(BaseModel):
    """Money that the landlord owes the tenant of `lease`. An administrator sends it."""

    lease = models.ForeignKey(Lease, models.PROTECT, related_name="refunds")
    # The charge whose payment is returned, or null for a move-out balance.
    charge = models.ForeignKey(
        Charge, models.PROTECT, null=True, blank=True, related_name="refunds"
    )
    amount = models.PositiveBigIntegerField()
    reason = models.TextField()
    iban = models.CharField(max_length=23, blank=True)
    sent_at = models.DateTimeField(null=True, blank=True)
