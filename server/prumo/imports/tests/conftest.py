from decimal import Decimal

import pytest

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.factories import MemberFactory
from prumo.imports.tests.support import ImportClient


@pytest.fixture
def member(tenant):
    member = MemberFactory(tenant=tenant, name="Ana Lima", email="ana@example.com")
    MemberRateFactory(tenant=tenant, member=member)
    return member


@pytest.fixture
def contract(tenant):
    return ContractFactory(tenant=tenant, piece_rate=Decimal("12.50"))


@pytest.fixture
def importer(admin, member, contract, django_capture_on_commit_callbacks):
    return ImportClient(admin, django_capture_on_commit_callbacks)
