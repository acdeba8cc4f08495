from django.db.models import QuerySet

from prumo.core.models import Membership
from prumo.warehouse.models import StockItem, StockMovement


def select_stock_items(actor: Membership) -> QuerySet[StockItem]:
    return StockItem.objects.filter(tenant_id=actor.tenant_id).order_by("name", "id")


def select_stock_movements(actor: Membership) -> QuerySet[StockMovement]:
    movements = StockMovement.objects.filter(tenant_id=actor.tenant_id)
    return (movements if actor.is_manager else movements.none()).order_by("-created_at", "-id")
