from prumo.contracts.tests.access_rules import create_contract
from prumo.core.roles import ADMIN_ONLY
from prumo.core.tests.access import AccessRule
from prumo.finance.tests.factories import InvoiceFactory, TransactionFactory


def create_transaction(member):
    return TransactionFactory(tenant=member.tenant)


def create_invoice(member):
    return InvoiceFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/transactions", ADMIN_ONLY, create_transaction),
    AccessRule("POST", "/transactions", ADMIN_ONLY),
    AccessRule("GET", "/transactions/totals", ADMIN_ONLY),
    AccessRule("GET", "/transactions/categories", ADMIN_ONLY),
    AccessRule("GET", "/transactions/{id}", ADMIN_ONLY, create_transaction),
    AccessRule("PATCH", "/transactions/{id}", ADMIN_ONLY, create_transaction),
    AccessRule("DELETE", "/transactions/{id}", ADMIN_ONLY, create_transaction),
    AccessRule("POST", "/transactions/{id}/pay", ADMIN_ONLY, create_transaction),
    AccessRule("GET", "/finance/balance", ADMIN_ONLY),
    AccessRule("GET", "/finance/settings", ADMIN_ONLY),
    AccessRule("PATCH", "/finance/settings", ADMIN_ONLY),
    AccessRule("GET", "/invoices", ADMIN_ONLY, create_invoice),
    AccessRule("POST", "/invoices", ADMIN_ONLY),
    AccessRule("POST", "/invoices/from-work", ADMIN_ONLY),
    AccessRule("GET", "/invoices/totals", ADMIN_ONLY),
    AccessRule("GET", "/invoices/{id}", ADMIN_ONLY, create_invoice),
    AccessRule("PATCH", "/invoices/{id}", ADMIN_ONLY, create_invoice),
    AccessRule("POST", "/invoices/{id}/issue", ADMIN_ONLY, create_invoice),
    AccessRule("POST", "/invoices/{id}/pay", ADMIN_ONLY, create_invoice),
    AccessRule("POST", "/invoices/{id}/undo-payment", ADMIN_ONLY, create_invoice),
    AccessRule("POST", "/invoices/{id}/cancel", ADMIN_ONLY, create_invoice),
    AccessRule("GET", "/invoices/{id}/pdf", ADMIN_ONLY, create_invoice),
    AccessRule("GET", "/invoices/{id}/pix", ADMIN_ONLY, create_invoice),
    AccessRule("GET", "/contracts/{id}/finance", ADMIN_ONLY, create_contract),
    AccessRule("GET", "/contracts/{id}/billable-work", ADMIN_ONLY, create_contract),
]
