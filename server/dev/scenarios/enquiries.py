from typing import Any

from django.utils import timezone

from dev.factories.enquiries import add_staff_reply, create_enquiry
from fareej.leases.models import Lease


def create_answered_enquiry(*, lease_id: str) -> dict[str, Any]:
    lease = Lease.objects.get(id=lease_id)
    enquiry = create_enquiry(lease.user, lease.community, unit=lease.unit)
    add_staff_reply(
        enquiry,
        lease.community.assignments.earliest("created_at").user,
        "Yes, with an approved installer. The list is at https://fareej.example/chargers.",
        created_at=timezone.now(),
    )
    return {"id": enquiry.id}
