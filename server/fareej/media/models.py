from django.db import models

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.core.models import BaseModel


class MediaContext(models.TextChoices):
    """What a file is for. The context decides who can download it."""

    UNIT = "unit"
    AMENITY = "amenity"
    ANNOUNCEMENT = "announcement"
    TICKET = "ticket"
    DOCUMENT = "document"


class MediaFile(BaseModel):
    """An uploaded file. The id is the `fileKey` of the API."""

    uploader = models.ForeignKey(User, models.SET_NULL, null=True, related_name="media_files")
    context = models.CharField(choices=MediaContext)
    is_attached = models.BooleanField(default=False)
    # The community of the record that the file is attached to.
    community = models.ForeignKey(Community, models.PROTECT, null=True, related_name="+")
    name = models.CharField(max_length=255)
    mime_type = models.CharField()
    size_bytes = models.PositiveIntegerField()
    content = models.FileField(upload_to="%Y/%m")
    thumbnail = models.FileField(upload_to="%Y/%m", blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(is_attached=False),
                name="media_unattached",
            )
        ]
