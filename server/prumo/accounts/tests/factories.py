import datetime
from decimal import Decimal

from prumo.accounts.models import MemberRate
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory


class MemberRateFactory(TenantRecordFactory):
    class Meta:
        model = MemberRate

    member = build_subfactory(MemberFactory)
    effective_from = datetime.date(2026, 1, 1)
    hourly_rate = Decimal("50.00")
    daily_rate = Decimal("300.00")
