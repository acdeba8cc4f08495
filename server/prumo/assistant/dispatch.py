"""Checks a query against the asker's role and passes it to its handler."""

import re
from collections.abc import Callable

from prumo.assistant import refusals
from prumo.assistant.answers import Answer
from prumo.assistant.handlers import finance, hours, invoices, operations, schedule
from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.names import Candidate
from prumo.assistant.interpreter.query import Query
from prumo.assistant.interpreter.scope import is_about_self
from prumo.assistant.interpreter.subjects import SUBJECT_TYPES
from prumo.assistant.interpreter.text import normalize_text
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS, Role
from prumo.orders.selectors import select_orders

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
    Intent.INVOICES: (ADMIN_ONLY, invoices.answer_invoices),
    Intent.STOCK_LEVEL: (ALL_ROLES, operations.answer_stock_level),
    Intent.ANNOUNCEMENTS: (ALL_ROLES, operations.answer_announcements),
    Intent.WRITE: (ALL_ROLES, refusals.refuse_write),
    Intent.UNSUPPORTED: (ALL_ROLES, refusals.refuse_unsupported),
}
LOCATION_PREPOSITIONS = "no|na|at|contrato"


def is_about_colleagues(query: Query) -> bool:
    """Any name that the provider cannot see counts, so the answer reveals nobody's existence."""
    is_first_person = is_about_self(query.text) or "tenho" in query.text.split()
    return query.is_about_team or bool(query.unknown_name and not is_first_person)


def is_unknown_location(query: Query) -> bool:
    name = normalize_text(query.unknown_name or "")
    return bool(name and re.search(rf"\b({LOCATION_PREPOSITIONS}) {name}\b", query.text))


def answer_query(actor: Membership, query: Query) -> Answer:
    roles, handler = HANDLERS[query.intent]
    if actor.role not in roles:
        return refusals.refuse_intent(query.intent)
    if not actor.is_manager and "member" in SUBJECT_TYPES.get(query.intent, ()):
        if is_about_colleagues(query):
            return refusals.refuse_colleagues()
        query.subjects["member"] = Candidate(str(actor.id), actor.name)
        # In "why did Marina reject my hours", the name is not a filter.
        if not is_unknown_location(query):
            query.unknown_name = None
    if query.alternatives:
        return refusals.ask_for_choice(query)
    if query.unknown_name:
        return refusals.refuse_unknown_name(query.unknown_name)
    order_number = query.get_subject_id("order")
    if order_number and not select_orders(actor).filter(number=order_number).exists():
        return refusals.refuse_unknown_order(order_number)
    return handler(actor, query)
