from django.db.models import QuerySet

from fareej.accounts.models import User
from fareej.communities.selectors import get_staff_community_ids
from fareej.conversations.models import NEWEST_FIRST
from fareej.enquiries.models import Enquiry, EnquiryMessage

LATEST_ORDER = ("-last_message_at", "id")


def get_own_enquiries(user: User) -> QuerySet[Enquiry]:
    enquiries = Enquiry.objects.filter(user=user)
    return enquiries.select_related("community", "unit").order_by(*LATEST_ORDER)


def get_staff_enquiries(staff: User) -> QuerySet[Enquiry]:
    # Literal ids let PostgreSQL choose the index that suits one community or many.
    enquiries = Enquiry.objects.filter(community_id__in=list(get_staff_community_ids(staff)))
    return enquiries.select_related("community", "unit", "user").order_by(*LATEST_ORDER)


def get_messages(enquiry: Enquiry) -> QuerySet[EnquiryMessage]:
    return enquiry.messages.select_related("author").order_by(*NEWEST_FIRST)
