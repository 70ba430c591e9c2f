from django.contrib import admin
from django.urls import include, path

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
    path("admin/", admin.site.urls),
    *(path("api/v1/", include(f"fareej.{app}.urls")) for app in API_APPS),
]

handler400 = "fareej.core.error_handlers.handle_bad_request"
handler404 = "fareej.core.error_handlers.handle_not_found"
handler500 = "fareej.core.error_handlers.handle_server_error"
