import pytest

from prumo.core.tests.factories import MemberFactory
from prumo.finance.tests.factories import TransactionFactory
from prumo.privacy.services.mentions import build_pattern, filter_distinctive_names
from prumo.privacy.tests.support import REMOVED_NAME, anonymize_member


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Vale para João Lima.", "Vale para X."),
        ("JOAO  LIMA", "X"),
        ("horas_joao-lima.csv", "horas_X.csv"),
        ("João Limas", "João Limas"),
        ("João", "João"),
    ],
)
def test_name_matches_as_whole_words(text, expected_text):
    assert build_pattern("João Lima").sub("X", text) == expected_text


@pytest.mark.parametrize("name", ["Aurora", "Ana Lima", "2026 03"])
def test_name_that_may_mean_something_else_is_not_searched(name):
    assert filter_distinctive_names([name], ["Ana Lima Costa"]) == []


def test_mention_in_the_ledger_is_replaced(provider):
    transaction = TransactionFactory(tenant=provider.tenant, description="Vale de Diego Souza")

    anonymize_member(provider)

    transaction.refresh_from_db()
    assert transaction.description == f"Vale de {REMOVED_NAME}"


def test_namesake_keeps_their_name_and_mentions(provider):
    namesake = MemberFactory(tenant=provider.tenant, name="Diego Souza")
    transaction = TransactionFactory(tenant=provider.tenant, description="Vale de Diego Souza")

    anonymize_member(provider)

    namesake.refresh_from_db()
    transaction.refresh_from_db()
    assert (namesake.name, transaction.description) == ("Diego Souza", "Vale de Diego Souza")
