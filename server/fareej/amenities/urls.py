from fareej.amenities.views.resident import AmenityViewSet, BookingViewSet
from fareej.amenities.views.staff import StaffAmenityViewSet, StaffClosureViewSet
from fareej.core.routers import create_router

router = create_router()
router.register("amenities", AmenityViewSet, basename="amenity")
router.register("bookings", BookingViewSet, basename="booking")
router.register("staff/amenities", StaffAmenityViewSet, basename="staff-amenity")
router.register("staff/closures", StaffClosureViewSet, basename="staff-closure")

urlpatterns = router.urls
