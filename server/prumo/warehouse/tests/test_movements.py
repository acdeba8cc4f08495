from decimal import Decimal
from uuid import uuid4

import pytest
from django.db.models import Sum
from django.utils import translation
from hypothesis import given, settings
from hypothesis import strategies as st

from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.orders.tests.factories import OrderFactory, create_assigned_order
from prumo.warehouse.models import MovementType, StockMovement
from prumo.warehouse.tests.factories import StockItemFactory, StockMovementFactory


@pytest.fixture
def item(tenant):
    return StockItemFactory(tenant=tenant, on_hand=Decimal(2), min_level=Decimal(2))


def post_movement(member, item, movement_type, qty, **body):
    body = {"item_id": item.id, "type": movement_type, "qty": qty, **body}
    response = create_client(member).post("/stock-movements", body)
    item.refresh_from_db()
    return response


@pytest.mark.parametrize(
    ("movement_type", "qty", "expected_difference", "expected_on_hand"),
    [
        ("in", "0.5", "0.50", "2.50"),
        ("out", "2", "-2.00", "0.00"),
        ("adjust", "7", "5.00", "7.00"),
        ("adjust", "0", "-2.00", "0.00"),
    ],
)
def test_movement_changes_the_quantity(
    staff, item, movement_type, qty, expected_difference, expected_on_hand
):
    body = post_movement(staff, item, movement_type, qty).json()

    assert (body["difference"], str(item.on_hand)) == (expected_difference, expected_on_hand)


def test_overdraw_changes_nothing(staff, item):
    response = post_movement(staff, item, "out", "3")

    assert response.json()["code"] == "insufficient_stock"
    assert (item.on_hand, StockMovement.objects.count()) == (2, 0)


@pytest.mark.parametrize(
    ("movement_type", "qty"), [("in", "0"), ("out", "0"), ("adjust", "-1"), ("in", "999999999")]
)
def test_quantity_out_of_range_is_rejected(staff, item, movement_type, qty):
    assert list(post_movement(staff, item, movement_type, qty).json()["fields"]) == ["qty"]


def test_archived_item_takes_no_movement(staff):
    item = StockItemFactory(tenant=staff.tenant, archived=True)

    assert post_movement(staff, item, "in", "1").json()["code"] == "item_archived"


def test_retry_withdraws_once(staff, item):
    client_id = uuid4()
    post_movement(staff, item, "out", "2", client_id=client_id)

    response = post_movement(staff, item, "out", "2", client_id=client_id)

    assert (response.status_code, StockMovement.objects.count()) == (200, 1)


def test_concurrent_withdrawals_of_the_last_units_have_one_winner(transactional_db, staff, item):
    body = {"item_id": item.id, "type": "out", "qty": "2"}
    clients = [create_client(staff) for _ in range(6)]

    responses = run_concurrently(
        [lambda client=client: client.post("/stock-movements", body) for client in clients]
    )

    item.refresh_from_db()
    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422, 422]
    assert item.on_hand == 0


@settings(max_examples=15)
@given(
    st.lists(
        st.tuples(st.sampled_from(MovementType.values), st.decimals(0, 20, places=2)), max_size=6
    )
)
def test_differences_add_up_to_the_quantity_on_hand(staff, movements):
    item = StockItemFactory(tenant=staff.tenant)

    for movement_type, qty in movements:
        post_movement(staff, item, movement_type, qty)

    assert item.movements.aggregate(total=Sum("difference", default=0))["total"] == item.on_hand


def test_withdrawal_to_the_minimum_alerts_the_admin_who_made_it(admin, staff, item):
    post_movement(admin, item, "out", "1")

    alert = Notification.objects.get()
    assert (alert.member, alert.ref_id) == (admin, item.id)


def test_receipt_below_the_minimum_sends_no_alert(admin):
    item = StockItemFactory(tenant=admin.tenant, min_level=Decimal(5))

    post_movement(admin, item, "in", "1")

    assert not Notification.objects.exists()


def test_unread_alert_is_updated_instead_of_repeated(admin, item):
    post_movement(admin, item, "out", "1")
    post_movement(admin, item, "out", "0.5")

    with translation.override("pt-br"):
        text = render_notification(Notification.objects.get())

    assert text.body == "0,5 un em estoque. O mínimo é 2 un."


def test_read_alert_is_followed_by_a_new_one(admin, item):
    post_movement(admin, item, "out", "1")
    Notification.objects.update(read=True)

    post_movement(admin, item, "out", "1")

    assert Notification.objects.filter(read=False).count() == 1


def test_order_materials_are_withdrawals_less_returns(staff, provider, item):
    order = create_assigned_order(provider)
    post_movement(staff, item, "out", "2", order_id=order.id)
    post_movement(staff, item, "in", "0.5", order_id=order.id)

    activity = create_client(provider).get(f"/service-orders/{order.id}/activity").json()

    assert [material["qty"] for material in activity["materials"]] == ["1.50"]


def test_list_query_count(staff):
    StockMovementFactory.create_batch(
        5, tenant=staff.tenant, order=OrderFactory(tenant=staff.tenant)
    )
    client = create_client(staff)

    assert count_queries(lambda: client.get("/stock-movements")) == 2
