"""What the customer reads in an invoice's PDF: no worker's name, rate or notes."""

from textwrap import shorten

from django.db.models import Count, Q, Sum
from django.utils.translation import gettext as _

from prumo.core.errors import RuleError
from prumo.core.formatting import (
    format_currency,
    format_day,
    format_duration,
    format_full_date,
    format_quantity,
)
from prumo.core.pix import build_pix_payload
from prumo.finance.documents import Document, DocumentColumn, DocumentTable
from prumo.finance.models import Invoice, InvoiceStatus
from prumo.finance.selectors import get_finance_settings
from prumo.timesheets.models import EntryKind

SERVICE_MAX_LENGTH = 140


def build_invoice_pix_payload(invoice: Invoice) -> str | None:
    """Return None unless the invoice awaits payment and the company has a Pix key."""
    if invoice.status != InvoiceStatus.ISSUED:
        return None
    settings = get_finance_settings(invoice.tenant_id)
    if not settings.pix_key:
        return None
    return build_pix_payload(
        key=settings.pix_key,
        name=invoice.tenant.name,
        city=settings.pix_city,
        amount=invoice.amount,
        reference=f"FAT{invoice.number}",
    )


def describe_service(order_number: int | None, order_description: str | None) -> str:
    if order_number is None:
        return _("Work under the contract")
    title = _("Order %(number)s") % {"number": order_number}
    if not order_description:
        return title
    return shorten(f"{title} · {order_description}", SERVICE_MAX_LENGTH, placeholder="…")


def build_work_table(invoice: Invoice) -> DocumentTable:
    """One row per day and service order."""
    groups = (
        invoice.time_entries.values("date", "order__number", "order__description")
        .annotate(
            member_count=Count("member", distinct=True),
            piece_count=Sum("quantity", filter=Q(kind=EntryKind.PIECEWORK)),
            total_minutes=Sum("minutes"),
        )
        .order_by("date", "order__number")
    )
    rows = [
        [
            format_day(group["date"]),
            describe_service(group["order__number"], group["order__description"]),
            str(group["member_count"]),
            format_quantity(group["piece_count"]) if group["piece_count"] else "–",
            format_duration(group["total_minutes"]),
        ]
        for group in groups
    ]
    total_minutes = sum(group["total_minutes"] for group in groups)
    return DocumentTable(
        title=_("Work done"),
        columns=[
            DocumentColumn(_("Date")),
            DocumentColumn(_("Service"), weight=4),
            DocumentColumn(_("Workers"), is_numeric=True),
            DocumentColumn(_("Pieces"), is_numeric=True),
            DocumentColumn(_("Hours"), is_numeric=True),
        ],
        rows=rows,
        total_row=[_("Total"), "", "", "", format_duration(total_minutes)],
    )


def list_details(invoice: Invoice) -> list[tuple[str, str]]:
    details = [
        (_("Issued on"), format_full_date(invoice.issued_on)),
        (_("Due on"), format_full_date(invoice.due_on)),
    ]
    if invoice.work_from and invoice.work_to:
        period = f"{format_day(invoice.work_from)} – {format_day(invoice.work_to)}"
        details.append((_("Period"), period))
    if invoice.contract.code:
        details.append((_("Contract"), invoice.contract.code))
    if invoice.status == InvoiceStatus.PAID:
        details.append((_("Paid on"), format_full_date(invoice.transaction.date)))
    return details


def build_invoice_document(invoice: Invoice) -> Document:
    if invoice.status not in (InvoiceStatus.ISSUED, InvoiceStatus.PAID):
        raise RuleError("invoice_not_issued", _("Only an issued invoice has a PDF."))
    return Document(
        title=_("Invoice %(number)s") % {"number": invoice.number},
        recipient=invoice.contract.customer,
        details=list_details(invoice),
        total_label=_("Total"),
        total=format_currency(invoice.amount),
        description=invoice.description,
        tables=[build_work_table(invoice)],
        pix_payload=build_invoice_pix_payload(invoice),
        footnote=_("This is a billing record, not a tax document (NFS-e)."),
    )
