from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.requests import get_user, parse_body
from fareej.notifications.serializers import PushTokenSerializer
from fareej.notifications.services.devices import register_push_token


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        register_push_token(user=get_user(request), **parse_body(request, PushTokenSerializer))
        return Response(status=204)
