from prumo.contracts.tests.factories import ContractFactory
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.tests.access import AccessRule
from prumo.timesheets.tests.factories import TimeEntryFactory


def create_entry(member):
    return TimeEntryFactory(tenant=member.tenant, member=member, date=member.tenant.get_today())


def create_person_with_hours(member):
    return create_entry(member).member


def create_contract(member):
    return ContractFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/reports/hours-by-person", ALL_ROLES, create_person_with_hours),
    AccessRule("GET", "/reports/time-entries", ALL_ROLES, create_entry),
    AccessRule("GET", "/reports/contract-progress", MANAGERS, create_contract),
    AccessRule("GET", "/reports/stock-movements", MANAGERS),
    AccessRule("GET", "/reports/cash-flow", ADMIN_ONLY),
]
