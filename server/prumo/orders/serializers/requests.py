from rest_framework import serializers

from prumo.core.fields import EnumField, NameField, TextField
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.orders.models import CustomerRequest, RequestStatus
from prumo.orders.serializers.orders import OrderCreateSerializer


class CustomerRequestUpdateSerializer(InputSerializer):
    customer = NameField()
    contact = NameField(required=False, allow_blank=True)
    description = TextField()


class CustomerRequestCreateSerializer(CreateSerializer, CustomerRequestUpdateSerializer):
    pass


class CustomerRequestConvertSerializer(OrderCreateSerializer):
    customer = NameField(required=False)


class CustomerRequestCloseSerializer(InputSerializer):
    reason = TextField()


class CustomerRequestSerializer(ModelOutputSerializer[CustomerRequest]):
    status = EnumField(RequestStatus)
    order_id = serializers.UUIDField(allow_null=True)
    order_number = serializers.IntegerField(source="order.number", allow_null=True)

    class Meta:
        model = CustomerRequest
        fields = [
            "id",
            "customer",
            "contact",
            "description",
            "status",
            "close_reason",
            "order_id",
            "order_number",
            "created_at",
        ]


class CustomerRequestSummarySerializer(OutputSerializer):
    new_count = serializers.IntegerField()
