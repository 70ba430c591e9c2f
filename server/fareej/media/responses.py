from django.http import FileResponse

from fareej.media.models import MediaFile
from fareej.media.processing import THUMBNAIL_MIME_TYPE


def build_file_response(media_file: MediaFile, *, is_thumbnail: bool) -> FileResponse:
    if is_thumbnail and media_file.thumbnail:
        content, mime_type = media_file.thumbnail, THUMBNAIL_MIME_TYPE
    else:
        content, mime_type = media_file.content, media_file.mime_type
    response = FileResponse(content.open("rb"), content_type=mime_type, filename=media_file.name)
    response["Cache-Control"] = "private, max-age=86400"
    response["Vary"] = "Authorization"
    return response
