from django.db.models import QuerySet

from prumo.assistant.models import AssistantMessage
from prumo.core.models import Membership


def select_messages(actor: Membership) -> QuerySet[AssistantMessage]:
    messages = AssistantMessage.objects.filter(
        tenant_id=actor.tenant_id, member=actor, member_role=actor.role
    )
    return messages.order_by("-created_at", "-id")
