from uuid import uuid4

import pytest

from prumo.core.tests.client import create_client, run_concurrently
from prumo.notifications.models import Notification
from prumo.orders.models import RequestStatus, ServiceOrder
from prumo.orders.tests.factories import CustomerRequestFactory

BODY = {"customer": "Clínica Vida", "contact": "(11) 98765-4321", "description": "Sem gelar"}


@pytest.fixture
def customer_request(tenant):
    return CustomerRequestFactory(tenant=tenant, **BODY)


def post_verb(member, request, verb, **body):
    return create_client(member).post(f"/customer-requests/{request.id}/{verb}", body)


def test_new_request_notifies_the_staff(admin, staff):
    create_client(admin).post("/customer-requests", BODY)

    assert Notification.objects.get().member == staff


def test_convert_carries_the_fields_over(staff, customer_request):
    order = post_verb(staff, customer_request, "convert").json()

    assert {name: order[name] for name in BODY} == BODY


def test_convert_prefers_the_fields_of_the_body(staff, customer_request):
    order = post_verb(staff, customer_request, "convert", customer="Clínica Vida Sul").json()

    assert order["customer"] == "Clínica Vida Sul"


def test_converted_request_refers_to_its_order(staff, customer_request):
    order = post_verb(staff, customer_request, "convert").json()

    body = create_client(staff).get(f"/customer-requests/{customer_request.id}").json()

    assert (body["status"], body["order_id"], body["order_number"]) == ("converted", order["id"], 1)


def test_concurrent_conversions_have_one_winner(transactional_db, staff, customer_request):
    path = f"/customer-requests/{customer_request.id}/convert"
    clients = [create_client(staff) for _ in range(6)]

    responses = run_concurrently(
        [lambda client=client: client.post(path, {"client_id": uuid4()}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422, 422]
    assert ServiceOrder.objects.count() == 1


def test_retried_conversion_returns_the_first_order(staff, customer_request):
    client_id = uuid4()
    first_order = post_verb(staff, customer_request, "convert", client_id=client_id).json()

    response = post_verb(staff, customer_request, "convert", client_id=client_id)

    assert response.json()["id"] == first_order["id"]


def test_close_requires_a_reason(staff, customer_request):
    assert list(post_verb(staff, customer_request, "close").json()["fields"]) == ["reason"]


def test_closed_request_cannot_be_converted(staff, customer_request):
    post_verb(staff, customer_request, "close", reason="Fora da área")

    assert post_verb(staff, customer_request, "convert").json()["code"] == "request_closed"


@pytest.mark.parametrize("verb", ["close", "reopen"])
def test_converted_request_keeps_its_status(staff, customer_request, verb):
    post_verb(staff, customer_request, "convert")

    response = post_verb(staff, customer_request, verb, reason="Duplicado")

    assert response.json()["code"] == "request_converted"


def test_reopen_clears_the_reason(staff, customer_request):
    post_verb(staff, customer_request, "close", reason="Fora da área")

    body = post_verb(staff, customer_request, "reopen").json()

    assert (body["status"], body["close_reason"]) == ("new", "")


def test_summary_counts_only_new_requests(staff, customer_request):
    CustomerRequestFactory(tenant=staff.tenant, status=RequestStatus.CLOSED)

    assert create_client(staff).get("/customer-requests/summary").json() == {"new_count": 1}


@pytest.mark.parametrize("search", ["CLINICA", "98765"])
def test_search_matches_the_customer_or_the_contact(staff, search):
    CustomerRequestFactory(tenant=staff.tenant, customer="Clínica Vida", contact="(11) 98765-4321")
    CustomerRequestFactory(tenant=staff.tenant, customer="Escola Sol")

    results = create_client(staff).get("/customer-requests", {"search": search}).json()["results"]

    assert [request["customer"] for request in results] == ["Clínica Vida"]
