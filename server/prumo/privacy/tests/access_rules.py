from prumo.accounts.tests.access_rules import get_own_member
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.tests.access import AccessRule
from prumo.privacy.tests.factories import DeletionRequestFactory


def create_request(member):
    return DeletionRequestFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/me/data", ALL_ROLES),
    AccessRule("POST", "/me/data/grant", ALL_ROLES),
    AccessRule("GET", "/me/deletion-request", ALL_ROLES),
    AccessRule("POST", "/me/deletion-request", ALL_ROLES),
    AccessRule("POST", "/me/deletion-request/withdraw", ALL_ROLES),
    AccessRule("GET", "/deletion-requests", ADMIN_ONLY, create_request),
    AccessRule("GET", "/members/{id}/time-records", ADMIN_ONLY, get_own_member),
    AccessRule("GET", "/members/{id}/payment-records", ADMIN_ONLY, get_own_member),
    AccessRule("POST", "/members/{id}/anonymize", ADMIN_ONLY, get_own_member),
]
