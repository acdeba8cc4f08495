from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from prumo.accounts.mail import send_due_mail
from prumo.accounts.services.invitations import resend_invitation
from prumo.core.errors import ApiError
from prumo.core.models import Membership
from prumo.core.tenancy import tenant_transaction


class Command(BaseCommand):
    help = "Mail a new invitation, for a company whose first admin let theirs expire."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--code", required=True, help="The company's code.")
        parser.add_argument("--email", required=True)

    def handle(self, *args: Any, code: str, email: str, **options: Any) -> None:
        member = Membership.objects.filter(tenant__code=code, email=email.lower()).first()
        if member is None:
            raise CommandError(f"No member has email={email!r} in the company with code={code!r}.")
        try:
            with tenant_transaction(member.tenant_id):
                resend_invitation(actor=None, member=member)
        except ApiError as error:
            raise CommandError(f"Invitation refused for email={email!r}: {error.code}") from error
        send_due_mail()
        self.stdout.write(f"Invited {email} again.")
