"""Converts a matched period expression into dates."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from babel.dates import get_day_names, get_month_names

from prumo.assistant.interpreter.text import normalize_text
from prumo.core.periods import Period, get_month_period, get_week_period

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
UNIT_DAY_COUNTS = {
    "dias": 1,
    "days": 1,
    "semanas": 7,
    "semana": 7,
    "weeks": 7,
    "meses": 30,
    "months": 30,
}

Match = re.Match[str]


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

    def get_relative_month(self, step: int) -> Period:
        year, month_index = divmod(self.today.year * 12 + self.today.month - 1 + step, 12)
        return get_month_period(date(year, month_index + 1, 1))

    def parse_month(self, match: Match) -> Period:
        if not match["month"]:
            return self.get_relative_month(-1 if match.groupdict().get("last_month") else 0)
        month, year = MONTHS[match["month"]], self.today.year
        if match["year"]:
            year = int(match["year"])
        elif match["last_year"]:
            year -= 1
        elif self.prefers_future and month < self.today.month:
            year += 1
        elif not self.prefers_future and month > self.today.month:
            year -= 1
        return get_month_period(date(year, month, 1))

    def parse_month_range(self, match: Match) -> Period:
        last_day = self.parse_month(match).date_to
        first_month = MONTHS[match["first_month"]]
        return Period(
            date(last_day.year - (first_month > last_day.month), first_month, 1), last_day
        )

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
        span = timedelta(days=int(match["count"]) * UNIT_DAY_COUNTS[match["unit"]] - 1)
        if match["direction"].startswith(("proxim", "next")):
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

    def parse_weekday_of_week(self, match: Match) -> Period:
        day = self.parse_week(match).date_from + timedelta(days=WEEKDAYS[match["weekday"]])
        return Period(day, day)

    def parse_week(self, match: Match) -> Period:
        return get_week_period(self.today + timedelta(weeks=get_step(match)))

    def parse_weekend(self, match: Match) -> Period:
        sunday = self.parse_week(match).date_to
        return Period(sunday - timedelta(days=1), sunday)

    def parse_relative_month(self, match: Match) -> Period:
        return self.get_relative_month(get_step(match))

    def parse_quarter(self, match: Match) -> Period:
        first_step = 3 * get_step(match) - (self.today.month - 1) % 3
        first_month, last_month = map(self.get_relative_month, (first_step, first_step + 2))
        return Period(first_month.date_from, last_month.date_to)

    def parse_year(self, match: Match) -> Period:
        year = (
            int(match["year"]) if "year" in match.groupdict() else self.today.year + get_step(match)
        )
        return Period(date(year, 1, 1), date(year, 12, 31))
