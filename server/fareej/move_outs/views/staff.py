from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.leases.models import MoveRequest
from fareej.leases.selectors import get_staff_leases
from fareej.move_outs import serializers
from fareej.move_outs.selectors import get_leases_with_move_out_conflicts, get_staff_move_outs
from fareej.move_outs.services import completion, scheduling
from fareej.move_outs.settlements import build_settlement, get_vacating_date


@extend_schema(tags=["move-outs"])
@extend_schema_view(retrieve=extend_schema(operation_id="getMoveOutReview"))
class StaffMoveOutViewSet(RetrieveModelMixin, GenericViewSet[MoveRequest]):
    queryset = MoveRequest.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.MoveOutReviewSerializer

    def get_queryset(self) -> QuerySet[MoveRequest]:
        return get_staff_move_outs(get_user(self.request))

    def get_move_out_id(self) -> UUID:
        """Check the caller's scope without loading the related rows that a review needs."""
        move_outs = self.get_queryset().select_related(None)
        return get_object_or_404(move_outs, pk=self.kwargs["pk"]).id

    @extend_schema(operation_id="scheduleMoveOut", request=serializers.VacatingDateSerializer)
    @action(["post"], detail=True, url_path="schedule")
    def schedule_move_out(self, request: Request, pk: str) -> Response:
        scheduling.schedule_move_out(
            staff=get_user(request),
            move_out_id=self.get_move_out_id(),
            **parse_body(request, serializers.VacatingDateSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="rescheduleMoveOut", request=serializers.VacatingDateSerializer)
    @action(["post"], detail=True, url_path="reschedule")
    def reschedule_move_out(self, request: Request, pk: str) -> Response:
        scheduling.reschedule_move_out(
            staff=get_user(request),
            move_out_id=self.get_move_out_id(),
            **parse_body(request, serializers.VacatingDateSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="rejectMoveOut", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_move_out(self, request: Request, pk: str) -> Response:
        scheduling.reject_move_out(
            staff=get_user(request),
            move_out_id=self.get_move_out_id(),
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="cancelMoveOut", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_move_out(self, request: Request, pk: str) -> Response:
        scheduling.cancel_move_out(
            staff=get_user(request),
            move_out_id=self.get_move_out_id(),
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request)

    @extend_schema(
        operation_id="previewSettlement",
        request=serializers.DeductionsSerializer,
        responses=serializers.SettlementSerializer,
    )
    @action(["post"], detail=True, url_path="settlement-preview")
    def preview_settlement(self, request: Request, pk: str) -> Response:
        move_out = self.get_object()
        settlement = build_settlement(
            lease=move_out.lease,
            vacating_date=get_vacating_date(move_out),
            **parse_body(request, serializers.DeductionsSerializer),
        )
        return Response(serializers.SettlementSerializer(settlement).data)

    @extend_schema(operation_id="completeMoveOut", request=serializers.MoveOutCompletionSerializer)
    @action(["post"], detail=True, url_path="complete")
    def complete_move_out(self, request: Request, pk: str) -> Response:
        completion.complete_move_out(
            staff=get_user(request),
            move_out_id=self.get_move_out_id(),
            **parse_body(request, serializers.MoveOutCompletionSerializer),
        )
        return self.retrieve(request)


@extend_schema(tags=["move-outs"])
class StaffLeaseMoveOutView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="getMoveOutOptions", responses=serializers.MoveOutOptionsSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        lease = get_leases_with_move_out_conflicts(get_user(request)).get(id=id)
        return Response(serializers.MoveOutOptionsSerializer(lease).data)

    @extend_schema(
        operation_id="recordMoveOut",
        request=serializers.NewMoveOutSerializer,
        responses={201: serializers.MoveOutReviewSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        staff = get_user(request)
        move_out = scheduling.record_move_out(
            staff=staff,
            lease_id=get_staff_leases(staff).get(id=id).id,
            **parse_body(request, serializers.NewMoveOutSerializer),
        )
        return Response(serializers.MoveOutReviewSerializer(move_out).data, status=201)
