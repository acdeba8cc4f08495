from django.urls import path

from prumo.assistant.views import AssistantViewSet

urlpatterns = [
    path("assistant", AssistantViewSet.as_view({"post": "create"})),
    path(
        "assistant/messages", AssistantViewSet.as_view({"get": "list", "delete": "clear_history"})
    ),
    path("assistant/suggestions", AssistantViewSet.as_view({"get": "list_suggestions"})),
]
