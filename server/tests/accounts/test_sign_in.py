from datetime import timedelta
from functools import partial
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.utils import timezone

from dev.factories.people import create_user
from dev.fakes.identity_provider import KEY_ID, PRIVATE_KEY, sign_id_token
from fareej.accounts.models import SignInNonce
from fareej.accounts.services.sessions import delete_expired_nonces
from tests.accounts.helpers import get_me, post_id_token, request_nonce, sign_in
from tests.helpers import ApiClient, run_concurrently

pytestmark = pytest.mark.usefixtures("issuer")


def build_claims():
    id_token = sign_id_token(subject="layla", nonce=request_nonce())
    return jwt.decode(id_token, options={"verify_signature": False})


def post_claims(claims, key=PRIVATE_KEY, algorithm="ES256", key_id=KEY_ID):
    return post_id_token(jwt.encode(claims, key, algorithm, headers={"kid": key_id}))


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (400, "sign_in_refused")


def test_first_sign_in_creates_a_prospect_without_a_profile():
    user = sign_in().json()["user"]

    assert (user["role"], user["hasProfile"]) == ("prospect", False)


def test_access_token_identifies_the_user():
    assert get_me(sign_in().json()["access"]).json()["email"] == "layla@fareej.example"


def test_returning_user_gets_the_same_account():
    user = create_user(subject="layla")

    assert sign_in("layla").json()["user"]["id"] == str(user.id)


def test_abandoned_profile_form_resumes_on_the_same_account():
    first_user = sign_in().json()["user"]

    assert sign_in().json()["user"] == first_user


def test_email_address_does_not_link_two_accounts():
    user = create_user(subject="layla", email="family@fareej.example")

    assert sign_in("samir", email="family@fareej.example").json()["user"]["id"] != str(user.id)


def test_unverified_email_address_is_not_stored():
    assert sign_in(email_verified=False).json()["user"]["email"] == ""


def test_overlong_email_address_is_not_stored():
    assert sign_in(email=f"{'a' * 250}@fareej.example").json()["user"]["email"] == ""


def test_deactivated_account_is_refused():
    create_user(subject="layla", is_active=False)

    assert_refused(sign_in("layla"))


def test_nonce_is_single_use():
    id_token = sign_id_token(subject="layla", nonce=request_nonce())
    post_id_token(id_token)

    assert_refused(post_id_token(id_token))


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uses_of_a_nonce_admit_one():
    id_token = sign_id_token(subject="layla", nonce=request_nonce())

    responses = run_concurrently([partial(post_id_token, id_token)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize("nonce", ["", "not-a-uuid", str(uuid4())], ids=["empty", "text", "uuid"])
def test_nonce_that_the_server_did_not_issue_is_refused(nonce):
    assert_refused(post_id_token(sign_id_token(subject="layla", nonce=nonce)))


def test_nonce_expires_after_30_minutes(clock):
    nonce = request_nonce()
    clock.shift(timedelta(minutes=31))

    assert_refused(post_id_token(sign_id_token(subject="layla", nonce=nonce)))


def test_job_deletes_only_expired_nonces(clock):
    request_nonce()
    clock.shift(timedelta(minutes=31))
    recent_nonce = request_nonce()

    delete_expired_nonces()

    assert str(SignInNonce.objects.get().id) == recent_nonce


def test_token_for_another_audience_is_refused():
    assert_refused(sign_in(aud="another-app"))


def test_token_of_another_issuer_is_refused():
    assert_refused(sign_in(iss="https://other.fareej.example"))


def test_expired_token_is_refused():
    assert_refused(sign_in(exp=timezone.now() - timedelta(seconds=1)))


@pytest.mark.parametrize("claim", ["aud", "exp", "iss", "nonce", "sub"])
def test_token_without_a_required_claim_is_refused(claim):
    claims = build_claims()
    del claims[claim]

    assert_refused(post_claims(claims))


def test_unsigned_token_is_refused():
    assert_refused(post_claims(build_claims(), key=None, algorithm="none"))


def test_token_signed_with_a_shared_secret_is_refused():
    assert_refused(post_claims(build_claims(), key="s" * 32, algorithm="HS256"))


def test_token_signed_with_another_key_is_refused():
    assert_refused(post_claims(build_claims(), key=ec.generate_private_key(ec.SECP256R1())))


def test_token_whose_algorithm_does_not_match_the_published_key_is_refused():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert_refused(post_claims(build_claims(), key=key, algorithm="RS256"))


def test_token_with_an_unknown_key_id_is_refused():
    assert_refused(post_claims(build_claims(), key_id="retired"))


def test_malformed_token_is_refused():
    assert_refused(post_id_token("not.a.token"))


def test_sixty_first_attempt_in_a_minute_is_rate_limited():
    statuses = [post_id_token("not.a.token").status_code for _ in range(61)]

    assert statuses == [400] * 60 + [429]


def test_rate_limit_lifts_after_a_minute(clock):
    for _ in range(61):
        ApiClient().post("/auth/challenge")
    clock.shift(timedelta(seconds=61))

    assert ApiClient().post("/auth/challenge").status_code == 200
