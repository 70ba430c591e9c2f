from django.db.models import Q, QuerySet

from fareej.accounts.models import Role, User
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.selectors import get_audience_community_ids, get_staff_customer_ids
from fareej.media.models import MediaContext, MediaFile


def get_downloadable_files(user: User) -> QuerySet[MediaFile]:
    is_listing_photo = Q(context__in=[MediaContext.UNIT, MediaContext.AMENITY])
    if user.role == Role.STAFF:
        is_shared = Q(community_id__in=get_staff_community_ids(user)) & ~Q(
            context=MediaContext.DOCUMENT
        ) | Q(context=MediaContext.DOCUMENT, uploader_id__in=get_staff_customer_ids(user))
    else:
        is_shared = Q(
            context=MediaContext.ANNOUNCEMENT, community_id__in=get_audience_community_ids(user)
        )
    return MediaFile.objects.filter(
        Q(uploader=user) | Q(is_attached=True) & (is_listing_photo | is_shared)
    )
