from django.urls import path

from fareej.core.routers import create_router
from fareej.documents.views import DocumentListView, StaffDocumentViewSet

router = create_router()
router.register("staff/documents", StaffDocumentViewSet, basename="staff-document")

urlpatterns = [path("documents", DocumentListView.as_view()), *router.urls]
