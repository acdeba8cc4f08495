from uuid import UUID

import django_filters
from django.db.models import QuerySet

from prumo.timesheets.models import EntryStatus, TimeEntry


class TimeEntryFilterSet(django_filters.FilterSet):
    member_id = django_filters.UUIDFilter()
    contract_id = django_filters.UUIDFilter()
    order_id = django_filters.UUIDFilter()
    invoice_id = django_filters.UUIDFilter(
        method="filter_invoice", help_text="Matches no entry unless the caller is an admin."
    )
    status = django_filters.ChoiceFilter(choices=EntryStatus.choices)
    date_from = django_filters.DateFilter(field_name="date", lookup_expr="gte")
    date_to = django_filters.DateFilter(field_name="date", lookup_expr="lte")
    reviewable = django_filters.BooleanFilter(
        method="filter_reviewable",
        help_text="When true, only the entries that the caller may approve or reject now.",
    )

    def filter_invoice(
        self, entries: QuerySet[TimeEntry], name: str, value: UUID
    ) -> QuerySet[TimeEntry]:
        actor = self.request.auth.member
        return entries.filter(invoice_id=value) if actor.is_admin else entries.none()

    def filter_reviewable(
        self, entries: QuerySet[TimeEntry], name: str, value: bool
    ) -> QuerySet[TimeEntry]:
        if not value:
            return entries
        actor = self.request.auth.member
        pending_entries = entries.filter(status=EntryStatus.PENDING)
        return pending_entries if actor.is_admin else pending_entries.exclude(member=actor)
