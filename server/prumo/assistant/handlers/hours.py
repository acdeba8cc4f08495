from typing import Any

from django.db.models import QuerySet, Sum
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from prumo.accounts.selectors import select_members
from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference, build_answer
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_currency, format_day, format_duration
from prumo.core.models import Membership
from prumo.core.periods import get_month_period
from prumo.orders.selectors import select_orders
from prumo.payouts.selectors import summarize_owed_work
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


def build_order_filter(actor: Membership, query: Query) -> dict[str, str]:
    """A question names an order by its number, and the list of entries takes its id."""
    number = query.get_subject_id("order")
    order = select_orders(actor).filter(number=number).first() if number else None
    return {"order_id": str(order.id)} if order else {}


def default_to_current_month(actor: Membership, query: Query) -> None:
    """An order's work is asked about as a whole, so it gets no default period."""
    if not query.period and "order" not in query.subjects:
        query.period = get_month_period(actor.tenant.get_today())


def format_figure(field: str, figure: Any) -> str:
    return format_duration(figure) if field == "minutes" else format_currency(figure)


def list_entry_references(
    query: Query, entries: QuerySet[TimeEntry], *, field: str = "minutes"
) -> list[Reference]:
    references = []
    for entry in entries.select_related("member", "contract")[: MAX_REFERENCE_COUNT + 1]:
        subject = entry.contract if "member" in query.subjects else entry.member
        label = " · ".join(
            map(str, filter(None, [format_day(entry.date), subject, entry.reject_reason]))
        )
        detail = format_figure(field, getattr(entry, field))
        references.append(Reference(Entity.TIME_ENTRY, entry.id, label, detail))
    return references


def list_references(
    actor: Membership, query: Query, entries: QuerySet[TimeEntry], *, field: str
) -> list[Reference]:
    """Link one person's entries, or the people with the most approved `minutes` or `value`."""
    if "member" in query.subjects:
        return list_entry_references(
            query, entries.exclude(status=EntryStatus.REJECTED), field=field
        )
    approved_entries = entries.filter(status=EntryStatus.APPROVED)
    totals = approved_entries.values_list("member_id").annotate(total=Sum(field))
    top_totals = dict(totals.order_by("-total")[:MAX_REFERENCE_COUNT])
    members = select_members(actor).in_bulk(top_totals)
    return [
        Reference(
            Entity.MEMBER,
            member_id,
            members[member_id].name,
            format_figure(field, total),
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
    references = list_entry_references(query, entries)
    filters = {**build_order_filter(actor, query), "status": EntryStatus.PENDING}
    return build_answer(query, _("Pending hours"), sentence, references, list_filters=filters)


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
    references = list_entry_references(query, entries)
    filters = {**build_order_filter(actor, query), "status": EntryStatus.REJECTED}
    return build_answer(query, _("Rejected entries"), sentence, references, list_filters=filters)


def answer_worked_hours(actor: Membership, query: Query) -> Answer:
    default_to_current_month(actor, query)
    entries = select_entries(actor, query)
    summary = summarize_entries(entries)
    sentence = _("%(total)s logged: %(approved)s approved and %(pending)s pending.") % {
        "total": format_duration(summary.approved.minutes + summary.pending.minutes),
        "approved": format_duration(summary.approved.minutes),
        "pending": format_duration(summary.pending.minutes),
    }
    if not summary.approved.count and not summary.pending.count:
        sentence = _("No hours were logged.")
    references = list_references(actor, query, entries, field="minutes")
    filters = build_order_filter(actor, query)
    return build_answer(query, _("Hours worked"), sentence, references, list_filters=filters)


def describe_owed_work(actor: Membership, member_id: str | None) -> str:
    """The current month alone would omit earlier work that is still unpaid."""
    member = select_members(actor).get(id=member_id) if member_id else None
    if member and member.paid_through_payroll:
        return ""
    owed = summarize_owed_work(actor=actor, member=member)
    return _("Approved and still unpaid, over all months: %(amount)s.") % {
        "amount": format_currency(owed.amount + owed.unpaid_payout_amount)
    }


def answer_earnings(actor: Membership, query: Query) -> Answer:
    is_unfiltered = not query.period and set(query.subjects) <= {"member"}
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
        if is_unfiltered:
            sentence += "\n" + describe_owed_work(actor, query.get_subject_id("member"))
    references = list_references(actor, query, entries, field="value")
    filters = build_order_filter(actor, query)
    return build_answer(
        query, _("Value of the work"), sentence.strip(), references, list_filters=filters
    )
