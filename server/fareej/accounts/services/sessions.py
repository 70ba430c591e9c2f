from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from fareej.accounts.identity import Identity, SignInRefusedError
from fareej.accounts.models import SignInNonce, User
from fareej.notifications.services.devices import remove_push_tokens

NONCE_LIFETIME = timedelta(minutes=30)


def create_nonce() -> SignInNonce:
    return SignInNonce.objects.create()


def delete_expired_nonces() -> None:
    SignInNonce.objects.filter(created_at__lt=timezone.now() - NONCE_LIFETIME).delete()


@transaction.atomic
def sign_in(*, identity: Identity) -> User:
    _consume_nonce(identity.nonce)
    user, _ = User.objects.get_or_create(
        auth_subject=identity.auth_subject, defaults={"password": make_password(None)}
    )
    if not user.is_active:
        raise SignInRefusedError
    user.email = identity.email or user.email
    user.last_login = timezone.now()
    user.save(update_fields=["email", "last_login"])
    return user


def sign_out(*, refresh: str, push_token: str) -> None:
    # An expired or revoked token needs no revocation.
    with suppress(TokenError):
        RefreshToken(refresh).blacklist()  # type: ignore[arg-type]  # The library's annotation omits str.
    remove_push_tokens([push_token])


def _consume_nonce(nonce: str) -> None:
    try:
        nonce_id = UUID(nonce)
    except ValueError as error:
        raise SignInRefusedError from error
    deleted_count, _ = SignInNonce.objects.filter(
        id=nonce_id, created_at__gte=timezone.now() - NONCE_LIFETIME
    ).delete()
    if deleted_count == 0:
        raise SignInRefusedError
