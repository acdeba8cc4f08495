from prumo.contracts.tests.factories import ContractFactory
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.tests.access import AccessRule


def create_contract(member):
    return ContractFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/contracts", ALL_ROLES, create_contract),
    AccessRule("POST", "/contracts", ADMIN_ONLY),
    AccessRule("GET", "/contracts/{id}", ALL_ROLES, create_contract),
    AccessRule("PATCH", "/contracts/{id}", ADMIN_ONLY, create_contract),
    AccessRule("GET", "/contracts/{id}/repricing-preview", ADMIN_ONLY, create_contract),
    AccessRule("POST", "/contracts/{id}/close", ADMIN_ONLY, create_contract),
    AccessRule("POST", "/contracts/{id}/reopen", ADMIN_ONLY, create_contract),
]
