"""The records that a question of each intent can name, as far as the asker may see them."""

from collections.abc import Callable

from prumo.accounts.selectors import select_members
from prumo.assistant.intents import Intent
from prumo.assistant.interpreter.names import Candidate
from prumo.contracts.selectors import select_contracts
from prumo.core.models import Membership
from prumo.locations.selectors import select_locations
from prumo.orders.selectors import select_orders

RECENT_ORDER_COUNT = 300


def list_members(actor: Membership) -> list[Candidate]:
    return [
        Candidate(str(id), name) for id, name in select_members(actor).values_list("id", "name")
    ]


def list_contracts(actor: Membership) -> list[Candidate]:
    rows = select_contracts(actor).values_list("id", "customer", "code")
    return [Candidate(str(id), customer, code) for id, customer, code in rows]


def list_locations(actor: Membership) -> list[Candidate]:
    rows = select_locations(actor).filter(archived=False).values_list("id", "name")
    return [Candidate(str(id), name) for id, name in rows]


def list_customers(actor: Membership) -> list[Candidate]:
    customers = select_orders(actor).values_list("customer", flat=True)[:RECENT_ORDER_COUNT]
    return [Candidate(customer, customer) for customer in sorted(set(customers))]


CANDIDATE_LOADERS: dict[str, Callable[[Membership], list[Candidate]]] = {
    "member": list_members,
    "contract": list_contracts,
    "location": list_locations,
    "customer": list_customers,
}

SUBJECT_TYPES: dict[Intent, tuple[str, ...]] = {
    Intent.PENDING_HOURS: ("member", "contract", "order"),
    Intent.WORKED_HOURS: ("member", "contract", "order"),
    Intent.EARNINGS: ("member", "contract", "order"),
    Intent.REJECTED_ENTRIES: ("member", "contract", "order"),
    Intent.SHIFTS: ("member", "location", "order"),
    Intent.AVAILABLE_TECHNICIANS: ("member",),
    Intent.SERVICE_ORDERS: ("member", "customer", "order"),
    Intent.CONTRACT_PROGRESS: ("contract",),
    Intent.CASH_FLOW: ("contract",),
    Intent.INVOICES: ("contract",),
}
