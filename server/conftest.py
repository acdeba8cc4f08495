import pytest
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from django.test.utils import setup_databases, teardown_databases
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.core.roles import Role
from prumo.core.row_security import connect_as_owner
from prumo.core.tests.client import set_connection_tenant
from prumo.core.tests.factories import MemberFactory, TenantFactory

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


def pytest_configure(config):
    if not hasattr(config, "workerinput"):
        call_command("compile_translations")


@pytest.fixture(scope="session")
def django_db_setup(django_test_environment, django_db_blocker, django_db_modify_db_settings):
    """Create and drop the test database as the owner. Tests connect as the application role."""
    with django_db_blocker.unblock(), connect_as_owner():
        configuration = setup_databases(verbosity=0, interactive=False, serialized_aliases=())
        with connection.cursor() as cursor:
            # `transactional_db` truncates every table after each test.
            cursor.execute(
                f"GRANT TRUNCATE ON ALL TABLES IN SCHEMA public TO {settings.DATABASE_ROLE}"
            )
    yield
    with django_db_blocker.unblock(), connect_as_owner():
        teardown_databases(configuration, verbosity=0)


@pytest.fixture
def tenant(db):
    """The tenant whose rows the test's own queries see."""
    tenant = TenantFactory()
    set_connection_tenant(tenant.id)
    return tenant


@pytest.fixture
def admin(tenant):
    return MemberFactory(tenant=tenant, role=Role.ADMIN, name="Marina Alves")


@pytest.fixture
def staff(tenant):
    return MemberFactory(tenant=tenant, role=Role.STAFF, name="Júlia Prado")


@pytest.fixture
def provider(tenant):
    """A provider with an hourly rate of 50.00 and a daily rate of 300.00."""
    member = MemberFactory(tenant=tenant, role=Role.PROVIDER, name="Diego Souza")
    MemberRateFactory(tenant=tenant, member=member)
    return member
