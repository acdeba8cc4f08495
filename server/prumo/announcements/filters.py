from django_filters import rest_framework as filters


class AnnouncementFilter(filters.FilterSet):
    read = filters.BooleanFilter()
