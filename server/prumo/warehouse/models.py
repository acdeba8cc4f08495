from decimal import Decimal

from django.db import models
from django.db.models.functions import Upper

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import NAME_COLLATION, ClientRecord, Membership
from prumo.core.roles import ALL_ROLES, MANAGERS, Audience
from prumo.orders.models import ServiceOrder

UNIT_MAX_LENGTH = 20


class StockItem(ClientRecord):
    entity = Entity.STOCK_ITEM

    sku = models.CharField(max_length=NAME_MAX_LENGTH)
    name = models.CharField(max_length=NAME_MAX_LENGTH, db_collation=NAME_COLLATION)
    unit = models.CharField(max_length=UNIT_MAX_LENGTH)
    on_hand = models.DecimalField(max_digits=14, decimal_places=2, default=Decimal(0))
    min_level = models.DecimalField(max_digits=11, decimal_places=2, default=Decimal(0))
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            models.UniqueConstraint("tenant", Upper("sku"), name="stock_item_sku"),
            models.CheckConstraint(condition=models.Q(on_hand__gte=0), name="stock_item_on_hand"),
        ]
        indexes = [models.Index(fields=["tenant", "name", "id"], name="stock_item_name")]

    def __str__(self) -> str:
        return self.name

    def get_audience(self) -> Audience:
        return Audience(ALL_ROLES)

    @property
    def is_low(self) -> bool:
        return not self.archived and self.on_hand <= self.min_level


class MovementType(models.TextChoices):
    IN = "in"
    OUT = "out"
    ADJUST = "adjust"


class StockMovement(ClientRecord):
    """`qty` is the quantity entered; `difference` is the signed change to the item's `on_hand`."""

    entity = Entity.STOCK_MOVEMENT

    item = models.ForeignKey(StockItem, models.PROTECT, related_name="movements")
    type = models.CharField(max_length=10, choices=MovementType)
    qty = models.DecimalField(max_digits=11, decimal_places=2)
    difference = models.DecimalField(max_digits=14, decimal_places=2)
    on_hand_after = models.DecimalField(max_digits=14, decimal_places=2, default=Decimal(0))
    notes = models.TextField(blank=True)
    order = models.ForeignKey(ServiceOrder, models.PROTECT, null=True, related_name="movements")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")

    class Meta(ClientRecord.Meta):
        indexes = [
            models.Index(fields=["tenant", "created_at", "id"], name="movement_newest"),
            models.Index(fields=["tenant", "item", "created_at", "id"], name="movement_item"),
        ]

    def __str__(self) -> str:
        return self.item.name

    def get_audience(self) -> Audience:
        return Audience(MANAGERS)


class StockRequestStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class StockRequest(ClientRecord):
    """A member's request for material. Approving it creates `movement`."""

    entity = Entity.STOCK_REQUEST
    audit_excluded_fields = ("notes",)

    item = models.ForeignKey(StockItem, models.PROTECT, related_name="requests")
    qty = models.DecimalField(max_digits=11, decimal_places=2)
    order = models.ForeignKey(
        ServiceOrder, models.PROTECT, null=True, related_name="stock_requests"
    )
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+", db_index=False)
    notes = models.TextField(blank=True)
    status = models.CharField(
        max_length=10, choices=StockRequestStatus, default=StockRequestStatus.PENDING
    )
    decline_reason = models.TextField(blank=True)
    movement = models.OneToOneField(
        StockMovement, models.PROTECT, null=True, related_name="request"
    )

    class Meta(ClientRecord.Meta):
        indexes = [
            models.Index(fields=["tenant", "created_at", "id"], name="stock_request_newest"),
            models.Index(fields=["tenant", "status", "created_at"], name="stock_request_status"),
            models.Index(fields=["tenant", "member", "created_at"], name="stock_request_member"),
        ]

    def __str__(self) -> str:
        return self.item.name

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset({self.member_id}))
