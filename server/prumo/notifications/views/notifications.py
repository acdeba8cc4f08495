from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.notifications.models import DeviceToken, MutedKind, Notification
from prumo.notifications.selectors import (
    count_unread_notifications,
    get_notification_settings,
    select_notifications,
)
from prumo.notifications.serializers import (
    DeviceTokenSerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
    NotificationSettingsUpdateSerializer,
    NotificationSummarySerializer,
)
from prumo.notifications.services import (
    mark_notifications_read,
    register_device_token,
    update_notification_settings,
)


class NotificationViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Notification]
):
    queryset = Notification.objects.none()
    selector = staticmethod(select_notifications)
    serializer_class = NotificationSerializer
    filterset_fields = ("read",)
    allowed_roles = dict.fromkeys(("list", "retrieve", "summary", "read", "read_all"), ALL_ROLES)

    @extend_schema(responses=NotificationSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        return Response({"unread_count": count_unread_notifications(self.actor)})

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, id: str) -> Response:
        notification = self.get_object()
        mark_notifications_read(actor=self.actor, id=notification.id)
        return self.build_response(notification)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def read_all(self, request: Request) -> Response:
        mark_notifications_read(actor=self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationSettingsViewSet(TenantViewSet[MutedKind]):
    serializer_class = NotificationSettingsSerializer
    allowed_roles = {"retrieve": ALL_ROLES, "partial_update": ALL_ROLES}

    def retrieve(self, request: Request) -> Response:
        return Response(get_notification_settings(self.actor))

    @extend_schema(request=NotificationSettingsUpdateSerializer)
    def partial_update(self, request: Request) -> Response:
        enabled_by_kind = self.validate_body(NotificationSettingsUpdateSerializer)
        update_notification_settings(actor=self.actor, enabled_by_kind=enabled_by_kind)
        return self.retrieve(request)


class DeviceTokenViewSet(TenantViewSet[DeviceToken]):
    allowed_roles = {"update": ALL_ROLES}

    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def update(self, request: Request) -> Response:
        """Stores the push address of this session's device."""
        register_device_token(session=self.session, **self.validate_body(DeviceTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
