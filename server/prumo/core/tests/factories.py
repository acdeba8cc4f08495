import factory
from django.contrib.auth.hashers import make_password
from factory.django import DjangoModelFactory

from prumo.core.models import Membership, Tenant, User
from prumo.core.roles import Role
from prumo.core.tenancy import tenant_transaction

PASSWORD = "fio-de-prumo-27"


class TenantFactory(DjangoModelFactory):
    class Meta:
        model = Tenant

    name = "Volt Serviços"
    code = factory.Sequence(lambda index: f"tenant{index}")
    domain = factory.LazyAttribute(lambda tenant: f"{tenant.code}.example.com")


class TenantRecordFactory(DjangoModelFactory):
    """Requires `tenant=`, and inserts the row under that tenant's row-level security."""

    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        with tenant_transaction(kwargs["tenant"].id):
            return super()._create(model_class, *args, **kwargs)


def build_subfactory(factory_class, **kwargs):
    """Declare a related record in the same tenant."""
    return factory.SubFactory(factory_class, tenant=factory.SelfAttribute("..tenant"), **kwargs)


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    name = "Diego Souza"
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.LazyFunction(lambda: make_password(PASSWORD))


class MemberFactory(TenantRecordFactory):
    class Meta:
        model = Membership

    name = factory.Sequence(lambda index: f"Member {index}")
    email = factory.Sequence(lambda index: f"member{index}@example.com")
    role = Role.PROVIDER
    user = factory.SubFactory(
        UserFactory, name=factory.SelfAttribute("..name"), email=factory.SelfAttribute("..email")
    )
