"""Creates one empty company per line of standard input, and prints it as a line of JSON."""

import json
import secrets
import sys
from typing import Any

from devtools.companies import create_member
from prumo.core.authentication import create_session_token
from prumo.core.models import Tenant

PASSWORD = "prumo-e2e-2027"  # noqa: S105
MEMBERS = {
    "admin": ("Marina Alves", "admin"),
    "staff": ("Júlia Prado", "staff"),
    "provider": ("Diego Souza", "provider"),
    "secondProvider": ("Ana Lima", "provider"),
}


def create_company() -> dict[str, Any]:
    code = f"volt-{secrets.token_hex(4)}"
    tenant = Tenant.objects.create(code=code, name="Volt Serviços", domain=f"{code}.example.com")
    company: dict[str, Any] = {"code": code, "domain": tenant.domain}
    for key, (name, role) in MEMBERS.items():
        login = {"name": name, "email": f"{key.lower()}@{code}.example.com", "password": PASSWORD}
        member = create_member(tenant=tenant, role=role, **login)
        token = create_session_token(member=member)
        company[key] = {**login, "id": str(member.id), "tenant": code, "token": token}
    return company


if __name__ == "__main__":
    for _ in sys.stdin:
        print(json.dumps(create_company()), flush=True)
