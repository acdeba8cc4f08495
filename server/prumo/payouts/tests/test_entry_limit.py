import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from prumo.core.tests.client import create_client
from prumo.finance import limits
from prumo.payouts.tests.support import MARCH, create_entry, put_settlement


@pytest.fixture(autouse=True)
def entries_past_the_limit(monkeypatch, provider):
    """Three entries, on 4, 5 and 6 March, with a limit of two."""
    monkeypatch.setattr(limits, "CHANGED_ENTRY_MAX_COUNT", 2)
    for day in (4, 5, 6):
        create_entry(provider, day)


def test_batch_past_the_limit_names_it(admin):
    response = create_client(admin).post("/payouts/batch", MARCH)

    assert response.json()["message"] == (
        "Up to 2 entries can be changed at a time. Choose a shorter period."
    )


def test_batch_at_the_limit_is_created(admin):
    response = create_client(admin).post("/payouts/batch", {**MARCH, "date_to": "2026-03-05"})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "send_request",
    [
        lambda admin: create_client(admin).post("/payouts/batch", MARCH),
        lambda admin: put_settlement(admin, paid_through="2026-03-31"),
    ],
    ids=["batch", "settlement"],
)
def test_refusal_takes_no_row_lock(admin, send_request):
    with CaptureQueriesContext(connection) as queries:
        send_request(admin)

    assert [query for query in queries if "FOR NO KEY UPDATE" in query["sql"]] == []


def test_settlement_past_the_limit_asks_for_an_earlier_date(admin):
    response = put_settlement(admin, paid_through="2026-03-31")

    assert "Choose an earlier date" in response.json()["message"]


def test_settlement_counts_an_entry_once_for_both_dates(admin):
    response = put_settlement(admin, paid_through="2026-03-05", billed_through="2026-03-05")

    assert response.status_code == 200


def test_settlement_does_not_count_entries_that_are_already_marked(admin):
    put_settlement(admin, paid_through="2026-03-05")

    assert put_settlement(admin, paid_through="2026-03-31").status_code == 200


def test_clearing_a_settlement_past_the_limit_asks_for_smaller_steps(admin):
    put_settlement(admin, paid_through="2026-03-05")
    put_settlement(admin, paid_through="2026-03-31")

    assert "Move the date back" in put_settlement(admin).json()["message"]
