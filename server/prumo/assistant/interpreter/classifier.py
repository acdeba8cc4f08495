"""Classifies a question by intent. It trains on the model-written questions in `examples/`."""

from functools import cache
from pathlib import Path
from threading import Lock, Thread
from typing import Any

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.concepts import extract_concept_features
from prumo.assistant.interpreter.text import normalize_text

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"
# A one-against-rest margin is 1 for a typical member of the class and -1 for a non-member.
MIN_MARGIN = -0.6

training_lock = Lock()


@cache
def load_examples() -> list[tuple[str, Intent]]:
    return [
        (normalize_text(question), intent)
        for intent in Intent
        for question in (EXAMPLES_DIRECTORY / f"{intent}.txt").read_text("utf-8").splitlines()
    ]


@cache
def train_model() -> Any:
    # Importing scikit-learn takes seconds, so only a process that answers questions does it.
    from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
    from sklearn.pipeline import FeatureUnion, make_pipeline
    from sklearn.svm import LinearSVC

    features = FeatureUnion(
        [
            (
                "characters",
                TfidfVectorizer(analyzer="char_wb", ngram_range=(2, 5), sublinear_tf=True),
            ),
            ("words", TfidfVectorizer(ngram_range=(1, 2))),
            ("concepts", CountVectorizer(analyzer=extract_concept_features)),
        ],
        transformer_weights={"concepts": 0.3},
    )
    questions, intents = zip(*load_examples(), strict=True)
    classifier = LinearSVC(class_weight="balanced", random_state=0)
    return make_pipeline(features, classifier).fit(questions, [str(intent) for intent in intents])


def get_model() -> Any:
    with training_lock:
        return train_model()


def start_training() -> None:
    """Train in the background, so that the model is ready by the first question."""
    if not training_lock.locked():
        Thread(target=get_model, daemon=True).start()


def classify_intent(normalized_text: str) -> Intent:
    model = get_model()
    margins = model.decision_function([normalized_text])[0]
    if margins.max() < MIN_MARGIN:
        return Intent.UNSUPPORTED
    return Intent(model.classes_[margins.argmax()])
