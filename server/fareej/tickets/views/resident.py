from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from fareej.conversations.schema import describe_message_creation, describe_message_list
from fareej.conversations.serializers import NewMessageSerializer
from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user, parse_body
from fareej.tickets import serializers
from fareej.tickets.filters import TicketFilter
from fareej.tickets.models import Ticket
from fareej.tickets.selectors import get_own_tickets
from fareej.tickets.services import resident
from fareej.tickets.views.base import BaseTicketViewSet


@extend_schema_view(
    list=extend_schema(operation_id="listTickets"),
    retrieve=extend_schema(operation_id="getTicket"),
)
class TicketViewSet(BaseTicketViewSet):
    """The caller's own maintenance requests."""

    permission_classes = [IsCustomer]
    serializer_class = serializers.TicketSerializer
    summary_serializer_class = serializers.TicketSummarySerializer
    filterset_class = TicketFilter

    def get_queryset(self) -> QuerySet[Ticket]:
        return get_own_tickets(get_user(self.request))

    @extend_schema(
        operation_id="createTicket",
        parameters=[IDEMPOTENCY_KEY],
        request=serializers.NewTicketSerializer,
    )
    def create(self, request: Request) -> Response:
        body = parse_body(request, serializers.NewTicketSerializer)
        ticket_id = create_once(
            request, lambda: resident.create_ticket(user=get_user(request), **body)
        )
        return Response(self.get_serializer(self.get_queryset().get(id=ticket_id)).data, status=201)

    @extend_schema(operation_id="cancelTicket", request=None)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_ticket(self, request: Request, pk: str) -> Response:
        resident.cancel_own_ticket(user=get_user(request), ticket_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="rateTicket", request=serializers.TicketRatingSerializer)
    @action(["put"], detail=True, url_path="rating")
    def rate_ticket(self, request: Request, pk: str) -> Response:
        resident.rate_ticket(
            user=get_user(request),
            ticket_id=self.get_object().id,
            **parse_body(request, serializers.TicketRatingSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="reopenTicket", request=NewMessageSerializer)
    @action(["post"], detail=True, url_path="reopen")
    def reopen_ticket(self, request: Request, pk: str) -> Response:
        resident.reopen_ticket(
            user=get_user(request),
            ticket_id=self.get_object().id,
            **parse_body(request, NewMessageSerializer),
        )
        return self.retrieve(request)

    @describe_message_list("listTicketComments")
    @action(["get"], detail=True, url_path="comments")
    def list_comments(self, request: Request, pk: str) -> Response:
        return self.build_comment_page(request)

    @describe_message_creation("addTicketComment")
    @list_comments.mapping.post
    def add_comment(self, request: Request, pk: str) -> Response:
        return self.create_comment(request)
