import datetime
from decimal import Decimal
from functools import cache

from django.contrib.auth.hashers import make_password

from prumo.accounts.models import MemberRate
from prumo.core.models import MemberKind, Membership, Tenant, User
from prumo.core.roles import Role
from prumo.core.tenancy import tenant_transaction

hash_password = cache(make_password)


def create_member(*, tenant: Tenant, name: str, email: str, password: str, role: str) -> Membership:
    """Create an account and its membership. A provider earns 50.00 an hour and 300.00 a day."""
    is_provider = role == Role.PROVIDER
    with tenant_transaction(tenant.id):
        user, _ = User.objects.get_or_create(
            email=email, defaults={"name": name, "password": hash_password(password)}
        )
        kind = MemberKind.EXTERNAL if is_provider else MemberKind.EMPLOYEE
        member = Membership.objects.create(
            tenant=tenant, user=user, name=name, email=email, role=role, kind=kind
        )
        if is_provider:
            MemberRate.objects.create(
                tenant=tenant,
                member=member,
                effective_from=datetime.date(2026, 1, 1),
                hourly_rate=Decimal("50.00"),
                daily_rate=Decimal("300.00"),
            )
    return member
