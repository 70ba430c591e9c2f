from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.conversations.previews import build_preview
from fareej.core.errors import ConflictError
from fareej.core.hints import send_hint
from fareej.enquiries.models import Enquiry, EnquiryMessage, EnquiryStatus
from fareej.leases.selectors import get_own_leases
from fareej.notifications.services.outbox import queue_push


@transaction.atomic
def create_enquiry(
    *,
    user: User,
    subject: str,
    body: str,
    lease_id: UUID | None = None,
    community_id: UUID | None = None,
) -> Enquiry:
    """Start a thread about the home of `lease_id`, or else about `community_id`."""
    enquiry = Enquiry(user=user, subject=subject, last_message_at=timezone.now())
    if lease_id:
        lease = get_own_leases(user).get(id=lease_id)
        enquiry.community_id, enquiry.unit_id = lease.community_id, lease.unit_id
    else:
        assert community_id is not None
        enquiry.community = Community.objects.get(id=community_id)
    enquiry.save()
    add_message(author=user, enquiry_id=enquiry.id, body=body)
    return enquiry


@transaction.atomic
def add_message(*, author: User, enquiry_id: UUID, body: str) -> EnquiryMessage:
    enquiry = _lock_enquiry(enquiry_id)
    if enquiry.status == EnquiryStatus.CLOSED:
        raise ConflictError(
            "enquiry_closed",
            "This enquiry is closed, so it can't take new messages. Anything else needs a new one.",
        )
    message = enquiry.messages.create(author=author, body=body)
    is_staff_reply = author.id != enquiry.user_id
    enquiry.status = EnquiryStatus.ANSWERED if is_staff_reply else EnquiryStatus.OPEN
    enquiry.is_unread = is_staff_reply
    enquiry.last_message_at = message.created_at
    enquiry.last_message_preview = build_preview(body)
    enquiry.save()
    if is_staff_reply:
        _push_to_user(
            enquiry, title=f"{author.full_name} replied", body=enquiry.last_message_preview
        )
    _send_enquiry_hint(enquiry)
    return message


@transaction.atomic
def close_enquiry(*, actor: User, enquiry_id: UUID) -> None:
    enquiry = _lock_enquiry(enquiry_id)
    if enquiry.status == EnquiryStatus.CLOSED:
        return
    enquiry.status = EnquiryStatus.CLOSED
    enquiry.save(update_fields=["status"])
    if actor.id != enquiry.user_id:
        _push_to_user(enquiry, title="Your enquiry was closed", body=enquiry.subject)
    _send_enquiry_hint(enquiry)


@transaction.atomic
def mark_enquiry_read(*, enquiry_id: UUID) -> None:
    enquiry = _lock_enquiry(enquiry_id)
    if enquiry.is_unread:
        enquiry.is_unread = False
        enquiry.save(update_fields=["is_unread"])
        send_hint("enquiries", user_ids=[enquiry.user_id])


def _lock_enquiry(enquiry_id: UUID) -> Enquiry:
    return Enquiry.objects.select_for_update().get(id=enquiry_id)


def _push_to_user(enquiry: Enquiry, *, title: str, body: str) -> None:
    queue_push([enquiry.user_id], title=title, body=body, route=enquiry.route)


def _send_enquiry_hint(enquiry: Enquiry) -> None:
    send_hint("enquiries", user_ids=[enquiry.user_id], staff_of=[enquiry.community_id])
