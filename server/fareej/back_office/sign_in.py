from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.throttling import SimpleRateThrottle


class SignInThrottle(SimpleRateThrottle):
    scope = "back_office_sign_in"

    def get_cache_key(self, request: Any, view: Any) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}


class SignInForm(AdminAuthenticationForm):
    """Counts each attempt against the client's address before it checks the password."""

    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That username and password don't match an administrator.",
    }

    def clean(self) -> dict[str, Any]:
        if not SignInThrottle().allow_request(self.request, view=None):  # type: ignore[arg-type]  # The throttle reads only `request.META`.
            raise ValidationError("That's a lot of attempts. Please try again in an hour.")
        return super().clean()
