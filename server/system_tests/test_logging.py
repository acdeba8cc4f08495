import logging
from smtplib import SMTPRecipientsRefused

import pytest
from django.db import IntegrityError

from config.log_format import RedactingFormatter
from prumo.core.tests.factories import TenantFactory


def format_error(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    return RedactingFormatter().format(record)


def test_logged_database_error_omits_the_row_values(tenant):
    with pytest.raises(IntegrityError, match=tenant.domain) as raised:
        TenantFactory(domain=tenant.domain)

    assert tenant.domain not in format_error(raised.value)


def test_logged_mail_error_omits_the_recipient():
    error = SMTPRecipientsRefused({"ana@example.com": (550, b"<ana@example.com>: unknown user")})

    assert "ana@example.com" not in format_error(error)
