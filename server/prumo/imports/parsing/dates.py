"""Reads dates as people write them in Brazil and in English."""

import datetime
import re
from collections import Counter
from collections.abc import Iterable

from babel.dates import get_day_names, get_month_names
from django.db import models

from prumo.core.limits import MAX_YEAR, MIN_YEAR
from prumo.imports.parsing.text import fold_label, fold_text

LOCALES = ("pt_BR", "en")
MONTHS_BY_NAME = {
    name: month
    for locale in LOCALES
    for month, full_name in get_month_names("wide", locale=locale).items()
    for name in (fold_label(full_name), fold_label(full_name)[:3])
} | {"sept": 9}
WEEKDAY_NAMES = {
    name
    for locale in LOCALES
    for full_name in get_day_names("wide", locale=locale).values()
    for name in (fold_label(full_name.split("-")[0]), fold_label(full_name)[:3])
}
IGNORED_WORDS = WEEKDAY_NAMES | {"feira", "de", "of", "st", "nd", "rd", "th", "o"}

DATE_MAX_LENGTH = 60
DATE_AND_TIME = re.compile(r"(?P<date>.*\d),?[ t](?P<time>\d{1,2}:\d\d.*)")
COMPACT_DATE = re.compile(r"(20\d\d)(\d\d)(\d\d)")
SERIAL_DATE = re.compile(r"(\d{5})(?:[.,]\d+)?")


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


def split_date_and_time(text: str) -> tuple[str, str] | None:
    match = DATE_AND_TIME.fullmatch(fold_text(text)) if len(text) <= DATE_MAX_LENGTH else None
    return (match["date"], match["time"]) if match else None


def split_date_parts(text: str) -> list[str]:
    """Return the numbers and the month name in `text`, without a weekday or a time of day."""
    if len(text) > DATE_MAX_LENGTH:
        return []
    date_text = parts[0] if (parts := split_date_and_time(text)) else fold_text(text)
    if match := COMPACT_DATE.fullmatch(date_text):
        return list(match.groups())
    return [part for part in re.findall(r"[0-9]+|[a-z]+", date_text) if part not in IGNORED_WORDS]


def depends_on_order(parts: list[str]) -> bool:
    return len(parts) == 3 and all(part.isdigit() for part in parts) and len(parts[0]) <= 2


def detect_date_order(texts: Iterable[str]) -> tuple[DateOrder | None, bool]:
    """Return the order that most of `texts` show, and whether they rule out the other one.

    The order is None when no date depends on it, and day first when nothing shows otherwise.
    """
    all_parts = [split_date_parts(text) for text in set(texts)]
    pairs = [(int(parts[0]), int(parts[1])) for parts in all_parts if depends_on_order(parts)]
    if not pairs:
        return None, True
    votes = Counter(
        DateOrder.DAY_FIRST if first > 12 else DateOrder.MONTH_FIRST
        for first, second in pairs
        if min(first, second) <= 12 < max(first, second) <= 31
    )
    is_month_first = votes[DateOrder.MONTH_FIRST] > votes[DateOrder.DAY_FIRST]
    return DateOrder.MONTH_FIRST if is_month_first else DateOrder.DAY_FIRST, len(votes) == 1


def arrange_date_parts(parts: list[str], order: DateOrder | None) -> tuple[str, str, str]:
    """Return (year, month, day). Raises ValueError unless `parts` has three items."""
    first, second, third = parts
    if len(first) == 4 and first.isdigit():
        return first, second, third
    if first in MONTHS_BY_NAME or (order == DateOrder.MONTH_FIRST and second.isdigit()):
        return third, first, second
    return third, second, first


def build_date(text: str, order: DateOrder | None, epoch: datetime.date) -> datetime.date:
    if match := SERIAL_DATE.fullmatch(text):
        return epoch + datetime.timedelta(days=int(match[1]))
    year, month, day = arrange_date_parts(split_date_parts(text), order)
    century = 2000 if len(year) == 2 else 0
    return datetime.date(century + int(year), MONTHS_BY_NAME.get(month) or int(month), int(day))


def find_date(text: str, order: DateOrder | None, epoch: datetime.date) -> datetime.date | None:
    """Return the date that `text` spells, or None. `epoch` is day 0 of serial numbers."""
    try:
        date = build_date(text, order, epoch)
    except (ValueError, OverflowError):
        return None
    return date if MIN_YEAR <= date.year <= MAX_YEAR else None
