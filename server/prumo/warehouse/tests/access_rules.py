from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.warehouse.tests.factories import (
    StockItemFactory,
    StockMovementFactory,
    StockRequestFactory,
)


def create_item(member):
    return StockItemFactory(tenant=member.tenant)


def create_movement(member):
    return StockMovementFactory(tenant=member.tenant)


def create_request(member):
    return StockRequestFactory(tenant=member.tenant, member=member)


ACCESS_RULES = [
    AccessRule("GET", "/stock-items", ALL_ROLES, create_item),
    AccessRule("POST", "/stock-items", ADMIN_ONLY),
    AccessRule("GET", "/stock-items/summary", ALL_ROLES),
    AccessRule("GET", "/stock-items/{id}", ALL_ROLES, create_item),
    AccessRule("PATCH", "/stock-items/{id}", ADMIN_ONLY, create_item),
    AccessRule("POST", "/stock-items/{id}/archive", ADMIN_ONLY, create_item),
    AccessRule("POST", "/stock-items/{id}/restore", ADMIN_ONLY, create_item),
    AccessRule("GET", "/stock-movements", MANAGERS, create_movement),
    AccessRule("POST", "/stock-movements", MANAGERS),
    AccessRule("GET", "/stock-requests", ALL_ROLES, create_request),
    AccessRule("POST", "/stock-requests", ALL_ROLES),
    AccessRule("POST", "/stock-requests/{id}/approve", MANAGERS, create_request),
    AccessRule("POST", "/stock-requests/{id}/decline", MANAGERS, create_request),
    AccessRule("POST", "/stock-requests/{id}/cancel", ALL_ROLES, create_request),
]
