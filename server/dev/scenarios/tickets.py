from typing import Any

from dev.factories import tickets
from dev.factories.homes import create_community, create_lease, create_unit
from fareej.leases.models import Lease


def create_ticket(*, lease_id: str, **fields: Any) -> dict[str, Any]:
    ticket = tickets.create_ticket(Lease.objects.get(id=lease_id), **fields)
    return {"id": ticket.id, "reference": ticket.reference}


def create_second_home(*, lease_id: str) -> dict[str, Any]:
    """Give the tenant of `lease_id` an active lease on G-118 in a new community."""
    unit = create_unit(create_community(), code="G-118")
    return {"lease_id": create_lease(unit, user=Lease.objects.get(id=lease_id).user).id}
