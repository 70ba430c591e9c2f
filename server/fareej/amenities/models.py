from django.db import models

from fareej.accounts.models import User
from fareej.communities.models import Community
from fareej.core.models import BaseModel


class Amenity(BaseModel):
    community = models.ForeignKey(Community, models.PROTECT, related_name="amenities")
    name = models.CharField(max_length=60)
    photo_key = models.UUIDField(null=True, blank=True)
    slot_minutes = models.PositiveSmallIntegerField(default=60)
    gap_minutes = models.PositiveSmallIntegerField(default=60)
    capacity = models.PositiveSmallIntegerField(default=1)
    open_time = models.TimeField()
    # A value at or before `open_time` means the next day.
    close_time = models.TimeField()

    class Meta:
        verbose_name_plural = "amenities"

    def __str__(self) -> str:
        return self.name


class BookingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Booking(BaseModel):
    amenity = models.ForeignKey(Amenity, models.PROTECT, related_name="bookings")
    user = models.ForeignKey(User, models.CASCADE, related_name="bookings")
    start = models.DateTimeField()
    end = models.DateTimeField()
    status = models.CharField(choices=BookingStatus, default=BookingStatus.CONFIRMED)
