from prumo.core.roles import ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.orders.tests.factories import (
    CustomerRequestFactory,
    create_assigned_order,
    create_comment,
)


def create_request(member):
    return CustomerRequestFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/service-orders", ALL_ROLES, create_assigned_order),
    AccessRule("POST", "/service-orders", MANAGERS),
    AccessRule("GET", "/service-orders/summary", ALL_ROLES),
    AccessRule("GET", "/service-orders/{id}", ALL_ROLES, create_assigned_order),
    AccessRule("PATCH", "/service-orders/{id}", MANAGERS, create_assigned_order),
    AccessRule("GET", "/service-orders/{id}/activity", ALL_ROLES, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/comments", ALL_ROLES, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/start", ALL_ROLES, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/complete", ALL_ROLES, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/cancel", MANAGERS, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/reopen", MANAGERS, create_assigned_order),
    AccessRule("POST", "/service-orders/{id}/undo-start", MANAGERS, create_assigned_order),
    AccessRule("PATCH", "/order-comments/{id}", ALL_ROLES, create_comment),
    AccessRule("DELETE", "/order-comments/{id}", ALL_ROLES, create_comment),
    AccessRule("GET", "/customer-requests", MANAGERS, create_request),
    AccessRule("POST", "/customer-requests", MANAGERS),
    AccessRule("GET", "/customer-requests/summary", MANAGERS),
    AccessRule("GET", "/customer-requests/{id}", MANAGERS, create_request),
    AccessRule("PATCH", "/customer-requests/{id}", MANAGERS, create_request),
    AccessRule("POST", "/customer-requests/{id}/convert", MANAGERS, create_request),
    AccessRule("POST", "/customer-requests/{id}/close", MANAGERS, create_request),
    AccessRule("POST", "/customer-requests/{id}/reopen", MANAGERS, create_request),
]
