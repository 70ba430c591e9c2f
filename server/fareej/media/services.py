import mimetypes
from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.errors import FileTooLargeError, InvalidInputError, UnsupportedFileError
from fareej.media.models import MediaContext, MediaFile
from fareej.media.processing import PDF_MIME_TYPE, process_file

MAX_FILE_BYTES = 10 * 1024 * 1024
UNATTACHED_LIFETIME = timedelta(days=1)


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError("file_too_large", "This file is over the 10 MB limit.")


def store_file(
    *, uploader: User | None, context: str, file: File[Any], name: str = ""
) -> MediaFile:
    check_file_size(file.size)
    processed = process_file(file.read())
    if processed.mime_type == PDF_MIME_TYPE and context != MediaContext.DOCUMENT:
        raise UnsupportedFileError("unsupported_file", "Choose a JPG or PNG photo.")
    media_file = MediaFile(
        uploader=uploader,
        context=context,
        name="".join(filter(str.isprintable, name)) or file.name or "",
        mime_type=processed.mime_type,
        size_bytes=len(processed.content),
    )
    storage_name = f"{media_file.id}{mimetypes.guess_extension(processed.mime_type)}"
    media_file.content.save(storage_name, ContentFile(processed.content), save=False)
    if processed.thumbnail:
        thumbnail_name = f"{media_file.id}.thumbnail.jpg"
        media_file.thumbnail.save(thumbnail_name, ContentFile(processed.thumbnail), save=False)
    media_file.save()
    return media_file


def attach_files(
    keys: list[UUID],
    *,
    uploader: User,
    context: MediaContext,
    community_id: UUID | None,
    field: str,
) -> None:
    """Mark unattached uploads of `uploader` as in use. Call it inside the write's transaction.

    `field` is the request field that an unusable key is reported under.
    """
    attached_count = MediaFile.objects.filter(
        id__in=keys, uploader=uploader, context=context, is_attached=False
    ).update(is_attached=True, community_id=community_id)
    if attached_count != len(keys):
        raise InvalidInputError(field, "This upload is no longer available. Add the file again.")


def detach_files(keys: Iterable[UUID]) -> None:
    """Release files for `delete_unattached_files`."""
    MediaFile.objects.filter(id__in=keys).update(is_attached=False)


def replace_file(
    *,
    old_key: UUID | None,
    new_key: UUID | None,
    uploader: User,
    context: MediaContext,
    community_id: UUID,
    field: str,
) -> None:
    if new_key == old_key:
        return
    if new_key:
        attach_files(
            [new_key], uploader=uploader, context=context, community_id=community_id, field=field
        )
    if old_key:
        detach_files([old_key])


def delete_unattached_files() -> None:
    delete_files(MediaFile.objects.filter(created_at__lt=timezone.now() - UNATTACHED_LIFETIME))


def delete_files(files: QuerySet[MediaFile]) -> None:
    """Delete the rows and the stored content of those `files` that are unattached."""
    unattached_files = files.filter(is_attached=False)
    for key in unattached_files.values_list("id", flat=True):
        with transaction.atomic():
            # The lock stops a concurrent `attach_files` from keeping a file without content.
            media_file = unattached_files.select_for_update().filter(id=key).first()
            if media_file:
                media_file.content.delete(save=False)
                media_file.thumbnail.delete(save=False)
                media_file.delete()
