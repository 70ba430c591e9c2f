"""An OpenID Connect issuer that signs an ID token for any subject it is asked for."""

import json
from datetime import timedelta
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from jwt.algorithms import ECAlgorithm

# Independent of the host and port, so that accounts are too.
ISSUER = "https://id.fareej.example"
KEY_ID = "development"
# Derived from a constant, so that every server process has the same key.
PRIVATE_KEY = ec.derive_private_key(int.from_bytes(b"fareej-development"), ec.SECP256R1())


def build_auth_subject(subject: str) -> str:
    return f"{ISSUER}#{subject}"


def sign_id_token(*, subject: str, nonce: str, **claim_overrides: Any) -> str:
    claims = {
        "iss": ISSUER,
        "aud": settings.OIDC_CLIENT_ID,
        "sub": subject,
        "email": f"{subject}@fareej.example",
        "nonce": nonce,
        "exp": timezone.now() + timedelta(minutes=5),
        **claim_overrides,
    }
    return jwt.encode(claims, PRIVATE_KEY, "ES256", headers={"kid": KEY_ID})


def build_configuration(base_url: str) -> dict[str, str]:
    return {"issuer": ISSUER, "jwks_uri": f"{base_url}/keys"}


def build_key_set() -> dict[str, Any]:
    key = ECAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "ES256"}]}


def get_configuration(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_configuration(settings.OIDC_ISSUER))


def get_key_set(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_key_set())


@csrf_exempt
def issue_id_token(request: HttpRequest) -> JsonResponse:
    body = json.loads(request.body)
    return JsonResponse({"idToken": sign_id_token(subject=body["subject"], nonce=body["nonce"])})


urlpatterns = [
    path(".well-known/openid-configuration", get_configuration),
    path("keys", get_key_set),
    path("token", issue_id_token),
]
