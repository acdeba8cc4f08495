"""The time and payment records that an employer keeps, as CSV files that name the person."""

from django.http import StreamingHttpResponse
from django.utils.translation import gettext as _

from prumo.core.csv_export import build_csv_response, iterate_in_batches
from prumo.core.models import Membership
from prumo.payouts.models import PayoutStatus
from prumo.timesheets.models import EntryKind, EntryStatus


def build_time_records_response(member: Membership) -> StreamingHttpResponse:
    labels: dict[str, str] = {
        EntryKind.HOURLY: _("Hourly"),
        EntryKind.DAILY: _("Daily rate"),
        EntryKind.PIECEWORK: _("Piecework"),
        EntryStatus.PENDING: _("Pending"),
        EntryStatus.APPROVED: _("Approved"),
        EntryStatus.REJECTED: _("Rejected"),
    }
    entries = (
        member.time_entries.filter(tenant_id=member.tenant_id)
        .select_related("contract")
        .order_by("date", "start", "id")
    )
    header = [
        *(_("Person"), _("Email"), _("Date"), _("Start"), _("End"), _("Break (min)"), _("Hours")),
        *(_("Contract"), _("Kind"), _("Quantity"), _("Rate"), _("Amount"), _("Status")),
    ]
    rows = (
        [
            *(member.name, member.email, entry.date, entry.start, entry.end),
            *(entry.break_min, entry.hours, entry.contract.customer if entry.contract else ""),
            *(labels[entry.kind], entry.quantity, entry.rate, entry.value, labels[entry.status]),
        ]
        for entry in iterate_in_batches(tenant_id=member.tenant_id, queryset=entries)
    )
    return build_csv_response(file_name="apontamentos.csv", header=header, rows=rows)


def build_payment_records_response(member: Membership) -> StreamingHttpResponse:
    payouts = (
        member.payouts.exclude(status=PayoutStatus.CANCELLED)
        .prefetch_related("adjustments")
        .order_by("date_to", "id")
    )
    header = [
        *(_("Person"), _("Email"), _("Start"), _("End"), _("Approved work"), _("Adjustments")),
        *(_("Adjustment descriptions"), _("Amount"), _("Payment date")),
    ]
    rows = [
        [
            *(member.name, member.email, payout.date_from, payout.date_to, payout.work_amount),
            payout.amount - payout.work_amount,
            ", ".join(adjustment.description for adjustment in payout.adjustments.all()),
            *(payout.amount, payout.paid_on),
        ]
        for payout in payouts
    ]
    return build_csv_response(file_name="repasses.csv", header=header, rows=rows)
