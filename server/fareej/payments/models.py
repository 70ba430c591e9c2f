from django.db import models
from django.db.models import Q

from fareej.core.models import BaseModel
from fareej.leases.models import Lease

MAX_DESCRIPTION_LENGTH = 100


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
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    paid_at = models.DateTimeField(null=True, blank=True)
    # Both describe the last failed attempt, until the next attempt starts.
    failure_message = models.TextField(blank=True)
    failed_at = models.DateTimeField(null=True, blank=True)
    void_reason = models.TextField(blank=True)
    # The number of the last reminder that was sent, counted from 1.
    reminder_number = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["lease", "instalment_index"], name="charge_instalment_unique"
            ),
            models.UniqueConstraint(
                fields=["lease"], condition=Q(kind=ChargeKind.DEPOSIT), name="charge_deposit_unique"
            ),
        ]
        indexes = [
            models.Index(
                fields=["due_date"], condition=Q(status=ChargeStatus.DUE), name="charge_due_date"
            )
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def title(self) -> str:
        if self.kind == ChargeKind.DEPOSIT:
            return "Security deposit"
        if self.instalment_index is None:
            return self.description
        if self.lease.instalments == 1:
            return "Rent · full year"
        return f"Rent · instalment {self.instalment_index + 1} of {self.lease.instalments}"

    @property
    def route(self) -> str:
        return f"/charges/{self.id}"


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELLED = "cancelled"
    # The provider collected another amount or currency. An administrator resolves it.
    MISMATCHED = "mismatched"


# A failed payment stays open, because the provider accepts another card for it.
OPEN_PAYMENT_STATUSES = [PaymentStatus.PENDING, PaymentStatus.PROCESSING, PaymentStatus.FAILED]


class Payment(BaseModel):
    charge = models.ForeignKey(Charge, models.PROTECT, related_name="payments")
    provider_ref = models.CharField("provider reference", max_length=255, unique=True)
    amount = models.PositiveBigIntegerField()
    status = models.CharField(choices=PaymentStatus, default=PaymentStatus.PENDING)
    paid_at = models.DateTimeField(null=True, blank=True)
    # What a mismatched payment collected, until an administrator clears it.
    flag_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["charge"],
                condition=Q(status__in=OPEN_PAYMENT_STATUSES),
                name="payment_one_open_per_charge",
            )
        ]

    def __str__(self) -> str:
        return self.provider_ref


class ReceivedEvent(BaseModel):
    """A webhook event that was handled. The rows identify duplicate and reordered deliveries."""

    payment = models.ForeignKey(Payment, models.CASCADE, related_name="events")
    provider_event_id = models.CharField(max_length=255, unique=True)
    occurred_at = models.DateTimeField()


class Receipt(models.Model):
    """The proof that a charge was paid through the provider. The id gives its number."""

    charge = models.OneToOneField(Charge, models.PROTECT, related_name="receipt")

    @property
    def number(self) -> str:
        return f"R-{self.id:06}"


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
