from fareej.core.routers import create_router
from fareej.enquiries.views import EnquiryViewSet, StaffEnquiryViewSet

router = create_router()
router.register("enquiries", EnquiryViewSet, basename="enquiry")
router.register("staff/enquiries", StaffEnquiryViewSet, basename="staff-enquiry")

urlpatterns = router.urls
