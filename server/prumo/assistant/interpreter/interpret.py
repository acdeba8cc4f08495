import re
from typing import Any

from django.utils.translation import gettext as _

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.classifier import classify_intent
from prumo.assistant.interpreter.clock import find_minute_range
from prumo.assistant.interpreter.names import (
    FILLER_WORDS,
    Candidate,
    find_unknown_name,
    list_name_words,
    match_names,
)
from prumo.assistant.interpreter.period_patterns import extract_period
from prumo.assistant.interpreter.query import Query, read_context_period
from prumo.assistant.interpreter.scope import is_about_self, is_about_team
from prumo.assistant.interpreter.subjects import CANDIDATE_LOADERS, SUBJECT_TYPES, list_members
from prumo.assistant.interpreter.text import normalize_text
from prumo.assistant.interpreter.typos import correct_period_typos
from prumo.core.models import Membership

FUTURE_INTENTS = (Intent.SHIFTS, Intent.AVAILABLE_TECHNICIANS)
ORDER_PATTERN = re.compile(
    r"\b(?:ordem|order|job)(?: de servico)?(?: n| no| numero| number)? ?(\d{1,9})\b"
)
BARE_NUMBER_PATTERN = re.compile(r"^(?:e|and|what about)(?: a| na| da)? (\d{1,9})$")
SHORT_CONTINUATION_PATTERN = re.compile(r"(e|and|what about)( \w+){1,3}")
FOLLOW_UP_WORDS = FILLER_WORDS | set(
    """what how quanto eu mim me contrato contract manha tarde noite morning afternoon evening
    equipe toda todos team everyone""".split()  # noqa: SIM905
)


def build_order_candidate(number: str) -> Candidate:
    return Candidate(number, _("Order %(number)s") % {"number": number})


def build_query(
    actor: Membership, intent: Intent, question: str, text: str
) -> tuple[Query, list[str]]:
    """Return the query for `intent`, and the words that are neither a period nor a name."""
    subject_types = SUBJECT_TYPES.get(intent, ())
    query = Query(intent, text, is_about_team=is_about_team(text))
    remainder = text
    if "order" in subject_types and (match := ORDER_PATTERN.search(text)):
        query.subjects["order"] = build_order_candidate(match[1])
        remainder = text.replace(match[0], "")
    query.period, remainder = extract_period(
        remainder, today=actor.tenant.get_today(), prefers_future=intent in FUTURE_INTENTS
    )

    name_words = unmatched_words = list_name_words(remainder)
    for subject_type in subject_types:
        if subject_type in CANDIDATE_LOADERS and unmatched_words:
            candidates = CANDIDATE_LOADERS[subject_type](actor)
            matches, unmatched_words = match_names(unmatched_words, candidates)
            if len(matches) == 1:
                query.subjects[subject_type] = matches[0]
            elif matches:
                query.alternatives = matches
    if subject_types:
        query.unknown_name = find_unknown_name(question, remainder, unmatched_words)

    if "member" in subject_types and is_about_self(text) and intent != Intent.AVAILABLE_TECHNICIANS:
        query.subjects.setdefault("member", Candidate(str(actor.id), actor.name))
    matched_words = set(name_words) - set(unmatched_words)
    return query, [word for word in remainder.split() if word not in matched_words]


def inherit_context(actor: Membership, query: Query, context: dict[str, Any]) -> Query:
    query.period = query.period or read_context_period(context)
    inherited_types = set(SUBJECT_TYPES.get(query.intent, ()))
    if query.is_about_team:
        inherited_types.discard("member")
    for subject_type, subject_id in context["subject_ids"].items():
        if subject_type not in inherited_types:
            continue
        if subject_type == "order":
            candidates = [build_order_candidate(subject_id)]
        else:
            candidates = CANDIDATE_LOADERS[subject_type](actor)
        for candidate in candidates:
            if candidate.id == subject_id:
                query.subjects.setdefault(subject_type, candidate)
    return query


def build_follow_up(
    actor: Membership, question: str, text: str, context: dict[str, Any]
) -> Query | None:
    """Return the previous query with the details that `text` changes, if it holds nothing else."""
    if ORDER_PATTERN.fullmatch(text):
        return None
    if "order" in context["subject_ids"]:
        text = BARE_NUMBER_PATTERN.sub(r"ordem \1", text)
    query, other_words = build_query(actor, Intent(context["intent"]), question, text)
    unknown_word = normalize_text(query.unknown_name or "")
    minute_range = query.intent in FUTURE_INTENTS and find_minute_range(text, current_minute=0)
    details = [query.period, query.subjects, query.alternatives, unknown_word, minute_range]
    if not (any(details) or query.is_about_team):
        return None
    if not set(other_words) <= FOLLOW_UP_WORDS | {unknown_word}:
        return None
    inherit_context(actor, query, context)
    if not minute_range and not unknown_word:
        query.text = context["text"]
    return query


def interpret_question(actor: Membership, question: str, context: dict[str, Any] | None) -> Query:
    """`context` is that of the previous answer, which a follow-up such as "e ontem?" continues."""
    member_words = {word for member in list_members(actor) for word in member.words}
    text = correct_period_typos(normalize_text(question), protected_words=member_words)
    if context and (follow_up := build_follow_up(actor, question, text, context)):
        return follow_up
    intent = classify_intent(text)
    if intent == Intent.AVAILABLE_TECHNICIANS and is_about_self(text) and not actor.is_manager:
        intent = Intent.SHIFTS
    query = build_query(actor, intent, question, text)[0]
    if context and SHORT_CONTINUATION_PATTERN.fullmatch(text):
        return inherit_context(actor, query, context)
    return query
