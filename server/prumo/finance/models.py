from django.db import models

from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord


class InvoiceStatus(models.TextChoices):
    """OVERDUE is never stored: it is an ISSUED invoice after `due_on`."""

    DRAFT = "draft"
    ISSUED = "issued"
    OVERDUE = "overdue"
    PAID = "paid"
    CANCELLED = "cancelled"


class Invoice(ClientRecord):
    entity = Entity.INVOICE

    contract = models.ForeignKey(Contract, models.PROTECT, related_name="invoices")
    number = models.CharField(max_length=20)
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    issued_on = models.DateField()
    due_on = models.DateField()
    status = models.CharField(max_length=10, choices=InvoiceStatus, default=InvoiceStatus.DRAFT)

    def __str__(self) -> str:
        return self.number


class TransactionType(models.TextChoices):
    IN = "in"
    OUT = "out"


class Transaction(ClientRecord):
    entity = Entity.TRANSACTION

    type = models.CharField(max_length=3, choices=TransactionType)
    category = models.CharField(max_length=NAME_MAX_LENGTH)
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
            models.Index(fields=["tenant", "date", "created_at", "id"], name="transaction_date")
        ]

    def __str__(self) -> str:
        return self.category
