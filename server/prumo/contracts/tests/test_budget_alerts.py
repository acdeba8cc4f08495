from decimal import Decimal

import pytest

from prumo.contracts.consumption import Consumption, add_contract_consumption
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client
from prumo.notifications.models import Notification


@pytest.fixture
def contract(admin):
    return ContractFactory(tenant=admin.tenant, budget_amount=Decimal(1000), budget_hours=10)


def consume_budget(contract, value=0, minutes=0):
    consumptions = {contract.id: Consumption(minutes, Decimal(value))}
    add_contract_consumption(tenant_id=contract.tenant_id, consumptions=consumptions)


def list_notified_percents():
    return [row.params["percent"] for row in Notification.objects.order_by("created_at")]


def test_no_alert_below_80_percent(contract):
    consume_budget(contract, "799.99")

    assert list_notified_percents() == []


def test_each_threshold_alerts_once(contract):
    for value in (800, 100, 100, 100):
        consume_budget(contract, value)

    assert list_notified_percents() == [80, 100]


def test_hours_budget_also_alerts(contract):
    consume_budget(contract, minutes=480)

    assert list_notified_percents() == [80]


def test_reopening_and_approving_again_does_not_repeat_the_alert(contract):
    for value in (800, -800, 800):
        consume_budget(contract, value)

    assert list_notified_percents() == [80]


def test_raised_budget_alerts_again_at_its_own_threshold(admin, contract):
    consume_budget(contract, 800)
    create_client(admin).patch(f"/contracts/{contract.id}", {"budget_amount": "2000"})

    consume_budget(contract, 800)

    assert list_notified_percents() == [80, 80]
