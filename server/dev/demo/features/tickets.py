from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from dev.demo.portfolio import Portfolio, get_local_time
from dev.factories.media import create_photo
from dev.factories.tickets import add_event, create_ticket
from fareej.leases.models import Lease
from fareej.media.models import MediaContext
from fareej.tickets.models import Ticket, TicketStatus

FULL_TIMELINE = [
    TicketStatus.ASSIGNED,
    TicketStatus.IN_PROGRESS,
    TicketStatus.RESOLVED,
    TicketStatus.CLOSED,
]


def seed(portfolio: Portfolio) -> None:
    # Oldest first, so that reference numbers rise with time.
    _seed_finished_tickets(portfolio)
    _seed_layla_tickets(portfolio)
    _seed_neighbour_tickets(portfolio)


def _create_ticket(
    lease: Lease, *, hours_ago: int, image_names: tuple[str, ...] = (), **fields: Any
) -> Ticket:
    photos = [
        create_photo(name, MediaContext.TICKET, uploader=lease.user, community=lease.community)
        for name in image_names
    ]
    return create_ticket(
        lease, created_at=_get_past_time(hours_ago), photo_keys=[p.id for p in photos], **fields
    )


def _get_past_time(hours_ago: int) -> datetime:
    return timezone.now() - timedelta(hours=hours_ago)


def _advance_ticket(ticket: Ticket, final_status: TicketStatus, *, hours_per_step: int) -> None:
    assert ticket.assignee is not None
    statuses = FULL_TIMELINE[: FULL_TIMELINE.index(final_status) + 1]
    for step, status in enumerate(statuses, start=1):
        actor = ticket.user if status == TicketStatus.CLOSED else ticket.assignee
        created_at = ticket.created_at + timedelta(hours=step * hours_per_step)
        add_event(ticket, status, actor=actor, created_at=created_at)


def _seed_finished_tickets(portfolio: Portfolio) -> None:
    lease, omar = portfolio.leases["layla"], portfolio.users["omar"]
    closed = _create_ticket(
        lease,
        hours_ago=70 * 24,
        category="ac",
        description="The bedroom AC runs but only blows warm air.",
        visit_window="evening",
        assignee=omar,
        rating=5,
    )
    _advance_ticket(closed, TicketStatus.CLOSED, hours_per_step=9)
    closed.comments.create(
        author=omar,
        body="I've replaced the filter and topped up the gas. It's cooling well now.",
        created_at=closed.created_at + timedelta(hours=26),
    )
    cancelled = _create_ticket(
        lease,
        hours_ago=24 * 24,
        scope="community",
        category="common_area",
        description="The second lift in Tower B has been out of service since the morning.",
        visit_window="any",
    )
    add_event(
        cancelled,
        TicketStatus.CANCELLED,
        actor=portfolio.users["noura"],
        created_at=cancelled.created_at + timedelta(hours=1),
        reason="This is the lift's yearly service. It will be running again by 5 pm.",
    )


def _seed_layla_tickets(portfolio: Portfolio) -> None:
    lease, omar = portfolio.leases["layla"], portfolio.users["omar"]
    resolved = _create_ticket(
        lease,
        hours_ago=6 * 24,
        category="electrical",
        description="The balcony light flickers, even with a new bulb.",
        image_names=("balcony-1",),
        visit_window="afternoon",
        assignee=omar,
    )
    _advance_ticket(resolved, TicketStatus.RESOLVED, hours_per_step=30)
    plumbing = _create_ticket(
        lease, hours_ago=3 * 24, image_names=("bathroom-1", "kitchen-1"), assignee=omar
    )
    _advance_ticket(plumbing, TicketStatus.IN_PROGRESS, hours_per_step=12)
    conversation = [
        (omar, -2, 5, "The cartridge is worn. I've ordered a new one."),
        (omar, -1, 5, "The part has arrived. I'll come tomorrow between 9 and 11."),
        (lease.user, -1, 12, "Perfect, I'll be home."),
    ]
    for author, days_ahead, minute, body in conversation:
        created_at = get_local_time(days_ahead=days_ahead, hour=16, minute=minute)
        plumbing.comments.create(author=author, body=body, created_at=created_at)


def _seed_neighbour_tickets(portfolio: Portfolio) -> None:
    leases, users = portfolio.leases, portfolio.users
    garden = _create_ticket(
        leases["priya"],
        hours_ago=50,
        scope="community",
        category="common_area",
        description="A sprinkler by the play area is broken and floods the path every morning.",
        image_names=("community-garden",),
        visit_window="any",
        assignee=users["noura"],
    )
    _advance_ticket(garden, TicketStatus.IN_PROGRESS, hours_per_step=6)
    pests = _create_ticket(
        leases["sara"],
        hours_ago=27,
        category="pest",
        description="Ants are coming in under the kitchen window. We have a cat at home.",
        image_names=("kitchen-2",),
        assignee=users["omar"],
    )
    _advance_ticket(pests, TicketStatus.ASSIGNED, hours_per_step=2)
    _create_ticket(
        leases["rashed"],
        hours_ago=5,
        category="ac",
        description="المكيف في غرفة المعيشة يسرّب الماء على الأرض.",
        image_names=("living-room-2",),
        visit_window="evening",
    )
    _create_ticket(
        leases["grace"],
        hours_ago=1,
        category="other",
        description="The garage door stops halfway and has to be pushed shut.",
        visit_window="afternoon",
    )
