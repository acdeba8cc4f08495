from uuid import uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.pagination import KeysetPagination
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.viewsets import TenantViewSet
from prumo.timesheets import selectors, serializers
from prumo.timesheets.filters import TimeEntryFilterSet
from prumo.timesheets.flags import find_review_flags
from prumo.timesheets.models import EntryStatus, TimeEntry
from prumo.timesheets.serializers import TimeEntrySerializer
from prumo.timesheets.services.approvals import (
    approve_time_entries,
    reject_time_entries,
    reopen_time_entry,
)
from prumo.timesheets.services.entries import (
    create_time_entry,
    delete_time_entry,
    reserve_client_id,
    resubmit_time_entry,
    update_time_entry,
)
from prumo.timesheets.week_sheet import build_week_sheet


class TimeEntryViewSet(TenantViewSet[TimeEntry]):
    queryset = TimeEntry.objects.none()
    selector = staticmethod(selectors.select_labeled_time_entries)
    serializer_class = TimeEntrySerializer
    filterset_class = TimeEntryFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": ALL_ROLES,
        "partial_update": ALL_ROLES,
        "destroy": ALL_ROLES,
        "resubmit": ALL_ROLES,
        "history": ALL_ROLES,
        "summary": ALL_ROLES,
        "week_sheet": ALL_ROLES,
        "approve": MANAGERS,
        "reject": MANAGERS,
        "reopen": ADMIN_ONLY,
    }

    def build_response(self, record: TimeEntry, status_code: int = status.HTTP_200_OK) -> Response:
        context = {"flags": find_review_flags(self.actor, [record])}
        return Response(TimeEntrySerializer(record, context=context).data, status=status_code)

    @extend_schema(responses=serializers.TimeEntryListItemSerializer(many=True))
    def list(self, request: Request) -> Response:
        entries = self.filter_queryset(self.get_queryset())
        page = self.paginate_queryset(entries) or []
        if request.query_params.get("status") != EntryStatus.REJECTED:
            entries = entries.exclude(status=EntryStatus.REJECTED)
        context = {
            "flags": find_review_flags(self.actor, page),
            "minutes_by_date": selectors.sum_minutes_by_date(entries, {row.date for row in page}),
        }
        serializer = serializers.TimeEntryListItemSerializer(page, many=True, context=context)
        return self.get_paginated_response(serializer.data)

    def retrieve(self, request: Request, id: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(
        request=serializers.TimeEntryCreateSerializer,
        responses={200: TimeEntrySerializer, 201: TimeEntrySerializer},
    )
    def create(self, request: Request) -> Response:
        """A `client_id` that the member already sent returns the stored entry, unvalidated."""
        identity = self.validate_body(serializers.TimeEntryIdentitySerializer)
        member = identity.get("member") or self.actor
        client_id = identity.get("client_id") or uuid4()
        if entry := reserve_client_id(member=member, client_id=client_id):
            return self.build_response(entry)
        values = self.validate_body(serializers.TimeEntryUpdateSerializer)
        entry = create_time_entry(actor=self.actor, member=member, client_id=client_id, **values)
        return self.build_response(entry, status.HTTP_201_CREATED)

    @extend_schema(request=serializers.TimeEntryUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        entry = self.get_object()
        values = self.validate_body(serializers.TimeEntryUpdateSerializer)
        return self.build_response(update_time_entry(actor=self.actor, entry=entry, **values))

    def destroy(self, request: Request, id: str) -> Response:
        delete_time_entry(actor=self.actor, entry=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def resubmit(self, request: Request, id: str) -> Response:
        return self.build_response(resubmit_time_entry(actor=self.actor, entry=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, id: str) -> Response:
        return self.build_response(reopen_time_entry(actor=self.actor, entry=self.get_object()))

    @extend_schema(
        request=serializers.ApprovalSerializer, responses=serializers.ReviewResultSerializer
    )
    @action(detail=False, methods=["post"])
    def approve(self, request: Request) -> Response:
        values = self.validate_body(serializers.ApprovalSerializer)
        result = approve_time_entries(actor=self.actor, **values)
        return Response(serializers.ReviewResultSerializer(result).data)

    @extend_schema(
        request=serializers.RejectionSerializer, responses=serializers.ReviewResultSerializer
    )
    @action(detail=False, methods=["post"])
    def reject(self, request: Request) -> Response:
        values = self.validate_body(serializers.RejectionSerializer)
        result = reject_time_entries(actor=self.actor, **values)
        return Response(serializers.ReviewResultSerializer(result).data)

    @extend_schema(responses=serializers.EntryHistoryItemSerializer(many=True), filters=False)
    @action(detail=True)
    def history(self, request: Request, id: str) -> Response:
        paginator = KeysetPagination()
        rows = paginator.paginate_queryset(
            selectors.select_entry_history(self.get_object()), request
        )
        serializer = serializers.EntryHistoryItemSerializer(rows, many=True)
        return paginator.get_paginated_response(serializer.data)

    @extend_schema(responses=serializers.EntrySummarySerializer, filters=True)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        entries = self.filter_queryset(selectors.select_time_entries(self.actor))
        summary = selectors.summarize_entries(entries)
        return Response(serializers.EntrySummarySerializer(summary).data)

    @extend_schema(
        parameters=[serializers.WeekSheetQuerySerializer], responses=serializers.WeekSheetSerializer
    )
    @action(detail=False, url_path="week-sheet")
    def week_sheet(self, request: Request) -> Response:
        query = self.validate_query(serializers.WeekSheetQuerySerializer)
        sheet = build_week_sheet(self.actor, query.get("date") or self.actor.tenant.get_today())
        return Response(serializers.WeekSheetSerializer(sheet).data)
