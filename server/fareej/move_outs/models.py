from typing import TypedDict

from django.db import models

from fareej.core.models import BaseModel
from fareej.leases.models import Lease
from fareej.payments.models import Charge, Refund


class SettlementLine(TypedDict):
    description: str
    amount: int


class Settlement(BaseModel):
    """The final account of a lease, fixed when its move-out is completed. Amounts are in fils."""

    lease = models.OneToOneField(Lease, models.PROTECT, related_name="settlement")
    vacating_date = models.DateField()
    occupied_day_count = models.PositiveIntegerField()
    term_day_count = models.PositiveSmallIntegerField()
    deposit_amount = models.PositiveBigIntegerField()
    rent_paid = models.PositiveBigIntegerField()
    rent_owed = models.PositiveBigIntegerField()
    # Both hold a list of `SettlementLine`.
    unpaid_charges = models.JSONField(default=list)
    deductions = models.JSONField(default=list)
    # A positive balance has a refund, and a negative balance has a fee.
    refund = models.OneToOneField(Refund, models.PROTECT, null=True, blank=True, related_name="+")
    fee = models.OneToOneField(Charge, models.PROTECT, null=True, blank=True, related_name="+")

    @property
    def balance(self) -> int:
        """What the landlord owes the resident. It is negative if the resident owes."""
        lines: list[SettlementLine] = [*self.unpaid_charges, *self.deductions]
        debits = self.rent_owed + sum(line["amount"] for line in lines)
        return self.deposit_amount + self.rent_paid - debits
