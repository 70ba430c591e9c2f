from collections.abc import Iterable

from fareej.accounts.models import User
from fareej.notifications.models import PushDevice


def register_push_token(*, user: User, token: str) -> None:
    """Make `user` the only owner of `token`."""
    PushDevice.objects.update_or_create(token=token, defaults={"user": user})


def remove_push_tokens(tokens: Iterable[str]) -> None:
    PushDevice.objects.filter(token__in=tokens).delete()
