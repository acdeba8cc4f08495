from django.urls import path

from prumo.assistant.views import AssistantViewSet

urlpatterns = [
    path("assistant", AssistantViewSet.as_view({"post": "ask"})),
    path("assistant/messages", AssistantViewSet.as_view({"get": "list", "delete": "clear"})),
    path("assistant/suggestions", AssistantViewSet.as_view({"get": "suggest"})),
]
