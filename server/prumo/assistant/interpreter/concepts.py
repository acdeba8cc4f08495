import re
import tomllib
from functools import cache
from pathlib import Path

COURTESY_PATTERN = re.compile(
    r"^((por favor|voce|pode|poderia|consegue|quero|queria|preciso|gostaria de|que|oi|ola"
    r"|me(?! (passa|da um)\b)"
    r"|da para|tem como|tem que|precisa|vamos|bora|favor|ai|por gentileza|seria bom|eu"
    r"|go ahead and|i d like to|please|can you|could you|i want to|i need to|hi|hey) )+"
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
    """List the concepts in the text, and those that open it, where a command shows."""
    sentence = COURTESY_PATTERN.sub("", normalized_text)
    concepts = find_concepts(normalized_text)
    patterns = load_concept_patterns()
    openings = [f"opening_{name}" for name in concepts if patterns[name].match(sentence)]
    return (concepts or ["none"]) + openings
