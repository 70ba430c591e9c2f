from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.factories import documents
from dev.fakes.identity_provider import build_auth_subject
from fareej.accounts.models import User


def create_document(*, subject: str, days_left: int = 700, **fields: Any) -> dict[str, Any]:
    """Create an identity document for the user who signs in as `subject`."""
    user = User.objects.get(auth_subject=build_auth_subject(subject))
    expiry_date = timezone.localdate() + timedelta(days=days_left)
    return {"id": documents.create_document(user, expiry_date=expiry_date, **fields).id}
