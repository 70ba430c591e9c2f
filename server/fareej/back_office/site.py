from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import URLPattern, URLResolver, path, reverse

from fareej.back_office import selectors
from fareej.back_office.photos import download_photo
from fareej.back_office.sign_in import SignInForm
from fareej.communities.selectors import get_available_units

# The menu: section name -> model label -> link text.
MENU = {
    "Portfolio": {
        "communities.Community": "Communities",
        "communities.Unit": "Units",
        "amenities.Amenity": "Amenities",
    },
    "People": {"accounts.User": "People", "feedback.Feedback": "Feedback"},
    "Money": {
        "payments.Charge": "Overdue charges",
        "payments.Payment": "Flagged payments",
        "payments.Refund": "Refunds to send",
    },
}


class BackOfficeSite(admin.AdminSite):
    """A separate site, which excludes the models that libraries register with Django's."""

    site_header = site_title = "Fareej back office"
    index_title = "Overview"
    site_url = None
    login_form = SignInForm

    def get_urls(self) -> list[URLResolver | URLPattern]:
        photo_view = self.admin_view(download_photo, cacheable=True)
        return [path("photos/<uuid:key>", photo_view, name="photo"), *super().get_urls()]

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        """Group the pages by `MENU`, where Django groups them by app."""
        apps = super().get_app_list(request, app_label)
        if app_label or not apps:
            return apps
        pages = {page["model"]._meta.label: page for app in apps for page in app["models"]}
        return [
            {
                "name": name,
                "models": [pages[key] | {"name": text} for key, text in links.items()],
            }
            for name, links in MENU.items()
        ]

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        totals = [
            ("Available units", get_available_units(), "communities_unit"),
            ("Overdue charges", selectors.get_overdue_charges(), "payments_charge"),
            ("Flagged payments", selectors.get_flagged_payments(), "payments_payment"),
            ("Refunds to send", selectors.get_unsent_refunds(), "payments_refund"),
        ]
        cards = [
            {"label": label, "count": rows.count(), "url": reverse(f"admin:{page}_changelist")}
            for label, rows, page in totals
        ]
        return super().index(request, {"cards": cards})

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        return super().login(request, {"title": "Sign in"})


site = BackOfficeSite()
