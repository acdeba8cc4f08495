from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from prumo.assistant.dispatch import answer_query
from prumo.assistant.intents import Intent, Outcome
from prumo.assistant.interpreter.interpret import interpret_question
from prumo.assistant.interpreter.period_patterns import InvalidPeriodError
from prumo.assistant.interpreter.query import Query
from prumo.assistant.models import AssistantMessage
from prumo.assistant.refusals import refuse_invalid_period
from prumo.assistant.selectors import select_messages
from prumo.core.models import Membership

FOLLOW_UP_TIMEOUT = timedelta(minutes=30)
HISTORY_RETENTION = timedelta(days=90)


@contextmanager
def read_only_transaction() -> Iterator[None]:
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SET LOCAL transaction_read_only = on")
        yield
        # Rolling the savepoint back restores the enclosing transaction's write access.
        transaction.set_rollback(True)


def find_context(actor: Membership) -> dict[str, Any] | None:
    recent_messages = select_messages(actor).filter(
        created_at__gt=timezone.now() - FOLLOW_UP_TIMEOUT
    )
    return recent_messages.values_list("context", flat=True).first()


def ask_assistant(
    *, actor: Membership, text: str, client_id: UUID | None = None
) -> AssistantMessage:
    with read_only_transaction():
        try:
            query = interpret_question(actor, text, find_context(actor))
            answer = answer_query(actor, query)
        except InvalidPeriodError:
            query, answer = Query(Intent.UNSUPPORTED, text), refuse_invalid_period()
    has_context = answer.outcome == Outcome.ANSWERED or query.alternatives
    return AssistantMessage.objects.create(
        tenant_id=actor.tenant_id,
        client_id=client_id,
        member=actor,
        member_role=actor.role,
        question=text,
        intent=query.intent,
        context=query.build_context() if has_context else None,
        **asdict(answer),
    )


def clear_history(*, actor: Membership) -> None:
    AssistantMessage.objects.filter(tenant_id=actor.tenant_id, member=actor).delete()


def purge_old_messages(*, tenant_id: UUID) -> None:
    cutoff = timezone.now() - HISTORY_RETENTION
    AssistantMessage.objects.filter(tenant_id=tenant_id, created_at__lt=cutoff).delete()
