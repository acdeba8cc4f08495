"""Stored records for generated requests, whose random ids would otherwise all be refused."""

import datetime
from decimal import Decimal

from prumo.contracts.tests.factories import ContractFactory
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.tests.factories import create_assigned_order
from prumo.timesheets.models import EntryStatus
from prumo.timesheets.tests.factories import TimeEntryFactory
from prumo.warehouse.tests.factories import StockItemFactory

UUID_LENGTH = 36


def create_references(provider):
    """Return a stored id for each name under which requests refer to a record."""
    tenant = provider.tenant
    contract = ContractFactory(tenant=tenant, piece_rate=Decimal("12.50"))
    entry_values = {"tenant": tenant, "member": provider, "contract": contract}
    TimeEntryFactory(**entry_values, date=datetime.date(2026, 3, 2), status=EntryStatus.APPROVED)
    records = {
        "id": TimeEntryFactory(**entry_values, date=datetime.date(2026, 3, 3)),
        "member_id": provider,
        "technician_ids": provider,
        "contract_id": contract,
        "order_id": create_assigned_order(provider, contract=contract),
        "location_id": LocationFactory(tenant=tenant),
        "item_id": StockItemFactory(tenant=tenant, on_hand=Decimal(10)),
    }
    return {name: str(record.id) for name, record in records.items()}


def replace_references(value, references, name=None):
    """Replace each generated UUID in `value` with the id that `references` has for its name."""
    match value:
        case dict():
            return {key: replace_references(item, references, key) for key, item in value.items()}
        case list():
            return [replace_references(item, references, name) for item in value]
        case str() if len(value) == UUID_LENGTH:
            return references.get(name, value)
        case _:
            return value
