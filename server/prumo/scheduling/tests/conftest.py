import pytest
from django.utils import translation


@pytest.fixture(autouse=True)
def use_english():
    with translation.override("en"):
        yield
