from django.urls import path

from fareej.media import views

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<uuid:key>", views.DownloadView.as_view()),
]
