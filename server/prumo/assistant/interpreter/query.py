from dataclasses import dataclass, field
from datetime import date
from typing import Any

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.names import Candidate, is_common_word
from prumo.core.periods import Period


@dataclass
class Query:
    """What a question asks. `subjects` maps a subject type to the record that was named."""

    intent: Intent
    text: str
    period: Period | None = None
    subjects: dict[str, Candidate] = field(default_factory=dict)
    # The best matches of a name that fits several records.
    alternatives: list[Candidate] = field(default_factory=list)
    unknown_name: str | None = None
    is_about_team: bool = False

    def get_subject_id(self, subject_type: str) -> str | None:
        subject = self.subjects.get(subject_type)
        return subject.id if subject else None

    def build_context(self) -> dict[str, Any]:
        """Return what a follow-up question inherits. It holds ids and no names."""
        return {
            "intent": self.intent,
            # Handlers read filters, such as a status or a part of the day, from these words.
            "text": " ".join(filter(is_common_word, self.text.split())),
            "period": self.period and [str(self.period.date_from), str(self.period.date_to)],
            "subject_ids": {name: subject.id for name, subject in self.subjects.items()},
        }


def read_context_period(context: dict[str, Any]) -> Period | None:
    return Period(*map(date.fromisoformat, context["period"])) if context["period"] else None
