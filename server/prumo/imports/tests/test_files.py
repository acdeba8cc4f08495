import io

import pytest
from openpyxl import load_workbook

from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_csv_records, read_stream
from prumo.imports.tests.support import VALID_ROW, build_csv, read_sample

TEMPLATE_PATH = "/time-entries/imports/template"


def download_rejected_rows(client, result):
    return client.get(f"/time-entries/imports/{result['id']}/rejected-rows")


@pytest.mark.parametrize(("language", "delimiter"), [("en", ","), ("pt-BR", ";")])
def test_filled_csv_template_imports(importer, admin, language, delimiter):
    template = read_stream(create_client(admin, language).get(TEMPLATE_PATH, {"format": "csv"}))

    preview = importer.preview_file(template + VALID_ROW.replace(",", delimiter).encode())

    assert preview["valid_count"] == 1


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_filled_xlsx_template_imports(importer, admin, language):
    workbook = load_workbook(io.BytesIO(create_client(admin, language).get(TEMPLATE_PATH).content))
    workbook.active.append(VALID_ROW.split(","))
    buffer = io.BytesIO()
    workbook.save(buffer)

    assert importer.preview_file(buffer.getvalue())["valid_count"] == 1


def test_rejected_rows_file_gives_each_row_number_and_reason(importer):
    result = importer.import_file(build_csv(VALID_ROW, VALID_ROW.replace("ana@", "bia@")))

    [record] = read_csv_records(download_rejected_rows(importer.client, result))

    assert (record["Row"], record["Errors"]) == ("3", "Nobody on the team uses this email.")


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_corrected_rejected_rows_keep_their_meaning(importer, admin, language):
    data = read_sample("clockify.csv")
    result = importer.import_file(data.replace(b"ana@", b"anna@"))
    rejected_data = read_stream(download_rejected_rows(create_client(admin, language), result))

    preview = importer.preview_file(rejected_data.replace(b"anna@", b"ana@"))

    assert preview["rows"] == importer.preview_file(data)["rows"]
