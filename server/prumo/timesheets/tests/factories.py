import datetime
import uuid
from decimal import Decimal

import factory

from prumo.contracts.consumption import Consumption, add_contract_consumption
from prumo.core.tenancy import tenant_transaction
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.timesheets.models import EntryKind, EntryStatus, TimeEntry


class TimeEntryFactory(TenantRecordFactory):
    """A pending entry of 4 hours and 200.00. An approved one is added to its contract."""

    class Meta:
        model = TimeEntry

    client_id = factory.LazyFunction(uuid.uuid4)
    member = build_subfactory(MemberFactory)
    date = datetime.date(2026, 3, 4)
    start = datetime.time(8)
    end = datetime.time(12)
    minutes = 240
    kind = EntryKind.HOURLY
    rate = Decimal("50.00")
    value = Decimal("200.00")

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        entry = super()._create(model_class, *args, **kwargs)
        if entry.status == EntryStatus.APPROVED and entry.contract_id:
            consumptions = {entry.contract_id: Consumption(entry.minutes, Decimal(entry.value))}
            with tenant_transaction(entry.tenant_id):
                add_contract_consumption(tenant_id=entry.tenant_id, consumptions=consumptions)
        return entry
