"""Finds the period that a normalized question names, in Portuguese or English."""

import re
from collections.abc import Callable
from datetime import date

from prumo.assistant.interpreter.periods import (
    DAY_OFFSETS,
    MONTHS,
    UNIT_DAY_COUNTS,
    WEEKDAYS,
    Match,
    PeriodParser,
)
from prumo.core.limits import MAX_YEAR, MIN_YEAR
from prumo.core.periods import Period

# Neither "o Marco", a person, nor "May I" names a month.
MONTH = (
    rf"(?<!\bo )(?<!\bdo )(?P<month>{'|'.join(MONTHS)})(?! i\b)"
    r"(?: (?:de )?(?P<year>20\d\d)| (?P<last_year>do ano passado|last year))?"
)
LAST_MONTH = r"(?P<last_month> (?:do mes passado|(?:of )?last month))?"
WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAYS)})(?: feira)?"
NUMERIC_DATE = r"\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{4}|/\d\d)?"
TO = r" (?:a|ao|ate|ate o|e|to|and|until) "
BEFORE = r"(?P<before>(?:last|previous|next|proxim[oa]|ultim[oa]) )?"
AFTER = r"(?P<after> (?:passad[oa]|retrasad[oa]|anterior|que vem|que passou))?"
# "So far" sets no period of its own; without this it would be read as "today".
UNTIL_NOW_PATTERN = re.compile(r"\b(ate (hoje|agora)|(until|up to|till) (today|now))\b")
# "dez", "mar" and "out" are ordinary words too, so a short month needs its preposition.
SHORT_MONTH_PATTERN = re.compile(rf"(?<=\b(?:em|in) )({'|'.join(name[:3] for name in MONTHS)})\b")
SINCE_PATTERN = re.compile(r"\b(desde|since)\b")

# The first pattern that matches wins, so the more specific ones come first.
PATTERNS: list[tuple[str, Callable[[PeriodParser, Match], Period]]] = [
    (
        rf"(?:(?P<first>{NUMERIC_DATE}|\d\d?){TO})?(?P<last>{NUMERIC_DATE})",
        PeriodParser.parse_date_range,
    ),
    (rf"{MONTH} (?P<first>\d\d?)(?:{TO}(?P<last>\d\d?))?", PeriodParser.parse_day_range),
    (
        rf"(?:de|dia|dias|entre|from|from the) (?P<first>\d\d?){TO}(?:dia )?(?P<last>\d\d?)"
        rf"(?: (?:de |of )?{MONTH})?{LAST_MONTH}",
        PeriodParser.parse_day_range,
    ),
    (
        rf"(?<!ordem )(?<!order )(?P<first>\d\d?)(?:{TO}(?P<last>\d\d?))? (?:de |of )?{MONTH}",
        PeriodParser.parse_day_range,
    ),
    (rf"dia (?P<first>\d\d?)(?: de {MONTH})?{LAST_MONTH}", PeriodParser.parse_day_range),
    (
        rf"(?P<half>primeira |segunda )?quinzena(?: de {MONTH})?{LAST_MONTH}",
        PeriodParser.parse_fortnight,
    ),
    (
        r"(?P<direction>ultim[oa]s|last|past|proxim[oa]s|next) (?P<count>\d{1,3})"
        rf" (?P<unit>{'|'.join(UNIT_DAY_COUNTS)})",
        PeriodParser.parse_day_count,
    ),
    ("|".join(DAY_OFFSETS), PeriodParser.parse_relative_day),
    (rf"{WEEKDAY} (?:da |of )?{BEFORE}(?:semana|week){AFTER}", PeriodParser.parse_weekday_of_week),
    (rf"{BEFORE}{WEEKDAY}{AFTER}", PeriodParser.parse_weekday),
    (rf"{BEFORE}(?:fi(?:m|nal) de semana|fds|weekend){AFTER}", PeriodParser.parse_weekend),
    (rf"{BEFORE}(?:semana|week){AFTER}", PeriodParser.parse_week),
    (rf"(?P<first_month>{'|'.join(MONTHS)}){TO}{MONTH}", PeriodParser.parse_month_range),
    (MONTH, PeriodParser.parse_month),
    (rf"{BEFORE}(?:mes|month){AFTER}", PeriodParser.parse_relative_month),
    (rf"{BEFORE}(?:trimestre|quarter){AFTER}", PeriodParser.parse_quarter),
    (r"(?:em|de|in) (?P<year>20\d\d)(?!-)", PeriodParser.parse_year),
    (rf"{BEFORE}(?:ano|year){AFTER}", PeriodParser.parse_year),
]


class InvalidPeriodError(ValueError):
    pass


def expand_month(match: Match) -> str:
    return next(name for name in MONTHS if name.startswith(match[0]))


def extract_period(text: str, *, today: date, prefers_future: bool) -> tuple[Period | None, str]:
    """Return the period that `text` names, if any, and `text` without it."""
    text = SHORT_MONTH_PATTERN.sub(expand_month, UNTIL_NOW_PATTERN.sub("", text))
    for pattern, parse in PATTERNS:
        if match := re.search(rf"\b(?:{pattern})\b", text):
            try:
                period = parse(PeriodParser(today, prefers_future), match)
            except ValueError as error:
                raise InvalidPeriodError(f"{match[0]!r} is not a calendar date") from error
            if SINCE_PATTERN.search(text[: match.start()]):
                period = Period(period.date_from, today)
            earliest_date, latest_date = date(MIN_YEAR, 1, 1), date(MAX_YEAR, 12, 31)
            if not earliest_date <= period.date_from <= period.date_to <= latest_date:
                raise InvalidPeriodError(f"{match[0]!r} is reversed or out of range")
            return period, f"{text[: match.start()]} {text[match.end() :]}"
    return None, text
