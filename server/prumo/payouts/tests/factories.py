import datetime
from decimal import Decimal

import factory

from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.payouts.models import Payout


class PayoutFactory(TenantRecordFactory):
    class Meta:
        model = Payout

    member = build_subfactory(MemberFactory)
    date_from = datetime.date(2026, 3, 1)
    date_to = datetime.date(2026, 3, 31)
    amount = Decimal("200.00")
    work_amount = factory.SelfAttribute("amount")
