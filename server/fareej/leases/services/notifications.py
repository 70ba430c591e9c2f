from fareej.leases.models import Lease
from fareej.leases.services.locks import send_lease_hint
from fareej.notifications.services.outbox import queue_mail, queue_push


def notify_lease_decision(lease: Lease, *, title: str, body: str, route: str = "/") -> None:
    """Tell the user of `lease` by push and mail, and refresh every screen that shows it."""
    queue_push([lease.user_id], title=title, body=body, route=route)
    queue_mail(lease.user_id, subject=title, body=body)
    send_lease_hint(lease)
