import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client


def list_all_ids(client, limit):
    ids, cursor = [], ""
    while cursor is not None:
        page = client.get("/contracts", {"limit": limit, "cursor": cursor}).json()
        ids += [row["id"] for row in page["results"]]
        cursor = page["next_cursor"]
    return ids


@pytest.mark.parametrize("limit", [1, 3, 7, 200])
def test_pages_hold_every_row_once_when_sort_values_repeat(admin, limit):
    contracts = ContractFactory.create_batch(7, tenant=admin.tenant, customer="Aurora")

    ids = list_all_ids(create_client(admin), limit)

    assert ids == sorted(str(contract.id) for contract in contracts)


def test_page_size_over_the_limit_is_refused_with_the_limit(admin):
    response = create_client(admin).get("/contracts?limit=201")

    assert "200" in response.json()["fields"]["limit"][0]


def test_altered_cursor_is_refused(admin):
    assert create_client(admin).get("/contracts?cursor=abc").status_code == 422
