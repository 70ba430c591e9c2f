from uuid import UUID

from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from fareej.core.requests import get_user, parse_body, parse_query
from fareej.media import serializers, services
from fareej.media.responses import build_file_response
from fareej.media.selectors import get_downloadable_files

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class UploadView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "upload"

    @extend_schema(
        operation_id="uploadMedia",
        request=serializers.UploadSerializer,
        responses={201: serializers.MediaFileSerializer},
    )
    def post(self, request: Request) -> Response:
        # Refuses an oversized body before it is read.
        body_bytes = int(request.headers.get("Content-Length") or 0)
        services.check_file_size(body_bytes - MULTIPART_OVERHEAD_BYTES)
        upload = parse_body(request, serializers.UploadSerializer)
        media_file = services.store_file(uploader=get_user(request), **upload)
        return Response(serializers.MediaFileSerializer(media_file).data, status=201)


class DownloadView(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """Ignore `Accept`: image loaders send `image/*`, which matches no JSON renderer."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="downloadMedia",
        parameters=[serializers.DownloadQuerySerializer],
        responses={(200, "*/*"): bytes},
    )
    def get(self, request: Request, key: UUID) -> FileResponse:
        query = parse_query(request, serializers.DownloadQuerySerializer)
        media_file = get_downloadable_files(get_user(request)).get(id=key)
        return build_file_response(media_file, is_thumbnail=query["thumbnail"])
