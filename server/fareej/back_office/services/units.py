from uuid import UUID

from django.db import transaction

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.media.models import MediaContext
from fareej.media.services import attach_files, detach_files


@transaction.atomic
def save_unit(*, administrator: User, unit: Unit, new_photo_keys: list[UUID]) -> None:
    """Create or update the listing of `unit`. Its status is left to the lease services."""
    stored_unit = Unit.objects.select_for_update(no_key=True).filter(id=unit.id).first()
    attach_files(
        new_photo_keys,
        uploader=administrator,
        context=MediaContext.UNIT,
        community_id=None,
        field="new_photos",
    )
    unit.photo_keys = [*unit.photo_keys, *new_photo_keys]
    if stored_unit:
        unit.status = stored_unit.status
    unit.save()
    if stored_unit:
        _detach_unused_photos(stored_unit.photo_keys)


@transaction.atomic
def delete_unit(*, unit_id: UUID) -> None:
    unit = Unit.objects.select_for_update().get(id=unit_id)
    unit.delete()
    _detach_unused_photos(unit.photo_keys)


def _detach_unused_photos(keys: list[UUID]) -> None:
    units = Unit.objects.filter(photo_keys__overlap=keys)
    detach_files(set(keys).difference(*units.values_list("photo_keys", flat=True)))
