from typing import Any

from rest_framework import serializers
from rest_framework_simplejwt import serializers as jwt_serializers

from fareej.accounts.countries import COUNTRY_NAMES
from fareej.accounts.models import DeletionBlocker, User
from fareej.core.serializers import MobileField
from fareej.notifications.models import MAX_PUSH_TOKEN_LENGTH

MAX_TOKEN_LENGTH = 16_384


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = read_only_fields = (
            "id",
            "role",
            "full_name",
            "mobile",
            "email",
            "nationality",
            "emergency_contact_name",
            "emergency_contact_mobile",
            "is_news_muted",
            "has_profile",
        )


class PersonSerializer(serializers.ModelSerializer[User]):
    """A customer as staff see them."""

    class Meta:
        model = User
        fields = read_only_fields = ("id", "full_name", "mobile")


class ProfileSerializer(serializers.Serializer[Any]):
    full_name = serializers.CharField(min_length=2, max_length=100, required=False)
    mobile = MobileField(required=False)
    nationality = serializers.CharField(max_length=2, allow_blank=True, required=False)
    emergency_contact_name = serializers.CharField(max_length=100, allow_blank=True, required=False)
    emergency_contact_mobile = MobileField(allow_blank=True, required=False)
    is_news_muted = serializers.BooleanField(required=False)

    def validate_nationality(self, code: str) -> str:
        if code and code.upper() not in COUNTRY_NAMES:
            raise serializers.ValidationError("Choose a country from the list.")
        return code.upper()


class CountrySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()


class DeletionCheckSerializer(serializers.Serializer[Any]):
    blockers = serializers.ListField(child=serializers.ChoiceField(DeletionBlocker.choices))


class SignInChallengeSerializer(serializers.Serializer[Any]):
    issuer = serializers.CharField()
    client_id = serializers.CharField()
    nonce = serializers.CharField()


class SignInSerializer(serializers.Serializer[Any]):
    id_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SessionSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = UserSerializer()


class TokenRefreshSerializer(jwt_serializers.TokenRefreshSerializer):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH, write_only=True)


class SignOutSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    push_token = serializers.CharField(
        max_length=MAX_PUSH_TOKEN_LENGTH, allow_blank=True, default=""
    )
