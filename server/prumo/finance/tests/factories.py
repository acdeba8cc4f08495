import datetime
from decimal import Decimal

import factory

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.factories import TenantRecordFactory, build_subfactory
from prumo.finance.models import Invoice, Transaction, TransactionType


class InvoiceFactory(TenantRecordFactory):
    class Meta:
        model = Invoice

    contract = build_subfactory(ContractFactory)
    number = factory.Sequence(lambda index: f"2025-{index:03}")
    amount = Decimal("1000.00")
    issued_on = datetime.date(2026, 3, 1)
    due_on = datetime.date(2026, 3, 31)


class TransactionFactory(TenantRecordFactory):
    class Meta:
        model = Transaction

    type = TransactionType.IN
    category = "Serviços"
    amount = Decimal("100.00")
    date = datetime.date(2026, 3, 4)
