from fareej.core.hints import send_hint
from fareej.leases.models import Lease
from fareej.notifications.services.outbox import queue_push_and_mail


def send_lease_hint(lease: Lease) -> None:
    send_hint("leases", user_ids=[lease.user_id], staff_of=[lease.community_id])


def notify_lease_decision(lease: Lease, *, title: str, body: str, route: str = "/") -> None:
    """Queue a push and a mail for the user of `lease`, and send its hint."""
    queue_push_and_mail(lease.user_id, title=title, body=body, route=route)
    send_lease_hint(lease)
