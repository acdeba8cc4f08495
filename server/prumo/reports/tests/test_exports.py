import datetime
from decimal import Decimal

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_stream
from prumo.core.tests.factories import MemberFactory
from prumo.finance.tests.factories import TransactionFactory
from prumo.imports.tests.support import upload_file
from prumo.payouts.tests.factories import PayoutFactory
from prumo.reports.tests.support import get_export_records, get_march_date, request_export
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.factories import TimeEntryFactory
from prumo.warehouse.tests.factories import StockMovementFactory

IMPORTED_FIELDS = ("date", "start", "end", "ends_next_day", "break_min", "kind", "notes", "value")


@pytest.fixture
def varied_entries(tenant, provider):
    contract = ContractFactory(tenant=tenant, code="CT-7", piece_rate=Decimal("12.50"))
    ContractFactory(tenant=tenant, customer=contract.customer)
    night = {"start": datetime.time(22), "end": datetime.time(2, 30), "ends_next_day": True}
    for day, values in enumerate(
        [
            {"notes": '=1+1\n"Zé"; ok'},
            {"kind": "daily", "quantity": 1, "value": 300},
            {"kind": "piecework", "quantity": 1234.5, "value": 15431.25, "contract": contract},
            {**night, "break_min": 30},
        ],
        start=1,
    ):
        TimeEntryFactory(tenant=tenant, member=provider, date=get_march_date(day), **values)


def preview_file(admin, data):
    return upload_file(create_client(admin), data, dry_run="true").json()


def test_portuguese_export_keeps_text_and_amounts_as_typed(tenant, admin):
    member = MemberFactory(tenant=tenant, name='João; "Zé"', email="ze@example.com")
    TimeEntryFactory(tenant=tenant, member=member, notes="=1+1", value=Decimal("1234.50"))

    lines = read_stream(request_export(admin, "time-entries", "pt-BR")).decode().splitlines()

    assert lines[0].startswith("\ufeffData;Pessoa;E-mail;")
    assert lines[1] == (
        '04/03/2026;"João; ""Zé""";ze@example.com;08:00;12:00;Não;0;4,00;Por hora;;'
        "50,00;1234,50;Pendente;;;;'=1+1"
    )


def test_provider_exports_only_their_own_entries(tenant, provider):
    TimeEntryFactory(tenant=tenant, member=provider)
    TimeEntryFactory(tenant=tenant)

    records = get_export_records(provider, "time-entries")

    assert [record["Person"] for record in records] == [provider.name]


def test_staff_export_hides_the_emails_of_colleagues(tenant, staff):
    TimeEntryFactory(tenant=tenant)

    assert [record["Email"] for record in get_export_records(staff, "time-entries")] == [""]


def test_cash_flow_export_names_the_payee_of_a_payout(tenant, admin, provider):
    payout = PayoutFactory(tenant=tenant, member=provider)
    TransactionFactory(tenant=tenant, type="out", payout=payout)

    [record] = get_export_records(admin, "cash-flow")

    assert record["Payee"] == provider.name


def test_stock_export_gives_local_times(tenant, admin):
    created_at = datetime.datetime(2026, 3, 5, 1, 30, tzinfo=datetime.UTC)
    StockMovementFactory(tenant=tenant, created_at=created_at)

    [record] = get_export_records(admin, "stock-movements")

    assert (record["Date"], record["Time"]) == ("2026-03-04", "22:30")


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_entry_export_imports_as_the_same_entries(
    admin, varied_entries, language, django_capture_on_commit_callbacks
):
    stored_values = TimeEntry.objects.order_by("date").values(*IMPORTED_FIELDS, "contract")
    expected_values = list(stored_values.all())
    data = read_stream(request_export(admin, "time-entries", language))
    TimeEntry.objects.all().delete()

    with django_capture_on_commit_callbacks(execute=True):
        upload_file(create_client(admin), data)

    assert list(stored_values.all()) == expected_values


def test_entry_export_holds_only_duplicates_for_its_own_company(admin, varied_entries):
    data = read_stream(request_export(admin, "time-entries"))

    assert preview_file(admin, data)["duplicate_count"] == 4
