from typing import Any
from uuid import uuid4

from dev.fakes.identity_provider import build_auth_subject
from fareej.accounts.models import Role, User
from fareej.communities.models import Community, StaffAssignment


def create_user(*, subject: str = "", **fields: Any) -> User:
    """Create a user who signs in at the fake issuer as `subject`."""
    subject = subject or uuid4().hex
    defaults = {
        "auth_subject": build_auth_subject(subject),
        "full_name": "Layla Haddad",
        "mobile": "+971501234567",
        "email": f"{subject}@fareej.example",
    }
    return User.objects.create(**defaults | fields)


def create_staff(*communities: Community, **fields: Any) -> User:
    defaults: dict[str, Any] = {"role": Role.STAFF, "full_name": "Noura Rashid"}
    staff = create_user(**defaults | fields)
    for community in communities:
        StaffAssignment.objects.create(user=staff, community=community)
    return staff


def get_subject(user: User) -> str:
    return user.auth_subject.rpartition("#")[2]
