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
INVOICE_NUMBER_PATTERN = re.compile(
    r"\b(?:fatura|nota|invoice) (?:n |numero |number )?(?:(?P<year>\d{4})-)?(?P<sequence>\d{1,9})\b"
)


def build_invoice_reference(invoice: Invoice) -> Reference:
    label = f"{invoice.number} · {invoice.contract}"
    return Reference(Entity.INVOICE, invoice.id, label, format_currency(invoice.amount))


def list_invoice_references(invoices: QuerySet[Invoice]) -> list[Reference]:
    first_invoices = invoices.select_related("contract")[: MAX_REFERENCE_COUNT + 1]
    return [build_invoice_reference(invoice) for invoice in first_invoices]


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
        InvoiceStatus.CANCELLED: _("It was cancelled."),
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
    totals = invoices.aggregate(count=Count("id"), total=Sum("amount", default=0))
    sentence = _("Issued invoices: %(count)s, worth %(total)s.") % {
        "count": totals["count"],
        "total": format_currency(totals["total"]),
    }
    references = list_invoice_references(invoices)
    return build_answer(query, _("Invoices by issue date"), sentence, references)


def answer_invoices(actor: Membership, query: Query) -> Answer:
    """A period applies to the payment date of paid invoices, and to the due date of open ones."""
    if match := INVOICE_NUMBER_PATTERN.search(query.text):
        return answer_invoice(actor, query, year=match["year"], sequence=int(match["sequence"]))
    if query.period and re.search(r"\b(emitid|emitimos|issued)", query.text):
        return answer_issued_invoices(actor, query, query.period)
    is_about_paid = re.search(PAID_INVOICES_PATTERN, query.text)
    invoices = select_invoices(actor).filter(
        status=InvoiceStatus.PAID if is_about_paid else InvoiceStatus.ISSUED,
        **build_contract_filter(query),
    )
    if query.period:
        lookup = "transaction__date__range" if is_about_paid else "due_on__range"
        invoices = invoices.filter(**{lookup: (query.period.date_from, query.period.date_to)})
    is_overdue = build_overdue_filter(actor.tenant.get_today())
    totals = invoices.aggregate(
        count=Count("id"),
        total=Sum("transaction__amount" if is_about_paid else "amount", default=0),
        overdue_count=Count("id", filter=is_overdue),
        overdue=Sum("amount", filter=is_overdue, default=0),
    )
    values = {
        **totals,
        "total": format_currency(totals["total"]),
        "overdue": format_currency(totals["overdue"]),
    }
    references = list_invoice_references(invoices if is_about_paid else invoices.order_by("due_on"))
    if is_about_paid:
        sentence = _("Paid invoices: %(count)s, with %(total)s received.") % values
        return build_answer(query, _("Invoices by payment date"), sentence, references)
    sentence = _(
        "Open invoices: %(count)s, worth %(total)s. Overdue: %(overdue_count)s, worth %(overdue)s."
    )
    return build_answer(query, _("Invoices by due date"), sentence % values, references)
