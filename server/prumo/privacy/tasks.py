import logging
import traceback
from uuid import UUID

from celery import shared_task
from django.db import transaction

from prumo.core.models import User
from prumo.privacy.mail import send_completion_mail, send_request_mail
from prumo.privacy.services.requests import process_deletion_request

logger = logging.getLogger(__name__)


@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=10)
def confirm_deletion_request(user_id: UUID) -> None:
    if user := User.objects.filter(id=user_id, deletion_requested_at__isnull=False).first():
        send_request_mail(user)


def enqueue_request_confirmation(user: User) -> None:
    transaction.on_commit(lambda: confirm_deletion_request.delay(user.id), robust=True)


@shared_task
def process_deletion_requests() -> None:
    """An account that fails stays flagged for the next run, and does not stop the others.

    The completion mail is tried once, since a retry would have to store the erased address.
    """
    for user in User.objects.filter(deletion_requested_at__isnull=False):
        user_id = user.id
        try:
            if process_deletion_request(user):
                send_completion_mail(email=user.email, language=user.language)
        except Exception as error:
            # The error's text is not logged, because it can contain personal data.
            frames = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Deletion failed: user_id=%s error=%s\n%s", user_id, type(error), frames)
