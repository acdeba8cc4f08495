from collections.abc import Callable
from typing import Any

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from prumo.core.csv_export import build_csv_response
from prumo.core.models import Membership
from prumo.core.pagination import KeysetPagination, PageQuerySerializer
from prumo.core.periods import Period
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.viewsets import TenantViewSet
from prumo.reports import exports
from prumo.reports.selectors.cash_flow import calculate_cash_flow
from prumo.reports.selectors.stock import calculate_stock_report
from prumo.reports.selectors.work import (
    list_work_by_bucket,
    list_work_by_contract,
    list_work_by_person,
    select_report_entries,
    sum_work,
)
from prumo.reports.serializers import (
    CashFlowReportSerializer,
    ContractProgressReportSerializer,
    HoursByPersonReportSerializer,
    ReportFormat,
    ReportQuerySerializer,
    StockMovementsReportSerializer,
    TimeEntriesReportSerializer,
)
from prumo.timesheets.selectors import select_labeled_time_entries


def describe_report(
    serializer_class: type[Serializer[Any]], *parameters: Any
) -> Callable[..., Any]:
    return extend_schema(
        parameters=[ReportQuerySerializer, *parameters],
        responses={
            (200, "application/json"): serializer_class,
            (200, "text/csv"): OpenApiTypes.BINARY,
        },
    )


class ReportViewSet(TenantViewSet[Any]):
    """Each report answers with JSON, or with a file for `format=csv`."""

    allowed_roles = {
        "get_hours_by_person": ALL_ROLES,
        "get_time_entries": ALL_ROLES,
        "get_contract_progress": MANAGERS,
        "get_stock_movements": MANAGERS,
        "get_cash_flow": ADMIN_ONLY,
    }

    def read_query(self) -> tuple[Period, bool]:
        """Return the period, and whether the caller asked for CSV."""
        query = self.validate_query(ReportQuerySerializer)
        return query["period"], query["format"] == ReportFormat.CSV

    def build_file_response(
        self, create_export: Callable[[Membership, Period], exports.Export], period: Period
    ) -> HttpResponseBase:
        export = create_export(self.actor, period)
        report_name = self.request.path.rpartition("/")[2]
        file_name = f"{report_name}_{period.date_from}_{period.date_to}.csv"
        return build_csv_response(file_name=file_name, header=export.header, rows=export.rows)

    @describe_report(HoursByPersonReportSerializer)
    @action(detail=False, url_path="hours-by-person")
    def get_hours_by_person(self, request: Request) -> HttpResponseBase:
        period, is_csv = self.read_query()
        if is_csv:
            return self.build_file_response(exports.export_hours_by_person, period)
        rows = list_work_by_person(self.actor, period)
        report = {"period": period, "rows": rows, "totals": sum_work(rows)}
        return Response(HoursByPersonReportSerializer(report).data)

    @describe_report(ContractProgressReportSerializer)
    @action(detail=False, url_path="contract-progress")
    def get_contract_progress(self, request: Request) -> HttpResponseBase:
        period, is_csv = self.read_query()
        if is_csv:
            return self.build_file_response(exports.export_contract_progress, period)
        rows = list_work_by_contract(self.actor, period)
        report = {"period": period, "rows": rows, "totals": sum_work(rows)}
        context = self.get_serializer_context()
        return Response(ContractProgressReportSerializer(report, context=context).data)

    @describe_report(TimeEntriesReportSerializer, PageQuerySerializer)
    @action(detail=False, url_path="time-entries")
    def get_time_entries(self, request: Request) -> HttpResponseBase:
        period, is_csv = self.read_query()
        if is_csv:
            return self.build_file_response(exports.export_time_entries, period)
        entries = select_labeled_time_entries(self.actor) & select_report_entries(
            self.actor, period
        )
        paginator = KeysetPagination()
        rows = paginator.paginate_queryset(entries, request)
        series = list_work_by_bucket(self.actor, period)
        report = {
            "period": period,
            "rows": rows,
            "next_cursor": paginator.next_cursor,
            "series": series,
            "totals": sum_work(series),
        }
        return Response(TimeEntriesReportSerializer(report, context={"flags": {}}).data)

    @describe_report(CashFlowReportSerializer)
    @action(detail=False, url_path="cash-flow")
    def get_cash_flow(self, request: Request) -> HttpResponseBase:
        period, is_csv = self.read_query()
        if is_csv:
            return self.build_file_response(exports.export_cash_flow, period)
        return Response(CashFlowReportSerializer(calculate_cash_flow(self.actor, period)).data)

    @describe_report(StockMovementsReportSerializer)
    @action(detail=False, url_path="stock-movements")
    def get_stock_movements(self, request: Request) -> HttpResponseBase:
        period, is_csv = self.read_query()
        if is_csv:
            return self.build_file_response(exports.export_stock_movements, period)
        report = calculate_stock_report(self.actor, period)
        return Response(StockMovementsReportSerializer(report).data)
