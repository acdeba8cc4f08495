from decimal import Decimal

import pytest
from django.utils import translation

from prumo.core.formatting import format_currency


@pytest.mark.parametrize(
    ("language", "amount", "expected_text"),
    [
        ("pt-br", "1234.5", "R$\xa01.234,50"),
        ("en", "1234.5", "R$\xa01,234.50"),
        ("en", "-600", "-R$\xa0600.00"),
    ],
)
def test_currency_symbol_is_followed_by_a_no_break_space(language, amount, expected_text):
    with translation.override(language):
        assert format_currency(Decimal(amount)) == expected_text
