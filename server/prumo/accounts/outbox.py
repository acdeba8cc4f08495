"""Sends the mail that requests stored as rows.

A row stays due until the mail server accepts its mail, so an outage of Redis or of the mail server
delays the mail without losing it.
"""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused
from typing import Any, TypeVar

from django.core.mail import send_mail
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone, translation

from prumo.core.models import Record

MIN_RETRY_INTERVAL = timedelta(minutes=1)
MAX_RETRY_INTERVAL = timedelta(hours=1)

RecordT = TypeVar("RecordT", bound=Record)

logger = logging.getLogger(__name__)


def send_message(*, recipient: str, subject: str, body: str, **context: Any) -> None:
    """Send text and HTML. `context` takes the optional `code`, `link` and `footer`."""
    context |= {"subject": subject, "body": body, "language": translation.get_language()}
    send_mail(
        subject=" ".join(subject.split()),
        message=render_to_string("accounts/mail.txt", context),
        html_message=render_to_string("accounts/mail.html", context),
        from_email=None,
        recipient_list=[recipient],
    )


def calculate_next_send_time(row: Record) -> datetime:
    """Waiting as long as the row's age doubles the interval after each failure."""
    now = timezone.now()
    return now + min(max(now - row.created_at, MIN_RETRY_INTERVAL), MAX_RETRY_INTERVAL)


def send_due_rows(rows: QuerySet[RecordT], send: Callable[[RecordT], None]) -> None:
    """Call `send` for each row whose `next_send_at` has passed.

    After sending, `send` deletes the row or sets its `next_send_at` to null.
    """
    due_rows = rows.filter(next_send_at__lte=timezone.now())
    for row in due_rows.order_by("next_send_at"):
        # Only one worker's update matches, and no lock is held while the mail server answers.
        if not due_rows.filter(id=row.id).update(next_send_at=calculate_next_send_time(row)):
            continue
        try:
            send(row)
        except (SMTPRecipientsRefused, ValueError):
            logger.warning("Recipient refused, will retry: %s id=%s", type(row).__name__, row.id)
        except OSError as error:
            # Every remaining row would wait for the same timeout.
            logger.warning("Mail server failed, will retry: error=%s", type(error).__name__)
            return
