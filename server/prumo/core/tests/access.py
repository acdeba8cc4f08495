from collections.abc import Callable
from dataclasses import dataclass

PUBLIC = None


@dataclass(frozen=True)
class AccessRule:
    """One row of the permission table. Each app lists its rows in `tests/access_rules.py`.

    `roles` may call the route; PUBLIC needs no session. `create_record(member)` returns a record
    that `member` may see: its id fills `{id}` in `path`, and must never reach another tenant.
    """

    method: str
    path: str
    roles: frozenset | None
    create_record: Callable | None = None

    def __str__(self):
        return f"{self.method} {self.path}"
