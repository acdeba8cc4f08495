import datetime
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory, TenantFactory
from prumo.locations.tests.factories import LocationFactory
from prumo.notifications.models import Notification
from prumo.orders.models import OrderStatus, ServiceOrder
from prumo.orders.tests.factories import AssignmentFactory, OrderFactory, create_assigned_order
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.timesheets.models import EntryStatus
from prumo.timesheets.tests.factories import TimeEntryFactory

BODY = {"customer": "Condomínio Aurora"}


def list_customers(member, query=""):
    results = create_client(member).get(f"/service-orders?{query}").json()["results"]
    return [order["customer"] for order in results]


def set_technicians(member, order, technicians):
    body = {"technician_ids": [technician.id for technician in technicians]}
    return create_client(member).patch(f"/service-orders/{order.id}", body)


def get_activity(member, order):
    return create_client(member).get(f"/service-orders/{order.id}/activity").json()


def test_concurrent_creates_get_consecutive_numbers(transactional_db, staff):
    clients = [create_client(staff) for _ in range(5)]

    responses = run_concurrently(
        [lambda client=client: client.post("/service-orders", BODY) for client in clients]
    )

    assert sorted(response.json()["number"] for response in responses) == [1, 2, 3, 4, 5]


def test_repeated_client_id_creates_one_order(staff):
    body = {**BODY, "client_id": uuid4()}

    status_codes = [create_client(staff).post("/service-orders", body).status_code for _ in "ab"]

    assert (status_codes, ServiceOrder.objects.count()) == ([201, 200], 1)


def test_create_rejects_an_inactive_technician(staff):
    technician = MemberFactory(tenant=staff.tenant, active=False)

    response = create_client(staff).post(
        "/service-orders", {**BODY, "technician_ids": [technician.id]}
    )

    assert (response.json()["code"], ServiceOrder.objects.count()) == ("member_inactive", 0)


def test_create_rejects_a_technician_of_another_tenant(staff):
    technician = MemberFactory(tenant=TenantFactory())

    response = create_client(staff).post(
        "/service-orders", {**BODY, "technician_ids": [technician.id]}
    )

    assert list(response.json()["fields"]) == ["technician_ids"]


def test_update_keeps_an_already_assigned_inactive_technician(staff):
    technician = MemberFactory(tenant=staff.tenant, active=False)

    response = set_technicians(staff, create_assigned_order(technician), [technician])

    assert response.status_code == 200


def test_update_without_technician_ids_keeps_the_technicians(staff, provider):
    order = create_assigned_order(provider)

    body = create_client(staff).patch(f"/service-orders/{order.id}", BODY).json()

    assert body["technicians"] == [{"id": str(provider.id), "name": provider.name}]


def test_assignment_notifies_only_the_added_technician(staff, provider):
    colleague = MemberFactory(tenant=staff.tenant)

    set_technicians(staff, create_assigned_order(provider), [provider, colleague])

    notification = Notification.objects.get()
    assert (notification.member, notification.template) == (colleague, "order_assigned")


def test_removed_technician_gets_a_live_event(staff, provider):
    order = create_assigned_order(provider)

    with patch("prumo.orders.services.technicians.publish_event") as publish_event:
        set_technicians(staff, order, [])

    (audience,) = publish_event.call_args.kwargs["ids_by_audience"]
    assert audience.member_ids == {provider.id}


def test_technician_with_a_future_shift_cannot_be_removed(staff, provider):
    order = create_assigned_order(provider)
    starts_at = timezone.now() + datetime.timedelta(days=1)
    ShiftFactory(tenant=staff.tenant, order=order, member=provider, starts_at=starts_at)

    assert set_technicians(staff, order, []).json()["code"] == "technician_has_shifts"


def test_provider_lists_only_assigned_orders(provider):
    create_assigned_order(provider, customer="Torre Sul")
    OrderFactory(tenant=provider.tenant)

    assert list_customers(provider) == ["Torre Sul"]


@pytest.mark.parametrize(
    ("query", "expected_customers"),
    [
        ("open=true", ["Clínica Vida", "Torre Sul"]),
        ("open=false", ["Escola Sol"]),
        ("unassigned=true", ["Clínica Vida"]),
        ("status=scheduled", ["Torre Sul"]),
        ("member_id={member_id}", ["Torre Sul"]),
        ("search=CLINICA", ["Clínica Vida"]),
        ("search=vída clí", ["Clínica Vida"]),
        ("search=%25", []),
        ("search=OS 3", ["Escola Sol"]),
    ],
)
def test_list_filters(staff, provider, query, expected_customers):
    create_assigned_order(provider, number=1, customer="Torre Sul", status=OrderStatus.SCHEDULED)
    OrderFactory(tenant=staff.tenant, number=2, customer="Clínica Vida")
    OrderFactory(tenant=staff.tenant, number=3, customer="Escola Sol", status=OrderStatus.DONE)

    assert list_customers(staff, query.format(member_id=provider.id)) == expected_customers


def test_summary_counts_only_open_orders(staff, provider):
    create_assigned_order(provider, status=OrderStatus.IN_PROGRESS)
    OrderFactory(tenant=staff.tenant)
    OrderFactory(tenant=staff.tenant, status=OrderStatus.DONE)

    assert create_client(staff).get("/service-orders/summary").json() == {
        "open_count": 2,
        "new_count": 1,
        "scheduled_count": 0,
        "in_progress_count": 1,
        "unassigned_count": 1,
    }


def test_provider_sees_only_the_names_of_colleagues(provider):
    order = create_assigned_order(provider)
    AssignmentFactory(tenant=provider.tenant, order=order, member__name="Ana Lima")

    colleague = create_client(provider).get(f"/service-orders/{order.id}").json()["technicians"][0]

    assert (colleague["name"], set(colleague)) == ("Ana Lima", {"id", "name"})


def test_provider_sees_only_own_logged_minutes(staff, provider):
    order = create_assigned_order(provider)
    TimeEntryFactory(tenant=staff.tenant, order=order, member=provider)
    TimeEntryFactory(tenant=staff.tenant, order=order)

    minutes = [get_activity(member, order)["logged_minutes"] for member in (provider, staff)]

    assert minutes == [240, 480]


def test_logged_minutes_exclude_rejected_entries(staff):
    order = OrderFactory(tenant=staff.tenant)
    TimeEntryFactory(tenant=staff.tenant, order=order, status=EntryStatus.REJECTED)

    assert get_activity(staff, order)["logged_minutes"] == 0


def test_list_query_count(staff, provider):
    for _ in range(5):
        create_assigned_order(provider, location=LocationFactory(tenant=staff.tenant))
    client = create_client(staff)

    assert count_queries(lambda: client.get("/service-orders")) == 3
