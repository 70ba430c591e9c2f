from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from fareej.back_office import photos
from fareej.back_office.admin.base import BaseAdmin, UploadingForm, get_administrator
from fareej.back_office.fields import AmountField
from fareej.back_office.services import units
from fareej.back_office.site import site
from fareej.communities.models import Unit
from fareej.core.formatting import format_amount
from fareej.leases.terms import MAX_INSTALMENTS, MIN_ANNUAL_RENT
from fareej.media.models import MediaContext

MAX_PHOTO_COUNT = 12


class UnitForm(UploadingForm[Unit]):
    bedrooms = forms.IntegerField(min_value=0, max_value=20, help_text="0 for a studio.")
    area_sqft = forms.IntegerField(label="Area (sq ft)", min_value=1, max_value=100_000)
    annual_rent = AmountField(
        label="Annual rent (AED)",
        min_fils=MIN_ANNUAL_RENT,
        help_text="For new applications. A lease keeps the rent that was agreed.",
    )
    max_instalments = forms.IntegerField(
        label="Most instalments", min_value=1, max_value=MAX_INSTALMENTS, initial=4
    )
    photo_keys = photos.PhotoOrderField(label="Photos")
    new_photos = photos.PhotoUploadsField(
        label="Add photos", help_text=f"JPG or PNG, up to 10 MB each and {MAX_PHOTO_COUNT} in all."
    )

    def clean_code(self) -> str:
        code: str = self.cleaned_data["code"]
        community = self.cleaned_data.get("community") or self.instance.community_id
        other_units = Unit.objects.filter(community=community).exclude(id=self.instance.id)
        if other_units.filter(code__iexact=code).exists():
            raise forms.ValidationError("This community already has a unit with this code.")
        return code

    def clean_photo_keys(self) -> list[UUID]:
        """Drop repeated keys, and keys that another administrator has removed meanwhile."""
        keys = dict.fromkeys(self.cleaned_data["photo_keys"])
        return [key for key in keys if key in self.instance.photo_keys]

    def clean_new_photos(self) -> list[UUID]:
        uploads = self.cleaned_data["new_photos"]
        if len(uploads) + len(self.cleaned_data.get("photo_keys", [])) > MAX_PHOTO_COUNT:
            raise forms.ValidationError(f"A unit can have up to {MAX_PHOTO_COUNT} photos.")
        return [
            photos.store_photo(upload, administrator=self.administrator, context=MediaContext.UNIT)
            for upload in uploads
        ]


@admin.register(Unit, site=site)
class UnitAdmin(BaseAdmin[Unit]):
    page_title = "Units"
    form = UnitForm
    list_display = ["get_cover", "code", "community", "bedrooms", "get_annual_rent", "status"]
    list_display_links = ["code"]
    list_filter = ["status", "community"]
    search_fields = ["code", "community__name"]
    ordering = ["community__name", "code"]
    fieldsets = [
        (None, {"fields": ["community", "code", "status", "bedrooms", "area_sqft"]}),
        ("Terms", {"fields": ["annual_rent", "max_instalments", "available_from_date"]}),
        ("Photos", {"fields": ["photo_keys", "new_photos"]}),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: Unit | None = None) -> list[str]:
        # Leases and tickets keep a copy of the unit's community.
        return ["status", "community"] if obj else ["status"]

    def save_model(self, request: HttpRequest, obj: Unit, form: Any, change: bool) -> None:
        units.save_unit(
            administrator=get_administrator(request),
            unit=obj,
            new_photo_keys=form.cleaned_data["new_photos"],
        )

    def delete_model(self, request: HttpRequest, obj: Unit) -> None:
        units.delete_unit(unit_id=obj.id)

    @admin.display(description="Cover")
    def get_cover(self, unit: Unit) -> str:
        return photos.render_thumbnail(unit.cover_key)

    @admin.display(description="Annual rent", ordering="annual_rent")
    def get_annual_rent(self, unit: Unit) -> str:
        return format_amount(unit.annual_rent)
