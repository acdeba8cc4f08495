from django.urls import path
from rest_framework.routers import SimpleRouter

from prumo.notifications.views.events import EventViewSet
from prumo.notifications.views.notifications import (
    DeviceTokenViewSet,
    NotificationSettingsViewSet,
    NotificationViewSet,
)

router = SimpleRouter(trailing_slash=False)
router.register("notifications", NotificationViewSet)

urlpatterns = [
    path("events", EventViewSet.as_view({"get": "retrieve"})),
    path("me/device-token", DeviceTokenViewSet.as_view({"put": "update"})),
    path(
        "me/notification-settings",
        NotificationSettingsViewSet.as_view({"get": "retrieve", "patch": "partial_update"}),
    ),
    *router.urls,
]
