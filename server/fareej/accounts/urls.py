from django.urls import path

from fareej.accounts import views

urlpatterns = [
    path("auth/challenge", views.SignInChallengeView.as_view()),
    path("auth/sign-in", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/deletion-check", views.DeletionCheckView.as_view()),
    path("countries", views.CountryListView.as_view()),
]
