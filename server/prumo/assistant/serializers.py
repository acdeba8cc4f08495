from rest_framework import serializers

from prumo.assistant.intents import Intent, Outcome
from prumo.assistant.models import AssistantMessage
from prumo.core.entities import Entity
from prumo.core.fields import EnumField
from prumo.core.serializers import CreateSerializer, ModelOutputSerializer, OutputSerializer
from prumo.timesheets.models import EntryStatus

QUESTION_MAX_LENGTH = 500


class QuestionSerializer(CreateSerializer):
    text = serializers.CharField(max_length=QUESTION_MAX_LENGTH)


class ListFiltersSerializer(OutputSerializer):
    member_id = serializers.UUIDField(allow_null=True)
    contract_id = serializers.UUIDField(allow_null=True)
    order_id = serializers.UUIDField(allow_null=True)
    status = EnumField(EntryStatus, allow_null=True)
    date_from = serializers.DateField(allow_null=True)
    date_to = serializers.DateField(allow_null=True)


class AssistantReferenceSerializer(OutputSerializer):
    """A null `id` refers to the list of `type`, and `filters` holds the question's scope."""

    type = EnumField(Entity)
    id = serializers.UUIDField(allow_null=True)
    label = serializers.CharField()  # type: ignore[assignment]
    detail = serializers.CharField()
    filters = ListFiltersSerializer(allow_null=True)


class AssistantMessageSerializer(ModelOutputSerializer[AssistantMessage]):
    """When `outcome` is `answered`, the first line of `text` states what was understood."""

    refs = AssistantReferenceSerializer(many=True)
    suggestions = serializers.ListField(child=serializers.CharField())
    intent = EnumField(Intent)
    outcome = EnumField(Outcome)

    class Meta:
        model = AssistantMessage
        fields = [
            "id",
            "client_id",
            "question",
            "text",
            "refs",
            "suggestions",
            "intent",
            "outcome",
            "created_at",
        ]


class SuggestionsSerializer(OutputSerializer):
    suggestions = serializers.ListField(child=serializers.CharField())
