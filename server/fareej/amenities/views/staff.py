from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet, ReadOnlyModelViewSet

from fareej.amenities import selectors, serializers
from fareej.amenities.filters import StaffAmenityFilter
from fareej.amenities.models import Amenity, Closure
from fareej.amenities.services import closures, editing
from fareej.amenities.slots import Schedule
from fareej.communities.selectors import get_staff_communities
from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.pagination import build_page_response
from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body, parse_query


@extend_schema(tags=["amenities"])
@extend_schema_view(
    list=extend_schema(operation_id="listStaffAmenities"),
    retrieve=extend_schema(operation_id="getStaffAmenity"),
)
class StaffAmenityViewSet(ReadOnlyModelViewSet[Amenity]):
    queryset = Amenity.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.StaffAmenitySerializer
    filterset_class = StaffAmenityFilter

    def get_queryset(self) -> QuerySet[Amenity]:
        staff = get_user(self.request)
        if self.action in ("list", "retrieve", "create", "update"):
            return selectors.get_staff_amenity_summaries(staff)
        return selectors.get_staff_amenities(staff)

    @extend_schema(
        operation_id="createAmenity",
        parameters=[IDEMPOTENCY_KEY],
        request=serializers.NewAmenitySerializer,
        responses={201: serializers.StaffAmenitySerializer},
    )
    def create(self, request: Request) -> Response:
        staff = get_user(request)
        body = parse_body(request, serializers.NewAmenitySerializer)
        community = get_staff_communities(staff).get(id=body.pop("community_id"))
        details = editing.AmenityDetails(**body)
        amenity_id = create_once(
            request,
            lambda: editing.create_amenity(staff=staff, community=community, details=details),
        )
        amenity = self.get_queryset().get(id=amenity_id)
        return Response(self.get_serializer(amenity).data, status=201)

    @extend_schema(operation_id="updateAmenity", request=serializers.AmenityDetailsSerializer)
    def update(self, request: Request, pk: str) -> Response:
        amenity = self.get_object()
        body = parse_body(request, serializers.AmenityDetailsSerializer)
        editing.update_amenity(
            staff=get_user(request), amenity_id=amenity.id, details=editing.AmenityDetails(**body)
        )
        return self.retrieve(request)

    @extend_schema(
        operation_id="previewSlots",
        parameters=[serializers.ScheduleSerializer],
        responses=serializers.SlotSerializer(many=True),
        filters=False,
    )
    @action(["get"], detail=False, url_path="slot-preview", pagination_class=None)
    def preview_slots(self, request: Request) -> Response:
        schedule = Schedule(**parse_query(request, serializers.ScheduleSerializer))
        return Response(serializers.SlotSerializer(editing.preview_slots(schedule), many=True).data)

    @extend_schema(
        operation_id="listDayBookings",
        parameters=[serializers.BookingDateSerializer],
        responses=serializers.StaffBookingSerializer(many=True),
        filters=False,
    )
    @action(["get"], detail=True, url_path="bookings")
    def list_day_bookings(self, request: Request, pk: str) -> Response:
        amenity = self.get_object()
        day = parse_query(request, serializers.BookingDateSerializer)["date"]
        bookings = selectors.get_day_bookings(day).filter(amenity=amenity)
        rows = bookings.select_related("user").order_by("start", "created_at", "id")
        return build_page_response(request, rows, serializers.StaffBookingSerializer)

    @extend_schema(
        operation_id="listClosures",
        responses=serializers.ClosureSerializer(many=True),
        filters=False,
    )
    @action(["get"], detail=True, url_path="closures", pagination_class=None)
    def list_closures(self, request: Request, pk: str) -> Response:
        rows = selectors.get_upcoming_closures(self.get_object())
        return Response(serializers.ClosureSerializer(rows, many=True).data)

    @extend_schema(
        operation_id="createClosure",
        parameters=[IDEMPOTENCY_KEY],
        request=serializers.NewClosureSerializer,
        responses={201: serializers.ClosureSerializer},
    )
    @list_closures.mapping.post
    def create_closure(self, request: Request, pk: str) -> Response:
        amenity, staff = self.get_object(), get_user(request)
        body = parse_body(request, serializers.NewClosureSerializer)
        closure_id = create_once(
            request, lambda: closures.create_closure(staff=staff, amenity_id=amenity.id, **body)
        )
        closure = amenity.closures.get(id=closure_id)
        return Response(serializers.ClosureSerializer(closure).data, status=201)

    @extend_schema(
        operation_id="getClosureImpact",
        parameters=[serializers.ClosurePeriodSerializer],
        responses=serializers.ClosureImpactSerializer,
    )
    @action(["get"], detail=True, url_path="closure-impact")
    def get_closure_impact(self, request: Request, pk: str) -> Response:
        amenity = self.get_object()
        period = parse_query(request, serializers.ClosurePeriodSerializer)
        booking_count = closures.count_affected_bookings(amenity=amenity, **period)
        return Response({"booking_count": booking_count})


@extend_schema(tags=["amenities"])
class StaffClosureViewSet(GenericViewSet[Closure]):
    queryset = Closure.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.ClosureSerializer

    def get_queryset(self) -> QuerySet[Closure]:
        return selectors.get_staff_closures(get_user(self.request))

    @extend_schema(operation_id="deleteClosure")
    def destroy(self, request: Request, pk: str) -> Response:
        closures.delete_closure(staff=get_user(request), closure_id=self.get_object().id)
        return Response(status=204)
