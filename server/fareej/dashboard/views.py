from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.core.long_lists import LongListMixin
from fareej.core.permissions import IsCustomer, IsStaff
from fareej.core.requests import get_user, parse_query
from fareej.dashboard.selectors.home import get_home
from fareej.dashboard.selectors.queue import get_queue_page
from fareej.dashboard.selectors.tenancies import get_tenancy, search_tenancies
from fareej.dashboard.serializers.home import HomeSerializer
from fareej.dashboard.serializers.queue import QueuePageSerializer, QueueQuerySerializer
from fareej.dashboard.serializers.tenancies import (
    TenancyQuerySerializer,
    TenancySerializer,
    TenancySummarySerializer,
)
from fareej.leases.models import Lease
from fareej.leases.selectors import get_staff_leases


class HomeView(APIView):
    permission_classes = [IsCustomer]

    @extend_schema(operation_id="getHome", tags=["dashboard"], responses=HomeSerializer)
    def get(self, request: Request) -> Response:
        return Response(HomeSerializer(get_home(get_user(request))).data)


class QueueView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="getQueue",
        tags=["dashboard"],
        parameters=[QueueQuerySerializer],
        responses=QueuePageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_queue_page(get_user(request), **parse_query(request, QueueQuerySerializer))
        return Response(QueuePageSerializer(page).data)


@extend_schema_view(
    get=extend_schema(
        operation_id="searchTenancies", tags=["dashboard"], parameters=[TenancyQuerySerializer]
    )
)
class TenancySearchView(LongListMixin[Lease], ListAPIView[Lease]):
    queryset = Lease.objects.none()
    permission_classes = [IsStaff]
    serializer_class = TenancySummarySerializer

    def get_queryset(self) -> QuerySet[Lease]:
        return get_staff_leases(get_user(self.request)).select_related("unit__community", "user")

    def filter_queryset(self, queryset: QuerySet[Any, Any]) -> QuerySet[Any, Any]:
        query = parse_query(self.request, TenancyQuerySerializer)
        return search_tenancies(get_user(self.request), query["search"])


class TenancyView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="getTenancy", tags=["dashboard"], responses=TenancySerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(TenancySerializer(get_tenancy(get_user(request), id)).data)
