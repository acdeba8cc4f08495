from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.timesheets.tests.factories import TimeEntryFactory


def create_entry(member):
    return TimeEntryFactory(tenant=member.tenant, member=member)


ACCESS_RULES = [
    AccessRule("GET", "/time-entries", ALL_ROLES, create_entry),
    AccessRule("POST", "/time-entries", ALL_ROLES),
    AccessRule("GET", "/time-entries/summary", ALL_ROLES),
    AccessRule("GET", "/time-entries/week-sheet", ALL_ROLES),
    AccessRule("POST", "/time-entries/approve", MANAGERS),
    AccessRule("POST", "/time-entries/reject", MANAGERS),
    AccessRule("GET", "/time-entries/{id}", ALL_ROLES, create_entry),
    AccessRule("PATCH", "/time-entries/{id}", ALL_ROLES, create_entry),
    AccessRule("DELETE", "/time-entries/{id}", ALL_ROLES, create_entry),
    AccessRule("GET", "/time-entries/{id}/history", ALL_ROLES, create_entry),
    AccessRule("POST", "/time-entries/{id}/resubmit", ALL_ROLES, create_entry),
    AccessRule("POST", "/time-entries/{id}/reopen", ADMIN_ONLY, create_entry),
]
