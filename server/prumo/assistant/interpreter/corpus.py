"""Reads the model-written questions in `examples/`."""

import re
from functools import cache
from pathlib import Path

from prumo.assistant.interpreter.text import normalize_text

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"


def load_examples() -> list[tuple[str, str]]:
    """Return questions with their intent, which is the name of the file that holds them."""
    return [
        (question, path.stem)
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.txt"))
        for question in path.read_text("utf-8").splitlines()
    ]


@cache
def load_common_words() -> frozenset[str]:
    """Return the words that the examples write in lower case, which excludes their names."""
    text = " ".join(question for question, _intent in load_examples())
    lower_case_words = {word for word in re.findall(r"\w+", text) if word.islower()}
    return frozenset(normalize_text(" ".join(lower_case_words)).split())
