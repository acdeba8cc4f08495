from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import translation

from prumo.accounts.mail import send_due_mail
from prumo.accounts.serializers.tenants import TenantCreateSerializer
from prumo.accounts.services.tenants import create_tenant
from prumo.core.errors import RuleError


class Command(BaseCommand):
    help = "Create a company, and mail its first admin an invitation."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--code", required=True, help="Permanent; for example volt.")
        parser.add_argument("--name", required=True)
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)
        parser.add_argument("--domain")
        parser.add_argument("--time-zone", default="America/Sao_Paulo")
        parser.add_argument(
            "--language",
            choices=dict(settings.LANGUAGES),
            default=settings.LANGUAGE_CODE,
            help="The language of the invitation.",
        )

    @translation.override("en")
    def handle(self, *args: Any, **options: Any) -> None:
        serializer = TenantCreateSerializer(data=options)
        if not serializer.is_valid():
            raise CommandError(
                "\n".join(
                    f"--{name.replace('_', '-')} {options[name]!r}: {messages[0]}"
                    for name, messages in serializer.errors.items()
                )
            )
        try:
            with translation.override(options["language"]):
                tenant = create_tenant(**serializer.validated_data)
        except RuleError as error:
            raise CommandError(f"--domain {options['domain']!r}: {error.message}") from error
        send_due_mail()
        self.stdout.write(f"Created company {tenant.code} and invited {options['admin_email']}.")
