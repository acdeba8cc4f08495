from django.db.models import QuerySet
from django_filters import rest_framework as filters

from prumo.core.filters import CreationDateFilter
from prumo.warehouse.models import StockItem, StockMovement, StockRequest, StockRequestStatus
from prumo.warehouse.selectors import IS_LOW


class StockItemFilter(filters.FilterSet):
    low = filters.BooleanFilter(method="filter_low")

    class Meta:
        model = StockItem
        fields = ("archived",)

    def filter_low(self, items: QuerySet[StockItem], name: str, value: bool) -> QuerySet[StockItem]:
        return items.filter(IS_LOW if value else ~IS_LOW)


class StockMovementFilter(CreationDateFilter):
    item_id = filters.UUIDFilter()
    order_id = filters.UUIDFilter()

    class Meta:
        model = StockMovement
        fields = ()


class StockRequestFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=StockRequestStatus.choices)
    order_id = filters.UUIDFilter()

    class Meta:
        model = StockRequest
        fields = ()
