from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from fareej.decisions.models import Decision


def get_decisions(subject_ids: Iterable[UUID]) -> QuerySet[Decision]:
    decisions = Decision.objects.filter(subject_id__in=subject_ids)
    return decisions.select_related("staff").order_by("created_at")
