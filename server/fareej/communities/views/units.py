from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ReadOnlyModelViewSet

from fareej.communities import unit_serializers as serializers
from fareej.communities.filters import UnitFilter
from fareej.communities.models import Unit
from fareej.communities.selectors import count_units_by_community, get_available_units
from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user, parse_query
from fareej.leases.selectors import get_open_application, get_start_window
from fareej.leases.serializers import SchedulePreviewSerializer, ScheduleTermsSerializer
from fareej.leases.services.applications import validate_terms
from fareej.leases.terms import build_schedule, calculate_deposit, calculate_end_date


@extend_schema_view(list=extend_schema(operation_id="listUnits"))
class UnitViewSet(ReadOnlyModelViewSet[Unit]):
    queryset = Unit.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = serializers.UnitListingSerializer
    filterset_class = UnitFilter

    def get_queryset(self) -> QuerySet[Unit]:
        # A unit that is taken still opens, so that its screen can say so.
        units = Unit.objects.all() if self.detail else get_available_units()
        return units.select_related("community")

    @extend_schema(operation_id="getUnit", responses=serializers.UnitDetailSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        unit = self.get_object()
        detail = {
            "unit": unit,
            "is_available": unit.is_available,
            "photo_keys": unit.photo_keys,
            "community": unit.community,
            "amenities": unit.community.amenities.order_by("name"),
            "deposit_amount": calculate_deposit(unit.annual_rent),
            "start_window": get_start_window(unit),
            "open_application": get_open_application(get_user(request)),
        }
        return Response(serializers.UnitDetailSerializer(detail).data)

    @extend_schema(
        operation_id="listUnitCounts", responses=serializers.UnitCountSerializer(many=True)
    )
    @action(["get"], detail=False, url_path="counts", pagination_class=None)
    def list_counts(self, request: Request) -> Response:
        counts = count_units_by_community(self.filter_queryset(self.get_queryset()))
        return Response(counts)

    @extend_schema(
        operation_id="previewSchedule",
        parameters=[ScheduleTermsSerializer],
        responses=SchedulePreviewSerializer,
    )
    @action(["get"], detail=True, url_path="schedule")
    def preview_schedule(self, request: Request, pk: str) -> Response:
        unit = self.get_object()
        terms = parse_query(request, ScheduleTermsSerializer)
        validate_terms(unit=unit, **terms)
        preview = {
            "end_date": calculate_end_date(terms["start_date"]),
            "deposit_amount": calculate_deposit(unit.annual_rent),
            "instalments": build_schedule(
                start_date=terms["start_date"],
                annual_rent=unit.annual_rent,
                instalment_count=terms["instalments"],
            ),
        }
        return Response(SchedulePreviewSerializer(preview).data)
