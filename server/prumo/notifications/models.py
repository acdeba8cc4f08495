from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import Membership, Record, SessionToken, TenantRecord

DEVICE_TOKEN_MAX_LENGTH = 512


class NotificationKind(models.TextChoices):
    EVENT = "event"
    APPROVAL_PENDING = "approval_pending"
    ORDER_UPDATE = "order_update"
    ANNOUNCEMENT = "announcement"


class Notification(TenantRecord):
    """Stores `template` and `params` rather than text, so it is worded in the reader's language.

    `params` holds no person's name: a template reads it from `actor`. A null `ref_id` refers to
    the list of `ref_type`.
    """

    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)
    actor = models.ForeignKey(
        Membership, models.PROTECT, null=True, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=20, choices=NotificationKind)
    template = models.CharField(max_length=60)
    params = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    ref_type = models.CharField(max_length=40, choices=Entity)
    ref_id = models.UUIDField(null=True)
    read = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["tenant", "member", "created_at", "id"], name="notification_newest"
            ),
            models.Index(
                fields=["tenant", "member", "kind"],
                condition=models.Q(read=False),
                name="notification_unread",
            ),
            models.Index(fields=["tenant", "ref_id"], name="notification_reference"),
        ]


class MutedKind(TenantRecord):
    """Notifications of `kind` stay in the member's list, without a badge or a push."""

    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=20, choices=NotificationKind)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "member", "kind"], name="muted_kind_member")
        ]


class DevicePlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


class DeviceToken(Record):
    """The APNs or FCM address of a signed-in device. It is deleted with its session."""

    session = models.OneToOneField(SessionToken, models.CASCADE, related_name="+")
    token = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, db_index=True)
    platform = models.CharField(max_length=10, choices=DevicePlatform)
