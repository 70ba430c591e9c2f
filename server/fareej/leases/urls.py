from django.urls import path

from fareej.core.routers import create_router
from fareej.leases.views.applications import ApplicationViewSet, StaffApplicationViewSet
from fareej.leases.views.move_ins import MoveInView, StaffMoveInViewSet

router = create_router()
router.register("applications", ApplicationViewSet, basename="application")
router.register("staff/applications", StaffApplicationViewSet, basename="staff-application")
router.register("staff/move-ins", StaffMoveInViewSet, basename="staff-move-in")

urlpatterns = [*router.urls, path("leases/<uuid:id>/move-in", MoveInView.as_view())]
