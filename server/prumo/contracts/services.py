import datetime
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.contracts.models import Contract, ContractStatus
from prumo.contracts.notification_templates import BUDGET_REACHED
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, Audience, Role
from prumo.notifications.services import notify_roles

ALERT_PERCENTS = (80, 100)


@dataclass
class Consumption:
    minutes: int = 0
    value: Decimal = Decimal(0)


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


def get_reached_percent(contract: Contract) -> int:
    progress_percent = contract.progress_percent or 0
    return max((percent for percent in ALERT_PERCENTS if percent <= progress_percent), default=0)


def notify_budget_reached(contract: Contract) -> None:
    """Raise `notified_percent` and notify the admins when a new threshold is reached."""
    reached_percent = get_reached_percent(contract)
    if reached_percent > contract.notified_percent:
        contract.notified_percent = reached_percent
        notify_roles(
            tenant_id=contract.tenant_id,
            roles=ADMIN_ONLY,
            template=BUDGET_REACHED,
            ref_id=contract.id,
            params={"percent": reached_percent, "customer": contract.customer},
        )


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


def add_contract_consumption(*, tenant_id: UUID, consumptions: Mapping[UUID, Consumption]) -> None:
    """Add approved work to each contract's totals. Reopened work is a negative consumption."""
    contracts = list(
        Contract.objects.filter(tenant_id=tenant_id, id__in=consumptions)
        .order_by("id")
        .select_for_update(no_key=True)
    )
    for contract in contracts:
        contract.consumed_minutes += consumptions[contract.id].minutes
        contract.consumed_value += consumptions[contract.id].value
        notify_budget_reached(contract)
    # An upsert on the primary key: `bulk_update` builds one CASE branch per row and column.
    Contract.objects.bulk_create(
        contracts,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["consumed_minutes", "consumed_value", "notified_percent"],
    )
