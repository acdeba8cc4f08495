from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from prumo.accounts.services.invitations import issue_invitation
from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.locks import lock_key
from prumo.core.models import Membership, Tenant
from prumo.core.roles import Role
from prumo.core.tenancy import tenant_transaction


def validate_domain_is_unused(tenant: Tenant, domain: str | None) -> None:
    if domain is None:
        return
    lock_key(f"domain:{domain}")
    if Tenant.objects.filter(domain=domain).exclude(id=tenant.id).exists():
        message = _("Another company uses this domain. If it is yours, contact Prumo support.")
        raise RuleError("duplicate_domain", message, field="domain")


def create_tenant(*, admin_name: str, admin_email: str, **values: Any) -> Tenant:
    tenant = Tenant(**values)
    with tenant_transaction(tenant.id):
        validate_domain_is_unused(tenant, tenant.domain)
        create_record(actor=None, record=tenant)
        admin = Membership(tenant=tenant, name=admin_name, email=admin_email, role=Role.ADMIN)
        create_record(actor=None, record=admin, action="invited")
        issue_invitation(admin)
    return tenant


def update_tenant(*, actor: Membership, **values: Any) -> Tenant:
    validate_domain_is_unused(actor.tenant, values.get("domain"))
    return update_record(actor=actor, record=actor.tenant, values=values)


@transaction.atomic
def release_domain(*, holder: Tenant, new_holder: Tenant | None = None) -> None:
    """Take the domain from `holder`, and give it to `new_holder` in the same transaction."""
    domain = holder.domain
    lock_key(f"domain:{domain}")
    with tenant_transaction(holder.id):
        update_record(actor=None, record=holder, values={"domain": None})
    if new_holder:
        with tenant_transaction(new_holder.id):
            update_record(actor=None, record=new_holder, values={"domain": domain})
