from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.generics import ListAPIView
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user, parse_body
from fareej.documents.selectors import get_expired_identity_types
from fareej.leases.models import Lease
from fareej.leases.selectors import get_own_leases
from fareej.leases.serializers import LeaseSerializer
from fareej.renewals import serializers
from fareej.renewals.filters import LeaseFilter
from fareej.renewals.selectors import build_renewal_plans, get_listed_leases
from fareej.renewals.services import responses


@extend_schema_view(get=extend_schema(operation_id="listLeases", tags=["leases"]))
class LeaseListView(ListAPIView[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = LeaseSerializer
    filterset_class = LeaseFilter

    def get_queryset(self) -> QuerySet[Lease]:
        return get_listed_leases(get_user(self.request))


@extend_schema(tags=["leases"])
@extend_schema_view(retrieve=extend_schema(operation_id="getLease"))
class LeaseViewSet(RetrieveModelMixin, GenericViewSet[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = serializers.LeaseDetailSerializer

    def get_queryset(self) -> QuerySet[Lease]:
        leases = get_own_leases(get_user(self.request))
        return leases.select_related("unit__community", "renewal_offer")

    @extend_schema(operation_id="getRenewalOptions", responses=serializers.RenewalOptionsSerializer)
    @action(["get"], detail=True, url_path="renewal-options")
    def get_renewal_options(self, request: Request, pk: str) -> Response:
        offer = self.get_object().renewal_offer
        options = {
            "annual_rent": offer.annual_rent,
            "plans": build_renewal_plans(offer),
            "expired_document_types": get_expired_identity_types(get_user(request).id),
        }
        return Response(serializers.RenewalOptionsSerializer(options).data)

    @extend_schema(operation_id="acceptRenewalOffer", request=serializers.OfferAcceptanceSerializer)
    @action(["post"], detail=True, url_path="renewal-offer/accept")
    def accept_offer(self, request: Request, pk: str) -> Response:
        responses.accept_offer(
            lease_id=self.get_object().id,
            **parse_body(request, serializers.OfferAcceptanceSerializer),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="declineRenewalOffer", request=None)
    @action(["post"], detail=True, url_path="renewal-offer/decline")
    def decline_offer(self, request: Request, pk: str) -> Response:
        responses.decline_offer(lease_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="withdrawRenewal", request=None)
    @action(["post"], detail=True, url_path="renewal/withdraw")
    def withdraw_renewal(self, request: Request, pk: str) -> Response:
        responses.withdraw_renewal(lease_id=self.get_object().id)
        return self.retrieve(request)
