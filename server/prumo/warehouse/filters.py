import datetime

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from prumo.warehouse.models import StockItem, StockMovement, StockRequest, StockRequestStatus
from prumo.warehouse.selectors import IS_LOW


class StockItemFilter(filters.FilterSet):
    low = filters.BooleanFilter(method="filter_low")

    class Meta:
        model = StockItem
        fields = ("archived",)

    def filter_low(self, items: QuerySet[StockItem], name: str, value: bool) -> QuerySet[StockItem]:
        return items.filter(IS_LOW if value else ~IS_LOW)


class StockMovementFilter(filters.FilterSet):
    """The dates are inclusive, in the tenant's time zone."""

    item_id = filters.UUIDFilter()
    order_id = filters.UUIDFilter()
    date_from = filters.DateFilter(method="filter_date_from")
    date_to = filters.DateFilter(method="filter_date_to")

    class Meta:
        model = StockMovement
        fields = ()

    def filter_date_from(
        self, movements: QuerySet[StockMovement], name: str, date: datetime.date
    ) -> QuerySet[StockMovement]:
        zone = self.request.auth.member.tenant.zone_info
        start = datetime.datetime.combine(date, datetime.time.min, zone)
        return movements.filter(created_at__gte=start)

    def filter_date_to(
        self, movements: QuerySet[StockMovement], name: str, date: datetime.date
    ) -> QuerySet[StockMovement]:
        zone = self.request.auth.member.tenant.zone_info
        end = datetime.datetime.combine(date, datetime.time.max, zone)
        return movements.filter(created_at__lte=end)


class StockRequestFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=StockRequestStatus.choices)
    order_id = filters.UUIDFilter()

    class Meta:
        model = StockRequest
        fields = ()
