from django.db.models import Q, QuerySet

from fareej.accounts.models import Role, User
from fareej.communities.selectors import get_staff_community_ids
from fareej.leases.selectors import get_audience_community_ids, get_staff_customer_ids
from fareej.media.models import MediaContext, MediaFile


def get_downloadable_files(user: User) -> QuerySet[MediaFile]:
    is_listing_photo = Q(context__in=[MediaContext.UNIT, MediaContext.AMENITY])
    is_shared = (
        _build_staff_condition(user) if user.role == Role.STAFF else _build_customer_condition(user)
    )
    return MediaFile.objects.filter(
        Q(uploader=user) | Q(is_attached=True) & (is_listing_photo | is_shared)
    )


def _build_staff_condition(staff: User) -> Q:
    """Of the documents, only a contract has a community. Each needs its owner's open lease."""
    is_in_community = Q(community_id__in=get_staff_community_ids(staff))
    is_document = Q(context=MediaContext.DOCUMENT)
    is_from_customer = Q(uploader_id__in=get_staff_customer_ids(staff))
    is_visible_document = is_document & is_from_customer & (Q(community=None) | is_in_community)
    return is_visible_document | (~is_document & is_in_community)


def _build_customer_condition(customer: User) -> Q:
    community_ids = get_audience_community_ids(customer)
    return Q(context=MediaContext.ANNOUNCEMENT, community_id__in=community_ids)
