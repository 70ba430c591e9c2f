from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ReadOnlyModelViewSet

from fareej.conversations.schema import describe_message_creation, describe_message_list
from fareej.conversations.serializers import MessageSerializer, NewMessageSerializer
from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.long_lists import LongListMixin
from fareej.core.pagination import build_page_response
from fareej.core.permissions import IsCustomer, IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.enquiries import serializers, services
from fareej.enquiries.filters import EnquiryFilter, StaffEnquiryFilter
from fareej.enquiries.models import Enquiry
from fareej.enquiries.selectors import get_messages, get_own_enquiries, get_staff_enquiries


class BaseEnquiryViewSet(ReadOnlyModelViewSet[Enquiry]):
    """The operations that customers and staff share. A subclass scopes `get_queryset`."""

    queryset = Enquiry.objects.none()

    def build_message_page(self, request: Request) -> Response:
        return build_page_response(request, get_messages(self.get_object()), MessageSerializer)

    def create_message(self, request: Request) -> Response:
        enquiry = self.get_object()
        body = parse_body(request, NewMessageSerializer)
        message_id = create_once(
            request,
            lambda: services.add_message(author=get_user(request), enquiry_id=enquiry.id, **body),
        )
        message = get_messages(enquiry).get(id=message_id)
        return Response(MessageSerializer(message).data, status=201)


@extend_schema_view(
    list=extend_schema(operation_id="listEnquiries"),
    retrieve=extend_schema(operation_id="getEnquiry"),
)
class EnquiryViewSet(BaseEnquiryViewSet):
    """The caller's own enquiries."""

    permission_classes = [IsCustomer]
    serializer_class = serializers.EnquirySerializer
    filterset_class = EnquiryFilter

    def get_queryset(self) -> QuerySet[Enquiry]:
        return get_own_enquiries(get_user(self.request))

    @extend_schema(
        operation_id="createEnquiry",
        parameters=[IDEMPOTENCY_KEY],
        request=serializers.NewEnquirySerializer,
    )
    def create(self, request: Request) -> Response:
        body = parse_body(request, serializers.NewEnquirySerializer)
        enquiry_id = create_once(
            request, lambda: services.create_enquiry(user=get_user(request), **body)
        )
        enquiry = self.get_queryset().get(id=enquiry_id)
        return Response(self.get_serializer(enquiry).data, status=201)

    @extend_schema(operation_id="markEnquiryRead", request=None, responses={204: None})
    @action(["put"], detail=True, url_path="read")
    def mark_enquiry_read(self, request: Request, pk: str) -> Response:
        services.mark_enquiry_read(enquiry_id=self.get_object().id)
        return Response(status=204)

    @describe_message_list("listEnquiryMessages")
    @action(["get"], detail=True, url_path="messages")
    def list_messages(self, request: Request, pk: str) -> Response:
        return self.build_message_page(request)

    @describe_message_creation("addEnquiryMessage")
    @list_messages.mapping.post
    def add_message(self, request: Request, pk: str) -> Response:
        return self.create_message(request)

    @extend_schema(operation_id="closeEnquiry", request=None)
    @action(["post"], detail=True, url_path="close")
    def close_enquiry(self, request: Request, pk: str) -> Response:
        services.close_enquiry(actor=get_user(request), enquiry_id=self.get_object().id)
        return self.retrieve(request)


@extend_schema(tags=["enquiries"])
@extend_schema_view(
    list=extend_schema(operation_id="listStaffEnquiries"),
    retrieve=extend_schema(operation_id="getStaffEnquiry"),
)
class StaffEnquiryViewSet(LongListMixin[Enquiry], BaseEnquiryViewSet):
    """The enquiries of the caller's communities."""

    permission_classes = [IsStaff]
    serializer_class = serializers.StaffEnquirySerializer
    filterset_class = StaffEnquiryFilter

    def get_queryset(self) -> QuerySet[Enquiry]:
        return get_staff_enquiries(get_user(self.request))

    @describe_message_list("listStaffEnquiryMessages")
    @action(["get"], detail=True, url_path="messages")
    def list_messages(self, request: Request, pk: str) -> Response:
        return self.build_message_page(request)

    @describe_message_creation("addStaffEnquiryMessage")
    @list_messages.mapping.post
    def add_message(self, request: Request, pk: str) -> Response:
        return self.create_message(request)

    @extend_schema(operation_id="closeStaffEnquiry", request=None)
    @action(["post"], detail=True, url_path="close")
    def close_enquiry(self, request: Request, pk: str) -> Response:
        services.close_enquiry(actor=get_user(request), enquiry_id=self.get_object().id)
        return self.retrieve(request)
