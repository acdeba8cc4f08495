"""Matches the words of a question against the names of records."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import fuzz, process

from prumo.assistant.interpreter.concepts import find_concepts
from prumo.assistant.interpreter.corpus import load_common_words
from prumo.assistant.interpreter.text import normalize_text
from prumo.assistant.interpreter.typos import (
    MIN_FUZZY_LENGTH,
    MIN_SIMILARITY,
    correct_concept_typos,
)

FILLER_WORDS = frozenset(
    """a o as os e de da do das dos em na no nas nos para por com sem que um uma se mais ja so
    essa esse esta este nessa nesse nesta neste dessa desse desta deste sobre entao agora mas
    the and of for in on at to this that about with""".split()  # noqa: SIM905
)
MIN_COMMON_WORD_SIMILARITY = 90
CAPITALIZED_WORD_PATTERN = re.compile(r"(?<=[\w,] )[A-ZÀ-Ý][a-zà-ÿ]{2,}")
# The positions in which a word is a name even in lower case.
NAME_POSITION_PATTERN = re.compile(
    r"\b(?:(?:horas|ganhos|escala|agenda|turnos?|ordens|contratos?|faturas?) d[oa]|did|does)"
    r" (\w+)"
    r"|\b[oa] (\w+) (?:ja )?(?:trabalh(?:a|ou)|fez|ganh(?:a|ou)|recebeu?|tirou|deve|vai|esta)\b"
    r"|\b(?:[oa]|d[oae]) (\w+)(?: (?:em|n[oa]|n?es[st][ae]))?$"
    r"|\b(\w+) s (?:hours|pay|earnings|shifts?|schedule|orders)\b"
)


@dataclass(frozen=True)
class Candidate:
    id: str
    name: str
    # Further text that names the record, such as a contract's code.
    alias: str = ""

    @property
    def words(self) -> list[str]:
        return normalize_text(f"{self.name} {self.alias}").split()


def list_name_words(text: str) -> list[str]:
    """List the words of `text` that can belong to a name, without those about the subject."""
    return [
        word
        for word in text.split()
        if word not in FILLER_WORDS and set(find_concepts(word)) <= {"material"}
    ]


def is_common_word(word: str) -> bool:
    """Whether `word`, or the word that it misspells, is ordinary vocabulary and so not a name."""
    return word.isdigit() or correct_concept_typos(word) in load_common_words()


def score_word(word: str, name_words: list[str]) -> float:
    if word in name_words or word.removesuffix("s") in name_words:
        return 100
    if len(word) < MIN_FUZZY_LENGTH:
        return 0
    # A common word is rarely a typo, and a typo rarely changes the initial ("faria", "Maria").
    choices = [name_word for name_word in name_words if name_word[0] == word[0]]
    is_common = word in load_common_words() and not find_concepts(word)
    min_similarity = MIN_COMMON_WORD_SIMILARITY if is_common else MIN_SIMILARITY
    match = process.extractOne(word, choices, scorer=fuzz.ratio, score_cutoff=min_similarity)
    return match[1] if match else 0


def match_names(
    words: list[str], candidates: Iterable[Candidate]
) -> tuple[list[Candidate], list[str]]:
    """Return the candidates that share the best score, and the words that none of them uses."""
    best_score = 0.0
    best_candidates: list[Candidate] = []
    for candidate in candidates:
        name_words = candidate.words
        matches = {word: score for word in words if (score := score_word(word, name_words))}
        if all(word.isdigit() for word in matches):
            continue
        # A name given in full beats a longer name that starts the same way.
        score = sum(matches.values()) + (set(normalize_text(candidate.name).split()) <= set(words))
        if score > best_score:
            best_score, best_candidates = score, []
        if score == best_score:
            best_candidates.append(candidate)
    used_words = [word for candidate in best_candidates for word in candidate.words]
    return best_candidates, [word for word in words if not score_word(word, used_words)]


def find_unknown_name(question: str, text: str, unmatched_words: list[str]) -> str | None:
    """Return a word that is written or positioned as a name, and that matched no record.

    `text` is the normalized `question` without its period.
    """
    positioned_words = map("".join, NAME_POSITION_PATTERN.findall(" ".join(text.split())))
    for word in [*CAPITALIZED_WORD_PATTERN.findall(question), *positioned_words]:
        normalized_word = normalize_text(word)
        if normalized_word in unmatched_words and not is_common_word(normalized_word):
            return str(word)
    return None
