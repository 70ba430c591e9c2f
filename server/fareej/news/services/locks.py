from uuid import UUID

from fareej.news.models import Announcement


def lock_announcement(announcement_id: UUID) -> Announcement:
    return Announcement.objects.select_for_update().get(id=announcement_id)
