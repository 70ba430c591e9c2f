from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from fareej.accounts.countries import COUNTRY_NAMES
from fareej.core.permissions import IsCustomer, IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.decisions.selectors import get_decisions
from fareej.documents import serializers, services
from fareej.documents.models import Document
from fareej.documents.selectors import get_document_slots, get_staff_documents


class DocumentListView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(
        operation_id="listDocumentSlots", responses=serializers.DocumentSlotSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        slots = get_document_slots(get_user(request))
        return Response(serializers.DocumentSlotSerializer(slots, many=True).data)

    @extend_schema(
        operation_id="submitDocument",
        request=serializers.NewDocumentSerializer,
        responses={201: serializers.DocumentSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.NewDocumentSerializer)
        document = services.submit_document(user=get_user(request), **body)
        return Response(serializers.DocumentSerializer(document).data, status=201)


@extend_schema(tags=["documents"])
class StaffDocumentViewSet(GenericViewSet[Document]):
    queryset = Document.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.DocumentReviewSerializer

    def get_queryset(self) -> QuerySet[Document]:
        return get_staff_documents(get_user(self.request)).select_related("file", "user")

    @extend_schema(operation_id="getDocumentReview")
    def retrieve(self, request: Request, pk: str) -> Response:
        document = self.get_object()
        review = {
            "document": document,
            "owner": document.user,
            "owner_nationality": COUNTRY_NAMES.get(document.user.nationality, ""),
            "decision": get_decisions([document.id]).last(),
        }
        return Response(self.get_serializer(review).data)

    @extend_schema(operation_id="acceptDocument", request=None)
    @action(["post"], detail=True, url_path="accept")
    def accept_document(self, request: Request, pk: str) -> Response:
        services.accept_document(staff=get_user(request), document_id=self.get_object().id)
        return self.retrieve(request, pk)

    @extend_schema(operation_id="rejectDocument", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_document(self, request: Request, pk: str) -> Response:
        services.reject_document(
            staff=get_user(request),
            document_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request, pk)
