"""Replaces a person's name, email and Pix key in the free text that other people wrote."""

import re
import unicodedata
from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from django.db.models import Model, TextField
from django.db.models.functions import Cast

from prumo.privacy.tables import FREE_TEXT_COLUMNS

# Inside a JSON column only these keys hold prose; the others hold ids, enums and amounts.
PROSE_KEYS = {name for names in FREE_TEXT_COLUMNS.values() for name in names}
SEPARATOR_PATTERN = r"[\W_]+"


def strip_accents(text: str) -> str:
    characters = unicodedata.normalize("NFD", text)
    return "".join(character for character in characters if not unicodedata.combining(character))


def split_words(text: str) -> list[str]:
    return [word for word in re.split(SEPARATOR_PATTERN, text) if word]


def build_pattern(term: str) -> re.Pattern[str]:
    """Match the whole words of `term` in any case, with any separator, with or without accents."""
    word_patterns = [
        "".join(f"[{character}{strip_accents(character)}]" for character in word)
        for word in split_words(term)
    ]
    # The lookarounds are word boundaries that also hold beside the underscores of a file name.
    body = SEPARATOR_PATTERN.join(word_patterns)
    return re.compile(rf"(?<![^\W_]){body}(?![^\W_])", re.IGNORECASE)


def filter_distinctive_names(names: Iterable[str], other_names: Collection[str]) -> list[str]:
    """Drop the names that may mean someone else: single words, and parts of `other_names`."""
    return [
        name
        for name in names
        if sum(word.isalpha() for word in split_words(name)) > 1
        and not any(map(build_pattern(name).search, other_names))
    ]


def replace_in_value(value: Any, key: str, pattern: re.Pattern[str], replacement: str) -> Any:
    if isinstance(value, dict):
        return {
            name: replace_in_value(item, name, pattern, replacement) for name, item in value.items()
        }
    if isinstance(value, list):
        return [replace_in_value(item, key, pattern, replacement) for item in value]
    if isinstance(value, str) and key in PROSE_KEYS:
        return pattern.sub(replacement, value)
    return value


def replace_in_column(
    *, tenant_id: UUID, model: type[Model], column: str, term: str, replacement: str
) -> None:
    pattern = build_pattern(term)
    max_length = getattr(model._meta.get_field(column), "max_length", None)
    rows = model._default_manager.filter(tenant_id=tenant_id)
    candidates = rows.alias(searched_text=Cast(column, TextField())).filter(
        searched_text__unaccent__icontains=max(split_words(term), key=len)
    )
    for row_id, value in candidates.select_for_update(no_key=True).values_list("pk", column):
        new_value = replace_in_value(value, column, pattern, replacement)
        if new_value != value:
            stored_value = new_value[:max_length] if max_length else new_value
            rows.filter(pk=row_id).update(**{column: stored_value})


def replace_mentions(*, tenant_id: UUID, terms: Iterable[str], replacement: str) -> None:
    # Longest first, since an email or a full name can contain a shorter term.
    for term in sorted(set(terms), key=len, reverse=True):
        for model, columns in FREE_TEXT_COLUMNS.items():
            for column in columns:
                replace_in_column(
                    tenant_id=tenant_id,
                    model=model,
                    column=column,
                    term=term,
                    replacement=replacement,
                )
