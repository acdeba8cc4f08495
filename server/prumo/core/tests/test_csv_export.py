import datetime
from decimal import Decimal

import pytest
from django.utils import translation

from prumo.core import csv_export
from prumo.core.csv_export import build_csv_response, escape_formula, unescape_formula
from prumo.core.models import Membership
from prumo.core.tests.downloads import read_stream
from prumo.core.tests.factories import MemberFactory

ROW = ['João; "Zé"', "=1+1", Decimal("1234.50"), datetime.date(2026, 3, 4), datetime.time(8), None]


def export_rows(rows, language):
    with translation.override(language):
        response = build_csv_response(file_name="a.csv", header=["A", "B"], rows=rows)
    return read_stream(response).decode()


def test_portuguese_file_has_bom_semicolons_and_decimal_commas(db):
    expected_text = '\ufeffA;B\r\n"João; ""Zé""";\'=1+1;1234,50;04/03/2026;08:00;\r\n'

    assert export_rows([ROW], "pt-br") == expected_text


def test_english_file_has_commas_decimal_points_and_iso_dates(db):
    expected_text = '\ufeffA,B\r\n"João; ""Zé""",\'=1+1,1234.50,2026-03-04,08:00,\r\n'

    assert export_rows([ROW], "en") == expected_text


def test_negative_amount_stays_a_number(db):
    assert export_rows([[Decimal("-5.00"), -5]], "en").endswith("\n-5.00,-5\r\n")


@pytest.mark.parametrize("text", ["=1+1", "+55 11", "- item", "@ana", "'quoted'", "plain"])
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text


def test_batches_yield_every_row_once_in_order(tenant, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    MemberFactory.create_batch(5, tenant=tenant, name="Ana Lima")
    members = Membership.objects.filter(tenant=tenant).order_by("name", "id")

    rows = csv_export.iterate_in_batches(tenant_id=tenant.id, queryset=members)

    assert list(rows) == list(members)
