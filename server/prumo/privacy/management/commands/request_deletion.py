from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import translation

from prumo.core.errors import RuleError
from prumo.core.models import User
from prumo.privacy.services.requests import request_deletion
from prumo.privacy.tasks import enqueue_deletion_mail


class Command(BaseCommand):
    help = "Request the deletion of an account whose owner can no longer sign in."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument(
            "--close-company",
            action="store_true",
            help="Close each company whose only admin is this account.",
        )

    @translation.override("en")
    def handle(self, *, email: str, close_company: bool, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"No account has email={email!r}.")
        try:
            if request_deletion(user=user, close_company=close_company):
                enqueue_deletion_mail()
        except RuleError as error:
            raise CommandError(error.message) from error
        self.stdout.write(f"Deletion requested at {user.deletion_requested_at:%Y-%m-%d %H:%M} UTC")
