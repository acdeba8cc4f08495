from django.db import models
from django.utils import timezone

from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, Membership, TenantRecord
from prumo.core.roles import MANAGERS, Audience
from prumo.locations.models import Location


class OrderStatus(models.TextChoices):
    NEW = "new"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_ORDER_STATUSES = (OrderStatus.NEW, OrderStatus.SCHEDULED, OrderStatus.IN_PROGRESS)


class ServiceOrder(ClientRecord):
    entity = Entity.SERVICE_ORDER

    number = models.PositiveIntegerField()
    customer = models.CharField(max_length=NAME_MAX_LENGTH)
    description = models.TextField(blank=True)
    location = models.ForeignKey(Location, models.PROTECT, null=True, related_name="orders")
    contract = models.ForeignKey(Contract, models.PROTECT, null=True, related_name="orders")
    status = models.CharField(max_length=12, choices=OrderStatus, default=OrderStatus.NEW)
    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            models.UniqueConstraint(fields=["tenant", "number"], name="service_order_number"),
        ]
        indexes = [models.Index(fields=["tenant", "status", "number"], name="service_order_status")]

    def __str__(self) -> str:
        return f"{self.number} · {self.customer}"

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset(self.assignments.values_list("member_id", flat=True)))


class OrderAssignment(TenantRecord):
    order = models.ForeignKey(ServiceOrder, models.CASCADE, related_name="assignments")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "member", "order"], name="order_assignment")
        ]


class RequestStatus(models.TextChoices):
    NEW = "new"
    CONVERTED = "converted"
    CLOSED = "closed"


class CustomerRequest(ClientRecord):
    entity = Entity.CUSTOMER_REQUEST

    customer = models.CharField(max_length=NAME_MAX_LENGTH)
    contact = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    description = models.TextField()
    status = models.CharField(max_length=10, choices=RequestStatus, default=RequestStatus.NEW)
    close_reason = models.TextField(blank=True)
    order = models.OneToOneField(ServiceOrder, models.PROTECT, null=True, related_name="request")

    def __str__(self) -> str:
        return self.customer

    def get_audience(self) -> Audience:
        return Audience(MANAGERS)
