from decimal import Decimal

import pytest

from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.orders.tests.factories import OrderFactory, create_assigned_order
from prumo.warehouse.models import StockMovement, StockRequestStatus
from prumo.warehouse.tests.factories import StockItemFactory, StockRequestFactory


@pytest.fixture
def stock_request(provider):
    """A pending request for 2 of the 10 units on hand."""
    order = create_assigned_order(provider)
    return StockRequestFactory(tenant=provider.tenant, member=provider, order=order)


def post_request(member, **body):
    item = StockItemFactory(tenant=member.tenant)
    return create_client(member).post("/stock-requests", {"item_id": item.id, "qty": "2", **body})


def post_verb(member, request, verb, **body):
    return create_client(member).post(f"/stock-requests/{request.id}/{verb}", body)


def test_new_request_notifies_the_managers(admin, staff, provider):
    post_request(provider)

    assert {row.member for row in Notification.objects.all()} == {admin, staff}


def test_request_rejects_an_order_of_another_technician(provider):
    response = post_request(provider, order_id=OrderFactory(tenant=provider.tenant).id)

    assert list(response.json()["fields"]) == ["order_id"]


def test_provider_lists_only_own_requests(provider, stock_request):
    StockRequestFactory(tenant=provider.tenant)

    results = create_client(provider).get("/stock-requests").json()["results"]

    assert [request["id"] for request in results] == [str(stock_request.id)]


def test_approval_withdraws_the_quantity_for_the_order(staff, stock_request):
    post_verb(staff, stock_request, "approve")

    movement = StockMovement.objects.get()
    assert (movement.order, movement.item.on_hand) == (stock_request.order, 8)


@pytest.mark.parametrize("verb", ["approve", "decline"])
def test_decision_notifies_the_requester(staff, provider, stock_request, verb):
    post_verb(staff, stock_request, verb)

    text = render_notification(Notification.objects.get(member=provider))

    assert text.body == "Disjuntor 63 A · 2 un · Júlia Prado"


def test_approval_beyond_the_stock_leaves_the_request_pending(staff):
    request = StockRequestFactory(tenant=staff.tenant, qty=Decimal(11))

    response = post_verb(staff, request, "approve")

    request.refresh_from_db()
    assert response.json()["code"] == "insufficient_stock"
    assert request.status == StockRequestStatus.PENDING


def test_concurrent_approvals_withdraw_once(transactional_db, staff, stock_request):
    path = f"/stock-requests/{stock_request.id}/approve"
    clients = [create_client(staff) for _ in range(4)]

    run_concurrently([lambda client=client: client.post(path) for client in clients])

    assert StockMovement.objects.count() == 1


def test_decline_stores_the_reason(staff, stock_request):
    body = post_verb(staff, stock_request, "decline", reason="Use o da van").json()

    assert (body["status"], body["decline_reason"]) == ("declined", "Use o da van")


def test_cancelled_request_cannot_be_approved(staff, provider, stock_request):
    post_verb(provider, stock_request, "cancel")

    assert post_verb(staff, stock_request, "approve").json()["code"] == "stock_request_decided"


def test_only_the_requester_cancels(staff, stock_request):
    assert post_verb(staff, stock_request, "cancel").status_code == 403


def test_list_query_count(staff, stock_request):
    StockRequestFactory.create_batch(4, tenant=staff.tenant)
    client = create_client(staff)

    assert count_queries(lambda: client.get("/stock-requests")) == 2
