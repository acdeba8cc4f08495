from decimal import Decimal

from django.db import models

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import NAME_COLLATION, ClientRecord, Membership
from prumo.core.roles import ALL_ROLES, MANAGERS, Audience
from prumo.orders.models import ServiceOrder


class StockItem(ClientRecord):
    entity = Entity.STOCK_ITEM

    sku = models.CharField(max_length=NAME_MAX_LENGTH)
    name = models.CharField(max_length=NAME_MAX_LENGTH, db_collation=NAME_COLLATION)
    unit = models.CharField(max_length=20)
    on_hand = models.DecimalField(max_digits=14, decimal_places=2, default=Decimal(0))
    min_level = models.DecimalField(max_digits=11, decimal_places=2, default=Decimal(0))
    archived = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.name

    def get_audience(self) -> Audience:
        return Audience(ALL_ROLES)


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
    order = models.ForeignKey(ServiceOrder, models.PROTECT, null=True, related_name="movements")
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")

    class Meta(ClientRecord.Meta):
        indexes = [models.Index(fields=["tenant", "created_at", "id"], name="movement_newest")]

    def __str__(self) -> str:
        return self.item.name

    def get_audience(self) -> Audience:
        return Audience(MANAGERS)
