from rest_framework import serializers

from prumo.accounts.selectors import select_members
from prumo.contracts.selectors import select_contracts
from prumo.core.fields import (
    EnumField,
    InstantField,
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
from prumo.locations.models import Location
from prumo.locations.selectors import select_locations
from prumo.orders.models import OrderStatus, ServiceOrder

MAX_TECHNICIAN_COUNT = 50


class OrderValuesSerializer(InputSerializer):
    customer = NameField()
    contact = NameField(required=False, allow_blank=True)
    description = TextField(required=False, allow_blank=True)
    location_id = ReferenceField(
        select_locations, source="location", required=False, allow_null=True
    )
    contract_id = ReferenceField(
        select_contracts, source="contract", required=False, allow_null=True
    )
    technician_ids = serializers.ListField(
        child=ReferenceField(select_members),
        source="technicians",
        required=False,
        max_length=MAX_TECHNICIAN_COUNT,
    )


class OrderCreateSerializer(CreateSerializer, OrderValuesSerializer):
    pass


class OrderUpdateSerializer(OrderValuesSerializer):
    """`move_future_shifts` takes the future shifts at the previous location to `location_id`."""

    move_future_shifts = serializers.BooleanField(required=False)


class OrderStatusCreateSerializer(CreateSerializer):
    """`occurred_at` is when the member acted, for a request that waited in the offline queue."""

    occurred_at = InstantField(required=False)


class OrderCancelSerializer(CreateSerializer):
    remove_future_shifts = serializers.BooleanField(default=False)


class OrderCommentUpdateSerializer(InputSerializer):
    text = TextField()


class OrderCommentCreateSerializer(OrderStatusCreateSerializer, OrderCommentUpdateSerializer):
    pass


class OrderLocationSerializer(ModelOutputSerializer[Location]):
    class Meta:
        model = Location
        fields = ["id", "name", "address", "lat", "lng"]


class OrderTechnicianSerializer(OutputSerializer):
    id = serializers.UUIDField(source="member_id")
    name = serializers.CharField(source="member.name")


class ServiceOrderSerializer(ModelOutputSerializer[ServiceOrder]):
    status = EnumField(OrderStatus)
    location_id = serializers.UUIDField(allow_null=True)
    location = OrderLocationSerializer(allow_null=True)
    contract_id = serializers.UUIDField(allow_null=True)
    contract_name = serializers.CharField(source="contract.customer", allow_null=True)
    technicians = OrderTechnicianSerializer(source="assignments", many=True)
    created_by = serializers.UUIDField(source="created_by_id")

    class Meta:
        model = ServiceOrder
        fields = [
            "id",
            "number",
            "status",
            "customer",
            "contact",
            "description",
            "location_id",
            "location",
            "contract_id",
            "contract_name",
            "technicians",
            "created_by",
            "created_at",
            "updated_at",
        ]


class OrderSummarySerializer(OutputSerializer):
    open_count = serializers.IntegerField()
    new_count = serializers.IntegerField()
    scheduled_count = serializers.IntegerField()
    in_progress_count = serializers.IntegerField()
    unassigned_count = serializers.IntegerField()


class OrderEventSerializer(OutputSerializer):
    id = serializers.UUIDField()
    client_id = serializers.UUIDField(allow_null=True)
    order_id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    created_at = serializers.DateTimeField()


class OrderStatusChangeSerializer(OrderEventSerializer):
    previous_status = EnumField(OrderStatus)
    status = EnumField(OrderStatus)


class OrderCommentSerializer(OrderEventSerializer):
    """`text` is blank after the author removed the comment."""

    text = serializers.CharField()
    edited_at = serializers.DateTimeField(allow_null=True)


class OrderMaterialSerializer(OutputSerializer):
    item_id = serializers.UUIDField()
    name = serializers.CharField()
    unit = serializers.CharField()
    qty = TotalField(source="used_qty")


class OrderActivitySerializer(OutputSerializer):
    """For a provider, `logged_minutes` and `future_shift_count` cover only their own records."""

    timeline = OrderStatusChangeSerializer(many=True)
    comments = OrderCommentSerializer(many=True)
    materials = OrderMaterialSerializer(many=True)
    logged_minutes = serializers.IntegerField()
    future_shift_count = serializers.IntegerField()
