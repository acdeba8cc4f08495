from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.tests.access import AccessRule
from prumo.finance.tests.factories import TransactionFactory
from prumo.payouts.tests.factories import PayoutFactory


def create_payout(member):
    payout = PayoutFactory(tenant=member.tenant, member=member)
    TransactionFactory(tenant=member.tenant, payout=payout, paid=False)
    return payout


ACCESS_RULES = [
    AccessRule("GET", "/payouts", ALL_ROLES, create_payout),
    AccessRule("POST", "/payouts", ADMIN_ONLY),
    AccessRule("POST", "/payouts/batch", ADMIN_ONLY),
    AccessRule("GET", "/payouts/owed", ALL_ROLES),
    AccessRule("GET", "/payouts/{id}", ALL_ROLES, create_payout),
    AccessRule("GET", "/payouts/{id}/entries", ALL_ROLES, create_payout),
    AccessRule("GET", "/payouts/{id}/pdf", ALL_ROLES, create_payout),
    AccessRule("GET", "/payouts/{id}/pix", ADMIN_ONLY, create_payout),
    AccessRule("POST", "/payouts/{id}/adjust", ADMIN_ONLY, create_payout),
    AccessRule("POST", "/payouts/{id}/pay", ADMIN_ONLY, create_payout),
    AccessRule("POST", "/payouts/{id}/undo-payment", ADMIN_ONLY, create_payout),
    AccessRule("POST", "/payouts/{id}/cancel", ADMIN_ONLY, create_payout),
    AccessRule("GET", "/me/pix-key", ALL_ROLES),
    AccessRule("PUT", "/me/pix-key", ALL_ROLES),
    AccessRule("GET", "/settlement", ADMIN_ONLY),
    AccessRule("PUT", "/settlement", ADMIN_ONLY),
]
