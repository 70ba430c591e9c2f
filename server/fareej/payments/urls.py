from django.urls import path

from fareej.payments.views import charges, staff, webhook

urlpatterns = [
    path("charges/dues", charges.DuesView.as_view()),
    path("charges/history", charges.PaidChargesView.as_view()),
    path("charges/<uuid:id>", charges.ChargeView.as_view()),
    path("charges/<uuid:id>/pay", charges.PayChargeView.as_view()),
    path("staff/leases/<uuid:id>/charges", staff.LeaseChargesView.as_view()),
    path("staff/charges/<uuid:id>/void", staff.VoidChargeView.as_view()),
    path("webhooks/payments", webhook.PaymentWebhookView.as_view(), name="payment-webhook"),
]
