from dataclasses import fields
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from fareej.amenities.models import Amenity
from fareej.amenities.services import editing
from fareej.amenities.slots import Schedule
from fareej.back_office import photos
from fareej.back_office.admin.base import BaseAdmin, UploadingForm, get_administrator
from fareej.back_office.site import site
from fareej.media.models import MediaContext
from fareej.media.services import detach_files

SCHEDULE_FIELDS = [field.name for field in fields(Schedule)]


class AmenityForm(UploadingForm[Amenity]):
    new_photo = forms.FileField(
        required=False,
        widget=forms.FileInput(photos.PHOTO_INPUT_ATTRIBUTES),
        help_text="JPG or PNG, up to 10 MB.",
    )

    class Meta:
        labels = {
            "open_time": "Opens",
            "close_time": "Closes",
            "slot_minutes": "Slot (minutes)",
            "gap_minutes": "Gap (minutes)",
        }
        help_texts = {
            "close_time": "A time at or before opening means the next day.",
            "gap_minutes": "The turnaround between two slots.",
            "capacity": "Bookings per slot.",
        }

    def clean_new_photo(self) -> UUID | None:
        upload = self.cleaned_data["new_photo"]
        if upload is None:
            return None
        return photos.store_photo(
            upload, administrator=self.administrator, context=MediaContext.AMENITY
        )

    def full_clean(self) -> None:
        """Check the schedule last, when the model has validated each of its fields."""
        super().full_clean()
        if self.is_valid() and not editing.preview_slots(self.instance.schedule):
            self.add_error("slot_minutes", "No slot fits these hours.")


@admin.register(Amenity, site=site)
class AmenityAdmin(BaseAdmin[Amenity]):
    page_title = "Amenities"
    page_description = "Staff add closures and see bookings in the app."
    form = AmenityForm
    list_display = ["get_photo", "name", "community", "get_hours", "slot_minutes", "capacity"]
    list_display_links = ["name"]
    list_filter = ["community"]
    ordering = ["community__name", "name"]
    fieldsets = [
        (None, {"fields": ["community", "name", "get_photo", "new_photo"]}),
        ("Booking slots", {"fields": [*SCHEDULE_FIELDS, "capacity"]}),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: Amenity | None = None) -> list[str]:
        return ["get_photo", "community"] if obj else ["get_photo"]

    def save_model(self, request: HttpRequest, obj: Amenity, form: Any, change: bool) -> None:
        administrator = get_administrator(request)
        details = editing.AmenityDetails(
            name=obj.name,
            photo_key=form.cleaned_data["new_photo"] or obj.photo_key,
            capacity=obj.capacity,
            **vars(obj.schedule),
        )
        if change:
            editing.update_amenity(staff=administrator, amenity_id=obj.id, details=details)
            return
        created_amenity = editing.create_amenity(
            staff=administrator, community=obj.community, details=details
        )
        # Django's confirmation and history link to `obj`.
        obj.id = created_amenity.id

    def delete_model(self, request: HttpRequest, obj: Amenity) -> None:
        super().delete_model(request, obj)
        detach_files([obj.photo_key] if obj.photo_key else [])

    @admin.display(description="Photo")
    def get_photo(self, amenity: Amenity) -> str:
        return photos.render_thumbnail(amenity.photo_key)

    @admin.display(description="Hours")
    def get_hours(self, amenity: Amenity) -> str:
        return f"{amenity.open_time:%H:%M}–{amenity.close_time:%H:%M}"
