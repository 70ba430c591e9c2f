from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ReadOnlyModelViewSet

from fareej.conversations.serializers import MessageSerializer, NewMessageSerializer
from fareej.core.idempotency import create_once
from fareej.core.pagination import build_page_response
from fareej.core.requests import get_user, parse_body
from fareej.tickets.models import Ticket
from fareej.tickets.selectors import get_comments
from fareej.tickets.services.comments import add_comment


class BaseTicketViewSet(ReadOnlyModelViewSet[Ticket]):
    """The operations that residents and staff share. A subclass scopes `get_queryset`."""

    queryset = Ticket.objects.none()
    summary_serializer_class: type[BaseSerializer[Ticket]]

    def get_serializer_class(self) -> type[BaseSerializer[Ticket]]:
        if self.action == "list":
            return self.summary_serializer_class
        return super().get_serializer_class()

    def build_comment_page(self, request: Request) -> Response:
        return build_page_response(request, get_comments(self.get_object()), MessageSerializer)

    def create_comment(self, request: Request) -> Response:
        ticket = self.get_object()
        body = parse_body(request, NewMessageSerializer)
        comment_id = create_once(
            request, lambda: add_comment(author=get_user(request), ticket_id=ticket.id, **body)
        )
        return Response(MessageSerializer(get_comments(ticket).get(id=comment_id)).data, status=201)
