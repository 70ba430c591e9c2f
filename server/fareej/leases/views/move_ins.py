from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from fareej.core.permissions import IsCustomer, IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.decisions.selectors import get_decisions
from fareej.documents.selectors import get_review_documents
from fareej.leases import renting_serializers as serializers
from fareej.leases import selectors
from fareej.leases.models import MoveRequest
from fareej.leases.serializers import MoveRequestSerializer
from fareej.leases.services import move_ins


@extend_schema(tags=["move-ins"])
class MoveInView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(operation_id="getMoveIn", responses=serializers.MoveInPlanSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        leases = selectors.get_own_applications(get_user(request))
        lease = leases.select_related("unit__community").get(id=id)
        plan = {
            "lease": lease,
            "deposit": selectors.get_deposit(lease),
            "move_request": selectors.get_latest_move_in(lease),
            "key_collection_window": selectors.get_key_collection_window(lease),
        }
        return Response(serializers.MoveInPlanSerializer(plan).data)

    @extend_schema(
        operation_id="submitMoveIn",
        request=serializers.NewMoveInSerializer,
        responses={201: MoveRequestSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        lease = selectors.get_own_applications(get_user(request)).get(id=id)
        body = parse_body(request, serializers.NewMoveInSerializer)
        move_in = move_ins.submit_move_in(lease_id=lease.id, requested_date=body["requested_date"])
        return Response(MoveRequestSerializer(move_in).data, status=201)


@extend_schema(tags=["move-ins"])
class StaffMoveInViewSet(GenericViewSet[MoveRequest]):
    queryset = MoveRequest.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.StaffMoveInSerializer

    def get_queryset(self) -> QuerySet[MoveRequest]:
        requests = selectors.get_staff_move_ins(get_user(self.request))
        return requests.select_related("lease__unit__community", "lease__user")

    @extend_schema(operation_id="getStaffMoveIn")
    def retrieve(self, request: Request, pk: str) -> Response:
        move_in = self.get_object()
        review = {
            "move_request": move_in,
            "lease": move_in.lease,
            "tenant": move_in.lease.user,
            "deposit": selectors.get_deposit(move_in.lease),
            "documents": get_review_documents(move_in.lease),
            "key_collection_window": selectors.get_key_collection_window(move_in.lease),
            "decisions": get_decisions([move_in.id]),
        }
        return Response(serializers.StaffMoveInSerializer(review).data)

    @extend_schema(operation_id="scheduleMoveIn", request=serializers.MoveInDateSerializer)
    @action(["post"], detail=True, url_path="schedule")
    def schedule_move_in(self, request: Request, pk: str) -> Response:
        move_ins.schedule_move_in(
            staff=get_user(request),
            move_request_id=self.get_object().id,
            **parse_body(request, serializers.MoveInDateSerializer),
        )
        return self.retrieve(request, pk)

    @extend_schema(operation_id="rejectMoveIn", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_move_in(self, request: Request, pk: str) -> Response:
        move_ins.reject_move_in(
            staff=get_user(request),
            move_request_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request, pk)

    @extend_schema(operation_id="handOverKeys", request=serializers.HandoverSerializer)
    @action(["post"], detail=True, url_path="hand-over")
    def hand_over_keys(self, request: Request, pk: str) -> Response:
        move_ins.hand_over_keys(
            staff=get_user(request),
            move_request_id=self.get_object().id,
            **parse_body(request, serializers.HandoverSerializer),
        )
        return self.retrieve(request, pk)
