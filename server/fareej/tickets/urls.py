from fareej.core.routers import create_router
from fareej.tickets.views.resident import TicketViewSet
from fareej.tickets.views.staff import StaffTicketViewSet

router = create_router()
router.register("tickets", TicketViewSet, basename="ticket")
router.register("staff/tickets", StaffTicketViewSet, basename="staff-ticket")

urlpatterns = router.urls
