import datetime
from decimal import Decimal

import pytest
import time_machine

from prumo.announcements.models import Announcement
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.factories import MemberFactory
from prumo.finance.tests.factories import InvoiceFactory, TransactionFactory
from prumo.orders.tests.factories import AssignmentFactory, CustomerRequestFactory, OrderFactory
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.timesheets.tests.factories import TimeEntryFactory
from prumo.warehouse.tests.factories import StockItemFactory


@pytest.fixture
def company(tenant, admin, staff, provider):
    """A company on Wednesday 4 March 2026, in which Diego Souza and Ana Lima both worked."""
    with time_machine.travel(datetime.datetime.fromisoformat("2026-03-04T10:00-03:00")):
        colleague = MemberFactory(tenant=tenant, name="Ana Lima")
        contract = ContractFactory(tenant=tenant, budget_amount=Decimal(1000))
        for member, minutes in [(provider, 240), (colleague, 150)]:
            for day, status in [(2, "approved"), (3, "pending"), (4, "rejected")]:
                TimeEntryFactory(
                    tenant=tenant,
                    member=member,
                    contract=contract,
                    date=datetime.date(2026, 3, day),
                    status=status,
                    minutes=minutes + day,
                    value=Decimal(minutes + day),
                )
            order = OrderFactory(tenant=tenant, created_by=staff)
            AssignmentFactory(tenant=tenant, member=member, order=order)
            ShiftFactory(tenant=tenant, member=member)
        CustomerRequestFactory(tenant=tenant)
        StockItemFactory(tenant=tenant, on_hand=Decimal(7))
        InvoiceFactory(tenant=tenant, contract=contract, status="issued")
        TransactionFactory(tenant=tenant, amount=Decimal("123.45"))
        Announcement.objects.create(tenant=tenant, author=admin, title="Troca de EPI", body="Sexta")
        yield
