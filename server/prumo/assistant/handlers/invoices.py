import re

from django.db.models import Count, QuerySet, Sum
from django.utils.translation import gettext as _

from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference, build_answer
from prumo.assistant.handlers.finance import build_contract_filter
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_currency, format_day
from prumo.core.models import Membership
from prumo.core.periods import Period
from prumo.finance.models import Invoice, InvoiceStatus
from prumo.finance.selectors import (
    build_overdue_filter,
    select_invoices,
)

PAID_INVOICES_PATTERN = (
    r"(?<!nao )(?<!nao foram )\b(pagas|recebidas|quitadas)|(?<!not )invoices paid|paid invoices"
)
ISSUED_INVOICES_PATTERN = r"\b(emitid|emitimos|issued)"
OVERDUE_INVOICES_PATTERN = r"\b(vencid|atras|overdue|late\b|past due)"
INVOICE_NUMBER_PATTERN = re.compile(
    r"\b(?:fatura|nota|invoice) (?:n |numero |number )?(?:(?P<year>\d{4})-)?(?P<sequence>\d{1,9})\b"
)


def build_invoice_reference(invoice: Invoice) -> Reference:
    label = f"{invoice.number} · {invoice.contract}"
    return Reference(Entity.INVOICE, invoice.id, label, format_currency(invoice.amount))


def list_invoice_references(invoices: QuerySet[Invoice]) -> list[Reference]:
    first_invoices = invoices.select_related("contract")[: MAX_REFERENCE_COUNT + 1]
    return [build_invoice_reference(invoice) for invoice in first_invoices]


def format_totals(invoices: QuerySet[Invoice], field: str = "amount") -> dict[str, object]:
    totals = invoices.aggregate(count=Count("id"), total=Sum(field, default=0))
    return {"count": totals["count"], "total": format_currency(totals["total"])}


def answer_invoice(actor: Membership, query: Query, *, year: str | None, sequence: int) -> Answer:
    """Without `year`, the newest invoice whose number ends in `sequence` is meant."""
    query.period = None
    invoices = select_invoices(actor).filter(number__endswith=f"{year or ''}-{sequence:03}")
    invoice = invoices.select_related("contract").first()
    if invoice is None:
        return build_answer(query, _("Invoices"), _("I found no invoice with that number."))
    sentences = {
        InvoiceStatus.DRAFT: _("It is still a draft."),
        InvoiceStatus.ISSUED: _("It is unpaid, with due date %(day)s.")
        % {"day": format_day(invoice.due_on)},
        InvoiceStatus.PAID: _("It is paid."),
        InvoiceStatus.CANCELLED: _("It was canceled."),
    }
    return build_answer(
        query,
        _("Invoices"),
        sentences[InvoiceStatus(invoice.status)],
        [build_invoice_reference(invoice)],
        detail=invoice.number,
    )


def answer_issued_invoices(actor: Membership, query: Query, period: Period) -> Answer:
    invoices = select_invoices(actor).filter(
        status__in=(InvoiceStatus.ISSUED, InvoiceStatus.PAID),
        issued_on__range=(period.date_from, period.date_to),
        **build_contract_filter(query),
    )
    sentence = _("Issued invoices: %(count)s, worth %(total)s.") % format_totals(invoices)
    references = list_invoice_references(invoices)
    return build_answer(query, _("Invoices by issue date"), sentence, references)


def filter_invoices(
    actor: Membership, query: Query, *, status: InvoiceStatus, date_field: str
) -> QuerySet[Invoice]:
    """The query's period applies to `date_field`."""
    invoices = select_invoices(actor).filter(status=status, **build_contract_filter(query))
    if not query.period:
        return invoices
    date_range = (query.period.date_from, query.period.date_to)
    return invoices.filter(**{f"{date_field}__range": date_range})


def answer_paid_invoices(actor: Membership, query: Query) -> Answer:
    invoices = filter_invoices(
        actor, query, status=InvoiceStatus.PAID, date_field="transaction__date"
    )
    sentence = _("Paid invoices: %(count)s, with %(total)s received.") % format_totals(
        invoices, "transaction__amount"
    )
    references = list_invoice_references(invoices)
    return build_answer(query, _("Invoices by payment date"), sentence, references)


def answer_open_invoices(actor: Membership, query: Query) -> Answer:
    invoices = filter_invoices(actor, query, status=InvoiceStatus.ISSUED, date_field="due_on")
    overdue_invoices = invoices.filter(build_overdue_filter(actor.tenant.get_today()))
    lines = [_("Overdue invoices: %(count)s, worth %(total)s.") % format_totals(overdue_invoices)]
    if re.search(OVERDUE_INVOICES_PATTERN, query.text):
        invoices = overdue_invoices
    else:
        lines.insert(0, _("Open invoices: %(count)s, worth %(total)s.") % format_totals(invoices))
    references = list_invoice_references(invoices.order_by("due_on"))
    return build_answer(query, _("Invoices by due date"), "\n".join(lines), references)


def answer_invoices(actor: Membership, query: Query) -> Answer:
    if match := INVOICE_NUMBER_PATTERN.search(query.text):
        return answer_invoice(actor, query, year=match["year"], sequence=int(match["sequence"]))
    if query.period and re.search(ISSUED_INVOICES_PATTERN, query.text):
        return answer_issued_invoices(actor, query, query.period)
    if re.search(PAID_INVOICES_PATTERN, query.text):
        return answer_paid_invoices(actor, query)
    return answer_open_invoices(actor, query)
