"""Parsers of one non-empty cell. Each raises CellError, whose message is for the user."""

import datetime
import re
from contextlib import suppress
from decimal import ROUND_HALF_UP, Decimal

from django.utils.translation import gettext as _

from prumo.core.limits import MAX_YEAR, MIN_YEAR, TEXT_MAX_LENGTH
from prumo.imports.parsing.dates import split_date_and_time
from prumo.imports.parsing.text import fold_label, fold_text
from prumo.timesheets.models import EntryKind

MINUTES_PER_DAY = 24 * 60
MAX_QUANTITY = Decimal("999999999.99")
# Without a unit, these breaks are more likely hours than minutes.
AMBIGUOUS_BREAKS = (1, 2, 3)
NO_BREAK_LABELS = {"sem", "semintervalo", "sempausa", "nao", "nenhum", "no", "nobreak"}
# In the ends_next_day column: true when the end is before the start.
AUTOMATIC_NEXT_DAY = "auto"

CLOCK_TIME = re.compile(
    r"(?P<hours>\d{1,2})"
    r"(?: ?(?::|h|horas?|hrs?|hs) ?(?P<minutes>[0-5]\d)(?::(?P<seconds>[0-5]\d)(?:[.,]\d+)?)?)?"
    r" ?(?:h|hs|hrs?|horas?|m|min)?"
    r" ?(?:(?P<period>[ap])\.? ?m?\.?)?"
)
COMPACT_TIME = re.compile(r"(\d{1,2})([0-5]\d)")
# A time cell that lost its format. Shorter fractions, such as "0.30", could mean other units.
DAY_FRACTION = re.compile(r"0[.,]\d{3,20}")
QUARTER_DAY = re.compile(r"0[.,](?:25|5|75)")
NUMBER = r"\d{1,4}(?:[.,]\d{1,20})?"
HOURS_AND_MINUTES = re.compile(
    rf"(?:(?P<hours>{NUMBER}) ?(?:h|hs|hrs?|horas?|hours?)\.?)?(?: e)? ?"
    rf"(?:(?P<minutes>{NUMBER}) ?(?P<unit>m|mins?|minutos?|minutes?|')?\.?)?"
)
DECIMAL_FORMATS = (
    re.compile(r"(?P<integer>\d*)(?:[.,](?P<fraction>\d+))?"),
    re.compile(r"(?P<integer>\d{1,3}(?:[. ]\d{3})+)(?:,(?P<fraction>\d+))?"),
    re.compile(r"(?P<integer>\d{1,3}(?:[, ]\d{3})+)(?:\.(?P<fraction>\d+))?"),
)
SCIENTIFIC_DECIMAL = re.compile(r"\d(?:[.,]\d+)?e[+-]?\d{1,2}")
AMBIGUOUS_DECIMAL = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")

KINDS_BY_NAME: dict[str, EntryKind | None] = {
    **dict.fromkeys(["hourly", "hour", "hours", "perhour"], EntryKind.HOURLY),
    **dict.fromkeys(["porhora", "hora", "horas", "horista"], EntryKind.HOURLY),
    **dict.fromkeys(["daily", "day", "dailyrate", "dayrate", "perday"], EntryKind.DAILY),
    **dict.fromkeys(["diaria", "diarias", "diario", "dia", "pordia"], EntryKind.DAILY),
    **dict.fromkeys(["piecework", "piece", "piecerate", "perpiece"], EntryKind.PIECEWORK),
    **dict.fromkeys(["empreitada", "empreita", "producao", "porpeca", "peca"], EntryKind.PIECEWORK),
    # "timesheet" and "regular" fill the Type column of Kimai and Clockify.
    **dict.fromkeys(["auto", "automatic", "automatico", "timesheet", "regular"]),
}
BOOLEANS_BY_NAME = {
    **dict.fromkeys(["yes", "y", "true", "sim", "s", "verdadeiro", "1", "x"], True),
    **dict.fromkeys(["no", "n", "false", "nao", "falso", "0"], False),
}


class CellError(Exception):
    pass


def convert_number(text: str | None) -> Decimal:
    return Decimal((text or "0").replace(",", "."))


def round_minutes(minutes: Decimal) -> int:
    return int(minutes.to_integral_value(ROUND_HALF_UP))


def count_clock_minutes(match: re.Match[str]) -> int:
    hours = int(match["hours"])
    if match["period"]:
        hours = hours % 12 + (12 if match["period"] == "p" else 0)
    return hours * 60 + int(match["minutes"] or 0) + (int(match["seconds"] or 0) >= 30)


def convert_day_fraction(text: str) -> int:
    return round_minutes(convert_number(text) * MINUTES_PER_DAY)


def parse_date(text: str) -> datetime.date:
    """Dates that `find_date` understood are in ISO format by now; any other text is an error."""
    with suppress(ValueError):
        date = datetime.date.fromisoformat(text)
        if MIN_YEAR <= date.year <= MAX_YEAR:
            return date
    raise CellError(_("is not a valid date. Write it as 31/12/2026."))


def parse_time(text: str) -> int:
    """Return the minutes since midnight, rounded. "24:00" and later are on the next day."""
    time_text = parts[1] if (parts := split_date_and_time(text)) else fold_text(text)
    if DAY_FRACTION.fullmatch(time_text) or QUARTER_DAY.fullmatch(time_text):
        return convert_day_fraction(time_text)
    if compact_match := COMPACT_TIME.fullmatch(time_text):
        time_text = ":".join(compact_match.groups())
    match = CLOCK_TIME.fullmatch(time_text)
    if not match or int(match["hours"]) > (12 if match["period"] else 24):
        raise CellError(_("is not a valid time. Write it as 08:30."))
    return count_clock_minutes(match)


def parse_start_time(text: str) -> int:
    minutes = parse_time(text)
    if minutes >= MINUTES_PER_DAY:
        raise CellError(_("is past the end of the day. Use 00:00 on the next date."))
    return minutes


def find_duration_minutes(text: str) -> int | None:
    if ":" in text:
        match = CLOCK_TIME.fullmatch(text)
        return count_clock_minutes(match) if match else None
    match = HOURS_AND_MINUTES.fullmatch(text)
    if not match or not (match["hours"] or match["minutes"]):
        return None
    minutes = convert_number(match["minutes"])
    has_unit = match["hours"] or match["unit"]
    if minutes % 1 or (not has_unit and minutes in AMBIGUOUS_BREAKS):
        return convert_day_fraction(text) if DAY_FRACTION.fullmatch(text) else None
    return round_minutes(convert_number(match["hours"]) * 60 + minutes)


def parse_break(text: str) -> int:
    if fold_label(text) in NO_BREAK_LABELS:
        return 0
    minutes = find_duration_minutes(fold_text(text))
    if minutes is None or minutes > MINUTES_PER_DAY:
        raise CellError(_("is not a clear duration. Write it as 30 min or 1h30."))
    return minutes


def parse_quantity(text: str) -> Decimal:
    number_text = fold_text(text).removeprefix("+")
    if AMBIGUOUS_DECIMAL.fullmatch(number_text):
        raise CellError(_("can be read in two ways. Write it as 1250 or 1.25."))
    if SCIENTIFIC_DECIMAL.fullmatch(number_text):
        number_text = f"{convert_number(number_text):f}"
    match = next(filter(None, (form.fullmatch(number_text) for form in DECIMAL_FORMATS)), None)
    if not match:
        raise CellError(_("is not a positive number."))
    integer, fraction = re.sub(r"\D", "", match["integer"]), (match["fraction"] or "").rstrip("0")
    quantity = Decimal(f"0{integer}.{fraction:0<2}")
    if len(fraction) > 2 or quantity > MAX_QUANTITY:
        raise CellError(_("has too many digits. Use up to 9, and 2 decimal places."))
    return quantity


def parse_kind(text: str) -> EntryKind | None:
    if fold_label(text) not in KINDS_BY_NAME:
        raise CellError(_("is not a known kind. Use Hourly, Daily or Piecework."))
    return KINDS_BY_NAME[fold_label(text)]


def parse_boolean(text: str) -> bool:
    if fold_label(text) not in BOOLEANS_BY_NAME:
        raise CellError(_("is neither Yes nor No."))
    return BOOLEANS_BY_NAME[fold_label(text)]


def split_addresses(text: str) -> set[str]:
    """Also reads "Ana Lima <ana@example.com>" and "mailto:ana@example.com"."""
    return {word for word in re.split(r"[\s<>:]+", text.lower()) if "@" in word}


def parse_email(text: str) -> str:
    addresses = split_addresses(text)
    if len(addresses) != 1:
        raise CellError(_("is not an email address."))
    return addresses.pop()


def parse_notes(text: str) -> str:
    if len(text) > TEXT_MAX_LENGTH:
        raise CellError(_("is over the limit of 5,000 characters."))
    return text
