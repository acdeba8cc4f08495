"""Checks a query against the asker's role and passes it to its handler."""

import re
from collections.abc import Callable

from prumo.assistant import refusals
from prumo.assistant.answers import Answer
from prumo.assistant.handlers import finance, hours, operations, schedule
from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.names import Candidate, list_name_words, match_names
from prumo.assistant.interpreter.query import Query
from prumo.assistant.interpreter.subjects import SUBJECT_TYPES
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS, Role

HANDLERS: dict[Intent, tuple[frozenset[Role], Callable[[Membership, Query], Answer]]] = {
    Intent.PENDING_HOURS: (ALL_ROLES, hours.answer_pending_hours),
    Intent.WORKED_HOURS: (ALL_ROLES, hours.answer_worked_hours),
    Intent.EARNINGS: (ALL_ROLES, hours.answer_earnings),
    Intent.REJECTED_ENTRIES: (ALL_ROLES, hours.answer_rejected_entries),
    Intent.SHIFTS: (ALL_ROLES, schedule.answer_shifts),
    Intent.AVAILABLE_TECHNICIANS: (MANAGERS, schedule.answer_available_technicians),
    Intent.SERVICE_ORDERS: (ALL_ROLES, operations.answer_service_orders),
    Intent.CUSTOMER_REQUESTS: (MANAGERS, operations.answer_customer_requests),
    Intent.CONTRACT_PROGRESS: (MANAGERS, finance.answer_contract_progress),
    Intent.CASH_FLOW: (ADMIN_ONLY, finance.answer_cash_flow),
    Intent.INVOICES: (ADMIN_ONLY, finance.answer_invoices),
    Intent.STOCK_LEVEL: (ALL_ROLES, operations.answer_stock_level),
    Intent.ANNOUNCEMENTS: (ALL_ROLES, operations.answer_announcements),
    Intent.WRITE: (ALL_ROLES, refusals.refuse_write),
    Intent.UNSUPPORTED: (ALL_ROLES, refusals.refuse_unsupported),
}
TEAM_PATTERN = re.compile(
    r"\b(equipe|pessoal|colegas?|todo mundo|team|crew|colleagues?|everyone)\b"
)


def is_about_colleagues(actor: Membership, query: Query) -> bool:
    """A name that the provider cannot see counts too, so the answer reveals nobody's existence."""
    if query.unknown_name or TEAM_PATTERN.search(query.text):
        return True
    visible_words = [word for subject in query.subjects.values() for word in subject.words]
    words = [word for word in list_name_words(query.text) if word not in visible_words]
    colleagues = Membership.objects.filter(tenant_id=actor.tenant_id).exclude(id=actor.id)
    first_names = {name.split()[0] for name in colleagues.values_list("name", flat=True)}
    return bool(match_names(words, [Candidate(name, name) for name in first_names])[0])


def answer_query(actor: Membership, query: Query) -> Answer:
    roles, handler = HANDLERS[query.intent]
    if actor.role not in roles:
        return refusals.refuse_forbidden()
    if not actor.is_manager and "member" in SUBJECT_TYPES.get(query.intent, ()):
        if is_about_colleagues(actor, query):
            return refusals.refuse_forbidden()
        query.subjects["member"] = Candidate(str(actor.id), actor.name)
    if query.alternatives:
        return refusals.ask_for_choice(query)
    if query.unknown_name:
        return refusals.refuse_unknown_name(query.unknown_name)
    return handler(actor, query)
