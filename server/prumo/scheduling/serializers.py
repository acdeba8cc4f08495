import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _
from rest_framework import serializers

from prumo.accounts.selectors import select_members
from prumo.core.fields import DateField, EnumField, InstantField, ReferenceField
from prumo.core.serializers import (
    CreateSerializer,
    Field,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.locations.selectors import select_locations
from prumo.locations.serializers import LocationSerializer
from prumo.orders.models import ServiceOrder
from prumo.orders.selectors import select_orders
from prumo.scheduling.models import Shift, ShiftGrouping, ShiftScope

MAX_TOTALS_DAYS = 62
ORDER_SUMMARY_LENGTH = 80


class IntervalSerializer(InputSerializer):
    starts_at = InstantField()
    ends_at = InstantField()


class MemberIntervalSerializer(IntervalSerializer):
    member_id = ReferenceField(select_members, source="member")


class OccurrenceQuerySerializer(MemberIntervalSerializer):
    repeat_weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        required=False,
        max_length=7,
        help_text="0 is Monday.",
    )
    repeat_until = DateField(required=False)


class ShiftValuesSerializer(MemberIntervalSerializer):
    location_id = ReferenceField(select_locations, source="location", required=False)
    order_id = ReferenceField(select_orders, source="order", required=False, allow_null=True)


class ScopeSerializer(InputSerializer):
    scope = EnumField(ShiftScope, required=False)


class ShiftCreateSerializer(CreateSerializer, ShiftValuesSerializer, OccurrenceQuerySerializer):
    """`location_id` defaults to the order's location."""

    skip_conflicts = serializers.BooleanField(required=False)


class ShiftUpdateSerializer(ShiftValuesSerializer, ScopeSerializer):
    pass


class FutureShiftsSerializer(InputSerializer):
    member_id = ReferenceField(select_members, source="member", required=False)
    order_id = ReferenceField(select_orders, source="order", required=False)


class AvailabilityQuerySerializer(IntervalSerializer):
    ignored_shift_id = serializers.UUIDField(required=False)


class ShiftTotalsQuerySerializer(InputSerializer):
    date_from = DateField()
    date_to = DateField()
    group_by = EnumField(ShiftGrouping, required=False)
    member_id = serializers.UUIDField(required=False)
    location_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["date_to"] - attrs["date_from"]).days < MAX_TOTALS_DAYS:
            message = _("Choose a period of 1 to %(days)s days.") % {"days": MAX_TOTALS_DAYS}
            raise serializers.ValidationError({"date_to": message})
        return attrs


def get_zone(field: Field) -> ZoneInfo:
    zone: ZoneInfo = field.context["actor"].tenant.zone_info
    return zone


class LocalTimeField(serializers.CharField):
    """An instant as `HH:MM` in the tenant's zone."""

    def to_representation(self, value: Any) -> str:
        return f"{value.astimezone(get_zone(self)):%H:%M}"


class ShiftOrderSerializer(ModelOutputSerializer[ServiceOrder]):
    contract_id = serializers.UUIDField(allow_null=True)
    location_id = serializers.UUIDField(allow_null=True)
    summary = serializers.SerializerMethodField()

    class Meta:
        model = ServiceOrder
        fields = ["id", "number", "customer", "summary", "contract_id", "location_id"]

    def get_summary(self, order: ServiceOrder) -> str:
        return order.description.partition("\n")[0][:ORDER_SUMMARY_LENGTH]


class ShiftSerializer(ModelOutputSerializer[Shift]):
    """`date`, `start`, `end` and `ends_next_day` restate the instants in the tenant's zone."""

    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    location_id = serializers.UUIDField()
    location = LocationSerializer()
    order_id = serializers.UUIDField(allow_null=True)
    order = ShiftOrderSerializer(allow_null=True)
    starts_at = serializers.DateTimeField(default_timezone=datetime.UTC)
    ends_at = serializers.DateTimeField(default_timezone=datetime.UTC)
    date = serializers.SerializerMethodField()
    start = LocalTimeField(source="starts_at")
    end = LocalTimeField(source="ends_at")
    ends_next_day = serializers.SerializerMethodField()

    class Meta:
        model = Shift
        fields = [
            "id",
            "member_id",
            "member_name",
            "location_id",
            "location",
            "order_id",
            "order",
            "series_id",
            "starts_at",
            "ends_at",
            "date",
            "start",
            "end",
            "ends_next_day",
        ]

    def get_date(self, shift: Shift) -> datetime.date:
        return shift.starts_at.astimezone(get_zone(self)).date()

    def get_ends_next_day(self, shift: Shift) -> bool:
        return shift.ends_at.astimezone(get_zone(self)).date() > self.get_date(shift)


class OccurrenceSerializer(OutputSerializer):
    date = serializers.DateField()
    conflict = ShiftSerializer(allow_null=True)


class OccurrenceListSerializer(OutputSerializer):
    occurrences = OccurrenceSerializer(many=True)


class ShiftConflictSerializer(OutputSerializer):
    member_id = serializers.UUIDField()
    member_name = serializers.CharField()
    location_name = serializers.CharField()
    start = LocalTimeField(source="starts_at")
    end = LocalTimeField(source="ends_at")


class AvailabilitySerializer(OutputSerializer):
    conflicts = ShiftConflictSerializer(many=True)


class ShiftTotalSerializer(OutputSerializer):
    date = serializers.DateField()
    group_id = serializers.UUIDField(allow_null=True)
    shift_count = serializers.IntegerField()
    minutes = serializers.IntegerField()


class ShiftTotalListSerializer(OutputSerializer):
    totals = ShiftTotalSerializer(many=True)


class CancelledShiftsSerializer(OutputSerializer):
    cancelled_count = serializers.IntegerField()
