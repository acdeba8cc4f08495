from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from prumo.assistant.intents import Intent, Outcome
from prumo.core.models import ClientRecord, Membership
from prumo.core.roles import Role


class AssistantMessage(ClientRecord):
    """A question and its answer. `member_role` hides the answer after a change of role."""

    member = models.ForeignKey(Membership, models.PROTECT, related_name="+", db_index=False)
    member_role = models.CharField(max_length=10, choices=Role)
    question = models.TextField()
    text = models.TextField()
    refs = models.JSONField(encoder=DjangoJSONEncoder)
    suggestions = models.JSONField()
    intent = models.CharField(max_length=30, choices=Intent)
    outcome = models.CharField(max_length=20, choices=Outcome)
    context = models.JSONField(null=True)

    class Meta(ClientRecord.Meta):
        indexes = [
            models.Index(fields=["tenant", "member", "created_at", "id"], name="assistant_newest")
        ]
