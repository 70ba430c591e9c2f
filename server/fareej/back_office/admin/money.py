from typing import Any, TypeVar

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from stdnum import iban

from fareej.back_office import selectors
from fareej.back_office.admin.base import ReadOnlyAdmin, get_administrator
from fareej.back_office.admin.service_view import ServiceView
from fareej.back_office.site import site
from fareej.core.formatting import format_amount, format_date, format_date_time
from fareej.core.serializers import MAX_REASON_LENGTH
from fareej.leases.models import Lease
from fareej.payments.models import Charge, Payment, PaymentStatus, Refund
from fareej.payments.services.flags import clear_payment_flag
from fareej.payments.services.refunds import mark_refund_sent

LeaseRecord = TypeVar("LeaseRecord", Charge, Refund)


def describe_tenancy(lease: Lease) -> dict[str, str]:
    return {"Tenant": str(lease.user), "Mobile": lease.user.mobile, "Unit": str(lease.unit)}


class LeaseRecordAdmin(ReadOnlyAdmin[LeaseRecord]):
    list_select_related = ["lease__user", "lease__unit__community"]
    list_filter = ["lease__community"]
    search_fields = ["lease__user__full_name", "lease__unit__code"]

    @admin.display(description="Tenant", ordering="lease__user__full_name")
    def get_tenant(self, record: LeaseRecord) -> str:
        return str(record.lease.user)

    @admin.display(description="Unit")
    def get_unit(self, record: LeaseRecord) -> str:
        return str(record.lease.unit)

    @admin.display(description="Amount", ordering="amount")
    def get_amount(self, record: LeaseRecord) -> str:
        return format_amount(record.amount)


@admin.register(Charge, site=site)
class OverdueChargeAdmin(LeaseRecordAdmin[Charge]):
    page_title = "Overdue charges"
    page_description = "Oldest first. Staff add fees and void charges in the app."
    list_display = [
        "get_tenant",
        "get_mobile",
        "get_unit",
        "get_title",
        "get_amount",
        "get_due_date",
        "get_days_overdue",
    ]
    ordering = ["due_date"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Charge]:
        return selectors.get_overdue_charges()

    @admin.display(description="Mobile")
    def get_mobile(self, charge: Charge) -> str:
        return charge.lease.user.mobile

    @admin.display(description="Charge")
    def get_title(self, charge: Charge) -> str:
        return charge.title

    @admin.display(description="Due", ordering="due_date")
    def get_due_date(self, charge: Charge) -> str:
        return format_date(charge.due_date)

    @admin.display(description="Days late")
    def get_days_overdue(self, charge: Charge) -> int:
        return (timezone.localdate() - charge.due_date).days


class RefundView(ServiceView[Refund]):
    title = "Send a refund"
    instructions = "Send the money first. Marking it as sent tells the tenant and can't be undone."
    submit_label = "Mark as sent"

    def get_details(self) -> dict[str, str]:
        refund = self.record
        details = describe_tenancy(refund.lease)
        details |= {"Amount": format_amount(refund.amount), "Reason": refund.reason}
        if refund.iban:
            return details | {"Transfer to": iban.format(refund.iban)}
        payments = Payment.objects.filter(charge=refund.charge, status=PaymentStatus.SUCCEEDED)
        if payment := payments.order_by("paid_at").last():
            return details | {"Card payment to refund": payment.provider_ref}
        return details | {"Transfer to": "Ask the tenant for their IBAN"}

    def call_service(self, values: dict[str, Any]) -> str:
        mark_refund_sent(refund_id=self.record.id, staff=get_administrator(self.request))
        return f"The refund of {format_amount(self.record.amount)} is marked as sent."


@admin.register(Refund, site=site)
class RefundAdmin(LeaseRecordAdmin[Refund]):
    page_title = "Refunds to send"
    page_description = "Open a refund to see where to send it."
    record_view = RefundView
    list_display = ["get_tenant", "get_unit", "get_amount", "reason", "get_owed_since"]
    ordering = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Refund]:
        return selectors.get_unsent_refunds()

    @admin.display(description="Owed since", ordering="created_at")
    def get_owed_since(self, refund: Refund) -> str:
        return format_date(timezone.localdate(refund.created_at))


class ResolutionForm(forms.Form):
    reason = forms.CharField(label="What you did", max_length=MAX_REASON_LENGTH)


class FlaggedPaymentView(ServiceView[Payment]):
    form_class = ResolutionForm
    title = "Resolve a flagged payment"
    instructions = (
        "This payment wasn't counted towards the charge. "
        "Refund it in the payment provider's dashboard, then record that here."
    )
    submit_label = "Mark as resolved"

    def get_details(self) -> dict[str, str]:
        payment = self.record
        return describe_tenancy(payment.charge.lease) | {
            "Charge": f"{payment.charge.title}, {format_amount(payment.amount)}",
            "Card payment": payment.provider_ref,
            "Problem": payment.flag_reason,
        }

    def call_service(self, values: dict[str, Any]) -> str:
        clear_payment_flag(
            staff=get_administrator(self.request), payment_id=self.record.id, **values
        )
        return "The payment is marked as resolved."


@admin.register(Payment, site=site)
class FlaggedPaymentAdmin(ReadOnlyAdmin[Payment]):
    page_title = "Flagged payments"
    page_description = "The payment provider collected the wrong amount or currency."
    record_view = FlaggedPaymentView
    list_display = ["get_tenant", "provider_ref", "flag_reason", "get_started_at"]
    list_select_related = ["charge__lease__user"]
    ordering = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Payment]:
        return selectors.get_flagged_payments()

    @admin.display(description="Tenant")
    def get_tenant(self, payment: Payment) -> str:
        return str(payment.charge.lease.user)

    @admin.display(description="Started")
    def get_started_at(self, payment: Payment) -> str:
        return format_date_time(payment.created_at)
