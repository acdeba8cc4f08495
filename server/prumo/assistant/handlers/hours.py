from django.db.models import QuerySet, Sum
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from prumo.accounts.selectors import select_members
from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference, build_answer
from prumo.assistant.interpreter.periods import get_month_period
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_currency, format_day, format_duration
from prumo.core.models import Membership
from prumo.timesheets.models import EntryStatus, TimeEntry
from prumo.timesheets.selectors import EntryTotals, select_time_entries, summarize_entries

SUBJECT_LOOKUPS = {"member": "member_id", "contract": "contract_id", "order": "order__number"}


def select_entries(actor: Membership, query: Query) -> QuerySet[TimeEntry]:
    entries = select_time_entries(actor).filter(
        **{SUBJECT_LOOKUPS[name]: subject.id for name, subject in query.subjects.items()}
    )
    if query.period:
        return entries.filter(date__range=(query.period.date_from, query.period.date_to))
    return entries


def default_to_current_month(actor: Membership, query: Query) -> None:
    """An order's work is asked about as a whole, so it gets no default period."""
    if not query.period and "order" not in query.subjects:
        today = actor.tenant.get_today()
        query.period = get_month_period(today.year, today.month)


def list_entry_references(query: Query, entries: QuerySet[TimeEntry]) -> list[Reference]:
    references = []
    for entry in entries.select_related("member", "contract")[: MAX_REFERENCE_COUNT + 1]:
        subject = entry.contract if "member" in query.subjects else entry.member
        label = " · ".join(
            map(str, filter(None, [format_day(entry.date), subject, entry.reject_reason]))
        )
        references.append(
            Reference(Entity.TIME_ENTRY, entry.id, label, format_duration(entry.minutes))
        )
    return references


def list_references(
    actor: Membership, query: Query, entries: QuerySet[TimeEntry], *, ranked_by: str
) -> list[Reference]:
    """Link one person's entries, or the people with the most approved `minutes` or `value`."""
    if "member" in query.subjects:
        return list_entry_references(query, entries.exclude(status=EntryStatus.REJECTED))
    approved_entries = entries.filter(status=EntryStatus.APPROVED)
    totals = approved_entries.values_list("member_id").annotate(total=Sum(ranked_by))
    top_totals = dict(totals.order_by("-total")[:MAX_REFERENCE_COUNT])
    members = select_members(actor).in_bulk(top_totals)
    return [
        Reference(
            Entity.MEMBER,
            member_id,
            members[member_id].name,
            format_duration(total) if ranked_by == "minutes" else format_currency(total),
        )
        for member_id, total in top_totals.items()
    ]


def format_totals(totals: EntryTotals) -> dict[str, object]:
    return {
        "count": totals.count,
        "hours": format_duration(totals.minutes),
        "value": format_currency(totals.value),
    }


def answer_pending_hours(actor: Membership, query: Query) -> Answer:
    entries = select_entries(actor, query).filter(status=EntryStatus.PENDING)
    totals = summarize_entries(entries).pending
    sentence = ngettext(
        "%(hours)s await approval in %(count)s entry, worth %(value)s.",
        "%(hours)s await approval in %(count)s entries, worth %(value)s.",
        totals.count,
    ) % format_totals(totals)
    if not totals.count:
        sentence = _("Nothing awaits approval.")
    return build_answer(query, _("Pending hours"), sentence, list_entry_references(query, entries))


def answer_rejected_entries(actor: Membership, query: Query) -> Answer:
    entries = select_entries(actor, query).filter(status=EntryStatus.REJECTED)
    totals = summarize_entries(entries).rejected
    sentence = ngettext(
        "%(count)s entry was rejected, with %(hours)s.",
        "%(count)s entries were rejected, with %(hours)s.",
        totals.count,
    ) % format_totals(totals)
    if not totals.count:
        sentence = _("No entry is rejected.")
    return build_answer(
        query, _("Rejected entries"), sentence, list_entry_references(query, entries)
    )


def answer_worked_hours(actor: Membership, query: Query) -> Answer:
    default_to_current_month(actor, query)
    entries = select_entries(actor, query)
    summary = summarize_entries(entries)
    sentence = _("%(total)s logged: %(approved)s approved and %(pending)s pending.") % {
        "total": format_duration(summary.approved.minutes + summary.pending.minutes),
        "approved": format_duration(summary.approved.minutes),
        "pending": format_duration(summary.pending.minutes),
    }
    references = list_references(actor, query, entries, ranked_by="minutes")
    return build_answer(query, _("Hours worked"), sentence, references)


def answer_earnings(actor: Membership, query: Query) -> Answer:
    default_to_current_month(actor, query)
    entries = select_entries(actor, query)
    summary = summarize_entries(entries)
    values = {
        "approved": format_currency(summary.approved.value),
        "pending": format_currency(summary.pending.value),
        "paid": format_currency(summary.paid_value),
    }
    sentence = _("%(approved)s approved and %(pending)s pending approval.") % values
    # Payouts are visible to admins and to their own recipient.
    if actor.is_admin or query.get_subject_id("member") == str(actor.id):
        sentence += " " + _("Of the approved work, %(paid)s is already paid.") % values
    references = list_references(actor, query, entries, ranked_by="value")
    return build_answer(query, _("Value of the work"), sentence, references)
