import datetime
from decimal import Decimal

import pytest

from prumo.imports.parsing.cells import CellError, parse_break, parse_quantity, parse_time
from prumo.imports.parsing.dates import DateOrder, detect_date_order, find_date

EPOCH = datetime.date(1899, 12, 30)


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-04",
        "2026/3/4",
        "20260304",
        "2026-03-04T08:00:00",
        "04/03/2026",
        "4/3/26",
        "04.03.2026",
        "04-mar-26",
        "04/03/2026 00:00",
        "quarta-feira, 4 de março de 2026",
        "March 4th, 2026",
        "Wed, 4 Mar 2026",
        "46085",
    ],
)
def test_date_spellings_give_the_same_day(text):
    assert find_date(text, DateOrder.DAY_FIRST, EPOCH) == datetime.date(2026, 3, 4)


@pytest.mark.parametrize("text", ["31/02/2026", "04/03", "04/03/1926", "ontem", "1/2/3/4"])
def test_impossible_or_incomplete_date_is_not_read(text):
    assert find_date(text, DateOrder.DAY_FIRST, EPOCH) is None


@pytest.mark.parametrize(
    ("texts", "expected_result"),
    [
        (["04/03/2026"], (DateOrder.DAY_FIRST, False)),
        (["04/03/2026", "16/03/2026"], (DateOrder.DAY_FIRST, True)),
        (["03/04/2026", "03/16/2026"], (DateOrder.MONTH_FIRST, True)),
        (["16/03/2026", "03/17/2026"], (DateOrder.DAY_FIRST, False)),
        (["2026-03-04"], (None, True)),
    ],
)
def test_date_order_is_day_first_unless_the_dates_show_otherwise(texts, expected_result):
    assert detect_date_order(texts) == expected_result


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("8:00", 480),
        ("08:00:29", 480),
        ("07:59:30", 480),
        ("8h", 480),
        ("8h30", 510),
        ("8h30min", 510),
        ("0830", 510),
        ("8", 480),
        ("8:30 p.m.", 1230),
        ("12:45:00 AM", 45),
        ("12 PM", 720),
        ("0.333333", 480),
        ("0,5", 720),
        ("24:00", 1440),
        ("2026-03-04 08:30:00", 510),
    ],
)
def test_time_is_rounded_to_the_minute(text, expected_minutes):
    assert parse_time(text) == expected_minutes


@pytest.mark.parametrize("text", ["8.30", "8,5", "0.30", "25:00", "08:60", "13 PM", "manhã"])
def test_impossible_or_ambiguous_time_is_refused(text):
    with pytest.raises(CellError):
        parse_time(text)


@pytest.mark.parametrize(
    "text", ["90", "90.0", "90 min", "1:30", "01:30:00", "1h30", "1,5 h", "1 hora e 30 minutos"]
)
def test_break_spellings_give_the_same_minutes(text):
    assert parse_break(text) == 90


@pytest.mark.parametrize("text", ["Sem intervalo", "não", "No"])
def test_break_denied_in_words_is_zero(text):
    assert parse_break(text) == 0


@pytest.mark.parametrize("text", ["1", "1,5", "0.5", "-30", "almoço"])
def test_break_with_an_unclear_unit_is_refused(text):
    with pytest.raises(CellError):
        parse_break(text)


@pytest.mark.parametrize(
    "text", ["1234.5", "1234,50", "1.234,50", "1,234.50", "1 234,5", "1,2345E+03"]
)
def test_quantity_spellings_give_the_same_number(text):
    assert parse_quantity(text) == Decimal("1234.50")


@pytest.mark.parametrize("text", ["1.234", "1,234", "0,125", "-2", "1000000000", "NaN"])
def test_ambiguous_or_out_of_range_quantity_is_refused(text):
    with pytest.raises(CellError):
        parse_quantity(text)
