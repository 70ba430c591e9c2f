from fareej.leases.models import Lease
from fareej.notifications.services.outbox import queue_mail, queue_push


def notify_resident(lease: Lease, *, title: str, body: str) -> None:
    """Mail a decision, and push it with a link to `lease`."""
    queue_push([lease.user_id], title=title, body=body, route=f"/leases/{lease.id}")
    queue_mail(lease.user_id, subject=title, body=body)
