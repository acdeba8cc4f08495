"""Creates the companies of dev/logins.json that do not exist yet, and prints the logins."""

import json
from pathlib import Path

from django.db import transaction

from devtools.companies import create_member
from prumo.core.models import Tenant

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text())
BRANDINGS = {"volt": ("Volt Serviços", "#2563EB"), "clima": ("Clima Norte", "#C2410C")}
NAMES = {
    "marina@example.com": "Marina Alves",
    "julia@example.com": "Júlia Prado",
    "diego@example.com": "Diego Souza",
    "ana@example.com": "Ana Lima",
    "carlos@example.com": "Carlos Nunes",
}


@transaction.atomic
def create_logins() -> None:
    for code, (name, color) in BRANDINGS.items():
        if Tenant.objects.filter(code=code).exists():
            continue
        tenant = Tenant.objects.create(
            code=code, name=name, primary_color=color, domain=f"{code}.example.com"
        )
        for login in LOGINS:
            if login["tenant"] == code:
                create_member(name=NAMES[login["email"]], **{**login, "tenant": tenant})


if __name__ == "__main__":
    create_logins()
    print(f"{'Company':<9}{'Role':<10}{'Email':<22}Password")
    for login in LOGINS:
        print("{tenant:<9}{role:<10}{email:<22}{password}".format(**login))
