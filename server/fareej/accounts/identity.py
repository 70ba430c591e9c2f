"""Verifies an OpenID Connect provider's ID token."""

from dataclasses import dataclass
from typing import Any

import jwt
import requests
from allauth.socialaccount.adapter import get_adapter
from django.core.exceptions import ValidationError
from django.http import HttpRequest

from fareej.core.errors import DomainError, ProviderUnavailableError

ALLOWED_ALGORITHMS = ("RS256", "ES256", "PS256")
REQUIRED_CLAIMS = ["aud", "exp", "iss", "nonce", "sub"]
MAX_EMAIL_LENGTH = 254


@dataclass(frozen=True)
class Identity:
    auth_subject: str
    nonce: str
    email: str


class SignInRefusedError(DomainError):
    def __init__(self) -> None:
        super().__init__("sign_in_refused", "We couldn't confirm your sign-in. Please try again.")


class SignInUnavailableError(ProviderUnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "sign_in_unavailable", "Sign-in isn't responding. Please try again in a moment."
        )


def verify_id_token(request: HttpRequest, id_token: str) -> Identity:
    """Check the algorithm, signature, issuer, audience and expiry of `id_token`."""
    _check_token_format(id_token)
    claims = _verify_with_provider(request, id_token)
    return Identity(
        auth_subject=f"{claims['iss']}#{claims['sub']}",
        nonce=str(claims["nonce"]),
        email=_get_usable_email(claims),
    )


def _check_token_format(id_token: str) -> None:
    """Check what allauth does not: the algorithm, and that each required claim is present."""
    try:
        algorithm = jwt.get_unverified_header(id_token).get("alg")
        jwt.decode(id_token, options={"verify_signature": False, "require": REQUIRED_CLAIMS})
    except jwt.PyJWTError as error:
        raise SignInRefusedError from error
    if algorithm not in ALLOWED_ALGORITHMS:
        raise SignInRefusedError


def _verify_with_provider(request: HttpRequest, id_token: str) -> dict[str, Any]:
    provider = get_adapter().get_provider(request, "oidc")
    try:
        login = provider.verify_token(request, {"id_token": id_token})
    except ValidationError as error:
        if isinstance(error.__cause__, requests.RequestException):
            raise SignInUnavailableError from error
        raise SignInRefusedError from error
    except KeyError as error:
        # The provider's configuration or key set lacks a required member.
        raise SignInUnavailableError from error
    except TypeError as error:
        # PyJWT raises this when the token's algorithm does not match the type of its key.
        raise SignInRefusedError from error
    return dict(login.account.extra_data["id_token"])


def _get_usable_email(claims: dict[str, Any]) -> str:
    email = str(claims.get("email") or "")
    is_unverified = claims.get("email_verified") in (False, "false")
    return "" if is_unverified or len(email) > MAX_EMAIL_LENGTH else email
