from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.formatting import format_quantity
from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import Role
from prumo.notifications.models import Notification
from prumo.notifications.services import Delivery, send_notifications
from prumo.warehouse.models import MovementType, StockItem, StockMovement
from prumo.warehouse.notification_templates import STOCK_LOW

MAX_ON_HAND = Decimal("999999999.99")


def lock_item(item: StockItem) -> None:
    item.refresh_from_db(from_queryset=StockItem.objects.select_for_update(no_key=True))


def validate_unique_sku(item: StockItem, sku: str) -> None:
    lock_key(f"stock_item_sku:{item.tenant_id}")
    other_items = StockItem.objects.filter(tenant_id=item.tenant_id).exclude(id=item.id)
    if duplicate_item := other_items.filter(sku__iexact=sku).first():
        message = _("This code already belongs to %(name)s.") % {"name": duplicate_item.name}
        raise RuleError("duplicate_sku", message, field="sku")


def validate_not_archived(item: StockItem) -> None:
    if item.archived:
        raise RuleError("item_archived", _("This item is archived."), field="item_id")


def notify_low_stock(item: StockItem) -> None:
    """Alert each admin about the locked `item`. An unread alert is updated, not repeated."""
    if not item.is_low:
        return
    params = {name: getattr(item, name) for name in ("name", "unit", "on_hand", "min_level")}
    admins = Membership.objects.filter(tenant_id=item.tenant_id, role=Role.ADMIN, active=True)
    admin_ids = set(admins.values_list("id", flat=True))
    unread_alerts = Notification.objects.filter(
        tenant_id=item.tenant_id,
        member_id__in=admin_ids,
        template=STOCK_LOW.name,
        ref_id=item.id,
        read=False,
    )
    alerted_ids = set(unread_alerts.values_list("member_id", flat=True))
    unread_alerts.update(params=params)
    deliveries = [Delivery(member_id, item.id, params) for member_id in admin_ids - alerted_ids]
    send_notifications(tenant_id=item.tenant_id, template=STOCK_LOW, deliveries=deliveries)


def create_item(*, actor: Membership, **values: Any) -> StockItem:
    item = StockItem(tenant_id=actor.tenant_id, **values)
    validate_unique_sku(item, item.sku)
    return create_record(actor=actor, record=item)


def update_item(*, actor: Membership, item: StockItem, **values: Any) -> StockItem:
    lock_item(item)
    if "sku" in values:
        validate_unique_sku(item, values["sku"])
    previous_min_level = item.min_level
    update_record(actor=actor, record=item, values=values)
    if item.min_level > previous_min_level:
        notify_low_stock(item)
    return item


def set_item_archived(*, actor: Membership, item: StockItem, archived: bool) -> StockItem:
    action = "archived" if archived else "restored"
    return update_record(actor=actor, record=item, values={"archived": archived}, action=action)


def calculate_on_hand(item: StockItem, movement_type: str, qty: Decimal) -> Decimal:
    if movement_type == MovementType.ADJUST:
        return qty
    if qty <= 0:
        raise RuleError("invalid", _("The quantity must be above zero."), field="qty")
    on_hand = item.on_hand + (qty if movement_type == MovementType.IN else -qty)
    if on_hand < 0:
        params = {"on_hand": format_quantity(item.on_hand), "unit": item.unit}
        message = _("Not enough stock: only %(on_hand)s %(unit)s available.") % params
        raise RuleError("insufficient_stock", message, field="qty")
    if on_hand > MAX_ON_HAND:
        message = _("An item holds at most %(limit)s.") % {"limit": format_quantity(MAX_ON_HAND)}
        raise RuleError("invalid", message, field="qty")
    return on_hand


def create_movement(
    *, actor: Membership, item: StockItem, type: str, qty: Decimal, **values: Any
) -> StockMovement:
    lock_item(item)
    validate_not_archived(item)
    on_hand = calculate_on_hand(item, type, qty)
    movement = StockMovement(
        tenant_id=item.tenant_id,
        item=item,
        member=actor,
        type=type,
        qty=qty,
        difference=on_hand - item.on_hand,
        on_hand_after=on_hand,
        **values,
    )
    create_record(actor=actor, record=movement)
    item.on_hand = on_hand
    item.save(update_fields=["on_hand"])
    publish_event(
        tenant_id=item.tenant_id,
        entity=item.entity,
        ids_by_audience={item.get_audience(): [item.id]},
    )
    if movement.difference < 0:
        notify_low_stock(item)
    return movement
