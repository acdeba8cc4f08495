import datetime

from prumo.contracts.models import Contract
from prumo.core.tests.factories import TenantRecordFactory


class ContractFactory(TenantRecordFactory):
    class Meta:
        model = Contract

    customer = "Manutenção Aurora"
    start_date = datetime.date(2026, 1, 1)
