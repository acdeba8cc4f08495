"""Matches the words of a question against the names of records."""

from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import fuzz, process

from prumo.assistant.interpreter.concepts import find_concepts
from prumo.assistant.interpreter.text import normalize_text

MIN_SIMILARITY = 80
# One edit turns a shorter word into another word, as "ana" into "ano".
MIN_FUZZY_LENGTH = 5

PERIOD_WORDS = ("ontem", "amanha", "semana", "passada", "passado", "yesterday", "tomorrow")
FILLER_WORDS = frozenset(
    """a o as os e de da do das dos em na no nas nos para por com sem que um uma se mais ja so
    essa esse esta este nessa nesse nesta neste dessa desse desta deste sobre entao agora mas
    the and of for in on at to this that about with""".split()  # noqa: SIM905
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


def correct_period_typos(text: str, *, protected_words: set[str]) -> str:
    def correct_word(word: str) -> str:
        if len(word) < MIN_FUZZY_LENGTH or word in protected_words or word == "manha":
            return word
        match = process.extractOne(
            word, PERIOD_WORDS, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY
        )
        return match[0] if match else word

    return " ".join(correct_word(word) for word in text.split())


def list_name_words(text: str) -> list[str]:
    """List the words of `text` that can belong to a name, without those about the subject."""
    return [
        word
        for word in text.split()
        if word not in FILLER_WORDS and set(find_concepts(word)) <= {"material"}
    ]


def score_word(word: str, name_words: list[str]) -> float:
    if word in name_words or word.removesuffix("s") in name_words:
        return 100
    if len(word) < MIN_FUZZY_LENGTH:
        return 0
    match = process.extractOne(word, name_words, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY)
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
