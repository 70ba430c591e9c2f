from django.urls import path

from fareej.core.routers import create_router
from fareej.news.views.feed import FeedViewSet
from fareej.news.views.staff import AudienceView, StaffAnnouncementViewSet

router = create_router()
router.register("announcements", FeedViewSet, basename="announcement")
router.register("staff/announcements", StaffAnnouncementViewSet, basename="staff-announcement")

urlpatterns = [*router.urls, path("staff/communities/<uuid:id>/audience", AudienceView.as_view())]
