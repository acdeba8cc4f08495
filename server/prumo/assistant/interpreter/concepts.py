import re
import tomllib
from functools import cache
from pathlib import Path

COURTESY_PATTERN = re.compile(
    r"^((por favor|voce|pode|poderia|consegue|quero|queria|preciso|gostaria de|que|me|oi|ola"
    r"|da para|tem como|vamos|bora|favor|ja|ai|go ahead and"
    r"|please|can you|could you|i want to|i need to|hi|hey) )+"
)


@cache
def load_concept_patterns() -> dict[str, re.Pattern[str]]:
    concepts = tomllib.loads((Path(__file__).parent / "concepts.toml").read_text("utf-8"))
    return {
        name: re.compile(r"\b(" + "|".join(words).replace("*", r"\w*") + r")\b")
        for name, words in concepts.items()
    }


def find_concepts(normalized_text: str) -> list[str]:
    return [
        name for name, pattern in load_concept_patterns().items() if pattern.search(normalized_text)
    ]


def list_concept_features(normalized_text: str) -> list[str]:
    """List the concepts in the text, and those of its first word, where a command shows."""
    sentence = COURTESY_PATTERN.sub("", normalized_text)
    concepts = find_concepts(normalized_text) or ["none"]
    return concepts + [
        f"opening_{name}"
        for name in ("command", "question", "display")
        if load_concept_patterns()[name].match(sentence)
    ]
