from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from fareej.core.permissions import IsCustomer, IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.core.serializers import ReasonSerializer
from fareej.decisions.selectors import get_decisions
from fareej.documents.selectors import get_review_documents
from fareej.leases import selectors
from fareej.leases.models import Lease
from fareej.leases.renting_serializers import NewApplicationSerializer, StaffApplicationSerializer
from fareej.leases.serializers import LeaseSerializer
from fareej.leases.services import applications, reviews


class ApplicationViewSet(GenericViewSet[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = LeaseSerializer

    def get_queryset(self) -> QuerySet[Lease]:
        return selectors.get_own_applications(get_user(self.request))

    @extend_schema(operation_id="submitApplication", request=NewApplicationSerializer)
    def create(self, request: Request) -> Response:
        lease = applications.submit_application(
            user=get_user(request), **parse_body(request, NewApplicationSerializer)
        )
        return Response(LeaseSerializer(lease).data, status=201)

    @extend_schema(operation_id="withdrawApplication", request=None)
    @action(["post"], detail=True, url_path="withdraw")
    def withdraw_application(self, request: Request, pk: str) -> Response:
        lease = applications.withdraw_application(lease_id=self.get_object().id)
        return Response(LeaseSerializer(lease).data)

    @extend_schema(operation_id="dismissRejection", request=None)
    @action(["post"], detail=True, url_path="dismiss")
    def dismiss_rejection(self, request: Request, pk: str) -> Response:
        lease = applications.dismiss_rejection(lease_id=self.get_object().id)
        return Response(LeaseSerializer(lease).data)


@extend_schema(tags=["applications"])
class StaffApplicationViewSet(GenericViewSet[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsStaff]
    serializer_class = StaffApplicationSerializer

    def get_queryset(self) -> QuerySet[Lease]:
        leases = selectors.get_staff_applications(get_user(self.request))
        return leases.select_related("unit__community", "user")

    @extend_schema(operation_id="getStaffApplication")
    def retrieve(self, request: Request, pk: str) -> Response:
        lease = self.get_object()
        application = {
            "lease": lease,
            "applicant": lease.user,
            "schedule": lease.planned_instalments,
            "deposit": selectors.get_deposit(lease),
            "documents": get_review_documents(lease),
            "decisions": get_decisions([lease.id]),
        }
        return Response(StaffApplicationSerializer(application).data)

    @extend_schema(operation_id="approveApplication", request=None)
    @action(["post"], detail=True, url_path="approve")
    def approve_application(self, request: Request, pk: str) -> Response:
        reviews.approve_application(staff=get_user(request), lease_id=self.get_object().id)
        return self.retrieve(request, pk)

    @extend_schema(operation_id="rejectApplication", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_application(self, request: Request, pk: str) -> Response:
        reviews.reject_application(
            staff=get_user(request),
            lease_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request, pk)

    @extend_schema(operation_id="cancelApprovedLease", request=ReasonSerializer)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_lease(self, request: Request, pk: str) -> Response:
        reviews.cancel_approved_lease(
            staff=get_user(request),
            lease_id=self.get_object().id,
            **parse_body(request, ReasonSerializer),
        )
        return self.retrieve(request, pk)
