import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po
from django.conf import settings

APP_DIRECTORIES = [settings.BASE_DIR / app.replace(".", "/") for app in settings.PRUMO_APPS]
EXTRACTION_METHODS = [("tests/**", "ignore"), ("**.py", "python")]
KEYWORDS = {"_": None, "gettext": None, "gettext_lazy": None, "ngettext": (1, 2)}


@pytest.mark.parametrize("directory", APP_DIRECTORIES, ids=lambda directory: directory.name)
def test_portuguese_catalog_holds_exactly_the_messages_in_the_source(directory):
    extracted = extract_from_dir(directory, EXTRACTION_METHODS, keywords=KEYWORDS)
    expected_ids = {message for _, _, message, _, _ in extracted}

    with (directory / "locale/pt_BR/LC_MESSAGES/django.po").open("rb") as file:
        translated_ids = {message.id for message in read_po(file) if message.id and message.string}

    assert translated_ids == expected_ids
