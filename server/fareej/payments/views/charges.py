from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user
from fareej.payments import selectors, serializers
from fareej.payments.models import Charge
from fareej.payments.services.checkout import start_payment


class DuesView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(operation_id="getDues", tags=["charges"], responses=serializers.DuesSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.DuesSerializer(selectors.get_dues(get_user(request))).data)


@extend_schema_view(get=extend_schema(operation_id="listPaidCharges", tags=["charges"]))
class PaidChargesView(ListAPIView[Charge]):
    queryset = Charge.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = serializers.OwnChargeSerializer

    def get_queryset(self) -> QuerySet[Charge]:
        return selectors.get_paid_charges(get_user(self.request))


class ChargeView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(operation_id="getCharge", responses=serializers.ChargeDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        charge = selectors.get_own_charges(get_user(request)).get(id=id)
        return Response(serializers.ChargeDetailSerializer(charge).data)


class PayChargeView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(
        operation_id="payCharge", request=None, responses=serializers.PaymentSessionSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        charge = selectors.get_own_charges(get_user(request)).get(id=id)
        session = start_payment(charge_id=charge.id)
        return Response(serializers.PaymentSessionSerializer(session).data)
