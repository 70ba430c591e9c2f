from datetime import timedelta

from django.utils import timezone

from dev.demo.portfolio import Portfolio
from dev.factories.enquiries import add_staff_reply, create_enquiry
from fareej.enquiries.models import EnquiryStatus


def seed(portfolio: Portfolio) -> None:
    now, users, leases = timezone.now(), portfolio.users, portfolio.leases
    create_enquiry(
        users["yusuf"],
        portfolio.sidra,
        unit=leases["yusuf"].unit,
        created_at=now - timedelta(hours=3),
    )
    parking = create_enquiry(
        users["layla"],
        portfolio.creek,
        unit=leases["layla"].unit,
        subject="A second parking bay",
        body="My sister is moving in next month. Can we rent a second bay?",
        created_at=now - timedelta(hours=28),
    )
    add_staff_reply(
        parking,
        users["noura"],
        "Yes, there are two free on level P2, at AED 250 a month. Shall I hold one for you?",
        created_at=now - timedelta(hours=4),
    )
    letter = create_enquiry(
        users["layla"],
        portfolio.creek,
        unit=leases["layla"].unit,
        subject="Proof of address for my bank",
        body="My bank needs a letter that confirms my address. Could you prepare one?",
        status=EnquiryStatus.CLOSED,
        created_at=now - timedelta(days=41),
    )
    add_staff_reply(
        letter,
        users["omar"],
        "It's signed and waiting for you at reception.",
        created_at=now - timedelta(days=40),
    )
    pets = create_enquiry(
        users["hamad"],
        portfolio.ghaf,
        subject="Are dogs allowed?",
        body="We have a small, quiet dog. Would that be all right at Ghaf Gardens?",
        created_at=now - timedelta(days=2),
    )
    add_staff_reply(
        pets,
        users["noura"],
        "Dogs are welcome, and there's a fenced run by the east gate.",
        created_at=now - timedelta(hours=44),
    )
