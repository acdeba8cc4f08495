import datetime
import io
import zipfile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.utils.datetime import MAC_EPOCH

from prumo.core.errors import ApiError
from prumo.imports.parsing.dates import DateOrder
from prumo.imports.parsing.rows import parse_row
from prumo.imports.parsing.sheets import OLE_ENCRYPTED_STREAM_NAME, OLE_SIGNATURE
from prumo.imports.parsing.tables import read_table
from prumo.imports.tests.support import (
    HEADER,
    VALID_ROW,
    build_csv,
    build_daily_rows,
    build_workbook,
    read_sample,
)

TITLES = HEADER.split(",")
SAMPLE_NAMES = ["clean.csv", "excel-pt-br.csv", "clockify.csv", "time-cells.xlsx"]


def parse_file(data, **options):
    return [parse_row(row) for row in read_table(data, **options).rows]


def build_archive(contents_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def edit_first_sheet(data, old_xml, new_xml):
    with zipfile.ZipFile(io.BytesIO(data)) as archive:
        contents = {name: archive.read(name) for name in archive.namelist()}
    name = "xl/worksheets/sheet1.xml"
    assert old_xml in contents[name]
    return build_archive(contents | {name: contents[name].replace(old_xml, new_xml)})


def build_one_row_workbook(epoch=None, **values):
    row = dict(zip(TITLES, VALID_ROW.split(","), strict=True)) | values
    return build_workbook({"Horas": [TITLES, list(row.values())]}, epoch)


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16", "utf-16-le"])
def test_encoding_and_delimiter_are_detected(encoding, delimiter):
    text = f"{HEADER}\r\n{VALID_ROW}Manutenção".replace(",", delimiter)

    assert parse_file(text.encode(encoding))[0].contract_name == "Manutenção"


def test_rows_are_numbered_as_in_the_spreadsheet():
    rows = read_table(read_sample("excel-pt-br.csv")).rows

    assert [row["row_number"] for row in rows] == [4, 5, 7]


def test_totals_row_is_skipped_and_reported():
    table = read_table(build_csv(VALID_ROW, "Total,,,4:00,30,,"))

    assert (len(table.rows), table.skipped_row_numbers) == (1, [3])


def test_totals_row_labeled_in_an_extra_column_is_skipped():
    data = build_csv(f"Ana,{VALID_ROW}", "TOTAL,,,,4:00,30,,", header=f"Nome,{HEADER}")

    assert read_table(data).skipped_row_numbers == [3]


def test_date_order_can_be_overridden():
    data = build_csv("ana@example.com,03/04/2026,08:00,12:00,0,,")

    assert parse_file(data, date_order=DateOrder.MONTH_FIRST)[0].date == datetime.date(2026, 3, 4)


def test_header_gives_the_unit_of_the_break():
    header = HEADER.replace("break_min", "Intervalo (h)")
    data = build_csv("ana@example.com,2026-03-04,08:00,17:00,1.5,,", header=header)

    assert parse_file(data)[0].break_min == 90


def test_unquoted_decimal_comma_is_a_row_error():
    data = build_csv(f"{VALID_ROW},2,5", header=f"{HEADER},quantity")

    assert [error.code for error in parse_file(data)[0].errors] == ["extra_cells"]


@pytest.mark.parametrize(
    ("cell", "expected_notes"),
    [('"Troca, cabo" ', "Troca, cabo"), ('"Urgente" hoje', "Urgente hoje"), ('"A\nB"', "A\nB")],
)
def test_quoted_cell_is_read_as_a_spreadsheet_reads_it(cell, expected_notes):
    data = build_csv(f"{VALID_ROW},{cell}", VALID_ROW, header=f"{HEADER},notes")

    assert [row.notes for row in parse_file(data)] == [expected_notes, ""]


def test_unclosed_quote_does_not_swallow_rows_up_to_the_next_quote():
    data = build_csv(f'{VALID_ROW}"Aurora', VALID_ROW, f'{VALID_ROW}"Torre"')

    with pytest.raises(ApiError) as error:
        read_table(data)

    assert error.value.code == "unreadable_file"


def test_prefilled_rows_do_not_count_towards_the_row_limit():
    assert len(parse_file(build_csv(VALID_ROW, *[",,,,0,hourly,"] * 2_500))) == 1


def test_customer_column_stands_in_for_the_contract():
    data = build_csv(f"{VALID_ROW}Aurora", header=HEADER.replace("contract", "Cliente"))

    assert parse_file(data)[0].contract_name == "Aurora"


def test_toggl_export_uses_the_project_as_contract():
    header = (
        "\ufeffUser,Email,Client,Project,Task,Description,Billable,"
        "Start date,Start time,End date,End time,Duration,Tags"
    )
    line = "Ana,ana@example.com,C,Aurora,,Troca,Yes,2026-03-04,08:00:00,2026-03-04,12:00:00,4:00,"

    [row] = parse_file(build_csv(line, header=header))

    assert (row.contract_name, row.break_min, row.kind, row.errors) == ("Aurora", 0, None, [])


def test_kimai_entry_that_ends_before_its_start_ends_the_next_day():
    header = "Date,From,To,Duration,Name,User,E-mail,Customer,Project,Activity,Description,Type"
    line = "2026-03-04,22:00,02:00,4:00,Ana,ana,ana@example.com,C,Aurora,Plantão,,timesheet"

    [row] = parse_file(build_csv(line, header=header))

    assert (row.ends_next_day, row.errors) == (True, [])


def test_tracker_entry_of_several_days_is_a_row_error():
    data = read_sample("clockify.csv").replace(b"03/17/2026", b"03/19/2026")

    assert [error.code for error in parse_file(data)[1].errors] == ["invalid_end_date"]


@pytest.mark.parametrize("date_cell", [datetime.date(2026, 3, 4), 44623])
def test_workbook_with_the_1904_epoch_keeps_its_dates(date_cell):
    data = build_one_row_workbook(MAC_EPOCH, date=date_cell)

    assert parse_file(data)[0].date == datetime.date(2026, 3, 4)


def test_formula_gives_its_saved_result():
    data = edit_first_sheet(build_one_row_workbook(break_min="=15*2"), b"<v />", b"<v>30</v>")

    assert parse_file(data)[0].break_min == 30


def test_formula_without_a_saved_result_is_a_row_error():
    [row] = parse_file(build_one_row_workbook(break_min="=15*2"))

    assert [error.code for error in row.errors] == ["invalid_break_min"]


def test_wrong_sheet_dimension_hides_no_row():
    data = edit_first_sheet(build_one_row_workbook(), b'ref="A1:G2"', b'ref="A1:A1"')

    assert len(parse_file(data)) == 1


def test_row_limit_is_inclusive():
    assert len(read_table(build_csv(*build_daily_rows(2_000))).rows) == 2_000


@pytest.mark.parametrize(
    ("build_data", "expected_code"),
    [
        (lambda: b"", "empty_file"),
        (build_csv, "empty_file"),
        (lambda: build_csv(VALID_ROW, header="email,date,start,end"), "missing_columns"),
        (lambda: build_csv(VALID_ROW, header=f"{HEADER},date"), "repeated_column"),
        (lambda: build_csv(f'{VALID_ROW}"Aurora', VALID_ROW), "unreadable_file"),
        (lambda: OLE_SIGNATURE + bytes(500), "unsupported_format"),
        (lambda: OLE_SIGNATURE + OLE_ENCRYPTED_STREAM_NAME, "protected_file"),
        (lambda: read_sample("time-cells.xlsx")[:3_000], "unreadable_file"),
        (lambda: build_csv(*build_daily_rows(2_001)), "too_many_rows"),
        (lambda: bytes(5 * 1024 * 1024 + 1), "payload_too_large"),
        (lambda: build_archive({"sheet.xml": bytes(51 * 1024 * 1024)}), "payload_too_large"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_data, expected_code):
    with pytest.raises(ApiError) as error:
        read_table(build_data())

    assert error.value.code == expected_code


@st.composite
def damage_sample(draw):
    data = read_sample(draw(st.sampled_from(SAMPLE_NAMES)))
    start = draw(st.integers(0, len(data)))
    return data[:start] + draw(st.binary(max_size=8)) + data[start + draw(st.integers(0, 8)) :]


@st.composite
def fill_cells(draw):
    cell = st.text(max_size=12) | st.text("0123456789:/.,-h amp²٣", max_size=20)
    cells = draw(st.lists(cell.map(lambda text: text.replace('"', "")), min_size=9, max_size=9))
    line = ",".join(["ana@example.com", *(f'"{text}"' for text in cells)])
    return build_csv(line, header=f"{HEADER},quantity,ends_next_day,end date")


@settings(max_examples=400)
@given(data=st.binary() | damage_sample() | fill_cells())
def test_any_file_gives_complete_rows_or_a_message(data):
    try:
        rows = parse_file(data)
    except ApiError as error:
        messages = [error.message]
    else:
        incomplete_rows = [row for row in rows if None in (row.email, row.date, row.start, row.end)]
        messages = [row.errors and row.errors[0].message for row in incomplete_rows]

    assert all(messages)
