import datetime
from decimal import Decimal

import pytest
from django.utils import translation

from prumo.core.formatting import format_currency, format_duration
from prumo.core.tests.client import create_client
from prumo.finance.tests.factories import InvoiceFactory
from prumo.orders.selectors import select_orders
from prumo.timesheets.tests.factories import TimeEntryFactory

pytestmark = pytest.mark.usefixtures("company")

EVERYONE = ("admin", "staff", "provider")
MANAGERS = ("admin", "staff")
ENTRY_SUMMARY = "/time-entries/summary?date_from=2026-03-01&date_to=2026-03-31"


def format_english_currency(amount):
    with translation.override("en"):
        return format_currency(Decimal(amount))


def count_results(body):
    return len(body["results"])


# Intent: the question, the roles that may ask it, an API path, and the phrase built from its body.
CASES = {
    "pending_hours": (
        "Which hours are pending?",
        EVERYONE,
        ENTRY_SUMMARY,
        lambda body: format_duration(body["pending"]["minutes"]),
    ),
    "worked_hours": (
        "How many hours were worked this month?",
        EVERYONE,
        ENTRY_SUMMARY,
        lambda body: f"{format_duration(body['approved']['minutes'])} approved",
    ),
    "earnings": (
        "What are the earnings this month?",
        EVERYONE,
        ENTRY_SUMMARY,
        lambda body: f"{format_english_currency(body['approved']['value'])} approved",
    ),
    "rejected_entries": (
        "Which entries were rejected?",
        EVERYONE,
        ENTRY_SUMMARY,
        lambda body: format_duration(body["rejected"]["minutes"]),
    ),
    "shifts": (
        "Which shifts are there today?",
        EVERYONE,
        "/shifts",
        lambda body: f"\n{count_results(body)} shift",
    ),
    "available_technicians": (
        "Who is free tomorrow?",
        MANAGERS,
        "/members?role=provider",
        lambda body: f"{count_results(body)} of {count_results(body)}",
    ),
    "service_orders": (
        "Which orders are open?",
        EVERYONE,
        "/service-orders",
        lambda body: f"found {count_results(body)} order",
    ),
    "customer_requests": (
        "Are there new customer requests?",
        MANAGERS,
        "/customer-requests",
        lambda body: f"\n{count_results(body)} request",
    ),
    "contract_progress": (
        "How is the Aurora contract going?",
        MANAGERS,
        "/contracts",
        lambda body: format_english_currency(body["results"][0]["consumed_value"]),
    ),
    "cash_flow": (
        "How is the cash flow?",
        ("admin",),
        "/transactions",
        lambda body: f"{format_english_currency(body['results'][0]['amount'])} came in",
    ),
    "invoices": (
        "Which invoices are open?",
        ("admin",),
        "/invoices",
        lambda body: f"worth {format_english_currency(body['results'][0]['amount'])}",
    ),
    "stock_level": (
        "Quantos disjuntores temos?",
        EVERYONE,
        "/stock-items",
        lambda body: f"{Decimal(body['results'][0]['on_hand']):.0f} un",
    ),
    "announcements": (
        "Any new announcements?",
        EVERYONE,
        "/announcements",
        lambda body: body["results"][0]["title"],
    ),
}
ALLOWED_PAIRS = [(intent, role) for intent, case in CASES.items() for role in case[1]]
FORBIDDEN_PAIRS = [
    (intent, role) for intent, case in CASES.items() for role in EVERYONE if role not in case[1]
]


@pytest.mark.parametrize(("intent", "role"), ALLOWED_PAIRS)
def test_answer_states_the_figure_that_the_api_gives_the_role(request, intent, role):
    question, _, path, build_phrase = CASES[intent]
    client = create_client(request.getfixturevalue(role))

    answer = client.post("/assistant", {"text": question}).json()

    assert (answer["intent"], answer["outcome"]) == (intent, "answered")
    assert build_phrase(client.get(path).json()) in answer["text"]


@pytest.mark.parametrize(("intent", "role"), FORBIDDEN_PAIRS)
def test_question_outside_the_role_is_declined(request, intent, role):
    client = create_client(request.getfixturevalue(role))

    answer = client.post("/assistant", {"text": CASES[intent][0]}).json()

    assert (answer["outcome"], answer["refs"]) == ("forbidden", [])
    assert "permission" in answer["text"]


@pytest.mark.parametrize("intent", CASES)
def test_provider_never_sees_a_colleague(provider, intent):
    response = create_client(provider).post("/assistant", {"text": CASES[intent][0]})

    assert "Ana Lima" not in response.content.decode()


def get_answer_text(member, question):
    return create_client(member).post("/assistant", {"text": question}).json()["text"]


def test_earnings_include_unpaid_work_of_earlier_months(provider):
    TimeEntryFactory(
        tenant=provider.tenant,
        member=provider,
        date=datetime.date(2026, 1, 5),
        status="approved",
        value=Decimal(1000),
    )

    text = get_answer_text(provider, "How much will I be paid?")

    assert f"over all months: {format_english_currency(1242)}" in text


def test_order_named_by_number_states_its_technicians(admin, provider):
    number = select_orders(provider).get().number

    assert "Assigned to: Diego Souza." in get_answer_text(admin, f"OS {number}")


def test_invoice_named_by_number_states_its_status(admin):
    InvoiceFactory(tenant=admin.tenant, number="2026-907", status="cancelled")

    assert get_answer_text(admin, "a fatura 907 foi paga?").endswith("It was canceled.")


def test_issued_invoices_are_filtered_by_issue_date(admin):
    InvoiceFactory(tenant=admin.tenant, status="issued", issued_on=datetime.date(2025, 6, 30))

    assert "Issued invoices: 1," in get_answer_text(admin, "faturas emitidas em junho")


def test_question_about_overdue_invoices_links_only_those(admin):
    invoice = InvoiceFactory(tenant=admin.tenant, status="issued", due_on=datetime.date(2026, 3, 3))

    answer = create_client(admin).post("/assistant", {"text": "faturas vencidas"}).json()

    assert [reference["id"] for reference in answer["refs"]] == [str(invoice.id)]
