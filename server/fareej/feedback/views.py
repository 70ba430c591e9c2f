from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.requests import get_user, parse_body
from fareej.feedback.serializers import FeedbackSerializer, NewFeedbackSerializer
from fareej.feedback.services import submit_feedback


class FeedbackView(APIView):
    @extend_schema(
        operation_id="submitFeedback",
        parameters=[IDEMPOTENCY_KEY],
        request=NewFeedbackSerializer,
        responses={201: FeedbackSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(request, NewFeedbackSerializer)
        feedback_id = create_once(request, lambda: submit_feedback(user=user, **body))
        return Response(FeedbackSerializer(user.feedback.get(id=feedback_id)).data, status=201)
