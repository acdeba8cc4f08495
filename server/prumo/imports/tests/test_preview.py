import datetime

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import count_queries
from prumo.core.tests.factories import MemberFactory, TenantFactory
from prumo.imports.tests.support import (
    HEADER,
    VALID_ROW,
    build_csv,
    build_daily_rows,
    build_workbook,
    read_sample,
    upload_file,
)
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.factories import TimeEntryFactory

TWO_SHEETS = {
    "Março": [HEADER.split(","), VALID_ROW.split(",")],
    "Abril": [HEADER.split(","), VALID_ROW.replace("-03-", "-04-").split(",")],
}


def get_entry_values(preview, *names):
    return [tuple(row["entry"][name] for name in names) for row in preview["rows"]]


def get_error_codes(preview):
    return [[error["code"] for error in row["errors"]] for row in preview["rows"]]


@pytest.mark.parametrize("file_name", ["clean.csv", "excel-pt-br.csv", "time-cells.xlsx"])
def test_every_format_gives_the_same_entries(importer, file_name):
    preview = importer.preview_file(read_sample(file_name))

    assert get_entry_values(preview, "date", "kind", "value") == [
        ("2026-03-04", "hourly", "200.00"),
        ("2026-03-05", "daily", "300.00"),
        ("2026-03-16", "piecework", "31.25"),
    ]


def test_clockify_export_is_read_month_first_and_overnight(importer):
    preview = importer.preview_file(read_sample("clockify.csv"))

    assert get_entry_values(preview, "date", "end", "ends_next_day", "value") == [
        ("2026-03-04", "12:00", False, "200.00"),
        ("2026-03-16", "00:45", True, "137.50"),
    ]


def test_each_row_names_its_broken_rule(importer):
    preview = importer.preview_file(read_sample("row-errors.csv"))

    assert get_error_codes(preview) == [
        [],
        ["time_entry_overlap"],
        ["unknown_email"],
        ["invalid_date"],
        ["unknown_contract"],
        ["end_before_start"],
        ["quantity_missing"],
    ]


def test_row_lists_all_its_errors(importer):
    preview = importer.preview_file(build_csv("bia@example.com,2026-03-04,12:00,08:00,0,x,Torre"))

    assert get_error_codes(preview) == [
        ["invalid_kind", "unknown_email", "unknown_contract", "end_before_start"]
    ]


def test_overnight_row_names_the_column_to_fill(importer):
    preview = importer.preview_file(build_csv("ana@example.com,2026-03-04,22:00,02:00,0,,"))

    assert "“Ends next day”" in preview["rows"][0]["errors"][0]["message"]


def test_preview_stores_nothing(importer):
    importer.preview_file(read_sample("clean.csv"))

    assert not TimeEntry.objects.exists()


def test_member_of_another_tenant_is_unknown(importer):
    MemberFactory(tenant=TenantFactory(), email="bia@example.com")

    preview = importer.preview_file(build_csv(VALID_ROW.replace("ana@", "bia@")))

    assert get_error_codes(preview) == [["unknown_email"]]


def test_contract_matches_by_code(importer, tenant):
    contract = ContractFactory(tenant=tenant, code="CT-7")

    preview = importer.preview_file(build_csv(f"{VALID_ROW}ct-7"))

    assert get_entry_values(preview, "contract_id") == [(str(contract.id),)]


def test_customer_with_two_contracts_is_ambiguous(importer, tenant, contract):
    ContractFactory(tenant=tenant, customer=contract.customer)

    preview = importer.preview_file(build_csv(VALID_ROW + contract.customer))

    assert get_error_codes(preview) == [["ambiguous_contract"]]


def test_row_repeated_in_the_file_is_a_duplicate(importer):
    preview = importer.preview_file(build_csv(VALID_ROW, VALID_ROW))

    assert [row["status"] for row in preview["rows"]] == ["valid", "duplicate"]


def test_row_equal_to_an_entry_logged_in_the_app_is_a_duplicate(importer, tenant, member):
    TimeEntryFactory(tenant=tenant, member=member)

    assert importer.preview_file(build_csv(VALID_ROW))["duplicate_count"] == 1


def test_row_that_overlaps_a_stored_entry_is_an_error(importer, tenant, member):
    TimeEntryFactory(tenant=tenant, member=member, start=datetime.time(9))

    assert get_error_codes(importer.preview_file(build_csv(VALID_ROW))) == [["time_entry_overlap"]]


def test_preview_reads_the_chosen_sheet_and_lists_the_others(importer):
    preview = importer.preview_file(build_workbook(TWO_SHEETS), sheet="Abril")

    assert preview["sheets"] == ["Março", "Abril"]
    assert get_entry_values(preview, "date") == [("2026-04-04",)]


def test_import_requires_a_choice_between_sheets(importer):
    response = upload_file(importer.client, build_workbook(TWO_SHEETS))

    assert response.json()["code"] == "sheet_required"


def test_refusal_names_the_missing_columns(importer):
    error = importer.preview_file(build_csv(VALID_ROW, header="email,date,start,end,kind"))

    assert "Break (min), Contract" in error["message"]


def test_query_count_does_not_grow_with_the_rows(importer):
    def count_preview_queries(row_count):
        return count_queries(lambda: importer.preview_file(build_csv(*build_daily_rows(row_count))))

    assert count_preview_queries(200) == count_preview_queries(2)
