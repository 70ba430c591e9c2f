from typing import Any, Generic

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.helpers import AdminForm
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.views.generic import FormView

from fareej.back_office.admin.base import ModelType
from fareej.core.errors import DomainError


class ServiceView(FormView[Any], Generic[ModelType]):
    """A page that shows one record's details and passes a form's values to a service."""

    template_name = "back_office/service_form.html"
    form_class: type[forms.Form] = forms.Form
    # Set through `as_view`.
    model_admin: admin.ModelAdmin[ModelType] = None  # type: ignore[assignment]  # `as_view` accepts only attributes that exist.
    title: str
    submit_label: str
    instructions = ""
    record: ModelType

    def get_details(self) -> dict[str, str]:
        raise NotImplementedError

    def call_service(self, values: dict[str, Any]) -> str:
        """Make the change and return the message that confirms it."""
        raise NotImplementedError

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        self.record = get_object_or_404(self.model_admin.get_queryset(request), id=kwargs["id"])
        return super().dispatch(request, *args, **kwargs)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        form = context["form"]
        return {
            **self.model_admin.admin_site.each_context(self.request),
            **context,
            "title": self.title,
            "opts": self.model_admin.opts,
            "details": self.get_details(),
            "fieldsets": AdminForm(form, [(None, {"fields": list(form.fields)})], {}),
            "media": self.model_admin.media + form.media,
        }

    def form_valid(self, form: forms.Form) -> HttpResponse:
        try:
            messages.success(self.request, self.call_service(form.cleaned_data))
        except DomainError as error:
            field = next((name for name in error.field_errors if name in form.fields), None)
            form.add_error(field, error.message)
            return self.form_invalid(form)
        opts = self.model_admin.opts
        return redirect(f"admin:{opts.app_label}_{opts.model_name}_changelist")
