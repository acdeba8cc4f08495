import factory
from django.utils import timezone

from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.privacy.models import DeletionRequest


class DeletionRequestFactory(TenantRecordFactory):
    class Meta:
        model = DeletionRequest

    member = build_subfactory(MemberFactory)
    requested_at = factory.LazyFunction(timezone.now)
