from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from prumo.finance.models import Invoice, InvoiceStatus, TransactionType


class TransactionFilter(filters.FilterSet):
    date_from = filters.DateFilter("date", "gte")
    date_to = filters.DateFilter("date", "lte")
    type = filters.ChoiceFilter(choices=TransactionType.choices)
    paid = filters.BooleanFilter()
    category = filters.CharFilter("category_name")
    contract_id = filters.UUIDFilter()


class InvoiceFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=InvoiceStatus.choices, method="filter_status")
    contract_id = filters.UUIDFilter()

    def filter_status(
        self, invoices: QuerySet[Invoice], name: str, value: str
    ) -> QuerySet[Invoice]:
        stored_status = InvoiceStatus.ISSUED if value == InvoiceStatus.OVERDUE else value
        return invoices.filter(Q(status=stored_status), Q(current_status=value))
