from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from fareej.core.errors import DomainError
from fareej.core.models import BaseModel, IdempotencyRecord
from fareej.core.requests import get_user

IDEMPOTENCY_KEY = OpenApiParameter(
    "Idempotency-Key",
    UUID,
    OpenApiParameter.HEADER,
    description="A repeated request with the same key returns the record that the first created.",
)


@transaction.atomic
def create_once(request: Request, create_record: Callable[[], BaseModel]) -> UUID:
    """Call `create_record` once per `Idempotency-Key` and return the record's id.

    A concurrent request with the same key waits on the unique index until the first commits.
    """
    header = request.headers.get(IDEMPOTENCY_KEY.name)
    if header is None:
        return create_record().id
    try:
        key = UUID(header)
    except ValueError as error:
        raise DomainError("bad_request", "Idempotency-Key must be a UUID.") from error
    record, _ = IdempotencyRecord.objects.get_or_create(
        user=get_user(request), key=key, path=request.path
    )
    if record.record_id is None:
        record.record_id = create_record().id
        record.save(update_fields=["record_id"])
    return record.record_id
