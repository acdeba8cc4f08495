from typing import Any

from django.db import models
from rest_framework import serializers

from prumo.contracts.serializers import ContractSerializer
from prumo.core.fields import DateField, EnumField, TotalField
from prumo.core.periods import Period, get_month_period
from prumo.core.serializers import InputSerializer, OutputSerializer
from prumo.core.validation import validate_period
from prumo.finance.models import TransactionType
from prumo.finance.serializers.ledger import TransactionTotalsSerializer
from prumo.timesheets.serializers import TimeEntrySerializer


class ReportFormat(models.TextChoices):
    JSON = "json"
    CSV = "csv"


class ReportQuerySerializer(InputSerializer):
    """A missing date is the start or the end of the other date's month, or of this month."""

    date_from = DateField(required=False)
    date_to = DateField(required=False)
    format = EnumField(ReportFormat, default=ReportFormat.JSON)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        today = self.context["actor"].tenant.get_today()
        month = get_month_period(attrs.get("date_from") or attrs.get("date_to") or today)
        period = Period(
            attrs.get("date_from", month.date_from), attrs.get("date_to", month.date_to)
        )
        validate_period(period.date_from, period.date_to, field="date_to")
        return {"period": period, "format": attrs["format"]}


class PeriodSerializer(OutputSerializer):
    date_from = serializers.DateField(source="period.date_from")
    date_to = serializers.DateField(source="period.date_to")


class WorkTotalsSerializer(OutputSerializer):
    approved_count = serializers.IntegerField()
    approved_minutes = serializers.IntegerField()
    approved_hours = TotalField()
    approved_value = TotalField()
    pending_count = serializers.IntegerField()
    pending_minutes = serializers.IntegerField()
    pending_hours = TotalField()
    pending_value = TotalField()


class PersonWorkSerializer(OutputSerializer):
    member_id = serializers.UUIDField()
    name = serializers.CharField()
    work = WorkTotalsSerializer()


class HoursByPersonReportSerializer(PeriodSerializer):
    rows = PersonWorkSerializer(many=True)
    totals = WorkTotalsSerializer()


class ContractWorkSerializer(OutputSerializer):
    """`work` covers the period; the contract's consumption covers all dates."""

    contract = ContractSerializer()
    work = WorkTotalsSerializer()


class ContractProgressReportSerializer(PeriodSerializer):
    rows = ContractWorkSerializer(many=True)
    totals = WorkTotalsSerializer()


class BucketWorkSerializer(PeriodSerializer):
    work = WorkTotalsSerializer()


class TimeEntriesReportSerializer(PeriodSerializer):
    """`rows` is one page; `series` and `totals` cover the whole period."""

    rows = TimeEntrySerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    series = BucketWorkSerializer(many=True)
    totals = WorkTotalsSerializer()


class CategoryCashSerializer(OutputSerializer):
    type = EnumField(TransactionType)
    category = serializers.CharField(source="name")
    transaction_count = serializers.IntegerField()
    paid_amount = TotalField()
    unpaid_amount = TotalField()


class BucketCashSerializer(PeriodSerializer):
    paid_in = TotalField()
    paid_out = TotalField()


class CashFlowReportSerializer(PeriodSerializer):
    rows = CategoryCashSerializer(many=True)
    series = BucketCashSerializer(many=True)
    totals = TransactionTotalsSerializer()
    opening_balance = TotalField()
    closing_balance = TotalField()


class ItemMovementsSerializer(OutputSerializer):
    """`adjust_qty` is signed. `on_hand` is the current quantity, whatever the period."""

    item_id = serializers.UUIDField()
    name = serializers.CharField()
    unit = serializers.CharField()
    on_hand = TotalField()
    movement_count = serializers.IntegerField()
    in_qty = TotalField()
    out_qty = TotalField()
    adjust_qty = TotalField()


class MovementCountsSerializer(PeriodSerializer):
    in_count = serializers.IntegerField()
    out_count = serializers.IntegerField()
    adjust_count = serializers.IntegerField()


class StockMovementsReportSerializer(PeriodSerializer):
    rows = ItemMovementsSerializer(many=True)
    series = MovementCountsSerializer(many=True)
    totals = MovementCountsSerializer()
