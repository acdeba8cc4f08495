import datetime

import factory

from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.locations.tests.factories import LocationFactory
from prumo.scheduling.models import Shift


class ShiftFactory(TenantRecordFactory):
    class Meta:
        model = Shift

    member = build_subfactory(MemberFactory)
    location = build_subfactory(LocationFactory)
    starts_at = datetime.datetime.fromisoformat("2026-03-04T13:00-03:00")
    ends_at = factory.LazyAttribute(lambda shift: shift.starts_at + datetime.timedelta(hours=4))
