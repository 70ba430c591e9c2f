from django.db.models import QuerySet
from django.http import Http404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ReadOnlyModelViewSet

from fareej.core.long_lists import LongListMixin
from fareej.core.permissions import IsCustomer
from fareej.core.requests import get_user
from fareej.news.calendar import build_calendar_file
from fareej.news.filters import FeedFilter
from fareej.news.models import Announcement, AnnouncementKind
from fareej.news.selectors import get_feed
from fareej.news.serializers import AnnouncementSerializer, CalendarFileSerializer
from fareej.news.services import responses


@extend_schema_view(
    list=extend_schema(operation_id="listAnnouncements"),
    retrieve=extend_schema(operation_id="getAnnouncement"),
)
class FeedViewSet(LongListMixin[Announcement], ReadOnlyModelViewSet[Announcement]):
    queryset = Announcement.objects.none()
    permission_classes = [IsCustomer]
    serializer_class = AnnouncementSerializer
    filterset_class = FeedFilter

    def get_queryset(self) -> QuerySet[Announcement]:
        return get_feed(get_user(self.request))

    @extend_schema(operation_id="markAnnouncementRead", request=None, responses={204: None})
    @action(["put"], detail=True, url_path="read")
    def mark_announcement_read(self, request: Request, pk: str) -> Response:
        responses.mark_announcement_read(
            user=get_user(request), announcement_id=self.get_object().id
        )
        return Response(status=204)

    @extend_schema(operation_id="createRsvp", request=None)
    @action(["put"], detail=True, url_path="rsvp")
    def create_rsvp(self, request: Request, pk: str) -> Response:
        responses.create_rsvp(user=get_user(request), announcement_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="withdrawRsvp", responses={200: AnnouncementSerializer})
    @create_rsvp.mapping.delete
    def withdraw_rsvp(self, request: Request, pk: str) -> Response:
        responses.withdraw_rsvp(user=get_user(request), announcement_id=self.get_object().id)
        return self.retrieve(request)

    @extend_schema(operation_id="getCalendarFile", responses=CalendarFileSerializer)
    @action(["get"], detail=True, url_path="calendar")
    def get_calendar_file(self, request: Request, pk: str) -> Response:
        event = self.get_object()
        if event.kind != AnnouncementKind.EVENT:
            raise Http404
        return Response({"content": build_calendar_file(event)})
