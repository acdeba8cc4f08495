import datetime

import pytest

from prumo.assistant.answers import MAX_REFERENCE_COUNT
from prumo.core.tests.client import create_client
from prumo.orders.selectors import select_orders
from prumo.timesheets.tests.factories import TimeEntryFactory

pytestmark = pytest.mark.usefixtures("company")


def create_february_entries(member, **values):
    for day in range(1, MAX_REFERENCE_COUNT + 2):
        date = datetime.date(2026, 2, day)
        TimeEntryFactory(tenant=member.tenant, member=member, date=date, **values)


def get_list_filters(member, question):
    """Return the filters that are set on the answer's last reference."""
    answer = create_client(member).post("/assistant", {"text": question}).json()
    return {name: value for name, value in answer["refs"][-1]["filters"].items() if value}


def test_see_all_keeps_the_person_and_the_period(admin, provider):
    create_february_entries(provider)

    assert get_list_filters(admin, "quantas horas o Diego trabalhou em fevereiro?") == {
        "member_id": str(provider.id),
        "date_from": "2026-02-01",
        "date_to": "2026-02-28",
    }


@pytest.mark.parametrize(
    ("question", "status"),
    [("horas pendentes", "pending"), ("apontamentos rejeitados", "rejected")],
)
def test_see_all_keeps_the_status(admin, provider, question, status):
    create_february_entries(provider, status=status)

    assert get_list_filters(admin, question) == {"status": status}


def test_see_all_keeps_the_order(admin, provider):
    order = select_orders(provider).get()
    create_february_entries(provider, order=order)

    filters = get_list_filters(admin, f"horas pendentes da OS {order.number}")

    assert filters["order_id"] == str(order.id)


def test_ledger_reference_keeps_the_period(admin):
    assert get_list_filters(admin, "fluxo de caixa de fevereiro") == {
        "date_from": "2026-02-01",
        "date_to": "2026-02-28",
    }
