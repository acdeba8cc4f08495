from decimal import Decimal

import pytest

from prumo.core.tests.client import create_client
from prumo.notifications.models import Notification
from prumo.warehouse.tests.factories import StockItemFactory

BODY = {"sku": "DJ-63", "name": "Disjuntor 63 A", "unit": "un", "min_level": "2"}


def test_new_item_has_nothing_on_hand(admin):
    body = create_client(admin).post("/stock-items", {**BODY, "on_hand": "9"}).json()

    assert body["on_hand"] == "0.00"


def test_create_rejects_a_sku_that_differs_only_in_case(admin):
    StockItemFactory(tenant=admin.tenant, sku="dj-63")

    body = create_client(admin).post("/stock-items", BODY).json()

    assert (body["code"], list(body["fields"])) == ("duplicate_sku", ["sku"])


def test_update_accepts_the_items_own_sku(admin):
    item = StockItemFactory(tenant=admin.tenant, sku="DJ-63")

    assert create_client(admin).patch(f"/stock-items/{item.id}", BODY).status_code == 200


@pytest.mark.parametrize(("min_level", "expected_count"), [("5", 1), ("4", 0), ("1", 0)])
def test_minimum_raised_to_the_quantity_alerts_the_admin(admin, min_level, expected_count):
    item = StockItemFactory(tenant=admin.tenant, on_hand=Decimal(5), min_level=Decimal(2))

    create_client(admin).patch(f"/stock-items/{item.id}", {"min_level": min_level})

    assert Notification.objects.count() == expected_count


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("low=true", ["Cabo flexível"]),
        ("archived=false", ["Cabo flexível", "Fita"]),
        ("archived=true", ["Reator"]),
        ("search=FLEXIVEL", ["Cabo flexível"]),
        ("search=ft-1", ["Fita"]),
    ],
)
def test_list_filters(provider, query, expected_names):
    StockItemFactory(tenant=provider.tenant, name="Cabo flexível", on_hand=2, min_level=2)
    StockItemFactory(tenant=provider.tenant, name="Fita", sku="FT-1", on_hand=3, min_level=2)
    StockItemFactory(tenant=provider.tenant, name="Reator", archived=True)

    results = create_client(provider).get(f"/stock-items?{query}").json()["results"]

    assert [item["name"] for item in results] == expected_names


def test_summary_excludes_archived_items(admin):
    StockItemFactory(tenant=admin.tenant)
    item = StockItemFactory(tenant=admin.tenant)
    client = create_client(admin)
    client.post(f"/stock-items/{item.id}/archive")

    body = client.get("/stock-items/summary").json()

    assert (body["item_count"], body["low_count"]) == (1, 1)
