from uuid import UUID

from django.db.models import Count, Q, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ReadOnlyModelViewSet

from fareej.communities.selectors import get_staff_communities
from fareej.core.idempotency import IDEMPOTENCY_KEY, create_once
from fareej.core.long_lists import LongListMixin
from fareej.core.pagination import build_page_response
from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user, parse_body
from fareej.leases.selectors import get_audience
from fareej.news import serializers
from fareej.news.filters import StaffAnnouncementFilter
from fareej.news.models import Announcement
from fareej.news.selectors import get_staff_announcements
from fareej.news.services import publishing


@extend_schema(tags=["announcements"])
@extend_schema_view(
    list=extend_schema(operation_id="listStaffAnnouncements"),
    retrieve=extend_schema(operation_id="getStaffAnnouncement"),
)
class StaffAnnouncementViewSet(LongListMixin[Announcement], ReadOnlyModelViewSet[Announcement]):
    queryset = Announcement.objects.none()
    permission_classes = [IsStaff]
    serializer_class = serializers.StaffAnnouncementSerializer
    filterset_class = StaffAnnouncementFilter

    def get_queryset(self) -> QuerySet[Announcement]:
        return get_staff_announcements(get_user(self.request))

    @extend_schema(
        operation_id="publishAnnouncement",
        parameters=[IDEMPOTENCY_KEY],
        request=serializers.NewAnnouncementSerializer,
    )
    def create(self, request: Request) -> Response:
        staff = get_user(request)
        body = parse_body(request, serializers.NewAnnouncementSerializer)
        community = get_staff_communities(staff).get(id=body.pop("community_id"))
        kind = body.pop("kind")
        content = publishing.AnnouncementContent(**body)
        announcement_id = create_once(
            request,
            lambda: publishing.publish_announcement(
                staff=staff, community=community, kind=kind, content=content
            ),
        )
        announcement = self.get_queryset().get(id=announcement_id)
        return Response(self.get_serializer(announcement).data, status=201)

    @extend_schema(
        operation_id="updateAnnouncement", request=serializers.AnnouncementContentSerializer
    )
    def update(self, request: Request, pk: str) -> Response:
        announcement = self.get_object()
        body = parse_body(request, serializers.AnnouncementContentSerializer)
        publishing.update_announcement(
            staff=get_user(request),
            announcement_id=announcement.id,
            content=publishing.AnnouncementContent(**body),
        )
        return self.retrieve(request)

    @extend_schema(operation_id="deleteAnnouncement")
    def destroy(self, request: Request, pk: str) -> Response:
        publishing.delete_announcement(announcement_id=self.get_object().id)
        return Response(status=204)

    @extend_schema(operation_id="pinAnnouncement", request=serializers.PinSerializer)
    @action(["put"], detail=True, url_path="pin")
    def pin_announcement(self, request: Request, pk: str) -> Response:
        publishing.pin_announcement(
            announcement_id=self.get_object().id, **parse_body(request, serializers.PinSerializer)
        )
        return self.retrieve(request)

    @extend_schema(operation_id="cancelEvent", request=None)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_event(self, request: Request, pk: str) -> Response:
        publishing.cancel_event(announcement_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(
        operation_id="listAttendees",
        responses=serializers.AttendeeSerializer(many=True),
        filters=False,
    )
    @action(["get"], detail=True, url_path="attendees")
    def list_attendees(self, request: Request, pk: str) -> Response:
        rsvps = self.get_object().rsvps.select_related("user").order_by("created_at", "id")
        return build_page_response(request, rsvps, serializers.AttendeeSerializer)


class AudienceView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="getAudience", tags=["announcements"], responses=serializers.AudienceSerializer
    )
    def get(self, request: Request, id: UUID) -> Response:
        community = get_staff_communities(get_user(request)).get(id=id)
        counts = get_audience(community.id).aggregate(
            reader_count=Count("id"), notified_count=Count("id", filter=Q(is_news_muted=False))
        )
        return Response(counts)
