from django.contrib import admin

from fareej.back_office.admin.base import ReadOnlyAdmin
from fareej.back_office.site import site
from fareej.core.formatting import format_date_time
from fareej.feedback.models import Feedback


@admin.register(Feedback, site=site)
class FeedbackAdmin(ReadOnlyAdmin[Feedback]):
    page_title = "Feedback"
    list_display = ["get_rating", "comment", "user", "get_received_at"]
    list_filter = ["rating"]
    search_fields = ["comment"]
    ordering = ["-created_at"]

    @admin.display(description="Rating", ordering="rating")
    def get_rating(self, feedback: Feedback) -> str:
        return f"{feedback.rating} of 5"

    @admin.display(description="Received", ordering="created_at")
    def get_received_at(self, feedback: Feedback) -> str:
        return format_date_time(feedback.created_at)
