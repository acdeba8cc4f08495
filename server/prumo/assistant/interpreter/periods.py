"""Finds the period that a normalised question names, in Portuguese or English."""

import calendar
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from babel.dates import get_day_names, get_month_names

from prumo.assistant.interpreter.text import normalize_text
from prumo.core.limits import MAX_YEAR, MIN_YEAR


@dataclass(frozen=True)
class Period:
    date_from: date
    date_to: date


LOCALES = ("pt_BR", "en")
MONTHS = {
    normalize_text(name): number
    for locale in LOCALES
    for number, name in get_month_names("wide", locale=locale).items()
}
WEEKDAYS = {
    normalize_text(name).removesuffix(" feira"): index
    for locale in LOCALES
    for index, name in get_day_names("wide", locale=locale).items()
}
DAY_OFFSETS = {
    "anteontem": -2,
    "antes de ontem": -2,
    "day before yesterday": -2,
    "depois de amanha": 2,
    "day after tomorrow": 2,
    "ontem": -1,
    "yesterday": -1,
    "amanha": 1,
    "tomorrow": 1,
    "hoje": 0,
    "today": 0,
    "tonight": 0,
    "this morning": 0,
    "this afternoon": 0,
    "agora": 0,
    "now": 0,
}

# Neither "o Marco", a person, nor "May I" names a month.
MONTH = rf"(?<!\bo )(?<!\bdo )(?P<month>{'|'.join(MONTHS)})(?! i\b)(?: (?:de )?(?P<year>20\d\d))?"
NUMERIC_DATE = r"\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{4}|/\d\d)?"
TO = r" (?:a|ao|ate|ate o|e|to|and|until) "
BEFORE = r"(?P<before>(?:last|previous|next|proxim[oa]|ultim[oa]) )?"
AFTER = r"(?P<after> (?:passad[oa]|retrasad[oa]|anterior|que vem|que passou))?"

Match = re.Match[str]


def get_month_period(year: int, month: int) -> Period:
    return Period(date(year, month, 1), date(year, month, calendar.monthrange(year, month)[1]))


def get_week_period(day: date) -> Period:
    monday = day - timedelta(days=day.weekday())
    return Period(monday, monday + timedelta(days=6))


def get_step(match: Match) -> int:
    """Return how many weeks, months or years from today the qualifier in `match` points."""
    qualifier = (match["before"] or "") + (match["after"] or "")
    if "retrasad" in qualifier:
        return -2
    if re.search("next|proxim|que vem", qualifier):
        return 1
    return -1 if qualifier else 0


@dataclass(frozen=True)
class PeriodParser:
    """`prefers_future` decides a weekday or a month named without "last" or "next"."""

    today: date
    prefers_future: bool

    def parse_month(self, match: Match) -> Period:
        if not match["month"]:
            return get_month_period(self.today.year, self.today.month)
        month, year = MONTHS[match["month"]], self.today.year
        if match["year"]:
            year = int(match["year"])
        elif self.prefers_future and month < self.today.month:
            year += 1
        elif not self.prefers_future and month > self.today.month:
            year -= 1
        return get_month_period(year, month)

    def parse_numeric_date(self, text: str) -> date:
        if "-" in text:
            return date.fromisoformat(text)
        day, month, *years = map(int, text.split("/"))
        if years:
            return date(years[0] + (2000 if years[0] < 100 else 0), month, day)
        candidates = [date(self.today.year + offset, month, day) for offset in (-1, 0, 1)]
        return min(candidates, key=lambda candidate: abs(candidate - self.today))

    def parse_date_range(self, match: Match) -> Period:
        last_date = self.parse_numeric_date(match["last"])
        first = match["first"] or match["last"]
        if first.isdigit():
            return Period(last_date.replace(day=int(first)), last_date)
        return Period(self.parse_numeric_date(first), last_date)

    def parse_day_range(self, match: Match) -> Period:
        month_start = self.parse_month(match).date_from
        last_day = match.groupdict().get("last") or match["first"]
        return Period(
            month_start.replace(day=int(match["first"])), month_start.replace(day=int(last_day))
        )

    def parse_fortnight(self, match: Match) -> Period:
        month = self.parse_month(match)
        is_first_half = match["half"] == "primeira " if match["half"] else self.today.day <= 15
        if is_first_half:
            return Period(month.date_from, month.date_from.replace(day=15))
        return Period(month.date_from.replace(day=16), month.date_to)

    def parse_day_count(self, match: Match) -> Period:
        span = timedelta(days=int(match["count"]) - 1)
        if match["direction"] in ("proximos", "next"):
            return Period(self.today, self.today + span)
        return Period(self.today - span, self.today)

    def parse_relative_day(self, match: Match) -> Period:
        day = self.today + timedelta(days=DAY_OFFSETS[match[0]])
        return Period(day, day)

    def parse_weekday(self, match: Match) -> Period:
        step = get_step(match)
        days_ahead = (WEEKDAYS[match["weekday"]] - self.today.weekday()) % 7
        if step > 0:
            days_ahead = days_ahead or 7
        elif step < 0:
            days_ahead += 7 * step
        elif days_ahead and not self.prefers_future:
            days_ahead -= 7
        day = self.today + timedelta(days=days_ahead)
        return Period(day, day)

    def parse_week(self, match: Match) -> Period:
        return get_week_period(self.today + timedelta(weeks=get_step(match)))

    def parse_weekend(self, match: Match) -> Period:
        sunday = self.parse_week(match).date_to
        return Period(sunday - timedelta(days=1), sunday)

    def parse_relative_month(self, match: Match) -> Period:
        year, month_index = divmod(
            self.today.year * 12 + self.today.month - 1 + get_step(match), 12
        )
        return get_month_period(year, month_index + 1)

    def parse_year(self, match: Match) -> Period:
        year = (
            int(match["year"]) if "year" in match.groupdict() else self.today.year + get_step(match)
        )
        return Period(date(year, 1, 1), date(year, 12, 31))


# The first pattern that matches wins, so the more specific ones come first.
PATTERNS: list[tuple[str, Callable[[PeriodParser, Match], Period]]] = [
    (
        rf"(?:(?P<first>{NUMERIC_DATE}|\d\d?){TO})?(?P<last>{NUMERIC_DATE})",
        PeriodParser.parse_date_range,
    ),
    (rf"{MONTH} (?P<first>\d\d?)(?:{TO}(?P<last>\d\d?))?", PeriodParser.parse_day_range),
    (
        rf"(?:de|dia|dias|entre|from|from the) (?P<first>\d\d?){TO}(?:dia )?(?P<last>\d\d?)"
        rf"(?: (?:de |of )?{MONTH})?",
        PeriodParser.parse_day_range,
    ),
    (
        rf"(?<!ordem )(?<!order )(?P<first>\d\d?)(?:{TO}(?P<last>\d\d?))? (?:de |of )?{MONTH}",
        PeriodParser.parse_day_range,
    ),
    (rf"dia (?P<first>\d\d?)(?: de {MONTH})?", PeriodParser.parse_day_range),
    (rf"(?P<half>primeira |segunda )?quinzena(?: de {MONTH})?", PeriodParser.parse_fortnight),
    (
        r"(?P<direction>ultimos|last|past|proximos|next) (?P<count>\d{1,3}) (?:dias|days)",
        PeriodParser.parse_day_count,
    ),
    ("|".join(DAY_OFFSETS), PeriodParser.parse_relative_day),
    (rf"{BEFORE}(?P<weekday>{'|'.join(WEEKDAYS)})(?: feira)?{AFTER}", PeriodParser.parse_weekday),
    (rf"{BEFORE}(?:fi(?:m|nal) de semana|fds|weekend){AFTER}", PeriodParser.parse_weekend),
    (rf"{BEFORE}(?:semana|week){AFTER}", PeriodParser.parse_week),
    (MONTH, PeriodParser.parse_month),
    (rf"{BEFORE}(?:mes|month){AFTER}", PeriodParser.parse_relative_month),
    (r"(?:em|de|in) (?P<year>20\d\d)(?!-)", PeriodParser.parse_year),
    (rf"{BEFORE}(?:ano|year){AFTER}", PeriodParser.parse_year),
]


class InvalidPeriodError(ValueError):
    pass


def extract_period(text: str, *, today: date, prefers_future: bool) -> tuple[Period | None, str]:
    """Return the period that `text` names, if any, and `text` without it."""
    for pattern, parse in PATTERNS:
        if match := re.search(rf"\b(?:{pattern})\b", text):
            try:
                period = parse(PeriodParser(today, prefers_future), match)
            except ValueError as error:
                raise InvalidPeriodError(f"{match[0]!r} is not a calendar date") from error
            if (
                not date(MIN_YEAR, 1, 1)
                <= period.date_from
                <= period.date_to
                <= date(MAX_YEAR, 12, 31)
            ):
                raise InvalidPeriodError(f"{match[0]!r} is reversed or out of range")
            return period, f"{text[: match.start()]} {text[match.end() :]}"
    return None, text
