from uuid import uuid4

from prumo.audit.models import AuditLog
from prumo.core.tests.client import count_queries, create_client
from prumo.notifications.models import Notification
from prumo.orders.models import OrderComment
from prumo.orders.tests.factories import OrderFactory, create_assigned_order

TEXT = "Falta um disjuntor de 63 A."


def post_comment(member, order, **body):
    return create_client(member).post(
        f"/service-orders/{order.id}/comments", {"text": TEXT, **body}
    )


def test_comment_appears_in_the_activity_with_its_author(staff, provider):
    order = create_assigned_order(provider)
    post_comment(provider, order)

    (comment,) = create_client(staff).get(f"/service-orders/{order.id}/activity").json()["comments"]

    assert (comment["member_name"], comment["text"]) == (provider.name, TEXT)


def test_comment_notifies_the_technician(staff, provider):
    post_comment(staff, create_assigned_order(provider, created_by=staff))

    assert Notification.objects.get().member == provider


def test_comment_text_stays_out_of_the_audit_log(provider):
    post_comment(provider, create_assigned_order(provider))

    assert "text" not in AuditLog.objects.get().after


def test_blank_comment_is_rejected(provider):
    response = post_comment(provider, create_assigned_order(provider), text="  ")

    assert list(response.json()["fields"]) == ["text"]


def test_provider_cannot_comment_on_an_order_of_another_technician(provider):
    assert post_comment(provider, OrderFactory(tenant=provider.tenant)).status_code == 404


def test_replay_returns_the_stored_comment_after_the_technician_was_removed(provider):
    order = create_assigned_order(provider)
    client_id = uuid4()
    post_comment(provider, order, client_id=client_id)
    order.assignments.all().delete()

    response = post_comment(provider, order, client_id=client_id)

    assert (response.status_code, OrderComment.objects.count()) == (200, 1)


def test_client_id_of_another_member_reveals_no_comment(staff, provider):
    order = OrderFactory(tenant=staff.tenant)
    client_id = uuid4()
    post_comment(staff, order, client_id=client_id)

    assert post_comment(provider, order, client_id=client_id).json()["code"] == "client_id_in_use"


def test_activity_query_count(provider):
    order = create_assigned_order(provider)
    for _ in range(3):
        post_comment(provider, order)
    client = create_client(provider)

    assert count_queries(lambda: client.get(f"/service-orders/{order.id}/activity")) == 8
