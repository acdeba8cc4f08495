"""The running totals of a contract's approved work, and the budget alerts that they raise."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from prumo.contracts.models import Contract
from prumo.contracts.notification_templates import BUDGET_REACHED
from prumo.core.roles import ADMIN_ONLY
from prumo.notifications.services import notify_roles

ALERT_PERCENTS = (80, 100)


@dataclass
class Consumption:
    minutes: int = 0
    value: Decimal = Decimal(0)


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
