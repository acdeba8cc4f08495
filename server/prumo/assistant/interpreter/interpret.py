import re
from typing import Any

from django.utils.translation import gettext as _

from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.classifier import classify_intent
from prumo.assistant.interpreter.names import (
    FILLER_WORDS,
    Candidate,
    correct_period_typos,
    list_name_words,
    match_names,
)
from prumo.assistant.interpreter.periods import extract_period
from prumo.assistant.interpreter.query import Query, read_context_period
from prumo.assistant.interpreter.subjects import CANDIDATE_LOADERS, SUBJECT_TYPES, list_members
from prumo.assistant.interpreter.text import normalize_text
from prumo.core.models import Membership

FUTURE_INTENTS = (Intent.SHIFTS, Intent.AVAILABLE_TECHNICIANS)
ORDER_PATTERN = re.compile(
    r"\b(?:ordem|order|job)(?: de servico)?(?: n| no| numero| number)? ?(\d{1,9})\b"
)
SELF_PATTERN = re.compile(
    r"\b(eu|mim|comigo|i|mine|fiz|trabalhei|ganhei|recebi|lancei|apontei|vou|trabalho|estou"
    r"|(meus?|minhas?|my)(?! (equipe|time|pessoal|empresa|tecnicos|team|crew|company)\b))\b"
)
# A manager who asks what "I" have to approve means everyone's entries.
APPROVER_PATTERN = re.compile(r"\b(aprovar|revisar|autorizar|aprovacao|approve|approval|sign)\b")
FOLLOW_UP_WORDS = FILLER_WORDS | {
    "what",
    "how",
    "quanto",
    "eu",
    "mim",
    "me",
    "contrato",
    "contract",
    "manha",
    "tarde",
    "noite",
    "morning",
    "afternoon",
}


def find_unknown_name(question: str, unmatched_words: list[str]) -> str | None:
    """Return a capitalised word after the first that matched no record."""
    for word in re.findall(r"(?<=[\w,] )[A-ZÀ-Ý][a-zà-ÿ]{2,}", question):
        if normalize_text(word) in unmatched_words:
            return str(word)
    return None


def build_query(
    actor: Membership, intent: Intent, question: str, text: str
) -> tuple[Query, list[str]]:
    """Return the query for `intent`, and the words that are neither a period nor a name."""
    subject_types = SUBJECT_TYPES.get(intent, ())
    query = Query(intent, text)
    remainder = text
    if "order" in subject_types and (match := ORDER_PATTERN.search(text)):
        query.subjects["order"] = Candidate(match[1], _("Order %(number)s") % {"number": match[1]})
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
        query.unknown_name = find_unknown_name(question, unmatched_words)

    is_about_self = SELF_PATTERN.search(text) and not APPROVER_PATTERN.search(text)
    if "member" in subject_types and is_about_self and intent != Intent.AVAILABLE_TECHNICIANS:
        query.subjects.setdefault("member", Candidate(str(actor.id), actor.name))
    matched_words = set(name_words) - set(unmatched_words)
    return query, [word for word in remainder.split() if word not in matched_words]


def inherit_context(actor: Membership, query: Query, context: dict[str, Any]) -> Query:
    query.period = query.period or read_context_period(context)
    for subject_type, subject_id in context["subject_ids"].items():
        if subject_type == "order":
            candidates = [Candidate(subject_id, _("Order %(number)s") % {"number": subject_id})]
        else:
            candidates = CANDIDATE_LOADERS[subject_type](actor)
        for candidate in candidates:
            if candidate.id == subject_id:
                query.subjects.setdefault(subject_type, candidate)
    return query


def interpret_question(actor: Membership, question: str, context: dict[str, Any] | None) -> Query:
    """`context` is that of the previous answer, which a follow-up such as "e ontem?" continues."""
    member_words = {word for member in list_members(actor) for word in member.words}
    text = correct_period_typos(normalize_text(question), protected_words=member_words)
    if context:
        query, other_words = build_query(actor, Intent(context["intent"]), question, text)
        unknown_word = normalize_text(query.unknown_name or "")
        has_new_detail = query.period or query.subjects or query.alternatives or unknown_word
        if has_new_detail and set(other_words) <= FOLLOW_UP_WORDS | {unknown_word}:
            return inherit_context(actor, query, context)
    return build_query(actor, classify_intent(text), question, text)[0]
