from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.scheduling.tests.factories import ShiftFactory


def create_location(member):
    return ShiftFactory(tenant=member.tenant, member=member).location


ACCESS_RULES = [
    AccessRule("GET", "/locations", ALL_ROLES, create_location),
    AccessRule("POST", "/locations", MANAGERS),
    AccessRule("GET", "/locations/{id}", ALL_ROLES, create_location),
    AccessRule("PATCH", "/locations/{id}", ADMIN_ONLY, create_location),
    AccessRule("POST", "/locations/{id}/archive", ADMIN_ONLY, create_location),
    AccessRule("POST", "/locations/{id}/restore", ADMIN_ONLY, create_location),
]
