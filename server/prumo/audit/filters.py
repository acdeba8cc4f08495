import datetime

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from prumo.audit.models import AuditLog
from prumo.core.entities import Entity


class AuditLogFilter(filters.FilterSet):
    """The dates are inclusive, in the tenant's time zone."""

    member_id = filters.UUIDFilter()
    entity = filters.ChoiceFilter("entity_type", choices=Entity.choices)
    entity_id = filters.UUIDFilter()
    date_from = filters.DateFilter(method="filter_from")
    date_to = filters.DateFilter(method="filter_to")

    def build_instant(self, date: datetime.date, time: datetime.time) -> datetime.datetime:
        return datetime.datetime.combine(date, time, self.request.auth.member.tenant.zone_info)

    def filter_from(
        self, rows: QuerySet[AuditLog], name: str, date: datetime.date
    ) -> QuerySet[AuditLog]:
        return rows.filter(created_at__gte=self.build_instant(date, datetime.time.min))

    def filter_to(
        self, rows: QuerySet[AuditLog], name: str, date: datetime.date
    ) -> QuerySet[AuditLog]:
        return rows.filter(created_at__lte=self.build_instant(date, datetime.time.max))
