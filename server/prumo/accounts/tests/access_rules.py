from uuid import uuid4

from prumo.core.models import SessionToken
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.tests.access import PUBLIC, AccessRule


def get_own_member(member):
    return member


def get_own_tenant(member):
    return member.tenant


def create_session(member):
    return SessionToken.objects.create(member=member, digest=uuid4().hex)


ACCESS_RULES = [
    AccessRule("GET", "/tenants/resolve", PUBLIC),
    AccessRule("GET", "/tenants/domain-check", PUBLIC),
    AccessRule("GET", "/tenants/{code}/logo", PUBLIC),
    AccessRule("POST", "/auth/login", PUBLIC),
    AccessRule("POST", "/auth/reset", PUBLIC),
    AccessRule("POST", "/auth/reset/confirm", PUBLIC),
    AccessRule("POST", "/auth/invitation", PUBLIC),
    AccessRule("POST", "/auth/invitation/accept", PUBLIC),
    AccessRule("POST", "/auth/logout", ALL_ROLES),
    AccessRule("GET", "/me", ALL_ROLES),
    AccessRule("PATCH", "/me", ALL_ROLES),
    AccessRule("POST", "/me/password", ALL_ROLES),
    AccessRule("GET", "/me/companies", ALL_ROLES, get_own_tenant),
    AccessRule("GET", "/me/devices", ALL_ROLES, create_session),
    AccessRule("DELETE", "/me/devices/{id}", ALL_ROLES, create_session),
    AccessRule("PATCH", "/company", ADMIN_ONLY),
    AccessRule("GET", "/company/setup", ADMIN_ONLY),
    AccessRule("PUT", "/company/logo", ADMIN_ONLY),
    AccessRule("DELETE", "/company/logo", ADMIN_ONLY),
    AccessRule("GET", "/members", ALL_ROLES, get_own_member),
    AccessRule("POST", "/members", ADMIN_ONLY),
    AccessRule("GET", "/members/{id}", ALL_ROLES, get_own_member),
    AccessRule("PATCH", "/members/{id}", ADMIN_ONLY, get_own_member),
    AccessRule("POST", "/members/{id}/resend-invitation", ADMIN_ONLY, get_own_member),
    AccessRule("POST", "/members/{id}/revoke-invitation", ADMIN_ONLY, get_own_member),
    AccessRule("GET", "/members/{id}/rates", ADMIN_ONLY, get_own_member),
    AccessRule("GET", "/members/{id}/rate-preview", ADMIN_ONLY, get_own_member),
    AccessRule("GET", "/members/{id}/history", ALL_ROLES, get_own_member),
    AccessRule("GET", "/members/{id}/deactivation-preview", ADMIN_ONLY, get_own_member),
]
