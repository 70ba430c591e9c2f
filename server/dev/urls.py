from django.urls import include, path

from config import urls as production
from dev import views
from dev.fakes import identity_provider, notifier, payment_provider

urlpatterns = [
    *production.urlpatterns,
    path("dev/accounts", views.list_demo_accounts),
    path("dev/scenarios/<slug:module_name>/<slug:function_name>", views.run_scenario),
    path("dev/oidc/", include(identity_provider.urlpatterns)),
    path("dev/pushes", notifier.deliver_pushes),
    path("dev/payments/<str:provider_ref>/confirm", payment_provider.confirm_payment),
]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500
