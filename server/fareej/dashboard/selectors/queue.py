from dataclasses import dataclass
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import CharField, Count, DateField, F, Value, Window
from django.db.models.functions import Cast
from django.utils import timezone

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.pagination import PagePagination
from fareej.dashboard.selectors.queue_sources import QueueKind, QueueSource, build_queue_sources

PAGE_SIZE = PagePagination.page_size

# The columns of the UNION. A source overrides those that differ for its records.
DEFAULT_COLUMNS = {
    "waiting_since": F("created_at"),
    "item_user_id": F("user_id"),
    "item_unit_id": F("unit_id"),
    "date": Cast(Value(None), DateField()),
    "detail": Value(None, CharField()),
}
# The item field that the `detail` column fills. Each further column would slow all eight sources.
DETAIL_FIELDS = {
    QueueKind.DOCUMENT: "document_type",
    QueueKind.MOVE_IN: "move_status",
    QueueKind.MOVE_OUT: "move_status",
    QueueKind.ENQUIRY: "enquiry_subject",
}

Sources = dict[QueueKind, QueueSource]
QueueItem = dict[str, Any]


@dataclass(frozen=True)
class QueuePage:
    count: int
    next_page: int | None
    results: list[QueueItem]
    # Every kind with an item in the chosen communities, whatever the `kind` filter.
    kind_counts: list[dict[str, Any]]


def get_queue_page(
    staff: User, *, page: int, kind: QueueKind | None = None, community_id: UUID | None = None
) -> QueuePage:
    community_ids = [
        assigned_id
        for assigned_id in get_staff_community_ids(staff)
        if community_id in (None, assigned_id)
    ]
    sources = build_queue_sources(community_ids, timezone.localdate())
    offset = (page - 1) * PAGE_SIZE
    listed_kinds = [kind] if kind else list(sources)
    items = _get_oldest_items(sources, listed_kinds, offset + PAGE_SIZE)
    counts = {item["kind"]: item["kind_count"] for item in items}
    count = sum(counts.get(key, 0) for key in listed_kinds)
    listed_items = [item for item in items if item["kind"] in listed_kinds]
    return QueuePage(
        count=count,
        next_page=page + 1 if offset + PAGE_SIZE < count else None,
        results=_add_names(listed_items[offset : offset + PAGE_SIZE]),
        kind_counts=[{"kind": key, "count": counts[key]} for key in sources if key in counts],
    )


def _get_oldest_items(sources: Sources, kinds: list[QueueKind], limit: int) -> list[QueueItem]:
    """Return the oldest `limit` items of each of `kinds`, and one item of each other kind.

    Each item carries its kind's total, so one query gives both the page and the counts.
    """
    first, *rest = (
        source.records.values(
            "id",
            kind=Value(kind),
            kind_count=Window(Count("*")),
            **DEFAULT_COLUMNS | source.columns,
        ).order_by("waiting_since", "id")[: limit if kind in kinds else 1]
        for kind, source in sources.items()
    )
    return sorted(first.union(*rest, all=True), key=itemgetter("waiting_since", "id"))


def _add_names(rows: list[QueueItem]) -> list[QueueItem]:
    """Look up names after paging. A join in the UNION would cost a lookup for every item."""
    users = User.objects.filter(id__in=[row["item_user_id"] for row in rows])
    units = Unit.objects.filter(id__in=[row["item_unit_id"] for row in rows])
    full_names = dict(users.values_list("id", "full_name"))
    unit_codes = dict(units.values_list("id", "code"))
    return [
        row
        | _get_detail_fields(row)
        | {
            "full_name": full_names[row["item_user_id"]],
            "unit_code": unit_codes.get(row["item_unit_id"]),
        }
        for row in rows
    ]


def _get_detail_fields(row: QueueItem) -> QueueItem:
    fields: QueueItem = dict.fromkeys(DETAIL_FIELDS.values())
    if field := DETAIL_FIELDS.get(row["kind"]):
        fields[field] = row["detail"]
    return fields
