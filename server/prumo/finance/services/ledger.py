"""Writes to the ledger.

A transaction that an invoice or a payout created is linked: it changes only through its owner,
which locks its own row and calls the `*_linked_*` functions.
"""

import datetime
from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.audit.services import (
    Change,
    create_record,
    delete_record,
    log_changes,
    take_snapshot,
    update_record,
)
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.finance.models import Invoice, Transaction, TransactionType


def lock_manual_transaction(transaction: Transaction) -> None:
    transaction.refresh_from_db(from_queryset=Transaction.objects.select_for_update())
    if transaction.invoice_id or transaction.payout_id:
        raise RuleError(
            "transaction_linked", _("This transaction changes only through its invoice or payout.")
        )


def create_transaction(*, actor: Membership, **values: Any) -> Transaction:
    return create_record(actor=actor, record=Transaction(tenant_id=actor.tenant_id, **values))


def update_transaction(
    *, actor: Membership, transaction: Transaction, **values: Any
) -> Transaction:
    lock_manual_transaction(transaction)
    return update_record(actor=actor, record=transaction, values=values)


def pay_transaction(*, actor: Membership, transaction: Transaction) -> Transaction:
    """Mark `transaction` as paid today. One that is already paid keeps its date."""
    lock_manual_transaction(transaction)
    if transaction.paid:
        return transaction
    values = {"paid": True, "date": actor.tenant.get_today()}
    return update_record(actor=actor, record=transaction, values=values, action="paid")


def delete_transaction(*, actor: Membership, transaction: Transaction) -> None:
    lock_manual_transaction(transaction)
    delete_record(actor=actor, record=transaction)


def create_invoice_transaction(
    *, actor: Membership, invoice: Invoice, amount: Decimal, date: datetime.date
) -> Transaction:
    return create_transaction(
        actor=actor,
        type=TransactionType.IN,
        amount=amount,
        date=date,
        contract_id=invoice.contract_id,
        invoice=invoice,
    )


def create_payout_transactions(
    *, actor: Membership, amounts_by_payout_id: Mapping[UUID, Decimal], date: datetime.date
) -> list[Transaction]:
    """Create one unpaid `out` transaction per payout, in a fixed number of queries."""
    transactions = Transaction.objects.bulk_create(
        Transaction(
            tenant_id=actor.tenant_id,
            type=TransactionType.OUT,
            amount=amount,
            date=date,
            paid=False,
            payout_id=payout_id,
        )
        for payout_id, amount in amounts_by_payout_id.items()
    )
    changes = [Change(record, None, take_snapshot(record)) for record in transactions]
    log_changes(actor=actor, action="created", changes=changes)
    return transactions


def change_linked_amount(*, actor: Membership, transaction: Transaction, amount: Decimal) -> None:
    update_record(actor=actor, record=transaction, values={"amount": amount})


def pay_linked_transaction(
    *, actor: Membership, transaction: Transaction, date: datetime.date
) -> None:
    values = {"paid": True, "date": date}
    update_record(actor=actor, record=transaction, values=values, action="paid")


def undo_linked_payment(*, actor: Membership, transaction: Transaction) -> None:
    update_record(actor=actor, record=transaction, values={"paid": False}, action="payment_undone")


def delete_linked_transaction(*, actor: Membership, transaction: Transaction) -> None:
    delete_record(actor=actor, record=transaction)
