from django.utils.translation import gettext as _

from prumo.assistant.answers import Answer, Reference, build_answer, build_list_filters
from prumo.assistant.interpreter.query import Query
from prumo.contracts.models import Contract, ContractStatus
from prumo.contracts.selectors import select_contracts
from prumo.core.entities import Entity
from prumo.core.formatting import format_currency, format_duration, format_quantity
from prumo.core.models import Membership
from prumo.core.periods import get_month_period
from prumo.finance.selectors import (
    calculate_balance,
    calculate_totals,
    select_transactions,
)


def build_contract_filter(query: Query) -> dict[str, str]:
    contract_id = query.get_subject_id("contract")
    return {"contract_id": contract_id} if contract_id else {}


def build_contract_reference(contract: Contract) -> Reference:
    percent = contract.progress_percent
    detail = format_currency(contract.consumed_value) if percent is None else f"{percent}%"
    return Reference(Entity.CONTRACT, contract.id, contract.customer, detail)


def describe_contract(contract: Contract) -> str:
    sentences = [
        _("Approved so far: %(value)s and %(hours)s.")
        % {
            "value": format_currency(contract.consumed_value),
            "hours": format_duration(contract.consumed_minutes),
        }
    ]
    budgets = [
        (
            contract.value_percent,
            format_currency(contract.budget_amount) if contract.budget_amount else "",
        ),
        (
            contract.hours_percent,
            f"{format_quantity(contract.budget_hours)}h" if contract.budget_hours else "",
        ),
    ]
    sentences += [
        _("That is %(percent)s%% of the budget of %(budget)s.")
        % {"percent": percent, "budget": budget}
        for percent, budget in budgets
        if budget
    ]
    return " ".join(sentences)


def answer_contract_progress(actor: Membership, query: Query) -> Answer:
    query.period = None
    if contract_id := query.get_subject_id("contract"):
        contracts = [select_contracts(actor).get(id=contract_id)]
        sentence = describe_contract(contracts[0])
    else:
        open_contracts = select_contracts(actor).filter(status=ContractStatus.OPEN)
        contracts = sorted(open_contracts, key=lambda contract: -(contract.progress_percent or 0))
        percents = [contract.progress_percent or 0 for contract in contracts]
        sentence = _(
            "Open contracts: %(total)s. From 80%% of the budget: %(high)s. From 100%%: %(full)s."
        ) % {
            "total": len(contracts),
            "high": sum(percent >= 80 for percent in percents),
            "full": sum(percent >= 100 for percent in percents),
        }
    references = [build_contract_reference(contract) for contract in contracts]
    return build_answer(query, _("Contract progress"), sentence, references)


def answer_cash_flow(actor: Membership, query: Query) -> Answer:
    today = actor.tenant.get_today()
    query.period = query.period or get_month_period(today)
    totals = calculate_totals(
        select_transactions(actor).filter(
            date__range=(query.period.date_from, query.period.date_to),
            **build_contract_filter(query),
        )
    )
    sentence = _(
        "%(paid_in)s came in and %(paid_out)s went out: a result of %(net)s.\n"
        "Still to pay: %(unpaid_out)s.\nThe company's balance today is %(balance)s."
    ) % {
        "paid_in": format_currency(totals.paid_in),
        "paid_out": format_currency(totals.paid_out),
        "net": format_currency(totals.paid_net),
        "unpaid_out": format_currency(totals.unpaid_out),
        "balance": format_currency(calculate_balance(actor, today)),
    }
    ledger = Reference(Entity.TRANSACTION, None, _("Ledger"), filters=build_list_filters(query))
    return build_answer(query, _("Cash flow"), sentence, [ledger])
