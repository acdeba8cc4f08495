"""Interval and recurrence arithmetic. Local dates and times are those of the given `zone`."""

import datetime
from collections.abc import Collection
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from prumo.core.periods import ONE_DAY, get_day_start


@dataclass(frozen=True)
class Interval:
    """Half-open: it includes `starts_at` and excludes `ends_at`."""

    starts_at: datetime.datetime
    ends_at: datetime.datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.starts_at < other.ends_at and self.ends_at > other.starts_at

    def get_date(self, zone: ZoneInfo) -> datetime.date:
        return self.starts_at.astimezone(zone).date()

    def move_to_date(self, date: datetime.date, zone: ZoneInfo) -> "Interval":
        """Keep the local start time and the duration."""
        local_start = datetime.datetime.combine(date, self.starts_at.astimezone(zone).time(), zone)
        starts_at = local_start.astimezone(datetime.UTC)
        return Interval(starts_at, starts_at + (self.ends_at - self.starts_at))


def get_period_interval(
    date_from: datetime.date, date_to: datetime.date, zone: ZoneInfo
) -> Interval:
    return Interval(get_day_start(date_from, zone), get_day_start(date_to + ONE_DAY, zone))


def repeat_interval(
    interval: Interval, *, weekdays: Collection[int], until: datetime.date, zone: ZoneInfo
) -> list[Interval]:
    """Repeat on `weekdays` (0 is Monday), from the date of `interval` through `until`."""
    first_date = interval.get_date(zone)
    dates = (first_date + index * ONE_DAY for index in range((until - first_date).days + 1))
    return [interval.move_to_date(date, zone) for date in dates if date.weekday() in weekdays]
