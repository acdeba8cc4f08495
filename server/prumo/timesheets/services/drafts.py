"""The rules of a time entry, for one draft or thousands. A draft is an unsaved `TimeEntry`."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _

from prumo.accounts.selectors import get_rate_histories
from prumo.core.errors import RuleError
from prumo.core.formatting import format_day
from prumo.core.models import Membership
from prumo.timesheets.models import EntryKind, TimeEntry
from prumo.timesheets.periods import PeriodIndex, get_end, get_start, load_neighbor_index
from prumo.timesheets.pricing import Rates, calculate_worked_minutes, get_rates, price_entry

MAX_WORKED_MINUTES = 16 * 60
MAX_PIECEWORK_VALUE = Decimal("999999999.99")


def build_kind_values(kind: str | None) -> dict[str, Any]:
    """A `kind` of None asks for the automatic kind, which pricing works out."""
    return {"kind": kind or EntryKind.HOURLY, "kind_is_automatic": not kind}


def build_draft(*, member: Membership, kind: str | None = None, **values: Any) -> TimeEntry:
    return TimeEntry(tenant_id=member.tenant_id, member=member, **build_kind_values(kind), **values)


def find_interval_errors(draft: TimeEntry, periods: PeriodIndex) -> Iterator[RuleError]:
    if get_end(draft) <= get_start(draft):
        yield RuleError("end_before_start", _("The end must be after the start."), field="end")
    elif draft.minutes <= 0:
        message = _("The break must be shorter than the time worked.")
        yield RuleError("break_too_long", message, field="break_min")
    elif draft.minutes > MAX_WORKED_MINUTES:
        yield RuleError("entry_too_long", _("An entry can have at most 16 hours."), field="end")
    elif overlap := periods.find_overlap(draft):
        message = _("Overlaps the entry of %(day)s, from %(start)s to %(end)s.") % {
            "day": format_day(overlap.date),
            "start": f"{overlap.start:%H:%M}",
            "end": f"{overlap.end:%H:%M}",
        }
        yield RuleError("time_entry_overlap", message, field="start")


def find_piecework_errors(draft: TimeEntry, rates: Rates) -> Iterator[RuleError]:
    if rates.piece <= 0:
        message = _("Piecework needs a contract that has a piece rate.")
        yield RuleError("piece_rate_missing", message, field="contract_id")
    if draft.quantity is None or draft.quantity <= 0:
        message = _("Piecework needs a quantity above zero.")
        yield RuleError("quantity_missing", message, field="quantity")
    elif draft.quantity * rates.piece > MAX_PIECEWORK_VALUE:
        yield RuleError("invalid", _("This quantity is too large."), field="quantity")


def find_errors(draft: TimeEntry, rates: Rates, periods: PeriodIndex) -> Iterator[RuleError]:
    yield from find_interval_errors(draft, periods)
    if draft.contract and draft.contract.closed_on and draft.date > draft.contract.closed_on:
        message = _("This contract closed on %(day)s and takes no later entries.") % {
            "day": format_day(draft.contract.closed_on)
        }
        yield RuleError("contract_closed", message, field="contract_id")
    if draft.kind == EntryKind.PIECEWORK:
        yield from find_piecework_errors(draft, rates)
    if draft.kind == EntryKind.DAILY and not draft.kind_is_automatic and rates.daily <= 0:
        message = _("This person has no daily rate on this date.")
        yield RuleError("daily_rate_missing", message, field="kind")
    if (draft.checkin_lat is None) != (draft.checkin_lng is None):
        message = _("A check-in needs both latitude and longitude.")
        yield RuleError("invalid", message, field="checkin_lat")


def validate_drafts(drafts: Sequence[TimeEntry]) -> list[list[RuleError]]:
    """Return the errors of each draft, and price the valid drafts in place, in two queries.

    `drafts` belong to one tenant. Each is compared with the stored entries and with the valid
    drafts before it. A caller that saves them must hold their members' locks.
    """
    if not drafts:
        return []
    tenant_id = drafts[0].tenant_id
    member_ids = {draft.member_id for draft in drafts}
    rate_histories = get_rate_histories(tenant_id=tenant_id, member_ids=member_ids)
    periods = load_neighbor_index(drafts, tenant_id=tenant_id)

    errors_by_draft = []
    valid_drafts = []
    for draft in drafts:
        draft.minutes = calculate_worked_minutes(draft)
        rates = get_rates(draft, rate_histories)
        errors = list(find_errors(draft, rates, periods))
        errors_by_draft.append(errors)
        if not errors:
            periods.add_period(draft)
            valid_drafts.append((draft, rates))

    # Priced last, so that an automatic kind also yields to a daily entry later in `drafts`.
    for draft, rates in valid_drafts:
        price_entry(draft, rates, periods)
    return errors_by_draft


def validate_draft(draft: TimeEntry) -> None:
    """Price `draft`, or raise its first error carrying the field messages of all of them."""
    if errors := validate_drafts([draft])[0]:
        for error in errors[1:]:
            errors[0].fields = {**error.fields, **errors[0].fields}
        raise errors[0]
