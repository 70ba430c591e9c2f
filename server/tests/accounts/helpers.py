from dev.fakes.identity_provider import sign_id_token
from tests.helpers import ApiClient

CONFIGURATION_PATH = "/issuer/.well-known/openid-configuration"


def request_nonce():
    return ApiClient().post("/auth/challenge").json()["nonce"]


def post_id_token(id_token):
    return ApiClient().post("/auth/sign-in", {"idToken": id_token})


def sign_in(subject="layla", **claims):
    return post_id_token(sign_id_token(subject=subject, nonce=request_nonce(), **claims))


def get_me(access_token):
    return ApiClient().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def refresh_session(session):
    return ApiClient().post("/auth/refresh", {"refresh": session["refresh"]})
