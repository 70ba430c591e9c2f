from django.db import models

from fareej.core.models import BaseModel
from fareej.leases.models import Lease


class RenewalOffer(BaseModel):
    """The rent that staff offer for the year after `lease`."""

    lease = models.OneToOneField(Lease, models.PROTECT, related_name="renewal_offer")
    annual_rent = models.PositiveBigIntegerField()
    declined_at = models.DateTimeField(null=True, blank=True)
