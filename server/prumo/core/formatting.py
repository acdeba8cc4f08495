"""Formats values for messages, in the active language."""

import datetime
from decimal import ROUND_HALF_UP, Decimal

from babel import dates, numbers
from django.conf import settings
from django.utils import translation

CENT = Decimal("0.01")
# The app writes a no-break space after the symbol in both languages; Babel's English has none.
CURRENCY_PATTERN = "¤\N{NO-BREAK SPACE}#,##0.00"


def round_amount(value: Decimal) -> Decimal:
    return value.quantize(CENT, ROUND_HALF_UP)


def convert_minutes_to_hours(minutes: int) -> Decimal:
    return round_amount(Decimal(minutes) / 60)


def get_locale() -> str:
    return translation.to_locale(translation.get_language() or settings.LANGUAGE_CODE)


def format_currency(value: Decimal) -> str:
    return numbers.format_currency(value, "BRL", CURRENCY_PATTERN, locale=get_locale())


def format_quantity(value: Decimal) -> str:
    return numbers.format_decimal(value, locale=get_locale())


def format_duration(minutes: int) -> str:
    return f"{minutes // 60}h {minutes % 60:02}"


def format_day(value: datetime.date) -> str:
    return dates.format_date(value, "d MMM", locale=get_locale()).rstrip(".")


def format_full_date(value: datetime.date) -> str:
    return dates.format_date(value, "long", locale=get_locale())
