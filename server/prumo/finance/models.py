from decimal import Decimal

from django.db import models

from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.formatting import format_currency
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, TenantRecord


class FinanceSettings(TenantRecord):
    entity = Entity.FINANCE_SETTINGS

    opening_balance = models.DecimalField(max_digits=14, decimal_places=2, default=Decimal(0))
    pix_key = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    pix_city = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant"], name="finance_settings_tenant")]

    def __str__(self) -> str:
        return self.tenant.name


class InvoiceStatus(models.TextChoices):
    """OVERDUE is never stored: it is an ISSUED invoice after `due_on`."""

    DRAFT = "draft"
    ISSUED = "issued"
    OVERDUE = "overdue"
    PAID = "paid"
    CANCELLED = "cancelled"


class Invoice(ClientRecord):
    """`work_from`, `work_to` and `entry_count` describe the billed time entries, if any.

    The date and the amount of a payment are those of `transaction`.
    """

    entity = Entity.INVOICE

    contract = models.ForeignKey(Contract, models.PROTECT, related_name="invoices")
    number = models.CharField(max_length=20)
    description = models.TextField(blank=True)
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    issued_on = models.DateField()
    due_on = models.DateField()
    status = models.CharField(max_length=10, choices=InvoiceStatus, default=InvoiceStatus.DRAFT)
    work_from = models.DateField(null=True)
    work_to = models.DateField(null=True)
    entry_count = models.PositiveIntegerField(default=0)
    overdue_notified = models.BooleanField(default=False)

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            models.UniqueConstraint(fields=["tenant", "number"], name="invoice_number"),
        ]
        indexes = [
            models.Index(fields=["tenant", "issued_on", "created_at", "id"], name="invoice_date"),
            models.Index(fields=["tenant", "status", "due_on"], name="invoice_status"),
        ]

    def __str__(self) -> str:
        return self.number


class TransactionType(models.TextChoices):
    IN = "in"
    OUT = "out"


class Transaction(ClientRecord):
    """`date` is the day of payment, or the due date while `paid` is false.

    `category` is blank for an invoice's or a payout's transaction. Read `category_name`, which
    `select_transactions` annotates.
    """

    entity = Entity.TRANSACTION

    type = models.CharField(max_length=3, choices=TransactionType)
    category = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    description = models.TextField(blank=True)
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    date = models.DateField()
    paid = models.BooleanField(default=True)
    contract = models.ForeignKey(Contract, models.PROTECT, null=True, related_name="transactions")
    invoice = models.OneToOneField(Invoice, models.PROTECT, null=True, related_name="transaction")
    payout = models.OneToOneField(
        "payouts.Payout", models.PROTECT, null=True, related_name="transaction"
    )

    class Meta(ClientRecord.Meta):
        indexes = [
            models.Index(
                fields=["tenant", "date", "created_at", "id"],
                include=["type", "paid", "amount"],
                name="transaction_date",
            ),
            models.Index(
                fields=["tenant", "date"], condition=models.Q(paid=False), name="transaction_unpaid"
            ),
        ]

    def __str__(self) -> str:
        return self.category or format_currency(self.amount)
