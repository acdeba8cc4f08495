"""Summaries of a member's records in the apps above this one."""

from typing import Any

from django.db.models import Count, Q, QuerySet, Sum
from django.db.models.functions import TruncMonth
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import select_members
from prumo.accounts.serializers.members import (
    DeactivationPreviewSerializer,
    MemberHistorySerializer,
)
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.orders.models import OPEN_ORDER_STATUSES, ServiceOrder
from prumo.payouts.models import Payout, PayoutStatus
from prumo.payouts.selectors import select_unpaid_entries
from prumo.scheduling.models import Shift
from prumo.timesheets.models import EntryStatus, TimeEntry

IS_APPROVED = Q(status=EntryStatus.APPROVED)
IS_PENDING = Q(status=EntryStatus.PENDING)


def summarize_entries(entries: QuerySet[TimeEntry]) -> dict[str, Any]:
    totals = entries.aggregate(count=Count("*"), total=Sum("value", default=0))
    return {"count": totals["count"], "value": totals["total"]}


class MemberWorkViewSet(TenantViewSet[Membership]):
    queryset = Membership.objects.none()
    selector = staticmethod(select_members)
    allowed_roles = {"get_history": ALL_ROLES, "preview_deactivation": ADMIN_ONLY}

    @extend_schema(responses=MemberHistorySerializer)
    @action(detail=True, url_path="history")
    def get_history(self, request: Request, id: str) -> Response:
        """The months with entries since this month of last year, newest first."""
        member = self.get_object()
        today = self.actor.tenant.get_today()
        entries = TimeEntry.objects.filter(
            IS_APPROVED | IS_PENDING,
            tenant_id=member.tenant_id,
            member=member,
            date__gte=today.replace(year=today.year - 1, day=1),
        )
        months = entries.values(month=TruncMonth("date")).annotate(
            approved_minutes=Sum("minutes", filter=IS_APPROVED, default=0),
            approved_value=Sum("value", filter=IS_APPROVED, default=0),
            pending_minutes=Sum("minutes", filter=IS_PENDING, default=0),
            pending_value=Sum("value", filter=IS_PENDING, default=0),
        )
        return Response(MemberHistorySerializer({"months": months.order_by("-month")}).data)

    @extend_schema(responses=DeactivationPreviewSerializer)
    @action(detail=True, url_path="deactivation-preview")
    def preview_deactivation(self, request: Request, id: str) -> Response:
        """What still depends on the member. None of it prevents the deactivation."""
        member = self.get_object()
        of_member = Q(tenant_id=member.tenant_id, member=member)
        entries = TimeEntry.objects.filter(of_member)
        unpaid_entries = select_unpaid_entries(
            tenant_id=member.tenant_id, member_ids=[member.id]
        ).filter(IS_APPROVED, member__paid_through_payroll=False)
        unpaid_payouts = Payout.objects.filter(of_member, status=PayoutStatus.UNPAID)
        future_shifts = Shift.objects.filter(of_member, starts_at__gt=timezone.now())
        open_orders = ServiceOrder.objects.filter(
            tenant_id=member.tenant_id, status__in=OPEN_ORDER_STATUSES, assignments__member=member
        )
        preview = {
            "future_shift_count": future_shifts.count(),
            "open_orders": open_orders.order_by("number"),
            "pending_entries": summarize_entries(entries.filter(IS_PENDING)),
            "unpaid_entries": summarize_entries(unpaid_entries),
            "unpaid_payout_count": unpaid_payouts.count(),
        }
        return Response(DeactivationPreviewSerializer(preview).data)
