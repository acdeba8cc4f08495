from collections.abc import Mapping
from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum

from prumo.core.models import Membership
from prumo.orders.models import ServiceOrder
from prumo.warehouse.models import (
    MovementType,
    StockItem,
    StockMovement,
    StockRequest,
    StockRequestStatus,
)

IS_LOW = Q(archived=False, on_hand__lte=F("min_level"))


def select_stock_items(actor: Membership) -> QuerySet[StockItem]:
    return StockItem.objects.filter(tenant_id=actor.tenant_id).order_by("name", "id")


def select_stock_movements(actor: Membership) -> QuerySet[StockMovement]:
    movements = StockMovement.objects.filter(tenant_id=actor.tenant_id)
    return (movements if actor.is_manager else movements.none()).order_by("-created_at", "-id")


def select_stock_movements_with_details(actor: Membership) -> QuerySet[StockMovement]:
    return select_stock_movements(actor).select_related("item", "order", "member")


def select_stock_requests(actor: Membership) -> QuerySet[StockRequest]:
    requests = (
        StockRequest.objects.filter(tenant_id=actor.tenant_id)
        .select_related("item", "order", "member")
        .order_by("-created_at", "-id")
    )
    return requests if actor.is_manager else requests.filter(member=actor)


def count_stock(actor: Membership) -> dict[str, int]:
    items = select_stock_items(actor).filter(archived=False)
    pending_requests = select_stock_requests(actor).filter(status=StockRequestStatus.PENDING)
    return {
        **items.aggregate(item_count=Count("id"), low_count=Count("id", filter=IS_LOW)),
        "pending_request_count": pending_requests.count(),
    }


def get_order_materials(order: ServiceOrder) -> list[Mapping[str, Any]]:
    """Return each item's withdrawals for `order`, less its returns."""
    return list(
        order.movements.exclude(type=MovementType.ADJUST)
        .values("item_id", name=F("item__name"), unit=F("item__unit"))
        .annotate(used_qty=-Sum("difference"))
        .filter(used_qty__gt=0)
        .order_by("name", "item_id")
    )
