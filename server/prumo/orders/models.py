from django.db import models
from django.db.models.functions import Concat
from django.utils import timezone

from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, Membership, TenantRecord
from prumo.core.roles import MANAGERS, Audience
from prumo.locations.models import Location
from prumo.orders.search import build_search_field


class OrderStatus(models.TextChoices):
    NEW = "new"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_ORDER_STATUSES = (OrderStatus.NEW, OrderStatus.SCHEDULED, OrderStatus.IN_PROGRESS)


class ServiceOrder(ClientRecord):
    entity = Entity.SERVICE_ORDER
    audit_excluded_fields = ("search_text",)

    number = models.PositiveIntegerField()
    customer = models.CharField(max_length=NAME_MAX_LENGTH)
    contact = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    description = models.TextField(blank=True)
    location = models.ForeignKey(Location, models.PROTECT, null=True, related_name="orders")
    contract = models.ForeignKey(Contract, models.PROTECT, null=True, related_name="orders")
    status = models.CharField(max_length=12, choices=OrderStatus, default=OrderStatus.NEW)
    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    updated_at = models.DateTimeField(default=timezone.now)
    search_text = build_search_field(models.F("customer"))

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            models.UniqueConstraint(fields=["tenant", "number"], name="service_order_number"),
        ]
        indexes = [
            models.Index(fields=["tenant", "status", "number"], name="service_order_status"),
            models.Index(
                fields=["tenant", "number"],
                condition=models.Q(status__in=OPEN_ORDER_STATUSES),
                name="service_order_open",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.number} · {self.customer}"

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset(self.assignments.values_list("member_id", flat=True)))

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_ORDER_STATUSES


class OrderAssignment(TenantRecord):
    order = models.ForeignKey(ServiceOrder, models.CASCADE, related_name="assignments")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    added_by_shift = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "member", "order"], name="order_assignment")
        ]


class OrderStatusChange(ClientRecord):
    """A requested transition. One that found the order already in `status` is stored too, with
    the same `previous_status`, so that its replay is recognized after later changes.
    """

    order = models.ForeignKey(ServiceOrder, models.CASCADE, related_name="status_changes")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+", db_index=False)
    previous_status = models.CharField(max_length=12, choices=OrderStatus)
    status = models.CharField(max_length=12, choices=OrderStatus)


class OrderComment(ClientRecord):
    """A removed comment stays with a blank `text`, so that a replay does not create it again."""

    entity = Entity.ORDER_COMMENT
    audit_excluded_fields = ("text",)

    order = models.ForeignKey(ServiceOrder, models.CASCADE, related_name="comments")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    text = models.TextField()
    edited_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return str(self.order)

    def get_audience(self) -> Audience:
        return self.order.get_audience()


class RequestStatus(models.TextChoices):
    NEW = "new"
    CONVERTED = "converted"
    CLOSED = "closed"


class CustomerRequest(ClientRecord):
    entity = Entity.CUSTOMER_REQUEST
    audit_excluded_fields = ("search_text",)

    customer = models.CharField(max_length=NAME_MAX_LENGTH)
    contact = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    description = models.TextField()
    status = models.CharField(max_length=10, choices=RequestStatus, default=RequestStatus.NEW)
    close_reason = models.TextField(blank=True)
    order = models.OneToOneField(ServiceOrder, models.PROTECT, null=True, related_name="request")
    search_text = build_search_field(Concat("customer", models.Value(" "), "contact"))

    class Meta(ClientRecord.Meta):
        indexes = [
            models.Index(fields=["tenant", "created_at", "id"], name="request_newest"),
            models.Index(fields=["tenant", "status", "created_at", "id"], name="request_status"),
        ]

    def __str__(self) -> str:
        return self.customer

    def get_audience(self) -> Audience:
        return Audience(MANAGERS)
