from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from fareej.accounts.models import User
from fareej.core.models import BaseModel


class Community(BaseModel):
    name = models.CharField(max_length=100, unique=True)
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )

    class Meta:
        verbose_name_plural = "communities"

    def __str__(self) -> str:
        return self.name


class StaffAssignment(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="assignments", db_index=False)
    community = models.ForeignKey(Community, models.CASCADE, related_name="assignments")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "community"], name="staff_assignment_unique")
        ]


class UnitStatus(models.TextChoices):
    AVAILABLE = "available"
    RESERVED = "reserved"
    OCCUPIED = "occupied"


IS_AVAILABLE = models.Q(status=UnitStatus.AVAILABLE)


class Unit(BaseModel):
    community = models.ForeignKey(Community, models.PROTECT, related_name="units")
    code = models.CharField(max_length=20)
    bedrooms = models.PositiveSmallIntegerField(help_text="0 for a studio.")
    area_sqft = models.PositiveIntegerField("area (sq ft)")
    annual_rent = models.PositiveBigIntegerField()
    max_instalments = models.PositiveSmallIntegerField(default=4)
    available_from_date = models.DateField("available from", default=timezone.localdate)
    status = models.CharField(choices=UnitStatus, default=UnitStatus.AVAILABLE)
    photo_keys = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        constraints = [
            # With `id`, a search for a code within communities reads only this index.
            models.UniqueConstraint(
                fields=["community", "code"], include=["id"], name="unit_code_unique"
            ),
            models.CheckConstraint(
                condition=models.Q(max_instalments__range=(1, 12)),
                name="unit_max_instalments_range",
                violation_error_message="Allow between 1 and 12 instalments.",
            ),
        ]
        # The partial indexes match the sort orders of the unit search.
        indexes = [
            models.Index(fields=["annual_rent", "id"], condition=IS_AVAILABLE, name="unit_rent"),
            models.Index(fields=["area_sqft", "id"], condition=IS_AVAILABLE, name="unit_area"),
            models.Index(
                fields=["available_from_date", "id"], condition=IS_AVAILABLE, name="unit_date"
            ),
            models.Index(
                fields=["community", "annual_rent", "id"],
                # With these, counting the matches of any filter reads only this index.
                include=["bedrooms", "available_from_date"],
                condition=IS_AVAILABLE,
                name="unit_community_rent",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.code}, {self.community.name}"

    @property
    def cover_key(self) -> UUID | None:
        return self.photo_keys[0] if self.photo_keys else None

    @property
    def is_available(self) -> bool:
        return self.status == UnitStatus.AVAILABLE
