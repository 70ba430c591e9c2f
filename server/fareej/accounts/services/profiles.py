from typing import Any

from fareej.accounts.models import User
from fareej.core.hints import send_hint


def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    for field, value in changes.items():
        setattr(user, field, value)
    user.save(update_fields=changes)
    send_hint("account", user_ids=[user.id])
    return user
