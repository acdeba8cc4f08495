from django.db.models import Count, Exists, F, OuterRef, Prefetch, Q, QuerySet

from prumo.core.models import Membership
from prumo.orders.models import (
    OPEN_ORDER_STATUSES,
    CustomerRequest,
    OrderAssignment,
    OrderComment,
    OrderStatus,
    OrderStatusChange,
    RequestStatus,
    ServiceOrder,
)

IS_OPEN = Q(status__in=OPEN_ORDER_STATUSES)
IS_UNASSIGNED = IS_OPEN & ~Q(Exists(OrderAssignment.objects.filter(order=OuterRef("id"))))


def select_orders(actor: Membership) -> QuerySet[ServiceOrder]:
    orders = ServiceOrder.objects.filter(tenant_id=actor.tenant_id).order_by("-number")
    return orders if actor.is_manager else orders.filter(assignments__member=actor)


def select_orders_with_details(actor: Membership) -> QuerySet[ServiceOrder]:
    assignments = OrderAssignment.objects.select_related("member").order_by("member__name", "id")
    return (
        select_orders(actor)
        .select_related("location", "contract")
        .prefetch_related(Prefetch("assignments", assignments))
    )


def count_open_orders(actor: Membership) -> dict[str, int]:
    orders = select_orders(actor).filter(IS_OPEN)
    return orders.aggregate(
        open_count=Count("id"),
        new_count=Count("id", filter=Q(status=OrderStatus.NEW)),
        scheduled_count=Count("id", filter=Q(status=OrderStatus.SCHEDULED)),
        in_progress_count=Count("id", filter=Q(status=OrderStatus.IN_PROGRESS)),
        unassigned_count=Count("id", filter=IS_UNASSIGNED),
    )


def select_timeline(order: ServiceOrder) -> QuerySet[OrderStatusChange]:
    changes = order.status_changes.exclude(status=F("previous_status"))
    return changes.select_related("member").order_by("created_at", "id")


def select_comments(order: ServiceOrder) -> QuerySet[OrderComment]:
    return order.comments.select_related("member").order_by("created_at", "id")


def select_editable_comments(actor: Membership) -> QuerySet[OrderComment]:
    """The comments that `actor` wrote and has not removed, on the orders that they may see."""
    comments = OrderComment.objects.filter(
        tenant_id=actor.tenant_id, member=actor, order__in=select_orders(actor)
    )
    return comments.exclude(text="").select_related("member", "order")


def select_customer_requests(actor: Membership) -> QuerySet[CustomerRequest]:
    requests = CustomerRequest.objects.filter(tenant_id=actor.tenant_id).select_related("order")
    return (requests if actor.is_manager else requests.none()).order_by("-created_at", "-id")


def count_new_requests(actor: Membership) -> int:
    return select_customer_requests(actor).filter(status=RequestStatus.NEW).count()
