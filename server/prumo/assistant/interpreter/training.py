"""Trains a linear SVM on the model-written questions in `examples/`, and writes `MODEL_PATH`.

The API reads the stored weights, so it neither imports scikit-learn nor waits for training.
"""

import gzip
import hashlib
import json
from dataclasses import asdict

from sklearn.feature_extraction import DictVectorizer
from sklearn.svm import LinearSVC

from prumo.assistant.interpreter.classifier import MODEL_PATH, LinearModel
from prumo.assistant.interpreter.corpus import load_examples
from prumo.assistant.interpreter.features import extract_features
from prumo.assistant.interpreter.text import normalize_text

Sample = tuple[dict[str, float], str]


def build_samples() -> list[Sample]:
    return [(extract_features(normalize_text(text)), intent) for text, intent in load_examples()]


def calculate_digest(samples: list[Sample]) -> str:
    return hashlib.sha256(json.dumps(samples).encode()).hexdigest()


def train_model(samples: list[Sample]) -> LinearModel:
    features, intents = zip(*samples, strict=True)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(features)
    # DictVectorizer returns 64-bit sparse indexes, which LinearSVC rejects.
    matrix.indices = matrix.indices.astype("int32")
    matrix.indptr = matrix.indptr.astype("int32")
    classifier = LinearSVC(C=1, class_weight="balanced", random_state=0).fit(matrix, intents)
    weights = classifier.coef_.T.round(3).tolist()
    return LinearModel(
        intents=classifier.classes_.tolist(),
        intercepts=classifier.intercept_.tolist(),
        weights=dict(zip(vectorizer.feature_names_, weights, strict=True)),
        samples_digest=calculate_digest(samples),
    )


if __name__ == "__main__":
    model = train_model(build_samples())
    MODEL_PATH.write_bytes(gzip.compress(json.dumps(asdict(model)).encode(), mtime=0))
