from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _

from prumo.core.errors import RuleError
from prumo.core.formatting import format_day
from prumo.core.models import Membership
from prumo.locations.models import Location
from prumo.scheduling.intervals import Interval
from prumo.scheduling.models import MAX_SHIFT_DURATION, MAX_SHIFT_HOURS, Shift
from prumo.scheduling.services.notifications import describe_shift


def validate_interval(interval: Interval) -> None:
    if interval.ends_at <= interval.starts_at:
        raise RuleError("invalid", _("The end must be after the start."), field="ends_at")
    if interval.ends_at - interval.starts_at > MAX_SHIFT_DURATION:
        message = _("A shift lasts at most %(hours)s hours.") % {"hours": MAX_SHIFT_HOURS}
        raise RuleError("invalid", message, field="ends_at")


def validate_member(member: Membership) -> None:
    if not member.active:
        message = _("%(name)s is deactivated and cannot take shifts.") % {"name": member.name}
        raise RuleError("member_inactive", message, field="member_id")


def validate_location(location: Location) -> None:
    if location.archived:
        raise RuleError("location_archived", _("This location is archived."), field="location_id")


def build_conflict_error(conflict: Shift, zone: ZoneInfo) -> RuleError:
    message = _("%(name)s already has a shift at %(location)s on %(day)s, %(start)s–%(end)s.") % {
        **describe_shift(conflict, zone),
        "name": conflict.member.name,
        "day": format_day(conflict.interval.get_date(zone)),
    }
    return RuleError("shift_conflict", message)
