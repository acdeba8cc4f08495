from collections.abc import Callable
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
from prumo.core.validation import validate_period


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
    validate_period(contract.start_date, contract.end_date, field="end_date")
    validate_unique_code(contract, contract.code)
    return create_record(actor=actor, record=contract)


def reset_budget_alerts(contract: Contract) -> None:
    """Re-arm the thresholds that a new budget no longer reaches, and notify a newly reached one."""
    contract.notified_percent = min(contract.notified_percent, get_reached_percent(contract))
    notify_budget_reached(contract)
    contract.save(update_fields=["notified_percent"])


def update_contract(
    *,
    actor: Membership,
    contract: Contract,
    on_piece_rate_change: Callable[[Membership, Contract], None],
    **values: Any,
) -> Contract:
    """`on_piece_rate_change` is a parameter because time entries belong to a later app."""
    lock_contract(contract)
    validate_period(
        values.get("start_date", contract.start_date),
        values.get("end_date", contract.end_date),
        field="end_date",
    )
    validate_unique_code(contract, values.get("code", ""))
    previous_budgets = (contract.budget_hours, contract.budget_amount)
    previous_piece_rate = contract.piece_rate
    update_record(actor=actor, record=contract, values=values)
    if (contract.budget_hours, contract.budget_amount) != previous_budgets:
        reset_budget_alerts(contract)
    if contract.piece_rate != previous_piece_rate:
        on_piece_rate_change(actor, contract)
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
