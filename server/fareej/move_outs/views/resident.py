from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user, parse_body
from fareej.leases.selectors import get_own_leases
from fareej.move_outs.serializers import MoveOutSerializer, NewMoveOutSerializer
from fareej.move_outs.services.requests import submit_move_out, withdraw_move_out


@extend_schema(tags=["move-outs"])
class MoveOutView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(
        operation_id="submitMoveOut",
        request=NewMoveOutSerializer,
        responses={201: MoveOutSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        lease = get_own_leases(get_user(request)).get(id=id)
        move_out = submit_move_out(lease_id=lease.id, **parse_body(request, NewMoveOutSerializer))
        return Response(MoveOutSerializer(move_out).data, status=201)

    @extend_schema(operation_id="withdrawMoveOut", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        withdraw_move_out(lease_id=get_own_leases(get_user(request)).get(id=id).id)
        return Response(status=204)
