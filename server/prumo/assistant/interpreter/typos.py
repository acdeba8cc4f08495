"""Replaces a misspelled word with the known word that it resembles."""

from collections.abc import Sequence
from functools import cache

from rapidfuzz import fuzz, process

from prumo.assistant.interpreter.concepts import find_concepts
from prumo.assistant.interpreter.corpus import load_common_words

MIN_SIMILARITY = 80
MIN_CONCEPT_SIMILARITY = 85
# One edit turns a shorter word into another word, as "ana" into "ano".
MIN_FUZZY_LENGTH = 5

PERIOD_WORDS = ("ontem", "amanha", "semana", "passada", "passado", "yesterday", "tomorrow")


def correct_word(word: str, known_words: Sequence[str], min_similarity: int) -> str:
    if len(word) < MIN_FUZZY_LENGTH:
        return word
    match = process.extractOne(word, known_words, scorer=fuzz.ratio, score_cutoff=min_similarity)
    return match[0] if match else word


def correct_period_typos(text: str, *, protected_words: set[str]) -> str:
    return " ".join(
        word
        if word in protected_words or word == "manha"
        else correct_word(word, PERIOD_WORDS, MIN_SIMILARITY)
        for word in text.split()
    )


@cache
def load_concept_words() -> list[str]:
    """Commands are left out, so that a name such as "Marcia" never becomes "marca"."""
    concepts_by_word = {word: find_concepts(word) for word in sorted(load_common_words())}
    return [word for word, names in concepts_by_word.items() if names and "command" not in names]


def correct_concept_typos(text: str) -> str:
    return " ".join(
        word
        if word in load_common_words() or find_concepts(word)
        else correct_word(word, load_concept_words(), MIN_CONCEPT_SIMILARITY)
        for word in text.split()
    )
