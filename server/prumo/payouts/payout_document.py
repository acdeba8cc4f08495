from django.utils.translation import gettext as _

from prumo.core.formatting import (
    format_currency,
    format_day,
    format_duration,
    format_full_date,
    format_quantity,
)
from prumo.finance.documents import Document, DocumentColumn, DocumentTable
from prumo.payouts.models import Payout, PayoutStatus
from prumo.payouts.selectors import select_statement_entries
from prumo.timesheets.models import EntryKind, TimeEntry


def describe_status(payout: Payout) -> str:
    if payout.paid_on:
        return _("Paid on %(date)s") % {"date": format_full_date(payout.paid_on)}
    return _("Canceled payout") if payout.status == PayoutStatus.CANCELLED else _("To be paid")


def describe_pricing(entry: TimeEntry) -> str:
    if entry.kind == EntryKind.DAILY:
        return _("Daily rate")
    if entry.kind == EntryKind.PIECEWORK and entry.quantity:
        return f"{format_quantity(entry.quantity)} × {format_currency(entry.rate)}"
    return f"{format_currency(entry.rate)}/h"


def build_work_table(payout: Payout) -> DocumentTable:
    total_duration = format_duration(payout.minutes)
    return DocumentTable(
        title=_("Approved work"),
        columns=[
            DocumentColumn(_("Date"), 3),
            DocumentColumn(_("Time"), 4),
            DocumentColumn(_("Contract"), 7),
            DocumentColumn(_("Hours"), 3, is_numeric=True),
            DocumentColumn(_("Basis"), 5, is_numeric=True),
            DocumentColumn(_("Amount"), 5, is_numeric=True),
        ],
        rows=[
            [
                format_day(entry.date),
                f"{entry.start:%H:%M}–{entry.end:%H:%M}",
                entry.contract.customer if entry.contract else "",
                format_duration(entry.minutes),
                describe_pricing(entry),
                format_currency(entry.value),
            ]
            for entry in select_statement_entries(payout)
        ],
        total_row=[_("Total"), "", "", total_duration, "", format_currency(payout.work_amount)],
    )


def build_adjustment_table(payout: Payout) -> DocumentTable:
    return DocumentTable(
        title=_("Adjustments"),
        columns=[DocumentColumn(_("Description"), 4), DocumentColumn(_("Amount"), is_numeric=True)],
        rows=[
            [adjustment.description, format_currency(adjustment.amount)]
            for adjustment in payout.adjustments.all()
        ],
    )


def build_payout_document(payout: Payout) -> Document:
    return Document(
        title=_("Payout statement"),
        recipient=payout.member.name,
        details=[
            (_("Period start"), format_full_date(payout.date_from)),
            (_("Period end"), format_full_date(payout.date_to)),
            (_("Status"), describe_status(payout)),
        ],
        total_label=_("Payout total"),
        total=format_currency(payout.amount),
        tables=[build_work_table(payout), build_adjustment_table(payout)],
    )
