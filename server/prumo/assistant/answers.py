from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.assistant.intents import Outcome
from prumo.assistant.interpreter.query import Query
from prumo.core.entities import Entity
from prumo.core.formatting import format_day
from prumo.core.periods import Period

MAX_REFERENCE_COUNT = 6


@dataclass(frozen=True)
class Reference:
    """A link to a record, or with a null `id` to the list of `type`."""

    type: Entity
    id: UUID | None
    label: str
    detail: str = ""


@dataclass(frozen=True)
class Answer:
    text: str
    refs: Sequence[Reference] = ()
    outcome: Outcome = Outcome.ANSWERED
    suggestions: Sequence[str] = ()


def describe_period(period: Period) -> str:
    last_day = f"{format_day(period.date_to)} {period.date_to.year}"
    if period.date_from == period.date_to:
        return last_day
    first_year = "" if period.date_from.year == period.date_to.year else f" {period.date_from.year}"
    return f"{format_day(period.date_from)}{first_year} – {last_day}"


def build_answer(
    query: Query, topic: str, sentence: str, refs: Sequence[Reference] = (), *, detail: str = ""
) -> Answer:
    """The first line states what was understood, so that a misreading is visible."""
    period = describe_period(query.period) if query.period else ""
    names = [subject.name for subject in query.subjects.values()]
    heading = " · ".join(filter(None, [topic, period, detail, *names]))
    links = list(refs[:MAX_REFERENCE_COUNT])
    if len(refs) > MAX_REFERENCE_COUNT:
        links.append(Reference(refs[0].type, None, _("See all")))
    return Answer(f"{heading}\n{sentence}", links)
