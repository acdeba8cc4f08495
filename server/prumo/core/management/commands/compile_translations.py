from typing import Any

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.core.management import BaseCommand


class Command(BaseCommand):
    help = "Compiles every app's .po file with Babel, so that GNU gettext is not required."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        for path in settings.BASE_DIR.glob("prumo/*/locale/*/LC_MESSAGES/django.po"):
            with path.open("rb") as source, path.with_suffix(".mo").open("wb") as target:
                write_mo(target, read_po(source))
