import json
from pathlib import Path

import pytest

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.contracts.tests.factories import ContractFactory
from prumo.timesheets.tests.client import create_entry

# The app's tests/timesheets/timeEntryValue.test.ts runs the same table.
TABLE = json.loads((Path(__file__).parent / "value_cases.json").read_text())


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_entry_value(tenant, case):
    rates = TABLE["default_rates"] | case.get("rates", {})
    member = MemberRateFactory(
        tenant=tenant, hourly_rate=rates["hourly"], daily_rate=rates["daily"]
    ).member
    contract = ContractFactory(tenant=tenant, piece_rate=rates["piece"])
    if case.get("has_other_daily"):
        create_entry(member, start="00:00", end="06:00")

    entry = create_entry(member, contract_id=contract.id, **case["entry"])

    assert {name: entry[name] for name in case["expected"]} == case["expected"]
