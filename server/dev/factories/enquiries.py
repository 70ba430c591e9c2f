from datetime import datetime
from typing import Any

from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.conversations.previews import build_preview
from fareej.enquiries.models import Enquiry, EnquiryStatus


def create_enquiry(
    user: User,
    community: Community,
    *,
    body: str = "I'd like to fit a wall charger beside my parking bay. What do I need from you?",
    **fields: Any,
) -> Enquiry:
    """Create an enquiry with `body` as its first message."""
    sent_at = fields.get("created_at") or timezone.now()
    defaults = {
        "subject": "Can I install an EV charger?",
        "last_message_at": sent_at,
        "last_message_preview": build_preview(body),
    }
    enquiry = Enquiry.objects.create(user=user, community=community, **defaults | fields)
    enquiry.messages.create(author=user, body=body, created_at=sent_at)
    return enquiry


def add_staff_reply(enquiry: Enquiry, staff: User, body: str, *, created_at: datetime) -> None:
    enquiry.messages.create(author=staff, body=body, created_at=created_at)
    if enquiry.status == EnquiryStatus.OPEN:
        enquiry.status = EnquiryStatus.ANSWERED
        enquiry.is_unread = True
    enquiry.last_message_at = created_at
    enquiry.last_message_preview = build_preview(body)
    enquiry.save()
