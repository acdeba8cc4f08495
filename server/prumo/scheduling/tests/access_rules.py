from prumo.core.roles import ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.scheduling.tests.factories import ShiftFactory


def create_shift(member):
    return ShiftFactory(tenant=member.tenant, member=member)


ACCESS_RULES = [
    AccessRule("GET", "/shifts", ALL_ROLES, create_shift),
    AccessRule("POST", "/shifts", MANAGERS),
    AccessRule("GET", "/shifts/{id}", ALL_ROLES, create_shift),
    AccessRule("PATCH", "/shifts/{id}", MANAGERS, create_shift),
    AccessRule("DELETE", "/shifts/{id}", MANAGERS, create_shift),
    AccessRule("GET", "/shifts/totals", ALL_ROLES),
    AccessRule("GET", "/shifts/availability", MANAGERS),
    AccessRule("GET", "/shifts/occurrences", MANAGERS),
    AccessRule("POST", "/shifts/cancel-future", MANAGERS),
]
