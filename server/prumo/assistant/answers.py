from collections.abc import Mapping, Sequence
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
    """A link to a record, or with a null `id` to the list of `type` under `filters`."""

    type: Entity
    id: UUID | None
    label: str
    detail: str = ""
    filters: dict[str, str] | None = None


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


def build_list_filters(query: Query) -> dict[str, str]:
    """Return the query's person, contract and period as the query parameters of a list."""
    filters = {
        "member_id": query.get_subject_id("member"),
        "contract_id": query.get_subject_id("contract"),
        "date_from": query.period and query.period.date_from,
        "date_to": query.period and query.period.date_to,
    }
    return {name: str(value) for name, value in filters.items() if value}


def build_answer(
    query: Query,
    topic: str,
    sentence: str,
    refs: Sequence[Reference] = (),
    *,
    detail: str = "",
    list_filters: Mapping[str, str] | None = None,
) -> Answer:
    """The first line states what was understood, so that a misreading is visible.

    "See all" carries the filters of `query` and `list_filters`.
    """
    period = describe_period(query.period) if query.period else ""
    names = [subject.name for subject in query.subjects.values()]
    heading = " · ".join(filter(None, [topic, period, detail, *names]))
    links = list(refs[:MAX_REFERENCE_COUNT])
    if len(refs) > MAX_REFERENCE_COUNT:
        filters = {**build_list_filters(query), **(list_filters or {})}
        links.append(Reference(refs[0].type, None, _("See all"), filters=filters))
    return Answer(f"{heading}\n{sentence}", links)
