from django.urls import path

from fareej.communities import views

urlpatterns = [
    path("communities", views.CommunityListView.as_view()),
    path("staff/communities", views.StaffCommunityListView.as_view()),
]
