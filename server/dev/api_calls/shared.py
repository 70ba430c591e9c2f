"""Operations that do not depend on the caller's role."""

from django.core.files.base import ContentFile
from rest_framework_simplejwt.tokens import RefreshToken

from dev.api_calls.base import Call, CallBuilder
from dev.api_calls.records import Records
from dev.factories.people import get_subject
from dev.fakes.identity_provider import sign_id_token
from fareej.accounts.services.sessions import create_nonce

PUSH_TOKEN = "ExponentPushToken[api-call]"


def build_sign_in(records: Records) -> Call:
    id_token = sign_id_token(subject=get_subject(records.owner), nonce=str(create_nonce().id))
    return Call(body={"idToken": id_token})


def build_refresh(records: Records) -> Call:
    return Call(body={"refresh": str(RefreshToken.for_user(records.owner))})


SHARED_CALLS: dict[str, CallBuilder] = {
    "createSignInChallenge": lambda _: Call(),
    "signIn": build_sign_in,
    "refreshAccessToken": build_refresh,
    "signOut": build_refresh,
    "getMe": lambda _: Call(),
    "updateMe": lambda _: Call(body={"mobile": "050 123 4567", "nationality": "AE"}),
    "checkAccountDeletion": lambda _: Call(),
    "deleteAccount": lambda _: Call(),
    "registerPushToken": lambda _: Call(body={"token": PUSH_TOKEN}),
    "listCountries": lambda _: Call(),
    "listCommunities": lambda records: Call(records.community),
    "submitFeedback": lambda _: Call(body={"rating": 5, "comment": "Quick and clear."}),
    "uploadMedia": lambda _: Call(
        body={"context": "document", "file": ContentFile(b"%PDF-1.7 %%EOF", "contract.pdf")}
    ),
    "downloadMedia": lambda records: Call(records.create_document().file),
}
