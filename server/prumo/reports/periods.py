import calendar
import datetime
from dataclasses import dataclass

MAX_DAILY_BUCKET_COUNT = 31
MAX_MONTHLY_BUCKET_COUNT = 24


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


def find_bucket(period: Period, date: datetime.date) -> Period:
    """Return the day, month or year of `date`, whichever charts `period` in few enough columns."""
    day_count = (period.date_to - period.date_from).days + 1
    if day_count <= MAX_DAILY_BUCKET_COUNT:
        return Period(date, date)
    if day_count <= MAX_MONTHLY_BUCKET_COUNT * 31:
        bucket = get_month_period(date)
    else:
        bucket = Period(date.replace(month=1, day=1), date.replace(month=12, day=31))
    return Period(max(bucket.date_from, period.date_from), min(bucket.date_to, period.date_to))


def list_buckets(period: Period) -> list[Period]:
    buckets = [find_bucket(period, period.date_from)]
    while buckets[-1].date_to < period.date_to:
        buckets.append(find_bucket(period, buckets[-1].date_to + datetime.timedelta(days=1)))
    return buckets
