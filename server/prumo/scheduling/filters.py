import datetime
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from prumo.core.fields import validate_year
from prumo.core.periods import ONE_DAY, get_day_start
from prumo.scheduling.intervals import get_period_interval
from prumo.scheduling.models import Shift
from prumo.scheduling.selectors import filter_ending_after, filter_overlapping

AROUND_TODAY = datetime.timedelta(days=14)


class ShiftFilter(filters.FilterSet):
    """A shift matches a period that it overlaps, so a night shift is listed on both dates."""

    member_id = filters.UUIDFilter()
    location_id = filters.UUIDFilter()
    order_id = filters.UUIDFilter()
    date_from = filters.DateFilter(method="filter_date_from", validators=[validate_year])
    date_to = filters.DateFilter(method="filter_date_to", validators=[validate_year])
    upcoming = filters.BooleanFilter(method="filter_upcoming", label="Starts in the future")
    around_today = filters.BooleanFilter(
        method="filter_around_today", label="Within 14 days of today"
    )

    def get_zone(self) -> ZoneInfo:
        zone: ZoneInfo = self.request.auth.member.tenant.zone_info
        return zone

    def filter_date_from(
        self, shifts: QuerySet[Shift], name: str, date: datetime.date
    ) -> QuerySet[Shift]:
        return filter_ending_after(shifts, get_day_start(date, self.get_zone()))

    def filter_date_to(
        self, shifts: QuerySet[Shift], name: str, date: datetime.date
    ) -> QuerySet[Shift]:
        return shifts.filter(starts_at__lt=get_day_start(date + ONE_DAY, self.get_zone()))

    def filter_upcoming(
        self, shifts: QuerySet[Shift], name: str, is_upcoming: bool
    ) -> QuerySet[Shift]:
        if is_upcoming:
            return shifts.filter(starts_at__gt=timezone.now())
        return shifts.filter(starts_at__lte=timezone.now())

    def filter_around_today(
        self, shifts: QuerySet[Shift], name: str, is_enabled: bool
    ) -> QuerySet[Shift]:
        """The URL holds no date, so a client's cached response still applies the next day."""
        today = timezone.localdate(timezone=self.get_zone())
        period = get_period_interval(today - AROUND_TODAY, today + AROUND_TODAY, self.get_zone())
        return filter_overlapping(shifts, period) if is_enabled else shifts
