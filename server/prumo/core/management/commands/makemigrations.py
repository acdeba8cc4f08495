from typing import Any

from django.core.management.commands import makemigrations

from prumo.core.row_security import connect_as_owner


class Command(makemigrations.Command):
    """Runs as the owner, because the application role does not exist before the first `migrate`."""

    def execute(self, *args: Any, **options: Any) -> None:
        with connect_as_owner():
            super().execute(*args, **options)
