from prumo.core.roles import ALL_ROLES
from prumo.core.tests.access import PUBLIC, AccessRule


def get_own_member(member):
    return member


ACCESS_RULES = [
    AccessRule("GET", "/tenants/resolve", PUBLIC),
    AccessRule("POST", "/auth/login", PUBLIC),
    AccessRule("POST", "/auth/logout", ALL_ROLES),
    AccessRule("GET", "/me", ALL_ROLES),
    AccessRule("GET", "/members", ALL_ROLES, get_own_member),
    AccessRule("GET", "/members/{id}", ALL_ROLES, get_own_member),
]
