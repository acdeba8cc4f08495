import re

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from prumo.core.limits import NAME_MAX_LENGTH
from prumo.orders.models import CustomerRequest, OrderStatus, ServiceOrder
from prumo.orders.search import build_search_condition
from prumo.orders.selectors import IS_OPEN, IS_UNASSIGNED

ORDER_NUMBER_PATTERN = re.compile(r"(?:os|so|#)?\s*(\d{1,9})", re.IGNORECASE)

Orders = QuerySet[ServiceOrder]
Requests = QuerySet[CustomerRequest]


class OrderFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=OrderStatus.choices)
    open = filters.BooleanFilter(method="filter_open")
    unassigned = filters.BooleanFilter(method="filter_unassigned")
    member_id = filters.UUIDFilter(field_name="assignments__member_id")
    contract_id = filters.UUIDFilter()
    location_id = filters.UUIDFilter()
    search = filters.CharFilter(method="filter_search", max_length=NAME_MAX_LENGTH)

    class Meta:
        model = ServiceOrder
        fields = ()

    def filter_open(self, orders: Orders, name: str, value: bool) -> Orders:
        return orders.filter(IS_OPEN if value else ~IS_OPEN)

    def filter_unassigned(self, orders: Orders, name: str, value: bool) -> Orders:
        return orders.filter(IS_UNASSIGNED if value else ~IS_UNASSIGNED)

    def filter_search(self, orders: Orders, name: str, value: str) -> Orders:
        condition = build_search_condition(value)
        if match := ORDER_NUMBER_PATTERN.fullmatch(value):
            condition |= Q(number=int(match[1]))
        return orders.filter(condition)


class CustomerRequestFilter(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=NAME_MAX_LENGTH)

    class Meta:
        model = CustomerRequest
        fields = ("status",)

    def filter_search(self, requests: Requests, name: str, value: str) -> Requests:
        return requests.filter(build_search_condition(value))
