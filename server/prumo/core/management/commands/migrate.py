from typing import Any

from django.core.management.commands import migrate

from prumo.core.row_security import apply_row_security, connect_as_owner


class Command(migrate.Command):
    help = "Updates the schema, the application role's grants and the row-level security policies."

    def execute(self, *args: Any, **options: Any) -> None:
        with connect_as_owner():
            super().execute(*args, **options)
            apply_row_security()
