from datetime import datetime, timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q

from fareej.accounts.models import User
from fareej.amenities.slots import Schedule
from fareej.communities.models import Community
from fareej.core.models import BaseModel

MIN_SLOT_MINUTES = 15
MAX_SLOT_MINUTES = 720
DEFAULT_GAP_MINUTES = 60
MAX_GAP_MINUTES = 240
MAX_CAPACITY = 500
MAX_CLOSURE_REASON_LENGTH = 120
CANCELLATION_NOTICE = timedelta(minutes=120)


class Amenity(BaseModel):
    community = models.ForeignKey(Community, models.PROTECT, related_name="amenities")
    name = models.CharField(max_length=60)
    photo_key = models.UUIDField(null=True, blank=True)
    slot_minutes = models.PositiveSmallIntegerField(
        default=60,
        validators=[MinValueValidator(MIN_SLOT_MINUTES), MaxValueValidator(MAX_SLOT_MINUTES)],
    )
    gap_minutes = models.PositiveSmallIntegerField(
        default=DEFAULT_GAP_MINUTES, validators=[MaxValueValidator(MAX_GAP_MINUTES)]
    )
    capacity = models.PositiveSmallIntegerField(
        default=1, validators=[MinValueValidator(1), MaxValueValidator(MAX_CAPACITY)]
    )
    open_time = models.TimeField()
    # A value at or before `open_time` means the next day.
    close_time = models.TimeField()

    class Meta:
        verbose_name_plural = "amenities"

    def __str__(self) -> str:
        return self.name

    @property
    def schedule(self) -> Schedule:
        return Schedule(
            open_time=self.open_time,
            close_time=self.close_time,
            slot_minutes=self.slot_minutes,
            gap_minutes=self.gap_minutes,
        )


class Closure(BaseModel):
    amenity = models.ForeignKey(Amenity, models.CASCADE, related_name="closures", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    reason = models.CharField(max_length=MAX_CLOSURE_REASON_LENGTH)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="closure_end_after_start")
        ]
        indexes = [models.Index(fields=["amenity", "end"], name="closure_amenity_end")]


class BookingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Booking(BaseModel):
    amenity = models.ForeignKey(Amenity, models.PROTECT, related_name="bookings", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="bookings", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    status = models.CharField(choices=BookingStatus, default=BookingStatus.CONFIRMED)
    # Set only when a closure cancelled the booking. It is a copy, since closures can be deleted.
    closure_reason = models.CharField(max_length=MAX_CLOSURE_REASON_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["amenity", "start", "user"],
                condition=Q(status=BookingStatus.CONFIRMED),
                name="booking_once_per_slot",
            )
        ]
        indexes = [
            models.Index(fields=["amenity", "end"], name="booking_amenity_end"),
            models.Index(fields=["user", "start"], name="booking_user_start"),
        ]

    @property
    def cancellation_deadline(self) -> datetime:
        return self.start - CANCELLATION_NOTICE
