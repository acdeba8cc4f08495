import datetime
from decimal import Decimal

import pytest
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from prumo.core.tests.client import count_queries, create_client
from prumo.finance.selectors import calculate_balance
from prumo.finance.tests.factories import InvoiceFactory, TransactionFactory

MARCH = {"date_from": "2026-03-01", "date_to": "2026-03-31"}

transaction_values = st.fixed_dictionaries(
    {
        "type": st.sampled_from(["in", "out"]),
        "paid": st.booleans(),
        "amount": st.decimals("0.01", "999999999.99", places=2),
        "date": st.dates(datetime.date(2026, 2, 25), datetime.date(2026, 4, 5)),
    }
)


@pytest.fixture(autouse=True)
def _freeze_on_march_10(time_machine):
    time_machine.move_to("2026-03-10T12:00:00-03:00")


def fetch_days(admin, period=MARCH):
    days = create_client(admin).get("/finance/balance", period).json()["days"]
    return {day["date"]: day for day in days}


def test_balance_is_zero_on_every_day_without_data(admin):
    assert [day["balance"] for day in fetch_days(admin).values()] == ["0.00"] * 31


def test_balance_starts_from_the_opening_balance_and_earlier_months(admin):
    create_client(admin).patch("/finance/settings", {"opening_balance": "-500.00"})
    TransactionFactory(tenant=admin.tenant, date="2026-02-28", amount="100.00")

    assert fetch_days(admin)["2026-03-01"]["balance"] == "-400.00"


def test_unpaid_transaction_changes_only_the_forecast(admin):
    TransactionFactory(tenant=admin.tenant, date="2026-03-20", type="out", paid=False)

    day = fetch_days(admin)["2026-03-20"]

    assert (day["balance"], day["forecast"]) == ("0.00", "-100.00")


def test_open_invoice_enters_the_forecast_on_its_due_date(admin):
    InvoiceFactory(tenant=admin.tenant, status="issued", due_on="2026-03-20")

    days = fetch_days(admin)

    assert (days["2026-03-19"]["forecast"], days["2026-03-20"]["forecast"]) == ("0.00", "1000.00")


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_forecast_ignores_an_invoice_that_is_not_open(admin, status):
    InvoiceFactory(tenant=admin.tenant, status=status)

    assert fetch_days(admin)["2026-03-31"]["forecast"] == "0.00"


def test_open_invoice_amount_sums_the_invoices_of_the_forecast(admin):
    for due_on in ("2026-03-05", "2026-03-31", "2026-04-01"):
        InvoiceFactory(tenant=admin.tenant, status="issued", due_on=due_on)

    history = create_client(admin).get("/finance/balance", MARCH).json()

    assert history["open_invoice_amount"] == history["days"][-1]["forecast"] == "2000.00"


def test_overdue_amount_enters_the_forecast_from_today(admin):
    TransactionFactory(tenant=admin.tenant, date="2026-01-15", paid=False)

    days = fetch_days(admin)

    assert (days["2026-03-09"]["forecast"], days["2026-03-10"]["forecast"]) == (None, "100.00")


def test_balance_rejects_a_period_over_the_limit(admin):
    response = create_client(admin).get("/finance/balance", {**MARCH, "date_to": "2027-03-02"})

    assert "366" in response.json()["fields"]["date_to"][0]


def test_balance_selector_shows_nothing_to_staff(admin, staff):
    create_client(admin).patch("/finance/settings", {"opening_balance": "500.00"})
    TransactionFactory(tenant=admin.tenant)

    assert calculate_balance(staff, datetime.date(2026, 3, 31)) == 0


def test_balance_uses_a_fixed_number_of_queries(admin):
    client = create_client(admin)

    assert count_queries(lambda: client.get("/finance/balance", MARCH)) == 8


@settings(max_examples=15)
@given(st.lists(transaction_values, max_size=12))
def test_chart_totals_and_list_agree_to_the_cent(admin, generated_values):
    with transaction.atomic():
        for values in generated_values:
            TransactionFactory(tenant=admin.tenant, **values)
        client = create_client(admin)
        history = client.get("/finance/balance", MARCH).json()
        totals = client.get("/transactions/totals", MARCH).json()
        rows = client.get("/transactions", {**MARCH, "paid": "true"}).json()["results"]
        transaction.set_rollback(True)

    listed_net = sum(Decimal(row["amount"]) * (1 if row["type"] == "in" else -1) for row in rows)
    chart_net = Decimal(history["days"][-1]["balance"]) - Decimal(history["starting_balance"])
    assert history["totals"] == totals
    assert Decimal(totals["paid_net"]) == listed_net == chart_net
