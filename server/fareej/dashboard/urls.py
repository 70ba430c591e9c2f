from django.urls import path

from fareej.dashboard import views

urlpatterns = [
    path("home", views.HomeView.as_view()),
    path("staff/queue", views.QueueView.as_view()),
    path("staff/tenancies", views.TenancySearchView.as_view()),
    path("staff/tenancies/<uuid:id>", views.TenancyView.as_view()),
]
