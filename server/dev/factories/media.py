from pathlib import Path

from django.core.files import File

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.media.models import MediaContext, MediaFile
from fareej.media.services import store_file

IMAGE_DIRECTORY = Path(__file__).resolve().parent.parent / "images"


def create_photo(
    image_name: str,
    context: MediaContext,
    *,
    uploader: User | None = None,
    community: Community | None = None,
    is_attached: bool = True,
) -> MediaFile:
    """Store `dev/images/<image_name>.jpg`."""
    path = IMAGE_DIRECTORY / f"{image_name}.jpg"
    with path.open("rb") as image:
        photo = store_file(uploader=uploader, context=context, file=File(image, path.name))
    photo.is_attached = is_attached
    photo.community = community
    photo.save()
    return photo
