from django.urls import path

from fareej.communities.views.communities import CommunityListView, StaffCommunityListView
from fareej.communities.views.units import UnitViewSet
from fareej.core.routers import create_router

router = create_router()
router.register("units", UnitViewSet, basename="unit")

urlpatterns = [
    *router.urls,
    path("communities", CommunityListView.as_view()),
    path("staff/communities", StaffCommunityListView.as_view()),
]
