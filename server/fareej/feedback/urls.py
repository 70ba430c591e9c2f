from django.urls import path

from fareej.feedback.views import FeedbackView

urlpatterns = [path("feedback", FeedbackView.as_view())]
