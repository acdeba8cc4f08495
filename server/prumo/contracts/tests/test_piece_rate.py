from decimal import Decimal

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client
from prumo.timesheets.tests.factories import TimeEntryFactory


@pytest.fixture
def contract(tenant):
    return ContractFactory(tenant=tenant, piece_rate=Decimal("12.50"))


def create_piecework(contract, status):
    return TimeEntryFactory(
        tenant=contract.tenant,
        contract=contract,
        status=status,
        kind="piecework",
        kind_is_automatic=False,
        quantity=Decimal(4),
        rate=Decimal("12.50"),
        value=Decimal("50.00"),
    )


@pytest.mark.parametrize(("status", "expected_value"), [("pending", 80), ("approved", 50)])
def test_new_piece_rate_reprices_only_pending_entries(admin, contract, status, expected_value):
    entry = create_piecework(contract, status)

    create_client(admin).patch(f"/contracts/{contract.id}", {"piece_rate": "20.00"})

    entry.refresh_from_db()
    assert entry.value == expected_value


def test_unchanged_piece_rate_leaves_an_entry_priced_at_an_earlier_rate(admin, tenant):
    contract = ContractFactory(tenant=tenant, piece_rate=Decimal("20.00"))
    entry = create_piecework(contract, "pending")

    create_client(admin).patch(f"/contracts/{contract.id}", {"piece_rate": "20.00"})

    entry.refresh_from_db()
    assert entry.value == 50


def test_preview_counts_the_pending_entries(admin, contract):
    create_piecework(contract, "pending")
    create_piecework(contract, "approved")

    response = create_client(admin).get(f"/contracts/{contract.id}/repricing-preview")

    assert response.json() == {"entry_count": 1}


def test_piece_rate_in_use_cannot_be_removed(admin, contract):
    create_piecework(contract, "pending")

    response = create_client(admin).patch(f"/contracts/{contract.id}", {"piece_rate": None})

    contract.refresh_from_db()
    assert (response.json()["code"], contract.piece_rate) == ("piece_rate_in_use", Decimal("12.50"))
