"""Trains a linear SVM on the model-written questions in `examples/`, and prints it as JSON."""

import json
from pathlib import Path
from typing import Any

from sklearn.feature_extraction import DictVectorizer
from sklearn.svm import LinearSVC

from prumo.assistant.interpreter.features import extract_features
from prumo.assistant.interpreter.text import normalize_text

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"


def load_examples() -> list[tuple[str, str]]:
    """Each file holds the questions of the intent that it is named after, one per line."""
    return [
        (normalize_text(question), path.stem)
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.txt"))
        for question in path.read_text("utf-8").splitlines()
    ]


def train_model() -> dict[str, Any]:
    questions, intents = zip(*load_examples(), strict=True)
    vectorizer = DictVectorizer(sparse=False)
    samples = vectorizer.fit_transform(map(extract_features, questions))
    classifier = LinearSVC(C=0.3, class_weight="balanced", random_state=0).fit(samples, intents)
    return {
        "intents": classifier.classes_.tolist(),
        "intercepts": classifier.intercept_.tolist(),
        "weights": dict(
            zip(vectorizer.feature_names_, classifier.coef_.T.round(4).tolist(), strict=True)
        ),
    }


if __name__ == "__main__":
    print(json.dumps(train_model()))
