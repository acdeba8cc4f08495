from rest_framework import serializers

from prumo.core.entities import Entity
from prumo.core.fields import EnumField
from prumo.core.serializers import InputSerializer, ModelOutputSerializer, OutputSerializer
from prumo.notifications.models import (
    DEVICE_TOKEN_MAX_LENGTH,
    DevicePlatform,
    Notification,
    NotificationKind,
)
from prumo.notifications.registry import render_notification


class NotificationSerializer(ModelOutputSerializer[Notification]):
    """`title` and `body` are in the request's language. A null `ref_id` refers to a list."""

    kind = EnumField(NotificationKind)
    ref_type = EnumField(Entity)
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    muted = serializers.BooleanField()

    class Meta:
        model = Notification
        fields = [
            "id",
            "kind",
            "title",
            "body",
            "ref_type",
            "ref_id",
            "read",
            "muted",
            "created_at",
        ]

    def get_title(self, notification: Notification) -> str:
        return render_notification(notification).title

    def get_body(self, notification: Notification) -> str:
        return render_notification(notification).body


class NotificationSummarySerializer(OutputSerializer):
    unread_count = serializers.IntegerField(help_text="Leaves out muted kinds, and stops at 100.")


class NotificationSettingsUpdateSerializer(InputSerializer):
    event = serializers.BooleanField()
    approval_pending = serializers.BooleanField()
    order_update = serializers.BooleanField()
    announcement = serializers.BooleanField()


class NotificationSettingsSerializer(OutputSerializer, NotificationSettingsUpdateSerializer):
    """Whether each kind counts in the badge and shows a push."""


class DeviceTokenSerializer(InputSerializer):
    token = serializers.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH)
    platform = EnumField(DevicePlatform)


class LiveEventSerializer(OutputSerializer):
    """The `data` of one server-sent event."""

    type = EnumField(Entity)
    ids = serializers.ListField(child=serializers.UUIDField())
