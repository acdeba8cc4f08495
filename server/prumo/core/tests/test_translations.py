from collections import defaultdict

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po
from django.conf import settings

APP_DIRECTORIES = [settings.BASE_DIR / app.replace(".", "/") for app in settings.PRUMO_APPS]
EXTRACTION_METHODS = [("tests/**", "ignore"), ("**.py", "python")]
KEYWORDS = {"_": None, "gettext": None, "gettext_lazy": None, "ngettext": (1, 2)}


def read_translated_messages(directory):
    with (directory / "locale/pt_BR/LC_MESSAGES/django.po").open("rb") as file:
        return [message for message in read_po(file) if message.id and message.string]


@pytest.mark.parametrize("directory", APP_DIRECTORIES, ids=lambda directory: directory.name)
def test_portuguese_catalog_holds_exactly_the_messages_in_the_source(directory):
    extracted = extract_from_dir(directory, EXTRACTION_METHODS, keywords=KEYWORDS)
    expected_ids = {message for _, _, message, _, _ in extracted}

    translated_ids = {message.id for message in read_translated_messages(directory)}

    assert translated_ids == expected_ids


def test_message_shared_by_apps_has_one_translation():
    """Django merges the catalogs, so the first app's translation would replace the others."""
    translations = defaultdict(set)
    for directory in APP_DIRECTORIES:
        for message in read_translated_messages(directory):
            translations[message.context, message.id].add(message.string)

    conflicts = {key: strings for key, strings in translations.items() if len(strings) > 1}

    assert conflicts == {}
