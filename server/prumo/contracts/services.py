import datetime
from typing import Any

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.contracts.consumption import get_reached_percent, notify_budget_reached
from prumo.contracts.models import Contract, ContractStatus
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import Audience, Role


def validate_period(start_date: datetime.date, end_date: datetime.date | None) -> None:
    if end_date and end_date < start_date:
        raise RuleError("invalid", _("The end date is before the start date."), field="end_date")


def validate_unique_code(contract: Contract, code: str) -> None:
    if not code:
        return
    lock_key(f"contract_code:{contract.tenant_id}")
    other_contracts = Contract.objects.filter(tenant_id=contract.tenant_id).exclude(id=contract.id)
    if other_contracts.filter(code__unaccent__iexact=code).exists():
        raise RuleError("duplicate_code", _("Another contract uses this code."), field="code")


def lock_contract(contract: Contract) -> None:
    contract.refresh_from_db(from_queryset=Contract.objects.select_for_update(no_key=True))


def create_contract(*, actor: Membership, **values: Any) -> Contract:
    contract = Contract(tenant_id=actor.tenant_id, **values)
    validate_period(contract.start_date, contract.end_date)
    validate_unique_code(contract, contract.code)
    return create_record(actor=actor, record=contract)


def update_contract(*, actor: Membership, contract: Contract, **values: Any) -> Contract:
    lock_contract(contract)
    validate_period(
        values.get("start_date", contract.start_date), values.get("end_date", contract.end_date)
    )
    validate_unique_code(contract, values.get("code", ""))
    previous_budgets = (contract.budget_hours, contract.budget_amount)
    update_record(actor=actor, record=contract, values=values)
    if previous_budgets != (contract.budget_hours, contract.budget_amount):
        # A raised budget re-arms the thresholds that are no longer reached.
        contract.notified_percent = min(contract.notified_percent, get_reached_percent(contract))
        notify_budget_reached(contract)
        contract.save(update_fields=["notified_percent"])
    return contract


def close_contract(*, actor: Membership, contract: Contract) -> Contract:
    closed_on = contract.closed_on or actor.tenant.get_today()
    values = {"status": ContractStatus.CLOSED, "closed_on": closed_on}
    update_record(actor=actor, record=contract, values=values, action="closed")
    # The contract's own audience no longer includes the providers, whose pickers still list it.
    publish_event(
        tenant_id=contract.tenant_id,
        entity=contract.entity,
        ids_by_audience={Audience(frozenset({Role.PROVIDER})): [contract.id]},
    )
    return contract


def reopen_contract(*, actor: Membership, contract: Contract) -> Contract:
    values = {"status": ContractStatus.OPEN, "closed_on": None}
    return update_record(actor=actor, record=contract, values=values, action="reopened")
