from typing import Any

from dev.factories import documents
from dev.fakes.identity_provider import build_auth_subject
from fareej.accounts.models import User


def create_document(*, subject: str, **fields: Any) -> dict[str, Any]:
    """Create a document for the user who signs in as `subject`."""
    user = User.objects.get(auth_subject=build_auth_subject(subject))
    return {"id": documents.create_document(user, **fields).id}
