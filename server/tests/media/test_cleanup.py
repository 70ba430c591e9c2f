from datetime import timedelta

from dev.factories.documents import create_document, upload_specimen
from fareej.media.models import MediaFile
from fareej.media.services import delete_unattached_files


def test_unattached_file_and_its_thumbnail_are_deleted_after_a_day(resident, clock, settings):
    upload_specimen(resident)
    clock.shift(timedelta(days=1, seconds=1))

    delete_unattached_files()

    assert not MediaFile.objects.exists()
    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_unattached_file_is_kept_for_a_day(resident, clock):
    upload_specimen(resident)
    clock.shift(timedelta(hours=23))

    delete_unattached_files()

    assert MediaFile.objects.count() == 1


def test_attached_file_is_kept(resident, clock):
    create_document(resident)
    clock.shift(timedelta(days=400))

    delete_unattached_files()

    assert MediaFile.objects.count() == 1
