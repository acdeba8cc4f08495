import re
from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, ngettext

from prumo.announcements.selectors import select_announcements
from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference, build_answer
from prumo.assistant.interpreter.concepts import find_concepts
from prumo.assistant.interpreter.names import (
    Candidate,
    is_common_word,
    list_name_words,
    match_names,
)
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_day, format_quantity
from prumo.core.models import Membership
from prumo.orders.models import OrderStatus, RequestStatus, ServiceOrder
from prumo.orders.selectors import IS_OPEN, IS_UNASSIGNED, select_customer_requests, select_orders
from prumo.scheduling.intervals import get_period_interval
from prumo.warehouse.models import StockItem
from prumo.warehouse.selectors import IS_LOW, select_stock_items

ModelT = TypeVar("ModelT", bound=Model)

ORDER_LOOKUPS = {"member": "assignments__member_id", "customer": "customer", "order": "number"}
ORDER_STATUS_LABELS: dict[str, Any] = {
    OrderStatus.NEW: gettext_lazy("New"),
    OrderStatus.SCHEDULED: gettext_lazy("Scheduled"),
    OrderStatus.IN_PROGRESS: gettext_lazy("In progress"),
    OrderStatus.DONE: gettext_lazy("Done"),
    OrderStatus.CANCELLED: gettext_lazy("Canceled"),
}
ORDER_STATUS_PATTERNS = {
    OrderStatus.IN_PROGRESS: r"em andamento|em execucao|in progress|underway",
    OrderStatus.DONE: (
        r"(?<!nao )(?<!nao foram )(?<!not )"
        r"\b(conclui|finaliza|fecha|completed|finished|closed)"
    ),
    OrderStatus.CANCELLED: r"cancel",
    OrderStatus.SCHEDULED: r"agendad|scheduled",
}
UNASSIGNED_PATTERN = r"sem (tecnico|responsavel|ninguem)|unassigned|no technician|nobody"


def filter_by_instant(
    actor: Membership, query: Query, rows: QuerySet[ModelT], field: str
) -> QuerySet[ModelT]:
    if not query.period:
        return rows
    interval = get_period_interval(
        query.period.date_from, query.period.date_to, actor.tenant.zone_info
    )
    return rows.filter(**{f"{field}__gte": interval.starts_at, f"{field}__lt": interval.ends_at})


def filter_orders_by_status(
    actor: Membership, query: Query, orders: QuerySet[ServiceOrder]
) -> tuple[QuerySet[ServiceOrder], str]:
    """A period applies to the closing of an order. Open orders are those open now."""
    if "order" in query.subjects:
        query.period = None
        return orders, ""
    statuses = (
        status for status, words in ORDER_STATUS_PATTERNS.items() if re.search(words, query.text)
    )
    status = next(statuses, None)
    if status in (OrderStatus.DONE, OrderStatus.CANCELLED):
        closed_orders = filter_by_instant(actor, query, orders.filter(status=status), "updated_at")
        return closed_orders, str(ORDER_STATUS_LABELS[status])
    query.period = None
    if re.search(UNASSIGNED_PATTERN, query.text):
        return orders.filter(IS_UNASSIGNED), _("Without a technician")
    if status:
        return orders.filter(status=status), str(ORDER_STATUS_LABELS[status])
    return orders.filter(IS_OPEN), _("Open now")


def describe_order(order: ServiceOrder) -> str:
    status = _("Status: %(status)s.") % {"status": ORDER_STATUS_LABELS[order.status]}
    names = order.assignments.order_by("member__name").values_list("member__name", flat=True)
    if not names:
        return status + " " + _("No technician is assigned.")
    return status + " " + _("Assigned to: %(names)s.") % {"names": ", ".join(names)}


def answer_service_orders(actor: Membership, query: Query) -> Answer:
    orders = select_orders(actor).filter(
        **{ORDER_LOOKUPS[name]: subject.id for name, subject in query.subjects.items()}
    )
    orders, status_label = filter_orders_by_status(actor, query, orders)
    references = [
        Reference(
            Entity.SERVICE_ORDER,
            order.id,
            f"{_('Order %(number)s') % {'number': order.number}} · {order.customer}",
            str(ORDER_STATUS_LABELS[order.status]),
        )
        for order in orders[: MAX_REFERENCE_COUNT + 1]
    ]
    count = orders.count()
    sentence = ngettext("I found %(count)s order.", "I found %(count)s orders.", count) % {
        "count": count
    }
    if not count:
        sentence = _("I found no order.")
    elif "order" in query.subjects:
        sentence = describe_order(orders.get())
    return build_answer(query, _("Service orders"), sentence, references, detail=status_label)


def answer_customer_requests(actor: Membership, query: Query) -> Answer:
    new_requests = select_customer_requests(actor).filter(status=RequestStatus.NEW)
    requests = filter_by_instant(actor, query, new_requests, "created_at")
    count = requests.count()
    sentence = ngettext(
        "%(count)s request awaits triage.", "%(count)s requests await triage.", count
    )
    references = [
        Reference(Entity.CUSTOMER_REQUEST, request.id, request.customer)
        for request in requests[: MAX_REFERENCE_COUNT + 1]
    ]
    return build_answer(
        query,
        _("Customer requests"),
        sentence % {"count": count} if count else _("No request awaits triage."),
        references,
    )


def list_item_references(items: QuerySet[StockItem]) -> list[Reference]:
    return [
        Reference(
            Entity.STOCK_ITEM, item.id, item.name, f"{format_quantity(item.on_hand)} {item.unit}"
        )
        for item in items[: MAX_REFERENCE_COUNT + 1]
    ]


def answer_stock_level(actor: Membership, query: Query) -> Answer:
    query.period = None
    items = select_stock_items(actor).filter(archived=False)
    candidates = [
        Candidate(str(id), name, sku) for id, name, sku in items.values_list("id", "name", "sku")
    ]
    matches, unmatched_words = match_names(list_name_words(query.text), candidates)
    if matches:
        references = list_item_references(items.filter(id__in=[match.id for match in matches]))
        quantities = [f"{item.label}: {item.detail}" for item in references[:MAX_REFERENCE_COUNT]]
        return build_answer(query, _("Stock on hand"), "; ".join(quantities) + ".", references)

    low_items = items.filter(IS_LOW)
    sentence = _("Items at or below their minimum: %(count)s.") % {"count": low_items.count()}
    if any(find_concepts(word) or not is_common_word(word) for word in unmatched_words):
        sentence = _("I found no item with that name.") + " " + sentence
    return build_answer(query, _("Low stock"), sentence, list_item_references(low_items))


def answer_announcements(actor: Membership, query: Query) -> Answer:
    announcements = filter_by_instant(actor, query, select_announcements(actor), "created_at")
    references = [
        Reference(
            Entity.ANNOUNCEMENT,
            announcement.id,
            announcement.title,
            format_day(announcement.created_at.astimezone(actor.tenant.zone_info).date()),
        )
        for announcement in announcements[: MAX_REFERENCE_COUNT + 1]
    ]
    if not references:
        return build_answer(query, _("Announcements"), _("There is no announcement."))
    sentence = _("The latest is “%(title)s”. Unread: %(count)s.") % {
        "title": references[0].label,
        "count": announcements.filter(read=False).count(),  # type: ignore[misc]
    }
    return build_answer(query, _("Announcements"), sentence, references)
