from typing import Any
from uuid import UUID

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from prumo.accounts.selectors import select_members
from prumo.audit.models import AuditLog
from prumo.contracts.selectors import select_referable_contracts
from prumo.core.fields import (
    AmountField,
    ClockTimeField,
    CoordinateField,
    DateField,
    EnumField,
    ReferenceField,
    TextField,
    TotalField,
)
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.orders.selectors import select_orders
from prumo.timesheets.flags import FlagCode
from prumo.timesheets.models import EntryAction, EntryKind, EntrySource, EntryStatus, TimeEntry

REVIEW_MAX_ENTRIES = 500
BREAK_MAX_MINUTES = 24 * 60


class TimeEntryUpdateSerializer(InputSerializer):
    date = DateField()
    start = ClockTimeField()
    end = ClockTimeField()
    ends_next_day = serializers.BooleanField(required=False)
    break_min = serializers.IntegerField(required=False, min_value=0, max_value=BREAK_MAX_MINUTES)
    kind = EnumField(
        EntryKind, required=False, allow_null=True, help_text="Null selects the kind automatically."
    )
    quantity = AmountField(required=False, allow_null=True)
    contract_id = ReferenceField(
        select_referable_contracts, source="contract", required=False, allow_null=True
    )
    order_id = ReferenceField(select_orders, source="order", required=False, allow_null=True)
    notes = TextField(required=False, allow_blank=True)
    checkin_lat = CoordinateField(limit=90, required=False, allow_null=True)
    checkin_lng = CoordinateField(limit=180, required=False, allow_null=True)


class TimeEntryIdentitySerializer(CreateSerializer):
    member_id = ReferenceField(select_members, source="member", required=False, allow_null=True)


class TimeEntryCreateSerializer(TimeEntryIdentitySerializer, TimeEntryUpdateSerializer):
    pass


class EntryVersionSerializer(InputSerializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField(min_value=1)


class ApprovalSerializer(InputSerializer):
    entries = serializers.ListField(
        child=EntryVersionSerializer(),
        source="versions",
        min_length=1,
        max_length=REVIEW_MAX_ENTRIES,
    )

    def validate_entries(self, entries: list[dict[str, Any]]) -> dict[UUID, int]:
        return {entry["id"]: entry["version"] for entry in entries}


class RejectionSerializer(ApprovalSerializer):
    reason = TextField()


class WeekSheetQuerySerializer(InputSerializer):
    date = DateField(required=False, help_text="Any date of the week. Defaults to today.")


class ReviewFlagSerializer(OutputSerializer):
    code = EnumField(FlagCode)
    distance_m = serializers.IntegerField(allow_null=True)


class TimeEntrySerializer(ModelOutputSerializer[TimeEntry]):
    """`flags` is empty for providers, and for an entry that is not pending."""

    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    contract_id = serializers.UUIDField(allow_null=True)
    contract_name = serializers.CharField(source="contract.customer", allow_null=True)
    order_id = serializers.UUIDField(allow_null=True)
    order_number = serializers.IntegerField(source="order.number", allow_null=True)
    start = ClockTimeField()
    end = ClockTimeField()
    hours = TotalField()
    kind = EnumField(EntryKind)
    status = EnumField(EntryStatus)
    source = EnumField(EntrySource)  # type: ignore[assignment]
    is_settled = serializers.BooleanField()
    flags = serializers.SerializerMethodField()

    class Meta:
        model = TimeEntry
        fields = [
            "id",
            "client_id",
            "member_id",
            "member_name",
            "contract_id",
            "contract_name",
            "order_id",
            "order_number",
            "date",
            "start",
            "end",
            "ends_next_day",
            "break_min",
            "minutes",
            "hours",
            "kind",
            "kind_is_automatic",
            "quantity",
            "rate",
            "value",
            "notes",
            "checkin_lat",
            "checkin_lng",
            "status",
            "reject_reason",
            "source",
            "version",
            "is_settled",
            "flags",
        ]

    @extend_schema_field(ReviewFlagSerializer(many=True))
    def get_flags(self, entry: TimeEntry) -> list[dict[str, Any]]:
        return [vars(flag) for flag in self.context["flags"].get(entry.id, [])]


class TimeEntryListItemSerializer(TimeEntrySerializer):
    """`day_minutes` totals the entry's date under the list's filters, across all pages."""

    day_minutes = serializers.SerializerMethodField()

    class Meta(TimeEntrySerializer.Meta):
        fields = [*TimeEntrySerializer.Meta.fields, "day_minutes"]

    def get_day_minutes(self, entry: TimeEntry) -> int:
        minutes: int = self.context["minutes_by_date"].get(entry.date, 0)
        return minutes


class ReviewFailureSerializer(OutputSerializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    message = serializers.CharField()


class ReviewResultSerializer(OutputSerializer):
    updated_ids = serializers.ListField(child=serializers.UUIDField())
    failures = ReviewFailureSerializer(many=True)


class EntryTotalsSerializer(OutputSerializer):
    count = serializers.IntegerField()
    minutes = serializers.IntegerField()
    value = TotalField()


class EntrySummarySerializer(OutputSerializer):
    pending = EntryTotalsSerializer()
    approved = EntryTotalsSerializer()
    rejected = EntryTotalsSerializer()
    paid_value = TotalField(help_text="The part of the approved value that was already paid.")


class EntryHistoryField(models.TextChoices):
    """The fields whose changes an entry's history shows."""

    DATE = "date"
    START = "start"
    END = "end"
    BREAK_MIN = "break_min"
    KIND = "kind"
    QUANTITY = "quantity"
    VALUE = "value"
    CONTRACT_ID = "contract_id"
    ORDER_ID = "order_id"
    NOTES = "notes"
    CHECKIN_LAT = "checkin_lat"


class EntryFieldChangeSerializer(OutputSerializer):
    field = EnumField(EntryHistoryField)
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)


class EntryHistoryItemSerializer(OutputSerializer):
    id = serializers.UUIDField()
    action = EnumField(EntryAction)
    created_at = serializers.DateTimeField()
    member_name = serializers.CharField(source="member.name", allow_null=True)
    reject_reason = serializers.SerializerMethodField()
    changes = serializers.SerializerMethodField()

    def get_reject_reason(self, row: AuditLog) -> str:
        return (row.after or {}).get("reject_reason") or ""

    @extend_schema_field(EntryFieldChangeSerializer(many=True))
    def get_changes(self, row: AuditLog) -> Any:
        before, after = row.before or {}, row.after or {}
        changes = [
            {"field": field, "before": before[field], "after": after.get(field)}
            for field in EntryHistoryField.values
            if field in before
        ]
        return EntryFieldChangeSerializer(changes, many=True).data


class WeekSheetCellSerializer(OutputSerializer):
    date = serializers.DateField()
    minutes = serializers.IntegerField()
    status = EnumField(EntryStatus, allow_null=True)
    is_missing = serializers.BooleanField()


class WeekSheetRowSerializer(OutputSerializer):
    member_id = serializers.UUIDField()
    member_name = serializers.CharField()
    minutes = serializers.IntegerField()
    days = WeekSheetCellSerializer(many=True)


class WeekSheetSerializer(OutputSerializer):
    dates = serializers.ListField(child=serializers.DateField())
    rows = WeekSheetRowSerializer(many=True)
