from decimal import Decimal

from rest_framework import serializers

from prumo.core.fields import (
    AmountField,
    EnumField,
    NameField,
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
from prumo.warehouse.models import UNIT_MAX_LENGTH, MovementType, StockItem, StockRequestStatus
from prumo.warehouse.selectors import select_stock_items


class StockItemUpdateSerializer(InputSerializer):
    sku = NameField()
    name = NameField()
    unit = serializers.CharField(max_length=UNIT_MAX_LENGTH)
    min_level = AmountField(required=False)


class StockItemCreateSerializer(CreateSerializer, StockItemUpdateSerializer):
    pass


class ItemQuantityCreateSerializer(CreateSerializer):
    item_id = ReferenceField(select_stock_items, source="item")
    order_id = ReferenceField(select_orders, source="order", required=False, allow_null=True)
    notes = TextField(required=False, allow_blank=True)


class StockMovementCreateSerializer(ItemQuantityCreateSerializer):
    """For `adjust`, `qty` is the counted quantity, and may be 0."""

    type = EnumField(MovementType)
    qty = AmountField()


class StockRequestCreateSerializer(ItemQuantityCreateSerializer):
    qty = AmountField(min_value=Decimal("0.01"))


class StockRequestDeclineSerializer(InputSerializer):
    reason = TextField(required=False, allow_blank=True)


class StockItemSerializer(ModelOutputSerializer[StockItem]):
    class Meta:
        model = StockItem
        fields = ["id", "sku", "name", "unit", "on_hand", "min_level", "archived", "is_low"]


class StockSummarySerializer(OutputSerializer):
    item_count = serializers.IntegerField()
    low_count = serializers.IntegerField()
    pending_request_count = serializers.IntegerField()


class ItemQuantitySerializer(OutputSerializer):
    id = serializers.UUIDField()
    item_id = serializers.UUIDField()
    item_name = serializers.CharField(source="item.name")
    unit = serializers.CharField(source="item.unit")
    qty = TotalField()
    order_id = serializers.UUIDField(allow_null=True)
    order_number = serializers.IntegerField(source="order.number", allow_null=True)
    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    notes = serializers.CharField()


class StockMovementSerializer(ItemQuantitySerializer):
    type = EnumField(MovementType)
    difference = TotalField()
    on_hand_after = TotalField()
    at = serializers.DateTimeField(source="created_at")


class StockRequestSerializer(ItemQuantitySerializer):
    status = EnumField(StockRequestStatus)
    on_hand = TotalField(source="item.on_hand")
    decline_reason = serializers.CharField()
    created_at = serializers.DateTimeField()
