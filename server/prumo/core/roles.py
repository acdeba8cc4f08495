from dataclasses import dataclass
from uuid import UUID

from django.db import models


class Role(models.TextChoices):
    ADMIN = "admin"
    STAFF = "staff"
    PROVIDER = "provider"


ADMIN_ONLY = frozenset({Role.ADMIN})
MANAGERS = frozenset({Role.ADMIN, Role.STAFF})
ALL_ROLES = frozenset(Role)


@dataclass(frozen=True)
class Audience:
    """The members of a tenant who may see a record: those with one of `roles`, and `member_ids`."""

    roles: frozenset[Role] = frozenset()
    member_ids: frozenset[UUID] = frozenset()
