from django_filters import rest_framework as filters

from fareej.leases.models import LeaseStatus


class LeaseFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=LeaseStatus.choices)
