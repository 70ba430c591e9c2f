from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet, ReadOnlyModelViewSet

from fareej.amenities import availability, serializers
from fareej.amenities.filters import BookingFilter
from fareej.amenities.models import Amenity, Booking
from fareej.amenities.selectors import get_bookable_amenities, get_own_bookings
from fareej.amenities.services import bookings
from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user, parse_body, parse_query


@extend_schema_view(
    list=extend_schema(operation_id="listAmenities"),
    retrieve=extend_schema(operation_id="getAmenity"),
)
class AmenityViewSet(ReadOnlyModelViewSet[Amenity]):
    queryset = Amenity.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = serializers.AmenitySerializer
    # A resident's communities have few amenities, and the app shows them all in one grid.
    pagination_class = None

    def get_queryset(self) -> QuerySet[Amenity]:
        return get_bookable_amenities(get_user(self.request))

    @extend_schema(operation_id="getBookingOptions", responses=serializers.BookingOptionsSerializer)
    @action(["get"], detail=True, url_path="booking-options")
    def get_booking_options(self, request: Request, pk: str) -> Response:
        amenity, user = self.get_object(), get_user(request)
        options = {
            "bookable_dates": availability.get_bookable_dates(amenity, user),
            "has_reached_booking_limit": availability.has_reached_booking_limit(amenity, user),
        }
        return Response(serializers.BookingOptionsSerializer(options).data)

    @extend_schema(
        operation_id="listSlots",
        parameters=[serializers.BookingDateSerializer],
        responses=serializers.SlotAvailabilitySerializer(many=True),
    )
    @action(["get"], detail=True, url_path="slots")
    def list_slots(self, request: Request, pk: str) -> Response:
        amenity = self.get_object()
        day = parse_query(request, serializers.BookingDateSerializer)["date"]
        slots = availability.get_slot_availability(amenity, get_user(request), day)
        return Response(serializers.SlotAvailabilitySerializer(slots, many=True).data)


@extend_schema(tags=["amenities"])
@extend_schema_view(list=extend_schema(operation_id="listBookings"))
class BookingViewSet(ListModelMixin, GenericViewSet[Booking]):
    queryset = Booking.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = serializers.BookingSerializer
    filterset_class = BookingFilter

    def get_queryset(self) -> QuerySet[Booking]:
        return get_own_bookings(get_user(self.request)).order_by("-start", "id")

    @extend_schema(
        operation_id="createBooking",
        request=serializers.NewBookingSerializer,
        responses={201: serializers.BookingSerializer},
    )
    def create(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(request, serializers.NewBookingSerializer)
        amenity = get_bookable_amenities(user).get(id=body["amenity_id"])
        booking = bookings.create_booking(user=user, amenity_id=amenity.id, start=body["start"])
        booking.amenity = amenity
        return Response(self.get_serializer(booking).data, status=201)

    @extend_schema(operation_id="cancelBooking", request=None)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_booking(self, request: Request, pk: str) -> Response:
        bookings.cancel_booking(booking_id=self.get_object().id)
        return Response(self.get_serializer(self.get_object()).data)
