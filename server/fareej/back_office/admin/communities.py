from django.contrib import admin
from django.db.models import OuterRef, QuerySet
from django.http import HttpRequest

from fareej.back_office.admin.base import BaseAdmin
from fareej.back_office.site import site
from fareej.communities.models import Community, Unit
from fareej.core.queries import SubqueryCount


@admin.register(Community, site=site)
class CommunityAdmin(BaseAdmin[Community]):
    page_title = "Communities"
    list_display = ["name", "get_unit_count", "get_staff_names"]
    ordering = ["name"]
    fieldsets = [
        (None, {"fields": ["name"]}),
        (
            "Map position",
            {
                "fields": ["lat", "lng"],
                "description": "In decimal degrees, such as 25.2048 and 55.3447.",
            },
        ),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Community]:
        unit_count = SubqueryCount(Unit.objects.filter(community=OuterRef("id")))
        communities = super().get_queryset(request).prefetch_related("assignments__user")
        return communities.annotate(unit_count=unit_count)

    @admin.display(description="Units", ordering="unit_count")
    def get_unit_count(self, community: Community) -> int:
        return int(vars(community)["unit_count"])

    @admin.display(description="Staff")
    def get_staff_names(self, community: Community) -> str:
        names = sorted(assignment.user.full_name for assignment in community.assignments.all())
        return ", ".join(names) or "None yet. Assign staff under People."
