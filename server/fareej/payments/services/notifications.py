"""The hints, pushes and mail about a charge or a refund."""

from django.utils import timezone

from fareej.core.formatting import format_amount, format_date
from fareej.core.hints import send_hint
from fareej.leases.models import Lease
from fareej.notifications.services.outbox import queue_mail, queue_push, queue_push_and_mail
from fareej.payments.models import Charge, Receipt, Refund


def send_charge_hint(lease: Lease) -> None:
    send_hint("charges", user_ids=[lease.user_id], staff_of=[lease.community_id])


def push_about_charge(charge: Charge, *, title: str, body: str) -> None:
    queue_push([charge.lease.user_id], title=title, body=body, route=charge.route)


def describe_charge(charge: Charge) -> str:
    return f"{charge.title}, {format_amount(charge.amount)}"


def send_receipt(receipt: Receipt) -> None:
    charge = receipt.charge
    lease = charge.lease
    push_about_charge(
        charge, title="Payment received", body=f"{describe_charge(charge)}. Thank you."
    )
    lines = [
        f"Hello {lease.user.full_name},",
        "",
        "Thank you. We've received your payment.",
        "",
        f"Amount: {format_amount(charge.amount)}",
        f"For: {charge.title}",
        f"Home: {lease.unit}",
        f"Date: {format_date(timezone.localdate(charge.paid_at))}",
        f"Receipt number: {receipt.number}",
        "",
        "You can share this receipt as a PDF from Payments in the Fareej app.",
    ]
    queue_mail(lease.user_id, subject=f"Your receipt {receipt.number}", body="\n".join(lines))


def send_failure(charge: Charge) -> None:
    push_about_charge(
        charge,
        title="Payment didn't go through",
        body=f"{describe_charge(charge)}. {charge.failure_message}",
    )


def send_refund_notice(charge: Charge, refund: Refund) -> None:
    title = "We'll refund your payment"
    body = f"{refund.reason} We'll return {format_amount(refund.amount)} to you."
    queue_push_and_mail(charge.lease.user_id, title=title, body=body, route=charge.route)


def send_refund_confirmation(refund: Refund) -> None:
    title = "Your refund is on its way"
    body = f"We've sent {format_amount(refund.amount)}. It can take a few working days to arrive."
    route = refund.charge.route if refund.charge else refund.lease.move_out_route
    queue_push_and_mail(refund.lease.user_id, title=title, body=body, route=route)
