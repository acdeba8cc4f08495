import re
from datetime import timedelta

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference, build_answer
from prumo.assistant.interpreter.clock import find_minute_range
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_day
from prumo.core.models import Membership
from prumo.core.periods import Period, get_day_start
from prumo.core.roles import Role
from prumo.scheduling.intervals import Interval, get_period_interval
from prumo.scheduling.models import Shift
from prumo.scheduling.selectors import filter_overlapping, list_availability, select_shifts

SUBJECT_LOOKUPS = {"member": "member_id", "location": "location_id", "order": "order__number"}
UPCOMING_DAY_COUNT = 7


def resolve_interval(
    actor: Membership, query: Query, *, default_day_count: int
) -> tuple[Interval, str]:
    """Return the asked interval, and its clock times when it is part of one day."""
    zone = actor.tenant.zone_info
    now = timezone.localtime(timezone=zone)
    minute_range = find_minute_range(query.text, current_minute=now.hour * 60 + now.minute)
    if not query.period:
        day_count = 1 if minute_range else default_day_count
        query.period = Period(now.date(), now.date() + timedelta(days=day_count - 1))
    if not minute_range or query.period.date_from != query.period.date_to:
        return get_period_interval(query.period.date_from, query.period.date_to, zone), ""
    midnight = get_day_start(query.period.date_from, zone)
    start, end = (midnight + timedelta(minutes=minutes) for minutes in minute_range)
    return Interval(start, end), f"{start:%H:%M}–{end:%H:%M}"


def build_shift_reference(actor: Membership, query: Query, shift: Shift) -> Reference:
    start = shift.starts_at.astimezone(actor.tenant.zone_info)
    end = shift.ends_at.astimezone(actor.tenant.zone_info)
    names = (
        [shift.location.name]
        if "member" in query.subjects
        else [shift.member.name, shift.location.name]
    )
    label = " · ".join([format_day(start.date()), *names])
    return Reference(Entity.SHIFT, shift.id, label, f"{start:%H:%M}–{end:%H:%M}")


def answer_shifts(actor: Membership, query: Query) -> Answer:
    is_upcoming = query.subjects or re.search(r"\b(proximo|next|quando|when)\b", query.text)
    interval, clock_times = resolve_interval(
        actor, query, default_day_count=UPCOMING_DAY_COUNT if is_upcoming else 1
    )
    shifts = filter_overlapping(select_shifts(actor), interval).filter(
        **{SUBJECT_LOOKUPS[name]: subject.id for name, subject in query.subjects.items()}
    )
    count = shifts.count()
    sentence = ngettext("%(count)s shift is booked.", "%(count)s shifts are booked.", count)
    references = [
        build_shift_reference(actor, query, shift) for shift in shifts[: MAX_REFERENCE_COUNT + 1]
    ]
    return build_answer(
        query,
        _("Shifts"),
        sentence % {"count": count} if count else _("No shift is booked."),
        references,
        detail=clock_times,
    )


def answer_available_technicians(actor: Membership, query: Query) -> Answer:
    interval, clock_times = resolve_interval(actor, query, default_day_count=1)
    availabilities = list_availability(actor, interval)
    if member_id := query.get_subject_id("member"):
        conflicts = [item.conflict for item in availabilities if str(item.member.id) == member_id]
        references = [build_shift_reference(actor, query, shift) for shift in conflicts if shift]
        sentence = _("Has no shift then.") if conflicts == [None] else _("Is not free then.")
    else:
        technicians = [item for item in availabilities if item.member.role == Role.PROVIDER]
        references = [
            Reference(Entity.MEMBER, item.member.id, item.member.name)
            for item in technicians
            if item.conflict is None
        ]
        sentence = _("Technicians with no shift then: %(free)s of %(total)s.") % {
            "free": len(references),
            "total": len(technicians),
        }
    return build_answer(query, _("Availability"), sentence, references, detail=clock_times)
