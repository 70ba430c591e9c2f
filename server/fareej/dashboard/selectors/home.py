from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from fareej.accounts.models import User
from fareej.dashboard.selectors.lease_cards import LeaseCard, get_lease_cards
from fareej.documents.models import IDENTITY_TYPES, Document
from fareej.enquiries.selectors import get_own_enquiries
from fareej.news.models import Announcement
from fareej.news.selectors import count_unread_announcements, get_feed
from fareej.payments.models import Charge, ChargeStatus
from fareej.payments.selectors import get_unpaid_charges
from fareej.tickets.models import Ticket
from fareej.tickets.selectors import get_open_tickets

DUE_PERIOD = timedelta(days=30)
ANNOUNCEMENT_COUNT = 3
TICKET_COUNT = 3


@dataclass(frozen=True)
class Home:
    lease_cards: list[LeaseCard]
    due_charges: list[Charge]
    open_tickets: list[Ticket]
    announcements: list[Announcement]
    unread_announcement_count: int
    unread_enquiry_count: int
    identity_documents: list[Document]

    @property
    def amount_due(self) -> int:
        return sum(
            charge.amount for charge in self.due_charges if charge.status == ChargeStatus.DUE
        )


def get_home(user: User) -> Home:
    today = timezone.localdate()
    due_charges = get_unpaid_charges(user).filter(due_date__lte=today + DUE_PERIOD)
    return Home(
        lease_cards=get_lease_cards(user),
        due_charges=list(due_charges.select_related("lease").order_by("due_date", "kind", "id")),
        open_tickets=list(get_open_tickets(user)[:TICKET_COUNT]),
        announcements=list(get_feed(user)[:ANNOUNCEMENT_COUNT]),
        unread_announcement_count=count_unread_announcements(user),
        unread_enquiry_count=get_own_enquiries(user).filter(is_unread=True).count(),
        identity_documents=_get_identity_documents(user),
    )


def _get_identity_documents(user: User) -> list[Document]:
    """Return the newest document of each identity type, rejected or not."""
    documents = user.documents.filter(type__in=IDENTITY_TYPES)
    return list(documents.order_by("type", "-created_at").distinct("type"))
