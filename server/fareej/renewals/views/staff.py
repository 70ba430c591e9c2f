from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.leases.models import Lease
from fareej.leases.selectors import get_staff_leases
from fareej.renewals.selectors import get_staff_renewals
from fareej.renewals.serializers import (
    OfferRentSerializer,
    OfferReviewSerializer,
    RenewalReviewSerializer,
)
from fareej.renewals.services import offers, reviews


@extend_schema(tags=["renewals"], responses=OfferReviewSerializer)
class StaffOfferView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="getOfferReview")
    def get(self, request: Request, id: UUID) -> Response:
        leases = get_staff_leases(get_user(request))
        lease = leases.select_related("user", "unit__community", "renewal_offer").get(id=id)
        return Response(OfferReviewSerializer(lease).data)

    @extend_schema(operation_id="sendRenewalOffer", request=OfferRentSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        staff = get_user(request)
        offers.send_offer(
            staff=staff,
            lease_id=get_staff_leases(staff).get(id=id).id,
            **parse_body(request, OfferRentSerializer),
        )
        return self.get(request, id)

    @extend_schema(operation_id="reviseRenewalOffer", request=OfferRentSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        staff = get_user(request)
        offers.revise_offer(
            staff=staff,
            lease_id=get_staff_leases(staff).get(id=id).id,
            **parse_body(request, OfferRentSerializer),
        )
        return self.get(request, id)


@extend_schema(tags=["renewals"])
@extend_schema_view(retrieve=extend_schema(operation_id="getRenewalReview"))
class StaffRenewalViewSet(RetrieveModelMixin, GenericViewSet[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsStaff]
    serializer_class = RenewalReviewSerializer

    def get_queryset(self) -> QuerySet[Lease]:
        return get_staff_renewals(get_user(self.request))

    @extend_schema(operation_id="approveRenewal", request=None)
    @action(["post"], detail=True, url_path="approve")
    def approve_renewal(self, request: Request, pk: str) -> Response:
        reviews.approve_renewal(staff=get_user(request), renewal_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="rejectRenewal", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_renewal(self, request: Request, pk: str) -> Response:
        reviews.reject_renewal(
            staff=get_user(request),
            renewal_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request)
