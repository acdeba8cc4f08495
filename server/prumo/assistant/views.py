from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.assistant.models import AssistantMessage
from prumo.assistant.selectors import select_messages
from prumo.assistant.serializers import (
    AssistantMessageSerializer,
    QuestionSerializer,
    SuggestionsSerializer,
)
from prumo.assistant.services import ask_assistant, clear_history
from prumo.assistant.suggestions import list_suggestions
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet


class AssistantViewSet(mixins.ListModelMixin, TenantViewSet[AssistantMessage]):
    queryset = AssistantMessage.objects.none()
    selector = staticmethod(select_messages)
    serializer_class = AssistantMessageSerializer
    allowed_roles = dict.fromkeys(
        ["create", "list", "clear_history", "list_suggestions"], ALL_ROLES
    )

    @extend_schema(request=QuestionSerializer, responses={200: AssistantMessageSerializer})
    def create(self, request: Request) -> Response:
        return Response(self.create_once(QuestionSerializer, ask_assistant).data)

    @extend_schema(responses={204: None})
    def clear_history(self, request: Request) -> Response:
        clear_history(actor=self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=SuggestionsSerializer)
    def list_suggestions(self, request: Request) -> Response:
        """Lists questions for the caller's role. The chat calls it on opening."""
        return Response({"suggestions": list_suggestions(self.actor)})
