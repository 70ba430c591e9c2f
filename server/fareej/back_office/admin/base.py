from typing import Any, TypeVar

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern, path
from django.views import View

from fareej.accounts.models import User
from fareej.back_office.fields import DateInput, TimeInput

ModelType = TypeVar("ModelType", bound=models.Model)


def get_administrator(request: HttpRequest) -> User:
    assert isinstance(request.user, User)
    return request.user


class UploadingForm(forms.ModelForm[ModelType]):
    """A form that stores uploads while it validates. `BaseAdmin` sets `administrator`."""

    administrator: User


class BaseAdmin(admin.ModelAdmin[ModelType]):
    page_title: str
    # Shown under the title of the list.
    page_description = ""
    actions = None
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    formfield_overrides = {
        models.DateField: {"widget": DateInput},
        models.TimeField: {"widget": TimeInput},
    }

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        context = {"title": self.page_title, "description": self.page_description}
        return super().changelist_view(request, context)

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        # Django builds a new class on each call, so requests do not share the attribute.
        form_class = super().get_form(request, obj, change, **kwargs)
        if issubclass(form_class, UploadingForm):
            form_class.administrator = get_administrator(request)
        return form_class


class ReadOnlyAdmin(BaseAdmin[ModelType]):
    """Lists records that change only through services."""

    # The page that each row links to, if any.
    record_view: type[View] | None = None

    def get_urls(self) -> list[URLPattern]:
        prefix = f"{self.opts.app_label}_{self.opts.model_name}"
        require_administrator = self.admin_site.admin_view
        urls = [path("", require_administrator(self.changelist_view), name=f"{prefix}_changelist")]
        if self.record_view:
            view = self.record_view.as_view(model_admin=self)
            urls.append(path("<uuid:id>/", require_administrator(view), name=f"{prefix}_change"))
        return urls

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
