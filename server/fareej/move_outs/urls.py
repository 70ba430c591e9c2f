from django.urls import path

from fareej.core.routers import create_router
from fareej.move_outs.views.resident import MoveOutView
from fareej.move_outs.views.staff import StaffLeaseMoveOutView, StaffMoveOutViewSet

router = create_router()
router.register("staff/move-outs", StaffMoveOutViewSet, basename="staff-move-out")

urlpatterns = [
    *router.urls,
    path("leases/<uuid:id>/move-out", MoveOutView.as_view()),
    path("staff/leases/<uuid:id>/move-out", StaffLeaseMoveOutView.as_view()),
]
