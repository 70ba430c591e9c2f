from uuid import UUID

from fareej.leases.services.locks import lock_lease
from fareej.payments.models import Charge


def lock_charge(charge_id: UUID) -> Charge:
    """Lock the charge's unit and lease, then the charge. The locks also cover its payments."""
    lease = lock_lease(Charge.objects.values_list("lease_id", flat=True).get(id=charge_id))
    return lease.charges.select_for_update(no_key=True).get(id=charge_id)
