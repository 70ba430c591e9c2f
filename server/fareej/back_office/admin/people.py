from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path

from fareej.accounts.models import Role, User
from fareej.back_office.admin.base import ReadOnlyAdmin, get_administrator
from fareej.back_office.admin.service_view import ServiceView
from fareej.back_office.fields import AmountField, DateInput
from fareej.back_office.selectors import get_app_users
from fareej.back_office.services.staff import set_staff_access
from fareej.back_office.site import site
from fareej.communities.models import Community, Unit
from fareej.core.formatting import format_date
from fareej.core.parsing import parse_mobile
from fareej.leases.models import UNIT_HOLDING_STATUSES, Lease
from fareej.leases.services.tenancies import register_existing_tenancy
from fareej.leases.terms import MAX_INSTALMENTS, MIN_ANNUAL_RENT


def describe_person(user: User) -> dict[str, str]:
    leases = user.leases.filter(status__in=UNIT_HOLDING_STATUSES).select_related("unit__community")
    homes = [f"{lease.unit} ({lease.status}, to {format_date(lease.end_date)})" for lease in leases]
    return {
        "Name": user.full_name,
        "Mobile": user.mobile,
        "Email": user.email or "None",
        "Role": user.get_role_display(),
        "Homes": "; ".join(homes) or "None",
    }


class StaffAccessForm(forms.Form):
    is_community_staff = forms.BooleanField(label="Community staff", required=False)
    communities = forms.ModelMultipleChoiceField(
        Community.objects.order_by("name"),
        widget=forms.CheckboxSelectMultiple,
        required=False,
        help_text="Staff see the tenancies, documents and requests of these communities.",
    )


class PersonView(ServiceView[User]):
    template_name = "back_office/person.html"
    form_class = StaffAccessForm
    title = "Person"
    submit_label = "Save"

    def get_details(self) -> dict[str, str]:
        return describe_person(self.record)

    def get_initial(self) -> dict[str, Any]:
        return {
            "is_community_staff": self.record.role == Role.STAFF,
            "communities": [row.community_id for row in self.record.assignments.all()],
        }

    def call_service(self, values: dict[str, Any]) -> str:
        set_staff_access(
            administrator=get_administrator(self.request),
            user_id=self.record.id,
            is_staff=values["is_community_staff"],
            communities=list(values["communities"]),
        )
        return f"Saved the access of {self.record}."


class ExistingTenancyForm(forms.Form):
    unit = forms.ModelChoiceField(
        Unit.objects.all(),
        widget=AutocompleteSelect(Lease._meta.get_field("unit"), site),
    )
    start_date = forms.DateField(
        widget=DateInput, help_text="The first day of the current 12-month term."
    )
    annual_rent = AmountField(label="Annual rent (AED)", min_fils=MIN_ANNUAL_RENT)
    deposit_amount = AmountField(label="Deposit held (AED)", min_fils=0)
    instalments = forms.IntegerField(min_value=1, max_value=MAX_INSTALMENTS)
    paid_instalment_count = forms.IntegerField(
        label="Instalments paid",
        min_value=0,
        max_value=MAX_INSTALMENTS,
        help_text="The tenant pays the rest in the app.",
    )


class ExistingTenancyView(ServiceView[User]):
    form_class = ExistingTenancyForm
    title = "Register an existing tenancy"
    instructions = "For a tenant who already lives in the unit. The terms can't be edited later."
    submit_label = "Register tenancy"

    def get_details(self) -> dict[str, str]:
        return describe_person(self.record)

    def call_service(self, values: dict[str, Any]) -> str:
        unit = values.pop("unit")
        register_existing_tenancy(
            administrator=get_administrator(self.request),
            user=self.record,
            unit_id=unit.id,
            **values,
        )
        return f"{self.record} is now the resident of {unit}."


@admin.register(User, site=site)
class PersonAdmin(ReadOnlyAdmin[User]):
    page_title = "People"
    page_description = (
        "People appear here after they sign in to the app. "
        "Open one to make them staff or to register their tenancy."
    )
    record_view = PersonView
    list_display = ["full_name", "mobile", "email", "role", "get_community_names"]
    list_filter = ["role"]
    search_fields = ["full_name", "mobile", "email"]
    ordering = ["full_name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return get_app_users().prefetch_related("assignments__community")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[User], search_term: str
    ) -> tuple[QuerySet[User], bool]:
        try:
            return queryset.filter(mobile=parse_mobile(search_term)), False
        except ValueError:
            return super().get_search_results(request, queryset, search_term)

    def get_urls(self) -> list[URLPattern]:
        tenancy_view = site.admin_view(ExistingTenancyView.as_view(model_admin=self))
        return [
            path("<uuid:id>/tenancy/", tenancy_view, name="register_tenancy"),
            *super().get_urls(),
        ]

    @admin.display(description="Staff of")
    def get_community_names(self, user: User) -> str:
        return ", ".join(sorted(row.community.name for row in user.assignments.all()))
