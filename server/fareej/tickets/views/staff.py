from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from fareej.conversations.schema import describe_message_creation, describe_message_list
from fareej.core.long_lists import LongListMixin
from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.tickets import serializers
from fareej.tickets.filters import StaffTicketFilter
from fareej.tickets.models import Ticket
from fareej.tickets.selectors import get_assignees, get_staff_tickets
from fareej.tickets.services import staff
from fareej.tickets.views.base import BaseTicketViewSet


@extend_schema(tags=["tickets"])
@extend_schema_view(
    list=extend_schema(operation_id="listStaffTickets"),
    retrieve=extend_schema(operation_id="getStaffTicket"),
)
class StaffTicketViewSet(LongListMixin[Ticket], BaseTicketViewSet):
    """The maintenance requests of the caller's communities."""

    permission_classes = [IsStaff]
    serializer_class = serializers.StaffTicketSerializer
    summary_serializer_class = serializers.StaffTicketSummarySerializer
    filterset_class = StaffTicketFilter

    def get_queryset(self) -> QuerySet[Ticket]:
        return get_staff_tickets(get_user(self.request))

    @extend_schema(
        operation_id="listTicketAssignees",
        responses=serializers.AssigneeSerializer(many=True),
        filters=False,
    )
    @action(["get"], detail=True, url_path="assignees", pagination_class=None)
    def list_assignees(self, request: Request, pk: str) -> Response:
        assignees = get_assignees(self.get_object().community_id)
        return Response(serializers.AssigneeSerializer(assignees, many=True).data)

    @extend_schema(operation_id="assignTicket", request=serializers.TicketAssignmentSerializer)
    @action(["put"], detail=True, url_path="assignee")
    def assign_ticket(self, request: Request, pk: str) -> Response:
        staff.assign_ticket(
            staff=get_user(request),
            ticket_id=self.get_object().id,
            **parse_body(request, serializers.TicketAssignmentSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="startTicket", request=None)
    @action(["post"], detail=True, url_path="start")
    def start_ticket(self, request: Request, pk: str) -> Response:
        staff.start_ticket(staff=get_user(request), ticket_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="resolveTicket", request=None)
    @action(["post"], detail=True, url_path="resolve")
    def resolve_ticket(self, request: Request, pk: str) -> Response:
        staff.resolve_ticket(staff=get_user(request), ticket_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="cancelStaffTicket", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_ticket(self, request: Request, pk: str) -> Response:
        staff.cancel_ticket(
            staff=get_user(request),
            ticket_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request)

    @describe_message_list("listStaffTicketComments")
    @action(["get"], detail=True, url_path="comments")
    def list_comments(self, request: Request, pk: str) -> Response:
        return self.build_comment_page(request)

    @describe_message_creation("addStaffTicketComment")
    @list_comments.mapping.post
    def add_comment(self, request: Request, pk: str) -> Response:
        return self.create_comment(request)
