from django.db.models import QuerySet

from prumo.contracts.models import Contract, ContractStatus
from prumo.core.models import Membership


def select_referable_contracts(actor: Membership) -> QuerySet[Contract]:
    """Includes closed contracts for every role: an entry may be dated before the closing."""
    return Contract.objects.filter(tenant_id=actor.tenant_id).order_by("customer", "id")


def select_contracts(actor: Membership) -> QuerySet[Contract]:
    contracts = select_referable_contracts(actor)
    return contracts if actor.is_manager else contracts.filter(status=ContractStatus.OPEN)
