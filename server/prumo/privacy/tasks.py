import logging
import traceback

from celery import shared_task
from django.db import transaction

from prumo.core.models import User
from prumo.privacy.mail import send_due_mail
from prumo.privacy.services.requests import process_deletion_request

logger = logging.getLogger(__name__)


@shared_task
def send_deletion_mail() -> None:
    send_due_mail()


def enqueue_deletion_mail() -> None:
    """Start sending after commit. If Redis is down, the next scheduled run sends it."""
    transaction.on_commit(lambda: send_deletion_mail.delay(), robust=True)


@shared_task
def process_deletion_requests() -> None:
    """An account that fails stays flagged for the next run, and does not stop the others."""
    for user in User.objects.filter(deletion_requested_at__isnull=False):
        user_id = user.id
        try:
            process_deletion_request(user)
        except Exception as error:
            # The error's text is not logged, because it can contain personal data.
            frames = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Deletion failed: user_id=%s error=%s\n%s", user_id, type(error), frames)
    send_due_mail()
