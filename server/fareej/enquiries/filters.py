from django_filters import rest_framework as filters

from fareej.enquiries.models import EnquiryStatus


class EnquiryFilter(filters.FilterSet):
    is_unread = filters.BooleanFilter()


class StaffEnquiryFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=EnquiryStatus.choices)
