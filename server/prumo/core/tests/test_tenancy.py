import pytest

from prumo.core.tenancy import run_for_each_tenant
from prumo.core.tests.factories import TenantFactory


def test_failure_in_one_tenant_does_not_skip_the_others(db):
    tenants = TenantFactory.create_batch(2)
    visited_tenants = []

    def fail_job(tenant):
        visited_tenants.append(tenant)
        raise ValueError

    with pytest.raises(ExceptionGroup):
        run_for_each_tenant(fail_job)

    assert set(visited_tenants) == set(tenants)
