from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.errors import DomainError
from fareej.payments.provider import InvalidEventError, get_payment_provider
from fareej.payments.services.events import handle_payment_event


class PaymentWebhookView(APIView):
    """The provider's events. Their signature authenticates them."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        try:
            event = get_payment_provider().parse_event(body=request.body, headers=request.headers)
        except InvalidEventError as error:
            raise DomainError("invalid_event", "The signature or body is invalid.") from error
        if event is not None:
            handle_payment_event(event)
        return Response(status=204)
