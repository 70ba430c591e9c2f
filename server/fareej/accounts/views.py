from typing import Any

from dj_rest_auth.utils import jwt_encode
from django.conf import settings
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView
from rest_framework_simplejwt.views import TokenRefreshView

from fareej.accounts import serializers
from fareej.accounts.countries import COUNTRY_NAMES
from fareej.accounts.identity import verify_id_token
from fareej.accounts.selectors import get_deletion_blockers
from fareej.accounts.services import deletion, profiles, sessions
from fareej.core.requests import get_user, parse_body


class PublicAuthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in"


class SignInChallengeView(PublicAuthView):
    @extend_schema(
        operation_id="createSignInChallenge",
        request=None,
        responses=serializers.SignInChallengeSerializer,
    )
    def post(self, request: Request) -> Response:
        challenge: dict[str, Any] = {
            "issuer": settings.OIDC_ISSUER,
            "client_id": settings.OIDC_CLIENT_ID,
            "nonce": sessions.create_nonce().id,
        }
        return Response(serializers.SignInChallengeSerializer(challenge).data)


class SignInView(PublicAuthView):
    @extend_schema(
        operation_id="signIn",
        request=serializers.SignInSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        id_token = parse_body(request, serializers.SignInSerializer)["id_token"]
        user = sessions.sign_in(identity=verify_id_token(request, id_token))
        access, refresh = jwt_encode(user)
        session = {"access": access, "refresh": refresh, "user": user}
        return Response(serializers.SessionSerializer(session).data)


@extend_schema_view(post=extend_schema(operation_id="refreshAccessToken", description=""))
class RefreshView(TokenRefreshView):
    """Exchanges a refresh token for a new access token."""

    serializer_class = serializers.TokenRefreshSerializer


class SignOutView(PublicAuthView):
    @extend_schema(
        operation_id="signOut", request=serializers.SignOutSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        sessions.sign_out(**parse_body(request, serializers.SignOutSerializer))
        return Response(status=204)


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getMe", responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="updateMe",
        request=serializers.ProfileSerializer,
        responses=serializers.UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = parse_body(request, serializers.ProfileSerializer)
        user = profiles.update_profile(user_id=get_user(request).id, changes=changes)
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        deletion.delete_account(user_id=get_user(request).id)
        return Response(status=204)


class DeletionCheckView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="checkAccountDeletion", responses=serializers.DeletionCheckSerializer
    )
    def get(self, request: Request) -> Response:
        return Response({"blockers": get_deletion_blockers(get_user(request))})


class CountryListView(APIView):
    @extend_schema(operation_id="listCountries", responses=serializers.CountrySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response([{"code": code, "name": name} for code, name in COUNTRY_NAMES.items()])
