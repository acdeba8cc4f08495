from django_filters import rest_framework as filters

from prumo.core.entities import Entity
from prumo.core.filters import CreationDateFilter


class AuditLogFilter(CreationDateFilter):
    member_id = filters.UUIDFilter()
    entity = filters.ChoiceFilter("entity_type", choices=Entity.choices)
    entity_id = filters.UUIDFilter()
