import math
import re
from collections.abc import Iterable
from itertools import combinations, pairwise

from prumo.assistant.interpreter.concepts import list_concept_features
from prumo.assistant.interpreter.typos import correct_concept_typos

CHARACTER_NGRAM_SIZES = (3, 4, 5)
CHARACTER_WEIGHT = 1.2
WORD_WEIGHT = 1.0
CONCEPT_WEIGHT = 0.25
CONCEPT_PAIR_WEIGHT = 0.5


def scale_to_length(names: Iterable[str], length: float) -> dict[str, float]:
    unique_names = dict.fromkeys(names)
    return {name: length / math.sqrt(len(unique_names)) for name in unique_names}


def extract_features(normalized_text: str) -> dict[str, float]:
    """Character n-grams absorb typos, word pairs carry phrasing, and concepts carry synonyms."""
    words = re.sub(r"\d+", "0", normalized_text).split()
    character_ngrams = (
        f" {word} "[start : start + size]
        for word in words
        for size in CHARACTER_NGRAM_SIZES
        for start in range(len(word) + 3 - size)
    )
    word_ngrams = [*words, *map(" ".join, pairwise(["^", *words]))]
    concepts = list_concept_features(correct_concept_typos(normalized_text))
    concept_pairs = map("+".join, combinations(concepts, 2))
    return {
        **scale_to_length(character_ngrams, CHARACTER_WEIGHT),
        **scale_to_length((f"word:{ngram}" for ngram in word_ngrams), WORD_WEIGHT),
        **{f"concept:{name}": CONCEPT_WEIGHT for name in concepts},
        **scale_to_length(concept_pairs, CONCEPT_PAIR_WEIGHT),
    }
