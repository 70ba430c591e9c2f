from fareej.leases.models import Lease
from fareej.notifications.services.outbox import queue_mail, queue_push


def notify_resident(lease: Lease, *, title: str, body: str, mail_details: str = "") -> None:
    """Push and mail a decision about the move-out from `lease`."""
    queue_push([lease.user_id], title=title, body=body, route=f"/leases/{lease.id}/move-out")
    queue_mail(lease.user_id, subject=title, body=f"{body}\n\n{mail_details}".strip())
