from django.urls import path

from fareej.notifications import views

urlpatterns = [path("me/push-token", views.PushTokenView.as_view())]
