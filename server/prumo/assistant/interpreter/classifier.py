"""Classifies a question by intent, with the weights that `training.py` produces."""

import json
import subprocess
import sys
from dataclasses import dataclass
from functools import cache
from threading import Lock, Thread

from django.conf import settings

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.features import extract_features

# A one-against-rest margin is 1 for a typical member of the class and -1 for a non-member.
MIN_MARGIN = -0.6

training_lock = Lock()


@dataclass(frozen=True)
class LinearModel:
    """`intercepts` and each list in `weights` follow the order of `intents`."""

    intents: list[str]
    intercepts: list[float]
    weights: dict[str, list[float]]


@cache
def run_training() -> LinearModel:
    """A child process keeps scikit-learn's import time and memory out of the API worker."""
    command = [sys.executable, "-m", "prumo.assistant.interpreter.training"]
    return LinearModel(**json.loads(subprocess.check_output(command, cwd=settings.BASE_DIR)))  # noqa: S603


def get_model() -> LinearModel:
    with training_lock:
        return run_training()


def start_training() -> None:
    """Train in the background, so that the model is ready by the first question."""
    if not training_lock.locked():
        Thread(target=get_model, daemon=True).start()


def classify_intent(normalized_text: str) -> Intent:
    model = get_model()
    margins = list(model.intercepts)
    for feature, value in extract_features(normalized_text).items():
        for index, weight in enumerate(model.weights.get(feature, ())):
            margins[index] += weight * value
    margin, intent = max(zip(margins, model.intents, strict=True))
    return Intent(intent) if margin >= MIN_MARGIN else Intent.UNSUPPORTED
