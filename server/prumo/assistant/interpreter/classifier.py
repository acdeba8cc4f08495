"""Classifies a question by intent, with the weights that `training.py` produces."""

import gzip
import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.features import extract_features

MODEL_PATH = Path(__file__).parent / "model.json.gz"
# A one-against-rest margin is 1 for a typical member of the class and -1 for a non-member.
MIN_MARGIN = -0.6


@dataclass(frozen=True)
class LinearModel:
    """`intercepts` and each list in `weights` follow the order of `intents`."""

    intents: list[str]
    intercepts: list[float]
    weights: dict[str, list[float]]
    # Identifies the training samples, so that a test can detect an outdated model.
    samples_digest: str


@cache
def load_model() -> LinearModel:
    # Equal weights share one float object, which halves the model's memory.
    values = json.loads(gzip.decompress(MODEL_PATH.read_bytes()), parse_float=cache(float))
    return LinearModel(**values)


def classify_intent(normalized_text: str) -> Intent:
    model = load_model()
    margins = list(model.intercepts)
    for feature, value in extract_features(normalized_text).items():
        for index, weight in enumerate(model.weights.get(feature, ())):
            margins[index] += weight * value
    margin, intent = max(zip(margins, model.intents, strict=True))
    return Intent(intent) if margin >= MIN_MARGIN else Intent.UNSUPPORTED
