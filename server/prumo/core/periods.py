"""Ranges of calendar dates, and the instants that bound a date in a time zone."""

import calendar
import datetime
from dataclasses import dataclass
from zoneinfo import ZoneInfo

ONE_DAY = datetime.timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Both dates are included."""

    date_from: datetime.date
    date_to: datetime.date

    @property
    def date_range(self) -> tuple[datetime.date, datetime.date]:
        return self.date_from, self.date_to


def get_month_period(date: datetime.date) -> Period:
    _, day_count = calendar.monthrange(date.year, date.month)
    return Period(date.replace(day=1), date.replace(day=day_count))


def get_week_period(date: datetime.date) -> Period:
    """Return Monday to Sunday of the week that contains `date`."""
    monday = date - date.weekday() * ONE_DAY
    return Period(monday, monday + 6 * ONE_DAY)


def get_day_start(date: datetime.date, zone: ZoneInfo) -> datetime.datetime:
    return datetime.datetime.combine(date, datetime.time.min, zone)


def get_day_end(date: datetime.date, zone: ZoneInfo) -> datetime.datetime:
    """Return the last microsecond of `date`, for an inclusive upper bound."""
    return datetime.datetime.combine(date, datetime.time.max, zone)
