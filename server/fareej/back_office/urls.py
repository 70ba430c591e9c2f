from django.urls import path

from fareej.back_office import admin  # noqa: F401 (registers the pages)
from fareej.back_office.site import site

urlpatterns = [path("", site.urls)]
