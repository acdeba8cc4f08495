import csv
from pathlib import Path

import pytest

from prumo.assistant.interpreter.classifier import classify_intent, load_model
from prumo.assistant.interpreter.corpus import load_examples
from prumo.assistant.interpreter.text import normalize_text
from prumo.assistant.interpreter.training import build_samples, calculate_digest
from prumo.assistant.interpreter.typos import correct_period_typos

QUESTIONS_DIRECTORY = Path(__file__).parent / "questions"
MIN_ACCURACY = 0.9


def load_unseen_questions(file_name):
    """Return normalized questions with their intent, without those that are training examples."""
    examples = {normalize_text(question) for question, _intent in load_examples()}
    lines = (QUESTIONS_DIRECTORY / file_name).read_text("utf-8").splitlines()
    rows = csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE)
    questions = [(normalize_text(row["question"]), row["intent"]) for row in rows]
    return [(text, intent) for text, intent in questions if text not in examples]


def count_correct_intents(questions):
    return sum(
        classify_intent(correct_period_typos(text, protected_words=set())) == intent
        for text, intent in questions
    )


def test_stored_model_matches_the_examples_and_features():
    assert load_model().samples_digest == calculate_digest(build_samples()), (
        "model.json.gz is outdated; run `python -m prumo.assistant.interpreter.training` in server/"
    )


# A failure reports counts only: tuning on the questions themselves would void the measurement.
@pytest.mark.parametrize("file_name", ["held_out.tsv", "colloquial.tsv"])
def test_intent_accuracy_on_unseen_questions(file_name):
    questions = load_unseen_questions(file_name)
    correct_count, question_count = count_correct_intents(questions), len(questions)

    assert correct_count / question_count >= MIN_ACCURACY
