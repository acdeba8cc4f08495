"""Fills the first test company with a month of work, through the same services as the API."""

import sys

from devtools.logins import LOGINS
from devtools.sample.company import create_sample_company
from devtools.sample.finance import add_finance
from devtools.sample.hours import add_hours
from devtools.sample.operations import add_operations
from prumo.contracts.models import Contract
from prumo.core.models import Tenant
from prumo.core.tenancy import tenant_transaction
from prumo.notifications.models import Notification

tenant = Tenant.objects.get(code=LOGINS[0]["tenant"])
with tenant_transaction(tenant.id):
    if Contract.objects.filter(tenant=tenant, code="AUR-01").exists():
        print(f"{tenant.name} already holds the sample data.")
        sys.exit()
    company = create_sample_company(tenant)
    add_hours(company, add_operations(company))
    add_finance(company)
    Notification.objects.filter(created_at__lt=company.get_instant(-2, 0)).update(read=True)
print(f"Added a month of sample work to {tenant.name}.")
