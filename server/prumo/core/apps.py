from django.apps import AppConfig
from django.core import checks


class CoreConfig(AppConfig):
    name = "prumo.core"

    def ready(self) -> None:
        from prumo.core.row_security import check_row_security

        checks.register(check_row_security, checks.Tags.database, deploy=True)
