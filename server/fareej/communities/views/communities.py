from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fareej.communities.models import Community
from fareej.communities.selectors import get_staff_communities
from fareej.communities.serializers import CommunitySerializer
from fareej.core.permissions import IsStaff
from fareej.core.requests import get_user


class CommunityListView(APIView):
    @extend_schema(operation_id="listCommunities", responses=CommunitySerializer(many=True))
    def get(self, request: Request) -> Response:
        # The list is not paged, so it skips the cost of a model instance and a serializer per row.
        communities = Community.objects.order_by("name").values(*CommunitySerializer.Meta.fields)
        return Response(list(communities))


class StaffCommunityListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="listStaffCommunities",
        tags=["communities"],
        responses=CommunitySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        communities = get_staff_communities(get_user(request))
        return Response(CommunitySerializer(communities, many=True).data)
