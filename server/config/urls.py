from django.urls import include, path
from django.views.generic import RedirectView

from fareej.core import health

API_APPS = [
    "accounts",
    "amenities",
    "communities",
    "dashboard",
    "documents",
    "enquiries",
    "feedback",
    "leases",
    "media",
    "move_outs",
    "news",
    "notifications",
    "payments",
    "renewals",
    "tickets",
]

urlpatterns = [
    path("admin", RedirectView.as_view(url="/admin/")),
    path("admin/", include("fareej.back_office.urls")),
    path("health/api", health.check_api),
    path("health/jobs", health.check_jobs),
    *(path("api/v1/", include(f"fareej.{app}.urls")) for app in API_APPS),
]

handler400 = "fareej.core.error_handlers.handle_bad_request"
handler404 = "fareej.core.error_handlers.handle_not_found"
handler500 = "fareej.core.error_handlers.handle_server_error"
