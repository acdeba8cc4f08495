import logging

import pytest
from django.db import IntegrityError

from config.log_format import RedactingFormatter
from prumo.core.tests.factories import UserFactory


def test_logged_database_error_omits_the_row_values(db):
    email = UserFactory().email
    with pytest.raises(IntegrityError) as error:
        UserFactory(email=email)
    record = logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)})

    text = RedactingFormatter().format(record)

    assert "duplicate key" in text
    assert email not in text
