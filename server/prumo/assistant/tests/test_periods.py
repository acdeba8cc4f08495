from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prumo.assistant.interpreter.period_patterns import InvalidPeriodError, extract_period
from prumo.assistant.interpreter.text import normalize_text

WEDNESDAY = date(2026, 4, 15)


def find_period(question, prefers_future=False):
    period, _ = extract_period(
        normalize_text(question), today=WEDNESDAY, prefers_future=prefers_future
    )
    return period and f"{period.date_from} {period.date_to}"


@pytest.mark.parametrize(
    ("question", "expected_period"),
    [
        ("hj", "2026-04-15 2026-04-15"),
        ("anteontem", "2026-04-13 2026-04-13"),
        ("depois de amanhã", "2026-04-17 2026-04-17"),
        ("semana passada", "2026-04-06 2026-04-12"),
        ("next week", "2026-04-20 2026-04-26"),
        ("no fim de semana", "2026-04-18 2026-04-19"),
        ("mês passado", "2026-03-01 2026-03-31"),
        ("em março", "2026-03-01 2026-03-31"),
        ("em fev", "2026-02-01 2026-02-28"),
        ("em dezembro", "2025-12-01 2025-12-31"),
        ("março de 2024", "2024-03-01 2024-03-31"),
        ("de 1 a 15", "2026-04-01 2026-04-15"),
        ("de 1 a 15 de março", "2026-03-01 2026-03-15"),
        ("March 4", "2026-03-04 2026-03-04"),
        ("de 01/03 a 10/04", "2026-03-01 2026-04-10"),
        ("segunda quinzena de março", "2026-03-16 2026-03-31"),
        ("últimos 7 dias", "2026-04-09 2026-04-15"),
        ("na sexta", "2026-04-10 2026-04-10"),
        ("ano passado", "2025-01-01 2025-12-31"),
        ("março do ano passado", "2025-03-01 2025-03-31"),
        ("de novembro a janeiro", "2025-11-01 2026-01-31"),
        ("de 1 a 15 do mês passado", "2026-03-01 2026-03-15"),
        ("terça da semana passada", "2026-04-07 2026-04-07"),
        ("últimas 2 semanas", "2026-04-02 2026-04-15"),
        ("trimestre passado", "2026-01-01 2026-03-31"),
        ("desde fevereiro", "2026-02-01 2026-04-15"),
        ("pendentes até agora", None),
        ("horas do Marco", None),
    ],
)
def test_period_is_read_relative_to_today(question, expected_period):
    assert find_period(question) == expected_period


def test_weekday_of_a_schedule_question_is_the_coming_one():
    assert find_period("na sexta", prefers_future=True) == "2026-04-17 2026-04-17"


@pytest.mark.parametrize("question", ["31/02", "de 15 a 1", "dia 40"])
def test_impossible_period_is_refused(question):
    with pytest.raises(InvalidPeriodError):
        find_period(question)


@given(
    st.lists(
        st.sampled_from(
            [
                "de",
                "a",
                "dia",
                "0",
                "1",
                "31",
                "29/02",
                "marco",
                "semana",
                "ano",
                "passado",
                "2026",
                "ultimos",
                "dias",
                "quinzena",
            ]
        ),
        max_size=6,
    )
)
def test_any_words_give_an_ordered_period_or_a_refusal(words):
    try:
        period, _ = extract_period(" ".join(words), today=WEDNESDAY, prefers_future=False)
    except InvalidPeriodError:
        period = None

    assert period is None or period.date_from <= period.date_to
