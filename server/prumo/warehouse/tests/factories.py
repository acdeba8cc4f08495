from decimal import Decimal

import factory

from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.warehouse.models import MovementType, StockItem, StockMovement, StockRequest


class StockItemFactory(TenantRecordFactory):
    class Meta:
        model = StockItem

    sku = factory.Sequence(lambda index: f"SKU-{index}")
    name = "Disjuntor 63 A"
    unit = "un"


class StockMovementFactory(TenantRecordFactory):
    class Meta:
        model = StockMovement

    item = build_subfactory(StockItemFactory)
    member = build_subfactory(MemberFactory)
    type = MovementType.IN
    qty = Decimal(1)
    difference = factory.SelfAttribute("qty")


class StockRequestFactory(TenantRecordFactory):
    class Meta:
        model = StockRequest

    item = build_subfactory(StockItemFactory, on_hand=Decimal(10))
    member = build_subfactory(MemberFactory)
    qty = Decimal(2)
