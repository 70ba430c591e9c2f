from typing import Any
from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.accounts.services.locks import lock_user
from fareej.core.errors import InvalidInputError
from fareej.core.hints import send_hint
from fareej.leases.services.tenant_names import set_tenant_search_name


@transaction.atomic
def update_profile(*, user_id: UUID, changes: dict[str, Any]) -> User:
    user = lock_user(user_id)
    for field, value in changes.items():
        setattr(user, field, value)
    _check_emergency_contact(user)
    user.save(update_fields=changes)
    if "full_name" in changes:
        set_tenant_search_name(user, user.full_name)
    send_hint("account", user_ids=[user.id])
    return user


def _check_emergency_contact(user: User) -> None:
    if user.emergency_contact_name and not user.emergency_contact_mobile:
        raise InvalidInputError("emergency_contact_mobile", "Add your contact's mobile number.")
    if user.emergency_contact_mobile and not user.emergency_contact_name:
        raise InvalidInputError("emergency_contact_name", "Add your contact's name.")
