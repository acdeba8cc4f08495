import datetime
from typing import Any

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from prumo.core.periods import get_day_end, get_day_start


class CreationDateFilter(filters.FilterSet):
    """Bounds `created_at` by inclusive dates in the tenant's time zone."""

    date_from = filters.DateFilter(method="filter_date_from")
    date_to = filters.DateFilter(method="filter_date_to")

    def filter_date_from(
        self, rows: QuerySet[Any], name: str, date: datetime.date
    ) -> QuerySet[Any]:
        zone = self.request.auth.member.tenant.zone_info
        return rows.filter(created_at__gte=get_day_start(date, zone))

    def filter_date_to(self, rows: QuerySet[Any], name: str, date: datetime.date) -> QuerySet[Any]:
        zone = self.request.auth.member.tenant.zone_info
        return rows.filter(created_at__lte=get_day_end(date, zone))
