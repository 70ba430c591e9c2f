from uuid import UUID

from fareej.accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Lock the user's row. Raises `User.DoesNotExist` if the account has been deleted."""
    return User.objects.select_for_update(no_key=True).get(id=user_id, is_active=True)
