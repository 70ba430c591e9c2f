from django.urls import path

from fareej.core.routers import create_router
from fareej.renewals.views.resident import LeaseListView, LeaseViewSet
from fareej.renewals.views.staff import StaffOfferView, StaffRenewalViewSet

router = create_router()
router.register("leases", LeaseViewSet, basename="lease-tenancy")
router.register("staff/renewals", StaffRenewalViewSet, basename="staff-renewal")

urlpatterns = [
    *router.urls,
    path("leases", LeaseListView.as_view()),
    path("staff/leases/<uuid:id>/renewal-offer", StaffOfferView.as_view()),
]
