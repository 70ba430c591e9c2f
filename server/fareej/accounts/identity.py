"""Verifies an OpenID Connect provider's ID token."""

from dataclasses import dataclass

import jwt
import requests
from allauth.socialaccount.adapter import get_adapter
from django.core.exceptions import ValidationError
from django.http import HttpRequest

from fareej.core.errors import DomainError, ProviderUnavailableError

ALLOWED_ALGORITHMS = ("RS256", "ES256", "PS256")


@dataclass(frozen=True)
class Identity:
    auth_subject: str
    nonce: str
    email: str


class SignInRefusedError(DomainError):
    def __init__(self) -> None:
        super().__init__("sign_in_refused", "We couldn't confirm your sign-in. Please try again.")


def verify_id_token(request: HttpRequest, id_token: str) -> Identity:
    """Check the algorithm, signature, issuer, audience and expiry of `id_token`."""
    try:
        if jwt.get_unverified_header(id_token).get("alg") not in ALLOWED_ALGORITHMS:
            raise SignInRefusedError
        provider = get_adapter().get_provider(request, "oidc")
        login = provider.verify_token(request, {"id_token": id_token})
    except (jwt.PyJWTError, ValidationError) as error:
        if isinstance(error.__cause__, requests.RequestException):
            raise ProviderUnavailableError(
                "sign_in_unavailable", "Sign-in isn't responding. Please try again in a moment."
            ) from error
        raise SignInRefusedError from error
    claims = login.account.extra_data["id_token"]
    is_email_usable = claims.get("email_verified") not in (False, "false")
    return Identity(
        auth_subject=f"{claims['iss']}#{claims['sub']}",
        nonce=str(claims.get("nonce", "")),
        email=(claims.get("email") or "") if is_email_usable else "",
    )
