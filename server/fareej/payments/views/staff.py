from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.leases.selectors import get_staff_leases
from fareej.payments.selectors import get_lease_charges, get_staff_charges
from fareej.payments.serializers import ChargeSerializer, NewFeeSerializer
from fareej.payments.services import adjustments


@extend_schema(tags=["charges"])
class LeaseChargesView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="listLeaseCharges", responses=ChargeSerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:
        """Return all charges of one lease, by due date. A lease has few, so there are no pages."""
        lease = get_staff_leases(get_user(request)).get(id=id)
        return Response(ChargeSerializer(get_lease_charges(lease), many=True).data)

    @extend_schema(
        operation_id="addFee",
        parameters=[IDEMPOTENCY_KEY],
        request=NewFeeSerializer,
        responses={201: ChargeSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        staff = get_user(request)
        lease = get_staff_leases(staff).get(id=id)
        body = parse_body(request, NewFeeSerializer)
        fee_id = create_once(
            request, lambda: adjustments.add_fee(staff=staff, lease_id=lease.id, **body)
        )
        return Response(ChargeSerializer(lease.charges.get(id=fee_id)).data, status=201)


@extend_schema(tags=["charges"])
class VoidChargeView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="voidCharge", request=ReasonSerializer, responses=ChargeSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        staff = get_user(request)
        charges = get_staff_charges(staff)
        adjustments.void_charge(
            staff=staff, charge_id=charges.get(id=id).id, **parse_body(request, ReasonSerializer)
        )
        return Response(ChargeSerializer(charges.get(id=id)).data)
