"""Shows, orders and uploads the photos of a unit or an amenity."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from django.core.files import File
from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils.html import format_html

from fareej.accounts.models import User
from fareej.core.errors import DomainError
from fareej.media.models import MediaContext, MediaFile
from fareej.media.responses import build_file_response
from fareej.media.services import store_file

PHOTO_INPUT_ATTRIBUTES = {"accept": "image/jpeg,image/png"}


def download_photo(request: HttpRequest, key: UUID) -> FileResponse:
    listing_photos = MediaFile.objects.filter(context__in=[MediaContext.UNIT, MediaContext.AMENITY])
    return build_file_response(get_object_or_404(listing_photos, id=key), is_thumbnail=True)


def render_thumbnail(key: UUID | None) -> str:
    if key is None:
        return "No photo"
    url = reverse("admin:photo", args=[key])
    return format_html('<img class="thumbnail" src="{}" alt="" loading="lazy">', url)


def store_photo(upload: File[Any], *, administrator: User, context: MediaContext) -> UUID:
    """Store `upload` unattached, as the API does, and report a refusal as a field error."""
    try:
        return store_file(uploader=administrator, context=context, file=upload).id
    except DomainError as error:
        raise forms.ValidationError(f"{upload.name}: {error.message}") from error


class PhotoOrderWidget(forms.Widget):
    """One thumbnail per key, with buttons that move or remove it and its hidden input."""

    template_name = "back_office/photo_order.html"

    class Media:
        js = ["back_office/photo-order.js"]

    def format_value(self, value: Any) -> Any:
        return value.split(",") if value else []

    def value_from_datadict(self, data: Any, files: Mapping[str, Any], name: str) -> str:
        return ",".join(data.getlist(name))

    def value_omitted_from_data(self, data: Any, files: Mapping[str, Any], name: str) -> bool:
        """An absent value means that every photo was removed."""
        return False


class PhotoOrderField(SimpleArrayField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(forms.UUIDField(), widget=PhotoOrderWidget, required=False, **kwargs)


class MultipleFileInput(forms.FileInput):
    allow_multiple_selected = True


class PhotoUploadsField(forms.FileField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=MultipleFileInput(PHOTO_INPUT_ATTRIBUTES), required=False, **kwargs)

    def clean(self, data: Any, initial: Any = None) -> list[File[Any]]:
        clean_file = super().clean
        return [clean_file(upload) for upload in data]
