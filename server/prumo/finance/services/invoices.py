import datetime
from decimal import Decimal
from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import allocate_number, lock_members
from prumo.core.models import Membership, Tenant
from prumo.core.roles import ADMIN_ONLY, MANAGERS, Audience
from prumo.core.validation import validate_not_future
from prumo.finance.billing import apply_markup, select_billable_entries
from prumo.finance.limits import validate_changed_entry_count
from prumo.finance.models import Invoice, InvoiceStatus
from prumo.finance.notification_templates import INVOICE_OVERDUE
from prumo.finance.selectors import ZERO, build_overdue_filter
from prumo.finance.services.ledger import create_invoice_transaction, delete_linked_transaction
from prumo.notifications.services import notify_roles
from prumo.timesheets.models import TimeEntry


def validate_due_date(issued_on: datetime.date, due_on: datetime.date) -> None:
    if due_on < issued_on:
        raise RuleError("invalid", _("The due date is before the issue date."), field="due_on")


def lock_invoice(invoice: Invoice) -> None:
    invoice.refresh_from_db(from_queryset=Invoice.objects.select_for_update(no_key=True))


def lock_draft(invoice: Invoice) -> None:
    lock_invoice(invoice)
    if invoice.status != InvoiceStatus.DRAFT:
        raise RuleError("invoice_not_draft", _("This invoice is no longer a draft."))


def validate_open(invoice: Invoice) -> None:
    if invoice.status != InvoiceStatus.ISSUED:
        raise RuleError("invoice_not_open", _("This invoice is not awaiting payment."))


def lock_entries(actor: Membership, entries: QuerySet[TimeEntry]) -> list[TimeEntry]:
    """Lock the members first, as a payout does, then the rows, as reopening an entry does."""
    members = lock_members(
        tenant_id=actor.tenant_id, member_ids=set(entries.values_list("member_id", flat=True))
    )
    member_entries = entries.filter(member_id__in=members).only("value", "invoice").order_by("id")
    return list(member_entries.select_for_update(no_key=True))


def assign_entries(actor: Membership, entries: list[TimeEntry], invoice: Invoice | None) -> None:
    if not entries:
        return
    entry_ids = [entry.id for entry in entries]
    TimeEntry.objects.filter(tenant_id=actor.tenant_id, id__in=entry_ids).update(invoice=invoice)
    publish_event(
        tenant_id=actor.tenant_id,
        entity=Entity.TIME_ENTRY,
        ids_by_audience={Audience(MANAGERS): []},
    )


def allocate_invoice_number(tenant: Tenant) -> str:
    year = tenant.get_today().year
    return f"{year}-{allocate_number(tenant_id=tenant.id, sequence_name=f'invoice:{year}'):03}"


def create_invoice(*, actor: Membership, **values: Any) -> Invoice:
    invoice = Invoice(tenant_id=actor.tenant_id, **values)
    validate_due_date(invoice.issued_on, invoice.due_on)
    invoice.number = allocate_invoice_number(actor.tenant)
    return create_record(actor=actor, record=invoice)


def create_invoice_from_work(
    *,
    actor: Membership,
    contract: Contract,
    date_from: datetime.date,
    date_to: datetime.date,
    amount: Decimal | None = None,
    expected_value: Decimal | None = None,
    **values: Any,
) -> Invoice:
    """Create a draft that holds the contract's approved, unbilled entries of the period."""
    billable_entries = select_billable_entries(contract).filter(date__range=(date_from, date_to))
    validate_changed_entry_count(billable_entries)
    entries = lock_entries(actor, billable_entries)
    if not entries:
        raise RuleError("nothing_to_bill", _("There is no approved work to bill in this period."))
    value = sum((entry.value for entry in entries), ZERO)
    if expected_value is not None and value != expected_value:
        raise RuleError(
            "billable_work_changed", _("The work to bill has changed. Check the amount again.")
        )
    amount = amount or apply_markup(contract, value)
    if not amount:
        raise RuleError("invalid", _("This work has no value. Enter an amount."), field="amount")
    invoice = create_invoice(
        actor=actor,
        contract=contract,
        amount=amount,
        work_from=date_from,
        work_to=date_to,
        entry_count=len(entries),
        **values,
    )
    assign_entries(actor, entries, invoice)
    return invoice


def update_invoice(*, actor: Membership, invoice: Invoice, **values: Any) -> Invoice:
    lock_draft(invoice)
    validate_due_date(
        values.get("issued_on", invoice.issued_on), values.get("due_on", invoice.due_on)
    )
    return update_record(actor=actor, record=invoice, values=values)


def change_status(
    actor: Membership, invoice: Invoice, status: InvoiceStatus, action: str
) -> Invoice:
    return update_record(actor=actor, record=invoice, values={"status": status}, action=action)


def issue_invoice(*, actor: Membership, invoice: Invoice) -> Invoice:
    lock_draft(invoice)
    return change_status(actor, invoice, InvoiceStatus.ISSUED, "issued")


def validate_repeated_payment(
    invoice: Invoice, paid_on: datetime.date | None, amount_received: Decimal | None
) -> None:
    payment = invoice.transaction
    if paid_on not in (None, payment.date) or amount_received not in (None, payment.amount):
        raise RuleError("invoice_already_paid", _("This invoice already has another payment."))


def pay_invoice(
    *,
    actor: Membership,
    invoice: Invoice,
    paid_on: datetime.date | None = None,
    amount_received: Decimal | None = None,
) -> Invoice:
    """Record the payment, by default today and in full. Repeating it changes nothing."""
    lock_invoice(invoice)
    if invoice.status == InvoiceStatus.PAID:
        validate_repeated_payment(invoice, paid_on, amount_received)
        return invoice
    validate_open(invoice)
    validate_not_future(paid_on, tenant=actor.tenant, field="paid_on")
    if amount_received and amount_received > invoice.amount:
        raise RuleError(
            "invalid", _("This is more than the invoice's amount."), field="amount_received"
        )
    create_invoice_transaction(
        actor=actor,
        invoice=invoice,
        amount=amount_received or invoice.amount,
        date=paid_on or actor.tenant.get_today(),
    )
    return change_status(actor, invoice, InvoiceStatus.PAID, "paid")


def undo_invoice_payment(*, actor: Membership, invoice: Invoice) -> Invoice:
    lock_invoice(invoice)
    if invoice.status != InvoiceStatus.PAID:
        raise RuleError("invoice_not_paid", _("This invoice is not paid."))
    delete_linked_transaction(actor=actor, transaction=invoice.transaction)
    return change_status(actor, invoice, InvoiceStatus.ISSUED, "payment_undone")


def cancel_invoice(*, actor: Membership, invoice: Invoice) -> Invoice:
    lock_invoice(invoice)
    if invoice.status != InvoiceStatus.DRAFT:
        validate_open(invoice)
    assign_entries(actor, lock_entries(actor, invoice.time_entries.all()), None)
    return change_status(actor, invoice, InvoiceStatus.CANCELLED, "cancelled")


def notify_overdue_invoices(*, tenant: Tenant) -> None:
    """Notify the admins once per overdue invoice. Overlapping runs skip each other's rows."""
    invoices = (
        Invoice.objects.filter(build_overdue_filter(tenant.get_today()))
        .filter(tenant=tenant, overdue_notified=False)
        .select_related("contract")
        .select_for_update(of=["self"], no_key=True, skip_locked=True)
    )
    for invoice in invoices:
        update_record(
            actor=None, record=invoice, values={"overdue_notified": True}, action="became_overdue"
        )
        notify_roles(
            tenant_id=tenant.id,
            roles=ADMIN_ONLY,
            template=INVOICE_OVERDUE,
            ref_id=invoice.id,
            params={
                "number": invoice.number,
                "customer": invoice.contract.customer,
                "amount": str(invoice.amount),
            },
        )
