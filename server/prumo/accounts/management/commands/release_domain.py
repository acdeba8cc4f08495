from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from prumo.accounts.services.tenants import release_domain
from prumo.core.models import Tenant


class Command(BaseCommand):
    help = "Take a domain from the company that saved it, and optionally give it to its owner."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("domain")
        parser.add_argument("--to", help="The code of the company that gets the domain.")

    def handle(self, *args: Any, domain: str, to: str | None, **options: Any) -> None:
        holder = Tenant.objects.filter(domain=domain.lower()).first()
        if holder is None:
            raise CommandError(f"No company has domain={domain!r}.")
        new_holder = Tenant.objects.filter(code=to).first()
        if to and new_holder is None:
            raise CommandError(f"No company has code={to!r}.")
        release_domain(holder=holder, new_holder=new_holder)
        self.stdout.write(f"Released {domain} from company {holder.code}.")
