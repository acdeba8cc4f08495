from django.db.models import QuerySet

from prumo.core.models import Membership
from prumo.orders.models import CustomerRequest, ServiceOrder


def select_orders(actor: Membership) -> QuerySet[ServiceOrder]:
    orders = ServiceOrder.objects.filter(tenant_id=actor.tenant_id).order_by("-number")
    return orders if actor.is_manager else orders.filter(assignments__member=actor)


def select_customer_requests(actor: Membership) -> QuerySet[CustomerRequest]:
    requests = CustomerRequest.objects.filter(tenant_id=actor.tenant_id)
    return (requests if actor.is_manager else requests.none()).order_by("-created_at", "-id")
