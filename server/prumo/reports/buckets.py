"""Divides a report's period into the columns of its chart."""

import datetime

from prumo.core.periods import ONE_DAY, Period, get_month_period

MAX_DAILY_BUCKET_COUNT = 31
MAX_MONTHLY_BUCKET_COUNT = 24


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
        buckets.append(find_bucket(period, buckets[-1].date_to + ONE_DAY))
    return buckets
